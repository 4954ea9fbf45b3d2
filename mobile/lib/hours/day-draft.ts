import { shiftDate } from '@film-crew/domain/calendar'
import { nameField, textField } from '@film-crew/domain/fields'
import { mealField } from '@film-crew/domain/hours/hours-contract'
import {
  findShiftProblem,
  isNightCall,
  shiftsOverlap,
  spellOverlap,
} from '@film-crew/domain/hours/shift-rules'
import {
  DAY_MINUTES,
  clockOfStamp,
  dateOfStamp,
  spellClock,
} from '@film-crew/domain/hours/stamp'
import { readTypedTime } from '@film-crew/domain/hours/typed-time'
import { readTypedWhole } from '@film-crew/domain/typed-number'
import type { Shift } from '@film-crew/domain/hours/figures'
import type { OpInput } from '@film-crew/domain/ops'

import { placeEnd, placeStart } from './clock-placing.ts'
import type { KeptTimes, PlacedTime } from './clock-placing.ts'
import type { LoggedDay, ShootChoice } from './logged-days.ts'

/** The editor's fields, as typed. */
export interface DayDraft {
  /** The shooting day. */
  date: string
  /** A call before 06:00 is in the night after that day. For any other start it means nothing. */
  countsForDayBefore: boolean
  start: string
  end: string
  startOffset?: number
  endOffset?: number
  meal: string
  shoot: ShootChoice | null
  note: string
}

export type DraftField = 'date' | 'start' | 'end' | 'meal' | 'shoot' | 'note'

export interface ReadDraft {
  /** The calendar date of the start. */
  startDate: string
  offersDayBefore: boolean
  start: PlacedTime
  end: PlacedTime
  /** There as soon as the times and the meal make a valid shift. */
  shift?: Shift
  /** The day that is already logged for this date and shoot. */
  twin?: LoggedDay
  errors: Partial<Record<DraftField, string>>
}

export interface DraftContext {
  id: string
  now: Date
  knownDays: readonly LoggedDay[]
  kept?: KeptTimes
}

export function draftOfDay(day: LoggedDay): DayDraft {
  return {
    date: day.date,
    countsForDayBefore: day.date !== dateOfStamp(day.startAt),
    start: clockOfStamp(day.startAt),
    end: clockOfStamp(day.endAt),
    meal: String(day.mealMinutes),
    shoot: day.shoot,
    note: day.note,
  }
}

function unreadTime(typed: string): PlacedTime {
  return {
    error:
      typed.trim() === '' ? 'Enter a time' : 'Type a time such as 830 or 20:15',
  }
}

function placeTimes(
  draft: DayDraft,
  startDate: string,
  kept?: KeptTimes,
): Pick<ReadDraft, 'start' | 'end'> {
  const [startMinutes, endMinutes] = [
    readTypedTime(draft.start),
    readTypedTime(draft.end),
  ]
  const start =
    startMinutes === null
      ? unreadTime(draft.start)
      : startDate
        ? placeStart({
            date: startDate,
            minutes: startMinutes,
            pickedOffset: draft.startOffset,
            kept,
          })
        : {}
  if (endMinutes === null) return { start, end: unreadTime(draft.end) }
  return {
    start,
    end: start.stamp
      ? placeEnd(start.stamp, {
          minutes: endMinutes,
          pickedOffset: draft.endOffset,
          kept,
        })
      : {},
  }
}

function shootError(shoot: ShootChoice | null): string | undefined {
  if (!shoot) return 'Choose the shoot'
  return shoot.kind === 'typed'
    ? nameField.safeParse(shoot.name).error?.issues[0]?.message
    : undefined
}

export function readDraft(
  draft: DayDraft,
  { id, now, knownDays, kept }: DraftContext,
): ReadDraft {
  const { date } = draft
  const offersDayBefore =
    date !== '' && isNightCall(readTypedTime(draft.start) ?? DAY_MINUTES)
  const startDate =
    offersDayBefore && draft.countsForDayBefore ? shiftDate(date, 1) : date
  const { start, end } = placeTimes(draft, startDate, kept)
  const meal = mealField.safeParse(readTypedWhole(draft.meal))
  const errors: ReadDraft['errors'] = {
    date: date ? undefined : 'Choose the date',
    start: start.error,
    end: end.error,
    meal: meal.error?.issues[0]?.message,
    shoot: shootError(draft.shoot),
    note: textField.safeParse(draft.note).error?.issues[0]?.message,
  }
  const others = knownDays.filter((day) => day.id !== id)
  const twin = others.find(
    (day) =>
      day.date === date &&
      day.shoot.id !== undefined &&
      day.shoot.id === draft.shoot?.id,
  )
  const read = { startDate, offersDayBefore, start, end, twin, errors }
  if (!start.stamp || !end.stamp || !meal.success) return read

  const shift = {
    startAt: start.stamp,
    endAt: end.stamp,
    mealMinutes: meal.data,
  }
  const problem = findShiftProblem(shift, now)
  if (problem)
    return { ...read, errors: { ...errors, [problem.field]: problem.message } }
  const overlapped = others.find((day) => shiftsOverlap(shift, day))
  if (!overlapped || twin) return { ...read, shift }
  return {
    ...read,
    shift,
    errors: {
      ...errors,
      start: spellOverlap({ ...overlapped, shootName: overlapped.shoot.name }),
    },
  }
}

/** Null while anything is wrong. */
export function payloadOfDraft(
  id: string,
  { date, shoot, note }: DayDraft,
  { shift, twin, errors }: ReadDraft,
): OpInput<'workday.save'> | null {
  if (!shift || !shoot || twin || Object.values(errors).some(Boolean))
    return null
  const shootField =
    shoot.kind === 'listed'
      ? { shootId: shoot.id }
      : shoot.kind === 'typed'
        ? { shootName: shoot.name }
        : { sameShootAsLast: true }
  return { id, ...shift, date, note, ...shootField }
}

const STEP_MINUTES = 15

/** The next quarter of an hour in that direction. */
export function stepClock(minutes: number, direction: -1 | 1): string {
  const quarter =
    direction > 0
      ? Math.floor(minutes / STEP_MINUTES) + 1
      : Math.ceil(minutes / STEP_MINUTES) - 1
  return spellClock((quarter * STEP_MINUTES + DAY_MINUTES) % DAY_MINUTES)
}
