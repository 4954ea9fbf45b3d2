import { isCallOver } from '@film-crew/domain/calls/call-rules'
import { shortTurnaround } from '@film-crew/domain/calls/person-calls'
import type { OwnCall } from '@film-crew/domain/calls/call-contract'

import { countsAsState } from '../queue/entry-states.ts'
import type { LoggedDay } from '../hours/logged-days.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'

export interface ShownCall {
  call: OwnCall
  /** In minutes, when it is short. */
  turnaround: number | null
}

export interface OwnCallsNow {
  /** The call under way, if any, and the next to start. */
  next: ShownCall[]
  /** Latest first. */
  missing: OwnCall[]
}

const startOf = ({ startAt }: { startAt: string }): number =>
  Date.parse(startAt)

/** A person's calls by this phone's clock, less those that a waiting day or "I didn't work" answers. */
export function ownCallsNow(
  calls: readonly OwnCall[],
  days: readonly LoggedDay[],
  declines: readonly QueueEntry<'call.decline'>[],
  now: Date,
): OwnCallsNow {
  const declined = declines
    .filter(countsAsState)
    .map(({ payload }) => payload.id)
  const unanswered = calls.filter(
    ({ id, state, date, shootId }) =>
      (state === 'open' || state === 'missing') &&
      !declined.includes(id) &&
      !days.some((day) => day.date === date && day.shoot.id === shootId),
  )
  const missing = unanswered.filter(
    (call) => call.state === 'missing' || isCallOver(call, now),
  )
  const open = unanswered.filter((call) => !missing.includes(call))
  const next = [
    ...open.filter((call) => startOf(call) <= now.getTime()).slice(-1),
    ...open.filter((call) => startOf(call) > now.getTime()).slice(0, 1),
  ]
  const work = [...days, ...unanswered].sort(
    (one, other) => startOf(one) - startOf(other),
  )
  return {
    next: next.map((call) => ({
      call,
      turnaround: shortTurnaround(work[work.indexOf(call) - 1], call),
    })),
    missing: missing.reverse(),
  }
}
