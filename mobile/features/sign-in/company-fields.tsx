import { useMemo } from 'react'
import type { ReactNode } from 'react'

import { SelectField } from '@/components/ui/select-field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { formatTimeZone } from '@/lib/people/company-form.ts'
import type { TypedCompany } from '@/lib/people/company-form.ts'

interface Props {
  typed: TypedCompany
  errors: Partial<Record<string, string>>
  timeZones: readonly string[]
  onChange: (typed: TypedCompany) => void
  onSubmit: () => void
}

export function CompanyFields({
  typed,
  errors,
  timeZones,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const choices = useMemo(
    () =>
      [...new Set([typed.timeZone, ...timeZones])].map((value) => ({
        value,
        label: formatTimeZone(value),
      })),
    [typed.timeZone, timeZones],
  )
  return (
    <>
      <TextField
        label="Company name"
        value={typed.name}
        error={errors.name}
        onChangeText={(name) => onChange({ ...typed, name })}
        onSubmitEditing={onSubmit}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <TextField
        label="Tax number (optional)"
        value={typed.taxNumber}
        error={errors.taxNumber}
        onChangeText={(taxNumber) => onChange({ ...typed, taxNumber })}
        onSubmitEditing={onSubmit}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField
        label="Time zone"
        choices={choices}
        value={typed.timeZone}
        error={errors.timeZone}
        onChange={(timeZone) => onChange({ ...typed, timeZone })}
      />
    </>
  )
}
