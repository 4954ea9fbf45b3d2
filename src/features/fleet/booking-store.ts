import { and, asc, between, eq, gte, isNull } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import type { DateRange } from '@film-crew/domain/calendar'
import type { Booking } from '@film-crew/domain/fleet/vehicle'

import { booking } from '#/db/schema/fleet.ts'
import { shoot } from '#/db/schema/shoots.ts'
import type { Db } from '#/db/database.ts'

const stands = isNull(booking.cancelledAt)

function selectWhere(db: Db, where: SQL | undefined): Promise<Booking[]> {
  return db
    .select({
      id: booking.id,
      vehicleId: booking.vehicleId,
      shootId: booking.shootId,
      shootName: shoot.name,
      date: booking.date,
      kind: booking.kind,
      createdBy: booking.createdBy,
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
): Promise<Booking | undefined> {
  return (await selectWhere(db, eq(booking.id, id)))[0]
}

export async function selectBookingOn(
  db: Db,
  vehicleId: string,
  date: string,
): Promise<Booking | undefined> {
  const onDay = and(eq(booking.vehicleId, vehicleId), eq(booking.date, date))
  return (await selectWhere(db, and(stands, onDay)))[0]
}

export function selectBookingsWithin(
  db: Db,
  { from, to }: DateRange,
): Promise<Booking[]> {
  return selectWhere(db, and(stands, between(booking.date, from, to)))
}

export async function insertBooking(
  db: Db,
  row: typeof booking.$inferInsert,
): Promise<void> {
  await db.insert(booking).values(row)
}

/** Returns the ids of those that stood until now. */
export async function cancelBookings(
  db: Db,
  which: { id: string } | { vehicleId: string; from: string },
  cancelledAt: Date,
): Promise<string[]> {
  const chosen =
    'id' in which
      ? eq(booking.id, which.id)
      : and(
          eq(booking.vehicleId, which.vehicleId),
          gte(booking.date, which.from),
        )
  const cancelled = await db
    .update(booking)
    .set({ cancelledAt })
    .where(and(stands, chosen))
    .returning({ id: booking.id })
  return cancelled.map(({ id }) => id)
}
