import { View } from 'react-native'
import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { IconName } from '@/components/ui/icon.tsx'
import type { Ink } from '@/components/ui/text.tsx'

interface Props {
  label: string
  value: string
  size?: 'figure' | 'title' | 'small'
  ink?: Ink
  icon?: IconName
}

/** A number under its name. Several go in a FigureRow. */
export function Figure({
  label,
  value,
  size = 'title',
  ink = 'ink',
  icon,
}: Props): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className="max-w-full grow"
    >
      <Text kind="caption" ink={ink === 'urgent' ? ink : 'muted'}>
        {label}
      </Text>
      <View className="grow flex-row items-center gap-1">
        {icon && <Icon name={icon} ink={ink} size={18} />}
        <Text kind={size} ink={ink}>
          {value}
        </Text>
      </View>
    </View>
  )
}

export function FigureRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-4 gap-y-1">{children}</View>
}
