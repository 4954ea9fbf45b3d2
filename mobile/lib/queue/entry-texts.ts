import { NOT_ALLOWED } from '@film-crew/domain/refusal'
import { counted } from '@film-crew/domain/text'
import type { RefusalBody } from '@film-crew/domain/refusal'

import { blockerOf, followersOf } from './entry-states.ts'
import { describeEntry, mayHaveArrived } from './queue-entry.ts'
import type { QueueEntry } from './queue-entry.ts'

const MOST_NAMED = 4

export function explainFailure({ code, message }: RefusalBody): string {
  return code === NOT_ALLOWED
    ? `${message}. Ask the office for access, then retry.`
    : message
}

/** For a failed or held entry. */
export function explainUnsent(
  entry: QueueEntry,
  entries: readonly QueueEntry[],
): string {
  if (mayHaveArrived(entry)) return 'Set aside. It may have arrived'
  if (entry.failure) return `Not saved: ${explainFailure(entry.failure)}`
  const blocker = blockerOf(entry, entries)
  return `Waits for “${blocker ? describeEntry(blocker) : 'a failed entry'}”`
}

export function explainDiscard(
  entry: QueueEntry,
  entries: readonly QueueEntry[],
): string {
  const fate = mayHaveArrived(entry)
    ? 'It may have arrived, and with no signal the app can’t check. If it did, it stays saved.'
    : 'It will not be sent, and can’t be brought back.'
  const followers = followersOf(entry.slot, entries).filter(
    ({ failure }) => !failure,
  )
  if (followers.length === 0) return fate
  const named = followers.slice(0, MOST_NAMED).map(describeEntry)
  const more = followers.length - named.length
  return [
    fate,
    `${counted(followers.length, 'entry needs', 'entries need')} it, and will ask you what to do:`,
    ...named,
    ...(more > 0 ? [`and ${more} more`] : []),
  ].join('\n')
}
