import { isDeepStrictEqual } from 'node:util'

import {
  isShortTurnaround,
  turnaroundBefore,
} from '@film-crew/domain/hours/figures'
import { dayFactsSchema } from '@film-crew/domain/hours/hours-contract'
import {
  shiftsOverlap,
  formatOverlap,
} from '@film-crew/domain/hours/shift-rules'
import { minutesBetween } from '@film-crew/domain/hours/stamp'
import { isClosed } from '@film-crew/domain/periods/period'
import { brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { TimeSpan } from '@film-crew/domain/hours/figures'
import type {
  DayFacts,
  Revision,
  WorkDay,
} from '@film-crew/domain/hours/hours-contract'

import {
  adjustClosedPeriods,
  keepAsClosed,
  refuseClosedDates,
} from '#/features/periods/closed-day-service.ts'
import type { ActorScope, Scope } from '#/lib/company.ts'
import {
  lockDaysOf,
  selectSurroundings,
  updateTurnaround,
  writeDay,
} from './day-change-store.ts'
import { selectDay } from './workday-store.ts'
import type { Neighbour, Surroundings } from './day-change-store.ts'

export interface DayChange {
  kind: Revision['kind']
  /** Whose day it is. */
  ownerId: string
  /** Why the office makes the change; null when it is the person's own. Only the office can change a closed day. */
  officeReason: string | null
  id: string
  /** As read after the owner's days were locked; undefined for a new day. */
  stored: WorkDay | undefined
  /** Null deletes the day. */
  after: DayFacts | null
}

export const factsOf = (day: DayFacts): DayFacts => dayFactsSchema.parse(day)

export const liveFactsOf = (day: WorkDay | undefined): DayFacts | null =>
  day && !day.deletedAt ? factsOf(day) : null

/** Locks all of the owner's days and reads this one. Someone else's day is as good as absent. */
export async function lockDay(
  { db }: Scope,
  ownerId: string,
  id: string,
): Promise<WorkDay | undefined> {
  await lockDaysOf(db, { userId: ownerId })
  const day = await selectDay(db, id)
  if (day && day.userId !== ownerId) throw noSuch('Day')
  return day
}

function byStart(days: Neighbour[]): Neighbour[] {
  const each = new Map(days.map((day) => [day.id, day]))
  return [...each.values()].sort((one, other) =>
    minutesBetween(other.startAt, one.startAt),
  )
}

async function refuseClashes(
  { db }: Scope,
  facts: DayFacts,
  others: Neighbour[],
): Promise<void> {
  const twin = others.find(
    ({ date, shootId }) => date === facts.date && shootId === facts.shootId,
  )
  if (twin) throw brokenRule('already_logged', 'Already logged', twin.id)
  const clash = others.find((other) => shiftsOverlap(facts, other))
  const overlapped = clash && (await selectDay(db, clash.id))
  if (overlapped)
    throw brokenRule('overlap', formatOverlap(overlapped), overlapped.id)
}

/** The days in a shift's pauses, and the first after its end. `days` are by start. */
function followersOf(shift: TimeSpan, days: Neighbour[]): Neighbour[] {
  const later = days.filter(
    ({ startAt }) => minutesBetween(shift.startAt, startAt) > 0,
  )
  const next = later.findIndex(
    ({ startAt }) => minutesBetween(shift.endAt, startAt) >= 0,
  )
  return next < 0 ? later : later.slice(0, next + 1)
}

/** For the shifts that came and went. `days` are the live ones around them. */
async function refreshTurnarounds(
  scope: Scope,
  days: Neighbour[],
  shifts: TimeSpan[],
  closedThrough: string | null,
): Promise<void> {
  const { db, now } = scope
  const followers = shifts.flatMap((shift) => followersOf(shift, days))
  for (const { id, date, startAt, turnaroundMinutes } of new Set(followers)) {
    const minutes = turnaroundBefore(startAt, days)
    if (minutes === turnaroundMinutes) continue
    const closed = isClosed(date, closedThrough) && (await selectDay(db, id))
    if (closed) await keepAsClosed(scope, closed)
    await updateTurnaround(db, { id, minutes, now })
  }
}

function changedByAfter(
  { user }: ActorScope,
  { kind, stored, officeReason }: DayChange,
): WorkDay['changedBy'] {
  // A recalculation leaves what was entered, and so who entered it.
  if (kind === 'recalculated') return stored?.changedBy ?? null
  return user && officeReason
    ? { userId: user.id, name: user.name, reason: officeReason }
    : null
}

function dayAfter(
  scope: ActorScope,
  change: DayChange,
  others: Neighbour[],
): WorkDay {
  const { now } = scope
  const { kind, id, ownerId, stored, after } = change
  const changedBy = changedByAfter(scope, change)
  if (!after) {
    if (!stored) throw noSuch('Day')
    return { ...stored, changedBy, deletedAt: now.toISOString() }
  }
  const turnaroundMinutes = turnaroundBefore(after.startAt, others)
  return {
    ...after,
    id,
    userId: ownerId,
    turnaroundMinutes,
    turnaroundShort: isShortTurnaround(turnaroundMinutes, after),
    correctedAt:
      kind === 'logged' ? (stored?.correctedAt ?? null) : now.toISOString(),
    deletedAt: null,
    changedBy,
  }
}

/**
 * The one place where a day is logged, corrected, recalculated or deleted, so a rule about every change
 * belongs here. Call it in a transaction that has locked the owner's days. With nothing to change, it returns `stored`.
 */
export async function changeDay(
  scope: ActorScope,
  change: DayChange,
): Promise<WorkDay> {
  const { db, now, user } = scope
  const { kind, ownerId, officeReason, id, stored, after } = change
  const before = liveFactsOf(stored)
  if (stored && isDeepStrictEqual(before, after)) return stored

  const places = [after, before].filter((facts) => facts !== null)
  const found: Surroundings[] = []
  for (const place of places)
    found.push(await selectSurroundings(db, { ...place, id, userId: ownerId }))
  const closedThrough = found[0]?.closedThrough ?? null
  if (!officeReason) refuseClosedDates(places, closedThrough)
  const others = byStart(found.flatMap(({ neighbours }) => neighbours))
  if (after) await refuseClashes(scope, after, others)

  const day = dayAfter(scope, change, others)
  await writeDay(db, day, {
    workdayId: id,
    kind,
    userId: user?.id ?? null,
    reason: officeReason,
    at: now,
    before,
    after,
  })
  if (officeReason)
    await adjustClosedPeriods(scope, {
      closedThrough,
      before: stored ?? null,
      after: after && day,
      reason: officeReason,
    })
  await refreshTurnarounds(
    scope,
    after ? byStart([...others, day]) : others,
    places,
    closedThrough,
  )
  return day
}
