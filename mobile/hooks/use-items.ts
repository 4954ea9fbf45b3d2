import { useMemo, useRef } from 'react'

import type { ReadReply } from '@film-crew/domain/reads'
import type { Item } from '@film-crew/domain/warehouse/item-schemas'

import { useQueued } from './use-queue.ts'
import { useSignedIn } from './use-session.ts'
import { useRead } from './use-read.ts'
import { ITEM_OPS, itemsWithEntries } from '@/lib/warehouse/item-entries.ts'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import type { Reading } from './use-read.ts'

/** The items as they will be once the user's waiting entries have arrived. */
export function useShownItems(items: readonly Item[]): Shown<Item>[] {
  const id = useSignedIn().stored.userId
  const name = useRead('me', {}).remembered?.user.name ?? 'You'
  const entries = useQueued(...ITEM_OPS)
  return useMemo(
    () => itemsWithEntries(items, entries, { id, name }),
    [items, entries, id, name],
  )
}

export interface ItemWithContents {
  reading: Reading<ReadReply<'item'>>
  item: Shown<Item> | undefined
  parent: Shown<Item> | undefined
  contents: Shown<Item>[]
}

/** An item as last read, waiting entries included. */
export function useItem(id: string | undefined): ItemWithContents {
  const reading = useRead('item', { id: id ?? '' }, { enabled: Boolean(id) })
  const record = reading.remembered
  const shown = useShownItems(
    useMemo(
      () =>
        record
          ? [record.item, ...record.contents].concat(record.parent ?? [])
          : [],
      [record],
    ),
  )
  const [item] = shown
  return {
    reading,
    item,
    parent: shown.find((one) => one.id === item?.parentId),
    contents: shown.filter(({ parentId }) => parentId === item?.id),
  }
}

/** The record as a form first had it, whatever is read later. */
export function useAsOpened<TRecord>(
  record: TRecord | undefined,
): TRecord | undefined {
  const opened = useRef(record)
  opened.current ??= record
  return opened.current
}
