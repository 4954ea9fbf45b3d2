import type { ReadInput } from '@film-crew/domain/reads'

import { bookingsAfter } from '@/lib/fleet/booking-runs.ts'
import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import type { ShownBooking } from '@/lib/fleet/booking-runs.ts'
import type { Reading } from '@/hooks/use-read.ts'

export interface Bookings {
  reading: Reading<unknown>
  /** With the user's own waiting entries, whatever their dates. */
  bookingsOf: (vehicleId: string | undefined) => ShownBooking[]
}

export function useBookings(query: ReadInput<'bookings'>): Bookings {
  const reading = useRead('bookings', query)
  const shoots = useRead('shoots', {}, { forPicker: true }).remembered?.shoots
  const entries = useQueued(
    'booking.create',
    'booking.workshop',
    'booking.cancel',
  )
  const bookings = bookingsAfter(
    entries,
    reading.data?.bookings ?? [],
    shoots ?? [],
  )
  return {
    reading,
    bookingsOf: (vehicleId) =>
      bookings.filter((one) => one.vehicleId === vehicleId),
  }
}
