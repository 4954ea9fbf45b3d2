import { and, asc, desc, eq, gt, isNull, lte, sql } from 'drizzle-orm'
import { unionAll } from 'drizzle-orm/pg-core'
import type { SQL } from 'drizzle-orm'

import { OPENING_READING_AT } from '@film-crew/domain/fleet/odometer'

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

type ReadingPlace = Pick<ReadingRow, 'id' | 'vehicleId' | 'at'>
type NearReading = ReadingPlace & Pick<ReadingRow, 'km'>

const readingsAround = prepared((db, given: Given<ReadingPlace>) => {
  const { id, km, at, vehicleId, voidedAt } = odometerReading
  const readings = () =>
    db.select({ id, vehicleId, km, at }).from(odometerReading)
  const nearest = (side: SQL, order: typeof asc) =>
    readings()
      .where(and(eq(vehicleId, given.vehicleId), isNull(voidedAt), side))
      .orderBy(order(at), order(km))
      .limit(1)
  return unionAll(
    readings().where(eq(id, given.id)),
    nearest(lte(at, given.at), desc),
    nearest(gt(at, given.at), asc),
  )
})

/** What is stored under a new reading's id, and the readings that stand nearest to it. One at that very instant counts as before. */
export async function selectReadingsAround(
  db: Db,
  place: ReadingPlace,
): Promise<Record<'stored' | 'before' | 'after', NearReading | undefined>> {
  const found = await readingsAround(db, place)
  const others = found.filter(({ id }) => id !== place.id)
  return {
    stored: found.find(({ id }) => id === place.id),
    before: others.find(({ at }) => at <= place.at),
    after: others.find(({ at }) => at > place.at),
  }
}

/** Sets the odometer to the latest reading that stands. A statement can't see its own new row, so that is passed as `added`. */
function odometerFrom(added?: SQL): { odometerKm: SQL } {
  const standing = sql`(select at, km from odometer_reading
    where vehicle_id = vehicle.id and voided_at is null order by at desc, km desc limit 1)`
  const readings = sql.join(
    [standing, ...(added ? [added] : [])],
    sql` union all `,
  )
  return {
    odometerKm: sql`coalesce((select km from (${readings}) as reading order by at desc, km desc limit 1), 0)`,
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
    .set(odometerFrom(sql`select at, km from added`))
    .where(eq(vehicle.id, values.vehicleId))
})

export async function insertReading(
  db: Db,
  reading: Omit<ReadingRow, 'voidedAt'>,
): Promise<void> {
  await insertRow(db, { row: { ...reading, voidedAt: null } })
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
  await db.update(vehicle).set(odometerFrom()).where(eq(vehicle.id, vehicleId))
}

const odometerAt = prepared(
  (
    db,
    { vehicleId, instants }: Given<{ vehicleId: string; instants: Date[] }>,
  ) => {
    const dated = sql`select km from odometer_reading
      where vehicle_id = ${vehicleId} and voided_at is null and at > ${OPENING_READING_AT}`
    const km = sql<number>`coalesce(
      (${dated} and at < instant order by at desc, km desc limit 1),
      (${dated} order by at, km limit 1), 0)`
    // As a subquery the list has no known length, so PostgreSQL keeps one plan.
    return db
      .select({ km })
      .from(sql`unnest((select ${instants}::timestamptz[])) as instant`)
      .orderBy(sql`instant`)
  },
)

/**
 * The odometer just before each instant, or the first dated reading where none is that early.
 * An opening reading has no date, so it belongs to no month.
 */
export async function selectOdometerAt(
  db: Db,
  vehicleId: string,
  instants: Date[],
): Promise<number[]> {
  return (await odometerAt(db, { vehicleId, instants })).map(({ km }) => km)
}
