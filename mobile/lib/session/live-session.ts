import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { NoConnectionError, createApiClient } from '@film-crew/api-client'
import { spellDay } from '@film-crew/domain/calendar'
import { savedDaySchema } from '@film-crew/domain/hours/hours-contract'
import type { ApiClient } from '@film-crew/api-client'

import { deleteHeldPhoto, uploadHeldPhoto } from '../held-photos'
import { newId } from '../new-id.ts'
import { announce, announceProblem, announcement } from '../prompts.ts'
import { openOutbox } from '../queue/outbox.ts'
import type { Outbox } from '../queue/outbox.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'
import type { StoredSession } from './stored-session.ts'

const OFFLINE_RETRY_MS = 8000
const LOGGED_TO = ' was logged to '

// NetInfo would ping a Google host. Our own requests tell us whether the server is there.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** What exists only while someone is signed in. Closing it forgets all that was read. */
export interface LiveSession {
  api: ApiClient
  queries: QueryClient
  outbox: Outbox
  close: () => void
}

function createQueries(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 5000,
        gcTime: 30 * 60_000,
        refetchOnWindowFocus: false,
        refetchInterval: (query) =>
          query.state.error instanceof NoConnectionError
            ? OFFLINE_RETRY_MS
            : false,
      },
    },
  })
}

function sayWhichShoot(entry: QueueEntry, result: unknown): void {
  if (entry.type !== 'workday.save' || entry.payload.shootId) return
  const day = savedDaySchema.safeParse(result).data?.day
  if (!day) return
  // Several days arrive together when the signal returns, and each is told.
  const told =
    announcement
      .get()
      ?.text.split('\n')
      .filter((line) => line.includes(LOGGED_TO)) ?? []
  announce(
    [...told.slice(-6), spellDay(day.date) + LOGGED_TO + day.shootName].join(
      '\n',
    ),
  )
}

export async function openLiveSession(
  session: StoredSession & { token: string },
  onSessionEnded: () => void,
): Promise<LiveSession> {
  const api = createApiClient({
    baseUrl: session.serverUrl,
    token: session.token,
    onSessionEnded,
  })
  const queries = createQueries()
  // Cancelled first, or a first load already under way would be taken for the fresh answer.
  const reload = (): Promise<void> =>
    queries.cancelQueries().then(() => queries.invalidateQueries())
  let latestReload = Promise.resolve()

  const outbox = await openOutbox({
    disk: AsyncStorage,
    owner: session,
    newId,
    restoredAt: () => null,
    sendOp: api.sendOp,
    findAnswer: api.findAnswer,
    uploadPhoto: (photo) => uploadHeldPhoto(api, photo),
    deletePhoto: deleteHeldPhoto,
    onSent: async (entry, result) => {
      sayWhichShoot(entry, result)
      latestReload = reload()
      // The next entry's reload may cut this one short.
      for (let awaited; awaited !== latestReload;)
        await (awaited = latestReload)
    },
    onRefused: (_entry, refusal) => {
      announceProblem(`Not saved: ${refusal.message}`)
      latestReload = reload()
    },
  })

  function catchUp(): void {
    void outbox.sendNow()
    void queries.invalidateQueries()
  }
  let network: string | undefined
  const stopWatchingNetwork = NetInfo.addEventListener(
    ({ type, isConnected }) => {
      // It also fires on subscribing, and when only the signal's strength changes.
      const previous = network
      network = `${type} ${isConnected}`
      if (previous && previous !== network) catchUp()
    },
  )
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && catchUp(),
  )

  return {
    api,
    queries,
    outbox,
    close: () => {
      stopWatchingNetwork()
      foreground.remove()
      outbox.close()
      queries.clear()
    },
  }
}
