import { useState } from 'react'

import { useSignedIn } from '@/hooks/use-session.ts'

/** Props for a list or a RefreshControl. A screen here rests on several reads, so it reloads them all. */
export function usePullToRefresh(): {
  refreshing: boolean
  onRefresh: () => void
} {
  const { queries } = useSignedIn()
  const [refreshing, setRefreshing] = useState(false)
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true)
      void queries.invalidateQueries().finally(() => setRefreshing(false))
    },
  }
}
