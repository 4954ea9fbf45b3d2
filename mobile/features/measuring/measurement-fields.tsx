import { useRef } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'
import type { TextInput } from 'react-native'

import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import type { FigureName } from '@/lib/warehouse/measurement-form.ts'
import type { MeasurementDraft } from './use-measurement-draft.ts'

const FIGURES: { name: FigureName; label: string }[] = [
  { name: 'lengthCm', label: 'Length (cm)' },
  { name: 'widthCm', label: 'Width (cm)' },
  { name: 'heightCm', label: 'Height (cm)' },
  { name: 'weightKg', label: 'Weight (kg)' },
]

const WEIGHINGS = [
  { value: 'whole', label: 'Weigh whole with contents' },
  { value: 'empty', label: 'Empty box' },
] as const

export function MeasurementFields({
  draft: { typed, isBox, errors, change },
  onDone,
}: {
  draft: MeasurementDraft
  onDone: () => unknown
}): ReactNode {
  const inputs = useRef<(TextInput | null)[]>([])
  const firstEmpty = useRef(FIGURES.find(({ name }) => !typed[name])).current
  return (
    <View className="gap-4">
      {isBox && (
        <Field label="Weighing" error={errors.weighing}>
          <ChipGroup
            label="Weighing"
            choices={WEIGHINGS}
            value={typed.weighing}
            onChange={(weighing) => change({ weighing })}
          />
        </Field>
      )}
      <View className="flex-row flex-wrap gap-4">
        {FIGURES.map(({ name, label }, index) => {
          const isLast = index === FIGURES.length - 1
          return (
            <TextField
              key={name}
              ref={(input) => void (inputs.current[index] = input)}
              label={label}
              value={typed[name]}
              error={errors[name]}
              onChangeText={(text) => change({ [name]: text })}
              className="w-32 grow"
              inputMode="decimal"
              maxLength={10}
              autoFocus={name === firstEmpty?.name}
              enterKeyHint={isLast ? 'done' : 'next'}
              submitBehavior="submit"
              blurOnSubmit={false}
              onSubmitEditing={() =>
                isLast ? onDone() : inputs.current[index + 1]?.focus()
              }
            />
          )
        })}
      </View>
    </View>
  )
}
