import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { baseOf } from '@film-crew/domain/corrections'
import {
  DEVICE_RECORD,
  DEVICE_TYPES,
} from '@film-crew/domain/warehouse/device-schemas'
import type { HasBase } from '@film-crew/domain/corrections'
import type { Device } from '@film-crew/domain/warehouse/device-schemas'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { Page } from '@/components/layout/page.tsx'
import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { newId } from '@/lib/new-id'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { readDeviceForm } from '@/lib/warehouse/device-form.ts'
import type { TypedDevice } from '@/lib/warehouse/device-form.ts'
import { withFailedFirst } from '../queue/failed-first.tsx'
import { DEVICE_TYPE_LOOKS } from './device-looks.ts'
import { useDevices } from './use-devices.ts'

const TYPES = DEVICE_TYPES.map((value) => ({
  value,
  ...DEVICE_TYPE_LOOKS[value],
}))
const TEXT_FIELDS = [
  { name: 'name', label: 'Name', autoCapitalize: 'sentences' },
  { name: 'serial', label: 'Serial', autoCapitalize: 'characters' },
  { name: 'code', label: 'Code', autoCapitalize: 'characters' },
] as const

interface FormProps {
  /** With a base, the form corrects a device that exists. */
  initial: TypedDevice & HasBase
  devices: Device[]
}

function DeviceForm({ devices, ...props }: FormProps): ReactNode {
  const [initial] = useState(props.initial)
  const { id, base } = initial
  const [typed, setTyped] = useState(initial)
  const [tried, setTried] = useState(false)
  const { submit, saving, problem } = useEntryForm({ dirty: typed !== initial })
  const form = readDeviceForm(typed, devices)
  const errors = tried ? form.errors : {}

  async function save(): Promise<void> {
    setTried(true)
    if (!form.details) return
    const payload = { id, ...form.details, base }
    await submit({ type: 'device.register', payload, about: payload.code })
  }

  return (
    <FormPage
      title={base ? 'Correct details' : 'Register a device'}
      submitLabel={base ? 'Save' : 'Register'}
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

function RegisterDevice(): ReactNode {
  const { deviceId } = useLocalSearchParams<{ deviceId?: string }>()
  const retried = useRetriedEntry('device.register')?.payload
  const { reading, devices } = useDevices()
  const device = devices.find(({ id }) => id === deviceId)
  const [blank] = useState(() => ({
    id: newId(),
    type: null,
    name: '',
    serial: '',
    code: '',
  }))
  const opened = deviceId
    ? device && { ...device, base: baseOf(DEVICE_RECORD, device) }
    : blank
  const initial = retried ?? opened
  return initial ? (
    <DeviceForm initial={initial} devices={devices} />
  ) : (
    <Page title="Correct details" blue>
      <WhenRead reading={reading}>
        {() => (
          <NothingHere icon="help-circle-outline" message="Device not found" />
        )}
      </WhenRead>
    </Page>
  )
}

export const RegisterDeviceScreen = withFailedFirst(
  RegisterDevice,
  ({ deviceId }) => deviceId,
)
