import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { daysFrom, shiftDate } from '@film-crew/domain/calendar'
import { dateField } from '@film-crew/domain/fields'
import {
  daysOfBooking,
  explainClash,
  findSpanProblem,
} from '@film-crew/domain/fleet/bookings'

import { FormPage } from '@/components/layout/form-page.tsx'
import { CalendarField } from '@/components/ui/calendar-field.tsx'
import { ChipGroup } from '@/components/ui/chip.tsx'
import { useSignedIn } from '@/hooks/use-session.ts'
import type { Choice } from '@/components/ui/chip.tsx'
import { useBookings } from './use-bookings.ts'
import { useVehicleChoice } from '@/hooks/use-vehicle-choice.ts'
import { newId } from '@/lib/new-id'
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

const LENGTHS = [
  { value: '1', label: '1 day' },
  { value: '5', label: '5 days' },
  { value: '7', label: '1 week' },
  { value: '14', label: '2 weeks' },
  { value: '21', label: '3 weeks' },
  { value: '28', label: '4 weeks' },
]

/** By user, and in memory only: vans are booked several at a time for one shoot. */
const lastShootOf = new Map<string, string>()

export function BookingScreen(): ReactNode {
  const { userId } = useSignedIn().stored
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
  const [until, setUntil] = useState(retried?.payload.until ?? date)
  const [purpose, setPurpose] = useState(
    retried
      ? retried.type === 'booking.create'
        ? retried.payload.shootId
        : WORKSHOP.value
      : lastShootOf.get(userId),
  )
  const [tried, setTried] = useState(false)
  const form = useEntryForm({ dirty: false })
  const spanProblem =
    date && until ? findSpanProblem({ date, until }) : undefined
  const from = date || fleet.today
  const to = until && !spanProblem && date ? until : from
  const { bookingsOf } = useBookings({ from, to, vehicleId })
  const ownIds = daysOfBooking({ id, date: from, until: to }).map(
    (day) => day.id,
  )
  const [clash] = bookingsOf(vehicleId)
    .filter(
      (one) => one.date >= from && one.date <= to && !ownIds.includes(one.id),
    )
    .sort((one, other) => one.date.localeCompare(other.date))

  function changeDate(first: string): void {
    setDate(first)
    // A single day moves whole; a span keeps its end while that is still ahead.
    if (until === date || until < first) setUntil(first)
  }

  async function save(): Promise<void> {
    setTried(true)
    if (!vehicleId || !date || !purpose || spanProblem || clash) return
    if (purpose !== WORKSHOP.value) lastShootOf.set(userId, purpose)
    const day = { id, vehicleId, date, until: to > date ? to : undefined }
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
        <VehicleCautions vehicle={vehicle} today={fleet.today} date={to} />
      )}
      <CalendarField
        label="Day"
        value={date}
        onChange={changeDate}
        error={clash?.date === date ? explainClash(clash) : noDate}
      />
      <View className="gap-2">
        <CalendarField
          label="Until"
          value={until}
          onChange={setUntil}
          error={
            clash && clash.date !== date ? explainClash(clash) : spanProblem
          }
        />
        <ChipGroup
          label="Length"
          choices={LENGTHS}
          value={String(daysFrom(from, to) + 1)}
          onChange={(days) => {
            setDate(from)
            setUntil(shiftDate(from, Number(days) - 1))
          }}
        />
      </View>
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
