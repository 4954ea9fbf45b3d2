import type { ReactNode } from 'react'

import { localDateOf, weekOf } from '@film-crew/domain/calendar'

import { useNow } from '@/hooks/use-now.ts'
import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { ownCallsNow } from '@/lib/calls/own-calls.ts'
import { OwnCalls } from '../calls/own-calls.tsx'
import {
  useDayEntries,
  useKnownDays,
  useWeekDays,
} from '../hours/use-logged-days.ts'
import { WeekStrip } from './week-strip.tsx'

/** A person's calls and week. They come last on Home, so that nothing moves as they arrive. */
export function OwnWork(): ReactNode {
  const now = useNow()
  const today = localDateOf(now)
  const week = weekOf(today)
  const callsRead = useRead('myCalls', {}, { forPicker: true })
  const { reading, days } = useWeekDays(week)
  const known = useKnownDays(week, useDayEntries())
  const declines = useQueued('call.decline')
  if (callsRead.state === 'loading') return null
  const calls = callsRead.data?.calls ?? []
  const own = ownCallsNow(calls, known.days, declines, now)

  return (
    <>
      <OwnCalls {...own} now={now} />
      {reading.data && (
        <WeekStrip {...{ week, today, days, calls }} missing={own.missing} />
      )}
    </>
  )
}
