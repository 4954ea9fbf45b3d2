import { router, useLocalSearchParams } from 'expo-router'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import {
  formatRange,
  localDateOf,
  shiftWeek,
  weekOf,
  weekRange,
} from '@film-crew/domain/calendar'
import { counted } from '@film-crew/domain/text'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { OfficePage } from '@/components/layout/office-page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { PeriodStepper } from '@/components/ui/stepper.tsx'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import {
  readWeekParam,
  totalsOf,
  weekRows,
  withWaitingDays,
} from '@/lib/calls/crew-week.ts'
import { countsAsState } from '@/lib/queue/entry-states.ts'
import type { CrewFilter } from '@/lib/calls/crew-week.ts'
import { useDayOverlay } from '../../hours/use-logged-days.ts'
import { WeekSummary } from './week-summary.tsx'
import { WeekTable } from './week-table.tsx'

export function CrewWeekScreen(): ReactNode {
  const isWide = useIsWide()
  const params = useLocalSearchParams<{ week?: string }>()
  const chosenWeek = readWeekParam(params.week)
  const [filter, setFilter] = useState<CrewFilter>({})
  const reading = useRead('crewWeek', { week: chosenWeek })
  const entries = useQueued('workday.save', 'workday.delete')
  const overlay = useDayOverlay()
  const { data } = reading
  const crewWeek = useMemo(() => {
    if (!data || entries.length === 0) return data
    const people = data.people.map((one) => ({
      ...one,
      days: withWaitingDays(data.week, one.days, overlay(one.id, one.days)),
    }))
    return { ...data, people }
  }, [data, entries.length, overlay])
  const thisWeek = weekOf(crewWeek?.today ?? localDateOf(new Date()))
  const week = chosenWeek ?? thisWeek
  const rows = useMemo(
    () => (crewWeek ? weekRows(crewWeek, filter) : []),
    [crewWeek, filter],
  )
  const totals = totalsOf(rows)
  const stuck = entries.filter((entry) => !data || !countsAsState(entry))

  const stepper = (
    <PeriodStepper
      unit="week"
      title={formatRange(weekRange(week))}
      subtitle={
        week === thisWeek ? 'This week' : `Week ${Number(week.slice(-2))}`
      }
      onStep={(steps) => router.setParams({ week: shiftWeek(week, steps) })}
    />
  )
  const missingButton = totals.missingCount > 0 && (
    <Button
      icon="alert-circle-outline"
      label={counted(totals.missingCount, 'missing day')}
      onPress={() =>
        router.push({
          pathname: '/admin/week/missing',
          params: { ...weekRange(week), ...filter },
        })
      }
    />
  )

  return (
    <OfficePage
      title="Week"
      scroll={false}
      actions={
        isWide && (
          <View className="mr-2 flex-row items-center gap-4">
            {missingButton}
            <View className="w-80">{stepper}</View>
          </View>
        )
      }
      footer={
        !isWide && (
          <>
            {missingButton}
            {stepper}
          </>
        )
      }
    >
      {crewWeek ? (
        <WeekTable
          key={crewWeek.week}
          week={crewWeek.week}
          today={crewWeek.today}
          rows={rows}
          onRefresh={reading.reload}
          header={
            <View className="gap-4 px-4 pt-1 pb-3">
              <WeekSummary
                {...{ crewWeek, totals, filter }}
                onFilter={setFilter}
              />
              <QueuedRows entries={stuck} />
              {rows.length === 0 && (
                <NothingHere
                  icon="people-outline"
                  message={
                    crewWeek.people.length > 0
                      ? 'Nobody matches these filters in this week.'
                      : 'Nobody may log hours yet. Add them in People.'
                  }
                />
              )}
            </View>
          }
        />
      ) : (
        <View className="gap-4 p-4">
          <WhenRead reading={reading} />
          <QueuedRows entries={stuck} />
        </View>
      )}
    </OfficePage>
  )
}
