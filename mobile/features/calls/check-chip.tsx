import { clsx } from 'clsx'
import { Pressable } from 'react-native'
import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/icon.tsx'
import { pressOnSpace } from '@/components/ui/press-keys.ts'
import { Text } from '@/components/ui/text.tsx'

interface Props {
  label: string
  spokenLabel?: string
  checked: boolean | 'mixed'
  /** It stands for a whole group, and reads as its heading. */
  isGroup?: boolean
  onPress: () => void
}

export function checkStateOf(flags: readonly boolean[]): Props['checked'] {
  return flags.every(Boolean) || (flags.some(Boolean) && 'mixed')
}

/** One of several choices that can be on together. It keeps its width, so that its neighbours stay put. */
export function CheckChip({
  label,
  spokenLabel,
  checked,
  isGroup,
  onPress,
}: Props): ReactNode {
  const icon =
    checked === 'mixed'
      ? 'remove-circle'
      : checked
        ? 'checkmark-circle'
        : 'ellipse-outline'
  const frame = checked
    ? 'border-accent bg-accent-tint'
    : 'border-hairline bg-raised'
  return (
    <Pressable
      role="checkbox"
      aria-label={spokenLabel}
      aria-checked={checked}
      {...pressOnSpace(onPress)}
      onPress={onPress}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center gap-1.5 self-start active:opacity-70',
        !isGroup && ['rounded-pill border py-1 pr-3.5 pl-2.5', frame],
      )}
    >
      <Icon
        name={icon}
        ink={checked ? 'accent' : 'muted'}
        size={isGroup ? 22 : 18}
      />
      <Text
        kind={isGroup ? 'strong' : 'label'}
        ink={checked && !isGroup ? 'accent' : 'ink'}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  )
}
