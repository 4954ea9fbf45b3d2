import { opDefinition } from '@film-crew/domain/ops'
import { RefusalError } from '@film-crew/domain/refusal'
import type { OpEnvelope, OpReceipt } from '@film-crew/domain/ops'

import type { QueueEntry, QueuedPhoto } from './queue-entry.ts'
import type { QueueShelf } from './queue-shelf.ts'

const FINAL_REFUSALS: readonly number[] = [400, 403, 404, 409, 413]
const LONGEST_DELAY_MS = 60_000

export interface SenderParts {
  shelf: QueueShelf
  sendOp: (op: OpEnvelope) => Promise<OpReceipt>
  uploadPhoto: (photo: QueuedPhoto) => Promise<void>
  onSent: (entry: QueueEntry, result: unknown) => Promise<void>
  onRefused: (entry: QueueEntry, refusal: RefusalError) => void
}

export interface QueueSender {
  /** Resolves when the sender has nothing more that it can send now. */
  wake: () => Promise<void>
  stop: () => void
}

/** Jitter keeps a whole crew from retrying in step when the signal returns. */
export function retryDelayMs(attempts: number, random: number): number {
  return Math.min(LONGEST_DELAY_MS, 1000 * 2 ** attempts) * (0.5 + random / 2)
}

/** Sends entries one at a time, in order. */
export function startQueueSender({
  shelf,
  sendOp,
  uploadPhoto,
  onSent,
  onRefused,
}: SenderParts): QueueSender {
  const status = { stopped: false, wokenAgain: false }
  let running: Promise<void> | null = null
  let timer: ReturnType<typeof setTimeout> | undefined

  const nextEntry = (): QueueEntry | undefined =>
    status.stopped
      ? undefined
      : shelf.contents.get().entries.find(({ state }) => state === 'waiting')

  async function deliver(entry: QueueEntry): Promise<void> {
    let photos = entry.photos
    for (const photo of entry.photos.filter(({ uploaded }) => !uploaded)) {
      await uploadPhoto(photo)
      photos = photos.map((one) =>
        one.id === photo.id ? { ...one, uploaded: true } : one,
      )
      await shelf.amend(entry.opId, { photos })
    }
    const { result } = await sendOp(entry)
    await shelf.removeSent(entry.opId, () => onSent(entry, result))
  }

  /** True when the entry is dealt with, so that the next may go. */
  async function attempt(entry: QueueEntry): Promise<boolean> {
    try {
      await deliver(entry)
      return true
    } catch (error) {
      const refusal = error instanceof RefusalError ? error : null
      if (refusal?.status === 404 && opDefinition(entry.type).doneIfMissing) {
        await shelf.removeSent(entry.opId, () => onSent(entry, null))
        return true
      }
      if (refusal?.status === 401) status.stopped = true
      const tried = {
        attempts: entry.attempts + 1,
        lastError: (error as Error).message,
      }
      if (!refusal || !FINAL_REFUSALS.includes(refusal.status)) {
        await shelf.amend(entry.opId, tried)
        return false
      }
      await shelf.amend(entry.opId, { ...tried, failure: refusal.body })
      onRefused(entry, refusal)
      return true
    }
  }

  async function drain(): Promise<void> {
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
