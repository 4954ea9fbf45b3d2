import type { ReactNode } from 'react'

import {
  ITEM_STATUSES,
  ITEM_STATUS_LABELS,
} from '@film-crew/domain/warehouse/item-schemas'
import type { Item, ItemStatus } from '@film-crew/domain/warehouse/item-schemas'

import { ChipGroup } from '@/components/ui/chip.tsx'
import { announceProblem, askToConfirm } from '@/lib/prompts.ts'
import { explainSaveError } from '@/lib/queue/use-entry-form.ts'
import { useSignedIn } from '@/lib/session/use-session.ts'
import { lookOfStatus } from './gear-looks.ts'

const CHOICES = ITEM_STATUSES.map((value) => ({
  value,
  ...lookOfStatus(value),
}))

interface Props {
  item: Pick<Item, 'id' | 'name' | 'code'>
  /** Left out with no signal, when the present status is not known. */
  status?: ItemStatus
}

/** One tap picks the status, and a second confirms it. */
export function StatusChips({ item, status: present }: Props): ReactNode {
  const { outbox } = useSignedIn()

  async function change(status: ItemStatus): Promise<void> {
    if (status === present) return
    const about = `${item.name} (${item.code})`
    const confirmed = await askToConfirm({
      title: `Mark as ${ITEM_STATUS_LABELS[status].toLowerCase()}?`,
      message: about,
      label: 'Confirm',
    })
    if (!confirmed) return
    await outbox
      .add({ type: 'item.status', payload: { itemId: item.id, status }, about })
      .catch((error) => announceProblem(explainSaveError(error)))
  }

  return (
    <ChipGroup
      label="Status"
      choices={CHOICES}
      value={present}
      onChange={(status) => void change(status)}
    />
  )
}
