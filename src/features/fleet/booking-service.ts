import { weekOf, weekRange } from '@film-crew/domain/calendar'
import { brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { Booking } from '@film-crew/domain/fleet/vehicle'
import type { OpPayload } from '@film-crew/domain/ops'

import { requireShoot } from '#/features/shoots/shoot-service.ts'
import { companyDate } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import {
  cancelBookings,
  insertBooking,
  selectBooking,
  selectBookingOn,
  selectBookingsWithin,
} from './booking-store.ts'
import {
  amendHistoryEntry,
  addToHistory,
  cancellationBy,
} from './history-service.ts'
import { lockVehicle, refuseIfRetired } from './vehicle-service.ts'

export function listBookings(
  scope: Scope,
  week = weekOf(companyDate(scope)),
): Promise<Booking[]> {
  return selectBookingsWithin(scope.db, weekRange(week))
}

/** With no shoot, the day is a workshop day. */
export async function bookDay(
  scope: UserScope,
  entry: OpPayload<'booking.workshop'> & { shootId?: string },
): Promise<void> {
  const { db, user } = scope
  const { id, vehicleId, date, shootId = null } = entry
  const vehicle = await lockVehicle(scope, { vehicleId })
  const shoot = shootId ? await requireShoot(scope, shootId) : null
  const booked = await selectBookingOn(db, vehicleId, date)
  if (booked?.id === id && booked.shootId === shootId) return
  if (booked) throw brokenRule('already_booked', 'Already booked', booked.id)
  refuseIfRetired(vehicle)

  const kind = shoot ? 'shoot' : 'workshop'
  await insertBooking(db, { ...entry, kind, createdBy: user.id })
  await addToHistory(
    scope,
    vehicleId,
    {
      kind: shoot ? 'booking' : 'workshop',
      date,
      shootName: shoot?.name ?? null,
      cancelled: null,
    },
    { id },
  )
}

async function cancelOnTheRecord(
  scope: UserScope,
  which: Parameters<typeof cancelBookings>[1],
  reason?: string,
): Promise<void> {
  for (const id of await cancelBookings(scope.db, which, scope.now))
    await amendHistoryEntry(scope, id, {
      cancelled: cancellationBy(scope, reason),
    })
}

export async function cancelBooking(
  scope: UserScope,
  { id }: OpPayload<'booking.cancel'>,
): Promise<void> {
  if (!(await selectBooking(scope.db, id))) throw noSuch('Booking')
  await cancelOnTheRecord(scope, { id })
}

export function cancelBookingsAhead(
  scope: UserScope,
  vehicleId: string,
): Promise<void> {
  const ahead = { vehicleId, from: companyDate(scope) }
  return cancelOnTheRecord(scope, ahead, 'The vehicle was retired')
}
