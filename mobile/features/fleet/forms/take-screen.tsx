import { useState } from 'react'
import type { ReactNode } from 'react'

import { bookingToday } from '@film-crew/domain/fleet/vehicle'

import { Notice } from '@/components/data/notice.tsx'
import { useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useRead } from '@/hooks/use-read.ts'
import { VehicleCautions } from '../vehicle-cautions.tsx'
import { ReadingForm, useReadingVehicle } from './reading-form.tsx'
import { ShootChoice } from './shoot-choice.tsx'

const NO_SHOOT = { value: 'none', label: 'No shoot' }
/** With no signal, only the server knows today's booking. */
const ITS_BOOKING = { value: 'booking', label: 'The shoot it is booked for' }

export function TakeScreen(): ReactNode {
  const choice = useReadingVehicle()
  const { vehicleId, vehicle, fleet } = choice
  const earlier = useRetriedEntry('vehicle.take')?.payload
  const [picked, setPicked] = useState(
    earlier?.forItsBooking ? ITS_BOOKING.value : earlier?.shootId,
  )
  const record = useRead(
    'vehicle',
    { id: vehicleId ?? '' },
    { enabled: vehicle?.hasUrgentFault === true },
  ).remembered
  const booking = vehicle ? bookingToday(fleet.today, vehicle) : null
  const shoot = picked ?? booking?.shootId ?? NO_SHOOT.value
  // A retried take may be from another day, and with no signal the booking may have been cancelled.
  const needsOtherShoot =
    fleet.live &&
    !earlier &&
    booking?.shootId &&
    ![booking.shootId, ITS_BOOKING.value].includes(shoot)

  return (
    <ReadingForm
      offerLast
      title="Take vehicle"
      submitLabel="Take vehicle"
      choice={choice}
      entryFor={(reading) => {
        const forItsBooking = shoot === ITS_BOOKING.value || undefined
        const shootId =
          forItsBooking || shoot === NO_SHOOT.value ? undefined : shoot
        return !needsOtherShoot
          ? {
              type: 'vehicle.take',
              payload: { ...reading, shootId, forItsBooking },
            }
          : null
      }}
      above={
        vehicle && (
          <>
            <VehicleCautions
              vehicle={vehicle}
              today={fleet.today}
              date={fleet.today}
              urgentFault={record?.openFaults[0]?.text}
            />
            {booking && (
              <Notice
                tone={booking.shootName ? 'accent' : 'warn'}
                icon={booking.shootName ? 'calendar-outline' : 'build-outline'}
                label={
                  booking.shootName
                    ? `Booked today for ${booking.shootName}`
                    : 'In the workshop today'
                }
              />
            )}
          </>
        )
      }
    >
      <ShootChoice
        label="Shoot"
        others={
          fleet.live && shoot !== ITS_BOOKING.value
            ? [NO_SHOOT]
            : [ITS_BOOKING, NO_SHOOT]
        }
        value={shoot}
        onChange={setPicked}
        error={
          needsOtherShoot
            ? `Only ${booking.shootName} can take it today`
            : undefined
        }
      />
    </ReadingForm>
  )
}
