// What the editor asks between Save and the queue.
import { localDateOf, shiftDate, formatDay } from '@film-crew/domain/calendar'
import {
  formatDuration,
  formatShift,
  minutesIn,
  partsOf,
} from '@film-crew/domain/hours/figures'
import { shiftsOverlap } from '@film-crew/domain/hours/shift-rules'
import {
  clockOfStamp,
  dateOfStamp,
  laterBy,
  minutesBetween,
  minutesIntoDayOf,
} from '@film-crew/domain/hours/stamp'
import type { Shift } from '@film-crew/domain/hours/figures'

import { hasBegun } from './day-calls.ts'
import { WRAP_WINDOW, minutesSince, readDraft, stampsOf } from './day-draft.ts'
import { pickDate, typeTime } from './draft-edits.ts'
import { withEdit } from './day-filling.ts'
import { checkDay, firstFieldInError, isSameShoot } from './day-form.ts'
import {
  addAsPart,
  asNewDay,
  asSecondDay,
  replaceTimes,
} from './day-joining.ts'
import { formatEntered, formatWholeShift } from './day-texts.ts'
import type { FillingContext } from './day-filling.ts'
import type { CheckedDay, DayFormState } from './day-form.ts'
import type { LoggedDay } from './logged-days.ts'

const LONG_SHIFT_MINUTES = 16 * 60
const HALF_DAY_MINUTES = 12 * 60

export interface SaveAnswer {
  label: string
  form: DayFormState
  /** False when it changes the day, which the user then sees before saving. */
  saves: boolean
}

export interface SaveQuestion {
  topic: 'twin' | 'second-part' | 'move' | 'long' | 'ahead' | 'long-gone'
  title: string
  message: string
  answers: SaveAnswer[]
  /** The app can't tell which answer is likelier, so none is the main button. */
  isOpen?: boolean
}

type Day = CheckedDay & { shift: Shift }
type Asker = (
  form: DayFormState,
  day: Day,
  context: FillingContext,
) => SaveQuestion | null

const saving = (label: string, form: DayFormState): SaveAnswer => ({
  label,
  form,
  saves: true,
})
const showing = (label: string, form: DayFormState | null): SaveAnswer[] =>
  form ? [{ label, form, saves: false }] : []

/** A meal that was only filled in may be the first part's, or a second like it. */
function addingAsPart(
  form: DayFormState,
  logged: LoggedDay,
  now: Date,
): SaveAnswer[] {
  const { given, draft } = form
  const mayBeSecondMeal = !given.includes('meal') && Number(draft.meal) > 0
  const withMeal: DayFormState = { ...form, given: [...given, 'meal'] }
  return [
    ...showing('Add as a second part', addAsPart(form, logged, now)),
    ...showing(
      `Add it with its own ${draft.meal} min meal`,
      mayBeSecondMeal ? addAsPart(withMeal, logged, now) : null,
    ),
  ]
}

const askAboutTwin: Asker = (form, { twin, date, shift }, context) => {
  if (!twin) return null
  const { now, days } = context
  const today = localDateOf(now)
  const mayMeanToday =
    !form.given.includes('date') &&
    date !== today &&
    !days.some((day) => day.date === today)
  // A meal that was only filled in replaces nothing.
  const mealMinutes = form.given.includes('meal') ? shift.mealMinutes : null
  return {
    topic: 'twin',
    title: 'Already logged',
    message: [
      `${twin.shoot.name}, ${formatDay(twin.date)}`,
      `Logged: ${formatEntered(twin)}`,
      `Yours: ${formatEntered({ ...shift, mealMinutes, note: form.draft.note })}`,
    ].join('\n'),
    answers: [
      ...addingAsPart(form, twin, now),
      ...showing('Correct that day', replaceTimes(form, twin)),
      ...showing(
        `Log ${formatDay(today)} instead`,
        mayMeanToday
          ? withEdit(form, pickDate(form.draft, today), context)
          : null,
      ),
    ],
  }
}

/** Times that share nothing with the logged ones are more likely more work than a correction. */
const askAboutSecondPart: Asker = (form, { date, shift }, context) => {
  const { saved } = form
  if (saved?.date !== date) return null
  const keeping = isSameShoot(saved.shoot, form.draft.shoot)
    ? addingAsPart(form, saved, context.now)
    : showing(
        'Keep both',
        shiftsOverlap(saved, shift)
          ? null
          : asSecondDay(form, saved, context.newId()),
      )
  // So are all new times from someone who came to log, even if they overlap by a slip.
  const isAllNew =
    form.meansToLog &&
    saved.startAt !== shift.startAt &&
    saved.endAt !== shift.endAt
  const canKeep = keeping.length > 0
  if (!canKeep && !isAllNew) return null
  const logged = `It is logged for ${saved.shoot.name} on ${formatDay(date)}.`
  return {
    topic: 'second-part',
    title: canKeep
      ? `Keep ${formatShift(saved)} too?`
      : `Replace ${formatShift(saved)}?`,
    message: canKeep
      ? logged
      : `${logged} To keep both, their times must not overlap.`,
    answers: [
      ...keeping,
      saving(`Replace it with ${formatShift(shift)}`, form),
    ],
    isOpen: !canKeep,
  }
}

