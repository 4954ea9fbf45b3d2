import { useState } from 'react'
import type { ReactNode } from 'react'

import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { TextBox } from '@/components/ui/text-field.tsx'

const USUAL = ['0', '30', '45', '60']
const CHOICES = [
  ...USUAL.map((value) => ({ value, label: value })),
  { value: 'other', label: 'Other' },
]

export function MealField({
  name = 'Meal break',
  typed,
  error,
  onChange,
}: {
  name?: string
  typed: string
  error?: string
  onChange: (typed: string) => void
}): ReactNode {
  const [choseOther, setChoseOther] = useState(false)
  const isOther = choseOther || (typed !== '' && !USUAL.includes(typed))
  return (
    <Field label={`${name}, in minutes`} error={error}>
      <ChipGroup
        label={name}
        choices={CHOICES}
        value={isOther ? 'other' : typed}
        onChange={(value) => {
          setChoseOther(value === 'other')
          if (value !== 'other') onChange(value)
        }}
      />
      {isOther && (
        <TextBox
          label={`${name}, in minutes`}
          value={typed}
          error={error}
          inputMode="numeric"
          autoFocus={choseOther}
          selectTextOnFocus
          onChangeText={(text) => {
            // Or the box would vanish on the way to typing 300.
            setChoseOther(true)
            onChange(text)
          }}
        />
      )}
    </Field>
  )
}
