import { useLocalSearchParams } from 'expo-router'
import { Fragment, useState } from 'react'
import { View } from 'react-native'
import type { TextInputProps } from 'react-native'
import type { ReactNode } from 'react'

import { IDENTITY_LABELS } from '@film-crew/domain/fleet/vehicle'
import type { Values } from '@film-crew/domain/corrections'
import type { IdentityName, Vehicle } from '@film-crew/domain/fleet/vehicle'

import { WhenRead } from '@/components/data/when-read.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Section } from '@/components/layout/section.tsx'
import { ChipGroup } from '@/components/ui/chip.tsx'
import { CalendarField } from '@/components/ui/calendar-field.tsx'
import { Field } from '@/components/ui/field.tsx'
import {
  IDENTITY_GROUPS,
  findIdentityProblems,
  readIdentityForm,
  textsOf,
} from '@/lib/fleet/identity-form.ts'
import type { IdentityField, IdentityTexts } from '@/lib/fleet/identity-form.ts'
import { useKnownFleet } from '@/hooks/use-fleet.ts'
import { identityAfter } from '@/lib/fleet/vehicle-entries.ts'
import { newId } from '@/lib/new-id'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { withFailedFirst } from '../../queue/failed-first.tsx'
import { SuggestedField } from './suggested-field.tsx'

const KEYBOARDS: Partial<Record<string, TextInputProps>> = {
  capitals: { autoCapitalize: 'characters', autoCorrect: false },
  whole: { inputMode: 'numeric' },
  phone: { inputMode: 'tel' },
  long: { multiline: true },
}

const ODOMETER_CHOICES = [
  { value: 'has', label: 'Has an odometer' },
  { value: 'none', label: 'No odometer' },
] as const

interface InputProps {
  field: IdentityField
  value: string
  error: string | undefined
  onChange: (value: string) => void
}

function IdentityInput({ field, onChange, ...shown }: InputProps): ReactNode {
  const { name, unit, input, suggestions } = field
  const label = IDENTITY_LABELS[name]
  return (
    <View
      className={
        input === 'whole' && unit !== 'km' ? 'grow basis-32' : 'w-full gap-2'
      }
    >
      {input === 'date' ? (
        <CalendarField optional {...shown} label={label} onChange={onChange} />
      ) : (
        <SuggestedField
          {...shown}
          {...KEYBOARDS[input ?? '']}
          label={unit ? `${label} (${unit})` : label}
          suggestions={suggestions}
          onChangeText={onChange}
        />
      )}
    </View>
  )
}

function IdentityForm({ vehicle }: { vehicle?: Vehicle }): ReactNode {
  const earlier = useRetriedEntry('vehicle.save')?.payload
  const { vehicles = [], live, today } = useKnownFleet()
  const [id] = useState(vehicle?.id ?? earlier?.id ?? newId)
  const { entries } = useQueueContents()
  const shown = vehicle && identityAfter(entries, vehicle)
  const stored = textsOf(shown ?? {})
  // Only the edits are state, so that the other fields follow a fresher read.
  const [edits, setEdits] = useState<Partial<IdentityTexts>>({})
  // Each field as it read when its edit began.
  const [base, setBase] = useState<Values>(earlier?.base ?? {})
  const [pickedOdometer, setPickedOdometer] = useState(earlier?.hasOdometer)
  const [tried, setTried] = useState(false)
  const form = useEntryForm({
    dirty:
      Object.keys(edits).length > 0 || pickedOdometer !== earlier?.hasOdometer,
  })

  const typed = {
    ...(earlier ? textsOf({ ...stored, ...earlier }) : stored),
    ...edits,
  }
  const hasOdometer = pickedOdometer ?? shown?.hasOdometer ?? true
  const { entry, errors } = readIdentityForm(
    id,
    hasOdometer ? typed : { ...typed, odometerKm: stored.odometerKm },
    stored,
  )
  // With no signal the list may be out of date, so the server judges twins.
  if (entry)
    Object.assign(
      errors,
      findIdentityProblems(today, entry, shown, live ? vehicles : []),
    )
  const toCheck = IDENTITY_GROUPS.flatMap(({ fields }) => fields)
    .filter(({ name }) => tried && errors[name])
    .map(({ name }) => IDENTITY_LABELS[name])

  function edit(name: IdentityName, value: string): void {
    setEdits((before) => ({ ...before, [name]: value }))
    setBase((before) => ({ [name]: shown?.[name], ...before }))
  }

  function pickOdometer(choice: 'has' | 'none'): void {
    setPickedOdometer(choice === 'has')
    setBase((before) => ({ hasOdometer: shown?.hasOdometer, ...before }))
  }

  async function save(): Promise<void> {
    setTried(true)
    if (entry && Object.keys(errors).length === 0)
      await form.submit({
        type: 'vehicle.save',
        payload: { ...entry, hasOdometer: pickedOdometer, base: shown && base },
        about: entry.plate ? undefined : typed.plate,
      })
  }

  return (
    <FormPage
      title={vehicle ? 'Edit vehicle' : 'Add vehicle'}
      subtitle={vehicle?.plate ?? 'Plate, model and type are enough'}
      onSubmit={save}
      saving={form.saving}
      problem={
        toCheck.length > 0 ? `Check: ${toCheck.join(', ')}` : form.problem
      }
    >
      {IDENTITY_GROUPS.map(({ title, fields }) => (
        <Section key={title} title={title}>
          <View className="flex-row flex-wrap gap-x-3 gap-y-4">
            {fields.map((field) => {
              const isOdometer = field.name === 'odometerKm'
              return (
                <Fragment key={field.name}>
                  {isOdometer && (
                    <View className="w-full">
                      <Field label="Mileage">
                        <ChipGroup
                          label="Mileage"
                          choices={ODOMETER_CHOICES}
                          value={hasOdometer ? 'has' : 'none'}
                          onChange={pickOdometer}
                        />
                      </Field>
                    </View>
                  )}
                  {(!isOdometer || (!vehicle && hasOdometer)) && (
                    <IdentityInput
                      field={field}
                      value={typed[field.name]}
                      error={tried ? errors[field.name] : undefined}
                      onChange={(value) => edit(field.name, value)}
                    />
                  )}
                </Fragment>
              )
            })}
          </View>
        </Section>
      ))}
    </FormPage>
  )
}

function EditedVehicle({ id }: { id: string }): ReactNode {
  const reading = useRead('vehicle', { id })
  if (reading.remembered)
    return <IdentityForm vehicle={reading.remembered.vehicle} />
  return (
    <Page blue title="Edit vehicle">
      <WhenRead reading={reading} />
    </Page>
  )
}

function EditIdentity(): ReactNode {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>()
  return vehicleId ? <EditedVehicle id={vehicleId} /> : <IdentityForm />
}

export const IdentityScreen = withFailedFirst(
  EditIdentity,
  ({ vehicleId }) => vehicleId,
)
