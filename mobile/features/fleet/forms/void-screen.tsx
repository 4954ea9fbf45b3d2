import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { voidReasonField } from '@film-crew/domain/fleet/fleet-contract'
import { formatKm } from '@film-crew/domain/fleet/odometer'

import { FormPage } from '@/components/layout/form-page.tsx'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { SuggestedField } from './suggested-field.tsx'

export function VoidScreen(): ReactNode {
  const { readingId, km, plate } = useLocalSearchParams<{
    readingId: string
    km: string
    plate?: string
  }>()
  const earlier = useRetriedEntry('mileage.void')?.payload.reason ?? ''
  const [reason, setReason] = useState(earlier)
  const [tried, setTried] = useState(false)
  const form = useEntryForm({ dirty: reason !== earlier })
  const error = voidReasonField.safeParse(reason).error?.issues[0]?.message

  async function save(): Promise<void> {
    setTried(true)
    if (error) return
    const payload = { id: readingId, reason }
    await form.submit({ type: 'mileage.void', payload, about: plate })
  }

  return (
    <FormPage
      title={`Void ${formatKm(Number(km))}`}
      subtitle={plate}
      submitLabel="Void reading"
      onSubmit={save}
      saving={form.saving}
      problem={form.problem}
    >
      <SuggestedField
        label="Reason"
        suggestions={['Typing mistake', 'Wrong vehicle']}
        value={reason}
        onChangeText={setReason}
        error={tried ? error : undefined}
      />
    </FormPage>
  )
}
