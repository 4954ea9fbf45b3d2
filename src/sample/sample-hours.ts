import { randomUUID } from 'node:crypto'

import { noonOn } from '@film-crew/domain/calendar'
import { dateOfStamp } from '@film-crew/domain/hours/stamp'
import type { TimeSpan } from '@film-crew/domain/hours/figures'

import type { Scope } from '#/lib/company.ts'
import { applyOp, sampleStamp } from './sample-basics.ts'
import type { SampleBasics } from './sample-basics.ts'

const DAYS_BACK = 35
/** So many days ago, one shoot ended and its hours were closed. */
export const LAST_CLOSED_DAY = 25
const SUNDAY = 0
const USUAL_SHIFT = { start: '09:00', end: '20:00', mealMinutes: 60 }
const SHIFTS = [
  USUAL_SHIFT,
  { start: '08:00', end: '20:30', mealMinutes: 30 },
  {
    start: '11:00',
    end: '23:00',
    mealMinutes: 45,
    note: 'Dusk exteriors at the harbour',
  },
  { start: '07:30', end: '18:00', mealMinutes: 60 },
  { start: '09:00', end: '18:30', mealMinutes: 60 },
]

export function isWorkingDay(scope: Scope, daysAgo: number): boolean {
  return (
    noonOn(dateOfStamp(sampleStamp(scope, daysAgo, '12:00'))).getDay() !==
    SUNDAY
  )
}

export function sampleShift(
  scope: Scope,
  daysAgo: number,
): TimeSpan & { mealMinutes: number; note?: string } {
  const { start, end, ...rest } = SHIFTS[daysAgo % SHIFTS.length] ?? USUAL_SHIFT
  return {
    ...rest,
    startAt: sampleStamp(scope, daysAgo, start),
    endAt: sampleStamp(scope, daysAgo, end),
  }
}

export async function addSampleHours(
  scope: Scope,
  { people, shoots }: SampleBasics,
): Promise<void> {
  for (const user of [people.all, people.crew, people.fleet]) {
    for (let daysAgo = DAYS_BACK; daysAgo >= 1; daysAgo -= 1) {
      if (!isWorkingDay(scope, daysAgo)) continue
      const entry = {
        id: randomUUID(),
        ...sampleShift(scope, daysAgo),
        shootId: (daysAgo >= LAST_CLOSED_DAY
          ? shoots.closed
          : daysAgo % 9 > 6
            ? shoots.spot
            : shoots.feature
        ).id,
      }
      const atWrap = { ...scope, user, now: new Date(entry.endAt) }
      // One day was first logged with the wrong meal, so that there is a correction to look at.
      if (daysAgo === 2)
        await applyOp(atWrap, 'workday.save', { ...entry, mealMinutes: 0 })
      await applyOp(atWrap, 'workday.save', entry)
    }
  }
}
