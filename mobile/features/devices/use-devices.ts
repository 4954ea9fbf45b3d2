import type { Device } from '@film-crew/domain/warehouse/device-schemas'

import { useQueued } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import {
  DEVICE_OPS,
  devicesWithEntries,
} from '@/lib/warehouse/device-entries.ts'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import type { Reading } from '@/hooks/use-read.ts'
import type { DeviceEntry } from '@/lib/warehouse/device-entries.ts'

/** The devices as last read, waiting entries included. */
export function useDevices(): {
  reading: Reading<unknown>
  devices: Shown<Device>[]
  entries: DeviceEntry[]
} {
  const reading = useRead('devices', {}, { forPicker: true })
  const people = useRead('people', {}, { forPicker: true }).remembered?.people
  const shoots = useRead('shoots', {}, { forPicker: true }).remembered?.shoots
  const entries = useQueued(...DEVICE_OPS)
  const devices = devicesWithEntries(
    reading.remembered?.devices ?? [],
    entries,
    [...(people ?? []), ...(shoots ?? [])],
  )
  return { reading, devices, entries }
}
