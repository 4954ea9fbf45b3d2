import type { ReactNode } from 'react'

import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { SelectField } from '@/components/ui/select-field.tsx'
import type { Choice } from '@/components/ui/chip.tsx'
import { useRead } from '@/hooks/use-read.ts'

const MOST_CHIPS = 6

interface Props {
  label: string
  /** The choices that name no shoot. */
  others: Choice[]
  value: string | undefined
  onChange: (value: string) => void
  error?: string
}

export function ShootChoice({ others, error, ...chooser }: Props): ReactNode {
  const shoots = useRead('shoots', {}, { forPicker: true }).remembered?.shoots
  const choices = [
    ...(shoots ?? [])
      .filter(({ id, active }) => active || id === chooser.value)
      .map(({ id, name }) => ({ value: id, label: name })),
    ...others,
  ]
  if (choices.length > MOST_CHIPS)
    return <SelectField {...chooser} choices={choices} error={error} />
  return (
    <Field label={chooser.label} error={error}>
      <ChipGroup {...chooser} choices={choices} />
    </Field>
  )
}
