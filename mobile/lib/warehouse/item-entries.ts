import { baseOf } from '@film-crew/domain/corrections'
import { ITEM_RECORD } from '@film-crew/domain/warehouse/item-schemas'
import {
  withFaultReport,
  withKitStatuses,
  withStatus,
} from '@film-crew/domain/warehouse/item-status'
import { withMeasurement } from '@film-crew/domain/warehouse/measuring-run'
import type {
  Item,
  ItemStatus,
  Piece,
} from '@film-crew/domain/warehouse/item-schemas'

import { applyEntries } from '../queue/apply-entries.ts'
import type { EntryEffects, Shown } from '../queue/apply-entries.ts'
import type { NewEntry, QueueEntry } from '../queue/queue-entry.ts'

export const ITEM_OPS = [
  'item.status',
  'measurement.save',
  'fault.create',
] as const
export type ItemEntry = QueueEntry<(typeof ITEM_OPS)[number]>

export function itemIdOf({
  type,
  payload,
}: ItemEntry): string | null | undefined {
  return type === 'fault.create' ? payload.targetId : payload.itemId
}

/** How a question or the queue names an item or a device. */
export function nameAndCode({
  name,
  code,
}: Pick<Piece, 'name' | 'code'>): string {
  return `${name} (${code})`
}

function measurementEffects<TPiece extends Piece>(): EntryEffects<TPiece> {
  return {
    'measurement.save': {
      idOf: ({ itemId }) => itemId,
      apply: (piece, { payload }) => piece && withMeasurement(piece, payload),
    },
  }
}

export function piecesWithEntries(
  pieces: readonly Piece[],
  entries: readonly QueueEntry[],
): Shown<Piece>[] {
  return applyEntries(pieces, entries, measurementEffects())
}

export function itemsWithEntries(
  items: readonly Item[],
  entries: readonly QueueEntry[],
  user: { id: string; name: string },
): Shown<Item>[] {
  const effects: EntryEffects<Item> = {
    ...measurementEffects<Item>(),
    'item.status': {
      idOf: ({ itemId }) => itemId,
      apply: (item, { payload }) =>
        item && withStatus(item, payload.status, user),
    },
    'fault.create': {
      idOf: ({ targetId }) => targetId,
      apply: (item, { payload }) => item && withFaultReport(item, payload),
    },
  }
  // One at a time, since an entry about a piece is judged by what its kit reads by then.
  return entries.reduce<Shown<Item>[]>(
    (shown, entry) => withKitStatuses(applyEntries(shown, [entry], effects)),
    [...items],
  )
}

export function statusEntry(item: Item, status: ItemStatus): NewEntry {
  const base = baseOf(ITEM_RECORD, item)
  // With no signal the status is hidden. Picking the remembered one must not count as leaving it alone.
  if (status === item.status) base.status = null
  return {
    type: 'item.status',
    payload: { itemId: item.id, status, base },
    about: nameAndCode(item),
  }
}
