import { formatDay, localDateOf, shiftDate } from '@film-crew/domain/calendar'
import { REPEAT_DAYS } from '@film-crew/domain/calls/call-contract'
import { findCallProblem } from '@film-crew/domain/calls/call-rules'
import { dateField, placeField, textField } from '@film-crew/domain/fields'
import { mealField } from '@film-crew/domain/hours/hours-contract'
import {
  MEAL_RANGE_MESSAGE,
  isNightCall,
} from '@film-crew/domain/hours/shift-rules'
import {
  DAY_MINUTES,
  clockOfStamp,
  dateOfStamp,
  formatClock,
  stampAt,
} from '@film-crew/domain/hours/stamp'
import { readTypedTime } from '@film-crew/domain/hours/typed-time'
import { offsetInZone } from '@film-crew/domain/time-zone'
import type { Call, CrewMember } from '@film-crew/domain/calls/call-contract'
import type { CallTimes, ShootingDay } from '@film-crew/domain/calls/call-rules'

import { stampsReading } from '../hours/wall-clock.ts'

export type Edge = 'start' | 'end'

export interface CallDraft {
  shootId: string | null
  date: string
  start: string
  /** Empty while the wrap is not known. */
  end: string
  /** Null when the call names no meal break. */
  meal: string | null
  /** A start before 06:00 that falls in the night after the date. */
  startsNextDay: boolean
  /** The instant chosen for a time that comes twice. */
  picked: Partial<Record<Edge, string>>
  repeatOn: string[]
  userIds: string[]
  place: string
  note: string
}

export type PlannedCall = CallTimes &
  ShootingDay &
  Pick<CallDraft, 'userIds' | 'place' | 'note'>

export interface ReadCallDraft {
  /** The call and its repeats. Empty while its date or times can't be read. */
  calls: PlannedCall[]
  errors: Partial<
    Record<Edge | 'shoot' | 'date' | 'meal' | 'place' | 'note' | 'crew', string>
  >
  twice: Partial<Record<Edge, string[]>>
  isNight: boolean
}

export interface Planning {
  timeZone: string
  people: readonly CrewMember[]
  /** Earliest first. */
  calls: readonly Call[]
}

const STEP_MINUTES = 15
const USUAL_START = 8 * 60
const TIME_HINT = 'Type a time such as 830 or 20:15'

/** A call's times are on the company's clock, wherever the coordinator's phone is. */
function stampIn(timeZone: string, epochMs: number): string {
  return stampAt(epochMs, offsetInZone(timeZone, epochMs))
}

export function draftOfCall(call: PlannedCall, timeZone: string): CallDraft {
  const start = stampIn(timeZone, Date.parse(call.startAt))
  const end = call.endAt ? stampIn(timeZone, Date.parse(call.endAt)) : undefined
  return {
    shootId: call.shootId,
    date: call.date,
    start: clockOfStamp(start),
    end: end ? clockOfStamp(end) : '',
    meal: call.mealMinutes === null ? null : String(call.mealMinutes),
    startsNextDay: dateOfStamp(start) > call.date,
    picked: { start, end },
    repeatOn: [],
    userIds: call.userIds,
    place: call.place,
    note: call.note,
  }
}

/** The last by that date, or else the first to come. Of one date's, the main unit's: the largest. */
function lastCallOf(calls: readonly Call[], date: string): Call | undefined {
  const lastDate = (
    calls.filter((call) => call.date <= date).at(-1) ?? calls[0]
  )?.date
  return calls
    .filter((call) => call.date === lastDate)
    .sort((one, other) => other.userIds.length - one.userIds.length)[0]
}

/** Filled in from the shoot's last call. With no date, it is for the first one from tomorrow that has no call. */
export function newDraft(
  { timeZone, people, calls }: Planning,
  shootId: string | null,
  now: Date,
  chosenDate?: string,
): CallDraft {
  const own = calls.filter((call) => call.shootId === shootId)
  let free = shiftDate(localDateOf(now, timeZone), 1)
  while (own.some((call) => call.date === free)) free = shiftDate(free, 1)
  const date = chosenDate ?? free
  const last = lastCallOf(own, date)
  const blank = { start: '', end: '', meal: null, startsNextDay: false }
  return {
    ...(last ? draftOfCall(last, timeZone) : blank),
    shootId,
    date,
    picked: {},
    repeatOn: [],
    // Yesterday's place would send a crew to the wrong one.
    place: '',
    note: '',
    userIds: people
      .filter(({ id, logsHours }) => logsHours && last?.userIds.includes(id))
      .map(({ id }) => id),
  }
}

