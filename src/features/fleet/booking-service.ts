import { weekOf, weekRange } from '@film-crew/domain/calendar'
import {
  daysOfBooking,
  explainClash,
  findSpanProblem,
} from '@film-crew/domain/fleet/bookings'
import { RefusalError, brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { Booking } from '@film-crew/domain/fleet/vehicle'
import type { OpPayload } from '@film-crew/domain/ops'
import type { ReadQuery } from '@film-crew/domain/reads'

import { requireShoot } from '#/features/shoots/shoot-service.ts'
import { companyDate } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import {
  cancelBookings,
  insertBookings,
  selectBooking,
  selectBookingsWithin,
} from './booking-store.ts'
import {
  amendHistoryEntry,
  addToHistory,
  cancellationBy,
} from './history-service.ts'
import { selectEntry } from './history-store.ts'
import { lockVehicle, refuseIfRetired } from './vehicle-service.ts'
import type { StoredBooking } from './booking-store.ts'

export async function listBookings(
  scope: Scope,
  {
    week = weekOf(companyDate(scope)),
    from,
    to,
    vehicleId,
  }: ReadQuery<'bookings'>,
): Promise<Booking[]> {
  const range = from ? { from, to: to ?? from } : weekRange(week)
  const problem = findSpanProblem({ date: range.from, until: range.to })
  if (problem) throw new RefusalError(400, 'bad_span', `to: ${problem}`)
  const found = await selectBookingsWithin(scope.db, { ...range, vehicleId })
  return found.map(({ entryId: _entryId, ...booking }) => booking)
}

/** All days or none. With no shoot, they are workshop days. */
export async function bookDays(
  scope: UserScope,
  entry: OpPayload<'booking.workshop'> & { shootId?: string },
): Promise<void> {
  const { db, user } = scope
  const { id, vehicleId, date, shootId = null } = entry
  const until = entry.until && entry.until > date ? entry.until : undefined
  const vehicle = await lockVehicle(scope, { vehicleId })
  const shoot = shootId ? await requireShoot(scope, shootId) : null
  const days = daysOfBooking(entry)
  const booked = await selectBookingsWithin(db, {
    vehicleId,
    from: date,
    to: until ?? date,
  })
  const isRepeat =
    booked.length === days.length &&
    booked.every((one) => one.entryId === id && one.shootId === shootId)
  if (isRepeat) return
  const [clash] = booked
  if (clash)
    throw brokenRule(
      'already_booked',
      until ? explainClash(clash) : 'Already booked',
      clash.id,
    )
  refuseIfRetired(vehicle)

  const kind = shoot ? 'shoot' : 'workshop'
  const shared = {
    vehicleId,
    shootId,
    kind,
    entryId: id,
    createdBy: user.id,
  } as const
  await insertBookings(
    db,
    days.map((day) => ({ ...day, ...shared })),
  )
  await addToHistory(
    scope,
    vehicleId,
    {
      kind: shoot ? 'booking' : 'workshop',
      date,
      until,
      shootName: shoot?.name ?? null,
      cancelled: null,
    },
    { id },
  )
}

/** Takes days of one vehicle, by date. */
async function cancelOnTheRecord(
  scope: UserScope,
  days: StoredBooking[],
  reason?: string,
): Promise<void> {
  const { db, now } = scope
  await cancelBookings(
    db,
    days.map(({ id }) => id),
    now,
  )
  const cancelled = cancellationBy(scope, reason)
  for (const id of new Set(days.map(({ entryId }) => entryId))) {
    const entry = await selectEntry(db, id)
    if (entry?.kind !== 'booking' && entry?.kind !== 'workshop') continue
    const { vehicleId, date, until = date, cancelledDays = [] } = entry
    const left = await selectBookingsWithin(db, {
      vehicleId,
      from: date,
      to: until,
    })
    const dates = days
      .filter(({ entryId }) => entryId === id)
      .map((day) => day.date)
    const part = {
      ...cancelled,
      from: dates[0] ?? date,
      to: dates.at(-1) ?? date,
    }
    await amendHistoryEntry(
      scope,
      id,
      left.some(({ entryId }) => entryId === id)
        ? { cancelledDays: [...cancelledDays, part] }
        : { cancelled },
    )
  }
}

export async function cancelBooking(
  scope: UserScope,
  { id, until }: OpPayload<'booking.cancel'>,
): Promise<void> {
  const first = await selectBooking(scope.db, id)
  if (!first) throw noSuch('Booking')
  const { vehicleId, date, shootId } = first
  await lockVehicle(scope, { vehicleId })
  const to = until && until > date ? until : date
  const days = (
    await selectBookingsWithin(scope.db, { vehicleId, from: date, to })
  ).filter(
    (day) => day.id === id || (day.date > date && day.shootId === shootId),
  )
  await cancelOnTheRecord(scope, days)
}

export async function cancelBookingsAhead(
  scope: UserScope,
  vehicleId: string,
): Promise<void> {
  const ahead = await selectBookingsWithin(scope.db, {
    vehicleId,
    from: companyDate(scope),
  })
  await cancelOnTheRecord(scope, ahead, 'The vehicle was retired')
}
