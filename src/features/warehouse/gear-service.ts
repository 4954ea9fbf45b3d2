import { brokenRule, noSuch } from '@film-crew/domain/refusal'
import { ITEM_RECORD } from '@film-crew/domain/warehouse/item-schemas'
import {
  isHeld,
  withFaultReport,
  withKitStatuses,
  withStatus,
} from '@film-crew/domain/warehouse/item-status'
import type { OpPayload } from '@film-crew/domain/ops'

import { onlyRow } from '#/db/database.ts'
import { recordChanges } from '#/features/changes/change-service.ts'
import { assignLabelCodes } from '#/features/codes/code-service.ts'
import { inTransaction } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { markCatalogueChanged } from './catalogue-service.ts'
import {
  insertItem,
  lockItem,
  selectItems,
  selectKitsAround,
  updateItemRow,
} from './item-store.ts'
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

/** The items with the status and holder that they read as, which may be those of a kit around them. */
export async function followKits(
  { db }: Scope,
  items: StoredItem[],
): Promise<StoredItem[]> {
  const available = items.filter(({ status }) => status === 'available')
  const kits = await selectKitsAround(db, available)
  return withKitStatuses([...items, ...kits]).slice(0, items.length)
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

function storeStatus({ db }: Scope, item: StoredItem): Promise<void> {
  const { id, status, holderUserId, holderShootId } = item
  return updateItemRow(db, id, { status, holderUserId, holderShootId })
}

/** What would otherwise be accepted and change nothing, while its author believes that it did. */
async function refuseIfNoEffect(
  scope: UserScope,
  { status, base }: OpPayload<'item.status'>,
  item: StoredItem,
): Promise<void> {
  const isWithAnother =
    item.status === 'out' && isHeld(item) && item.holderUserId !== scope.user.id
  if (status === 'out' && base?.status !== 'out' && isWithAnother)
    throw brokenRule('already_out', `Already out with ${item.holderName}`)
  if (status === 'available' && item.followsKitId) {
    const kit = await requireItem(scope, item.followsKitId)
    throw brokenRule(
      'kit_away',
      `It is part of ${kit.name}, and is available once that is`,
      kit.id,
    )
  }
}

export async function setItemStatus(
  scope: UserScope,
  entry: OpPayload<'item.status'>,
  item: StoredItem,
): Promise<void> {
  if (entry.base) await refuseIfNoEffect(scope, entry, item)
  await storeStatus(scope, withStatus(item, entry.status, scope.user))
}

export async function markItemAsReported(
  scope: UserScope,
  itemId: string,
  report: OpPayload<'fault.create'>,
): Promise<void> {
  await lockItem(scope.db, itemId)
  const before = onlyRow(
    await followKits(scope, [await requireItem(scope, itemId)]),
  )
  const after = withFaultReport(before, report)
  await updateItemRow(scope.db, itemId, { lastFaultId: report.id })
  if (after.status !== before.status) await storeStatus(scope, after)
  await recordChanges(scope, ITEM_RECORD, itemId, before, after)
}
