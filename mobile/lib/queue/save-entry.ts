import { RefusalError } from '@film-crew/domain/refusal'

import { announceProblem, askToConfirm } from '../prompts.ts'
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

export function explainSaveError(error: unknown): string {
  return error instanceof RefusalError
    ? error.message
    : 'This could not be saved on the phone. Free some space and try again.'
}

/** For an entry that a button makes, with no form to show a failed save. */
export async function saveOrAnnounce(
  outbox: Outbox,
  entry: NewEntry,
): Promise<void> {
  await saveEntry(outbox, entry).catch((error: unknown) =>
    announceProblem(explainSaveError(error)),
  )
}
