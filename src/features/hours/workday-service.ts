import { formatDay } from '@film-crew/domain/calendar'
import { isSameShootingDay } from '@film-crew/domain/calls/call-rules'
import { figuresUnder, termsOfShoot } from '@film-crew/domain/hours/figures'
import {
  addsParts,
  datesOpenTo,
  findShiftProblem,
  settleShift,
} from '@film-crew/domain/hours/shift-rules'
import { dateOfStamp } from '@film-crew/domain/hours/stamp'
import { correctionOf } from '@film-crew/domain/ops'
import { RefusalError, brokenRule, notAllowed } from '@film-crew/domain/refusal'
import type { DayFacts, WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { OpPayload } from '@film-crew/domain/ops'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { requirePerson } from '#/features/accounts/person-service.ts'
import { applyCorrection } from '#/features/changes/change-service.ts'
import {
  findShootByName,
  requireShoot,
} from '#/features/shoots/shoot-service.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { changeDay, lockDay } from './day-change-service.ts'
import { requireLastShootId } from './last-shoot-service.ts'
import type { DayChange } from './day-change-service.ts'
import type { DayPlace } from './day-change-store.ts'

type DayEntry = OpPayload<'workday.save'>
type Deletion = OpPayload<'workday.delete'>

/** Whose days a read or an entry is about: one's own, or for the office anyone's. */
export function ownerIdOf({ user }: UserScope, userId?: string | null): string {
  const ownerId = userId ?? user.id
  const isOwn = ownerId === user.id && user.permissions.includes('hours')
  if (isOwn || (userId && user.permissions.includes('office'))) return ownerId
  throw notAllowed()
}

function partiesTo(
  scope: UserScope,
  { userId, reason }: Deletion,
): Pick<DayChange, 'ownerId' | 'officeReason'> {
  const { user } = scope
  const ownerId = ownerIdOf(scope, userId)
  if (ownerId !== user.id && !reason)
    throw new RefusalError(
      400,
      'reason_required',
      'Give a reason for changing someone else’s day',
    )
  const isOffice = user.permissions.includes('office')
  return { ownerId, officeReason: isOffice && reason ? reason : null }
}

async function lockDayOfEntry(
  scope: UserScope,
  entry: Deletion,
): Promise<WorkDay | undefined> {
  const { ownerId } = partiesTo(scope, entry)
  if (ownerId !== scope.user.id) await requirePerson(scope, ownerId)
  return lockDay(scope, ownerId, entry.id)
}

async function resolveShoot(
  scope: Scope,
  entry: DayEntry,
  place: DayPlace,
): Promise<Shoot> {
  if (entry.shootName) {
    const named = await findShootByName(scope, entry.shootName)
    if (!named)
      throw brokenRule(
        'unknown_shoot',
        `No shoot is called “${entry.shootName}”. Pick the shoot.`,
      )
    return named
  }
  const shootId = entry.shootId ?? (await requireLastShootId(scope, place))
  return requireShoot(scope, shootId)
}

function resolveDate(
  entry: DayEntry,
  startAt: string,
  stored?: WorkDay,
): string {
  const open = datesOpenTo(startAt)
  if (entry.date && !open.includes(entry.date)) {
    throw new RefusalError(
      400,
      'date_not_of_start',
      'The date must be the start’s date, or the day before for a start before 06:00',
    )
  }
  const keepsDate =
    stored &&
    dateOfStamp(stored.startAt) === dateOfStamp(startAt) &&
    open.includes(stored.date)
  return entry.date ?? (keepsDate ? stored.date : dateOfStamp(startAt))
}

/** The day that an entry asks for, checked by itself but not yet against other days. */
export async function factsOfEntry(
  scope: Scope,
  ownerId: string,
  entry: DayEntry,
  stored: WorkDay | undefined,
): Promise<DayFacts> {
  const { id } = entry
  const shift = settleShift({
    ...entry,
    pauses: entry.pauses ?? stored?.pauses,
  })
  const problem = findShiftProblem(shift, scope.now)
  if (problem) throw new RefusalError(400, problem.code, problem.message)

  if (stored?.deletedAt)
    throw brokenRule(
      'day_deleted',
      `The day of ${formatDay(stored.date)} was deleted`,
    )

  const date = resolveDate(entry, shift.startAt, stored)
  const place = { ...shift, id, userId: ownerId, date }
  const shoot = await resolveShoot(scope, entry, place)
  return {
    ...shift,
    ...figuresUnder(
      shift,
      stored?.shootId === shoot.id ? stored : termsOfShoot(shoot),
    ),
    date,
    shootId: shoot.id,
    shootName: shoot.name,
    note: entry.note ?? stored?.note ?? '',
  }
}

/** A second part is logged, like the first. */
function continuesDay(stored: WorkDay, after: DayFacts): boolean {
  return isSameShootingDay(stored, after) && addsParts(stored, after)
}

async function saveDay(
  scope: UserScope,
  entry: DayEntry,
  stored: WorkDay | undefined,
): Promise<{ day: WorkDay }> {
  const { id } = entry
  const parties = partiesTo(scope, entry)
  const after = await factsOfEntry(scope, parties.ownerId, entry, stored)
  const kind = stored && !continuesDay(stored, after) ? 'corrected' : 'logged'
  return {
    day: await changeDay(scope, { ...parties, kind, id, stored, after }),
  }
}

async function deleteDay(
  scope: UserScope,
  entry: Deletion,
  stored: WorkDay | undefined,
): Promise<void> {
  await changeDay(scope, {
    ...partiesTo(scope, entry),
    kind: 'deleted',
    id: entry.id,
    stored,
    after: null,
  })
}

export const dayHandlers = {
  'workday.save': { lock: lockDayOfEntry, apply: saveDay },
  'workday.delete': { lock: lockDayOfEntry, apply: deleteDay },
}

/** For another op that logs, corrects or deletes a day, by the same rules as that day's own op. */
export function applyDayEntry<TType extends keyof typeof dayHandlers>(
  scope: UserScope,
  type: TType,
  entry: OpPayload<TType>,
): Promise<unknown> {
  return applyCorrection(scope, correctionOf(type), dayHandlers[type], entry)
}