const askAboutMove: Asker = (form, { date, shift }, context) => {
  const { saved } = form
  if (!saved || saved.date === date) return null
  const overlaps = shiftsOverlap(saved, shift)
  // A call around midnight changes its date and is still the same shift.
  if (
    overlaps &&
    Math.abs(minutesBetween(saved.startAt, shift.startAt)) < HALF_DAY_MINUTES
  )
    return null
  return {
    topic: 'move',
    title: overlaps ? 'Move this day?' : 'Move this day, or keep both?',
    message: `${formatDay(saved.date)}, ${formatShift(saved)} is already logged.`,
    answers: [
      ...(overlaps
        ? []
        : [saving('Keep both', asNewDay(form, context.newId()))]),
      saving(`Move it to ${formatDay(date)}`, form),
    ],
  }
}

const askAboutLength: Asker = (form, { shift }, context) => {
  const minutes = minutesIn(partsOf(shift))
  if (minutes <= LONG_SHIFT_MINUTES) return null
  // "9 to 6" is the usual slip, unless it is six now.
  const evening = clockOfStamp(laterBy(shift.endAt, -HALF_DAY_MINUTES))
  const mayMeanEvening =
    !shift.pauses?.length &&
    minutesIntoDayOf(shift.endAt) < HALF_DAY_MINUTES &&
    Math.abs(minutesSince(shift.endAt, context.now)) > WRAP_WINDOW.minutesBefore
  return {
    topic: 'long',
    title: `A shift of ${formatDuration(minutes)}?`,
    message: `It runs from ${clockOfStamp(shift.startAt)} to ${clockOfStamp(shift.endAt)} on ${formatDay(dateOfStamp(shift.endAt))}.`,
    answers: [
      saving('Yes, save it', form),
      ...showing(
        `It ended at ${evening}`,
        mayMeanEvening
          ? withEdit(form, typeTime(form.draft, 1, evening), context)
          : null,
      ),
    ],
  }
}

/** The form on the latest earlier date on which its shift has begun, with that date's call. */
function onEarlierDate(
  form: DayFormState,
  context: FillingContext,
): SaveAnswer | undefined {
  const { now } = context
  const today = localDateOf(now)
  return [today, shiftDate(today, -1)]
    .filter((date) => date < form.draft.date)
    .flatMap((date) => {
      const moved = withEdit(form, { ...form.draft, date }, context)
      const { times } = readDraft(moved.draft, now, moved.saved)
      const startAt = times[0]?.stamp
      return startAt && hasBegun({ startAt }, now)
        ? saving(formatWholeShift(startAt, times.at(-1)?.stamp), moved)
        : []
    })[0]
}

/** A shift still to come, or far from its end, may be meant for the day before. A call's own wrap leaves no such doubt. */
const askAboutAhead: Asker = (form, { date, shift }, context) => {
  const { now, calls = [] } = context
  const { startAt, endAt } = shift
  const endsAsCalled = calls.some(
    (call) =>
      call.date === date &&
      call.endAt !== null &&
      hasBegun(call, now) &&
      minutesBetween(call.endAt, endAt) === 0,
  )
  const isNearEnd = -minutesSince(endAt, now) <= WRAP_WINDOW.minutesBefore
  const isBegun = hasBegun(shift, now)
  if (isBegun && (isNearEnd || endsAsCalled)) return null
  const earlier = onEarlierDate(form, context)
  return {
    topic: 'ahead',
    title: `This shift has not ${isBegun ? 'ended' : 'begun'} yet`,
    message: earlier ? 'Which one do you mean?' : 'Save it anyway?',
    answers: [
      ...(earlier ? [earlier] : []),
      saving(formatWholeShift(startAt, endAt), form),
    ],
    isOpen: true,
  }
}

/** Long after wrap, neither the date nor the times that were copied from the last day can be taken on trust. */
const askAboutLongGone: Asker = (form, { date, shift }, { now }) => {
  const isAllCopied =
    !form.isCorrection &&
    !form.given.some((field) => ['date', 'start', 'end'].includes(field))
  const ago = minutesSince(shift.endAt, now)
  if (!isAllCopied || ago <= WRAP_WINDOW.minutesAfter) return null
  return {
    topic: 'long-gone',
    title: `Did you work ${formatShift(shift)} today?`,
    message: `These times were filled in for ${formatDay(date)}, and ended over ${Math.floor(ago / 60)} hours ago.`,
    answers: [saving('Yes, save it', form)],
  }
}

/** The length of a shift that was not meant is not worth a question. */
const askAboutNotBegun: Asker = (form, day, context) =>
  hasBegun(day.shift, context.now) ? null : askAboutAhead(form, day, context)

const ABOUT_TIMES = [
  askAboutNotBegun,
  askAboutLength,
  askAboutAhead,
  askAboutLongGone,
]
const ABOUT_LOGGED_TIMES = [askAboutSecondPart, askAboutMove]

/** The first question that has no answer yet. None while a field is wrong. */
export function nextQuestion(
  form: DayFormState,
  context: FillingContext,
  answered: readonly SaveQuestion['topic'][] = [],
): SaveQuestion | undefined {
  const { shift, ...checked } = checkDay(form, context)
  if (!shift || firstFieldInError(checked)) return undefined
  const { saved } = form
  const areTimesAsSaved =
    saved?.date === checked.date &&
    stampsOf(saved).join() === stampsOf(shift).join()
  // A failed entry's times were never logged, so there is nothing to keep beside the new ones.
  const askers =
    form.isCorrection && !form.isRetry
      ? [...ABOUT_LOGGED_TIMES, ...ABOUT_TIMES]
      : ABOUT_TIMES
  return [askAboutTwin, ...(areTimesAsSaved ? [] : askers)]
    .flatMap((asker) => asker(form, { ...checked, shift }, context) ?? [])
    .find(({ topic }) => !answered.includes(topic))
}
