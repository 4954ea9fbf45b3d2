import { clsx } from 'clsx'
import { useState } from 'react'
import { FlatList, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ReactNode } from 'react'

import {
  datesOfWeek,
  shiftWeek,
  formatDate,
  formatRange,
  weekOf,
  weekRange,
} from '@film-crew/domain/calendar'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { StatusTag } from '@/components/ui/status-tag.tsx'
import { PeriodStepper } from '@/components/ui/stepper.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useBookings } from './use-bookings.ts'
import { useKnownFleet } from '@/hooks/use-fleet.ts'
import { useQueued } from '@/hooks/use-queue.ts'
import { statusLook } from '../fleet-looks.ts'
import { openFleetForm } from '../fleet-routes.ts'
import { usePullToRefresh } from '../use-pull-to-refresh.ts'
import { WeekRow } from './week-row.tsx'

/** Narrow, so that seven cells stay wide enough for a thumb on a small phone. */
const SIDE_PADDING = 8

function DayHeadings({
  dates,
  today,
}: {
  dates: string[]
  today: string
}): ReactNode {
  return (
    <View
      aria-hidden
      className="flex-row gap-0.5 border-b border-hairline pb-2"
      style={{ paddingHorizontal: SIDE_PADDING }}
    >
      {dates.map((date) => (
        <View
          key={date}
          className={clsx(
            'flex-1 items-center rounded-control py-1',
            date === today && 'bg-primary',
          )}
        >
          <Text
            kind="caption"
            ink={date === today ? 'on-primary' : 'muted'}
            maxFontSizeMultiplier={1.3}
          >
            {formatDate(date, 'EEE')}
          </Text>
          <Text
            kind="label"
            ink={date === today ? 'on-primary' : 'ink'}
            maxFontSizeMultiplier={1.3}
          >
            {formatDate(date, 'd')}
          </Text>
        </View>
      ))}
    </View>
  )
}

export function CalendarScreen(): ReactNode {
  const { vehicles, today, loading } = useKnownFleet()
  const [weeksAhead, setWeeksAhead] = useState(0)
  const week = shiftWeek(weekOf(today), weeksAhead)
  const dates = datesOfWeek(week)
  const { reading, bookingsOf } = useBookings({ week })
  const entries = useQueued(
    'booking.create',
    'booking.workshop',
    'booking.cancel',
  )
  const refresh = usePullToRefresh()
  const { bottom } = useSafeAreaInsets()
  const rows = (reading.data ? (vehicles ?? []) : []).filter(
    ({ retired }) => !retired,
  )

  return (
    <Page
      title="Bookings"
      scroll={false}
      actions={
        weeksAhead !== 0 && (
          <Button
            label="This week"
            kind="quiet"
            onPress={() => setWeeksAhead(0)}
          />
        )
      }
      pinned={
        <PeriodStepper
          title={formatRange(weekRange(week))}
          unit="week"
          onStep={(steps) => setWeeksAhead(weeksAhead + steps)}
        />
      }
    >
      <DayHeadings dates={dates} today={today} />
      <FlatList
        key={String(rows.length > 0)}
        {...refresh}
        data={rows}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{
          paddingHorizontal: SIDE_PADDING,
          paddingBottom: bottom + 24,
        }}
        ListHeaderComponent={
          <View className="px-2">
            <QueuedRows
              entries={entries.filter(
                ({ failure }) => failure !== null || !reading.data,
              )}
            />
          </View>
        }
        renderItem={({ item: vehicle }) => (
          <View className="gap-2 pt-4">
            <Text kind="label" numberOfLines={1} className="px-2">
              {vehicle.plate}
              <Text kind="small" ink="muted">
                {`  ${vehicle.model}`}
              </Text>
            </Text>
            {vehicle.trip && (
              <View className="px-2">
                <StatusTag
                  {...statusLook(vehicle)}
                  label={`In use: ${vehicle.trip.driverName}`}
                />
              </View>
            )}
            <WeekRow
              vehicle={vehicle}
              dates={dates}
              today={today}
              bookings={bookingsOf(vehicle.id)}
            />
          </View>
        )}
        ListEmptyComponent={
          <View className="gap-4 px-2 pt-4">
            <WhenRead reading={reading}>
              {() =>
                !loading && (
                  <NothingHere
                    icon="bus-outline"
                    message="No vehicles to book yet."
                  />
                )
              }
            </WhenRead>
            {reading.state === 'offline' && vehicles && (
              <Button
                label="Book a vehicle"
                kind="secondary"
                onPress={() => openFleetForm('book')}
              />
            )}
          </View>
        }
      />
    </Page>
  )
}
