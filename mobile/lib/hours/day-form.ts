// Which record the editor will write, and what stands in the way.
import { foldText } from '@film-crew/domain/text'
import { joinParts, partsOf } from '@film-crew/domain/hours/figures'
import {
  PAUSE_LIMIT,
  byStart,
  datesOpenTo,
  findShiftProblem,
  shiftsOverlap,
  formatOverlap,
} from '@film-crew/domain/hours/shift-rules'
import { minutesBetween } from '@film-crew/domain/hours/stamp'
import type { Values } from '@film-crew/domain/corrections'
import type { ShiftTimes, TimeSpan } from '@film-crew/domain/hours/figures'
import type { OpInput } from '@film-crew/domain/ops'

import { draftOfDay, readDraft, withTimeError } from './day-draft.ts'
import { baseOfDay, shootFieldsOf } from './logged-days.ts'
import type { DayDraft, ReadDraft } from './day-draft.ts'
import type { LoggedDay, ShootChoice } from './logged-days.ts'

export interface DayFormState {
  id: string
  draft: DayDraft
  /** Whether a day with this id exists, on the server or waiting. */
  isCorrection: boolean
  base?: Values | null
  /** The day as its author last saved it. */
  saved?: LoggedDay
  /** What was filled in for a new day, which its author may not have read. */
  proposal?: DayDraft
  /** The day that the server said was logged already. */
  refusedTwinId?: string
}

export interface DayFormContext {
  now: Date
  /** The person's days, by start. */
  days: readonly LoggedDay[]
}

export interface CheckedDay extends ReadDraft {
  /** For a new day: the one that is already logged for its date and shoot. */
  twin?: LoggedDay
}

export const DAY_FIELDS = [
  'date',
  'reason',
  'times',
  'meal',
  'shoot',
  'note',
] as const
export type DayField = (typeof DAY_FIELDS)[number]

export function correctionOfDay(day: LoggedDay): DayFormState {
  return {
    id: day.id,
    draft: draftOfDay(day),
    isCorrection: true,
    base: baseOfDay(day),
    saved: day,
  }
}

export function isSameShoot(
  one: ShootChoice,
  other: ShootChoice | null,
): boolean {
  if (one.id && other?.id) return one.id === other.id
  return other !== null && foldText(one.name) === foldText(other.name)
}

function findTwin(
  { draft: { shoot }, saved, refusedTwinId }: DayFormState,
  { date, shift }: ReadDraft,
  others: readonly LoggedDay[],
): LoggedDay | undefined {
  const isAsRefused = saved !== undefined && isSameShoot(saved.shoot, shoot)
  const previous =
    shift && others.filter((day) => byStart(day, shift) <= 0).at(-1)
  return others.find(
    (day) =>
      day.date === date &&
      (isSameShoot(day.shoot, shoot) ||
        (shoot?.kind === 'last' && day === previous) ||
        (isAsRefused && day.id === refusedTwinId)),
  )
}

export function checkDay(
  form: DayFormState,
  { now, days }: DayFormContext,
): CheckedDay {
  const read = readDraft(form.draft, now, form.saved)
  const others = days.filter(({ id }) => id !== form.id)
  const twin = findTwin(form, read, others)
  // Only a new day can join its twin: a moved one would also stay where it was.
  if (twin && !form.isCorrection) return { ...read, twin }
  if (twin)
    return { ...read, errors: { ...read.errors, date: 'Already logged' } }
  const { shift } = read
  const overlapped = shift && others.find((day) => shiftsOverlap(shift, day))
  return overlapped
    ? withTimeError(
        read,
        0,
        formatOverlap({ ...overlapped, shootName: overlapped.shoot.name }),
      )
    : read
}

export function firstFieldInError({
  errors,
  times,
}: ReadDraft): DayField | undefined {
  return DAY_FIELDS.find((field) =>
    field === 'times' ? times.some(({ error }) => error) : errors[field],
  )
}

/** Null while anything is wrong. */
export function payloadOfDay(
  { id, base, draft }: DayFormState,
  day: CheckedDay,
): OpInput<'workday.save'> | null {
  if (!day.shift || !draft.shoot || day.twin || firstFieldInError(day))
    return null
  return {
    id,
    ...day.shift,
    date: day.date,
    note: draft.note,
    ...shootFieldsOf(draft.shoot),
    base,
  }
}

/** Null when they overlap. Parts that touch become one. */
function combineTimes(
  one: ShiftTimes,
  other: ShiftTimes,
): ReturnType<typeof joinParts> | null {
  const parts: TimeSpan[] = []
  for (const part of [...partsOf(one), ...partsOf(other)].sort(byStart)) {
    const last = parts.at(-1)
    const gap = last ? minutesBetween(last.endAt, part.startAt) : Infinity
    if (gap < 0) return null
    if (last && gap === 0) last.endAt = part.endAt
    else parts.push(part)
  }
  return parts.length > PAUSE_LIMIT + 1 ? null : joinParts(parts)
}

/** A logged day with the typed times as a further part. Null when they can't be one day. */
export function addAsPart(
  form: DayFormState,
  logged: LoggedDay,
  now: Date,
): DayFormState | null {
  const { draft, proposal } = form
  const { shift } = readDraft(draft, now, logged)
  const times = shift && combineTimes(logged, shift)
  if (!times || !datesOpenTo(times.startAt).includes(logged.date)) return null
  if (findShiftProblem({ ...times, mealMinutes: 0 }, now)) return null
  const combined = { ...logged, ...times }
  if (form.id === logged.id) {
    const { times: typed, countsForDayBefore } = draftOfDay(combined)
    return { ...form, draft: { ...draft, times: typed, countsForDayBefore } }
  }
  // A meal that was only filled in from the first part is not a second meal.
  const secondMeal = draft.meal === proposal?.meal ? 0 : shift.mealMinutes
  return {
    ...correctionOfDay(logged),
    draft: draftOfDay({
      ...combined,
      mealMinutes: logged.mealMinutes + secondMeal,
      note: [logged.note, draft.note].filter(Boolean).join('\n'),
    }),
  }
}

/** A logged day with the typed times in place of its own. */
export function replaceTimes(
  { draft }: DayFormState,
  logged: LoggedDay,
): DayFormState {
  return {
    ...correctionOfDay(logged),
    draft: {
      ...draft,
      date: logged.date,
      shoot: logged.shoot,
      note: draft.note || logged.note,
    },
  }
}
