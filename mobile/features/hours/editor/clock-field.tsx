import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import {
  clockOfStamp,
  deviceStamp,
  minutesIntoDayOf,
  spellClock,
} from '@film-crew/domain/hours/stamp'
import { readTypedTime } from '@film-crew/domain/hours/typed-time'

import { Field } from '@/components/ui/field.tsx'
import { TextBox } from '@/components/ui/text-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import { stepClock } from '@/lib/hours/day-draft.ts'

interface Props {
  label: string
  typed: string
  error?: string
  onChange: (typed: string) => void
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
  onChange,
  onTyping,
}: Props): ReactNode {
  const minutes = readTypedTime(typed)
  const step = (direction: -1 | 1): void =>
    onChange(
      stepClock(
        minutes ?? minutesIntoDayOf(deviceStamp(Date.now())),
        direction,
      ),
    )
  return (
    <Field label={label} className="flex-1">
      <TextBox
        large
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
        onFocus={() => onTyping(true)}
        onBlur={() => {
          onTyping(false)
          if (minutes !== null) onChange(spellClock(minutes))
        }}
      />
      <View className="flex-row flex-wrap gap-0.5">
        <ClockKey
          text="−15"
          label={`${label} 15 minutes earlier`}
          onPress={() => step(-1)}
        />
        <ClockKey
          text="Now"
          label={`${label} now`}
          onPress={() => onChange(clockOfStamp(deviceStamp(Date.now())))}
        />
        <ClockKey
          text="+15"
          label={`${label} 15 minutes later`}
          onPress={() => step(1)}
        />
      </View>
    </Field>
  )
}
