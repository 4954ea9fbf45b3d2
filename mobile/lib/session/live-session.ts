import type { QueryClient } from '@tanstack/react-query'

import { createApiClient } from '@film-crew/api-client'
import type { ApiClient } from '@film-crew/api-client'

import { deleteHeldPhoto, uploadHeldPhoto } from '../photos/held-photos'
import { whenAnotherTabWrites } from '../install/other-tabs'
import { demandUpdate } from '../install/updates'
import { newId } from '../new-id'
import { announceProblem } from '../prompts.ts'
import { announceArrival } from '../queue/announce-arrival.ts'
import { explainFailure } from '../queue/entry-texts.ts'
import { openOutbox } from '../queue/outbox.ts'
import { queueDisk } from '../queue/queue-disk'
import { whenConnectionMayBeBack } from './connection.ts'
import { createReadCache } from './read-cache.ts'
import type { Outbox } from '../queue/outbox.ts'
import type { StoredSession } from './stored-session.ts'

/** What exists only while someone is signed in. Closing it forgets all that was read. */
export interface LiveSession {
  api: ApiClient
  queries: QueryClient
  outbox: Outbox
  close: () => void
}

export async function openLiveSession(
  session: StoredSession & { token: string },
  restoredAt: () => string | null,
  onSessionEnded: () => void,
): Promise<LiveSession> {
  const api = createApiClient({
    baseUrl: session.serverUrl,
    token: session.token,
    onSessionEnded,
  })
  const { queries, reload } = createReadCache(demandUpdate)
  const outbox = await openOutbox({
    disk: queueDisk,
    owner: session,
    newId,
    restoredAt,
    sendOp: api.sendOp,
    findAnswer: api.findAnswer,
    uploadPhoto: (photo) => uploadHeldPhoto(api, photo),
    deletePhoto: deleteHeldPhoto,
    onSent: (entry, result) => {
      announceArrival(entry, result)
      return reload()
    },
    onRefused: (_entry, refusal) => {
      announceProblem(`Not saved: ${explainFailure(refusal)}`)
      void reload()
    },
  })
  const stopWatching = whenConnectionMayBeBack(() => {
    void outbox.sendNow()
    void queries.invalidateQueries()
  })
  const stopWatchingTabs = whenAnotherTabWrites(
    () => void outbox.catchUp().then((hasSent) => (hasSent ? reload() : null)),
  )

  return {
    api,
    queries,
    outbox,
    close: () => {
      stopWatching()
      stopWatchingTabs()
      outbox.close()
      queries.clear()
    },
  }
}
