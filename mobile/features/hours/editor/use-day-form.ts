import { useRef, useState } from 'react'

import { formatDay, localDateOf, weekOf } from '@film-crew/domain/calendar'
import {
  formatDuration,
  formatShift,
  workedIn,
} from '@film-crew/domain/hours/figures'
import type { DayRequest } from '@film-crew/domain/closing/closing-contract'

import { isSameDraft } from '@/lib/hours/day-draft.ts'
import {
  entryFor,
  judgeDay,
  kindOfChange,
  reasonError,
  touchesClosed,
} from '@/lib/hours/day-entry.ts'
import { withEdit } from '@/lib/hours/day-filling.ts'
import { firstFieldInError, payloadOfDay } from '@/lib/hours/day-form.ts'
import { questionBeforeDelete } from '@/lib/hours/day-texts.ts'
import { nextQuestion } from '@/lib/hours/save-questions.ts'
import { REQUEST_PATH, leaveScreen } from '@/lib/navigate.ts'
import { newId } from '@/lib/new-id'
import { announce, announceProblem, ask, askToConfirm } from '@/lib/prompts.ts'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useNow } from '@/hooks/use-now.ts'
import { useMayAccess } from '@/hooks/use-session.ts'
import type { DayCall } from '@/lib/hours/day-calls.ts'
import type { DayDraft } from '@/lib/hours/day-draft.ts'
import type { ChangeKind, DayChange, JudgedDay } from '@/lib/hours/day-entry.ts'
import type { FillingContext } from '@/lib/hours/day-filling.ts'
import type {
  DayField,
  DayFormState,
  GivenField,
} from '@/lib/hours/day-form.ts'
import type { DayOpening } from '@/lib/hours/day-opening.ts'
import type { DayEntry } from '@/lib/hours/logged-days.ts'
import type { SaveAnswer, SaveQuestion } from '@/lib/hours/save-questions.ts'
import type { NewEntry } from '@/lib/queue/queue-entry.ts'
import { justSavedDay, useKnownDays } from '../use-logged-days.ts'
import { useFreshOpening } from './use-fresh-opening.ts'
import type { KnownDays } from '../use-logged-days.ts'

export interface DayFormProps {
  opening: DayOpening
  entries: readonly DayEntry[]
  /** Whose day it is, when the office has opened it. */
  person?: { id: string; name: string }
  /** Undefined with no signal and none in memory. */
  calls: readonly DayCall[] | undefined
  /** The person's requests that the office has yet to decide. */
  requests?: readonly DayRequest[]
  /** What the editor would open with now. */
  openAfresh: () => DayOpening | undefined
  /** The day or its call changed elsewhere before anything was typed. */
  onOutdated: (opening: DayOpening) => void
}

/** `chosen` is a field that the person set, even if to what it was. */
export type EditDraft = (
  change: (draft: DayDraft) => DayDraft,
  chosen?: GivenField,
) => void

interface DayFormControls {
  form: DayFormState
  day: JudgedDay
  known: KnownDays
  now: Date
  reason: string
  setReason: (reason: string) => void
  triedSaving: boolean
  saving: boolean
  problem: string | undefined
  edit: EditDraft
  /** Both resolve with the field that stands in the way, if one does. */
  save: () => Promise<DayField | undefined>
  remove: () => Promise<DayField | undefined>
}

async function askFor({
  title,
  message,
  answers,
  isOpen,
}: SaveQuestion): Promise<SaveAnswer | undefined> {
  const chosen = await ask({
    title,
    message,
    answers: answers.map(({ label }, index) => ({
      value: String(index),
      label,
      kind: index === 0 && !isOpen ? 'primary' : 'secondary',
    })),
    cancelLabel: 'Keep editing',
  })
  return chosen === null ? undefined : answers[Number(chosen)]
}

