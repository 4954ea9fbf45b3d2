import { and, asc, desc, eq, getTableColumns, gt, lte } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { person } from '#/db/schema/accounts.ts'
import { trip } from '#/db/schema/fleet.ts'
import type { Db } from '#/db/database.ts'

export type TripRow = typeof trip.$inferSelect
export type DrivenTrip = TripRow & { driverName: string }

async function selectFirst(
  db: Db,
  vehicleId: string,
  where: SQL | undefined,
  order: typeof asc,
): Promise<DrivenTrip | undefined> {
  const [found] = await db
    .select({ ...getTableColumns(trip), driverName: person.name })
    .from(trip)
    .innerJoin(person, eq(person.id, trip.driverId))
    .where(and(eq(trip.vehicleId, vehicleId), where))
    .orderBy(order(trip.takenAt), order(trip.endsAt))
    .limit(1)
  return found
}

export function selectTrip(
  db: Db,
  vehicleId: string,
  id: string,
): Promise<DrivenTrip | undefined> {
  return selectFirst(db, vehicleId, eq(trip.id, id), asc)
}

export function selectTripBegunBy(
  db: Db,
  vehicleId: string,
  at: Date,
  driverId?: string,
): Promise<DrivenTrip | undefined> {
  const ofDriver = driverId ? eq(trip.driverId, driverId) : undefined
  return selectFirst(db, vehicleId, and(lte(trip.takenAt, at), ofDriver), desc)
}

export function selectTripAfter(
  db: Db,
  vehicleId: string,
  at: Date,
): Promise<DrivenTrip | undefined> {
  return selectFirst(db, vehicleId, gt(trip.takenAt, at), asc)
}

export async function insertTrip(
  db: Db,
  row: typeof trip.$inferInsert,
): Promise<void> {
  await db.insert(trip).values(row)
}

export async function endTrip(
  db: Db,
  id: string,
  ending: Pick<TripRow, 'endsAt' | 'returnedBy'>,
): Promise<void> {
  await db.update(trip).set(ending).where(eq(trip.id, id))
}

export async function deleteTrip(db: Db, id: string): Promise<void> {
  await db.delete(trip).where(eq(trip.id, id))
}
