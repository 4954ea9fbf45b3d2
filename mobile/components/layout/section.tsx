import { clsx } from 'clsx'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { IconName } from '@/components/ui/icon.tsx'

interface SectionProps {
  title: string
  icon?: IconName
  action?: ReactNode
  children: ReactNode
}

export function Section({
  title,
  icon,
  action,
  children,
}: SectionProps): ReactNode {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        {icon && <Icon name={icon} ink="muted" size={18} />}
        <Text role="heading" aria-level={2} kind="strong" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  )
}

export function Card({
  tinted,
  children,
}: {
  tinted?: boolean
  children: ReactNode
}): ReactNode {
  return (
    <View
      className={clsx(
        'gap-3 rounded-card p-4',
        tinted ? 'bg-accent-tint' : 'border border-hairline bg-raised',
      )}
    >
      {children}
    </View>
  )
}
