import { clsx } from 'clsx'
import { Pressable } from 'react-native'
import type { ReactNode } from 'react'

import { Icon } from './icon.tsx'
import { Text } from './text.tsx'
import type { IconName } from './icon.tsx'
import type { Ink } from './text.tsx'

const KINDS = {
  primary: { frame: 'bg-primary', ink: 'on-primary' },
  secondary: { frame: 'border border-hairline bg-raised', ink: 'ink' },
  quiet: { frame: '', ink: 'accent' },
  danger: { frame: 'border border-hairline bg-raised', ink: 'urgent' },
} satisfies Record<string, { frame: string; ink: Ink }>

interface ButtonProps {
  label: string
  onPress: () => unknown
  kind?: keyof typeof KINDS
  icon?: IconName
  disabled?: boolean
  /** When the label alone does not say what it acts on. */
  spokenLabel?: string
  className?: string
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  spokenLabel,
  className,
}: ButtonProps): ReactNode {
  const { frame, ink } = KINDS[kind]
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => void onPress()}
      className={clsx(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70',
        frame,
        disabled && 'opacity-60',
        className,
      )}
    >
      {icon && <Icon name={icon} ink={ink} />}
      <Text kind="strong" ink={ink} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  )
}

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => unknown
  ink?: Ink
  disabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  ink,
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      className={clsx(
        'size-11 items-center justify-center rounded-pill active:opacity-60',
        disabled && 'opacity-40',
      )}
    >
      <Icon name={icon} ink={ink} size={24} />
    </Pressable>
  )
}
