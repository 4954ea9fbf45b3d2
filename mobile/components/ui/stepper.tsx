import { View } from 'react-native'
import type { ReactNode } from 'react'

import { IconButton } from './button.tsx'
import { Text } from './text.tsx'

interface Props {
  title: string
  subtitle?: string
  /** "week" or "month", for the arrows' labels. */
  unit: string
  onStep: (steps: -1 | 1) => void
}

export function PeriodStepper({
  title,
  subtitle,
  unit,
  onStep,
}: Props): ReactNode {
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      <View className="flex-1 items-center" aria-live="polite">
        <Text kind="strong" className="text-center">
          {title}
        </Text>
        {subtitle ? (
          <Text kind="small" ink="muted" className="text-center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        onPress={() => onStep(1)}
      />
    </View>
  )
}
