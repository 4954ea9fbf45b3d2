import { draftOfDay } from '../lib/hours/day-draft.ts'
import type { DayDraft } from '../lib/hours/day-draft.ts'
import type { LoggedDay } from '../lib/hours/logged-days.ts'

export const SHOOT = { kind: 'listed', id: 'a', name: 'Faro' } as const

export function logged(
  startAt: string,
  endAt: string,
  more: Partial<LoggedDay> = {},
): LoggedDay {
  return {
    id: startAt,
    date: startAt.slice(0, 10),
    startAt,
    endAt,
    pauses: [],
    mealMinutes: 0,
    note: '',
    shoot: SHOOT,
    terms: { standardDayMinutes: 600, minTurnaroundMinutes: 720 },
    corrected: false,
    ...more,
  }
}

export const timesOf = (...texts: string[]): DayDraft['times'] =>
  texts.map((text) => ({ text }))

export function draftOf(
  date: string,
  texts: string[],
  more: Partial<DayDraft> = {},
): DayDraft {
  return {
    ...draftOfDay(logged('', '')),
    date,
    times: timesOf(...texts),
    ...more,
  }
}
