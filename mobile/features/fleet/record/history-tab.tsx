import { useState } from 'react'
import { FlatList, View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDate } from '@film-crew/domain/calendar'
import type {
  HistoryEntry,
  HistoryFilter,
} from '@film-crew/domain/fleet/history'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { Spinner, WhenRead } from '@/components/data/when-read.tsx'
import { CalendarField } from '@/components/ui/calendar-field.tsx'
import { Chip } from '@/components/ui/chip.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { Choice } from '@/components/ui/chip.tsx'
import { FaultRows } from '@/features/faults/fault-rows.tsx'
import { usePagedRead } from '@/hooks/use-read.ts'
import { historyAfter } from '@/lib/fleet/vehicle-entries.ts'
import { FilterChips } from '../filter-chips.tsx'
import { usePullToRefresh } from '../use-pull-to-refresh.ts'
import { DistanceChart } from './distance-chart.tsx'
import { DriversOnDate } from './drivers-on-date.tsx'
import { boundsOfDay, dayOf } from './entry-display.ts'
import { NextServices } from './next-services.tsx'
import { useOpenRecord } from './record-context.ts'
import { TimelineRow } from './timeline-row.tsx'

type Filter = HistoryFilter | 'all'

const FILTERS: Choice<Filter>[] = [
  { value: 'all', label: 'All' },
  { value: 'trip', label: 'Trips' },
  { value: 'service', label: 'Services' },
  { value: 'fine', label: 'Fines' },
  { value: 'fault', label: 'Faults' },
  { value: 'odometer', label: 'Mileage' },
  { value: 'booking', label: 'Bookings' },
  { value: 'document', label: 'Documents' },
  { value: 'photo', label: 'Photos' },
  { value: 'other', label: 'Other events' },
]

function Overview({ filter }: { filter: Filter }): ReactNode {
  const { id, reading } = useOpenRecord()
  const openFaults = reading.data?.openFaults ?? []
  return (
    <>
      {['all', 'fault'].includes(filter) && openFaults.length > 0 && (
        <View>
          <Text role="heading" aria-level={2} kind="label" ink="muted">
            Open faults
          </Text>
          <FaultRows faults={openFaults} />
        </View>
      )}
      {['all', 'service'].includes(filter) && reading.data && (
        <NextServices {...reading.data} />
      )}
      {['all', 'trip', 'odometer', 'service'].includes(filter) && (
        <DistanceChart id={id} />
      )}
    </>
  )
}

const shareDay = (entry: HistoryEntry, other?: HistoryEntry): boolean =>
  other !== undefined && dayOf(entry.at) === dayOf(other.at)

export function HistoryTab(): ReactNode {
  const { id, reading, entries } = useOpenRecord()
  const [filter, setFilter] = useState<Filter>('all')
  // Null while no date is being asked for.
  const [date, setDate] = useState<string | null>(null)
  const refresh = usePullToRefresh()
  const pages = usePagedRead('vehicleHistory', {
    id,
    kind: filter === 'all' ? undefined : filter,
    ...(date ? { date, ...boundsOfDay(date) } : {}),
  })
  // The record came with the first page, so the tab need not open on a spinner.
  const showsFirstPage = pages.state === 'loading' && filter === 'all' && !date
  const history = historyAfter(
    entries,
    (showsFirstPage
      ? reading.data?.history
      : pages.data?.flatMap((page) => page.history)) ?? [],
  )
  const plate = reading.remembered?.vehicle.plate ?? ''
  const noun =
    filter === 'all'
      ? 'history'
      : FILTERS.find(({ value }) => value === filter)?.label.toLowerCase()

  return (
    <View className="flex-1">
      <FilterChips
        label="Kind"
        choices={FILTERS}
        value={filter}
        onChange={setFilter}
      >
        <View>
          <Chip
            icon={date === null ? 'calendar-outline' : 'close'}
            label={date === null ? 'Date' : 'Clear date'}
            onPress={() => setDate(date === null ? '' : null)}
          />
        </View>
      </FilterChips>
      <FlatList
        key={`${filter} ${date === null ? history.length > 0 : 'dated'}`}
        {...refresh}
        tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
        data={history}
        keyExtractor={(entry) => entry.id}
        onEndReached={pages.loadMore}
        onEndReachedThreshold={2}
        windowSize={9}
        contentContainerStyle={{ padding: 16, paddingTop: 8 }}
        ListHeaderComponent={
          <View className="gap-4 pb-2">
            <QueuedRows entries={entries} />
            {date !== null && (
              <CalendarField
                label="Go to date"
                value={date}
                onChange={setDate}
              />
            )}
            {date ? <DriversOnDate id={id} date={date} /> : null}
            {date === null && <Overview filter={filter} />}
          </View>
        }
        renderItem={({ item, index }) => (
          <TimelineRow
            entry={item}
            vehicleId={id}
            plate={plate}
            startsDay={!shareDay(item, history[index - 1])}
            endsDay={!shareDay(item, history[index + 1])}
          />
        )}
        ListEmptyComponent={
          <WhenRead reading={pages}>
            {() => (
              <NothingHere
                icon="time-outline"
                message={`No ${noun} ${date ? `by ${formatDate(date)}` : 'yet'}.`}
              />
            )}
          </WhenRead>
        }
        ListFooterComponent={pages.data && pages.hasMore ? <Spinner /> : null}
      />
    </View>
  )
}
