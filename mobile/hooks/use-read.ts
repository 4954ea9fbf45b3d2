import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query'
import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useRef, useState } from 'react'
import type { QueryKey, UseQueryResult } from '@tanstack/react-query'

import { UpdateNeededError } from '@film-crew/api-client'
import { RefusalError } from '@film-crew/domain/refusal'
import type { ReadInput, ReadName, ReadReply } from '@film-crew/domain/reads'

import { FRESH_MS } from '@/lib/session/read-cache.ts'
import { useSignedIn } from './use-session.ts'

export interface Reading<TData> {
  state: 'loading' | 'ready' | 'offline' | 'refused'
  /** Only what the server has just confirmed: with no connection, screens show nothing. */
  data: TData | undefined
  /** The last answer, still in memory. For pickers and forms. */
  remembered: TData | undefined
  /** When `remembered` was read. */
  readAt: number
  /** Why the server's answer can't be shown. */
  refusal: (Error & { status?: number }) | null
  reload: () => Promise<unknown>
}

export interface ReadOptions {
  enabled?: boolean
  /** Keeps the last answer in view while the next loads, as a search does. */
  keepPrevious?: boolean
  /** Keeps the answer in memory for as long as the app runs, for a form with no signal. */
  forPicker?: boolean
}

type QueryView<TData> = Pick<
  UseQueryResult<TData>,
  'data' | 'error' | 'errorUpdatedAt' | 'dataUpdatedAt'
> & { refetch: () => Promise<unknown> }

/** Screens stay mounted under the ones above them, so coming back has to refresh them. */
function useRefreshOnReturn(queryKey: QueryKey): void {
  const { queries } = useSignedIn()
  const latest = useRef(queryKey)
  latest.current = queryKey
  useFocusEffect(
    useCallback(() => {
      // By the clock, since a screen's own `isStale` is only as new as its last drawing.
      void queries.refetchQueries(
        {
          queryKey: latest.current,
          exact: true,
          predicate: (query) => query.isStaleByTime(FRESH_MS),
        },
        { cancelRefetch: false },
      )
    }, [queries]),
  )
}

function readingOf<TData>(query: QueryView<TData>): Reading<TData> {
  const { error } = query
  const refusal =
    error instanceof RefusalError || error instanceof UpdateNeededError
      ? error
      : null
  // By the times too, since a retry clears the error while it is under way.
  const failed =
    query.error !== null || query.errorUpdatedAt > query.dataUpdatedAt
  const state = refusal
    ? 'refused'
    : failed
      ? 'offline'
      : query.data === undefined
        ? 'loading'
        : 'ready'
  return {
    state,
    data: failed ? undefined : query.data,
    remembered: query.data,
    readAt: query.dataUpdatedAt,
    refusal,
    reload: () => query.refetch(),
  }
}

export function useRead<TName extends ReadName>(
  name: TName,
  input: ReadInput<TName>,
  options: ReadOptions = {},
): Reading<ReadReply<TName>> {
  const { api } = useSignedIn()
  const queryKey = [name, input]
  const query = useQuery<unknown>({
    queryKey,
    queryFn: () => api.read(name, input),
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
    ...(options.forPicker ? { gcTime: Infinity } : {}),
  })
  useRefreshOnReturn(queryKey)
  return readingOf(query) as Reading<ReadReply<TName>>
}

export interface PagedReading<TPage> extends Reading<TPage[]> {
  hasMore: boolean
  loadMore: () => void
}

/** For reads that take `cursor` and answer with `nextCursor`. */
export function usePagedRead<TName extends ReadName>(
  name: TName,
  input: ReadInput<TName>,
  options: ReadOptions = {},
): PagedReading<ReadReply<TName>> {
  const { api } = useSignedIn()
  const queryKey = [name, input, 'paged']
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }): Promise<unknown> =>
      api.read(name, { ...input, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) =>
      (page as { nextCursor?: string | null }).nextCursor,
    select: ({ pages }) => pages as ReadReply<TName>[],
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  })
  useRefreshOnReturn(queryKey)
  const { hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = query
  // A list reports its end once, so a wish made during a reload waits for it.
  const [wantsMore, setWantsMore] = useState(false)
  useEffect(() => {
    if (!wantsMore || isFetching) return
    setWantsMore(false)
    if (hasNextPage) void fetchNextPage()
  }, [wantsMore, isFetching, hasNextPage, fetchNextPage])
  return {
    ...readingOf(query),
    hasMore: hasNextPage,
    loadMore: () => setWantsMore(hasNextPage && !isFetchingNextPage),
  }
}
