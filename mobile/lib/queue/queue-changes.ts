// Each takes the queue's entries, and returns them as they should be. Unchanged entries keep their identity.
import {
  carriesChangesOf,
  withBaseOfEarlier,
} from '@film-crew/domain/corrections'
import { correctionOf, opDefinition } from '@film-crew/domain/ops'
import type { EnteredChange, HasBase } from '@film-crew/domain/corrections'

import {
  countsAsState,
  followersOf,
  keyMadeBy,
  recordIdOf,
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

const changeOf = ({ type, payload }: StoredEntry): EnteredChange => ({
  correction: correctionOf(type),
  payload: payload as HasBase,
})

/**
 * An entry leaves the queue only when the server has it, when its author discards it, or when a later entry that
 * was made from it carries all of its changes. This is the last of the three.
 */
export function dropReplacedEntries(entries: Entries): Entries {
  const versions = withStates(entries).filter(
    ({ type }) => opDefinition(type).replacesFailed,
  )
  for (const old of versions) {
    if (countsAsState(old) || mayHaveArrived(old)) continue
    const next = versions.find(
      (other) =>
        other.order > old.order &&
        recordIdOf(other) === recordIdOf(old) &&
        correctionOf(other.type).record === correctionOf(old.type).record &&
        carriesChangesOf(changeOf(other), changeOf(old)),
    )
    const later = entries.find(({ slot }) => slot === next?.slot)
    if (!later) continue
    const payload = withBaseOfEarlier(later.payload as HasBase, changeOf(old))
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
