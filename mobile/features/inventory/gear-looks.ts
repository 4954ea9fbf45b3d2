import { ITEM_STATUS_LABELS } from '@film-crew/domain/warehouse/item-schemas'
import type {
  ItemKind,
  ItemStatus,
} from '@film-crew/domain/warehouse/item-schemas'

import type { IconName } from '@/components/ui/icon.tsx'
import type { StatusLook } from '@/components/ui/status-tag.tsx'

const STATUS_MARKS: Record<ItemStatus, Omit<StatusLook, 'label'>> = {
  available: { icon: 'checkmark-circle-outline', tone: 'good' },
  out: { icon: 'arrow-forward-circle-outline', tone: 'accent' },
  damaged: { icon: 'warning-outline', tone: 'warn' },
  in_repair: { icon: 'construct-outline', tone: 'warn' },
  lost: { icon: 'help-circle-outline', tone: 'neutral' },
}

export function lookOfStatus(status: ItemStatus): StatusLook {
  return { ...STATUS_MARKS[status], label: ITEM_STATUS_LABELS[status] }
}

export const KIND_LOOKS: Record<ItemKind, { icon: IconName; label: string }> = {
  item: { icon: 'pricetag-outline', label: 'Item' },
  box: { icon: 'cube-outline', label: 'Box' },
  group: { icon: 'layers-outline', label: 'Group' },
}
