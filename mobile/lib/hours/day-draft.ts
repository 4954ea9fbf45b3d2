// The editor's fields as typed, and what they come to.
import { localDateOf, shiftDate } from '@film-crew/domain/calendar'
import { nameField, textField } from '@film-crew/domain/fields'
import { joinParts, partsOf } from '@film-crew/domain/hours/figures'
import { mealField } from '@film-crew/domain/hours/hours-contract'
import {
  findShiftProblem,
  isNightCall,
} from '@film-crew/domain/hours/shift-rules'
import {
  DAY_MINUTES,
  MINUTE_MS,
  clockOfStamp,
  dateOfStamp,
  offsetOf,
} from '@film-crew/domain/hours/stamp'
import { readTypedTime } from '@film-crew/domain/hours/typed-time'
import { readTypedWhole } from '@film-crew/domain/typed-number'
import type { Shift, ShiftTimes } from '@film-crew/domain/hours/figures'

import { placeEnd, placeStart } from './clock-placing.ts'
import type { PlacedTime } from './clock-placing.ts'
import type { LoggedDay, ShootChoice } from './logged-days.ts'

/** A day is logged at wrap: from an hour before its end until six hours after. */
export const WRAP_WINDOW = { minutesBefore: 60, minutesAfter: 6 * 60 }

export interface TypedTime {
  text: string
  /** Tells apart a time that came twice when the clocks went back. */
  offset?: number
}

export interface DayDraft {
  /** The shooting day. Empty while there is none. */
  date: string
  /** A call before 06:00 is in the night after that day. For any other start it means nothing. */
  countsForDayBefore: boolean
  /** The start and the end of each part, in order. */
  times: TypedTime[]
  /** For all parts but those that were added in this form. */
  meal: string
  /** One for each of those, which come last. */
  addedMeals: string[]
  shoot: ShootChoice | null
  note: string
}

export interface ReadDraft {
  date: string
  /** The calendar date of the start. */
  startDate: string
  offersDayBefore: boolean
  times: PlacedTime[]
  /** There as soon as the times and the meal make a valid shift. */
  shift?: Shift
  errors: Partial<Record<'date' | 'reason' | 'meal' | 'shoot' | 'note', string>>
}

export function stampsOf(times: ShiftTimes): string[] {
  return partsOf(times).flatMap(({ startAt, endAt }) => [startAt, endAt])
}

export function draftOfDay(day: LoggedDay): DayDraft {
  return {
    date: day.date,
    countsForDayBefore: day.date !== dateOfStamp(day.startAt),
    times: stampsOf(day).map(typedTimeOf),
    meal: String(day.mealMinutes),
    addedMeals: [],
    shoot: day.shoot,
    note: day.note,
  }
}

export function typedTimeOf(stamp: string | null): TypedTime {
  return stamp
    ? { text: clockOfStamp(stamp), offset: offsetOf(stamp) }
    : { text: '' }
}

export function isSameDraft(one: DayDraft, other: DayDraft): boolean {
  return JSON.stringify(one) === JSON.stringify(other)
}

export function minutesSince(stamp: string, now: Date): number {
  return (now.getTime() - Date.parse(stamp)) / MINUTE_MS
}

/** Each time is the first after the one before it. `kept` is the day being corrected. */
function placeTimes(
  times: readonly TypedTime[],
  startDate: string,
  kept?: ShiftTimes,
): PlacedTime[] {
  const keptStamps = kept ? stampsOf(kept) : []
  const placed: PlacedTime[] = []
  for (const [index, { text, offset }] of times.entries()) {
    const minutes = readTypedTime(text)
    const before = placed.at(-1)
    const after = before?.stamp ?? before?.twice?.[0]
    if (minutes === null) {
      placed.push({
        error: text.trim()
          ? 'Type a time such as 830 or 20:15'
          : `Enter the ${index % 2 === 0 ? 'start' : 'end'} time`,
      })
    } else if (index === 0 && startDate) {
      placed.push(
        placeStart({ date: startDate, minutes, pickedOffset: offset, kept }),
      )
    } else if (after) {
      const keptSpan = kept && {
        startAt: keptStamps[index - 1] ?? kept.endAt,
        endAt: keptStamps[index] ?? kept.endAt,
      }
      placed.push(
        placeEnd(after, { minutes, pickedOffset: offset, kept: keptSpan }),
      )
    } else placed.push({})
  }
  return placed
}

