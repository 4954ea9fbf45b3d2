import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import {
  WRONG_VEHICLE,
  reasonField,
} from '@film-crew/domain/fleet/history-contract'
import { formatKm } from '@film-crew/domain/fleet/odometer'

import { FormPage } from '@/components/layout/form-page.tsx'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { SuggestedField } from './suggested-field.tsx'

/** Asks why a reading is voided or, given a trip, why its take is undone. */
export function VoidScreen(): ReactNode {
  const { readingId, km, tripId, returnedAt, plate } = useLocalSearchParams<{
    readingId: string
    km: string
    tripId?: string
    returnedAt?: string
    plate?: string
  }>()
  const earlier =
    useRetriedEntry('mileage.void', 'trip.undo')?.payload.reason ?? ''
  const [reason, setReason] = useState(earlier)
  const [tried, setTried] = useState(false)
  const form = useEntryForm({ dirty: reason !== earlier })
  const error = reasonField.safeParse(reason).error?.issues[0]?.message

  async function save(): Promise<void> {
    setTried(true)
    if (error) return
    const base = { returnedAt: returnedAt ?? null }
    await form.submit(
      tripId
        ? {
            type: 'trip.undo',
            payload: { id: tripId, reason, base },
            about: plate,
          }
        : {
            type: 'mileage.void',
            payload: { id: readingId, reason },
            about: plate,
          },
    )
  }

  return (
    <FormPage
      title={tripId ? 'Undo this take' : `Void ${formatKm(Number(km))}`}
      subtitle={plate}
      submitLabel={tripId ? 'Undo take' : 'Void reading'}
      onSubmit={save}
      saving={form.saving}
      problem={form.problem}
    >
      <SuggestedField
        label="Reason"
        suggestions={[tripId ? 'Never left' : 'Typing mistake', WRONG_VEHICLE]}
        value={reason}
        onChangeText={setReason}
        error={tried ? error : undefined}
      />
    </FormPage>
  )
}
