import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { formatMoment } from '@film-crew/domain/calendar'
import type { OpInput } from '@film-crew/domain/ops'

import { FormPage } from '@/components/layout/form-page.tsx'
import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { useOdometer } from './use-odometer.ts'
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
  /** Null when the form's other fields are not yet right. */
  entryFor: (reading: Omit<OpInput<'mileage.log'>, 'id'>) => NewEntry | null
  above?: ReactNode
  children?: ReactNode
}

/** What taking, returning and logging mileage share: a vehicle, its odometer, and the time. */
export function ReadingForm(props: Props): ReactNode {
  const { title, submitLabel, choice, offerLast, entryFor } = props
  const earlier = useRetriedReading()
  const odometer = useOdometer(choice, earlier?.km)
  const form = useEntryForm({ dirty: odometer.changed })
  const [tried, setTried] = useState(false)
  const [at, setAt] = useState(earlier?.at ?? 'now')
  const plate = choice.vehicle?.plate

  async function save(): Promise<void> {
    setTried(true)
    const km = choice.error ? null : await odometer.confirm()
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
      problem={form.problem}
    >
      <VehicleField choice={choice} showError={tried} />
      {props.above}
      <OdometerField
        odometer={odometer}
        vehicleId={choice.vehicleId}
        showError={tried}
        offerLast={offerLast}
      />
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
