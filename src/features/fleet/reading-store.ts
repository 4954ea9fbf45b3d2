import { and, asc, desc, eq, gt, isNull, lte, sql } from 'drizzle-orm'

import { OPENING_READING_AT } from '@film-crew/domain/fleet/odometer'

import { odometerReading, vehicle } from '#/db/schema/fleet.ts'
import type { Db } from '#/db/database.ts'

export type ReadingRow = typeof odometerReading.$inferSelect

export async function selectReading(
  db: Db,
  id: string,
): Promise<ReadingRow | undefined> {
  const [found] = await db
    .select()
    .from(odometerReading)
    .where(eq(odometerReading.id, id))
  return found
}

/** The reading that stands nearest to an instant, on one side. One at that very instant counts as before. */
export async function selectNearestReading(
  db: Db,
  vehicleId: string,
  side: 'before' | 'after',
  at: Date,
): Promise<ReadingRow | undefined> {
  const [within, order] = side === 'before' ? [lte, desc] : [gt, asc]
  const [found] = await db
    .select()
    .from(odometerReading)
    .where(
      and(
        eq(odometerReading.vehicleId, vehicleId),
        isNull(odometerReading.voidedAt),
        within(odometerReading.at, at),
      ),
    )
    .orderBy(order(odometerReading.at), order(odometerReading.km))
    .limit(1)
  return found
}

async function refreshOdometer(db: Db, vehicleId: string): Promise<void> {
  await db
    .update(vehicle)
    .set({
      odometerKm: sql`coalesce((
        select km from odometer_reading
        where vehicle_id = ${vehicleId} and voided_at is null
        order by at desc, km desc limit 1), 0)`,
    })
    .where(eq(vehicle.id, vehicleId))
}

export async function insertReading(
  db: Db,
  row: Omit<ReadingRow, 'voidedAt'>,
): Promise<void> {
  await db.insert(odometerReading).values(row)
  await refreshOdometer(db, row.vehicleId)
}

export async function updateReading(
  db: Db,
  { id, vehicleId }: Pick<ReadingRow, 'id' | 'vehicleId'>,
  changes: Partial<Pick<ReadingRow, 'voidedAt' | 'entryId'>>,
): Promise<void> {
  await db
    .update(odometerReading)
    .set(changes)
    .where(eq(odometerReading.id, id))
  await refreshOdometer(db, vehicleId)
}

/**
 * The odometer just before each instant, or the first dated reading where none is that early.
 * An opening reading has no date, so it belongs to no month.
 */
export async function selectOdometerAt(
  db: Db,
  vehicleId: string,
  instants: Date[],
): Promise<number[]> {
  const dated = sql`select km from odometer_reading
    where vehicle_id = ${vehicleId} and voided_at is null and at > ${OPENING_READING_AT}`
  const { rows } = await db.execute<{ km: number }>(sql`
    select coalesce(
      (${dated} and at < instant order by at desc, km desc limit 1),
      (${dated} order by at, km limit 1), 0) as km
    from unnest(${sql.param(instants)}::timestamptz[]) as instant
    order by instant`)
  return rows.map(({ km }) => km)
}
