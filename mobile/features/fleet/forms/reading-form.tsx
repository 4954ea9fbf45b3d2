import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatMoment } from '@film-crew/domain/calendar'
import type { OpInput } from '@film-crew/domain/ops'

import { FormPage } from '@/components/layout/form-page.tsx'
import { Chip, ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { useLastKm, useOdometer } from './use-odometer.ts'
import { useVehicleChoice } from '@/hooks/use-vehicle-choice.ts'
import type { VehicleChoice } from '@/hooks/use-vehicle-choice.ts'
import type { NewEntry } from '@/lib/queue/queue-entry.ts'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { OdometerField } from './odometer-field.tsx'
import { VehicleField } from '@/components/ui/vehicle-field.tsx'

const useRetriedReading = () =>
  useRetriedEntry('mileage.log', 'vehicle.take', 'vehicle.return')?.payload

export function useReadingVehicle(): VehicleChoice {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>()
  return useVehicleChoice(vehicleId, useRetriedReading())
}

interface Props {
  title: string
  submitLabel?: string
  choice: VehicleChoice
  offerLast?: boolean
  /** Given by the form for a reading alone, which can be the first of a new odometer. */
  mileage?: { isNewOdometer: boolean }
  /** Null when the form's other fields are not yet right. */
  entryFor: (
    reading: Omit<OpInput<'vehicle.return'>, 'tripId'>,
  ) => NewEntry | null
  above?: ReactNode
  children?: ReactNode
}

/** What taking, returning and logging mileage share: a vehicle, its odometer, and the time. */
export function ReadingForm(props: Props): ReactNode {
  const { title, submitLabel, choice, offerLast, entryFor, mileage } = props
  const { vehicle, fleet } = choice
  const earlier = useRetriedReading()
  const lastKm = useLastKm(choice)
  // A retried reading keeps its own time, so the latest one says nothing about it.
  const followsLast = !earlier && !mileage?.isNewOdometer
  const odometer = useOdometer(
    followsLast ? lastKm : undefined,
    fleet.live,
    earlier?.km,
  )
  // With no list at hand, only the user knows that it is a trailer.
  const [saidTrailer, setSaidTrailer] = useState(false)
  const hasOdometer = vehicle?.hasOdometer ?? !saidTrailer
  const form = useEntryForm({ dirty: odometer.changed })
  const [tried, setTried] = useState(false)
  const [at, setAt] = useState(earlier?.at ?? 'now')
  const plate = vehicle?.plate
  const obstacle =
    vehicle?.retired && fleet.live && at === 'now'
      ? `${plate} is retired. Restore it to the fleet first.`
      : mileage && !hasOdometer
        ? `${plate} has no odometer.`
        : undefined

  async function save(): Promise<void> {
    setTried(true)
    if (choice.error || obstacle) return
    const km = hasOdometer ? await odometer.confirm() : undefined
    if (km === null) return
    const entry = entryFor({
      vehicleId: choice.vehicleId,
      plate: choice.plate,
      km,
      at: at === 'now' ? new Date().toISOString() : at,
    })
    if (entry) await form.submit({ ...entry, about: plate })
  }

  return (
    <FormPage
      title={title}
      subtitle={plate}
      submitLabel={submitLabel}
      onSubmit={save}
      saving={form.saving}
      problem={obstacle ?? form.problem}
    >
      <VehicleField choice={choice} showError={tried} />
      {props.above}
      {hasOdometer && (
        <OdometerField
          odometer={odometer}
          vehicleId={choice.vehicleId}
          showError={tried}
          offerLast={offerLast}
          offerReplacement={!mileage}
        />
      )}
      {!vehicle && !mileage && !odometer.typed && (
        <View className="items-start">
          <Chip
            label={saidTrailer ? 'Enter a reading' : 'It has no odometer'}
            onPress={() => setSaidTrailer(!saidTrailer)}
          />
        </View>
      )}
      {props.children}
      {earlier?.at ? (
        <Field label="When">
          <ChipGroup
            label="When"
            choices={[
              { value: earlier.at, label: formatMoment(earlier.at) },
              { value: 'now', label: 'Now' },
            ]}
            value={at}
            onChange={setAt}
          />
        </Field>
      ) : null}
    </FormPage>
  )
}
