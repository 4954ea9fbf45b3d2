import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatMoment } from '@film-crew/domain/calendar'
import { counted, excerptOf } from '@film-crew/domain/text'
import type { Fault } from '@film-crew/domain/faults/fault-contract'
import type { OwnerType } from '@film-crew/domain/photos/photo-contract'

import { ListRow } from '@/components/data/list-row.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { useQueued } from '@/hooks/use-queue.ts'
import { faultsWithEntries } from '@/lib/warehouse/fault-entries.ts'
import { FAULT_STATE_LOOKS, SEVERITY_LOOKS } from './fault-looks.ts'

export function openFault(id: string, targetType: OwnerType): void {
  router.push({ pathname: '/report/[id]', params: { id, targetType } })
}

export function FaultTags({
  severity,
  state,
}: Pick<Fault, 'severity' | 'state'>): ReactNode {
  const look = SEVERITY_LOOKS[severity]
  return (
    <>
      <StatusTag {...look} tone={state === 'closed' ? 'neutral' : look.tone} />
      <StatusTag {...FAULT_STATE_LOOKS[state]} />
    </>
  )
}

/** Each row opens its fault, where it can be moved on. */
export function FaultRows({ faults }: { faults: readonly Fault[] }): ReactNode {
  const updates = useQueued('fault.update')
  return (
    <View>
      {faultsWithEntries(faults, updates).map((fault) => {
        const { id, text, reporterName, createdAt, photoIds } = fault
        const photos = photoIds.length > 0 && counted(photoIds.length, 'photo')
        return (
          <ListRow
            key={id}
            title={excerptOf(text)}
            detail={[reporterName, formatMoment(createdAt), photos]
              .filter(Boolean)
              .join(' · ')}
            tags={
              <>
                <FaultTags {...fault} />
                {fault.waiting && <StatusTag {...WAITING_LOOK} />}
              </>
            }
            onPress={() => openFault(id, fault.targetType)}
          />
        )
      })}
    </View>
  )
}
