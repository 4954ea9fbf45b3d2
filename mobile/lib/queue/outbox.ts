import { startQueueSender } from './queue-sender.ts'
import { openQueueShelf } from './queue-shelf.ts'
import type { NewEntry, QueueEntry } from './queue-entry.ts'
import type { SenderParts } from './queue-sender.ts'
import type { QueueShelf, ShelfParts } from './queue-shelf.ts'

/** The screen shows a new entry before the server's answer competes for the thread. */
const DRAW_FIRST_MS = 100

/** A user's queue with its sender. */
export interface Outbox extends Pick<
  QueueShelf,
  'contents' | 'add' | 'discard'
> {
  sendNow: () => Promise<void>
  /** Moves a stuck entry to the failed list, so that the others can go. */
  setAside: (entry: QueueEntry) => Promise<void>
  /** Sends a failed entry as it is, as a new op: the old opId would only get its first answer. */
  retry: (entry: QueueEntry) => Promise<void>
  close: () => void
}

export async function openOutbox(
  parts: ShelfParts & Omit<SenderParts, 'shelf'>,
): Promise<Outbox> {
  const shelf = await openQueueShelf(parts)
  const sender = startQueueSender({ ...parts, shelf })
  const thenWake = (change: Promise<void>): Promise<void> =>
    change.then(() => void sender.wake())
  return {
    contents: shelf.contents,
    add: (entry, slot) =>
      shelf
        .add(entry, slot)
        .then(() => void setTimeout(() => void sender.wake(), DRAW_FIRST_MS)),
    discard: (slot) => thenWake(shelf.discard(slot)),
    sendNow: sender.wake,
    setAside: ({ opId, lastError }) =>
      thenWake(
        shelf.amend(opId, {
          failure: {
            code: 'set_aside',
            message: `Set aside. Last try: ${lastError ?? 'none'}`,
          },
        }),
      ),
    retry: ({ type, payload, about, formPath, photos, slot }) =>
      thenWake(
        shelf.add({ type, payload, about, formPath, photos } as NewEntry, slot),
      ),
    close: () => {
      sender.stop()
      shelf.close()
    },
  }
}