export function useDayForm(props: DayFormProps): DayFormControls {
  const { opening, entries, person, calls } = props
  const author = { isOffice: useMayAccess(['office']), userId: person?.id }
  const now = useNow()
  const [form, setForm] = useState<DayFormState>(opening)
  const [reason, setReason] = useState(opening.reason ?? '')
  const [triedSaving, setTriedSaving] = useState(false)
  // "Correct that day" has already turned down a second part.
  const settled = useRef<SaveQuestion['topic'][]>([])
  const { draft, id } = form
  const known = useKnownDays(
    weekOf(draft.date || localDateOf(now)),
    entries,
    person?.id,
  )
  // `now` can be a minute old, and a shift that begins this minute has begun.
  const context = (): FillingContext => ({
    ...known,
    calls,
    needsNamedShoot: opening.needsNamedShoot,
    now: new Date(),
    newId,
  })
  const isEdited = id !== opening.id || !isSameDraft(draft, opening.draft)
  const dirty = isEdited || reason !== (opening.reason ?? '')
  const { submit, saving, problem } = useEntryForm({ dirty })
  const refusal = useRetriedEntry()?.failure?.message

  useFreshOpening(props, known, !dirty && !opening.isRetry)

  const judge = (state: DayFormState): JudgedDay =>
    judgeDay(state, context(), {
      ...author,
      closedThrough: known.closedThrough,
      reason,
    })
  const day = judge(form)

  const send = (
    change: DayChange,
    kind: ChangeKind,
    more: Pick<NewEntry, 'about' | 'formPath'>,
  ): Promise<boolean> =>
    submit({
      ...entryFor(change, kind, { ...author, reason, newId }),
      ...more,
      about: [person?.name, more.about].filter(Boolean).join(' · '),
    })

  /** The form as it is to be saved, or null when the user goes back to it. */
  async function askQuestions(
    asked: DayFormState,
    answered: SaveQuestion['topic'][],
  ): Promise<DayFormState | null> {
    const question = nextQuestion(asked, context(), answered)
    if (!question) return asked
    const answer = await askFor(question)
    if (answer?.saves)
      return askQuestions(answer.form, [...answered, question.topic])
    if (answer) setForm(answer.form)
    if (answer && answer.form.id !== asked.id) settled.current = ['second-part']
    return null
  }

  async function save(): Promise<DayField | undefined> {
    if (form.isCorrection && !isEdited && !opening.isRetry) {
      // Its author means to change something, and must not think that they have.
      if (dirty) announceProblem('Nothing in the day has changed')
      else leaveScreen()
      return undefined
    }
    const final = await askQuestions(form, settled.current)
    if (!final) return undefined
    const checked = judge(final)
    const payload = payloadOfDay(final, checked)
    if (!payload) {
      setForm(final)
      setTriedSaving(true)
      return firstFieldInError(checked)
    }
    const { kind, date } = checked
    const about = final.draft.shoot?.name
    if (!(await send({ type: 'workday.save', payload }, kind, { about })))
      return undefined
    if (!person) justSavedDay.set({ date })
    announce(
      kind === 'request'
        ? `Asked the office about ${formatDay(date)}`
        : `Saved ${formatDay(date)}${person ? ` for ${person.name}` : ''}, ${formatDuration(workedIn(payload))} worked`,
    )
    return undefined
  }

  async function remove(): Promise<DayField | undefined> {
    const isClosed = touchesClosed(form, undefined, known.closedThrough)
    const kind = kindOfChange(author, isClosed)
    if (reasonError(kind, reason)) {
      setTriedSaving(true)
      return 'reason'
    }
    const logged = known.days.find((other) => other.id === id) ?? form.saved
    const about = logged
      ? `${formatDay(logged.date)}, ${formatShift(logged)}`
      : formatDay(day.date)
    if (await askToConfirm(questionBeforeDelete(about, kind, isClosed)))
      await send(
        { type: 'workday.delete', payload: { id, base: form.base } },
        kind,
        {
          about,
          formPath: kind === 'request' ? REQUEST_PATH : undefined,
        },
      )
    return undefined
  }

  // The old refusal gives way once the form says the same, or the user has acted on it.
  const isRefusalStale =
    problem === refusal && (dirty || triedSaving || day.twin !== undefined)
  return {
    form,
    day,
    known,
    now,
    reason,
    setReason,
    triedSaving,
    saving,
    problem: isRefusalStale ? undefined : problem,
    edit: (change, chosen) =>
      setForm((current) =>
        withEdit(current, change(current.draft), context(), chosen),
      ),
    save,
    remove,
  }
}
