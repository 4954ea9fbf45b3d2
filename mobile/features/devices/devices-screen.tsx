import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import type { Device } from '@film-crew/domain/warehouse/device-schemas'

import { ListRow } from '@/components/data/list-row.tsx'
import { NothingHere } from '@/components/data/nothing-here.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { countsAsState } from '@/lib/queue/entry-states.ts'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import { DEVICE_STATUS_LOOKS, DEVICE_TYPE_LOOKS } from './device-looks.ts'
import { useDevices } from './use-devices.ts'

const register = (): void => router.push('/tech/register')

function DeviceRow({ device }: { device: Shown<Device> }): ReactNode {
  const { icon, label } = DEVICE_TYPE_LOOKS[device.type]
  return (
    <ListRow
      title={device.name}
      detail={`${label} · ${device.code}`}
      leading={
        <View className="size-11 items-center justify-center rounded-control bg-accent-tint">
          <Icon name={icon} ink="accent" size={22} />
        </View>
      }
      tags={
        <>
          <StatusTag {...DEVICE_STATUS_LOOKS[device.status]} />
          {device.holderName ? (
            <StatusTag
              icon="hand-left-outline"
              tone="neutral"
              label={device.holderName}
            />
          ) : null}
          {device.waiting && <StatusTag {...WAITING_LOOK} />}
        </>
      }
      onPress={() => router.push(`/tech/${device.id}`)}
    />
  )
}

export function DevicesScreen(): ReactNode {
  const { reading, devices, entries } = useDevices()
  const notInList = entries.filter(
    (entry) => !countsAsState(entry) || !reading.data,
  )
  return (
    <Page
      title="Devices"
      add={{ label: 'Register a device', onPress: register }}
      onRefresh={reading.reload}
    >
      <QueuedRows entries={notInList} />
      <WhenRead reading={reading}>
        {() =>
          devices.length === 0 ? (
            <NothingHere icon="laptop-outline" message="No devices yet.">
              <Button
                label="Register the first"
                kind="quiet"
                onPress={register}
              />
            </NothingHere>
          ) : (
            <View>
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </View>
          )
        }
      </WhenRead>
    </Page>
  )
}
