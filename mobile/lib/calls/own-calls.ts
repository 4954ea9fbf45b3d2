// What Home offers to log, and which calls it shows.
import { localDateOf, shiftDate } from '@film-crew/domain/calendar'
import {
  shortTurnaround,
  workBefore,
} from '@film-crew/domain/calls/person-calls'
import { byStart } from '@film-crew/domain/hours/shift-rules'

import { callsToLog, dayOfCall, hasBegun } from '../hours/day-calls.ts'
import { minutesSince } from '../hours/day-draft.ts'
import type { DayCall } from '../hours/day-calls.ts'
import type { LoggedDay } from '../hours/logged-days.ts'

const WRAP_NOW_MINUTES = 16 * 60

export interface HomeOffers {
  /** What the main button logs: the latest unanswered call that began today or yesterday. */
  main: DayCall | undefined
  offersWrapNow: boolean
  offersToday: boolean
  offersYesterday: boolean
  /** The other unanswered calls that have begun, latest first. */
  others: DayCall[]
  /** A call that was logged before its end, and the next to begin. */
  coming: DayCall[]
}

/** By this phone's clock. `calls` and `days` are by start, and hold what waits in the queue. */
export function offersAt(
  now: Date,
  calls: readonly DayCall[],
  days: readonly LoggedDay[],
): HomeOffers {
  const today = localDateOf(now)
  const yesterday = shiftDate(today, -1)
  const begun = callsToLog(calls, days)
    .filter((call) => hasBegun(call, now))
    .reverse()
  const main = begun.find(
    ({ startAt }) => localDateOf(new Date(startAt)) >= yesterday,
  )
  const accepted = calls.filter(({ state }) => state !== 'declined')
  const isStillWorked = (call: DayCall): boolean => {
    const endAt = hasBegun(call, now) && dayOfCall(call, days)?.endAt
    return endAt ? minutesSince(endAt, now) < 0 : false
  }
  return {
    main,
    offersWrapNow:
      main?.endAt === null &&
      minutesSince(main.startAt, now) <= WRAP_NOW_MINUTES,
    offersToday: main?.date !== today,
    offersYesterday: ![...calls, ...days].some(
      ({ date }) => date === yesterday,
    ),
    others: begun.filter((call) => call !== main),
    coming: [
      ...accepted.filter(isStillWorked),
      ...accepted.filter((call) => !hasBegun(call, now)).slice(0, 1),
    ],
  }
}

/** The turnaround before a call that is still to be logged, in minutes, if it is short. */
export function shortTurnaroundOf(
  call: DayCall,
  calls: readonly DayCall[],
  days: readonly LoggedDay[],
): number | null {
  const work = [...days, ...callsToLog(calls, days)].sort(byStart)
  return work.includes(call)
    ? shortTurnaround(workBefore(call, work), call)
    : null
}
