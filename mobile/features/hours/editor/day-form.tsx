import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'

import {
  localDateOf,
  shiftDate,
  spellDay,
  weekOf,
} from '@film-crew/domain/calendar'
import {
  spellDuration,
  spellShift,
  workedIn,
} from '@film-crew/domain/hours/figures'
import {
  MINUTE_MS,
  clockOfStamp,
  dateOfStamp,
} from '@film-crew/domain/hours/stamp'
import type { Shift } from '@film-crew/domain/hours/figures'

import { Notice } from '@/components/data/notice.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { IconButton } from '@/components/ui/button.tsx'
import { CalendarField } from '@/components/ui/calendar-field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { draftOfDay, payloadOfDraft, readDraft } from '@/lib/hours/day-draft.ts'
import { figuresOf, shootsOf, termsFor } from '@/lib/hours/logged-days.ts'
import { leaveScreen } from '@/lib/navigate.ts'
import { announce, ask, askToConfirm } from '@/lib/prompts.ts'
import { useEntryForm } from '@/lib/queue/use-entry-form.ts'
import { useNow } from '@/lib/use-now.ts'
import type { KeptTimes } from '@/lib/hours/clock-placing.ts'
import type { DayDraft } from '@/lib/hours/day-draft.ts'
import type { DayEntry, LoggedDay } from '@/lib/hours/logged-days.ts'
import { LiveFigures } from '../day-figures.tsx'
import { justSavedDay, useKnownDays } from '../use-logged-days.ts'
import { MealField } from './meal-field.tsx'
import { ShiftFields } from './shift-fields.tsx'
import { ShootField } from './shoot-field.tsx'

export interface DayOpening {
  id: string
  draft: DayDraft
  kept?: KeptTimes
  retries?: boolean
  /** The day that the server said was logged already. */
  refusedTwinId?: string
  /** Set when "Log today" opened an earlier day, which must not be overwritten with today's times. */
  freeToday?: string
}

const AHEAD_MS = 60 * MINUTE_MS

/** After midnight, "today" is the likeliest slip. */
async function checkEndAhead({
  startAt,
  endAt,
}: Shift): Promise<'save' | 'day-before' | null> {
  if (Date.parse(endAt) - Date.now() <= AHEAD_MS) return 'save'
  const dayBefore = {
    value: 'day-before',
    label: `It started on ${spellDay(shiftDate(dateOfStamp(startAt), -1))}`,
    kind: 'secondary',
  } as const
  return ask({
    title: 'This day has not ended yet',
    message: `It ends at ${clockOfStamp(endAt)} on ${spellDay(dateOfStamp(endAt))}.`,
    answers: [
      { value: 'save', label: 'Save anyway' },
      ...(Date.parse(startAt) > Date.now() ? [dayBefore] : []),
    ],
    cancelLabel: 'Keep editing',
  })
}

