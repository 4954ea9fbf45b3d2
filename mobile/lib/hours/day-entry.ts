// Which entry a change to a day becomes: the person's own, the office's, or a request to the office.
import { reasonField } from '@film-crew/domain/closing/closing-contract'
import { isClosed } from '@film-crew/domain/periods/period'
import type { OpInput } from '@film-crew/domain/ops'

import { checkDay } from './day-form.ts'
import type { NewEntry, QueueEntry } from '../queue/queue-entry.ts'
import type { CheckedDay, DayFormContext, DayFormState } from './day-form.ts'
import type { DayEntry } from './logged-days.ts'

export type ChangeKind = 'own' | 'office' | 'request'

export type DayChange =
  | { type: 'workday.save'; payload: OpInput<'workday.save'> }
  | { type: 'workday.delete'; payload: OpInput<'workday.delete'> }

export interface Author {
  isOffice: boolean
  /** Set when the office opened this person's day. */
  userId?: string
}

/** Whether a save on `date`, or with no date a delete, would alter a closed period. A move alters two dates. */
export function touchesClosed(
  { base }: Pick<DayFormState, 'base'>,
  date: string | undefined,
  closedThrough: string | null,
): boolean {
  return [base?.date, date].some(
    (one) => typeof one === 'string' && one && isClosed(one, closedThrough),
  )
}

export function kindOfChange(
  { isOffice, userId }: Author,
  isInClosedPeriod: boolean,
): ChangeKind {
  if (userId) return 'office'
  if (!isInClosedPeriod) return 'own'
  return isOffice ? 'office' : 'request'
}

export function reasonError(
  kind: ChangeKind,
  reason: string,
): string | undefined {
  return kind === 'own'
    ? undefined
    : reasonField.safeParse(reason).error?.issues[0]?.message
}

export interface JudgedDay extends CheckedDay {
  isClosed: boolean
  kind: ChangeKind
}

/** The checked day, with what saving it would be and what that needs. */
export function judgeDay(
  form: DayFormState,
  context: DayFormContext,
  {
    closedThrough,
    reason,
    ...author
  }: Author & { closedThrough: string | null; reason: string },
): JudgedDay {
  const day = checkDay(form, context)
  const isInClosedPeriod = touchesClosed(form, day.date, closedThrough)
  const kind = kindOfChange(author, isInClosedPeriod)
  const errors = { ...day.errors, reason: reasonError(kind, reason) }
  // A request does not wait for the day that "same shoot" means.
  if (kind === 'request' && form.draft.shoot?.kind === 'last')
    errors.shoot = 'Name the shoot for the office'
  return { ...day, errors, isClosed: isInClosedPeriod, kind }
}

export function requestFor(
  { type, payload }: DayChange,
  request: { id: string; reason: string },
): NewEntry {
  const asked =
    type === 'workday.save'
      ? { save: payload }
      : { deleteId: payload.id, base: payload.base }
  return { type: 'request.create', payload: { ...request, ...asked } }
}

export function entryFor(
  change: DayChange,
  kind: ChangeKind,
  {
    userId,
    reason,
    newId,
  }: Pick<Author, 'userId'> & { reason: string; newId: () => string },
): NewEntry {
  if (kind === 'own') return change
  if (kind === 'request') return requestFor(change, { id: newId(), reason })
  return {
    ...change,
    payload: { ...change.payload, userId, reason },
  } as NewEntry
}

/** A request as the save or delete that it asks for, with its reason. */
export function asDayEntry(
  entry: DayEntry | QueueEntry<'request.create'>,
): DayEntry {
  if (entry.type !== 'request.create') return entry
  const { save, deleteId, base, reason } = entry.payload
  return save
    ? { ...entry, type: 'workday.save', payload: { ...save, reason } }
    : {
        ...entry,
        type: 'workday.delete',
        payload: { id: deleteId ?? '', base, reason },
      }
}
