// What a person's calls propose for their days.
import { localDateOf } from '@film-crew/domain/calendar'
import { callOverAt } from '@film-crew/domain/calls/call-rules'
import {
  clockOfStamp,
  dateOfStamp,
  deviceStamp,
  minutesBetween,
  offsetOf,
} from '@film-crew/domain/hours/stamp'
import type { CallFacts, OwnCall } from '@film-crew/domain/calls/call-contract'

import { WRAP_WINDOW, minutesSince } from './day-draft.ts'
import { isSameShoot } from './day-form.ts'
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

export function hasBegun({ startAt }: DayCall, now: Date): boolean {
  return minutesSince(startAt, now) > 0
}

/** With no wrap yet, any time until the call is over may be its wrap. */
function isAtWrap(call: DayCall, now: Date): boolean {
  const ago = minutesSince(callOverAt(call), now)
  return call.endAt
    ? ago <= WRAP_WINDOW.minutesAfter && -ago <= WRAP_WINDOW.minutesBefore
    : hasBegun(call, now) && ago < 0
}

/** The call that "today" means: one at its wrap, or else under way, or else of today. `calls` are by start. */
export function callForNow(
  calls: readonly DayCall[],
  now: Date,
): DayCall | undefined {
  const today = localDateOf(now)
  const begun = calls.filter(
    (call) =>
      hasBegun(call, now) &&
      (call.date === today ||
        minutesSince(callOverAt(call), now) < 0 ||
        isAtWrap(call, now)),
  )
  const wrapped = begun.filter((call) => call.endAt && isAtWrap(call, now))
  return (
    [...begun, ...wrapped].at(-1) ?? calls.find(({ date }) => date === today)
  )
}

/** What the call leaves open stays as in `usual`, except the end, which no other day can tell. */
export function draftOfCall(
  call: DayCall,
  usual: DayDraft,
  now: Date,
): DayDraft {
  const endAt =
    call.endAt ?? (isAtWrap(call, now) ? deviceStamp(now.getTime()) : null)
  return {
    ...usual,
    date: call.date,
    countsForDayBefore: call.date !== dateOfStamp(call.startAt),
    times: [call.startAt, endAt].map((stamp) =>
      stamp
        ? { text: clockOfStamp(stamp), offset: offsetOf(stamp) }
        : { text: '' },
    ),
    meal: String(call.mealMinutes ?? usual.meal),
    shoot: shootOfCall(call),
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
