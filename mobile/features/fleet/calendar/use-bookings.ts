import type { Booking } from '@film-crew/domain/fleet/vehicle'

import { applyEntries } from '@/lib/queue/apply-entries.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import type { Reading } from '@/hooks/use-read.ts'

export type ShownBooking = Shown<Omit<Booking, 'createdBy'>>

export interface WeekBookings {
  reading: Reading<unknown>
  bookingOn: (vehicleId: string, date: string) => ShownBooking | undefined
}

/** A week's bookings as they will stand once the user's own entries have arrived. */
export function useBookings(week: string): WeekBookings {
  const reading = useRead('bookings', { week })
  const shoots = useRead('shoots', {}, { forPicker: true }).remembered?.shoots
  const idOf = ({ id }: { id: string }): string => id
  const bookings = applyEntries<ShownBooking>(
    reading.data?.bookings ?? [],
    useQueueContents().entries,
    {
      'booking.create': {
        idOf,
        apply: (_before, { payload }) => ({
          ...payload,
          kind: 'shoot',
          shootName:
            shoots?.find(({ id }) => id === payload.shootId)?.name ?? null,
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
    },
  )
  return {
    reading,
    bookingOn: (vehicleId, date) =>
      bookings.find((one) => one.vehicleId === vehicleId && one.date === date),
  }
}
