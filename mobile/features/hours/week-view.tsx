import { router } from 'expo-router'
import { Fragment } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { datesOfWeek, shiftDate, spellDay } from '@film-crew/domain/calendar'
import { spellShift, totalsByShoot } from '@film-crew/domain/hours/figures'

import { ListRow } from '@/components/data/list-row.tsx'
import { NothingHere } from '@/components/data/nothing-here.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Card, Section } from '@/components/layout/section.tsx'
import { axisFor } from '@/lib/hours/clock-axis.ts'
import { shootKey } from '@/lib/hours/logged-days.ts'
import { PeriodFigures, tallyOfDays } from './day-figures.tsx'
import { ClockAxis, DayRow, FreeDayRow } from './day-row.tsx'
import { NO_DAYS, ShootTotals } from './shoot-totals.tsx'
import { useDayEntries, useWeekDays } from './use-logged-days.ts'

export function WeekView({
  week,
  today,
}: {
  week: string
  today: string
}): ReactNode {
  const { reading, days } = useWeekDays(week)
  // Waiting saves show as days; what has no day to show it stands on top.
  const apart = useDayEntries().filter(
    ({ state, type }) => state === 'failed' || type === 'workday.delete',
  )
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
    <>
      <WhenRead reading={reading}>
        {() =>
          days.length === 0 ? (
            <NothingHere icon="time-outline" message={NO_DAYS} />
          ) : (
            <Card tinted>
              <PeriodFigures tallies={tallyOfDays(days)} />
            </Card>
          )
        }
      </WhenRead>
      <QueuedRows entries={apart} />
      <View>
        {days.length > 0 && <ClockAxis axis={axis} />}
        {datesOfWeek(week).map((date) => {
          const logged = days.filter((day) => day.date === date)
          // Offline, a date with no row may well be logged.
          const isFree =
            logged.length === 0 &&
            reading.data !== undefined &&
            date <= shiftDate(today, 1)
          return (
            <Fragment key={date}>
              {logged.map((day) => (
                <DayRow key={day.id} day={day} axis={axis} today={today} />
              ))}
              {isFree && <FreeDayRow date={date} today={today} />}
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
                title={`${spellDay(day.date)}, ${spellShift(day)}`}
                detail={day.shootName}
                onPress={() => router.push(`/hours/history?id=${day.id}`)}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  )
}
