import {
  callOfEntry,
  isSameShootingDay,
} from '@film-crew/domain/calls/call-rules'
import { termsOfShoot } from '@film-crew/domain/hours/figures'
import { minutesBetween } from '@film-crew/domain/hours/stamp'
import type { Call } from '@film-crew/domain/calls/call-contract'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { applyEntries } from '../queue/apply-entries.ts'
import type { Shown } from '../queue/apply-entries.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'

/** The office's calls as they will be once the waiting entries have arrived, earliest first. */
export function withCallEntries(
  calls: readonly Call[],
  entries: readonly QueueEntry[],
  shoots: readonly Shoot[],
): Shown<Call>[] {
  return applyEntries<Call>(calls, entries, {
    'call.save': {
      idOf: ({ id }) => id,
      apply: (call, { payload }) => {
        const { base: _base, ...entered } = callOfEntry(payload, call)
        const shoot = shoots.find(({ id }) => id === entered.shootId)
        return {
          ...entered,
          shootName: shoot?.name ?? 'Shoot',
          minTurnaroundMinutes: shoot
            ? termsOfShoot(shoot).minTurnaroundMinutes
            : 0,
          declinedIds:
            call && isSameShootingDay(call, payload) ? call.declinedIds : [],
          cancelledAt: call?.cancelledAt ?? null,
        }
      },
    },
    'call.cancel': { idOf: ({ id }) => id, apply: () => undefined },
  }).sort((one, other) => minutesBetween(other.startAt, one.startAt))
}