/** Today, unless the shift, begun yesterday, is at its wrap now. */
export function dateFromTimes(times: readonly TypedTime[], now: Date): string {
  const today = localDateOf(now)
  const yesterday = shiftDate(today, -1)
  const end = placeTimes(times, yesterday).at(-1)
  const isAtWrap = (end?.stamp ? [end.stamp] : (end?.twice ?? []))
    .map((stamp) => minutesSince(stamp, now))
    .some(
      (ago) =>
        ago <= WRAP_WINDOW.minutesAfter && -ago <= WRAP_WINDOW.minutesBefore,
    )
  return isAtWrap ? yesterday : today
}

function shootError(shoot: ShootChoice | null): string | undefined {
  if (!shoot) return 'Choose the shoot'
  return shoot.kind === 'typed'
    ? nameField.safeParse(shoot.name).error?.issues[0]?.message
    : undefined
}

export function withTimeError(
  read: ReadDraft,
  index: number,
  error: string,
): ReadDraft {
  return {
    ...read,
    times: read.times.map((time, at) =>
      at === index ? { ...time, error } : time,
    ),
  }
}

function shiftOf(
  times: readonly PlacedTime[],
  mealMinutes: number,
): Shift | undefined {
  const parts = []
  for (let index = 0; index < times.length; index += 2) {
    const [startAt, endAt] = [times[index]?.stamp, times[index + 1]?.stamp]
    if (!startAt || !endAt) return undefined
    parts.push({ startAt, endAt })
  }
  return { ...joinParts(parts), mealMinutes }
}

/** Not a number while any of them isn't. */
function sumOfMeals({ meal, addedMeals }: DayDraft): number {
  return [meal, ...addedMeals].reduce(
    (sum, typed) => sum + (readTypedWhole(typed) ?? NaN),
    0,
  )
}

const PARTS_OUT_OF_ORDER =
  'Each part must come after the one before it, all within 24 hours'

export function readDraft(
  draft: DayDraft,
  now: Date,
  kept?: ShiftTimes,
): ReadDraft {
  const { date } = draft
  const offersDayBefore =
    date !== '' &&
    isNightCall(readTypedTime(draft.times[0]?.text ?? '') ?? DAY_MINUTES)
  const startDate =
    offersDayBefore && draft.countsForDayBefore ? shiftDate(date, 1) : date
  const times = placeTimes(draft.times, startDate, kept)
  const meal = mealField.safeParse(sumOfMeals(draft))
  const errors = {
    date: date ? undefined : 'Choose the date',
    meal: draft.meal ? meal.error?.issues[0]?.message : 'Choose the meal break',
    shoot: shootError(draft.shoot),
    note: textField.safeParse(draft.note).error?.issues[0]?.message,
  }
  const read = { date, startDate, offersDayBefore, times, errors }
  const shift = meal.success ? shiftOf(times, meal.data) : undefined
  const problem = shift && findShiftProblem(shift, now)
  if (!problem) return { ...read, shift }
  if (problem.field === 'meal')
    return { ...read, errors: { ...errors, meal: problem.message } }
  if (problem.field === 'start') return withTimeError(read, 0, problem.message)
  // The editor speaks of parts, where the server speaks of pauses.
  return withTimeError(
    read,
    times.length - 1,
    times.length > 2 ? PARTS_OUT_OF_ORDER : problem.message,
  )
}
