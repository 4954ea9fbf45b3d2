import { daysOfBooking } from '@film-crew/domain/fleet/bookings'
import type { Booking } from '@film-crew/domain/fleet/vehicle'

import { applyEntries } from '../queue/apply-entries.ts'
import type { Shown } from '../queue/apply-entries.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'

export type ShownBooking = Shown<Omit<Booking, 'createdBy'>>

/** An entry that spans dates is applied a day at a time. */
function dayByDay(
  entry: QueueEntry,
  bookings: readonly ShownBooking[],
): QueueEntry[] {
  if (entry.type === 'booking.create' || entry.type === 'booking.workshop')
    return daysOfBooking(entry.payload).map(
      (day) =>
        ({ ...entry, payload: { ...entry.payload, ...day } }) as QueueEntry,
    )
  if (entry.type !== 'booking.cancel') return []
  const first = bookings.find(({ id }) => id === entry.payload.id)
  if (!first) return []
  const until = entry.payload.until ?? first.date
  return bookings
    .filter(
      ({ vehicleId, shootId, date }) =>
        vehicleId === first.vehicleId &&
        shootId === first.shootId &&
        date >= first.date &&
        date <= until,
    )
    .map(({ id }) => ({ ...entry, payload: { id } }))
}

/** Bookings as they will stand once the user's own entries have arrived. */
export function bookingsAfter(
  entries: readonly QueueEntry[],
  stored: readonly ShownBooking[],
  shoots: readonly { id: string; name: string }[],
): readonly ShownBooking[] {
  const idOf = ({ id }: { id: string }): string => id
  return entries.reduce(
    (bookings, entry) =>
      applyEntries<ShownBooking>(bookings, dayByDay(entry, bookings), {
        'booking.create': {
          idOf,
          apply: (_before, { payload }) => ({
            ...payload,
            kind: 'shoot',
            shootName:
              shoots.find(({ id }) => id === payload.shootId)?.name ??
              'a shoot',
          }),
        },
        'booking.workshop': {
          idOf,
          apply: (_before, { payload }) => ({
            ...payload,
            kind: 'workshop',
            shootId: null,
            shootName: null,
          }),
        },
        'booking.cancel': { idOf, apply: () => undefined },
      }),
    stored,
  )
}

/** Days in a row for one shoot or the workshop, or one day with no booking. */
export interface Run {
  date: string
  days: ShownBooking[]
}

/** Takes one vehicle's bookings. */
export function runsOf(
  dates: readonly string[],
  bookings: readonly ShownBooking[],
): Run[] {
  const runs: Run[] = []
  for (const date of dates) {
    const booking = bookings.find((one) => one.date === date)
    const last = runs.at(-1)
    if (booking && last && last.days[0]?.shootId === booking.shootId)
      last.days.push(booking)
    else runs.push({ date, days: booking ? [booking] : [] })
  }
  return runs
}
