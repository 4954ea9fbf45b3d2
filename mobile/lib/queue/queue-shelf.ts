import { opDefinition } from '@film-crew/domain/ops'
import { parseOrRefuse } from '@film-crew/domain/refusal'

import { createSignal } from '../signal.ts'
import {
  QUEUE_FORMAT,
  readStoredEntry,
  restatementsOf,
  withStates,
} from './queue-entry.ts'
import type { Signal } from '../signal.ts'
import type { NewEntry, QueueEntry, StoredEntry } from './queue-entry.ts'

export interface KeyValueDisk {
  getAllKeys: () => Promise<readonly string[]>
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

export interface QueueOwner {
  installationId: string
  userId: string
}

export interface UnreadableEntry {
  slot: string
  text: string
}

export interface QueueContents {
  entries: QueueEntry[]
  unreadable: UnreadableEntry[]
}

export interface ShelfParts {
  disk: KeyValueDisk
  owner: QueueOwner
  newId: () => string
  deletePhoto: (id: string) => Promise<void>
}

/** One user's entries on disk. Every change is written before it is shown. */
export interface QueueShelf {
  contents: Signal<QueueContents>
  /** With a slot, the new op takes the place of the failed one there, and of its restatements. */
  add: (entry: NewEntry, slot?: string) => Promise<void>
  /** Does nothing once the op has left the queue. */
  amend: (
    opId: string,
    changes: Partial<
      Pick<StoredEntry, 'attempts' | 'lastError' | 'failure' | 'photos'>
    >,
  ) => Promise<void>
  /** The entry stays in view, as sent, until `shownUntil` settles. */
  removeSent: (opId: string, shownUntil: () => Promise<void>) => Promise<void>
  discard: (slot: string) => Promise<void>
  close: () => void
}

export async function openQueueShelf({
  disk,
  owner,
  newId,
  deletePhoto,
}: ShelfParts): Promise<QueueShelf> {
  const prefix = `queue/${owner.installationId}/${owner.userId}/`
  const stored = new Map<string, StoredEntry>()
  const unreadable = new Map<string, UnreadableEntry>()
  const justSent = new Set<QueueEntry>()
  const contents = createSignal<QueueContents>({ entries: [], unreadable: [] })
  let lastChange: Promise<unknown> = Promise.resolve()
  let closed = false

  function publish(): void {
    const inOrder = [...stored.values()].sort(
      (one, other) => one.order - other.order,
    )
    contents.set({
      entries: [...justSent, ...withStates(inOrder)],
      unreadable: [...unreadable.values()],
    })
  }

  function inTurn(change: () => Promise<void>): Promise<void> {
    const turn = lastChange.then(async () => {
      // The next sign-in opens the same keys, and must be their only writer.
      if (closed) throw new Error('Sign in again to save this')
      await change()
      publish()
    })
    lastChange = turn.catch(() => undefined)
    return turn
  }

  async function write(entry: StoredEntry): Promise<void> {
    await disk.setItem(prefix + entry.slot, JSON.stringify(entry))
    stored.set(entry.slot, entry)
  }

  async function dropPhotos(
    entry?: StoredEntry,
    kept: StoredEntry['photos'] = [],
  ): Promise<void> {
    const dropped =
      entry?.photos.filter(
        ({ id }) => !kept.some((photo) => photo.id === id),
      ) ?? []
    await Promise.allSettled(dropped.map(({ id }) => deletePhoto(id)))
  }

  async function erase(slot: string): Promise<void> {
    await disk.removeItem(prefix + slot)
    await dropPhotos(stored.get(slot))
    stored.delete(slot)
    unreadable.delete(slot)
  }

  async function load(slot: string): Promise<void> {
    const text = await disk.getItem(prefix + slot).catch(() => '')
    const entry = readStoredEntry(text ?? '')
    stored.delete(slot)
    if (entry) stored.set(slot, { ...entry, slot })
    else if (text !== null) unreadable.set(slot, { slot, text })
  }

  /** Read again first, since another browser tab may have sent or replaced it. */
  async function findOp(opId: string): Promise<StoredEntry | undefined> {
    const slot = [...stored.values()].find((entry) => entry.opId === opId)?.slot
    if (!slot) return undefined
    await load(slot)
    return stored.get(slot)?.opId === opId ? stored.get(slot) : undefined
  }

  for (const key of await disk.getAllKeys()) {
    if (key.startsWith(prefix)) await load(key.slice(prefix.length))
  }
  publish()

  return {
    contents,
    add: ({ type, payload, photos = [], ...hints }, slot) =>
      inTurn(async () => {
        const opId = newId()
        const replaced = slot ? stored.get(slot) : undefined
        // A counter, since the phone's clock can be set back.
        const nextOrder =
          Math.max(0, ...[...stored.values()].map(({ order }) => order)) + 1
        await write({
          ...hints,
          format: QUEUE_FORMAT,
          slot: replaced?.slot ?? opId,
          order: replaced?.order ?? nextOrder,
          opId,
          type,
          payload: parseOrRefuse(opDefinition(type).payload, payload),
          createdAt: new Date().toISOString(),
          attempts: 0,
          lastError: null,
          failure: null,
          photos,
        })
        await dropPhotos(replaced, photos)
        for (const outdated of replaced
          ? restatementsOf(replaced, [...stored.values()])
          : [])
          await erase(outdated.slot)
      }),
    amend: (opId, changes) =>
      inTurn(async () => {
        const entry = await findOp(opId)
        if (entry) await write({ ...entry, ...changes })
      }),
    removeSent: (opId, shownUntil) =>
      inTurn(async () => {
        const entry = await findOp(opId)
        if (!entry) return
        await erase(entry.slot)
        const sent = { ...entry, state: 'sent' } as QueueEntry
        justSent.add(sent)
        void shownUntil().finally(() => {
          justSent.delete(sent)
          publish()
        })
      }),
    discard: (slot) =>
      inTurn(async () => {
        const shown = stored.get(slot)
        if (!shown || (await findOp(shown.opId))) await erase(slot)
      }),
    close: () => {
      closed = true
    },
  }
}
