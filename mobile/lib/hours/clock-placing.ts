import { shiftDate, formatDay } from '@film-crew/domain/calendar'
import {
  DAY_MINUTES,
  MINUTE_MS,
  dateOfStamp,
  deviceOffsetAt,
  minutesBetween,
  minutesIntoDayOf,
  offsetOf,
  formatClock,
  stampAt,
} from '@film-crew/domain/hours/stamp'
import type { TimeSpan } from '@film-crew/domain/hours/figures'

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

const DAY_MS = DAY_MINUTES * MINUTE_MS

function wasLoggedElsewhere({ startAt, endAt }: TimeSpan): boolean {
  return [startAt, endAt].some(
    (stamp) => offsetOf(stamp) !== deviceOffsetAt(Date.parse(stamp)),
  )
}

/** None for a time that the clocks skipped, two for one that came twice; earliest first. */
function instantsReading(edge: Edge, { date, minutes, kept }: Typed): string[] {
  const wallMs = Date.parse(`${date}T00:00:00Z`) + minutes * MINUTE_MS
  const stampIn = (offset: number): string =>
    stampAt(wallMs - offset * MINUTE_MS, offset)
  if (kept && wasLoggedElsewhere(kept)) return [stampIn(offsetOf(kept[edge]))]
  return [
    ...new Set([
      deviceOffsetAt(wallMs - DAY_MS),
      deviceOffsetAt(wallMs + DAY_MS),
    ]),
  ]
    .filter((offset) => deviceOffsetAt(wallMs - offset * MINUTE_MS) === offset)
    .map(stampIn)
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