export function DayForm({
  opening,
  entries,
  onOutdated,
}: {
  opening: DayOpening
  entries: readonly DayEntry[] /** The day changed elsewhere before anything was typed. */
  onOutdated: (day: LoggedDay) => void
}): ReactNode {
  const now = useNow()
  const [id, setId] = useState(opening.id)
  const [draft, setDraft] = useState(opening.draft)
  const [triedSaving, setTriedSaving] = useState(false)
  const known = useKnownDays(weekOf(draft.date || localDateOf(now)), entries)
  const dirty =
    id !== opening.id || JSON.stringify(draft) !== JSON.stringify(opening.draft)
  const form = useEntryForm({ dirty })

  const stored = known.days.find((day) => day.id === id)
  const isCorrection =
    stored !== undefined || (opening.kept !== undefined && !opening.retries)
  const isOutdated =
    stored &&
    !dirty &&
    !opening.retries &&
    JSON.stringify(draftOfDay(stored)) !== JSON.stringify(opening.draft)
  useEffect(() => {
    if (isOutdated) onOutdated(stored)
  })
  const read = readDraft(draft, {
    id,
    now,
    knownDays: known.days,
    kept: opening.kept,
  })
  const isAsRefused =
    draft.date === opening.draft.date &&
    draft.shoot === opening.draft.shoot &&
    id === opening.id
  const refusedTwin = isAsRefused
    ? known.days.find((day) => day.id === opening.refusedTwinId)
    : undefined
  // Only a new day can become a correction of its twin: a moved one would count twice.
  const twin = isCorrection ? undefined : (read.twin ?? refusedTwin)
  const dateError =
    isCorrection && read.twin ? 'Already logged' : read.errors.date
  const terms = termsFor(draft.shoot, known.shoots ?? [], stored)
  const figures =
    read.shift &&
    figuresOf(
      { ...read.shift, id, terms },
      known.complete ? known.days : undefined,
    )
  const change = (changes: Partial<DayDraft>): void =>
    setDraft((current) => ({ ...current, ...changes }))

  function correctInstead(first: LoggedDay): void {
    setId(first.id)
    change({ shoot: first.shoot, note: draft.note || first.note })
  }

  async function save(): Promise<void> {
    setTriedSaving(true)
    if (isCorrection && !dirty && !opening.retries) return leaveScreen()
    const payload = payloadOfDraft(id, draft, read)
    if (twin) {
      const message = `${twin.shoot.name}, ${spellDay(twin.date)} ${spellShift(twin)}`
      if (
        await askToConfirm({
          title: 'Already logged',
          message,
          label: 'Correct that day',
        })
      )
        correctInstead(twin)
    } else if (payload) {
      const answer = await checkEndAhead(payload)
      if (answer === 'day-before') change({ date: shiftDate(draft.date, -1) })
      if (
        answer !== 'save' ||
        !(await form.submit({
          type: 'workday.save',
          payload,
          about: draft.shoot?.name,
        }))
      )
        return
      justSavedDay.set({ date: draft.date })
      announce(
        `Saved ${spellDay(draft.date)}, ${spellDuration(workedIn(payload))} worked`,
      )
    }
  }

  async function remove(): Promise<void> {
    const day = stored
      ? `${spellDay(stored.date)}, ${spellShift(stored)}`
      : spellDay(draft.date)
    const message = `${day} will no longer count. It stays on the record.`
    if (
      !(await askToConfirm({
        title: 'Delete this day?',
        message,
        label: 'Delete',
        kind: 'danger',
      }))
    )
      return
    await form.submit({
      type: 'workday.delete',
      payload: { id },
      about: day,
      formPath: undefined,
    })
  }

  // The field in question may be scrolled out of sight.
  const firstError = triedSaving
    ? (dateError ?? Object.values(read.errors).find(Boolean))
    : undefined
  return (
    <FormPage
      title={isCorrection ? 'Correct day' : 'Log a day'}
      subtitle={[draft.date && spellDay(draft.date), draft.shoot?.name]
        .filter(Boolean)
        .join(' · ')}
      actions={
        isCorrection && (
          <IconButton
            icon="trash-outline"
            label="Delete day"
            ink="on-primary"
            onPress={remove}
          />
        )
      }
      summary={
        <LiveFigures figures={figures} hasShoot={draft.shoot !== null} />
      }
      problem={firstError ?? form.problem}
      saving={form.saving}
      onSubmit={save}
    >
      {twin && (
        <Notice
          icon="warning-outline"
          tone="warn"
          label="Already logged"
          detail={`Correct that day (${spellShift(twin)}) instead`}
          onPress={() => correctInstead(twin)}
        />
      )}
      {stored && opening.freeToday && (
        <Notice
          icon="information-circle-outline"
          tone="warn"
          label={`${spellDay(stored.date)} is already logged`}
          detail={`Log ${spellDay(opening.freeToday)} instead`}
          onPress={() => router.replace(`/hours/day?date=${opening.freeToday}`)}
        />
      )}
      {stored?.corrected && (
        <Notice
          icon="create-outline"
          tone="neutral"
          label="Corrected. See the history"
          onPress={() => router.push(`/hours/history?id=${id}`)}
        />
      )}
      <CalendarField
        label="Date"
        value={draft.date}
        error={dateError}
        onChange={(date) => change({ date })}
      />
      <ShiftFields
        draft={draft}
        read={read}
        showAllErrors={triedSaving}
        onChange={change}
      />
      <MealField
        typed={draft.meal}
        error={triedSaving || draft.meal !== '' ? read.errors.meal : undefined}
        onChange={(meal) => change({ meal })}
      />
      <ShootField
        choice={draft.shoot}
        shoots={known.shoots}
        recent={shootsOf(known.days)}
        error={triedSaving ? read.errors.shoot : undefined}
        onChange={(shoot) => change({ shoot })}
      />
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        value={draft.note}
        error={read.errors.note}
        onChangeText={(note) => change({ note })}
      />
    </FormPage>
  )
}
