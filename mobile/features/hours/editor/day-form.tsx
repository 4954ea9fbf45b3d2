import { router } from 'expo-router'
import { useRef } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'
import type { ScrollView } from 'react-native'

import { localDateOf, formatDay } from '@film-crew/domain/calendar'
import { formatShift } from '@film-crew/domain/hours/figures'

import { Notice } from '@/components/data/notice.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { IconButton } from '@/components/ui/button.tsx'
import { CalendarField } from '@/components/ui/calendar-field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { pickDate } from '@/lib/hours/day-draft.ts'
import { DAY_FIELDS, addAsPart } from '@/lib/hours/day-form.ts'
import { figuresOf, recentShoots, termsFor } from '@/lib/hours/logged-days.ts'
import type { DayField } from '@/lib/hours/day-form.ts'
import { LiveFigures } from '../day-figures.tsx'
import { MealField } from './meal-field.tsx'
import { ShiftFields } from './shift-fields.tsx'
import { ShootField } from './shoot-field.tsx'
import { useDayForm } from './use-day-form.ts'
import type { DayFormProps } from './use-day-form.ts'

export function DayForm(props: DayFormProps): ReactNode {
  const {
    form,
    day,
    known,
    now,
    triedSaving,
    saving,
    problem,
    edit,
    save,
    remove,
  } = useDayForm(props)
  const { id, draft, saved, isCorrection } = form
  const { twin, errors } = day
  const scroll = useRef<ScrollView>(null)
  const list = useRef<View>(null)
  const places = useRef<Partial<Record<DayField, View | null>>>({})

  async function saveOrShowError(): Promise<void> {
    const field = await save()
    if (field && list.current)
      places.current[field]?.measureLayout(list.current, (_x, y) =>
        scroll.current?.scrollTo({ y }),
      )
  }

  const today = localDateOf(now)
  const terms = termsFor(draft.shoot, known.shoots ?? [], saved)
  // A second block has no turnaround of its own.
  const others = known.days.filter((other) => other !== twin)
  const figures =
    day.shift &&
    figuresOf({ ...day.shift, id, terms }, known.complete ? others : undefined)
  const fields: Record<DayField, ReactNode> = {
    date: (
      <CalendarField
        label="Date"
        value={day.date}
        error={errors.date}
        onChange={(date) => edit((current) => pickDate(current, date))}
      />
    ),
    times: (
      <ShiftFields
        draft={draft}
        read={day}
        showAllErrors={triedSaving}
        onEdit={edit}
      />
    ),
    meal: (
      <MealField
        typed={draft.meal}
        error={triedSaving || draft.meal !== '' ? errors.meal : undefined}
        onChange={(meal) => edit((current) => ({ ...current, meal }))}
      />
    ),
    shoot: (
      <ShootField
        choice={draft.shoot}
        shoots={known.shoots}
        recent={recentShoots(known.days, day.date || today)}
        offersSameShoot={!props.opening.needsNamedShoot}
        error={triedSaving ? errors.shoot : undefined}
        onChange={(shoot) => edit((current) => ({ ...current, shoot }))}
      />
    ),
    note: (
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        value={draft.note}
        error={errors.note}
        onChangeText={(note) => edit((current) => ({ ...current, note }))}
      />
    ),
  }

  return (
    <FormPage
      title={isCorrection ? 'Correct day' : 'Log a day'}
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
      scrollRef={scroll}
      summary={
        <LiveFigures figures={figures} hasShoot={draft.shoot !== null} />
      }
      problem={problem}
      submitLabel={
        day.date && day.date !== today
          ? `Save for ${formatDay(day.date)}`
          : 'Save'
      }
      saving={saving}
      onSubmit={saveOrShowError}
    >
      <View ref={list} className="gap-5">
        {DAY_FIELDS.map((field) => (
          <View
            key={field}
            className="gap-3"
            ref={(view) => void (places.current[field] = view)}
          >
            {fields[field]}
            {/* Under the times, which would otherwise jump as they are typed. */}
            {field === 'times' && twin && (
              <Notice
                icon="warning-outline"
                tone="warn"
                label={`Already logged: ${formatDay(twin.date)}, ${formatShift(twin)}`}
                detail={
                  addAsPart(form, twin, now)
                    ? 'Add this as a second part, or correct that day'
                    : 'Correct that day'
                }
                onPress={() => void saveOrShowError()}
              />
            )}
          </View>
        ))}
      </View>
      {saved?.corrected && (
        <Notice
          icon="create-outline"
          tone="neutral"
          label="Corrected. See the history"
          onPress={() => router.push(`/hours/history?id=${id}`)}
        />
      )}
    </FormPage>
  )
}
