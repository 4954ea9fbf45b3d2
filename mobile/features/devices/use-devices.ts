import type { Device } from '@film-crew/domain/warehouse/device-schemas'

import { useQueued } from '@/lib/queue/use-queue.ts'
import { useRead } from '@/lib/use-read.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'
import type { Reading } from '@/lib/use-read.ts'

type DeviceEntry = QueueEntry<
  'device.register' | 'device.assign' | 'device.recover'
>

const IN_STOCK = {
  status: 'in_stock',
  assignedUserId: null,
  assignedShootId: null,
  holderName: null,
} as const

export function deviceIdOf({ type, payload }: DeviceEntry): string {
  return type === 'device.register' ? payload.id : payload.deviceId
}

/** The devices as last read, and as they will be once the user's own entries have arrived. */
export function useDevices(): {
  reading: Reading<unknown>
  devices: Device[]
  entries: DeviceEntry[]
} {
  const reading = useRead('devices', {}, { forPicker: true })
  const people = useRead('people', {}, { forPicker: true }).remembered?.people
  const shoots = useRead('shoots', {}, { forPicker: true }).remembered?.shoots
  const entries = useQueued(
    'device.register',
    'device.assign',
    'device.recover',
  )

  function after(entry: DeviceEntry, before?: Device): Device | undefined {
    if (entry.type === 'device.register')
      return { ...IN_STOCK, ...before, ...entry.payload }
    if (entry.type === 'device.recover')
      return before && { ...before, ...IN_STOCK }
    if (before?.status !== 'in_stock') return before
    const { userId = null, shootId = null } = entry.payload
    const holder = (userId ? people : shoots)?.find(
      ({ id }) => id === (userId ?? shootId),
    )
    return {
      ...before,
      status: 'assigned',
      assignedUserId: userId,
      assignedShootId: shootId,
      holderName: holder?.name ?? 'someone',
    }
  }

  const byId = new Map(
    reading.remembered?.devices.map((device) => [device.id, device]),
  )
  for (const entry of entries.filter(({ state }) => state !== 'failed')) {
    const device = after(entry, byId.get(deviceIdOf(entry)))
    if (device) byId.set(device.id, device)
  }
  return { reading, devices: [...byId.values()], entries }
}
