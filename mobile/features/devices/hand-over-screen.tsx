import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { WhenRead } from '@/components/data/when-read.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { SelectField } from '@/components/ui/select-field.tsx'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useRead } from '@/hooks/use-read.ts'

const HOLDER_KINDS = [
  { value: 'userId', label: 'A person', icon: 'person-outline' },
  { value: 'shootId', label: 'A shoot', icon: 'film-outline' },
] as const

export function HandOverScreen(): ReactNode {
  const { deviceId, about } = useLocalSearchParams<{
    deviceId: string
    about?: string
  }>()
  const retried = useRetriedEntry('device.assign')?.payload
  const [kind, setKind] = useState<'userId' | 'shootId'>(
    retried?.shootId ? 'shootId' : 'userId',
  )
  const [holderId, setHolderId] = useState(retried?.[kind])
  const [tried, setTried] = useState(false)
  const { submit, saving, problem } = useEntryForm({ dirty: false })
  const people = useRead('people', {}, { forPicker: true })
  const shoots = useRead('shoots', {}, { forPicker: true })
  const isPerson = kind === 'userId'
  const holders = isPerson
    ? people.remembered?.people
    : shoots.remembered?.shoots.filter(({ active }) => active)

  async function save(): Promise<void> {
    setTried(true)
    if (!holderId) return
    const payload = { deviceId, [kind]: holderId }
    await submit({ type: 'device.assign', payload, about })
  }

  return (
    <FormPage
      title="Hand over"
      subtitle={about}
      submitLabel="Hand it over"
      onSubmit={save}
      saving={saving}
      problem={problem}
    >
      <View className="gap-4">
        <Field label="To">
          <ChipGroup
            label="To"
            choices={HOLDER_KINDS}
            value={kind}
            onChange={(picked) => {
              if (picked !== kind) setHolderId(null)
              setKind(picked)
            }}
          />
        </Field>
        {holders ? (
          <SelectField
            key={kind}
            label={isPerson ? 'Person' : 'Shoot'}
            choices={holders.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={holderId}
            error={tried && !holderId ? 'Choose who gets it' : undefined}
            onChange={setHolderId}
          />
        ) : (
          <WhenRead<unknown> reading={isPerson ? people : shoots} />
        )}
      </View>
    </FormPage>
  )
}
