import { useEffect, useRef } from 'react'

import { draftOfDay, isSameDraft } from '@/lib/hours/day-draft.ts'
import { correctionOfDay } from '@/lib/hours/day-form.ts'
import type { KnownDays } from '../use-logged-days.ts'
import type { DayFormProps } from './use-day-form.ts'

/** Until something is typed, the form follows the day and its call. */
export function useFreshOpening(
  { opening, calls, openAfresh, onOutdated }: DayFormProps,
  { days }: KnownDays,
  isUntouched: boolean,
): void {
  const callsSeen = useRef(calls)
  useEffect(() => {
    const hasNewCalls = calls !== undefined && calls !== callsSeen.current
    callsSeen.current = calls
    if (!isUntouched) return
    const stored = days.find(({ id }) => id === opening.id)
    if (stored && !isSameDraft(draftOfDay(stored), opening.draft))
      return onOutdated({
        ...correctionOfDay(stored),
        meansToLog: opening.meansToLog,
      })
    const fresh = hasNewCalls ? openAfresh() : undefined
    if (fresh && JSON.stringify(fresh.call) !== JSON.stringify(opening.call))
      onOutdated(fresh)
  })
}
