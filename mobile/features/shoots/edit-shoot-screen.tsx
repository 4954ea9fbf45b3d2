import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { baseOf } from '@film-crew/domain/corrections'
import { SHOOT_RECORD } from '@film-crew/domain/shoots/shoot-contract'
import type { HasBase } from '@film-crew/domain/corrections'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { Notice } from '@/components/data/notice.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { newId } from '@/lib/new-id'
import {
  HOURS_FIELDS,
  readShootForm,
  spellHours,
  typedShootOf,
} from '@/lib/shoots/shoot-form.ts'
import type { TypedShoot } from '@/lib/shoots/shoot-form.ts'
import { MissingRecord } from '../people/missing-record.tsx'
import { withFailedFirst } from '../queue/failed-first.tsx'
import { useShoots } from './use-shoots.ts'

const LABELS = {
  standardDayHours: 'Standard day, in hours',
  minTurnaroundHours: 'Minimum turnaround, in hours',
}

interface FormProps extends HasBase {
  initial: TypedShoot
  shoots: Shoot[]
}

function ShootForm({ shoots, ...opened }: FormProps): ReactNode {
  const [{ initial, base }] = useState(opened)
  const [typed, setTyped] = useState(initial)
  const [tried, setTried] = useState(false)
  const { submit, saving, problem } = useEntryForm({ dirty: typed !== initial })
  const form = readShootForm(typed, shoots)
  const errors = tried ? form.errors : {}

  async function save(): Promise<void> {
    setTried(true)
    if (form.details)
      await submit({ type: 'shoot.save', payload: { ...form.details, base } })
  }

  return (
    <FormPage
      title={base ? 'Edit shoot' : 'Add a shoot'}
      saving={saving}
      problem={problem}
      onSubmit={save}
    >
      <View className="gap-4">
        <TextField
          label="Name"
          value={typed.name}
          error={errors.name}
          onChangeText={(name) => setTyped({ ...typed, name })}
          onSubmitEditing={() => void save()}
          autoFocus={!base}
          autoCapitalize="words"
        />
        {HOURS_FIELDS.map((field) => (
          <TextField
            key={field}
            label={LABELS[field]}
            value={typed[field]}
            error={errors[field]}
            hint={spellHours(typed[field])}
            onChangeText={(text) => setTyped({ ...typed, [field]: text })}
            onSubmitEditing={() => void save()}
            inputMode="decimal"
            selectTextOnFocus
          />
        ))}
        {base &&
        HOURS_FIELDS.some((field) => typed[field] !== initial[field]) ? (
          <Notice
            icon="information-circle-outline"
            tone="accent"
            label="Days already logged keep their figures until you recalculate them."
          />
        ) : null}
      </View>
    </FormPage>
  )
}

function EditShoot(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>()
  const retried = useRetriedEntry('shoot.save')?.payload
  const { reading, shoots } = useShoots()
  const [blank] = useState(() => ({ id: newId(), base: undefined }))
  const shoot = shoots.find((one) => one.id === id)
  const opened =
    retried ??
    (id ? shoot && { ...shoot, base: baseOf(SHOOT_RECORD, shoot) } : blank)
  if (!opened) return <MissingRecord what="Shoot" reading={reading} />
  return (
    <ShootForm
      initial={typedShootOf(opened)}
      base={opened.base}
      shoots={shoots}
    />
  )
}

export const EditShootScreen = withFailedFirst(EditShoot, ({ id }) => id)
