import { agreeOn, pickFields } from '../corrections.ts'
import { ITEM_STATUS_FIELDS } from './item-schemas.ts'
import type { FaultReport } from '../faults/fault-contract.ts'
import type { Item, ItemStatus } from './item-schemas.ts'

export type ItemState = Pick<
  Item,
  | (typeof ITEM_STATUS_FIELDS)[number]
  | 'id'
  | 'parentId'
  | 'holderName'
  | 'followsKitId'
>

const AVAILABLE = {
  status: 'available',
  holderUserId: null,
  holderShootId: null,
  holderName: null,
  followsKitId: null,
} as const

export function isHeld({ holderUserId, holderShootId }: ItemState): boolean {
  return holderUserId !== null || holderShootId !== null
}

/** As it is stored: a piece only reads as its kit does. */
export function withOwnStatus<TItem extends ItemState>(item: TItem): TItem {
  return item.followsKitId ? { ...item, ...AVAILABLE } : item
}

/** "Available" clears the holder. "Out" goes to the user, unless it is out with someone or set aside for them. */
export function withStatus<TItem extends ItemState>(
  item: TItem,
  status: ItemStatus,
  user: { id: string; name: string },
): TItem {
  const own = withOwnStatus(item)
  if (status === 'available') return { ...own, ...AVAILABLE }
  const isTaken = isHeld(own) && ['out', 'available'].includes(own.status)
  if (status !== 'out' || isTaken) return { ...own, status }
  const holder = { holderUserId: user.id, holderName: user.name }
  return { ...own, ...AVAILABLE, ...holder, status }
}

/** A report marks the item, unless it is in repair already or has changed since the reporter saw it. */
export function withFaultReport<TItem extends ItemState>(
  item: TItem,
  report: Pick<FaultReport, 'id' | 'itemStatus' | 'base'>,
): TItem {
  const seen = pickFields(ITEM_STATUS_FIELDS, report.base ?? {})
  const reported = { ...item, lastFaultId: report.id }
  if (item.status === 'in_repair' || !agreeOn(Object.keys(seen), seen, item))
    return reported
  return { ...withOwnStatus(reported), status: report.itemStatus ?? 'damaged' }
}

/** Damage does not bring a kit back: while someone holds it, its pieces are still out. */
function statusForPieces(kit: ItemState): ItemStatus | null {
  if (kit.status === 'out' || kit.status === 'lost') return kit.status
  return kit.status === 'damaged' && isHeld(kit) ? 'out' : null
}

/** Each available piece reads as the nearest box or group around it that is away, of those in the list. */
export function withKitStatuses<TItem extends ItemState>(
  items: readonly TItem[],
): TItem[] {
  const ids = new Set<string | null>(items.map(({ id }) => id))
  const own = items.map((item) =>
    ids.has(item.followsKitId) ? withOwnStatus(item) : item,
  )
  const byId = new Map<string | null, TItem>(own.map((one) => [one.id, one]))
  return own.map((item) => {
    if (item.status !== 'available') return item
    const passed = new Set<TItem>()
    let kit = byId.get(item.parentId)
    for (; kit && !passed.has(kit); kit = byId.get(kit.parentId)) {
      passed.add(kit)
      const status = statusForPieces(kit)
      if (!status) continue
      const { holderUserId, holderShootId, holderName } = kit
      const holder = { holderUserId, holderShootId, holderName }
      const followsKitId = kit.followsKitId ?? kit.id
      return { ...item, ...holder, status, followsKitId }
    }
    return item
  })
}
