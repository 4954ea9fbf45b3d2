import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { formatDay } from '@film-crew/domain/calendar'

import { Page } from '@/components/layout/page.tsx'
import { useRead } from '@/hooks/use-read.ts'
import { DayHistory } from './day-history.tsx'

export function DayHistoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const last = useRead('workdayRevisions', { id }).data?.revisions.at(-1)
  const day = last?.after ?? last?.before
  return (
    <Page
      title="History"
      subtitle={day ? `${formatDay(day.date)} · ${day.shootName}` : undefined}
    >
      <DayHistory id={id} />
    </Page>
  )
}
