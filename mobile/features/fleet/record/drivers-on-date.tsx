import type { ReactNode } from 'react'

import { formatDay, formatMoment } from '@film-crew/domain/calendar'

import { Notice } from '@/components/data/notice.tsx'
import { useRead } from '@/hooks/use-read.ts'
import { boundsOfDay } from './entry-display.ts'

/** Answers "who had it on the 14th?", also in the middle of a long trip. */
export function DriversOnDate({
  id,
  date,
}: {
  id: string
  date: string
}): ReactNode {
  const trips = useRead('vehicleTrips', { id, date, ...boundsOfDay(date) }).data
    ?.trips
  if (trips?.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="person-outline"
        label={`Nobody had it on ${formatDay(date)}`}
      />
    )
  }
  return trips?.map(
    (trip) =>
      trip.kind === 'trip' && (
        <Notice
          key={trip.id}
          tone="accent"
          icon="person-outline"
          label={`${trip.userName} had it on ${formatDay(date)}`}
          detail={[
            trip.shootName,
            `Taken ${formatMoment(trip.at)}`,
            trip.returnedAt
              ? `Returned ${formatMoment(trip.returnedAt)}`
              : 'Not returned',
          ]
            .filter(Boolean)
            .join('\n')}
        />
      ),
  )
}
