import DateTimePicker from '@expo/ui/community/datetime-picker'
import { useState } from 'react'
import { Platform, View } from 'react-native'
import type { ReactNode } from 'react'

import { localDateOf, noonOn, formatDate } from '@film-crew/domain/calendar'

import { usePalette } from '@/hooks/use-palette.ts'
import { Chip } from './chip.tsx'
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
  const today = localDateOf(new Date())
  return (
    <>
      <PickerTrigger
        label={label}
        shown={value ? formatDate(value, 'EEE d MMM yyyy') : undefined}
        placeholder="Choose a date"
        icon="calendar-outline"
        error={error}
        onPress={() => setOpen(!open)}
      />
      {/* The iOS calendar opens on today and reports only changes. */}
      {open && !value && Platform.OS === 'ios' && (
        <View className="items-start">
          <Chip label="Today" onPress={() => onChange(today)} />
        </View>
      )}
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={noonOn(value || today)}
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
