import { askToConfirm } from '../prompts.ts'
import { describeEntry } from './queue-entry.ts'
import type { Outbox } from './outbox.ts'
import type { NewEntry } from './queue-entry.ts'

/** How screens add an entry. False when it would be held, and the user would rather not save it. */
export async function saveEntry(
  outbox: Outbox,
  entry: NewEntry,
  slot?: string,
): Promise<boolean> {
  const blocker = outbox.blockerFor(entry, slot)
  const isWanted =
    !blocker ||
    (await askToConfirm({
      title: 'This will wait for a failed entry',
      message: `It needs “${describeEntry(blocker)}”, and is sent once you have mended that in Settings.`,
      label: 'Save and wait',
      cancelLabel: 'Keep editing',
    }))
  if (isWanted) await outbox.add(entry, slot)
  return isWanted
}
