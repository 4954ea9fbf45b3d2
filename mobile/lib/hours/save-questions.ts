// What the editor asks between Save and the queue.
import { localDateOf, shiftDate, formatDay } from '@film-crew/domain/calendar'
import { formatDuration, formatShift } from '@film-crew/domain/hours/figures'
import { shiftsOverlap } from '@film-crew/domain/hours/shift-rules'
import {
  clockOfStamp,
  dateOfStamp,
  laterBy,
  minutesBetween,
  minutesIntoDayOf,
} from '@film-crew/domain/hours/stamp'
import type { Shift } from '@film-crew/domain/hours/figures'

import {
  WRAP_WINDOW,
  minutesSince,
  pickDate,
  stampsOf,
  typeTime,
} from './day-draft.ts'
import {
  addAsPart,
  checkDay,
  firstFieldInError,
  isSameShoot,
  replaceTimes,
} from './day-form.ts'
import type { Answer, Question } from '../prompts.ts'
import type { ChangeKind } from './day-entry.ts'
import type { DayDraft } from './day-draft.ts'
import type { CheckedDay, DayFormContext, DayFormState } from './day-form.ts'

const LONG_SHIFT_MINUTES = 16 * 60
const HALF_DAY_MINUTES = 12 * 60

export interface SaveAnswer {
  label: string
  form: DayFormState
  /** False when it changes the day, which the user then sees before saving. */
  saves: boolean
}

export interface SaveQuestion {
  topic: 'twin' | 'second-part' | 'move' | 'long' | 'future-end' | 'long-gone'
  title: string
  message: string
  answers: SaveAnswer[]
}

export interface SaveContext extends DayFormContext {
  newId: () => string
}

type Day = CheckedDay & { shift: Shift }
type Asker = (
  form: DayFormState,
  day: Day,
  context: SaveContext,
) => SaveQuestion | null

const saving = (label: string, form: DayFormState): SaveAnswer => ({
  label,
  form,
  saves: true,
})
const showing = (label: string, form: DayFormState | null): SaveAnswer[] =>
  form ? [{ label, form, saves: false }] : []
const withDraft = (form: DayFormState, draft: DayDraft): DayFormState => ({
  ...form,
  draft,
})

const ADD_PART = 'Add as a second part'

const askAboutTwin: Asker = (form, { twin, date }, { now, days }) => {
  if (!twin) return null
  const today = localDateOf(now)
  const mayMeanToday =
    form.draft.date === null &&
    date !== today &&
    !days.some((day) => day.date === today)
  return {
    topic: 'twin',
    title: 'Already logged',
    message: `${twin.shoot.name}, ${formatDay(twin.date)} ${formatShift(twin)}`,
    answers: [
      ...showing(ADD_PART, addAsPart(form, twin, now)),
      ...showing('Correct that day', replaceTimes(form, twin)),
      ...showing(
        `Log ${formatDay(today)} instead`,
        mayMeanToday ? withDraft(form, pickDate(form.draft, today)) : null,
      ),
    ],
  }
}

function keepingBoth(
  { draft }: DayFormState,
  { newId }: SaveContext,
): DayFormState {
  return { id: newId(), draft, isCorrection: false }
}

/** Times that share nothing with the logged ones are more likely more work than a correction. */
const askAboutSecondPart: Asker = (form, { date, shift }, context) => {
  const { saved } = form
  if (!form.isCorrection || saved?.date !== date) return null
  const combined = addAsPart(form, saved, context.now)
  const isOtherShoot = !isSameShoot(saved.shoot, form.draft.shoot)
  if (isOtherShoot ? shiftsOverlap(saved, shift) : !combined) return null
  return {
    topic: 'second-part',
    title: `Keep ${formatShift(saved)} too?`,
    message: `It is logged for ${saved.shoot.name} on ${formatDay(date)}.`,
    answers: [
      ...(isOtherShoot
        ? [saving('Keep both', keepingBoth(form, context))]
        : showing(ADD_PART, combined)),
      saving(`Replace it with ${formatShift(shift)}`, form),
    ],
  }
}

