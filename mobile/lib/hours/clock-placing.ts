import { shiftDate, formatDay } from '@film-crew/domain/calendar'
import {
  dateOfStamp,
  deviceOffsetAt,
  minutesBetween,
  minutesIntoDayOf,
  offsetOf,
  formatClock,
} from '@film-crew/domain/hours/stamp'
import type { TimeSpan } from '@film-crew/domain/hours/figures'

import { stampsReading } from './wall-clock.ts'

// Turns the clock times that were typed into instants.

type Edge = keyof TimeSpan

export interface PlacedTime {
  stamp?: string
  /** Both instants, when the clocks went back and the time came twice. */
  twice?: string[]
  error?: string
}

interface Typed {
  date: string
  minutes: number
  /** The offset that the user chose for a time that came twice. */
  pickedOffset?: number
  /** The times of the day being corrected. */
  kept?: TimeSpan
}

function wasLoggedElsewhere({ startAt, endAt }: TimeSpan): boolean {
  return [startAt, endAt].some(
    (stamp) => offsetOf(stamp) !== deviceOffsetAt(Date.parse(stamp)),
  )
}

/** A day that was logged in another zone keeps that zone's clock. */
function instantsReading(edge: Edge, { date, minutes, kept }: Typed): string[] {
  const offsetAt =
    kept && wasLoggedElsewhere(kept)
      ? (): number => offsetOf(kept[edge])
      : deviceOffsetAt
  return stampsReading(offsetAt, date, minutes)
}

function choose(
  edge: Edge,
  instants: string[],
  { date, minutes, pickedOffset, kept }: Typed,
): PlacedTime {
  const clock = formatClock(minutes)
  if (instants.length === 0)
    return { error: `The clocks skipped ${clock} on ${formatDay(date)}` }
  if (instants.length === 1) return { stamp: instants[0] }
  const stamp =
    instants.find((one) => offsetOf(one) === pickedOffset) ??
    instants.find((one) => one === kept?.[edge])
  return {
    stamp,
    twice: instants,
    error: stamp ? undefined : `${clock} came twice that night. Which one?`,
  }
}

export function placeStart(typed: Typed): PlacedTime {
  return choose('startAt', instantsReading('startAt', typed), typed)
}

/** The first time after the start that the clock read so. */
export function placeEnd(
  startAt: string,
  end: Omit<Typed, 'date'>,
): PlacedTime {
  const { kept, minutes } = end
  if (
    kept?.startAt === startAt &&
    kept.endAt !== startAt &&
    minutesIntoDayOf(kept.endAt) === minutes
  ) {
    const untouched = { ...end, date: dateOfStamp(kept.endAt) }
    return choose(
      'endAt',
      instantsReading('endAt', untouched).filter(
        (one) => minutesBetween(startAt, one) > 0,
      ),
      untouched,
    )
  }
  const sameDay = { ...end, date: dateOfStamp(startAt) }
  const thatDay = instantsReading('endAt', sameDay)
  const later = thatDay.filter((one) => minutesBetween(startAt, one) > 0)
  const wasSkipped = thatDay.length === 0 && minutes > minutesIntoDayOf(startAt)
  if (later.length > 0 || wasSkipped) return choose('endAt', later, sameDay)
  // Equal times are an empty shift, not one of 24 hours.
  if (minutes === minutesIntoDayOf(startAt)) return { stamp: startAt }
  const nextDay = { ...end, date: shiftDate(sameDay.date, 1) }
  return choose('endAt', instantsReading('endAt', nextDay), nextDay)
}
