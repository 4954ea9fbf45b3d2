import { router, useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { explainNoHandover } from '@film-crew/domain/warehouse/device-schemas'
import type { Device } from '@film-crew/domain/warehouse/device-schemas'

import { FactRow } from '@/components/data/list-row.tsx'
import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Notice } from '@/components/data/notice.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { announceProblem, askToConfirm } from '@/lib/prompts.ts'
import { explainSaveError } from '@/lib/queue/use-entry-form.ts'
import { useQueued } from '@/lib/queue/use-queue.ts'
import { useSignedIn } from '@/lib/session/use-session.ts'
import { useRead } from '@/lib/use-read.ts'
import { OpenFaults, openReportForm } from '../inventory/open-faults.tsx'
import { DEVICE_STATUS_LOOKS, DEVICE_TYPE_LOOKS } from './device-looks.ts'
import { deviceIdOf, useDevices } from './use-devices.ts'

function HandoverButtons({ device }: { device: Device }): ReactNode {
  const { outbox } = useSignedIn()
  const { id: deviceId, name, code } = device
  const about = `${name} (${code})`
  const obstacle = explainNoHandover(device)

  async function recover(title: string, message: string): Promise<void> {
    if (!(await askToConfirm({ title, message, label: 'Recover it' }))) return
    await outbox
      .add({ type: 'device.recover', payload: { deviceId }, about })
      .catch((error) => announceProblem(explainSaveError(error)))
  }

  async function handOver(): Promise<void> {
    if (obstacle) await recover('Already assigned', obstacle)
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
  const faults = useRead('deviceFaults', { id }).data?.openFaults ?? []
  const own = [
    ...entries.filter((one) => deviceIdOf(one) === id),
    ...useQueued('fault.create').filter(
      ({ payload }) => payload.targetId === id,
    ),
  ]
  return (
    <Page
      title={device?.name ?? 'Device'}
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
      <OpenFaults faults={faults} />
      {device && (
        <Button
          label="Report a fault"
          icon="warning-outline"
          kind="secondary"
          onPress={() => openReportForm('/report', 'device', device)}
        />
      )}
    </Page>
  )
}
