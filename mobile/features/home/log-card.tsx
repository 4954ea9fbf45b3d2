import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import {
  daysFrom,
  localDateOf,
  formatDay,
  weekOf,
} from '@film-crew/domain/calendar'
import { countDates } from '@film-crew/domain/hours/figures'
import { clockOfStamp, dateOfStamp } from '@film-crew/domain/hours/stamp'

import { OFFLINE_MESSAGE } from '@/components/data/when-read.tsx'
import { Card } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { restedAt } from '@/lib/hours/logged-days.ts'
import { useNow } from '@/hooks/use-now.ts'
import { PeriodFigures } from './day-figures.tsx'
import { useDayEntries, useKnownDays, useWeekDays } from './use-logged-days.ts'

function formatRest(stamp: string, now: Date): string {
  if (Date.parse(stamp) <= now.getTime()) return 'Rested'
  const daysAhead = daysFrom(localDateOf(now), dateOfStamp(stamp))
  const day =
    ['', ' tomorrow'][daysAhead] ?? ` on ${formatDay(dateOfStamp(stamp))}`
  return `Rested at ${clockOfStamp(stamp)}${day}`
}

export function HoursCard(): ReactNode {
  const now = useNow()
  const week = weekOf(localDateOf(now))
  const { reading, days } = useWeekDays(week)
  const rested = restedAt(useKnownDays(week, useDayEntries()).days)

  return (
    <Card tinted>
      <Text role="heading" aria-level={2} kind="strong">
        This week
      </Text>
      {/* One height while loading, so that the button does not move under a thumb. */}
      <View className="min-h-21 justify-center gap-3">
        {reading.data ? (
          <PeriodFigures rows={days} dayCount={countDates(days)} />
        ) : (
          <Text ink="muted">
            {reading.state === 'loading' ? 'Loading…' : OFFLINE_MESSAGE}
          </Text>
        )}
        {reading.data && rested ? (
          <View className="flex-row items-center gap-2">
            <Icon name="bed-outline" ink="accent" size={18} />
            <Text kind="label" ink="accent" className="flex-1">
              {formatRest(rested, now)}
            </Text>
          </View>
        ) : null}
      </View>
      <Button
        label="Log today"
        icon="add"
        onPress={() => router.push('/hours/day')}
      />
    </Card>
  )
}
