import { withMeasurement } from '@film-crew/domain/warehouse/measuring-run'
import type { Item } from '@film-crew/domain/warehouse/item-schemas'

import { useQueued } from '@/lib/queue/use-queue.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'

export type GearEntry = QueueEntry<
  'item.status' | 'measurement.save' | 'fault.create'
>

export function useGearEntries(): GearEntry[] {
  return useQueued('item.status', 'measurement.save', 'fault.create')
}

export function entriesAbout(entries: GearEntry[], id: string): GearEntry[] {
  return entries.filter(
    ({ type, payload }) =>
      (type === 'fault.create' ? payload.targetId : payload.itemId) === id,
  )
}

/** The item as it will be once the user's own entries have arrived. */
export function withEntries(item: Item, entries: GearEntry[]): Item {
  return entriesAbout(entries, item.id).reduce<Item>((shown, entry) => {
    if (entry.state === 'failed') return shown
    if (entry.type === 'measurement.save')
      return withMeasurement(shown, entry.payload)
    if (entry.type === 'fault.create')
      return { ...shown, status: entry.payload.itemStatus ?? 'damaged' }
    const { status } = entry.payload
    const holderName = status === 'available' ? null : shown.holderName
    return { ...shown, status, holderName }
  }, item)
}
