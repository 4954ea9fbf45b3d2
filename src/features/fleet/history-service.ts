import { randomUUID } from 'node:crypto'

import { shiftDate } from '@film-crew/domain/calendar'
import { HISTORY_PAGE_SIZE } from '@film-crew/domain/fleet/history'
import type { Values } from '@film-crew/domain/corrections'
import type {
  HistoryPage,
  HistoryQuery,
} from '@film-crew/domain/fleet/fleet-contract'
import type {
  HistoryDetails,
  HistoryEntry,
  Cancellation,
  Revision,
} from '@film-crew/domain/fleet/history'
import type { ReadQuery } from '@film-crew/domain/reads'

import { companyMidnight } from '#/lib/company.ts'
import type { ActorScope, Scope, UserScope } from '#/lib/company.ts'
import {
  insertEntry,
  patchEntry,
  selectEntries,
  selectEntry,
} from './history-store.ts'
import { lockVehicle } from './vehicle-service.ts'
import type { TimelinePlace } from './history-store.ts'

export function cancellationBy(
  { user, now }: UserScope,
  reason = '',
): Cancellation {
  return { userName: user.name, at: now.toISOString(), reason }
}

export function revisionBy({ user, now }: UserScope, was: Values): Revision {
  return { userName: user.name, at: now.toISOString(), was }
}

/** An entry changes under its vehicle's lock. */
export async function lockEntry(
  scope: Scope,
  id: string,
): ReturnType<typeof selectEntry> {
  const found = await selectEntry(scope.db, id)
  if (!found) return undefined
  await lockVehicle(scope, { vehicleId: found.vehicleId })
  return selectEntry(scope.db, id)
}

export function addToHistory(
  { db, now, user }: ActorScope,
  vehicleId: string,
  details: HistoryDetails,
  { id = randomUUID(), at = now }: { id?: string; at?: Date } = {},
): Promise<void> {
  const userId = user?.id ?? null
  return insertEntry(db, { id, vehicleId, at, userId, details })
}

export function amendHistoryEntry(
  { db }: Scope,
  id: string,
  changes: Partial<HistoryDetails>,
): Promise<void> {
  return patchEntry(db, id, changes)
}

function placeOf(cursor: string): TimelinePlace {
  const [epochMs = 0, position = 0] = cursor.split('_').map(Number)
  return { at: new Date(epochMs), position }
}

export async function readHistoryPage(
  scope: Scope,
  { id, kind, date, dayEndsAt, cursor }: HistoryQuery,
): Promise<HistoryPage> {
  const companyDayEnds = date
    ? companyMidnight(scope, shiftDate(date, 1))
    : undefined
  const found = await selectEntries(scope.db, id, {
    topic: kind,
    before: dayEndsAt ? new Date(dayEndsAt) : companyDayEnds,
    after: cursor ? placeOf(cursor) : undefined,
  })
  const page = found.slice(0, HISTORY_PAGE_SIZE)
  const last = found.length > page.length ? page.at(-1) : undefined
  return {
    history: page.map(({ entry }) => entry),
    nextCursor: last ? `${last.at.getTime()}_${last.position}` : null,
  }
}

/** Trips never overlap, so those that touch a day are among the latest that began by its end. */
export async function readTripsOn(
  scope: Scope,
  query: ReadQuery<'vehicleTrips'>,
): Promise<HistoryEntry[]> {
  const { date, dayBeginsAt } = query
  const dayBegins = dayBeginsAt
    ? new Date(dayBeginsAt)
    : companyMidnight(scope, date)
  if (dayBegins > scope.now) return []
  const { history } = await readHistoryPage(scope, { ...query, kind: 'trip' })
  return history.filter((entry) => {
    if (entry.kind !== 'trip' || entry.undone) return false
    const endsAt = entry.returnedAt ?? entry.overtakenAt
    return !endsAt || new Date(endsAt) >= dayBegins
  })
}
