import { useEffect, useRef, useState } from 'react'

import { formatDay, weekOf } from '@film-crew/domain/calendar'
import {
  formatDuration,
  formatShift,
  workedIn,
} from '@film-crew/domain/hours/figures'

import { dateFromTimes, draftOfDay } from '@/lib/hours/day-draft.ts'
import {
  checkDay,
  firstFieldInError,
  payloadOfDay,
} from '@/lib/hours/day-form.ts'
import { nextQuestion } from '@/lib/hours/save-questions.ts'
import { leaveScreen } from '@/lib/navigate.ts'
import { newId } from '@/lib/new-id.ts'
import { announce, ask, askToConfirm } from '@/lib/prompts.ts'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useNow } from '@/hooks/use-now.ts'
import type { DayDraft } from '@/lib/hours/day-draft.ts'
import type {
  CheckedDay,
  DayField,
  DayFormState,
} from '@/lib/hours/day-form.ts'
import type { DayOpening } from '@/lib/hours/day-opening.ts'
import type { DayEntry, LoggedDay } from '@/lib/hours/logged-days.ts'
import type { SaveAnswer, SaveQuestion } from '@/lib/hours/save-questions.ts'
import { justSavedDay, useKnownDays } from '../use-logged-days.ts'
import type { KnownDays } from '../use-logged-days.ts'

export interface DayFormProps {
  opening: DayOpening
  entries: readonly DayEntry[]
  /** The day changed elsewhere before anything was typed. */
  onOutdated: (day: LoggedDay) => void
}

export type EditDraft = (change: (draft: DayDraft) => DayDraft) => void

interface DayFormControls {
  form: DayFormState
  day: CheckedDay
  known: KnownDays
  now: Date
  triedSaving: boolean
  saving: boolean
  problem: string | undefined
  edit: EditDraft
  /** Resolves with the field that stands in the way, if one does. */
  save: () => Promise<DayField | undefined>
  remove: () => Promise<void>
}

const isSameDraft = (one: DayDraft, other: DayDraft): boolean =>
  JSON.stringify(one) === JSON.stringify(other)

async function askFor({
  title,
  message,
  answers,
}: SaveQuestion): Promise<SaveAnswer | undefined> {
  const chosen = await ask({
    title,
    message,
    answers: answers.map(({ label }, index) => ({
      value: String(index),
      label,
      kind: index === 0 ? 'primary' : 'secondary',
    })),
    cancelLabel: 'Keep editing',
  })
  return chosen === null ? undefined : answers[Number(chosen)]
}

export function useDayForm({
  opening,
  entries,
  onOutdated,
}: DayFormProps): DayFormControls {
  const now = useNow()
  const [form, setForm] = useState<DayFormState>(opening)
  const [triedSaving, setTriedSaving] = useState(false)
  // "Correct that day" has already turned down a second part.
  const settled = useRef<SaveQuestion['topic'][]>([])
  const { draft, id } = form
  const known = useKnownDays(
    weekOf(draft.date || dateFromTimes(draft.times, now)),
    entries,
  )
  const context = { now, days: known.days, newId }
  const day = checkDay(form, context)
  const dirty = id !== opening.id || !isSameDraft(draft, opening.draft)
  const { submit, saving, problem } = useEntryForm({ dirty })
  const refusal = useRetriedEntry()?.failure?.message

  const isUntouchedCorrection = form.isCorrection && !dirty && !opening.isRetry
  const stored = known.days.find((other) => other.id === id)
  useEffect(() => {
    if (
      isUntouchedCorrection &&
      stored &&
      !isSameDraft(draftOfDay(stored), draft)
    )
      onOutdated(stored)
  })

  /** The form as it is to be saved, or null when the user goes back to it. */
  async function askQuestions(
    asked: DayFormState,
    answered: SaveQuestion['topic'][],
  ): Promise<DayFormState | null> {
    const question = nextQuestion(asked, context, answered)
    if (!question) return asked
    const answer = await askFor(question)
    if (answer?.saves)
      return askQuestions(answer.form, [...answered, question.topic])
    if (answer) setForm(answer.form)
    if (answer && answer.form.id !== asked.id) settled.current = ['second-part']
    return null
  }

  async function save(): Promise<DayField | undefined> {
    if (isUntouchedCorrection) return void leaveScreen()
    const final = await askQuestions(form, settled.current)
    if (!final) return undefined
    const checked = checkDay(final, context)
    const payload = payloadOfDay(final, checked)
    if (!payload) {
      setForm(final)
      setTriedSaving(true)
      return firstFieldInError(checked)
    }
    if (
      await submit({
        type: 'workday.save',
        payload,
        about: final.draft.shoot?.name,
      })
    ) {
      justSavedDay.set({ date: checked.date })
      announce(
        `Saved ${formatDay(checked.date)}, ${formatDuration(workedIn(payload))} worked`,
      )
    }
    return undefined
  }

  async function remove(): Promise<void> {
    const logged = stored ?? form.saved
    const about = logged
      ? `${formatDay(logged.date)}, ${formatShift(logged)}`
      : formatDay(day.date)
    const isWanted = await askToConfirm({
      title: 'Delete this day?',
      message: `${about} will no longer count. It stays on the record.`,
      label: 'Delete',
      kind: 'danger',
    })
    if (isWanted)
      await submit({
        type: 'workday.delete',
        payload: { id, base: form.base },
        about,
        formPath: undefined,
      })
  }

  // The old refusal gives way once the form says the same, or the user has acted on it.
  const isRefusalStale =
    problem === refusal && (dirty || triedSaving || day.twin !== undefined)
  return {
    form,
    day,
    known,
    now,
    triedSaving,
    saving,
    problem: isRefusalStale ? undefined : problem,
    edit: (change) =>
      setForm((current) => ({ ...current, draft: change(current.draft) })),
    save,
    remove,
  }
}
