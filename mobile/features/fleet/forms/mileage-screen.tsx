import { useState } from 'react'
import type { ReactNode } from 'react'

import { newId } from '@/lib/new-id.ts'
import { useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { ReadingForm, useReadingVehicle } from './reading-form.tsx'

export function MileageScreen(): ReactNode {
  const choice = useReadingVehicle()

  const [id] = useState(useRetriedEntry('mileage.log')?.payload.id ?? newId)
  return (
    <ReadingForm
      title="Log mileage"
      choice={choice}
      entryFor={(reading) => ({
        type: 'mileage.log',
        payload: { ...reading, id },
      })}
    />
  )
}
