import { opDefinition } from '@film-crew/domain/ops'
import { RefusalError, parseOrRefuse } from '@film-crew/domain/refusal'

import { blockerOf, isWaiting, withStates } from './entry-states.ts'
import {
  amendEntry,
  dropReplacedEntries,
  replaceEntry,
} from './queue-changes.ts'
import { QUEUE_FORMAT, SET_ASIDE, mayHaveArrived } from './queue-entry.ts'
import { startQueueSender } from './queue-sender.ts'
import { openQueueStore } from './queue-store.ts'
import type { NewEntry, QueueEntry, StoredEntry } from './queue-entry.ts'
import type { SenderParts } from './queue-sender.ts'
import type { QueueChange, QueueStore, StoreParts } from './queue-store.ts'

/** The screen shows a new entry before the server's answer competes for the thread. */
const DRAW_FIRST_MS = 100
/** An entry is left to the tab that saved it, unless that tab has gone. */
const OTHER_TAB_FIRST_MS = 2000

export interface OutboxParts extends StoreParts, Omit<SenderParts, 'store'> {
  newId: () => string
  restoredAt: () => string | null
}

/** A user's queue with its sender. */
export interface Outbox extends Pick<
  QueueStore,
  'contents' | 'discardUnreadable'
> {
  /** With a slot, the new op takes the place of the failed or held one there. */
  add: (entry: NewEntry, slot?: string) => Promise<void>
  /** The failed entry that this one would wait for, if it were added. */
  blockerFor: (entry: NewEntry, slot?: string) => QueueEntry | undefined
  sendNow: () => Promise<void>
  /** Call it when another tab has written. True if an entry has left the queue. */
  catchUp: () => Promise<boolean>
  /** Moves a stuck entry to the failed list, so that the others can go. */
  setAside: (entry: QueueEntry) => Promise<void>
  retry: (entries: readonly QueueEntry[]) => Promise<void>
  discard: (entry: QueueEntry) => Promise<void>
  close: () => void
}

const UNTRIED = { attempts: 0, lastError: null, failure: null }

/** While its form was open, another tab may have sent the entry. A second version would then count twice. */
function refuseIfSettled(entries: readonly StoredEntry[], slot: string): void {
  const old = withStates(entries).find((entry) => entry.slot === slot)
  if (!old || isWaiting(old))
    throw new RefusalError(
      409,
      'entry_settled',
      'This entry was retried or discarded meanwhile. Go back to see how it stands.',
    )
}

export async function openOutbox(parts: OutboxParts): Promise<Outbox> {
  const store = await openQueueStore(parts)
  const sender = startQueueSender({ ...parts, store })
  const changeAndSend = (change: QueueChange): Promise<void> =>
    store.change(change).then(() => void sender.wake())

  function adding(
    { type, payload, photos = [], about, formPath }: NewEntry,
    opId: string,
    slot?: string,
  ): QueueChange {
    return (entries) => {
      const old = entries.find((other) => other.slot === slot)
      if (slot) refuseIfSettled(entries, slot)
      const entry: StoredEntry = {
        ...UNTRIED,
        format: QUEUE_FORMAT,
        slot: old?.slot ?? opId,
        // A counter, since the phone's clock can be set back.
        order:
          old?.order ?? Math.max(0, ...entries.map(({ order }) => order)) + 1,
        replacedOrder: old?.replacedOrder,
        overtakenAt: old?.overtakenAt,
        opId,
        type,
        payload: parseOrRefuse(opDefinition(type).payload, payload),
        createdAt: new Date().toISOString(),
        restoredAt: parts.restoredAt(),
        about,
        formPath,
        photos,
      }
      return old ? replaceEntry(entries, old, entry) : [...entries, entry]
    }
  }

  const waitingOpIds = (): string[] =>
    store.contents
      .get()
      .entries.filter(isWaiting)
      .map(({ opId }) => opId)

  async function catchUp(): Promise<boolean> {
    const before = waitingOpIds()
    await store.readAgain()
    const after = waitingOpIds()
    // Only for a new entry, or two tabs with no signal would wake each other at every try.
    if (after.some((opId) => !before.includes(opId)))
      setTimeout(() => void sender.wake(), OTHER_TAB_FIRST_MS)
    return before.some((opId) => !after.includes(opId))
  }

  return {
    catchUp,
    contents: store.contents,
    discardUnreadable: store.discardUnreadable,
    add: (entry, slot) =>
      store
        .change(adding(entry, parts.newId(), slot))
        .then(() => void setTimeout(() => void sender.wake(), DRAW_FIRST_MS)),
    blockerFor: (entry, slot) => {
      const unsent = store.contents
        .get()
        .entries.filter(({ state }) => state !== 'sent')
      if (!unsent.some(({ failure }) => failure)) return undefined
      const opId = parts.newId()
      const after = withStates(
        dropReplacedEntries(adding(entry, opId, slot)(unsent)),
      )
      const added = after.find((other) => other.opId === opId)
      return added && blockerOf(added, after)
    },
    sendNow: sender.wake,
    setAside: ({ opId, lastError }) =>
      changeAndSend((entries) =>
        amendEntry(entries, opId, {
          failure: {
            code: SET_ASIDE,
            message: `Set aside. Last try: ${lastError ?? 'none'}`,
          },
        }),
      ),
    retry: (failed) =>
      changeAndSend((entries) =>
        entries.map((entry) =>
          failed.some(({ opId }) => opId === entry.opId)
            ? {
                ...entry,
                ...UNTRIED,
                // A refused opId would only get its first answer; one that may have arrived must not count twice.
                opId: mayHaveArrived(entry) ? entry.opId : parts.newId(),
              }
            : entry,
        ),
      ),
    discard: ({ opId }) =>
      changeAndSend((entries) => {
        const old = entries.find((entry) => entry.opId === opId)
        return old ? replaceEntry(entries, old) : entries
      }),
    close: () => {
      sender.stop()
      store.close()
    },
  }
}
