import {
  IN_STOCK,
  LOST,
  assignedTo,
} from '@film-crew/domain/warehouse/device-schemas'
import type { Device } from '@film-crew/domain/warehouse/device-schemas'

import { applyEntries } from '../queue/apply-entries.ts'
import type { Shown } from '../queue/apply-entries.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'

export const DEVICE_OPS = [
  'device.register',
  'device.assign',
  'device.recover',
  'device.lose',
] as const
export type DeviceEntry = QueueEntry<(typeof DEVICE_OPS)[number]>

export function deviceIdOf({ type, payload }: DeviceEntry): string {
  return type === 'device.register' ? payload.id : payload.deviceId
}

const idOf = ({ deviceId }: { deviceId: string }): string => deviceId

/** `holders` are the people and shoots, for their names. */
export function devicesWithEntries(
  devices: readonly Device[],
  entries: readonly QueueEntry[],
  holders: readonly { id: string; name: string }[],
): Shown<Device>[] {
  return applyEntries<Device>(devices, entries, {
    'device.register': {
      idOf: ({ id }) => id,
      apply: (device, { payload: { base: _base, ...details } }) => ({
        ...IN_STOCK,
        holderName: null,
        ...device,
        ...details,
      }),
    },
    'device.assign': {
      idOf,
      apply: (device, { payload }) => {
        if (device?.status !== 'in_stock') return device
        const holderId = payload.userId ?? payload.shootId
        const holderName =
          holders.find(({ id }) => id === holderId)?.name ?? 'someone'
        return { ...device, ...assignedTo(payload), holderName }
      },
    },
    'device.recover': {
      idOf,
      apply: (device) => device && { ...device, ...IN_STOCK, holderName: null },
    },
    'device.lose': {
      idOf,
      apply: (device) => device && { ...device, ...LOST, holderName: null },
    },
  })
}
