import { router } from 'expo-router'
import { memo } from 'react'
import type { ReactNode } from 'react'

import { formatWeight } from '@film-crew/domain/warehouse/weights'
import type { Item } from '@film-crew/domain/warehouse/item-schemas'

import { ListRow } from '@/components/data/list-row.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import { SEVERITY_LOOKS, nameOfOpenFault } from '../faults/fault-looks.ts'
import { KIND_LOOKS, lookOfStatus } from './gear-looks.ts'

interface Props {
  item: Shown<Item>
  withWeight?: boolean
}

export const GearRow = memo(function GearRow({
  item,
  withWeight,
}: Props): ReactNode {
  const { id, name, code, serial, kind, status, holderName, openFault } = item
  return (
    <ListRow
      title={name}
      detail={[
        code,
        serial && `S/N ${serial}`,
        withWeight && formatWeight(item),
      ]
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
          {openFault && (
            <StatusTag
              {...SEVERITY_LOOKS[openFault.severity]}
              label={nameOfOpenFault(openFault)}
            />
          )}
          {item.waiting && <StatusTag {...WAITING_LOOK} />}
        </>
      }
      onPress={() => router.push(`/inventory/${id}`)}
    />
  )
})
