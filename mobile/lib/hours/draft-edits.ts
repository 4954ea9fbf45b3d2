// What the editor's controls do to its draft.
import { shiftDate } from '@film-crew/domain/calendar'
import {
  DAY_MINUTES,
  dateOfStamp,
  deviceStamp,
  formatClock,
  minutesIntoDayOf,
} from '@film-crew/domain/hours/stamp'
import { readTypedTime } from '@film-crew/domain/hours/typed-time'
import { readTypedWhole } from '@film-crew/domain/typed-number'

import { readDraft } from './day-draft.ts'
import type { DayDraft } from './day-draft.ts'

export function typeTime(
  draft: DayDraft,
  index: number,
  text: string,
): DayDraft {
  const times = draft.times.map((time, at) => {
    if (at !== index) return time
    return readTypedTime(text) === readTypedTime(time.text)
      ? { ...time, text }
      : { text }
  })
  return { ...draft, times }
}

export function pickOffset(
  draft: DayDraft,
  index: number,
  offset: number,
): DayDraft {
  return {
    ...draft,
    times: draft.times.map((time, at) =>
      at === index ? { ...time, offset } : time,
    ),
  }
}

export function pickDate(draft: DayDraft, date: string): DayDraft {
  return { ...draft, date, countsForDayBefore: false }
}

export function addPart(draft: DayDraft): DayDraft {
  return {
    ...draft,
    times: [...draft.times, { text: '' }, { text: '' }],
    addedMeals: [...draft.addedMeals, '0'],
  }
}

/** How many parts the draft's `meal` is for. */
export function partsSharingMeal({ times, addedMeals }: DayDraft): number {
  return times.length / 2 - addedMeals.length
}

/** Only the person can tell how much of a shared meal was in that part, so they choose it again. */
function mealsWithout(draft: DayDraft, part: number): string[] {
  const { meal, addedMeals } = draft
  const shared = partsSharingMeal(draft)
  if (shared > 1 && part < shared)
    return [readTypedWhole(meal) === 0 ? meal : '', ...addedMeals]
  return [meal, ...addedMeals].filter(
    (_meal, index) => index !== part - shared + 1,
  )
}

export function removePart(draft: DayDraft, part: number, now: Date): DayDraft {
  const isKept = (_time: unknown, index: number): boolean =>
    Math.floor(index / 2) !== part
  const [meal = '', ...addedMeals] = mealsWithout(draft, part)
  const startAt = readDraft(draft, now).times.find(isKept)?.stamp
  return {
    ...draft,
    // A part after midnight stays in its night when it becomes the first.
    countsForDayBefore: startAt
      ? dateOfStamp(startAt) !== draft.date
      : draft.countsForDayBefore,
    times: draft.times.filter(isKept),
    meal,
    addedMeals,
  }
}

const STEP_MINUTES = 15

/** To the next quarter of an hour in that direction; from now, when there is no time yet. */
export function stepTime(
  draft: DayDraft,
  index: number,
  direction: -1 | 1,
  now: Date,
): DayDraft {
  const typed = readTypedTime(draft.times[index]?.text ?? '')
  const quarters =
    (typed ?? minutesIntoDayOf(deviceStamp(now.getTime()))) / STEP_MINUTES
  const minutes =
    STEP_MINUTES *
    (direction > 0 ? Math.floor(quarters) + 1 : Math.ceil(quarters) - 1)
  const stepped = typeTime(
    draft,
    index,
    formatClock((minutes + DAY_MINUTES) % DAY_MINUTES),
  )
  const crossesMidnight = minutes < 0 || minutes >= DAY_MINUTES
  const { startDate } = readDraft(draft, now)
  if (index > 0 || typed === null || !crossesMidnight || !startDate)
    return stepped
  // The start moves by a quarter of an hour, not by a day.
  return direction > 0
    ? { ...stepped, date: startDate, countsForDayBefore: true }
    : pickDate(stepped, shiftDate(startDate, -1))
}
