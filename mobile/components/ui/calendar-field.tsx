import type { ReactNode } from 'react'

import { CalendarInput } from './calendar-input'
import { Field } from './field.tsx'
import type { CalendarInputProps } from './calendar-input.tsx'
import type { FieldProps } from './field.tsx'

export function CalendarField({
  value,
  onChange,
  ...field
}: FieldProps & CalendarInputProps): ReactNode {
  return (
    <Field {...field}>
      <CalendarInput
        label={field.label}
        error={field.error}
        value={value}
        onChange={onChange}
      />
    </Field>
  )
}
