import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { spellMoment } from '@film-crew/domain/calendar'

import { Notice } from '@/components/data/notice.tsx'
import { ReadingForm, useReadingVehicle } from './reading-form.tsx'

export function ReturnScreen(): ReactNode {
  const { tripId } = useLocalSearchParams<{ tripId?: string }>()
  const choice = useReadingVehicle()
  const trip = choice.vehicle?.trip
  const action = tripId ? 'Close trip' : 'Return vehicle'
  return (
    <ReadingForm
      title={action}
      submitLabel={action}
      choice={choice}
      entryFor={(reading) => ({
        type: 'vehicle.return',
        payload: { ...reading, tripId },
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
            detail={`Taken ${spellMoment(trip.takenAt)}`}
          />
        )
      }
    />
  )
}
