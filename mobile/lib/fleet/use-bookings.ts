import type { Booking } from '@film-crew/domain/fleet/vehicle'

import { useQueued } from '../queue/use-queue.ts'
import { useRead } from '../use-read.ts'
import type { Reading } from '../use-read.ts'

export type ShownBooking = Omit<Booking, 'createdBy'> & { waiting?: boolean }

export interface WeekBookings {
  reading: Reading<unknown>
  bookingOn: (vehicleId: string, date: string) => ShownBooking | undefined
}

/** A week's bookings as they will stand once the user's own entries have arrived. */
export function useBookings(week: string): WeekBookings {
  const reading = useRead('bookings', { week })
  const shoots = useRead('shoots', {}, { forPicker: true }).remembered?.shoots
  const entries = useQueued(
    'booking.create',
    'booking.workshop',
    'booking.cancel',
  )
  let bookings: ShownBooking[] = reading.data?.bookings ?? []

  for (const entry of entries) {
    if (entry.state === 'failed') continue
    bookings = bookings.filter(({ id }) => id !== entry.payload.id)
    if (entry.type === 'booking.cancel') continue
    const shootId =
      entry.type === 'booking.create' ? entry.payload.shootId : null
    bookings.push({
      ...entry.payload,
      shootId,
      shootName: shoots?.find(({ id }) => id === shootId)?.name ?? null,
      kind: shootId ? 'shoot' : 'workshop',
      waiting: entry.state !== 'sent',
    })
  }
  return {
    reading,
    bookingOn: (vehicleId, date) =>
      bookings.find((one) => one.vehicleId === vehicleId && one.date === date),
  }
}
