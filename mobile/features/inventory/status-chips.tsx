import { router } from 'expo-router'
import type { ReactNode } from 'react'

import {
  ITEM_STATUSES,
  ITEM_STATUS_LABELS,
} from '@film-crew/domain/warehouse/item-schemas'
import type { Item, ItemStatus } from '@film-crew/domain/warehouse/item-schemas'

import { ChipGroup } from '@/components/ui/chip.tsx'
import { askToConfirm } from '@/lib/prompts.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { nameAndCode, statusEntry } from '@/lib/warehouse/item-entries.ts'
import { saveOrAnnounce } from '@/lib/queue/save-entry.ts'
import { nameOfOpenFault } from '../faults/fault-looks.ts'
import { lookOfStatus } from './gear-looks.ts'

const CHOICES = ITEM_STATUSES.map((value) => ({
  value,
  ...lookOfStatus(value),
}))

interface Props {
  item: Item
  /** False with no signal, when the item is only remembered and its status is not shown. */
  isCurrent?: boolean
}

async function offerKit(kitId: string): Promise<void> {
  const opens = await askToConfirm({
    title: 'Its kit is not back',
    message: 'This piece is available once its kit is.',
    label: 'Open the kit',
  })
  if (opens) router.push(`/inventory/${kitId}`)
}

/** One tap picks the status, and a second confirms it. */
export function StatusChips({ item, isCurrent }: Props): ReactNode {
  const { outbox } = useSignedIn()

  async function change(status: ItemStatus): Promise<void> {
    if (isCurrent && status === item.status) return
    if (isCurrent && status === 'available' && item.followsKitId)
      return offerKit(item.followsKitId)
    const fault = isCurrent && item.openFault && nameOfOpenFault(item.openFault)
    const confirmed = await askToConfirm({
      title: `Mark as ${ITEM_STATUS_LABELS[status].toLowerCase()}?`,
      message: [nameAndCode(item), fault].filter(Boolean).join('\n'),
      label: 'Confirm',
    })
    if (confirmed) await saveOrAnnounce(outbox, statusEntry(item, status))
  }

  return (
    <ChipGroup
      label="Status"
      choices={CHOICES}
      value={isCurrent ? item.status : undefined}
      onChange={(status) => void change(status)}
    />
  )
}
