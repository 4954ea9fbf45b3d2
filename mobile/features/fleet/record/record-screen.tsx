import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { Platform, Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { Page } from '@/components/layout/page.tsx'
import { IconButton } from '@/components/ui/button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { entriesAbout } from '@/lib/fleet/vehicle-entries.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { openFleetForm, openVehicleReport } from '../fleet-routes.ts'
import { RecordContext } from './record-context.ts'
import { RecordStatus } from './record-status.tsx'
import { RECORD_TABS, RecordTabBar } from './record-tab-bar.tsx'

/** Browsers keep the other tabs in the page, where they would show through and take the keyboard's focus. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isShown = useIsFocused() || Platform.OS !== 'web'
  return (
    <View style={{ flex: 1, display: isShown ? 'flex' : 'none' }}>
      {children}
    </View>
  )
}

function QuickActions({
  id,
  plate,
  hasOdometer = true,
}: {
  id: string
  plate?: string
  hasOdometer?: boolean
}): ReactNode {
  const target = { targetId: id, name: plate ?? '' }
  const actions = [
    [
      'Report fault',
      'warning-outline',
      () => openVehicleReport('/report', target),
    ],
    hasOdometer &&
      ([
        'Log mileage',
        'speedometer-outline',
        () => openFleetForm('mileage', { vehicleId: id }),
      ] as const),
    [
      'Add event',
      'construct-outline',
      () => openFleetForm('event', { vehicleId: id }),
    ],
    [
      'Add photo',
      'camera-outline',
      () => openVehicleReport('/report/photo', target),
    ],
  ] as const
  return (
    <View className="-my-2 flex-row">
      {actions
        .filter((action) => action !== false)
        .map(([label, icon, open]) => (
          <Pressable
            key={label}
            role="button"
            onPress={open}
            className="min-h-13 flex-1 items-center justify-center gap-0.5 active:opacity-60"
          >
            <Icon name={icon} ink="accent" size={22} />
            <Text
              kind="tag"
              ink="accent"
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {label}
            </Text>
          </Pressable>
        ))}
    </View>
  )
}

export function RecordScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const reading = useRead('vehicle', { id })
  // Home has the list in memory, so it is not fetched again for one vehicle.
  const fleet = useRead('vehicles', {}, { forPicker: true, enabled: false })
  const listed = fleet.remembered?.vehicles.find((one) => one.id === id)
  const known = reading.remembered?.vehicle ?? listed
  const entries = entriesAbout(useQueueContents().entries, {
    id,
    plate: known?.plate,
  })
  // The list's copy fills the header while the record loads, but not once it has failed to.
  const shown = reading.state === 'loading' ? listed : reading.data?.vehicle
  const exists = reading.state !== 'refused'

  return (
    <RecordContext value={{ id, reading, entries }}>
      <Page
        title={shown?.plate ?? 'Vehicle'}
        subtitle={shown?.model}
        scroll={false}
        actions={
          shown && (
            <IconButton
              icon="create-outline"
              label="Edit vehicle"
              onPress={() => openFleetForm('edit', { vehicleId: id })}
            />
          )
        }
        pinned={exists && <RecordStatus shown={shown} known={known} />}
        footer={
          exists && (
            <QuickActions
              id={id}
              plate={known?.plate}
              hasOdometer={known?.hasOdometer}
            />
          )
        }
      >
        <Tabs
          backBehavior="none"
          screenLayout={({ children }) => <TabScene>{children}</TabScene>}
          screenOptions={{
            headerShown: false,
            tabBarPosition: 'top',
            sceneStyle: { backgroundColor: 'transparent' },
          }}
          tabBar={({ state, navigation }) => (
            <RecordTabBar
              selected={state.routes[state.index]?.name}
              onSelect={(name) => navigation.navigate(name, { id })}
            />
          )}
        >
          {RECORD_TABS.map(({ name }) => (
            <Tabs.Screen key={name} name={name} initialParams={{ id }} />
          ))}
        </Tabs>
      </Page>
    </RecordContext>
  )
}
