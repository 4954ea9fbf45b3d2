import { v5 as idFrom } from 'uuid'

import { opDefinition } from '@film-crew/domain/ops'
import { RefusalError } from '@film-crew/domain/refusal'
import type { OpEnvelope, OpReceipt } from '@film-crew/domain/ops'
import type { ReadReply } from '@film-crew/domain/reads'

import { amendEntry, removeSentEntry } from './queue-changes.ts'
import { mayHaveArrived } from './queue-entry.ts'
import type { QueueEntry, QueuedPhoto, StoredEntry } from './queue-entry.ts'
import type { QueueStore } from './queue-store.ts'

const FINAL_REFUSALS: readonly number[] = [400, 403, 404, 409, 413]
const LONGEST_DELAY_MS = 60_000

export interface SenderParts {
  store: QueueStore
  sendOp: (op: OpEnvelope) => Promise<OpReceipt>
  /** Null when the op never arrived. */
  findAnswer: (opId: string) => Promise<ReadReply<'op'> | null>
  uploadPhoto: (photo: QueuedPhoto) => Promise<void>
  onSent: (entry: QueueEntry, result: unknown) => Promise<void>
  onRefused: (entry: QueueEntry, refusal: RefusalError) => void
}

export interface QueueSender {
  /** Resolves when the sender has nothing more that it can do now. */
  wake: () => Promise<void>
  stop: () => void
}

/** Jitter keeps a whole crew from retrying in step when the signal returns. */
export function retryDelayMs(attempts: number, random: number): number {
  return Math.min(LONGEST_DELAY_MS, 1000 * 2 ** attempts) * (0.5 + random / 2)
}

/** What an entry needs can lie behind it, when a later version took the place of a failed one. */
function firstNeeded(
  entry: QueueEntry,
  entries: readonly QueueEntry[],
): QueueEntry {
  const needed = entries.find(({ slot }) => entry.waitsFor.includes(slot))
  return needed ? firstNeeded(needed, entries) : entry
}

/** Sends entries one at a time, in order, after finding out what became of those that were set aside. */
export function startQueueSender(parts: SenderParts): QueueSender {
  const { store, sendOp, findAnswer, uploadPhoto } = parts
  const status = { stopped: false, wokenAgain: false }
  let running: Promise<void> | null = null
  let timer: ReturnType<typeof setTimeout> | undefined

  const findEntry = (opId: string): QueueEntry | undefined =>
    store.contents.get().entries.find((entry) => entry.opId === opId)

  function nextEntry(): QueueEntry | undefined {
    const { entries } = store.contents.get()
    if (status.stopped) return undefined
    const first = entries.find(({ state }) => state === 'waiting')
    return (
      entries.find(mayHaveArrived) ?? (first && firstNeeded(first, entries))
    )
  }

  const amend = (opId: string, changes: Partial<StoredEntry>): Promise<void> =>
    store.change((entries) => amendEntry(entries, opId, changes))

  const markSent = (entry: QueueEntry, result: unknown): Promise<void> =>
    store.change((entries) => removeSentEntry(entries, entry), {
      entry,
      shownUntil: () => parts.onSent(entry, result),
    })

  async function lookUp(entry: QueueEntry): Promise<void> {
    const answer = await findAnswer(entry.opId)
    if (answer && !answer.refusal) return markSent(entry, answer.result)
    const failure = answer?.refusal ?? {
      code: 'never_arrived',
      message: 'It was set aside, and never reached the server',
    }
    await amend(entry.opId, { failure })
  }

  async function deliver(entry: QueueEntry): Promise<void> {
    let photos = entry.photos
    for (const photo of entry.photos.filter(({ uploaded }) => !uploaded)) {
      await uploadPhoto(photo)
      photos = photos.map((one) =>
        one.id === photo.id ? { ...one, uploaded: true } : one,
      )
      await amend(entry.opId, { photos })
    }
    // It may have been set aside or discarded while its photos went up.
    if (findEntry(entry.opId)?.state !== 'waiting') return
    await markSent(entry, (await sendOp(entry)).result)
  }

  async function settleRefusal(
    entry: QueueEntry,
    refusal: RefusalError,
  ): Promise<void> {
    if (refusal.status === 404 && opDefinition(entry.type).doneIfMissing)
      return markSent(entry, null)
    // A restore or a clean-up has taken photos that went up on an earlier try.
    if (
      refusal.code === 'unknown_photo' &&
      entry.photos.some(({ uploaded }) => uploaded)
    ) {
      const photos = entry.photos.map((one) => ({ ...one, uploaded: false }))
      // Not a random id: two tabs that get this refusal must send the same op.
      const opId = idFrom(entry.opId, idFrom.URL)
      return amend(entry.opId, { opId, photos })
    }
    await amend(entry.opId, {
      attempts: entry.attempts + 1,
      lastError: refusal.message,
      failure: refusal.body,
    })
    // Unless a later version has taken its place.
    if (findEntry(entry.opId)) parts.onRefused(entry, refusal)
  }

  /** True when the entry is dealt with, so that the next may go. */
  async function attempt(entry: QueueEntry): Promise<boolean> {
    try {
      await (mayHaveArrived(entry) ? lookUp(entry) : deliver(entry))
      return true
    } catch (error) {
      const refusal = error instanceof RefusalError ? error : null
      if (refusal && FINAL_REFUSALS.includes(refusal.status)) {
        await settleRefusal(entry, refusal)
        return true
      }
      if (refusal?.status === 401) status.stopped = true
      await amend(entry.opId, {
        attempts: entry.attempts + 1,
        lastError: (error as Error).message,
      })
      return false
    }
  }

  async function drain(): Promise<void> {
    // A tab that was suspended has missed the others' changes.
    await store.readAgain().catch(() => undefined)
    for (let entry = nextEntry(); entry; entry = nextEntry()) {
      status.wokenAgain = false
      // If the disk refuses a write, the entry is simply tried again.
      const isDealtWith = await attempt(entry).catch(() => false)
      if (!isDealtWith && !(status.wokenAgain as boolean)) return
    }
  }

  function wake(): Promise<void> {
    status.wokenAgain = true
    clearTimeout(timer)
    running ??= drain().finally(() => {
      running = null
      const stuck = nextEntry()
      if (stuck)
        timer = setTimeout(
          () => void wake(),
          retryDelayMs(stuck.attempts, Math.random()),
        )
    })
    return running
  }

  void wake()
  return {
    wake,
    stop: () => {
      status.stopped = true
      clearTimeout(timer)
    },
  }
}
