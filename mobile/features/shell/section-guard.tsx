import { router, useFocusEffect } from 'expo-router'
import { useCallback, useState, useSyncExternalStore } from 'react'
import type { ReactNode } from 'react'

import type { Access } from '@film-crew/domain/access'

import { useMayAccess } from '@/hooks/use-session.ts'
import { announceProblem } from '@/lib/prompts.ts'
import { unsavedForms } from '@/lib/session/session.ts'

const TAKEN_AWAY = 'Not allowed any more. Ask the office for access.'
const STILL_OPEN = `${TAKEN_AWAY} If you save, this is kept on the phone until then.`

/** Sends Home whoever may not be here. A form with typed text outlasts its permission, as it does its session. */
export function SectionGuard({
  access,
  children,
}: {
  access: Access
  children: ReactNode
}): ReactNode {
  const isAllowed = useMayAccess(access)
  const [wasAllowed] = useState(isAllowed)
  const isShown = useSyncExternalStore(
    unsavedForms.subscribe,
    () => isAllowed || (wasAllowed && unsavedForms.get() > 0),
  )
  useFocusEffect(
    useCallback(() => {
      if (isAllowed) return
      if (isShown) return announceProblem(STILL_OPEN)
      announceProblem(wasAllowed ? TAKEN_AWAY : 'Not allowed')
      router.dismissTo('/')
    }, [isAllowed, isShown, wasAllowed]),
  )
  return isShown ? children : null
}
