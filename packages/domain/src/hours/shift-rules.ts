import { shiftDate, formatDay } from '../calendar.ts'
import { minutesIn, partsOf, formatShift } from './figures.ts'
import {
  DAY_MINUTES,
  MINUTE_MS,
  dateOfStamp,
  laterBy,
  minutesBetween,
  minutesIntoDayOf,
} from './stamp.ts'
import type { Shift, ShiftTimes, TimeSpan } from './figures.ts'

export const MEAL_LIMIT_MINUTES = 240
export const MEAL_RANGE_MESSAGE = `The meal break must be 0 to ${MEAL_LIMIT_MINUTES} minutes`
export const PAUSE_LIMIT = 10
const NIGHT_CALL_ENDS = 6 * 60

export interface ShiftProblem {
  code: string
  field: 'start' | 'end' | 'meal'
  message: string
}

export function byStart(
  one: Pick<TimeSpan, 'startAt'>,
  other: Pick<TimeSpan, 'startAt'>,
): number {
  return minutesBetween(other.startAt, one.startAt)
}

/** Drops seconds, sorts the pauses, and reads an end before the start as falling on the next day. */
export function settleShift({
  startAt,
  endAt,
  mealMinutes,
  pauses,
}: Shift): Shift & { pauses: TimeSpan[] } {
  const start = laterBy(startAt, 0)
  const end = laterBy(endAt, 0)
  return {
    startAt: start,
    endAt: minutesBetween(start, end) < 0 ? laterBy(end, DAY_MINUTES) : end,
    mealMinutes,
    pauses: (pauses ?? [])
      .map((pause) => ({
        startAt: laterBy(pause.startAt, 0),
        endAt: laterBy(pause.endAt, 0),
      }))
      .sort(byStart),
  }
}

const isEmpty = (span: TimeSpan): boolean => minutesIn([span]) <= 0

function findPauseProblem(shift: Shift): ShiftProblem | null {
  const pauses = shift.pauses ?? []
  if (pauses.some(isEmpty)) {
    return {
      code: 'empty_pause',
      field: 'end',
      message: 'A pause must end after it starts',
    }
  }
  const isOutside = ({ startAt, endAt }: TimeSpan): boolean =>
    minutesBetween(shift.startAt, startAt) <= 0 ||
    minutesBetween(endAt, shift.endAt) <= 0
  if (pauses.some(isOutside)) {
    return {
      code: 'pause_outside_shift',
      field: 'end',
      message: 'A pause must lie inside the shift',
    }
  }
  if (partsOf(shift).some(isEmpty)) {
    return {
      code: 'pauses_overlap',
      field: 'end',
      message: 'Pauses must be apart from each other',
    }
  }
  return null
}

export function findShiftProblem(shift: Shift, now: Date): ShiftProblem | null {
  const length = minutesBetween(shift.startAt, shift.endAt)
  if (length <= 0) {
    return {
      code: 'empty_shift',
      field: 'end',
      message: 'The end must be after the start',
    }
  }
  if (length > DAY_MINUTES) {
    return {
      code: 'shift_too_long',
      field: 'end',
      message: 'A shift can’t be longer than 24 hours',
    }
  }
  const pauseProblem = findPauseProblem(shift)
  if (pauseProblem) return pauseProblem
  if (shift.mealMinutes >= minutesIn(partsOf(shift))) {
    return {
      code: 'meal_too_long',
      field: 'meal',
      message: 'The meal break must be shorter than the shift',
    }
  }
  if (Date.parse(shift.startAt) - now.getTime() > DAY_MINUTES * MINUTE_MS) {
    return {
      code: 'start_in_future',
      field: 'start',
      message: 'The start is more than 24 hours from now',
    }
  }
  return null
}

export function isNightCall(minutesIntoDay: number): boolean {
  return minutesIntoDay < NIGHT_CALL_ENDS
}

/** The start's own date first; a call after midnight may also belong to the day before. */
export function datesOpenTo(startAt: string): string[] {
  const date = dateOfStamp(startAt)
  return isNightCall(minutesIntoDayOf(startAt))
    ? [date, shiftDate(date, -1)]
    : [date]
}

/** Whether times that were put together can be one day on that date, whatever its meal. */
export function fitsOneDay(
  times: ShiftTimes,
  date: string,
  now: Date,
): boolean {
  return (
    (times.pauses ?? []).length <= PAUSE_LIMIT &&
    datesOpenTo(times.startAt).includes(date) &&
    !findShiftProblem({ ...times, mealMinutes: 0 }, now)
  )
}

/** Only time on the clock counts, so another shoot's day fits in a pause. */
export function shiftsOverlap(one: ShiftTimes, other: ShiftTimes): boolean {
  return partsOf(one).some((part) =>
    partsOf(other).some(
      ({ startAt, endAt }) =>
        minutesBetween(part.startAt, endAt) > 0 &&
        minutesBetween(startAt, part.endAt) > 0,
    ),
  )
}

/** More work on top of a shift, which takes back nothing that it said. */
export function addsParts(before: Shift, after: Shift): boolean {
  const [had, has] = [partsOf(before), partsOf(after)]
  const isKept = (part: TimeSpan): boolean =>
    has.some(
      ({ startAt, endAt }) => startAt === part.startAt && endAt === part.endAt,
    )
  return (
    has.length > had.length &&
    had.every(isKept) &&
    after.mealMinutes >= before.mealMinutes
  )
}

export function formatOverlap(
  other: Shift & { date: string; shootName: string },
): string {
  return `Overlaps ${other.shootName}, ${formatDay(other.date)} ${formatShift(other)}`
}
