import { and, desc, eq, lt, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { HISTORY_PAGE_SIZE, TOPIC_OF } from '@film-crew/domain/fleet/history'
import type {
  HistoryDetails,
  HistoryEntry,
  HistoryTopic,
} from '@film-crew/domain/fleet/history'

import { columnsOf, prepared } from '#/db/prepared.ts'
import { vehicleEvent } from '#/db/schema/fleet.ts'
import type { Db } from '#/db/database.ts'
import type { Given, WholeRow } from '#/db/prepared.ts'

export interface NewEvent {
  id: string
  vehicleId: string
  at: Date
  userId: string | null
  happening: HistoryDetails
}

export interface TimelinePlace {
  at: Date
  position: number
}

export interface PlacedEntry extends TimelinePlace {
  entry: HistoryEntry
}

const insertRow = prepared(
  (db, { row }: Given<{ row: WholeRow<typeof vehicleEvent> }>) =>
    db.insert(vehicleEvent).values(columnsOf(vehicleEvent, row)),
)

export async function insertEvent(db: Db, event: NewEvent): Promise<void> {
  await insertRow(db, {
    row: { ...event, topic: TOPIC_OF[event.happening.kind] },
  })
}

export async function patchEvent(
  db: Db,
  id: string,
  changes: Partial<HistoryDetails>,
): Promise<void> {
  await db
    .update(vehicleEvent)
    .set({
      happening: sql`${vehicleEvent.happening} || ${JSON.stringify(changes)}::jsonb`,
    })
    .where(eq(vehicleEvent.id, id))
}

const newestWhere = (db: Db, where: SQL | undefined) =>
  db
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
    // One more than a page shows whether there is another.
    .limit(HISTORY_PAGE_SIZE + 1)

function placeEntries(
  rows: Awaited<ReturnType<typeof newestWhere>>,
): PlacedEntry[] {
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
  return placeEntries(await newestWhere(db, eq(vehicleEvent.id, id)))[0]?.entry
}

const firstPage = prepared((db, { vehicleId }: Given<{ vehicleId: string }>) =>
  newestWhere(db, eq(vehicleEvent.vehicleId, vehicleId)),
)

/** A page of entries, and the first of the next. */
export async function selectEntries(
  db: Db,
  vehicleId: string,
  filter: { topic?: HistoryTopic; before?: Date; after?: TimelinePlace },
): Promise<PlacedEntry[]> {
  const { topic, before, after } = filter
  const narrowed = and(
    topic && eq(vehicleEvent.topic, topic),
    before && lt(vehicleEvent.at, before),
    after &&
      sql`(${vehicleEvent.at}, ${vehicleEvent.position}) < (${after.at}, ${after.position})`,
  )
  return placeEntries(
    await (narrowed
      ? newestWhere(db, and(eq(vehicleEvent.vehicleId, vehicleId), narrowed))
      : firstPage(db, { vehicleId })),
  )
}
