import { shiftDate, spellDay } from '../calendar.ts'
import { spellShift } from './figures.ts'
import {
  DAY_MINUTES,
  MINUTE_MS,
  dateOfStamp,
  laterBy,
  minutesBetween,
  minutesIntoDayOf,
} from './stamp.ts'
import type { Shift } from './figures.ts'

export const MEAL_LIMIT_MINUTES = 240
export const MEAL_RANGE_MESSAGE = `The meal break must be 0 to ${MEAL_LIMIT_MINUTES} minutes`
const NIGHT_CALL_ENDS = 6 * 60

export interface ShiftProblem {
  code: string
  field: 'start' | 'end' | 'meal'
  message: string
}

/** Drops seconds, and reads an end before the start as falling on the next day. */
export function settleShift({ startAt, endAt, mealMinutes }: Shift): Shift {
  const start = laterBy(startAt, 0)
  const end = laterBy(endAt, 0)
  return {
    startAt: start,
    endAt: minutesBetween(start, end) < 0 ? laterBy(end, DAY_MINUTES) : end,
    mealMinutes,
  }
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
  if (shift.mealMinutes >= length) {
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

export function shiftsOverlap(one: Shift, other: Shift): boolean {
  return (
    minutesBetween(one.startAt, other.endAt) > 0 &&
    minutesBetween(other.startAt, one.endAt) > 0
  )
}

export function spellOverlap(
  other: Shift & { date: string; shootName: string },
): string {
  return `Overlaps ${other.shootName}, ${spellDay(other.date)} ${spellShift(other)}`
}
