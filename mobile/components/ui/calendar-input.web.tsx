import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'

import { dateField } from '@film-crew/domain/fields'

import { controlFrame } from './field.tsx'
import type { CalendarInputProps } from './calendar-input.tsx'

export function CalendarInput({
  label,
  value,
  onChange,
  error,
}: CalendarInputProps): ReactNode {
  // A year is typed digit by digit, and 0002 is no date to hand on.
  const [typed, setTyped] = useState(value)
  useEffect(() => {
    if (value) setTyped(value)
    else setTyped((shown) => (dateField.safeParse(shown).success ? '' : shown))
  }, [value])
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={Boolean(error)}
      min="1900-01-01"
      max="2199-12-31"
      value={typed}
      onChange={({ target }) => {
        setTyped(target.value)
        onChange(dateField.safeParse(target.value).data ?? '')
      }}
      className={`${controlFrame(error)} box-border w-full border-solid font-regular text-body text-ink`}
    />
  )
}
