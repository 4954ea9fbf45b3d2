import { noSuch } from '@film-crew/domain/refusal'
import type { ItemStatus } from '@film-crew/domain/warehouse/item-schemas'

import { assignLabelCodes } from '#/features/codes/code-service.ts'
import { inTransaction } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { markCatalogueChanged } from './catalogue-service.ts'
import { insertItem, lockItem, selectItems, amendItem } from './item-store.ts'
import type { NewItem, StoredItem } from './item-store.ts'

export type { NewItem }

export async function requireItem(
  { db }: Scope,
  id: string,
): Promise<StoredItem> {
  const [found] = await selectItems(db, [id])
  if (!found) throw noSuch('Item')
  return found
}

export async function lockAndReadItem(
  scope: Scope,
  { itemId }: { itemId: string },
): Promise<StoredItem> {
  await lockItem(scope.db, itemId)
  return requireItem(scope, itemId)
}

export function addItem(scope: Scope, details: NewItem): Promise<string> {
  return inTransaction(scope, async (transaction) => {
    const targetId = await insertItem(transaction.db, details)
    await assignLabelCodes(
      transaction,
      { targetType: 'item', targetId },
      details,
    )
    await markCatalogueChanged(transaction)
    return targetId
  })
}

/** "Out" makes the user its holder if it has none; "available" clears the holder. */
export async function setItemStatus(
  scope: UserScope,
  { itemId, status }: { itemId: string; status: ItemStatus },
): Promise<void> {
  await lockItem(scope.db, itemId)
  const { holderUserId, holderShootId } = await requireItem(scope, itemId)
  const isHeld = holderUserId !== null || holderShootId !== null
  await amendItem(scope.db, itemId, {
    status,
    ...(status === 'out' && !isHeld && { holderUserId: scope.user.id }),
    ...(status === 'available' && { holderUserId: null, holderShootId: null }),
  })
}
