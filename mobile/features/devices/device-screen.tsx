import { router, useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { baseOf } from '@film-crew/domain/corrections'
import {
  DEVICE_RECORD,
  explainNoHandover,
} from '@film-crew/domain/warehouse/device-schemas'
import type { Device } from '@film-crew/domain/warehouse/device-schemas'

import { FactRow } from '@/components/data/list-row.tsx'
import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Notice } from '@/components/data/notice.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button, IconButton } from '@/components/ui/button.tsx'
import { askToConfirm } from '@/lib/prompts.ts'
import { useQueued } from '@/hooks/use-queue.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { useRead } from '@/hooks/use-read.ts'
import { deviceIdOf } from '@/lib/warehouse/device-entries.ts'
import { nameAndCode } from '@/lib/warehouse/item-entries.ts'
import { saveOrAnnounce } from '@/lib/queue/save-entry.ts'
import { FaultSection, openReportForm } from '../faults/fault-section.tsx'
import { DEVICE_STATUS_LOOKS, DEVICE_TYPE_LOOKS } from './device-looks.ts'
import { useDevices } from './use-devices.ts'

/** Asks, then queues a change of holder that counts only if the device is still as it is shown. */
function useHolderChange(): (
  type: 'device.recover' | 'device.lose',
  device: Device,
  question: { title: string; message: string; label: string },
) => Promise<void> {
  const { outbox } = useSignedIn()
  return async (type, device, question) => {
    if (!(await askToConfirm(question))) return
    const payload = { deviceId: device.id, base: baseOf(DEVICE_RECORD, device) }
    await saveOrAnnounce(outbox, { type, payload, about: nameAndCode(device) })
  }
}

function HandoverButtons({ device }: { device: Device }): ReactNode {
  const changeHolder = useHolderChange()
  const deviceId = device.id
  const about = nameAndCode(device)
  const obstacle = explainNoHandover(device)
  const recover = (title: string, message: string): Promise<void> =>
    changeHolder('device.recover', device, {
      title,
      message,
      label: 'Recover it',
    })

  async function handOver(): Promise<void> {
    if (obstacle)
      await recover(
        device.status === 'lost' ? 'Marked as lost' : 'Already assigned',
        obstacle,
      )
    else
      router.push({ pathname: '/tech/hand-over', params: { deviceId, about } })
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label="Hand over"
        kind={obstacle ? 'secondary' : 'primary'}
        className="grow"
        onPress={handOver}
      />
      {obstacle ? (
        <Button
          label="Recover"
          className="grow"
          onPress={() => recover('Back in stock?', about)}
        />
      ) : null}
    </View>
  )
}

function DeviceFacts({ device }: { device: Device }): ReactNode {
  const { type, serial, code, status, holderName } = device
  return (
    <View className="gap-2">
      <Notice
        {...DEVICE_STATUS_LOOKS[status]}
        detail={holderName ? `With ${holderName}` : undefined}
      />
      <View>
        <FactRow label="Type" value={DEVICE_TYPE_LOOKS[type].label} />
        {serial ? <FactRow label="Serial" value={serial} /> : null}
        <FactRow label="Code" value={code} />
      </View>
    </View>
  )
}

export function DeviceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { reading, devices, entries } = useDevices()
  const device = devices.find((one) => one.id === id)
  const faults = useRead('deviceFaults', { id }).data
  const changeHolder = useHolderChange()
  const own = [
    ...entries.filter((one) => deviceIdOf(one) === id),
    ...useQueued('fault.create').filter(
      ({ payload }) => payload.targetId === id,
    ),
  ]
  return (
    <Page
      title={device?.name ?? 'Device'}
      actions={
        device && (
          <IconButton
            icon="create-outline"
            label="Correct details"
            onPress={() => router.push(`/tech/register?deviceId=${id}`)}
          />
        )
      }
      onRefresh={reading.reload}
      footer={device && <HandoverButtons device={device} />}
    >
      <WhenRead reading={reading}>
        {() =>
          device ? (
            <DeviceFacts device={device} />
          ) : (
            <NothingHere
              icon="help-circle-outline"
              message="Device not found"
            />
          )
        }
      </WhenRead>
      <QueuedRows entries={own} />
      <FaultSection title="Open faults" faults={faults?.openFaults} />
      {device && (
        <View className="gap-3">
          <Button
            label="Report a fault"
            icon="warning-outline"
            kind="secondary"
            onPress={() => openReportForm('/report', 'device', device)}
          />
          {device.status !== 'lost' && (
            <Button
              label="Mark as lost"
              icon={DEVICE_STATUS_LOOKS.lost.icon}
              kind="secondary"
              onPress={() =>
                changeHolder('device.lose', device, {
                  title: 'Mark as lost?',
                  message: nameAndCode(device),
                  label: 'Confirm',
                })
              }
            />
          )}
        </View>
      )}
      <FaultSection title="Closed faults" faults={faults?.closedFaults} />
    </Page>
  )
}
