import { and, asc, eq, gte, inArray, isNull, lte, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import type { Booking } from '@film-crew/domain/fleet/vehicle'

import { booking } from '#/db/schema/fleet.ts'
import { shoot } from '#/db/schema/shoots.ts'
import type { Db } from '#/db/database.ts'

export type StoredBooking = Booking & { entryId: string }

const stands = isNull(booking.cancelledAt)

function selectWhere(db: Db, where: SQL | undefined): Promise<StoredBooking[]> {
  return db
    .select({
      id: booking.id,
      vehicleId: booking.vehicleId,
      shootId: booking.shootId,
      shootName: shoot.name,
      date: booking.date,
      kind: booking.kind,
      createdBy: booking.createdBy,
      entryId: sql<string>`coalesce(${booking.entryId}, ${booking.id})`,
    })
    .from(booking)
    .leftJoin(shoot, eq(shoot.id, booking.shootId))
    .where(where)
    .orderBy(asc(booking.date))
}

/** Cancelled or not. */
export async function selectBooking(
  db: Db,
  id: string,
): Promise<StoredBooking | undefined> {
  return (await selectWhere(db, eq(booking.id, id)))[0]
}

export async function selectBookingOn(
  db: Db,
  vehicleId: string,
  date: string,
): Promise<StoredBooking | undefined> {
  const onDay = and(eq(booking.vehicleId, vehicleId), eq(booking.date, date))
  return (await selectWhere(db, and(stands, onDay)))[0]
}

/** Those that stand, by date. */
export function selectBookingsWithin(
  db: Db,
  { from, to, vehicleId }: { from: string; to?: string; vehicleId?: string },
): Promise<StoredBooking[]> {
  return selectWhere(
    db,
    and(
      stands,
      gte(booking.date, from),
      to ? lte(booking.date, to) : undefined,
      vehicleId ? eq(booking.vehicleId, vehicleId) : undefined,
    ),
  )
}

export async function insertBookings(
  db: Db,
  rows: (typeof booking.$inferInsert)[],
): Promise<void> {
  await db.insert(booking).values(rows)
}

export async function cancelBookings(
  db: Db,
  ids: string[],
  cancelledAt: Date,
): Promise<void> {
  await db.update(booking).set({ cancelledAt }).where(inArray(booking.id, ids))
}
