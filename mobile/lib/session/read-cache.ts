import { QueryCache, QueryClient } from '@tanstack/react-query'

import { NoConnectionError, UpdateNeededError } from '@film-crew/api-client'

export const FRESH_MS = 5000
const OFFLINE_RETRY_MS = 8000

export interface ReadCache {
  queries: QueryClient
  /** Resolves once the screens hold what the server had at the call, or later. */
  reload: () => Promise<void>
}

export function createReadCache(onUpdateNeeded: () => void): ReadCache {
  const queries = new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => {
        if (error instanceof UpdateNeededError) onUpdateNeeded()
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: FRESH_MS,
        gcTime: 30 * 60_000,
        refetchOnWindowFocus: false,
        refetchInterval: (query) =>
          query.state.error instanceof NoConnectionError
            ? OFFLINE_RETRY_MS
            : false,
      },
    },
  })
  let latest = Promise.resolve()

  async function reload(): Promise<void> {
    // Cancelled first, or a first load already under way would be taken for the fresh answer.
    latest = queries.cancelQueries().then(() => queries.invalidateQueries())
    // A later reload may cut this one short.
    for (let awaited; awaited !== latest;) await (awaited = latest)
  }
  return { queries, reload }
}
