import { View } from 'react-native'
import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { IconName } from '@/components/ui/icon.tsx'

/** The children say what to do next. */
export function NothingHere({
  icon,
  message,
  children,
}: {
  icon: IconName
  message: string
  children?: ReactNode
}): ReactNode {
  return (
    <View className="items-center gap-2 rounded-card bg-sunken p-6">
      <Icon name={icon} ink="muted" size={28} />
      <Text ink="muted" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  )
}
