import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import {
  DEVICE_TYPES,
  deviceDetailsSchema,
} from '@film-crew/domain/warehouse/device-schemas'

import { FormPage } from '@/components/layout/form-page.tsx'
import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { errorsByField } from '@/lib/field-errors.ts'
import { newId } from '@/lib/new-id.ts'
import { useEntryForm, useRetriedEntry } from '@/lib/queue/use-entry-form.ts'
import { DEVICE_TYPE_LOOKS } from './device-looks.ts'

const TYPES = DEVICE_TYPES.map((value) => ({
  value,
  ...DEVICE_TYPE_LOOKS[value],
}))
const TEXT_FIELDS = [
  { name: 'name', label: 'Name', autoCapitalize: 'sentences' },
  { name: 'serial', label: 'Serial', autoCapitalize: 'characters' },
  { name: 'code', label: 'Code', autoCapitalize: 'characters' },
] as const

export function RegisterDeviceScreen(): ReactNode {
  const retried = useRetriedEntry('device.register')?.payload
  const [initial] = useState(
    () =>
      retried ?? { id: newId(), type: null, name: '', serial: '', code: '' },
  )
  const [typed, setTyped] = useState(initial)
  const [tried, setTried] = useState(false)
  const { submit, saving, problem } = useEntryForm({ dirty: typed !== initial })
  const { data, error } = deviceDetailsSchema.safeParse(typed)
  const errors = tried ? errorsByField(error) : {}

  async function save(): Promise<void> {
    setTried(true)
    if (!data) return
    const payload = { id: typed.id, ...data }
    await submit({ type: 'device.register', payload, about: data.code })
  }

  return (
    <FormPage
      title="Register a device"
      submitLabel="Register"
      onSubmit={save}
      saving={saving}
      problem={problem}
    >
      <View className="gap-4">
        <Field label="Type" error={errors.type}>
          <ChipGroup
            label="Type"
            choices={TYPES}
            value={typed.type}
            onChange={(type) => setTyped({ ...typed, type })}
          />
        </Field>
        {TEXT_FIELDS.map(({ name, ...field }) => (
          <TextField
            key={name}
            {...field}
            autoCorrect={false}
            value={typed[name]}
            error={errors[name]}
            onChangeText={(text) => setTyped({ ...typed, [name]: text })}
          />
        ))}
      </View>
    </FormPage>
  )
}
