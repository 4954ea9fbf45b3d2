import { brokenRule, noSuch } from '@film-crew/domain/refusal'
import { piecesByParent, weightOf } from '@film-crew/domain/warehouse/weights'
import type { ReadQuery, ReadReply } from '@film-crew/domain/reads'
import type { Item } from '@film-crew/domain/warehouse/item-schemas'

import { findLabels } from '#/features/codes/code-service.ts'
import {
  findOpenFaultOfEach,
  listFaults,
} from '#/features/faults/fault-service.ts'
import { listPhotoIdsOfEach } from '#/features/photos/photo-service.ts'
import { onlyRow } from '#/db/database.ts'
import type { Scope } from '#/lib/company.ts'
import { followKits, requireItem } from './gear-service.ts'
import {
  lockItem,
  selectContents,
  selectItems,
  selectPiecesWithin,
} from './item-store.ts'
import type { StoredItem } from './item-store.ts'
import { searchCatalogue } from './search-service.ts'

/** Adds what is not in an item's own row: a group's weight, a kit's status, photos and an open fault. */
async function completeItems(
  scope: Scope,
  items: StoredItem[],
): Promise<Item[]> {
  if (items.length === 0) return []
  const groups = items.filter(({ kind }) => kind === 'group')
  const byParent = piecesByParent(await selectPiecesWithin(scope.db, groups))
  const ids = items.map(({ id }) => id)
  const photoIds = await listPhotoIdsOfEach(scope, 'item', ids)
  const faults = await findOpenFaultOfEach(scope, 'item', ids)
  return (await followKits(scope, items)).map((item) => ({
    ...item,
    weightKg: weightOf(item, byParent),
    photoIds: photoIds.get(item.id) ?? [],
    openFault: faults.get(item.id) ?? null,
  }))
}

async function readOneItem(scope: Scope, id: string): Promise<Item> {
  return onlyRow(await completeItems(scope, [await requireItem(scope, id)]))
}

export async function lockAndReadItem(
  scope: Scope,
  { itemId }: { itemId: string },
): Promise<Item> {
  await lockItem(scope.db, itemId)
  return readOneItem(scope, itemId)
}

export async function searchItems(
  scope: Scope,
  query: ReadQuery<'items'>,
): Promise<ReadReply<'items'>> {
  const { ids, total, nextCursor } = await searchCatalogue(scope, query)
  const items = await selectItems(scope.db, ids)
  items.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id))
  return { items: await completeItems(scope, items), total, nextCursor }
}

export async function readItemByCode(
  scope: Scope,
  { code }: ReadQuery<'itemByCode'>,
): Promise<ReadReply<'itemByCode'>> {
  const [best, rival] = await findLabels(scope, code, ['item'])
  if (!best) throw noSuch('Item')
  if (rival?.legacy === best.legacy)
    throw brokenRule('ambiguous_code', 'More than one item has this code')
  return { item: await readOneItem(scope, best.targetId) }
}

export async function readItem(
  scope: Scope,
  { id }: ReadQuery<'item'>,
): Promise<ReadReply<'item'>> {
  const item = await readOneItem(scope, id)
  return {
    item,
    parent: item.parentId ? await readOneItem(scope, item.parentId) : null,
    contents: await completeItems(scope, await selectContents(scope.db, id)),
    ...(await listFaults(scope, { type: 'item', id })),
  }
}
