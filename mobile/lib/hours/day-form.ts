// Which record the editor will write, and what stands in the way.
import { foldText } from '@film-crew/domain/text'
import {
  byStart,
  shiftsOverlap,
  formatOverlap,
} from '@film-crew/domain/hours/shift-rules'
import type { Values } from '@film-crew/domain/corrections'
import type { OpInput } from '@film-crew/domain/ops'

import { draftOfDay, readDraft, withTimeError } from './day-draft.ts'
import { baseOfDay, shootFieldsOf } from './logged-days.ts'
import type { DayCall } from './day-calls.ts'
import type { DayDraft, ReadDraft } from './day-draft.ts'
import type { LoggedDay, ShootChoice } from './logged-days.ts'

export const GIVEN_FIELDS = ['date', 'start', 'end', 'meal', 'shoot'] as const
export type GivenField = (typeof GIVEN_FIELDS)[number]

export interface DayFormState {
  id: string
  draft: DayDraft
  /** Whether a day with this id exists, on the server or waiting. */
  isCorrection: boolean
  base?: Values | null
  /** The day as its author last saved it. */
  saved?: LoggedDay
  /** What the person has entered themselves. The rest was filled in, and they may not have read it. */
  given: readonly GivenField[]
  /** The call that it was filled in from. */
  call?: DayCall
  /** Set when the form stands in for a failed or held entry. */
  isRetry?: boolean
  /** The person asked to log, and got the day that is logged already. */
  meansToLog?: boolean
  /** The logged day whose place a new one takes. */
  replaced?: LoggedDay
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
    given: [],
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