/** The open shoot that was last called, or the only one. */
export function usualShootId(
  { timeZone, calls }: Planning,
  openShootIds: readonly string[],
  now: Date,
): string | null {
  const today = localDateOf(now, timeZone)
  const open = calls.filter(({ shootId }) => openShootIds.includes(shootId))
  const only = openShootIds.length === 1 ? openShootIds[0] : undefined
  return lastCallOf(open, today)?.shootId ?? only ?? null
}

/** Where the shoot's calls have been, the latest first. */
export function recentPlaces(
  calls: readonly Call[],
  shootId: string | null,
): string[] {
  const own = calls.filter((call) => call.shootId === shootId && call.place)
  return [...new Set(own.map(({ place }) => place).reverse())]
}

export function repeatDatesOf(date: string): string[] {
  if (!dateField.safeParse(date).success) return []
  return Array.from({ length: REPEAT_DAYS }, (_, index) =>
    shiftDate(date, index + 1),
  )
}

export function stepClock(
  draft: CallDraft,
  edge: Edge,
  direction: -1 | 1,
): CallDraft {
  const from =
    readTypedTime(draft[edge]) ?? readTypedTime(draft.start) ?? USUAL_START
  const steps = from / STEP_MINUTES
  const minutes =
    STEP_MINUTES *
    (direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1)
  const stepped = {
    ...draft,
    [edge]: formatClock((minutes + DAY_MINUTES) % DAY_MINUTES),
  }
  // The start moves by a quarter of an hour, not by a day.
  return edge === 'start' && minutes >= DAY_MINUTES
    ? { ...stepped, startsNextDay: true }
    : stepped
}

export function toggled<TValue>(
  list: readonly TValue[],
  values: readonly TValue[],
): TValue[] {
  const others = list.filter((one) => !values.includes(one))
  return values.every((one) => list.includes(one))
    ? others
    : [...others, ...values]
}

export function readCallDraft(
  draft: CallDraft,
  timeZone: string,
): ReadCallDraft {
  const { shootId, userIds } = draft
  const [start, end] = [readTypedTime(draft.start), readTypedTime(draft.end)]
  const mealMinutes = draft.meal?.trim() ? Number(draft.meal) : null
  const isNight = start !== null && isNightCall(start)
  const errors: ReadCallDraft['errors'] = {}
  const twice: ReadCallDraft['twice'] = {}
  if (!dateField.safeParse(draft.date).success) errors.date = 'Choose a date'
  if (start === null) errors.start = TIME_HINT
  if (end === null && draft.end.trim()) errors.end = TIME_HINT
  if (!mealField.nullable().safeParse(mealMinutes).success)
    errors.meal = MEAL_RANGE_MESSAGE

  function place(edge: Edge, date: string, minutes: number): string | null {
    const stamps = stampsReading(
      (ms) => offsetInZone(timeZone, ms),
      date,
      minutes,
    )
    if (stamps.length === 1) return stamps[0] ?? null
    const picked = stamps.find((stamp) => stamp === draft.picked[edge])
    const time = formatClock(minutes)
    if (stamps.length === 0)
      errors[edge] = `The clocks skip ${time} on ${formatDay(date)}`
    else twice[edge] = stamps
    if (!picked)
      errors[edge] ??= `${time} comes twice on ${formatDay(date)}. Which one?`
    return picked ?? null
  }

  function callOn(date: string): PlannedCall[] {
    if (start === null) return []
    const startDate = shiftDate(date, isNight && draft.startsNextDay ? 1 : 0)
    const startAt = place('start', startDate, start)
    const endAt =
      end === null
        ? null
        : place('end', shiftDate(startDate, end < start ? 1 : 0), end)
    if (!startAt) return []
    const call = {
      shootId: shootId ?? '',
      date,
      startAt,
      endAt,
      mealMinutes,
      userIds,
      place: draft.place,
      note: draft.note,
    }
    const problem = findCallProblem(call)
    if (problem) errors[problem.field] ??= problem.message
    return [call]
  }

  const repeats = repeatDatesOf(draft.date).filter((date) =>
    draft.repeatOn.includes(date),
  )
  const calls = errors.date ? [] : [draft.date, ...repeats].flatMap(callOn)
  const isReadable = Object.keys(errors).length === 0
  if (!shootId) errors.shoot = 'Choose the shoot'
  for (const [name, field] of [
    ['place', placeField],
    ['note', textField],
  ] as const) {
    const [issue] = field.safeParse(draft[name]).error?.issues ?? []
    if (issue) errors[name] = issue.message
  }
  if (userIds.length === 0) errors.crew = 'Choose at least one person'
  return { calls: isReadable ? calls : [], errors, twice, isNight }
}
