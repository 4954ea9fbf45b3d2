import { daysFrom } from '@film-crew/domain/calendar'
import { partsOf } from '@film-crew/domain/hours/figures'
import {
  DAY_MINUTES,
  dateOfStamp,
  minutesIntoDayOf,
} from '@film-crew/domain/hours/stamp'
import type { TimeSpan } from '@film-crew/domain/hours/figures'

import type { LoggedDay } from './logged-days.ts'

const TICK_MINUTES = 6 * 60

/** Minutes since the midnight that began the shooting day, so a night runs on past 24:00. */
export interface ClockSpan {
  from: number
  to: number
}

function spanOn(date: string, { startAt, endAt }: TimeSpan): ClockSpan {
  const position = (stamp: string): number =>
    daysFrom(date, dateOfStamp(stamp)) * DAY_MINUTES + minutesIntoDayOf(stamp)
  return { from: position(startAt), to: position(endAt) }
}

/** A day's parts, with its overtime at the end of the last ones. */
export function barsOfDay(
  day: LoggedDay,
  overtimeMinutes: number,
): (ClockSpan & { overtime: number })[] {
  const spans = partsOf(day).map((part) => spanOn(day.date, part))
  const lengthOf = ({ from, to }: ClockSpan): number => Math.max(0, to - from)
  return spans.map((span, index) => {
    const later = spans
      .slice(index + 1)
      .reduce((sum, next) => sum + lengthOf(next), 0)
    return {
      ...span,
      overtime: Math.min(lengthOf(span), Math.max(0, overtimeMinutes - later)),
    }
  })
}

/** 06:00 to midnight, widened in whole ticks until it holds every day. */
export function axisFor(days: readonly LoggedDay[]): ClockSpan {
  const spans = days.map((day) => spanOn(day.date, day))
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
