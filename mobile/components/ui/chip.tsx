import { clsx } from 'clsx'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { Icon } from './icon.tsx'
import { pressOnSpace } from './press-keys.ts'
import { Text } from './text.tsx'
import type { IconName } from './icon.tsx'

export interface Choice<TValue extends string = string> {
  value: TValue
  label: string
  icon?: IconName
}

interface ChipProps {
  label: string
  onPress: () => void
  icon?: IconName
  /** Left out for a chip that acts rather than selects. */
  selected?: boolean
}

export function Chip({ label, onPress, icon, selected }: ChipProps): ReactNode {
  const ink = selected ? 'accent' : 'ink'
  const shownIcon = selected ? 'checkmark' : icon
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...(selected === undefined ? {} : pressOnSpace(onPress))}
      onPress={onPress}
      className={clsx(
        'min-h-11 max-w-full min-w-11 flex-row items-center justify-center gap-1 rounded-pill border px-3.5 py-1 active:opacity-70',
        selected ? 'border-accent bg-accent-tint' : 'border-hairline bg-raised',
      )}
    >
      {shownIcon && <Icon name={shownIcon} ink={ink} size={16} />}
      <Text kind="label" ink={ink} numberOfLines={2} className="shrink">
        {label}
      </Text>
    </Pressable>
  )
}

export interface ChooserProps<TValue extends string> {
  label: string
  choices: readonly Choice<TValue>[]
  value: TValue | null | undefined
  onChange: (value: TValue) => void
}

/** The label is only spoken; put it in a Field to show one. */
export function ChipGroup<TValue extends string>({
  label,
  choices,
  value,
  onChange,
}: ChooserProps<TValue>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          label={choice.label}
          icon={choice.icon}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  )
}
