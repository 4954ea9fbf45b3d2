import { and, desc, eq, lt, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { TOPIC_OF } from '@film-crew/domain/fleet/history'
import type {
  Happening,
  HistoryEntry,
  HistoryTopic,
} from '@film-crew/domain/fleet/history'

import { vehicleEvent } from '#/db/schema/fleet.ts'
import type { Db } from '#/db/database.ts'

export interface NewEvent {
  id: string
  vehicleId: string
  at: Date
  userId: string | null
  happening: Happening
}

export interface TimelinePlace {
  at: Date
  position: number
}

export interface PlacedEntry extends TimelinePlace {
  entry: HistoryEntry
}

export async function insertEvent(db: Db, event: NewEvent): Promise<void> {
  await db
    .insert(vehicleEvent)
    .values({ ...event, topic: TOPIC_OF[event.happening.kind] })
}

export async function patchEvent(
  db: Db,
  id: string,
  changes: Partial<Happening>,
): Promise<void> {
  await db
    .update(vehicleEvent)
    .set({
      happening: sql`${vehicleEvent.happening} || ${JSON.stringify(changes)}::jsonb`,
    })
    .where(eq(vehicleEvent.id, id))
}

async function selectNewest(
  db: Db,
  where: SQL | undefined,
  limit: number,
): Promise<PlacedEntry[]> {
  const rows = await db
    .select({
      id: vehicleEvent.id,
      at: vehicleEvent.at,
      position: vehicleEvent.position,
      userId: vehicleEvent.userId,
      userName: sql<
        string | null
      >`(select name from person where person.id = vehicle_event.user_id)`,
      happening: vehicleEvent.happening,
    })
    .from(vehicleEvent)
    .where(where)
    .orderBy(desc(vehicleEvent.at), desc(vehicleEvent.position))
    .limit(limit)
  return rows.map(({ id, at, position, userId, userName, happening }) => ({
    at,
    position,
    entry: { id, userId, userName, at: at.toISOString(), ...happening },
  }))
}

export async function selectEntry(
  db: Db,
  id: string,
): Promise<HistoryEntry | undefined> {
  return (await selectNewest(db, eq(vehicleEvent.id, id), 1))[0]?.entry
}

export function selectEntries(
  db: Db,
  vehicleId: string,
  filter: { topic?: HistoryTopic; before?: Date; after?: TimelinePlace },
  limit: number,
): Promise<PlacedEntry[]> {
  const { topic, before, after } = filter
  return selectNewest(
    db,
    and(
      eq(vehicleEvent.vehicleId, vehicleId),
      topic && eq(vehicleEvent.topic, topic),
      before && lt(vehicleEvent.at, before),
      after &&
        sql`(${vehicleEvent.at}, ${vehicleEvent.position}) < (${after.at}, ${after.position})`,
    ),
    limit,
  )
}
