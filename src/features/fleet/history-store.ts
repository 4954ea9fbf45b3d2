import { and, desc, eq, lt, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { EVENT_KINDS } from '@film-crew/domain/fleet/events'
import {
  HISTORY_PAGE_SIZE,
  TOPIC_OF,
  isEvent,
} from '@film-crew/domain/fleet/history'
import type {
  HistoryDetails,
  HistoryEntry,
  HistoryFilter,
} from '@film-crew/domain/fleet/history'

import { columnsOf, prepared } from '#/db/prepared.ts'
import { historyEntry } from '#/db/schema/fleet.ts'
import type { Db } from '#/db/database.ts'
import type { Given, WholeRow } from '#/db/prepared.ts'

export interface NewHistoryEntry {
  id: string
  vehicleId: string
  at: Date
  userId: string | null
  details: HistoryDetails
}

export interface TimelinePlace {
  at: Date
  position: number
}

export interface PlacedEntry extends TimelinePlace {
  entry: HistoryEntry
}

const insertRow = prepared(
  (db, { row }: Given<{ row: WholeRow<typeof historyEntry> }>) =>
    db.insert(historyEntry).values(columnsOf(historyEntry, row)),
)

export async function insertEntry(
  db: Db,
  event: NewHistoryEntry,
): Promise<void> {
  await insertRow(db, {
    row: { ...event, topic: TOPIC_OF[event.details.kind] },
  })
}

export async function patchEntry(
  db: Db,
  id: string,
  changes: Partial<HistoryDetails>,
): Promise<void> {
  await db
    .update(historyEntry)
    .set({
      details: sql`${historyEntry.details} || ${JSON.stringify(changes)}::jsonb`,
    })
    .where(eq(historyEntry.id, id))
}

/** For an event, whose time and kind can be corrected. */
export async function replaceEntry(
  db: Db,
  { id, at, details }: Pick<NewHistoryEntry, 'id' | 'at' | 'details'>,
): Promise<void> {
  await db
    .update(historyEntry)
    .set({ at, details, topic: TOPIC_OF[details.kind] })
    .where(eq(historyEntry.id, id))
}

/** Returns what each entry that had it called it, if it is a PDF. */
export async function removeEntryPhoto(
  db: Db,
  vehicleId: string,
  photoId: string,
): Promise<(string | null)[]> {
  const { details } = historyEntry
  const changed = await db
    .update(historyEntry)
    .set({
      details: sql`jsonb_set(${details}, '{photoIds}', (${details} -> 'photoIds') - ${photoId}::text)`,
    })
    .where(
      and(
        eq(historyEntry.vehicleId, vehicleId),
        sql`${details} -> 'photoIds' ? ${photoId}`,
      ),
    )
    .returning({
      name: sql<string | null>`${details} -> 'pdfNames' ->> ${photoId}::text`,
    })
  return changed.map(({ name }) => name)
}

export const IS_EVENT = sql.raw(`topic in ('${EVENT_KINDS.join("', '")}')`)

// Trips never overlap, so only the last one that began by then can hold an event.
const driverOfEvent = sql<string | null>`case when ${IS_EVENT} then (
  select (select name from person where person.id = driver_id)
  from (
    select driver_id, ends_at from trip
    where trip.vehicle_id = vehicle_event.vehicle_id and taken_at <= vehicle_event.at
    order by taken_at desc, ends_at desc limit 1) as latest
  where ends_at is null or ends_at >= vehicle_event.at) end`

const HAS_READING = sql`(topic in ('reading', 'trip') or ${historyEntry.details} ->> 'km' is not null)`

const newestWhere = (db: Db, where: SQL | undefined) =>
  db
    .select({
      id: historyEntry.id,
      at: historyEntry.at,
      position: historyEntry.position,
      userId: historyEntry.userId,
      userName: sql<
        string | null
      >`(select name from person where person.id = vehicle_event.user_id)`,
      vehicleId: historyEntry.vehicleId,
      details: historyEntry.details,
      driverName: driverOfEvent,
    })
    .from(historyEntry)
    .where(where)
    .orderBy(desc(historyEntry.at), desc(historyEntry.position))
    // One more than a page shows whether there is another.
    .limit(HISTORY_PAGE_SIZE + 1)

type EntryRow = Awaited<ReturnType<typeof newestWhere>>[number]

function toEntry({
  id,
  at,
  userId,
  userName,
  details,
  driverName,
}: EntryRow): HistoryEntry {
  const entry = { id, userId, userName, at: at.toISOString(), ...details }
  return isEvent(entry) ? Object.assign(entry, { driverName }) : entry
}

export async function selectEntry(
  db: Db,
  id: string,
): Promise<(HistoryEntry & { vehicleId: string }) | undefined> {
  const [row] = await newestWhere(db, eq(historyEntry.id, id))
  return row && { ...toEntry(row), vehicleId: row.vehicleId }
}

const firstPage = prepared((db, { vehicleId }: Given<{ vehicleId: string }>) =>
  newestWhere(db, eq(historyEntry.vehicleId, vehicleId)),
)

/** A page of entries, and the first of the next. */
export async function selectEntries(
  db: Db,
  vehicleId: string,
  filter: { topic?: HistoryFilter; before?: Date; after?: TimelinePlace },
): Promise<PlacedEntry[]> {
  const { topic, before, after } = filter
  const narrowed = and(
    topic === 'odometer' ? HAS_READING : topic && eq(historyEntry.topic, topic),
    before && lt(historyEntry.at, before),
    after &&
      sql`(${historyEntry.at}, ${historyEntry.position}) < (${after.at}, ${after.position})`,
  )
  const rows = await (narrowed
    ? newestWhere(db, and(eq(historyEntry.vehicleId, vehicleId), narrowed))
    : firstPage(db, { vehicleId }))
  return rows.map((row) => ({
    at: row.at,
    position: row.position,
    entry: toEntry(row),
  }))
}
