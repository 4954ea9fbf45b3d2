import DateTimePicker from '@expo/ui/community/datetime-picker'
import { useState } from 'react'
import { Platform } from 'react-native'
import type { ReactNode } from 'react'

import { localDateOf, noonOn, formatDate } from '@film-crew/domain/calendar'

import { usePalette } from '@/hooks/use-palette.ts'
import { PickerTrigger } from './picker-trigger.tsx'

export interface CalendarInputProps {
  label: string
  /** A date such as 2027-03-31, or '' for none. */
  value: string
  onChange: (date: string) => void
  error?: string
}

export function CalendarInput({
  label,
  value,
  onChange,
  error,
}: CalendarInputProps): ReactNode {
  const [open, setOpen] = useState(false)
  const { primary } = usePalette()
  return (
    <>
      <PickerTrigger
        label={label}
        shown={value ? formatDate(value, 'EEE d MMM yyyy') : undefined}
        placeholder="Choose a date"
        icon="calendar-outline"
        error={error}
        onPress={() => {
          // The iOS calendar opens on today and reports only changes, so today could not be picked.
          if (!value && Platform.OS === 'ios') onChange(localDateOf(new Date()))
          setOpen(!open)
        }}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={value ? noonOn(value) : new Date()}
          accentColor={primary}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, picked) => {
            // On iOS it stays open, since turning its month or year wheel is a change too.
            if (Platform.OS !== 'ios') setOpen(false)
            onChange(localDateOf(picked))
          }}
        />
      )}
    </>
  )
}
