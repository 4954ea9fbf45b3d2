import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { localClockOf } from '@film-crew/domain/calendar'
import { formatClock } from '@film-crew/domain/hours/stamp'
import { readTypedTime } from '@film-crew/domain/hours/typed-time'

import { Field } from '@/components/ui/field.tsx'
import { TextBox } from '@/components/ui/text-field.tsx'
import { Text } from '@/components/ui/text.tsx'

interface Props {
  label: string
  typed: string
  error?: string
  /** Whose clock "Now" reads; by default, the device's. */
  timeZone?: string
  onChange: (typed: string) => void
  onStep: (direction: -1 | 1) => void
  onEnter?: () => void
  onTyping: (isTyping: boolean) => void
}

function ClockKey({
  text,
  label,
  onPress,
}: {
  text: string
  label: string
  onPress: () => void
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 grow items-center justify-center rounded-control bg-sunken active:opacity-60"
    >
      <Text kind="label" ink="accent">
        {text}
      </Text>
    </Pressable>
  )
}

export function ClockField({
  label,
  typed,
  error,
  timeZone,
  onChange,
  onStep,
  onEnter,
  onTyping,
}: Props): ReactNode {
  const minutes = readTypedTime(typed)
  return (
    <Field label={label} className="flex-1">
      <TextBox
        large
        // All of the width goes to the digits, which large text needs.
        style={{ paddingLeft: 0, paddingRight: 0, textAlign: 'center' }}
        label={label}
        value={typed}
        error={error}
        placeholder="--:--"
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={12}
        maxFontSizeMultiplier={1.5}
        selectTextOnFocus
        onChangeText={onChange}
        blurOnSubmit={!onEnter}
        onSubmitEditing={onEnter}
        onFocus={() => onTyping(true)}
        onBlur={() => {
          onTyping(false)
          if (minutes !== null) onChange(formatClock(minutes))
        }}
      />
      <View className="flex-row flex-wrap gap-0.5">
        <ClockKey
          text="−15"
          label={`${label} 15 minutes earlier`}
          onPress={() => onStep(-1)}
        />
        <ClockKey
          text="Now"
          label={`${label} now`}
          onPress={() => onChange(localClockOf(new Date(), timeZone))}
        />
        <ClockKey
          text="+15"
          label={`${label} 15 minutes later`}
          onPress={() => onStep(1)}
        />
      </View>
    </Field>
  )
}
