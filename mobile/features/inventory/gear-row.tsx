import { router } from 'expo-router'
import { memo } from 'react'
import type { ReactNode } from 'react'

import { spellWeight } from '@film-crew/domain/warehouse/weights'
import type { Item } from '@film-crew/domain/warehouse/item-schemas'

import { ListRow } from '@/components/data/list-row.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { isUnsent } from '@/lib/queue/use-queue.ts'
import { KIND_LOOKS, lookOfStatus } from './gear-looks.ts'
import { entriesAbout, withEntries } from './use-gear-entries.ts'
import type { GearEntry } from './use-gear-entries.ts'

interface Props {
  item: Item
  entries: GearEntry[]
  withWeight?: boolean
}

export const GearRow = memo(function GearRow({
  item: stored,
  entries,
  withWeight,
}: Props): ReactNode {
  const item = withEntries(stored, entries)
  const { id, name, code, serial, kind, status, holderName } = item
  return (
    <ListRow
      title={name}
      detail={[code, serial && `S/N ${serial}`, withWeight && spellWeight(item)]
        .filter(Boolean)
        .join(' · ')}
      tags={
        <>
          <StatusTag {...lookOfStatus(status)} />
          {holderName ? (
            <StatusTag
              icon="hand-left-outline"
              tone="neutral"
              label={holderName}
            />
          ) : null}
          {kind !== 'item' && (
            <StatusTag {...KIND_LOOKS[kind]} tone="neutral" />
          )}
          {entriesAbout(entries, id).some(isUnsent) && (
            <StatusTag {...WAITING_LOOK} />
          )}
        </>
      }
      onPress={() => router.push(`/inventory/${id}`)}
    />
  )
})
