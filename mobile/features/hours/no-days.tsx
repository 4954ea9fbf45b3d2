import type { ReactNode } from 'react'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { useRead } from '@/hooks/use-read.ts'

/** An empty period, which is not the same as an empty account. */
export function NoDays({
  period,
}: {
  period: 'week' | 'month' | 'shoot'
}): ReactNode {
  const recent = useRead('recentWorkdays', {}, { forPicker: true })
  const hasNone = period === 'shoot' || recent.remembered?.days.length === 0
  return (
    <NothingHere
      icon="time-outline"
      message={hasNone ? 'No days logged yet.' : `No days in this ${period}.`}
    />
  )
}
