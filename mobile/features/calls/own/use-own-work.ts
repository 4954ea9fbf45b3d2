import { useMemo } from 'react'

import { localDateOf, weekOf } from '@film-crew/domain/calendar'

import { useNow } from '@/hooks/use-now.ts'
import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { withDeclines } from '@/lib/hours/day-calls.ts'
import type { Reading } from '@/hooks/use-read.ts'
import type { DayCall } from '@/lib/hours/day-calls.ts'
import type { LoggedDay } from '@/lib/hours/logged-days.ts'
import { useDayEntries, useKnownDays } from '../../hours/use-logged-days.ts'

export interface OwnWork {
  now: Date
  /** With no signal, these two are from memory: enough to log by, but not to be shown. */
  calls: DayCall[]
  days: LoggedDay[]
  reading: Reading<unknown>
  isLoading: boolean
}

/** A person's calls and days, as they will be once the waiting entries have arrived. */
export function useOwnWork(): OwnWork {
  const now = useNow()
  const reading = useRead('myCalls', {}, { forPicker: true })
  const { days, loading } = useKnownDays(
    weekOf(localDateOf(now)),
    useDayEntries(),
  )
  const declines = useQueued('call.decline')
  const { remembered, state } = reading
  const calls = useMemo(
    () => withDeclines(remembered?.calls ?? [], declines),
    [remembered, declines],
  )
  return {
    now,
    calls,
    days,
    reading,
    isLoading: loading || state === 'loading',
  }
}
