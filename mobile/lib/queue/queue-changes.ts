// Each takes the queue's entries, and returns them as they should be. Unchanged entries keep their identity.
import { withBaseOfEarlier } from '@film-crew/domain/corrections'
import { correctionOf, opDefinition } from '@film-crew/domain/ops'
import type { HasBase } from '@film-crew/domain/corrections'

import {
  countsAsState,
  followersOf,
  keyMadeBy,
  recordOf,
  timeOf,
  withStates,
} from './entry-states.ts'
import { NEED_GONE, describeEntry, mayHaveArrived } from './queue-entry.ts'
import type { StoredEntry } from './queue-entry.ts'

type Entries = readonly StoredEntry[]

export function amendEntry(
  entries: Entries,
  opId: string,
  changes: Partial<StoredEntry>,
): Entries {
  return entries.map((entry) =>
    entry.opId === opId ? { ...entry, ...changes } : entry,
  )
}

/** Those that needed the old entry, and don't need the new one, fail: sent now, they would mean something else. */
export function replaceEntry(
  entries: Entries,
  old: StoredEntry,
  replacement?: StoredEntry,
): Entries {
  const before = withStates(entries)
  const replaced = entries
    .filter(({ slot }) => slot !== old.slot && slot !== replacement?.slot)
    .concat(replacement ?? [])
  const stillFollowing = new Set(
    followersOf(replacement?.slot ?? '', withStates(replaced)).map(
      ({ slot }) => slot,
    ),
  )
  const stranded = followersOf(old.slot, before)
    .map(({ slot }) => slot)
    .filter((slot) => slot !== replacement?.slot && !stillFollowing.has(slot))
  return replaced.map((entry) => {
    if (entry.failure || !stranded.includes(entry.slot)) return entry
    const failure = opDefinition(entry.type).askInstead?.(entry.payload) ?? {
      code: NEED_GONE,
      message: `It needed “${describeEntry(old)}”, which was not saved`,
    }
    return { ...entry, failure }
  })
}

/** Earlier entries that make the same thing are no longer what later ones mean. */
export function removeSentEntry(entries: Entries, sent: StoredEntry): Entries {
  const [key, time] = [keyMadeBy(sent), timeOf(sent)]
  return entries
    .filter(({ opId }) => opId !== sent.opId)
    .map((entry) => {
      if (!time || !key || keyMadeBy(entry) !== key) return entry
      const isOvertaken =
        Date.parse(timeOf(entry) ?? '') <= Date.parse(time) &&
        !(Date.parse(entry.overtakenAt ?? '') <= Date.parse(time))
      return isOvertaken ? { ...entry, overtakenAt: time } : entry
    })
}

/** A later version of a record takes the place of one that will not be sent. */
export function dropReplacedEntries(entries: Entries): Entries {
  const versions = withStates(entries).filter(
    ({ type }) => opDefinition(type).replacesFailed,
  )
  for (const old of versions) {
    if (countsAsState(old) || mayHaveArrived(old)) continue
    const next = versions.find(
      (other) => other.order > old.order && recordOf(other) === recordOf(old),
    )
    const later = entries.find(({ slot }) => slot === next?.slot)
    if (!later) continue
    const payload = withBaseOfEarlier(later.payload as HasBase, {
      correction: correctionOf(old.type),
      payload: old.payload as HasBase,
    })
    const { order, replacedOrder = order, overtakenAt } = old
    return dropReplacedEntries(
      replaceEntry(entries, old, {
        ...later,
        payload,
        replacedOrder,
        overtakenAt,
      }),
    )
  }
  return entries
}
