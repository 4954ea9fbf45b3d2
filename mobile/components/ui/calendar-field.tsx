import { View } from 'react-native'
import type { ReactNode } from 'react'

import { CalendarInput } from './calendar-input'
import { Chip } from './chip.tsx'
import { Field } from './field.tsx'
import type { CalendarInputProps } from './calendar-input.tsx'
import type { FieldProps } from './field.tsx'

export function CalendarField({
  value,
  onChange,
  optional,
  ...field
}: FieldProps & CalendarInputProps & { optional?: boolean }): ReactNode {
  return (
    <Field {...field}>
      <CalendarInput
        label={field.label}
        error={field.error}
        value={value}
        onChange={onChange}
      />
      {optional && value ? (
        <View className="items-start">
          <Chip icon="close" label="Clear date" onPress={() => onChange('')} />
        </View>
      ) : null}
    </Field>
  )
}
