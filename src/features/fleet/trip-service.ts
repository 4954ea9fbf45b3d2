import { randomUUID } from 'node:crypto'

import { formatDay } from '@film-crew/domain/calendar'
import { RefusalError, brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { Reading } from '@film-crew/domain/fleet/history'
import type { OpPayload } from '@film-crew/domain/ops'

import { requireShoot } from '#/features/shoots/shoot-service.ts'
import { companyDate, happenedAt } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { selectBookingOn } from './booking-store.ts'
import { amendHistoryEntry, addToHistory } from './history-service.ts'
import { insertEntry, selectEntry } from './history-store.ts'
import { addReading } from './reading-service.ts'
import { updateReading } from './reading-store.ts'
import {
  endTrip,
  insertTrip,
  selectTrip,
  selectTripAfter,
  selectTripBegunBy,
} from './trip-store.ts'
import { lockVehicle, refuseIfRetired } from './vehicle-service.ts'
import type { StoredBooking } from './booking-store.ts'
import type { DrivenTrip } from './trip-store.ts'
import type { VehicleRow } from './vehicle-store.ts'

/** A take this shortly before an open trip, a booking or a retirement lost the race for the vehicle. */
const SAME_MOMENT_MS = 5 * 60_000

function inUse(scope: Scope, trip: DrivenTrip): RefusalError {
  return brokenRule(
    'in_use',
    `Already taken by ${trip.driverName} on ${formatDay(companyDate(scope, trip.takenAt))}`,
    trip.id,
  )
}

async function refuseIfBooked(
  scope: Scope,
  booking: StoredBooking,
  shootId: string | null,
  at: Date,
): Promise<void> {
  const { date } = booking
  // One entered only afterwards, as when the van broke down on this very trip, did not stand in its way.
  const entered = await selectEntry(scope.db, booking.entryId)
  if (entered && Date.parse(entered.at) - at.getTime() > SAME_MOMENT_MS) return
  if (booking.kind === 'workshop')
    throw brokenRule('in_workshop', `In the workshop on ${formatDay(date)}`)
  if (booking.shootId !== shootId) {
    throw brokenRule(
      'booked_for_another_shoot',
      `Booked for ${booking.shootName} on ${formatDay(date)}`,
    )
  }
}

/** Null for a vehicle with no odometer, whatever a phone that didn't know that has sent. */
async function addTripReading(
  scope: UserScope,
  { id: vehicleId, hasOdometer }: VehicleRow,
  { km, ...place }: { km?: number | null; entryId: string; at: Date },
): Promise<Reading | null> {
  if (!hasOdometer) return null
  if (typeof km !== 'number')
    throw new RefusalError(
      400,
      'km_required',
      'km: This vehicle needs its odometer reading',
    )
  const reading = { id: randomUUID(), km }
  await addReading(scope, { ...reading, ...place, vehicleId })
  return { ...reading, voided: null }
}

export async function takeVehicle(
  scope: UserScope,
  entry: OpPayload<'vehicle.take'>,
): Promise<{ tripId: string }> {
  const { db, user } = scope
  const { km } = entry
  const at = happenedAt(scope, entry.at)
  const vehicle = await lockVehicle(scope, entry)
  const vehicleId = vehicle.id
  refuseIfRetired(vehicle, new Date(at.getTime() + SAME_MOMENT_MS))
  const booking = await selectBookingOn(db, vehicleId, companyDate(scope, at))
  const shootId =
    entry.shootId ?? (entry.forItsBooking ? (booking?.shootId ?? null) : null)
  const shoot = shootId ? await requireShoot(scope, shootId) : null

  const before = await selectTripBegunBy(db, vehicleId, at)
  if (before && (!before.endsAt || before.endsAt > at))
    throw inUse(scope, before)
  const after = await selectTripAfter(db, vehicleId, at)
  if (
    after?.endsAt === null &&
    after.takenAt.getTime() - at.getTime() < SAME_MOMENT_MS
  )
    throw inUse(scope, after)
  if (booking) await refuseIfBooked(scope, booking, shootId, at)

  const id = randomUUID()
  const start = await addTripReading(scope, vehicle, { km, entryId: id, at })
  await insertTrip(db, {
    id,
    vehicleId,
    shootId,
    driverId: user.id,
    takenAt: at,
    endsAt: after?.takenAt,
  })
  await addToHistory(
    scope,
    vehicleId,
    {
      kind: 'trip',
      shootId,
      shootName: shoot?.name ?? null,
      start,
      end: null,
      returnedAt: null,
      overtakenAt: after?.takenAt.toISOString() ?? null,
      closedByName: null,
    },
    { id, at },
  )
  return { tripId: id }
}

/** The trip that a return closes, as things stood at the time of the return. */
async function findTripToClose(
  scope: UserScope,
  vehicleId: string,
  tripId: string | null,
  at: Date,
): Promise<DrivenTrip> {
  const { db, user } = scope
  const trip = tripId
    ? await selectTrip(db, vehicleId, tripId)
    : await selectTripBegunBy(db, vehicleId, at, user.id)
  if (!trip && tripId) throw noSuch('Trip')
  if (!trip || trip.takenAt > at)
    throw brokenRule('no_open_trip', 'You had no open trip with this vehicle')

  const hadEnded = trip.endsAt !== null && trip.endsAt < at
  // A colleague may have closed the trip while the driver's own, earlier return waited in a queue.
  const driverKnowsBetter =
    trip.driverId === user.id && trip.returnedBy !== user.id && !hadEnded
  if (trip.returnedBy && !driverKnowsBetter)
    throw brokenRule('already_returned', 'Already returned', trip.id)
  if (hadEnded) {
    throw brokenRule(
      'taken_again',
      'The vehicle was taken again before this return',
      trip.id,
    )
  }
  return trip
}

/** The colleague's reading was a true one, so it stays, as an entry of its own. */
async function detachClosingReading(
  { db }: Scope,
  { id, vehicleId, endsAt, returnedBy }: DrivenTrip,
): Promise<void> {
  const entry = await selectEntry(db, id)
  if (entry?.kind !== 'trip' || !entry.end || !endsAt) return
  const { id: readingId, ...reading } = entry.end
  await updateReading(db, { id: readingId, vehicleId }, { entryId: readingId })
  await insertEntry(db, {
    id: readingId,
    vehicleId,
    at: endsAt,
    userId: returnedBy,
    details: { kind: 'reading', ...reading, opening: false },
  })
}

export async function returnVehicle(
  scope: UserScope,
  entry: OpPayload<'vehicle.return'>,
): Promise<{ tripId: string }> {
  const { db, user } = scope
  const { km, tripId = null } = entry
  const at = happenedAt(scope, entry.at)
  const vehicle = await lockVehicle(scope, entry)
  const trip = await findTripToClose(scope, vehicle.id, tripId, at)
  if (trip.returnedBy) await detachClosingReading(scope, trip)

  const end = await addTripReading(scope, vehicle, { km, entryId: trip.id, at })
  await endTrip(db, trip.id, { endsAt: at, returnedBy: user.id })
  await amendHistoryEntry(scope, trip.id, {
    end,
    returnedAt: at.toISOString(),
    overtakenAt: null,
    closedByName: trip.driverId === user.id ? null : user.name,
  })
  return { tripId: trip.id }
}
