import { daysFrom } from '@film-crew/domain/calendar'
import {
  DAY_MINUTES,
  dateOfStamp,
  minutesIntoDayOf,
} from '@film-crew/domain/hours/stamp'

import type { LoggedDay } from './logged-days.ts'

const TICK_MINUTES = 6 * 60

/** Minutes since the midnight that began the shooting day, so a night runs on past 24:00. */
export interface ClockSpan {
  from: number
  to: number
}

export function spanOfDay({ date, startAt, endAt }: LoggedDay): ClockSpan {
  const position = (stamp: string): number =>
    daysFrom(date, dateOfStamp(stamp)) * DAY_MINUTES + minutesIntoDayOf(stamp)
  return { from: position(startAt), to: position(endAt) }
}

/** 06:00 to midnight, widened in whole ticks until it holds every day. */
export function axisFor(days: readonly LoggedDay[]): ClockSpan {
  const spans = days.map(spanOfDay)
  return {
    from:
      Math.floor(
        Math.min(TICK_MINUTES, ...spans.map(({ from }) => from)) / TICK_MINUTES,
      ) * TICK_MINUTES,
    to:
      Math.ceil(
        Math.max(DAY_MINUTES, ...spans.map(({ to }) => to)) / TICK_MINUTES,
      ) * TICK_MINUTES,
  }
}

export function ticksOf({ from, to }: ClockSpan): number[] {
  return Array.from(
    { length: (to - from) / TICK_MINUTES + 1 },
    (_, index) => from + index * TICK_MINUTES,
  )
}
