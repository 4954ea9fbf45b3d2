import type { Shoot, Subproject } from '@film-crew/domain/shoots/shoot-contract'

import { applyEntries } from '../queue/apply-entries.ts'
import type { Shown } from '../queue/apply-entries.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'

/** By name, with the closed last. */
export function shootsWithEntries(
  shoots: readonly Shoot[],
  entries: readonly QueueEntry[],
): Shown<Shoot>[] {
  return applyEntries(shoots, entries, {
    'shoot.save': {
      idOf: ({ id }) => id,
      apply: (shoot, { payload: { base: _base, active, ...details } }) => ({
        ...details,
        active: active ?? shoot?.active ?? true,
      }),
    },
  }).sort(
    (one, other) =>
      Number(other.active) - Number(one.active) ||
      one.name.localeCompare(other.name),
  )
}

export function subprojectsWithEntries(
  shootId: string,
  subprojects: readonly Subproject[],
  entries: readonly QueueEntry[],
): Shown<Subproject>[] {
  return applyEntries(subprojects, entries, {
    'subproject.save': {
      idOf: (payload) => (payload.shootId === shootId ? payload.id : null),
      apply: (_before, { payload: { id, name } }) => ({ id, shootId, name }),
    },
  })
}
