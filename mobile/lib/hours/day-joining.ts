// What typed times become on a date that is already logged.
import { joinParts, partsOf } from '@film-crew/domain/hours/figures'
import { byStart, fitsOneDay } from '@film-crew/domain/hours/shift-rules'
import { minutesBetween } from '@film-crew/domain/hours/stamp'
import type { ShiftTimes, TimeSpan } from '@film-crew/domain/hours/figures'

import { draftOfDay, readDraft } from './day-draft.ts'
import { GIVEN_FIELDS, correctionOfDay } from './day-form.ts'
import type { DayFormState } from './day-form.ts'
import type { LoggedDay } from './logged-days.ts'

/** Null when they overlap. Parts that touch become one. */
function combineTimes(
  one: ShiftTimes,
  other: ShiftTimes,
): ReturnType<typeof joinParts> | null {
  const parts: TimeSpan[] = []
  for (const part of [...partsOf(one), ...partsOf(other)].sort(byStart)) {
    const last = parts.at(-1)
    const gap = last ? minutesBetween(last.endAt, part.startAt) : Infinity
    if (gap < 0) return null
    if (last && gap === 0) last.endAt = part.endAt
    else parts.push(part)
  }
  return joinParts(parts)
}

function bothNotes({ draft, id }: DayFormState, logged: LoggedDay): string {
  const hasLoggedNote = id === logged.id || draft.note.includes(logged.note)
  return hasLoggedNote
    ? draft.note
    : [logged.note, draft.note].filter(Boolean).join('\n')
}

/** A logged day with the typed times as a further part. Null when they can't be one day. */
export function addAsPart(
  form: DayFormState,
  logged: LoggedDay,
  now: Date,
): DayFormState | null {
  const { shift } = readDraft(form.draft, now, logged)
  const times = shift && combineTimes(logged, shift)
  if (!times || !fitsOneDay(times, logged.date, now)) return null
  // A meal that was only filled in from the first part is not a second meal.
  const secondMeal = form.given.includes('meal') ? shift.mealMinutes : 0
  return {
    ...(form.id === logged.id ? form : correctionOfDay(logged)),
    given: [],
    draft: draftOfDay({
      ...logged,
      ...times,
      mealMinutes: logged.mealMinutes + secondMeal,
      note: bothNotes(form, logged),
    }),
  }
}

/** A logged day with the typed times in place of its own. It loses only what the person has given anew. */
export function replaceTimes(
  form: DayFormState,
  logged: LoggedDay,
): DayFormState {
  const { draft, given } = form
  return {
    ...correctionOfDay(logged),
    replaced: logged,
    draft: {
      ...draft,
      date: logged.date,
      shoot: logged.shoot,
      meal: given.includes('meal') ? draft.meal : String(logged.mealMinutes),
      note: bothNotes(form, logged),
    },
  }
}

/** What was typed over a logged day, as a new day. */
export function asNewDay({ draft }: DayFormState, id: string): DayFormState {
  return { id, draft, isCorrection: false, given: GIVEN_FIELDS }
}

/** The same for more work on that date, which has neither the logged day's meal nor its note. */
export function asSecondDay(
  form: DayFormState,
  logged: LoggedDay,
  id: string,
): DayFormState {
  const { draft } = form
  const hasMeal = form.given.includes('meal')
  const note = draft.note === logged.note ? '' : draft.note
  return {
    ...asNewDay(form, id),
    draft: { ...draft, meal: hasMeal ? draft.meal : '0', note },
    given: GIVEN_FIELDS.filter((field) => hasMeal || field !== 'meal'),
  }
}
