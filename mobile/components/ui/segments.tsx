import { clsx } from 'clsx'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { pressOnSpace } from './press-keys.ts'
import { Text } from './text.tsx'
import type { ChooserProps } from './chip.tsx'

/** Switches between views of one thing. */
export function Segments<TValue extends string>({
  label,
  choices,
  value,
  onChange,
}: ChooserProps<TValue>): ReactNode {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-sunken"
    >
      {choices.map((choice) => {
        const selected = choice.value === value
        return (
          <Pressable
            key={choice.value}
            role="tab"
            aria-selected={selected}
            {...pressOnSpace(() => onChange(choice.value))}
            onPress={() => onChange(choice.value)}
            className={clsx(
              'min-h-11 grow items-center justify-center rounded-control border px-3 active:opacity-70',
              selected ? 'border-accent bg-accent-tint' : 'border-sunken',
            )}
          >
            <Text
              kind={selected ? 'label' : 'small'}
              ink={selected ? 'accent' : 'muted'}
            >
              {choice.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
