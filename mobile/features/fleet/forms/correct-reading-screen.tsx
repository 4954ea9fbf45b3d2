import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { formatKm } from '@film-crew/domain/fleet/odometer'

import { FormPage } from '@/components/layout/form-page.tsx'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { withFailedFirst } from '../../queue/failed-first.tsx'
import { OdometerField } from './odometer-field.tsx'
import { useOdometer } from './use-odometer.ts'

function CorrectReading(): ReactNode {
  const {
    readingId: id,
    plate,
    voided,
    ...params
  } = useLocalSearchParams<{
    readingId: string
    km: string
    voided?: string
    plate?: string
  }>()
  const base = { km: Number(params.km), isVoid: Boolean(voided) }
  const earlier = useRetriedEntry('mileage.correct')?.payload
  const odometer = useOdometer(undefined, false, (earlier ?? base).km)
  const [tried, setTried] = useState(false)
  const form = useEntryForm({ dirty: odometer.changed })

  async function save(): Promise<void> {
    setTried(true)
    const km = await odometer.confirm()
    if (km === null) return
    const payload = { id, km, base: earlier?.base ?? base }
    await form.submit({ type: 'mileage.correct', payload, about: plate })
  }

  return (
    <FormPage
      title={`Correct ${formatKm(base.km)}`}
      subtitle={plate}
      onSubmit={save}
      saving={form.saving}
      problem={form.problem}
    >
      <OdometerField
        odometer={odometer}
        vehicleId={undefined}
        showError={tried}
      />
    </FormPage>
  )
}

export const CorrectReadingScreen = withFailedFirst(
  CorrectReading,
  ({ readingId }) => readingId,
)
