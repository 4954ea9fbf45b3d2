import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'

import {
  localDateOf,
  monthRange,
  shiftDate,
  shiftMonths,
  spellDate,
  spellRange,
  weekOf,
  weekRange,
} from '@film-crew/domain/calendar'

import { Page } from '@/components/layout/page.tsx'
import { Button, IconButton } from '@/components/ui/button.tsx'
import { Segments } from '@/components/ui/segments.tsx'
import { PeriodStepper } from '@/components/ui/stepper.tsx'
import { useSignedIn } from '@/lib/session/use-session.ts'
import { useNow } from '@/lib/use-now.ts'
import { PeriodTotals } from './shoot-totals.tsx'
import { justSavedDay } from './use-logged-days.ts'
import { useShareTimesheet } from './use-share-timesheet.ts'
import { WeekView } from './week-view.tsx'

const PERIODS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'shoot', label: 'Shoots' },
] as const

export function HoursScreen(): ReactNode {
  const { queries } = useSignedIn()
  const today = localDateOf(useNow())
  const [period, setPeriod] =
    useState<(typeof PERIODS)[number]['value']>('week')
  const [turnedTo, turnTo] = useState<string>()
  const share = useShareTimesheet()

  const date = turnedTo ?? today
  const week = weekOf(date)
  const range = period === 'week' ? weekRange(week) : monthRange(date)
  const title =
    period === 'week' ? spellRange(range) : spellDate(date, 'MMMM yyyy')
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

  return (
    <Page
      title="Hours"
      onRefresh={() => queries.invalidateQueries()}
      add={{
        label: 'Log a day',
        onPress: () =>
          router.push(
            isPresent || range.from > today
              ? '/hours/day?another=1'
              : `/hours/day?date=${range.from}`,
          ),
      }}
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
        </>
      }
    >
      {period === 'week' && <WeekView week={week} today={today} />}
      {period === 'month' && <PeriodTotals range={range} title={title} />}
      {period === 'shoot' && <PeriodTotals range={{}} title="whole shoot" />}
    </Page>
  )
}
