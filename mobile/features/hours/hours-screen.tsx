import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { ActivityIndicator, View } from 'react-native'
import type { ReactNode } from 'react'

import {
  datesOfWeek,
  localDateOf,
  monthRange,
  shiftDate,
  shiftMonths,
  formatDate,
  formatRange,
  weekOf,
  weekRange,
  weeksOfRange,
} from '@film-crew/domain/calendar'
import type { DateRange } from '@film-crew/domain/calendar'

import { Page } from '@/components/layout/page.tsx'
import { Button, IconButton } from '@/components/ui/button.tsx'
import { Segments } from '@/components/ui/segments.tsx'
import { PeriodStepper } from '@/components/ui/stepper.tsx'
import { Text } from '@/components/ui/text.tsx'
import { usePalette } from '@/hooks/use-palette.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { useNow } from '@/hooks/use-now.ts'
import { useRead } from '@/hooks/use-read.ts'
import { PeriodTotals } from './period-totals.tsx'
import { justSavedDay, useWeekDays } from './use-logged-days.ts'
import { useShareTimesheet } from './use-share-timesheet.ts'
import { WeekView } from './week-view.tsx'

const PERIODS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'shoot', label: 'Shoots' },
] as const

function Preparing(): ReactNode {
  return (
    <View
      role="status"
      className="flex-row items-center gap-3 rounded-control bg-accent-tint px-4 py-3"
    >
      <ActivityIndicator aria-label="Loading" color={usePalette().accent} />
      <Text kind="label" ink="accent" className="flex-1">
        Preparing the timesheet…
      </Text>
    </View>
  )
}

type Period = (typeof PERIODS)[number]['value']

/** In a past period, it opens the first free date. */
function LogDayButton({
  period,
  range,
  today,
}: {
  period: Period
  range: DateRange
  today: string
}): ReactNode {
  const weekDays = useWeekDays(weekOf(range.from), period === 'week').days
  const monthDates = useRead('workdayTotals', range, {
    enabled: period === 'month',
  }).data?.dates
  const logged = period === 'month' ? (monthDates ?? []) : weekDays

  function open(): void {
    const isPast = period !== 'shoot' && range.to < today
    const free = weeksOfRange(range)
      .flatMap(datesOfWeek)
      .find(
        (date) =>
          date >= range.from &&
          date <= range.to &&
          !logged.some((day) => day.date === date),
      )
    router.push(`/hours/day?${isPast && free ? `date=${free}` : 'another=1'}`)
  }
  return <Button icon="add" label="Log a day" onPress={open} />
}

export function HoursScreen(): ReactNode {
  const { queries } = useSignedIn()
  const today = localDateOf(useNow())
  const [period, setPeriod] = useState<Period>('week')
  const [turnedTo, turnTo] = useState<string>()
  const { share, isPreparing } = useShareTimesheet()

  const date = turnedTo ?? today
  const week = weekOf(date)
  const range = period === 'week' ? weekRange(week) : monthRange(date)
  const title =
    period === 'week' ? formatRange(range) : formatDate(date, 'MMMM yyyy')
  useEffect(
    () =>
      justSavedDay.subscribe(() => {
        const saved = justSavedDay.get()?.date
        if (saved && weekOf(saved) !== week) turnTo(saved)
      }),
    [week],
  )
  const isPresent =
    period === 'shoot' || (today >= range.from && today <= range.to)
  const month = period === 'month' ? range : undefined
  const refresh = (): Promise<void> => queries.invalidateQueries()

  function openWeek(dateInWeek: string): void {
    turnTo(dateInWeek)
    setPeriod('week')
  }

  return (
    <Page
      title="Hours"
      scroll={period !== 'week'}
      onRefresh={refresh}
      footer={<LogDayButton period={period} range={range} today={today} />}
      actions={
        <>
          {!isPresent && (
            <Button
              label="Today"
              kind="quiet"
              onPress={() => turnTo(undefined)}
            />
          )}
          {period !== 'shoot' && (
            <IconButton
              icon="share-outline"
              label="Share timesheet"
              disabled={isPreparing}
              onPress={() => share(range, title)}
            />
          )}
        </>
      }
      pinned={
        <>
          <Segments
            label="Period"
            choices={PERIODS}
            value={period}
            onChange={setPeriod}
          />
          {period !== 'shoot' && (
            <PeriodStepper
              title={title}
              unit={period}
              onStep={(steps) =>
                turnTo(
                  period === 'week'
                    ? shiftDate(date, 7 * steps)
                    : shiftMonths(date, steps),
                )
              }
            />
          )}
          {isPreparing && <Preparing />}
        </>
      }
    >
      {period === 'week' ? (
        <WeekView week={week} today={today} onRefresh={refresh} />
      ) : (
        <PeriodTotals
          month={month}
          today={today}
          onOpenWeek={openWeek}
          onShare={({ shootId, shootName }) =>
            void share(
              { ...month, shootId },
              `${shootName}, ${month ? title : 'whole shoot'}`,
            )
          }
        />
      )}
    </Page>
  )
}
