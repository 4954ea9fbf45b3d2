import {
  formatGroup,
  groupsChangedBy,
  valuesOf,
} from '@film-crew/domain/corrections'
import { opDefinition } from '@film-crew/domain/ops'
import { NOT_ALLOWED } from '@film-crew/domain/refusal'
import { counted, excerptOf } from '@film-crew/domain/text'
import type { HasBase } from '@film-crew/domain/corrections'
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

/** What a correction changes, a line for each part, so that none is discarded unseen. */
export function listChanges({ type, payload, about }: QueueEntry): string[] {
  const { corrects } = opDefinition(type)
  const entered = payload as HasBase
  if (!corrects || !entered.base) return []
  const values = { ...valuesOf(corrects, entered), about }
  return groupsChangedBy(corrects, entered).map(
    (group) => `${group.label}: ${excerptOf(formatGroup(group, values))}`,
  )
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
