import { useFocusEffect, useNavigation, usePathname } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useCallback, useEffect } from 'react'
import type { RefObject } from 'react'

import { holdBrowserAt } from '@/lib/browser-history'
import { leaveScreen } from '@/lib/navigate.ts'
import { askToConfirm } from '@/lib/prompts.ts'
import { unsavedForms } from '@/lib/session/session.ts'

/** Asks before typed text is lost. */
export function useLeaveGuard(
  hasUnsavedChanges: boolean,
  saved?: RefObject<boolean>,
): void {
  const navigation = useNavigation()
  const path = usePathname()
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (saved?.current) return navigation.dispatch(data.action)
    void askToConfirm({
      title: 'Discard your changes?',
      label: 'Discard',
      kind: 'danger',
      cancelLabel: 'Keep editing',
    }).then((discard) => discard && navigation.dispatch(data.action))
  })
  useFocusEffect(
    useCallback(
      () => (hasUnsavedChanges ? holdBrowserAt(path, leaveScreen) : undefined),
      [hasUnsavedChanges, path],
    ),
  )
  useEffect(() => {
    if (!hasUnsavedChanges) return
    unsavedForms.set(unsavedForms.get() + 1)
    return () => unsavedForms.set(unsavedForms.get() - 1)
  }, [hasUnsavedChanges])
}
