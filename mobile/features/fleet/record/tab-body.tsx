import { RefreshControl, ScrollView } from 'react-native'
import type { ReactNode } from 'react'

import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { usePullToRefresh } from '../use-pull-to-refresh.ts'
import { useOpenRecord } from './record-context.ts'
import type { VehicleRecord } from './record-context.ts'

interface Props {
  children: (record: VehicleRecord) => ReactNode
}

export function TabBody({ children }: Props): ReactNode {
  const { reading, entries } = useOpenRecord()
  return (
    <ScrollView
      tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
      contentContainerStyle={{ gap: 16, padding: 16, paddingBottom: 24 }}
    >
      <QueuedRows entries={entries} />
      <WhenRead reading={reading}>{children}</WhenRead>
    </ScrollView>
  )
}
