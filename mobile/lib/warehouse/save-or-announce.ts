import { announceProblem } from '../prompts.ts'
import { saveEntry } from '../queue/save-entry.ts'
import { explainSaveError } from '../queue/use-entry-form.ts'
import type { Outbox } from '../queue/outbox.ts'
import type { NewEntry } from '../queue/queue-entry.ts'

/** For an entry that a button makes, with no form to show a failed save. */
export async function saveOrAnnounce(
  outbox: Outbox,
  entry: NewEntry,
): Promise<void> {
  await saveEntry(outbox, entry).catch((error: unknown) =>
    announceProblem(explainSaveError(error)),
  )
}
