import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { formatMoment } from '@film-crew/domain/calendar'

import { Notice } from '@/components/data/notice.tsx'
import { useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { isWaiting } from '@/lib/queue/entry-states.ts'
import { useQueued } from '@/hooks/use-queue.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { ReadingForm, useReadingVehicle } from './reading-form.tsx'

export function ReturnScreen(): ReactNode {
  const { tripId } = useLocalSearchParams<{ tripId?: string }>()
  const choice = useReadingVehicle()
  const trip = choice.vehicle?.trip
  const isRetry = useRetriedEntry('vehicle.return') !== undefined
  const { userId } = useSignedIn().stored
  const isTakingAgain = useQueued('vehicle.take').some(isWaiting)
  // Named when it is known, so that the return need not wait for an older take that failed.
  const ownTripId =
    choice.fleet.live && trip?.driverId === userId && !isTakingAgain
      ? trip.id
      : undefined
  const action = tripId ? 'Close trip' : 'Return vehicle'
  return (
    <ReadingForm
      title={action}
      submitLabel={action}
      choice={choice}
      entryFor={(reading) => ({
        type: 'vehicle.return',
        payload: {
          ...reading,
          tripId: tripId ?? (isRetry ? undefined : ownTripId),
        },
      })}
      above={
        trip &&
        (!tripId || trip.id === tripId) && (
          <Notice
            tone="neutral"
            icon="key-outline"
            label={[trip.driverName, trip.shootName]
              .filter(Boolean)
              .join(' · ')}
            detail={`Taken ${formatMoment(trip.takenAt)}`}
          />
        )
      }
    />
  )
}