const askAboutMove: Asker = (form, { date, shift }, context) => {
  const { saved } = form
  if (!form.isCorrection || !saved || saved.date === date) return null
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
      ...(overlaps ? [] : [saving('Keep both', keepingBoth(form, context))]),
      saving(`Move it to ${formatDay(date)}`, form),
    ],
  }
}

const askAboutLength: Asker = (form, { shift }) => {
  const minutes = minutesBetween(shift.startAt, shift.endAt)
  if (minutes <= LONG_SHIFT_MINUTES) return null
  // "9 to 6" is the usual slip.
  const evening = clockOfStamp(laterBy(shift.endAt, -HALF_DAY_MINUTES))
  const mayMeanEvening =
    !shift.pauses?.length && minutesIntoDayOf(shift.endAt) < HALF_DAY_MINUTES
  return {
    topic: 'long',
    title: `A shift of ${formatDuration(minutes)}?`,
    message: `It runs from ${clockOfStamp(shift.startAt)} to ${clockOfStamp(shift.endAt)} on ${formatDay(dateOfStamp(shift.endAt))}.`,
    answers: [
      saving('Yes, save it', form),
      ...showing(
        `It ended at ${evening}`,
        mayMeanEvening
          ? withDraft(form, typeTime(form.draft, 1, evening))
          : null,
      ),
    ],
  }
}

const askAboutFutureEnd: Asker = (
  form,
  { date, shift: { endAt } },
  { now },
) => {
  if (-minutesSince(endAt, now) <= WRAP_WINDOW.minutesBefore) return null
  const yesterday = shiftDate(localDateOf(now), -1)
  return {
    topic: 'future-end',
    title: 'This day has not ended yet',
    message: `It ends at ${clockOfStamp(endAt)} on ${formatDay(dateOfStamp(endAt))}.`,
    answers: [
      saving('Save anyway', form),
      ...showing(
        `It was yesterday, ${formatDay(yesterday)}`,
        date > yesterday
          ? withDraft(form, { ...form.draft, date: yesterday })
          : null,
      ),
    ],
  }
}

/** Long after wrap, neither the date nor the times that were filled in can be taken on trust. */
const askAboutLongGone: Asker = (form, { date, shift }, { now }) => {
  const { draft, proposal } = form
  const isAsProposed =
    draft.date === null &&
    JSON.stringify(draft.times) === JSON.stringify(proposal?.times)
  const ago = minutesSince(shift.endAt, now)
  if (!isAsProposed || ago <= WRAP_WINDOW.minutesAfter) return null
  return {
    topic: 'long-gone',
    title: `Did you work ${formatShift(shift)} today?`,
    message: `These times were filled in for ${formatDay(date)}, and ended over ${Math.floor(ago / 60)} hours ago.`,
    answers: [saving('Yes, save it', form)],
  }
}

const ABOUT_TIMES = [
  askAboutSecondPart,
  askAboutMove,
  askAboutLength,
  askAboutFutureEnd,
  askAboutLongGone,
]

/** The first question that has no answer yet. None while a field is wrong. */
export function nextQuestion(
  form: DayFormState,
  context: SaveContext,
  answered: readonly SaveQuestion['topic'][] = [],
): SaveQuestion | undefined {
  const { shift, ...checked } = checkDay(form, context)
  if (!shift || firstFieldInError(checked)) return undefined
  const { saved } = form
  const areTimesAsSaved =
    saved?.date === checked.date &&
    stampsOf(saved).join() === stampsOf(shift).join()
  return [askAboutTwin, ...(areTimesAsSaved ? [] : ABOUT_TIMES)]
    .flatMap((asker) => asker(form, { ...checked, shift }, context) ?? [])
    .find(({ topic }) => !answered.includes(topic))
}

export function questionBeforeDelete(
  day: string,
  kind: ChangeKind,
  isClosed: boolean,
): Omit<Question, 'answers'> & Omit<Answer, 'value'> {
  if (kind === 'request')
    return {
      title: 'Ask to delete this day?',
      message: `${day} is closed, and counts until the office accepts.`,
      label: 'Ask to delete it',
    }
  return {
    title: 'Delete this day?',
    message: isClosed
      ? `${day} is closed, so it will be taken off the next period as an adjustment.`
      : `${day} will no longer count. It stays on the record.`,
    label: 'Delete',
    kind: 'danger',
  }
}
