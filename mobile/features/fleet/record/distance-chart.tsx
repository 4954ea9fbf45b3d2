import { clsx } from 'clsx'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDate } from '@film-crew/domain/calendar'
import { formatCost } from '@film-crew/domain/fleet/events'
import { formatKm } from '@film-crew/domain/fleet/odometer'

import { Figure, FigureRow } from '@/components/data/figure.tsx'
import { Card } from '@/components/layout/section.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useRead } from '@/hooks/use-read.ts'

const TALLEST_BAR = 56

export function DistanceChart({ id }: { id: string }): ReactNode {
  const { months = [], costCents = 0 } =
    useRead('vehicleDistance', { id }).data ?? {}
  const distances = months.map(({ km }) => km)
  const most = Math.max(0, ...distances)
  const cost = costCents > 0 && (
    <Figure label="Cost in 12 months" value={formatCost(costCents)} />
  )
  if (most === 0) return cost && <Card>{cost}</Card>
  const spoken = months.map(
    ({ month, km }) => `${formatDate(`${month}-01`, 'MMMM')} ${formatKm(km)}`,
  )
  return (
    <Card>
      <FigureRow>
        <Figure label="This month" value={formatKm(distances.at(-1) ?? 0)} />
        <Figure
          label="Last 12 months"
          value={formatKm(distances.reduce((sum, km) => sum + km))}
        />
        {cost}
      </FigureRow>
      <View
        accessible
        role="img"
        aria-label={`Distance per month: ${spoken.join(', ')}`}
      >
        <Text kind="caption" ink="muted" className="text-right">
          {formatKm(most)}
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
                {formatDate(`${month}-01`, 'MMMMM')}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  )
}
