import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'

import { formatDate } from '@film-crew/domain/calendar'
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
  const [focused, setFocused] = useState(false)
  useEffect(() => {
    if (value) setTyped(value)
    else setTyped((shown) => (dateField.safeParse(shown).success ? '' : shown))
  }, [value])
  return (
    <div className="relative flex">
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        min="1900-01-01"
        max="2199-12-31"
        value={typed}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onChange={({ target }) => {
          setTyped(target.value)
          onChange(dateField.safeParse(target.value).data ?? '')
        }}
        className={`${controlFrame(error)} box-border w-full border-solid font-regular text-body text-ink`}
      />
      {/* Browsers write 05/07/2026, which is two different days. */}
      {value && !focused && (
        <span
          aria-hidden
          className="pointer-events-none absolute inset-y-1 right-12 left-3 flex items-center overflow-hidden bg-raised font-regular text-body whitespace-nowrap text-ink"
        >
          {formatDate(value, 'EEE d MMM yyyy')}
        </span>
      )}
    </div>
  )
}
