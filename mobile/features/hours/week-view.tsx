import { router } from 'expo-router'
import { Fragment } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import {
  datesOfWeek,
  shiftDate,
  formatDay,
  weekRange,
} from '@film-crew/domain/calendar'
import {
  countDates,
  formatShift,
  totalsByShoot,
} from '@film-crew/domain/hours/figures'
import { isClosed } from '@film-crew/domain/periods/period'

import { ListRow } from '@/components/data/list-row.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { PageScroll } from '@/components/layout/page.tsx'
import { Card, Section } from '@/components/layout/section.tsx'
import { axisFor } from '@/lib/hours/clock-axis.ts'
import { shootKey } from '@/lib/hours/logged-days.ts'
import { requestsToShow } from '@/lib/hours/shown-requests.ts'
import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { countsAsState } from '@/lib/queue/entry-states.ts'
import { PeriodFigures } from './day-figures.tsx'
import { ClockAxis, DayRow, FreeDayRow, formatChangedBy } from './day-row.tsx'
import { NoDays } from './no-days.tsx'
import { RequestRows } from './request-rows.tsx'
import { ShootTotals } from './shoot-totals.tsx'
import { useDayEntries, useWeekDays } from './use-logged-days.ts'

export function WeekView({
  week,
  today,
  onRefresh,
}: {
  week: string
  today: string
  onRefresh: () => Promise<unknown>
}): ReactNode {
  const { reading, days } = useWeekDays(week)
  // Waiting saves show as days; what has no day to show it stands on top.
  const apart = useDayEntries().filter(
    (entry) => !countsAsState(entry) || entry.type === 'workday.delete',
  )
  const asking = useQueued('request.create')
  const requests = useRead('myRequests', {}).data?.requests ?? []
  const axis = axisFor(days)
  const deleted = reading.data?.deleted ?? []
  const totals = totalsByShoot(
    days.map(({ date, shoot, workedMinutes, overtimeMinutes = 0 }) => ({
      date,
      shootId: shootKey(shoot),
      shootName: shoot.name,
      workedMinutes,
      overtimeMinutes,
    })),
  )

  return (
    <PageScroll onRefresh={onRefresh} stickyIndex={1}>
      <View className="gap-4">
        <WhenRead reading={reading}>
          {() =>
            days.length === 0 ? (
              <NoDays period="week" />
            ) : (
              <Card tinted>
                <PeriodFigures rows={days} dayCount={countDates(days)} />
              </Card>
            )
          }
        </WhenRead>
        <QueuedRows entries={[...apart, ...asking]} />
        <RequestRows
          requests={requestsToShow(requests, weekRange(week), today)}
        />
      </View>
      <View>{days.length > 0 && <ClockAxis axis={axis} />}</View>
      <View className="-mt-6">
        {datesOfWeek(week).map((date) => {
          const logged = days.filter((day) => day.date === date)
          // Offline, a date with no row may well be logged.
          const isFree =
            logged.length === 0 &&
            reading.data !== undefined &&
            date <= shiftDate(today, 1)
          const marks = {
            today,
            isClosed: isClosed(date, reading.data?.closedThrough),
          }
          return (
            <Fragment key={date}>
              {logged.map((day) => (
                <DayRow key={day.id} day={day} axis={axis} {...marks} />
              ))}
              {isFree && <FreeDayRow date={date} {...marks} />}
            </Fragment>
          )
        })}
      </View>
      {reading.data && <ShootTotals totals={totals} />}
      {deleted.length > 0 && (
        <Section title="Deleted" icon="trash-outline">
          <View>
            {deleted.map((day) => (
              <ListRow
                key={day.id}
                title={`${formatDay(day.date)}, ${formatShift(day)}`}
                detail={
                  day.changedBy
                    ? `${day.shootName} · ${formatChangedBy('Deleted', day.changedBy)}`
                    : day.shootName
                }
                onPress={() => router.push(`/hours/history?id=${day.id}`)}
              />
            ))}
          </View>
        </Section>
      )}
    </PageScroll>
  )
}
