import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { weekOf } from '@film-crew/domain/calendar'
import { dateField } from '@film-crew/domain/fields'

import { FormPage } from '@/components/layout/form-page.tsx'
import { CalendarField } from '@/components/ui/calendar-field.tsx'
import type { Choice } from '@/components/ui/chip.tsx'
import { useBookings } from './use-bookings.ts'
import { useVehicleChoice } from '@/hooks/use-vehicle-choice.ts'
import { newId } from '@/lib/new-id.ts'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { ShootChoice } from '../forms/shoot-choice.tsx'
import { VehicleField } from '@/components/ui/vehicle-field.tsx'
import { VehicleCautions } from '../vehicle-cautions.tsx'

// Here too, since a long press is out of reach for a screen reader or a keyboard.
const WORKSHOP: Choice = {
  value: 'workshop',
  label: 'Workshop',
  icon: 'build-outline',
}

export function BookingScreen(): ReactNode {
  const params = useLocalSearchParams<{ vehicleId?: string; date?: string }>()
  const retried = useRetriedEntry('booking.create', 'booking.workshop')
  // A refused booking is most often mended with another vehicle.
  const choice = useVehicleChoice(
    retried ? undefined : params.vehicleId,
    retried?.payload,
  )
  const { vehicle, vehicleId, fleet } = choice
  const [id] = useState(retried?.payload.id ?? newId)
  const [date, setDate] = useState(
    retried?.payload.date ?? dateField.safeParse(params.date).data ?? '',
  )
  const [purpose, setPurpose] = useState(
    retried &&
      (retried.type === 'booking.create'
        ? retried.payload.shootId
        : WORKSHOP.value),
  )
  const [tried, setTried] = useState(false)
  const form = useEntryForm({ dirty: false })
  const booked = useBookings(weekOf(date || fleet.today)).bookingOn(
    vehicleId ?? '',
    date,
  )
  const isTaken = booked !== undefined && booked.id !== id

  async function save(): Promise<void> {
    setTried(true)
    if (!vehicleId || !date || !purpose || isTaken) return
    const day = { id, vehicleId, date }
    const about = vehicle?.plate
    await form.submit(
      purpose === WORKSHOP.value
        ? { type: 'booking.workshop', payload: day, about }
        : {
            type: 'booking.create',
            payload: { ...day, shootId: purpose },
            about,
          },
    )
  }

  const noDate = tried && !date ? 'Choose the day' : undefined
  return (
    <FormPage
      title="Book vehicle"
      subtitle={vehicle && `${vehicle.plate} · ${vehicle.model}`}
      submitLabel="Book"
      onSubmit={save}
      saving={form.saving}
      problem={form.problem}
    >
      <VehicleField choice={choice} showError={tried} />
      {vehicle && purpose !== WORKSHOP.value && (
        <VehicleCautions
          vehicle={vehicle}
          today={fleet.today}
          date={date || fleet.today}
        />
      )}
      <CalendarField
        label="Day"
        value={date}
        onChange={setDate}
        error={isTaken ? 'Already booked' : noDate}
      />
      <ShootChoice
        label="For"
        others={[WORKSHOP]}
        value={purpose}
        onChange={setPurpose}
        error={
          tried && !purpose ? 'Choose the shoot, or the workshop' : undefined
        }
      />
    </FormPage>
  )
}
