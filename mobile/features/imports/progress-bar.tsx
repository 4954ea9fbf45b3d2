import { ActivityIndicator, View } from 'react-native'
import type { ReactNode } from 'react'

import type { JobProgress } from '@film-crew/domain/imports/import-contract'

import { Text } from '@/components/ui/text.tsx'
import { usePalette } from '@/hooks/use-palette.ts'

/** As high as the button whose place it takes. */
export function ProgressBar({ stage, done, total }: JobProgress): ReactNode {
  const { accent } = usePalette()
  const percent = total > 0 ? Math.floor((100 * done) / total) : undefined
  return (
    <View
      accessible
      role="progressbar"
      aria-label={stage}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="min-h-12 justify-center gap-2"
    >
      <View className="flex-row items-center gap-2">
        <ActivityIndicator aria-hidden size={16} color={accent} />
        <Text kind="label" className="flex-1">
          {stage}…
        </Text>
        {percent !== undefined && (
          <Text kind="small" ink="muted">
            {percent}%
          </Text>
        )}
      </View>
      <View className="h-2 overflow-hidden rounded-pill bg-sunken">
        <View className="h-2 bg-accent" style={{ width: `${percent ?? 0}%` }} />
      </View>
    </View>
  )
}
