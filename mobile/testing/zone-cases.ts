import {
  daysFrom,
  formatDay,
  formatMoment,
  localDateOf,
  monthRange,
  shiftDate,
  shiftMonths,
  weekOf,
  weekRange,
} from '@film-crew/domain/calendar'
import { workedIn } from '@film-crew/domain/hours/figures'
import { deviceStamp } from '@film-crew/domain/hours/stamp'
import { readTypedTime } from '@film-crew/domain/hours/typed-time'
import { setDeviceOffsets } from '@film-crew/domain/time-zone'

import { placeEnd, placeStart } from '../lib/hours/clock-placing.ts'
import { dateFromTimes } from '../lib/hours/day-draft.ts'
import { stepTime } from '../lib/hours/draft-edits.ts'
import { draftOf, timesOf } from './day-fixtures.ts'

// Run on both Hermes and Node, by hermes.test.ts.

const HOUR_MS = 3_600_000

function casesOn(date: string) {
  const shifts = ['0:30', '1:30', '2:15', '8', '10:30 pm'].flatMap((typed) => {
    const start = placeStart({ date, minutes: readTypedTime(typed)! })
    const startAt = start.stamp ?? start.twice?.[0]
    return [90, 150, 360].map((minutes) => {
      const end = startAt ? placeEnd(startAt, { minutes }) : {}
      const endAt = end.stamp ?? end.twice?.[1]
      const worked =
        startAt && endAt && workedIn({ startAt, endAt, mealMinutes: 30 })
      return { start, end, worked }
    })
  })
  const moments = [0, 1, 2, 5, 11, 13, 14, 15, 22, 23].map((hour) => {
    const now = new Date(Date.parse(date) + (hour + 0.5) * HOUR_MS)
    return [
      deviceStamp(now.getTime()),
      localDateOf(now),
      formatMoment(now.toISOString()),
      dateFromTimes(timesOf('16', '2'), now),
      stepTime(draftOf(date, ['', '']), 0, 1, now).times,
    ]
  })
  const calendar = [
    weekRange(weekOf(date)),
    monthRange(date),
    shiftMonths(date, 1),
    daysFrom('2026-01-01', date),
    formatDay(date),
  ]
  return { date, shifts, moments, calendar }
}

/** `changes` lists from when each offset holds, as the system would tell a phone. */
export function runCases(dates: string[], changes?: [number, number][]) {
  if (changes)
    setDeviceOffsets(
      (moment) =>
        changes.filter(([from]) => from <= moment.getTime()).pop()![1],
    )
  return JSON.stringify(
    dates.flatMap((date) =>
      [-1, 0, 1].map((by) => casesOn(shiftDate(date, by))),
    ),
  )
}
