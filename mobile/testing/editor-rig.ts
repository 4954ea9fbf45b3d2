import { formatShift } from '@film-crew/domain/hours/figures'

import { pickDate, typeTime } from '../lib/hours/draft-edits.ts'
import { withEdit } from '../lib/hours/day-filling.ts'
import { checkDay, payloadOfDay } from '../lib/hours/day-form.ts'
import { nextQuestion } from '../lib/hours/save-questions.ts'
import { timesOf } from './day-fixtures.ts'
import type { DayCall } from '../lib/hours/day-calls.ts'
import type { DayDraft } from '../lib/hours/day-draft.ts'
import type { FillingContext } from '../lib/hours/day-filling.ts'
import type { DayFormState } from '../lib/hours/day-form.ts'
import type { LoggedDay } from '../lib/hours/logged-days.ts'

/** May 2026 in Madrid, whose 4th is a Monday. */
export const at = (day: number, clock: string) =>
  `2026-05-0${day}T${clock}:00+02:00`

export const shoot = (id: string, active = true) => ({
  id,
  name: id,
  standardDayHours: 10,
  minTurnaroundHours: 12,
  active,
})

export const called = (
  startAt: string,
  endAt: string | null,
  more: Partial<DayCall> = {},
): DayCall => ({
  id: startAt,
  shootId: 'b',
  shootName: 'Spot',
  date: startAt.slice(0, 10),
  startAt,
  endAt,
  mealMinutes: null,
  place: '',
  note: '',
  minTurnaroundMinutes: 720,
  state: 'open',
  ...more,
})

/** The day editor without its screen. */
export function editorAt(
  now: string,
  days: LoggedDay[],
  more: Partial<FillingContext> = {},
) {
  const context: FillingContext = {
    now: new Date(now),
    days,
    shoots: [shoot('a'), shoot('b')],
    newId: () => 'new',
    ...more,
  }
  const question = (form: DayFormState) => nextQuestion(form, context)
  const payload = (form: DayFormState) =>
    payloadOfDay(form, checkDay(form, context))
  const edit = (form: DayFormState, changes: Partial<DayDraft>) =>
    withEdit(
      form,
      { ...form.draft, ...changes },
      context,
      'meal' in changes ? 'meal' : undefined,
    )
  return {
    context,
    question,
    payload,
    edit,
    retype: (form: DayFormState, ...texts: string[]) =>
      edit(form, { times: timesOf(...texts) }),
    typeEnd: (form: DayFormState, text: string) =>
      edit(form, { times: typeTime(form.draft, 1, text).times }),
    pick: (form: DayFormState, date: string) =>
      withEdit(form, pickDate(form.draft, date), context),
    answer: (form: DayFormState, label: RegExp) =>
      question(form)!.answers.find((one) => label.test(one.label))!.form,
    /** What Save does: the question's topic, the first error of the times, or "05 18:00–04:00 30 b". */
    outcome: (form: DayFormState) => {
      const day = payload(form)
      return (
        question(form)?.topic ??
        (day
          ? `${day.date!.slice(8)} ${formatShift(day)} ${day.mealMinutes} ${day.shootId}`
          : checkDay(form, context).times.find(({ error }) => error)?.error)
      )
    },
  }
}
