// For browsers only.
import { usePathname } from 'expo-router'
import { useEffect } from 'react'

import { useSignal } from '@/hooks/use-signal.ts'
import { whenAnotherTabWrites } from '@/lib/install/other-tabs.web.ts'
import {
  applyUpdate,
  checkForUpdate,
  update,
} from '@/lib/install/updates.web.ts'
import { announcement, openQuestion } from '@/lib/prompts.ts'
import { whenConnectionMayBeBack } from '@/lib/session/connection.ts'
import { hasSessionChangedElsewhere } from '@/lib/session/session-storage.web.ts'
import { unsavedForms } from '@/lib/session/session.ts'

const CHECK_EVERY_MS = 3_600_000
/** Time for the address bar to follow the router, and for a saved entry to show. */
const SETTLE_MS = 500
/** Nothing is typed on these, so a reload loses nothing. */
const QUIET_PATHS = ['/', '/hours', '/admin']

let isTouched = false
for (const type of ['pointerdown', 'keydown', 'input'])
  addEventListener(type, () => (isTouched = true), true)

function maySwitchRelease(): boolean {
  if (unsavedForms.get() > 0 || openQuestion.get() || announcement.get())
    return false
  return (
    update.get() === 'needed' ||
    !isTouched ||
    QUIET_PATHS.includes(location.pathname)
  )
}

function followOtherTabs(): void {
  // As when a session ends, a form with typed text can still be saved to its author's queue.
  if (unsavedForms.get() === 0 && hasSessionChangedElsewhere())
    location.reload()
}

/** Reloads the page for a new release, or for another tab's sign-in or sign-out, when that costs the user nothing. */
export function useReloads(): void {
  const path = usePathname()
  const release = useSignal(update)
  const forms = useSignal(unsavedForms)
  const question = useSignal(openQuestion)
  const news = useSignal(announcement)

  useEffect(() => {
    const check = (): void => {
      followOtherTabs()
      void checkForUpdate()
    }
    check()
    const timer = setInterval(check, CHECK_EVERY_MS)
    const stops = [
      () => clearInterval(timer),
      whenConnectionMayBeBack(check),
      whenAnotherTabWrites(followOtherTabs),
      unsavedForms.subscribe(() => setTimeout(followOtherTabs)),
    ]
    return () => stops.forEach((stop) => stop())
  }, [])
  useEffect(() => {
    if (release === 'none') return
    const timer = setTimeout(
      () => maySwitchRelease() && void applyUpdate(maySwitchRelease),
      SETTLE_MS,
    )
    return () => clearTimeout(timer)
  }, [release, path, forms, question, news])
}
