import { randomUUID } from 'node:crypto'

import { shiftDate } from '@film-crew/domain/calendar'
import { HISTORY_PAGE_SIZE } from '@film-crew/domain/fleet/history'
import type {
  HistoryPage,
  HistoryQuery,
} from '@film-crew/domain/fleet/fleet-contract'
import type {
  HistoryDetails,
  HistoryEntry,
  Cancellation,
} from '@film-crew/domain/fleet/history'

import { companyMidnight } from '#/lib/company.ts'
import type { ActorScope, Scope, UserScope } from '#/lib/company.ts'
import { insertEvent, patchEvent, selectEntries } from './history-store.ts'
import type { TimelinePlace } from './history-store.ts'

export function cancellationBy(
  { user, now }: UserScope,
  reason = '',
): Cancellation {
  return { userName: user.name, at: now.toISOString(), reason }
}

export function addToHistory(
  { db, now, user }: ActorScope,
  vehicleId: string,
  happening: HistoryDetails,
  { id = randomUUID(), at = now }: { id?: string; at?: Date } = {},
): Promise<void> {
  const userId = user?.id ?? null
  return insertEvent(db, { id, vehicleId, at, userId, happening })
}

export function amendHistoryEntry(
  { db }: Scope,
  id: string,
  changes: Partial<HistoryDetails>,
): Promise<void> {
  return patchEvent(db, id, changes)
}

function placeOf(cursor: string): TimelinePlace {
  const [epochMs = 0, position = 0] = cursor.split('_').map(Number)
  return { at: new Date(epochMs), position }
}

export async function readHistoryPage(
  scope: Scope,
  { id, kind, date, cursor }: HistoryQuery,
): Promise<HistoryPage> {
  const found = await selectEntries(scope.db, id, {
    topic: kind,
    before: date ? companyMidnight(scope, shiftDate(date, 1)) : undefined,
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
  vehicleId: string,
  date: string,
): Promise<HistoryEntry[]> {
  const dayBegins = companyMidnight(scope, date)
  if (dayBegins > scope.now) return []
  const { history } = await readHistoryPage(scope, {
    id: vehicleId,
    kind: 'trip',
    date,
  })
  return history.filter((entry) => {
    const endsAt =
      entry.kind === 'trip' ? (entry.returnedAt ?? entry.overtakenAt) : null
    return !endsAt || new Date(endsAt) >= dayBegins
  })
}
