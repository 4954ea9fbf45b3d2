import { router } from 'expo-router'
import type { ReactNode } from 'react'

import type { Fault } from '@film-crew/domain/faults/fault-contract'

import { Section } from '@/components/layout/section.tsx'
import { FaultRows } from './fault-rows.tsx'

export function openReportForm(
  pathname: '/report' | '/report/photo',
  targetType: 'item' | 'device',
  { id, name }: { id: string; name: string },
): void {
  router.push({ pathname, params: { targetType, targetId: id, name } })
}

export function FaultSection({
  title,
  faults = [],
}: {
  title: string
  faults?: Fault[]
}): ReactNode {
  if (faults.length === 0) return null
  return (
    <Section title={title}>
      <FaultRows faults={faults} />
    </Section>
  )
}
