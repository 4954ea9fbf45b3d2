import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { newId } from '@/lib/new-id'
import { useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { ReadingForm, useReadingVehicle } from './reading-form.tsx'

const METERS = [
  { value: 'same', label: 'Same as before' },
  { value: 'new', label: 'Newly replaced' },
] as const

export function MileageScreen(): ReactNode {
  const choice = useReadingVehicle()
  const { replaced } = useLocalSearchParams<{ replaced?: string }>()
  const earlier = useRetriedEntry('mileage.log')?.payload
  const [id] = useState(earlier?.id ?? newId)
  const [isNew, setIsNew] = useState(
    Boolean(earlier ? earlier.newOdometer : replaced),
  )
  return (
    <ReadingForm
      title="Log mileage"
      choice={choice}
      mileage={{ isNewOdometer: isNew }}
      entryFor={({ km, ...reading }) =>
        typeof km === 'number'
          ? {
              type: 'mileage.log',
              payload: { ...reading, id, km, newOdometer: isNew || undefined },
            }
          : null
      }
    >
      <Field label="The odometer is">
        <ChipGroup
          label="The odometer is"
          choices={METERS}
          value={isNew ? 'new' : 'same'}
          onChange={(meter) => setIsNew(meter === 'new')}
        />
      </Field>
    </ReadingForm>
  )
}
