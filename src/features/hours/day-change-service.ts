import { isDeepStrictEqual } from 'node:util'

import {
  isShortTurnaround,
  turnaroundBetween,
} from '@film-crew/domain/hours/figures'
import { dayFactsSchema } from '@film-crew/domain/hours/hours-contract'
import {
  shiftsOverlap,
  formatOverlap,
} from '@film-crew/domain/hours/shift-rules'
import { minutesBetween } from '@film-crew/domain/hours/stamp'
import { brokenRule, noSuch } from '@film-crew/domain/refusal'
import type {
  DayFacts,
  Revision,
  WorkDay,
} from '@film-crew/domain/hours/hours-contract'

import type { Scope } from '#/lib/company.ts'
import {
  lockDaysOf,
  selectNeighbours,
  updateTurnaround,
  writeDay,
} from './day-change-store.ts'
import { selectDay } from './workday-store.ts'
import type { DayPlace, Neighbour } from './day-change-store.ts'

export interface DayChange {
  kind: Revision['kind']
  /** Who makes the change; null for the command line. */
  actorId: string | null
  /** Whose day it is. */
  ownerId: string
  id: string
  /** As read after the owner's days were locked; undefined for a new day. */
  stored: WorkDay | undefined
  /** Null deletes the day. */
  after: DayFacts | null
}

export const factsOf = (day: DayFacts): DayFacts => dayFactsSchema.parse(day)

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

function lastBefore(days: Neighbour[], startAt: string): Neighbour | undefined {
  return days.findLast((day) => minutesBetween(day.startAt, startAt) > 0)
}

export async function findDayBefore(
  { db }: Scope,
  day: DayPlace,
): Promise<Neighbour | undefined> {
  return lastBefore(byStart(await selectNeighbours(db, day)), day.startAt)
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

/** The day after each start has a new day before it. `days` are the live ones around those starts. */
async function refreshTurnarounds(
  { db, now }: Scope,
  days: Neighbour[],
  starts: string[],
): Promise<void> {
  const followers = starts.map((start) =>
    days.find((day) => minutesBetween(start, day.startAt) > 0),
  )
  for (const follower of new Set(followers)) {
    if (!follower) continue
    const { id, startAt, turnaroundMinutes } = follower
    const minutes = turnaroundBetween(lastBefore(days, startAt)?.endAt, startAt)
    if (minutes !== turnaroundMinutes)
      await updateTurnaround(db, { id, minutes, now })
  }
}

function dayAfter(
  { now }: Scope,
  { id, ownerId, stored, after }: DayChange,
  others: Neighbour[],
): WorkDay {
  if (!after) {
    if (!stored) throw noSuch('Day')
    return { ...stored, deletedAt: now.toISOString() }
  }
  const previous = lastBefore(others, after.startAt)
  const turnaroundMinutes = turnaroundBetween(previous?.endAt, after.startAt)
  return {
    ...after,
    id,
    userId: ownerId,
    turnaroundMinutes,
    turnaroundShort: isShortTurnaround(turnaroundMinutes, after),
    correctedAt: stored ? now.toISOString() : null,
    deletedAt: null,
  }
}

/**
 * The one place where a day is logged, corrected, recalculated or deleted, so a rule about every change
 * belongs here. Call it in a transaction that has locked the owner's days. With nothing to change, it returns `stored`.
 */
export async function changeDay(
  scope: Scope,
  change: DayChange,
): Promise<WorkDay> {
  const { db, now } = scope
  const { kind, actorId, ownerId, id, stored, after } = change
  const before = stored && !stored.deletedAt ? factsOf(stored) : null
  if (stored && isDeepStrictEqual(before, after)) return stored

  const places = [after, before].filter((facts) => facts !== null)
  const found: Neighbour[] = []
  for (const { date, startAt } of places)
    found.push(
      ...(await selectNeighbours(db, { id, userId: ownerId, date, startAt })),
    )
  const others = byStart(found)
  if (after) await refuseClashes(scope, after, others)

  const day = dayAfter(scope, change, others)
  await writeDay(db, day, {
    workdayId: id,
    kind,
    userId: actorId,
    at: now,
    before,
    after,
  })
  await refreshTurnarounds(
    scope,
    after ? byStart([...others, day]) : others,
    places.map(({ startAt }) => startAt),
  )
  return day
}
