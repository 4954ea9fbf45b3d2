import { clsx } from 'clsx'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { TONES } from '@/components/ui/tones.ts'
import type { StatusLook } from '@/components/ui/status-tag.tsx'

interface Props extends StatusLook {
  detail?: string
  onPress?: () => void
}

/** A banner; with `onPress`, it leads to where the matter is dealt with. */
export function Notice({
  icon,
  label,
  tone,
  detail,
  onPress,
}: Props): ReactNode {
  const { ground, ink } = TONES[tone]
  const frame = clsx(
    'min-h-12 flex-row items-center gap-3 rounded-control px-4 py-3',
    ground,
  )
  const content = (
    <>
      <Icon name={icon} ink={ink} />
      <View className="flex-1">
        <Text kind="label" ink={ink}>
          {label}
        </Text>
        {detail ? (
          <Text kind="small" ink={ink}>
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" ink={ink} size={18} />}
    </>
  )
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(frame, 'active:opacity-70')}
    >
      {content}
    </Pressable>
  ) : (
    <View className={frame}>{content}</View>
  )
}
