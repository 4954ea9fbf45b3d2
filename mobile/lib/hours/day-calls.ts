// What a person's calls propose for their days.
import { callOverAt } from '@film-crew/domain/calls/call-rules'
import { dateOfStamp, minutesBetween } from '@film-crew/domain/hours/stamp'
import type { CallFacts, OwnCall } from '@film-crew/domain/calls/call-contract'

import { countsAsState } from '../queue/entry-states.ts'
import { minutesSince, typedTimeOf } from './day-draft.ts'
import { isSameShoot } from './day-form.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'
import type { DayDraft } from './day-draft.ts'
import type { LoggedDay, ShootChoice } from './logged-days.ts'

/** The office reads a call without the person's state. */
export type DayCall = CallFacts & Partial<Pick<OwnCall, 'state'>>

export function shootOfCall({ shootId, shootName }: DayCall): ShootChoice {
  return { kind: 'listed', id: shootId, name: shootName }
}

/** A waiting day whose shoot the server has yet to find is known by its times. */
export function dayOfCall(
  call: DayCall,
  days: readonly LoggedDay[],
): LoggedDay | undefined {
  return days.find(
    ({ date, shoot, startAt, endAt }) =>
      date === call.date &&
      (isSameShoot(shoot, shootOfCall(call)) ||
        (!shoot.id &&
          minutesBetween(call.startAt, endAt) > 0 &&
          minutesBetween(startAt, callOverAt(call)) > 0)),
  )
}

export function callsToLog(
  calls: readonly DayCall[],
  days: readonly LoggedDay[],
): DayCall[] {
  return calls.filter(
    (call) =>
      call.state !== 'logged' &&
      call.state !== 'declined' &&
      !dayOfCall(call, days),
  )
}

/** With the "I didn't work" answers that are on their way. A failed one answers nothing. */
export function withDeclines(
  calls: readonly OwnCall[],
  entries: readonly QueueEntry[],
): OwnCall[] {
  const declined = entries
    .filter(countsAsState)
    .flatMap(({ type, payload }) => (type === 'call.decline' ? payload.id : []))
  return calls.map((call) =>
    declined.includes(call.id) ? { ...call, state: 'declined' } : call,
  )
}

export function hasBegun({ startAt }: { startAt: string }, now: Date): boolean {
  return minutesSince(startAt, now) >= 0
}

/** Of a date's calls, by start: the last that has begun, or else the first to come. */
export function callOn(
  date: string,
  calls: readonly DayCall[],
  now: Date,
): DayCall | undefined {
  const dated = calls.filter((call) => call.date === date)
  return dated.filter((call) => hasBegun(call, now)).at(-1) ?? dated[0]
}

/** No other day can tell an end or a meal that the call leaves out. */
export function draftOfCall(call: DayCall): DayDraft {
  return {
    date: call.date,
    countsForDayBefore: call.date !== dateOfStamp(call.startAt),
    times: [call.startAt, call.endAt].map(typedTimeOf),
    meal: String(call.mealMinutes ?? 0),
    addedMeals: [],
    shoot: shootOfCall(call),
    note: '',
  }
}

/** The shoots that the person was called for up to a date, as if those days were logged. */
export function calledDays(
  calls: readonly DayCall[],
  date: string,
): Pick<LoggedDay, 'date' | 'shoot'>[] {
  return calls
    .filter((call) => call.date <= date && call.state !== 'declined')
    .map((call) => ({ date: call.date, shoot: shootOfCall(call) }))
}
