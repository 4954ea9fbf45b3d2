import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { FlatList, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ReactNode } from 'react'

import { warningsOn } from '@film-crew/domain/fleet/documents'
import { foldPlate } from '@film-crew/domain/codes/plate'
import { foldText } from '@film-crew/domain/text'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button, IconButton } from '@/components/ui/button.tsx'
import { TextBox } from '@/components/ui/text-field.tsx'
import { entriesAbout, fleetEntries } from '@/lib/fleet/vehicle-entries.ts'
import { countsAsState, isWaiting } from '@/lib/queue/entry-states.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { useRead } from '@/hooks/use-read.ts'
import { FilterChips } from './filter-chips.tsx'
import { openFleetForm, openVehicleReport } from './fleet-routes.ts'
import { usePullToRefresh } from './use-pull-to-refresh.ts'
import { VehicleRow } from './vehicle-row.tsx'

const SEARCH_FROM = 8

const VIEWS = {
  all: { label: 'All', holds: ({ retired }) => !retired },
  available: {
    label: 'Available',
    holds: ({ retired, status }) => !retired && status === 'available',
  },
  expired: {
    label: 'Expired',
    holds: (vehicle, today) =>
      !vehicle.retired && warningsOn(today, vehicle)[0]?.state === 'expired',
  },
  retired: { label: 'Retired', holds: ({ retired }) => retired },
} satisfies Record<
  string,
  { label: string; holds: (vehicle: Vehicle, today: string) => boolean }
>

function matchesSearch(vehicle: Vehicle, search: string): boolean {
  const { plate, model, type, code, trip } = vehicle
  const text = foldText([model, type, code, trip?.driverName].join(' '))
  return foldText(search)
    .split(' ')
    .every(
      (word) =>
        text.includes(word) ||
        foldText(foldPlate(plate)).includes(foldText(foldPlate(word))),
    )
}

/** What can still be entered with no signal.  */
function OfflineActions(): ReactNode {
  const actions = [
    ['Report fault', 'warning-outline', () => openVehicleReport('/report')],
    ['Log mileage', 'speedometer-outline', () => openFleetForm('mileage')],
    ['Add event', 'construct-outline', () => openFleetForm('event')],
    ['Take vehicle', 'key-outline', () => openFleetForm('take')],
    ['Return vehicle', 'flag-outline', () => openFleetForm('return')],
  ] as const
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(([label, icon, open]) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          kind="secondary"
          className="grow"
          onPress={open}
        />
      ))}
    </View>
  )
}

export function FleetScreen(): ReactNode {
  const { show } = useLocalSearchParams<{ show?: string }>()
  const { userId } = useSignedIn().stored
  const reading = useRead('vehicles', {}, { forPicker: true })
  const entries = fleetEntries(useQueueContents().entries)
  const refresh = usePullToRefresh()
  const { bottom } = useSafeAreaInsets()
  const [search, setSearch] = useState('')
  const { vehicles = [], today = '' } = reading.data ?? {}

  const views = Object.entries(VIEWS)
    .map(([value, { label, holds }]) => {
      const held = vehicles.filter((vehicle) => holds(vehicle, today))
      return { value, label: `${label} ${held.length}`, held }
    })
    .filter(({ value, held }) => value === 'all' || held.length > 0)
  const view = views.find(({ value }) => value === show) ?? views[0]
  const isMine = (vehicle: Vehicle): number =>
    Number(vehicle.currentDriverId === userId)
  const listed = (view?.held ?? [])
    .filter((vehicle) => matchesSearch(vehicle, search))
    .sort((one, other) => isMine(other) - isMine(one))
  const onRows = new Set(
    vehicles.flatMap((vehicle) => entriesAbout(entries, vehicle)),
  )

  return (
    <Page
      title="Fleet"
      scroll={false}
      actions={
        <IconButton
          icon="calendar-outline"
          label="Booking calendar"
          onPress={() => router.push('/fleet/calendar')}
        />
      }
      add={{ label: 'Add vehicle', onPress: () => openFleetForm('edit') }}
      pinned={
        (vehicles.length >= SEARCH_FROM || search !== '') && (
          <TextBox
            label="Search the fleet"
            placeholder="Plate, model or driver"
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
          />
        )
      }
    >
      {views.length > 1 && (
        <FilterChips
          label="Show"
          choices={views}
          value={view?.value}
          onChange={(value) => router.setParams({ show: value })}
        />
      )}
      <FlatList
        // Mounted anew once it has rows: on the web, one that began empty waits for idle time to draw more.
        key={String(listed.length > 0)}
        {...refresh}
        data={listed}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: 16,
          paddingBottom: bottom + 24,
        }}
        ListHeaderComponent={
          <QueuedRows
            entries={entries.filter(
              (entry) => !countsAsState(entry) || !onRows.has(entry),
            )}
          />
        }
        renderItem={({ item }) => (
          <VehicleRow
            vehicle={item}
            today={today}
            waiting={entriesAbout(entries, item).some(isWaiting)}
          />
        )}
        ListEmptyComponent={
          <View className="gap-4 pt-4">
            <WhenRead reading={reading}>
              {() =>
                search ? (
                  <NothingHere icon="search-outline" message="No matches." />
                ) : (
                  <NothingHere icon="bus-outline" message="No vehicles yet.">
                    <Button
                      label="Add the first vehicle"
                      kind="quiet"
                      onPress={() => openFleetForm('edit')}
                    />
                  </NothingHere>
                )
              }
            </WhenRead>
            {!reading.data && !reading.refusal && <OfflineActions />}
          </View>
        }
      />
    </Page>
  )
}
