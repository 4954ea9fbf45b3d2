import { clsx } from 'clsx'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { spellDate } from '@film-crew/domain/calendar'
import { spellKm } from '@film-crew/domain/fleet/odometer'

import { Figure, FigureRow } from '@/components/data/figure.tsx'
import { Card } from '@/components/layout/section.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useRead } from '@/lib/use-read.ts'

const TALLEST_BAR = 56

export function DistanceChart({ id }: { id: string }): ReactNode {
  const months = useRead('vehicleDistance', { id }).data?.months ?? []
  const distances = months.map(({ km }) => km)
  const most = Math.max(0, ...distances)
  if (most === 0) return null
  const spoken = months.map(
    ({ month, km }) => `${spellDate(`${month}-01`, 'MMMM')} ${spellKm(km)}`,
  )
  return (
    <Card>
      <FigureRow>
        <Figure label="This month" value={spellKm(distances.at(-1) ?? 0)} />
        <Figure
          label="Last 12 months"
          value={spellKm(distances.reduce((sum, km) => sum + km))}
        />
      </FigureRow>
      <View
        accessible
        role="img"
        aria-label={`Distance per month: ${spoken.join(', ')}`}
      >
        <Text kind="caption" ink="muted" className="text-right">
          {spellKm(most)}
        </Text>
        <View className="flex-row items-end gap-1.5 border-t border-hairline">
          {months.map(({ month, km }) => (
            <View key={month} className="flex-1 gap-1">
              <View
                className={clsx(
                  'rounded-bar',
                  km > 0 ? 'bg-accent' : 'bg-hairline',
                )}
                style={{ height: Math.max(2, (km / most) * TALLEST_BAR) }}
              />
              <Text
                kind="caption"
                ink="muted"
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                {spellDate(`${month}-01`, 'MMMMM')}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  )
}
