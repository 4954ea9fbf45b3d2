import { and, asc, desc, eq, isNull, max, min, ne, sql } from 'drizzle-orm'
import { unionAll } from 'drizzle-orm/pg-core'
import type { SQL } from 'drizzle-orm'

import type { OdometerSeries } from '@film-crew/domain/fleet/odometer'

import { columnsOf, prepared } from '#/db/prepared.ts'
import { odometerReading, vehicle } from '#/db/schema/fleet.ts'
import type { Db } from '#/db/database.ts'
import type { Given } from '#/db/prepared.ts'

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

/** Readings are ordered by time, then series, then kilometres. */
export type ReadingPlace = Pick<
  ReadingRow,
  'id' | 'vehicleId' | 'at' | 'series' | 'km'
>
type Side = 'stored' | 'before' | 'after'
export type ReadingsAround = Partial<Record<Side, ReadingPlace>>

const readingsAround = prepared((db, given: Given<ReadingPlace>) => {
  const { id, km, at, series, vehicleId, voidedAt } = odometerReading
  const readings = (side: Side) =>
    db
      .select({
        id,
        vehicleId,
        km,
        at,
        series,
        side: sql<Side>`${sql.raw(`'${side}'`)}`,
      })
      .from(odometerReading)
  const nearest = (side: Side, comparison: '<=' | '>', order: typeof asc) =>
    readings(side)
      .where(
        and(
          eq(vehicleId, given.vehicleId),
          isNull(voidedAt),
          ne(id, given.id),
          sql`(${at}, ${series}, ${km}) ${sql.raw(comparison)} (${given.at}, ${given.series}, ${given.km})`,
        ),
      )
      .orderBy(order(at), order(series), order(km))
      .limit(1)
  return unionAll(
    readings('stored').where(eq(id, given.id)),
    nearest('before', '<=', desc),
    nearest('after', '>', asc),
  )
})

/** What is stored under a reading's id, and the other readings that stand nearest to its place. */
export async function selectReadingsAround(
  db: Db,
  place: ReadingPlace,
): Promise<ReadingsAround> {
  const found = await readingsAround(db, place)
  return Object.fromEntries(found.map((one) => [one.side, one]))
}

/** Sets the odometer to the latest reading that stands. A statement can't see its own new row, so that is passed as `added`. */
function odometerFrom(
  added?: SQL,
): Record<'odometerKm' | 'odometerSeries', SQL> {
  const latest = sql`order by at desc, series desc, km desc limit 1`
  const standing = sql`(select at, series, km from odometer_reading
    where vehicle_id = vehicle.id and voided_at is null ${latest})`
  const readings = sql.join(
    [standing, ...(added ? [added] : [])],
    sql` union all `,
  )
  return {
    odometerKm: sql`coalesce((select km from (${readings}) as reading ${latest}), 0)`,
    odometerSeries: sql`coalesce((select series from (${readings}) as reading ${latest}), 0)`,
  }
}

const insertRow = prepared((db, { row }: Given<{ row: ReadingRow }>) => {
  const values = columnsOf(odometerReading, row)
  const added = db
    .$with('added')
    .as(db.insert(odometerReading).values(values).returning())
  return db
    .with(added)
    .update(vehicle)
    .set(odometerFrom(sql`select at, series, km from added`))
    .where(eq(vehicle.id, values.vehicleId))
})

export async function insertReading(
  db: Db,
  reading: Omit<ReadingRow, 'voidedAt'>,
): Promise<void> {
  await insertRow(db, { row: { ...reading, voidedAt: null } })
}

type ReadingKey = Pick<ReadingRow, 'id' | 'vehicleId'>

async function resetOdometer(db: Db, vehicleId: string): Promise<void> {
  await db.update(vehicle).set(odometerFrom()).where(eq(vehicle.id, vehicleId))
}

export async function updateReading(
  db: Db,
  { id, vehicleId }: ReadingKey,
  changes: Partial<Pick<ReadingRow, 'km' | 'voidedAt' | 'entryId'>>,
): Promise<void> {
  await db
    .update(odometerReading)
    .set(changes)
    .where(eq(odometerReading.id, id))
  await resetOdometer(db, vehicleId)
}

export async function deleteReading(
  db: Db,
  { id, vehicleId }: ReadingKey,
): Promise<void> {
  await db.delete(odometerReading).where(eq(odometerReading.id, id))
  await resetOdometer(db, vehicleId)
}

/** In order. It reads all of a vehicle's readings, so ask only when its odometer was replaced. */
export function selectSeries(
  db: Db,
  vehicleId: string,
): Promise<OdometerSeries[]> {
  const { series, km, at } = odometerReading
  return db
    .select({ series, firstKm: min(km), lastKm: max(km), firstAt: min(at) })
    .from(odometerReading)
    .where(
      and(
        eq(odometerReading.vehicleId, vehicleId),
        isNull(odometerReading.voidedAt),
      ),
    )
    .groupBy(series)
    .orderBy(series) as Promise<OdometerSeries[]>
}
