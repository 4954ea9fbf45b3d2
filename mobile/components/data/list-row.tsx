import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'

export interface ListRowProps {
  title: string
  detail?: string
  leading?: ReactNode
  trailing?: ReactNode
  /** Status tags, under the text. */
  tags?: ReactNode
  onPress?: () => void
}

const ROW = 'min-h-14 flex-row items-center gap-3 border-b border-hairline py-3'

/** Rows sit together in a plain View, with no gap. */
export function ListRow({
  title,
  detail,
  leading,
  trailing,
  tags,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text kind="strong">{title}</Text>
        {detail ? (
          <Text kind="small" ink="muted">
            {detail}
          </Text>
        ) : null}
        {tags ? (
          <View className="flex-row flex-wrap gap-1.5 pt-1">{tags}</View>
        ) : null}
      </View>
      {trailing}
      {onPress && <Icon name="chevron-forward" ink="muted" size={18} />}
    </>
  )
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${ROW} active:opacity-60`}
    >
      {content}
    </Pressable>
  ) : (
    <View className={ROW}>{content}</View>
  )
}

export function FactRow({
  label,
  value,
}: {
  label: string
  value: string
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-4 border-b border-hairline py-3">
      <Text kind="small" ink="muted">
        {label}
      </Text>
      <Text selectable className="shrink">
        {value}
      </Text>
    </View>
  )
}
