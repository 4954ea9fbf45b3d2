import { createSignal } from '../signal.ts'
import { withStates } from './entry-states.ts'
import { dropReplacedEntries } from './queue-changes.ts'
import { readStoredEntry } from './queue-entry.ts'
import type { Signal } from '../signal.ts'
import type { QueueEntry, StoredEntry } from './queue-entry.ts'

/** A write has ended only once it would outlive the app. */
export interface QueueDisk {
  /** Each key that starts so. Its text is null if it can't be read just now. */
  readAll: (prefix: string) => Promise<[key: string, text: string | null][]>
  setItem: (key: string, text: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

export const QUEUE_PREFIX = 'queue/'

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

export interface StoreParts {
  disk: QueueDisk
  owner: QueueOwner
  deletePhoto: (id: string) => Promise<void>
}

export type QueueChange = (
  entries: readonly StoredEntry[],
) => readonly StoredEntry[]

/**
 * One user's entries on disk. Every change is written before it is shown.
 *
 * Browser tabs share the disk, and take no lock, which a suspended tab would keep. Each entry has its
 * own key, each change starts from what the disk holds now, and an op that two tabs send counts once.
 */
export interface QueueStore {
  contents: Signal<QueueContents>
  /** A `sent` entry stays in view until `shownUntil` settles. */
  change: (
    change: QueueChange,
    sent?: { entry: QueueEntry; shownUntil: () => Promise<void> },
  ) => Promise<void>
  discardUnreadable: (slot: string) => Promise<void>
  /** Shows what another tab has written. */
  readAgain: () => Promise<void>
  close: () => void
}

const photoIdsOf = (entries: readonly StoredEntry[]): string[] =>
  entries.flatMap(({ photos }) => photos.map(({ id }) => id))

/** Two tabs that save in the same instant give their entries one `order`. Both must still agree on the first. */
const byAge = (one: StoredEntry, other: StoredEntry): number =>
  one.order - other.order ||
  Date.parse(one.createdAt) - Date.parse(other.createdAt) ||
  (one.slot < other.slot ? -1 : 1)

export async function openQueueStore({
  disk,
  owner,
  deletePhoto,
}: StoreParts): Promise<QueueStore> {
  const prefix = `${QUEUE_PREFIX}${owner.installationId}/${owner.userId}/`
  const texts = new Map<string, string>()
  const stored = new Map<string, StoredEntry>()
  const justSent = new Set<QueueEntry>()
  const contents = createSignal<QueueContents>({ entries: [], unreadable: [] })
  let lastChange: Promise<unknown> = Promise.resolve()
  let closed = false

  const inOrder = (): StoredEntry[] => [...stored.values()].sort(byAge)

  function publish(): void {
    contents.set({
      entries: [...justSent, ...withStates(inOrder())],
      unreadable: [...texts]
        .filter(([slot]) => !stored.has(slot))
        .map(([slot, text]) => ({ slot, text })),
    })
  }

  function inTurn(work: () => Promise<void>): Promise<void> {
    const turn = lastChange.then(async () => {
      if (closed) throw new Error('Sign in again to save this')
      await readDisk().then(work).finally(publish)
    })
    lastChange = turn.catch(() => undefined)
    return turn
  }

  function remember(slot: string, text: string | null): void {
    const entry = readStoredEntry(text ?? '')
    if (entry) stored.set(slot, { ...entry, slot })
    else stored.delete(slot)
    if (text === null) texts.delete(slot)
    else texts.set(slot, text)
  }

  async function write(slot: string, entry?: StoredEntry): Promise<void> {
    const text = entry ? JSON.stringify(entry) : null
    if (text) await disk.setItem(prefix + slot, text)
    else await disk.removeItem(prefix + slot)
    remember(slot, text)
  }

  async function readDisk(): Promise<void> {
    const gone = new Set(texts.keys())
    for (const [key, read] of await disk.readAll(prefix)) {
      const slot = key.slice(prefix.length)
      const known = texts.get(slot)
      const text = read ?? known ?? ''
      gone.delete(slot)
      if (text !== known) remember(slot, text)
    }
    for (const slot of gone) remember(slot, null)
  }

  async function apply(change: QueueChange): Promise<void> {
    const before = inOrder()
    const after = dropReplacedEntries(change(before))
    const kept = new Set(after.map(({ slot }) => slot))
    const written = after.filter((entry) => stored.get(entry.slot) !== entry)
    const erased = before.filter(({ slot }) => !kept.has(slot))
    // In this order, an app that is killed halfway has lost nothing.
    for (const entry of written) await write(entry.slot, entry)
    for (const { slot } of erased) await write(slot)
    const photosKept = new Set(photoIdsOf(after))
    await Promise.allSettled(
      photoIdsOf(before)
        .filter((id) => !photosKept.has(id))
        .map((id) => deletePhoto(id)),
    )
  }

  await readDisk()
  // A full disk must not keep the queue from opening.
  await inTurn(() => apply((entries) => entries)).catch(() => undefined)

  return {
    contents,
    change: (change, sent) =>
      inTurn(async () => {
        await apply(change)
        if (!sent) return
        const shown = { ...sent.entry, state: 'sent', failure: null } as const
        justSent.add(shown)
        void sent.shownUntil().finally(() => {
          justSent.delete(shown)
          publish()
        })
      }),
    discardUnreadable: (slot) => inTurn(() => write(slot)),
    readAgain: () => inTurn(() => Promise.resolve()),
    close: () => {
      closed = true
    },
  }
}
