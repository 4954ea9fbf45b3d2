import { clsx } from 'clsx'
import { Keyboard, Pressable } from 'react-native'
import type { ReactNode } from 'react'

import { controlFrame } from './field.tsx'
import { Icon } from './icon.tsx'
import { Text } from './text.tsx'
import type { IconName } from './icon.tsx'

interface Props {
  label: string
  shown: string | undefined
  placeholder: string
  icon: IconName
  error?: string
  onPress: () => void
}

export function PickerTrigger({
  label,
  shown,
  placeholder,
  icon,
  error,
  onPress,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown ?? placeholder}`}
      onPress={() => {
        Keyboard.dismiss()
        onPress()
      }}
      className={clsx(
        controlFrame(error),
        'flex-row items-center gap-2 active:opacity-70',
      )}
    >
      <Text ink={shown ? 'ink' : 'muted'} numberOfLines={2} className="flex-1">
        {shown ?? placeholder}
      </Text>
      <Icon name={icon} ink="muted" />
    </Pressable>
  )
}
