import { router } from 'expo-router'
import { useRef } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'
import type { ScrollView, TextInput } from 'react-native'

import { localDateOf, formatDay } from '@film-crew/domain/calendar'
import { formatShift } from '@film-crew/domain/hours/figures'
import { addsParts } from '@film-crew/domain/hours/shift-rules'

import { Notice } from '@/components/data/notice.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { IconButton } from '@/components/ui/button.tsx'
import { CalendarField } from '@/components/ui/calendar-field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import { calledDays } from '@/lib/hours/day-calls.ts'
import { pickDate } from '@/lib/hours/draft-edits.ts'
import { DAY_FIELDS } from '@/lib/hours/day-form.ts'
import { addAsPart } from '@/lib/hours/day-joining.ts'
import { figuresOf, recentShoots, termsFor } from '@/lib/hours/logged-days.ts'
import type { PageProps } from '@/components/layout/page.tsx'
import type { JudgedDay } from '@/lib/hours/day-entry.ts'
import type { DayField } from '@/lib/hours/day-form.ts'
import { LiveFigures } from '../day-figures.tsx'
import { DayHistory } from '../day-history.tsx'
import { ReasonField } from '../reason-field.tsx'
import { CallTag, ClosedNotices, ReplacedNotice } from './day-notices.tsx'
import { PartMeals } from './part-meals.tsx'
import { ShiftFields } from './shift-fields.tsx'
import { ShootField } from './shoot-field.tsx'
import { useDayForm } from './use-day-form.ts'
import type { DayFormProps } from './use-day-form.ts'

export function headerOf(
  isCorrection: boolean,
  person: DayFormProps['person'],
): Pick<PageProps, 'title' | 'subtitle'> {
  const task = isCorrection ? 'Correct day' : 'Log a day'
  return person ? { title: person.name, subtitle: task } : { title: task }
}

function submitLabelOf({ kind, date }: JudgedDay, today: string): string {
  if (kind === 'request') return 'Ask the office'
  return date && date !== today ? `Save for ${formatDay(date)}` : 'Save'
}

export function DayForm(props: DayFormProps): ReactNode {
  const { opening, person, calls = [], requests } = props
  const {
    form,
    day,
    known,
    now,
    reason,
    setReason,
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
  const reasonBox = useRef<TextInput>(null)
  const isAtDesk = useIsWide() && person !== undefined

  async function runOrShowError(action: typeof save): Promise<void> {
    const field = await action()
    if (field === 'reason' && isAtDesk) reasonBox.current?.focus()
    if (field && list.current)
      places.current[field]?.measureLayout(list.current, (_x, y) =>
        scroll.current?.scrollTo({ y }),
      )
  }

  const saveOrShowError = (): void => void runOrShowError(save)
  // A phone's Done key only closes its keyboard.
  const onEnter = isAtDesk ? saveOrShowError : undefined

  const today = localDateOf(now)
  const terms = termsFor(draft.shoot, known.shoots ?? [], saved)
  // A second block has no turnaround of its own.
  const others = known.days.filter((other) => other !== twin)
  const figures =
    day.shift &&
    figuresOf({ ...day.shift, id, terms }, known.complete ? others : undefined)
  const call = calls.find(
    ({ date, shootId }) => date === day.date && shootId === draft.shoot?.id,
  )
  const isMoreWork = saved && day.shift && addsParts(saved, day.shift)
  const fields: Record<DayField, ReactNode> = {
    date: (
      <CalendarField
        label="Date"
        value={day.date}
        error={errors.date}
        onChange={(date) => edit((current) => pickDate(current, date))}
      />
    ),
    reason: day.kind !== 'own' && (
      <>
        <ClosedNotices
          day={day}
          closedThrough={known.closedThrough}
          requests={requests}
        />
        <ReasonField
          kind={day.kind}
          reason={reason}
          error={triedSaving ? errors.reason : undefined}
          boxRef={reasonBox}
          onChange={setReason}
          onSubmit={onEnter}
        />
      </>
    ),
    times: (
      <>
        <ShiftFields
          draft={draft}
          read={day}
          showAllErrors={triedSaving}
          remark={call && <CallTag call={call} now={now} />}
          onEdit={edit}
          onEnter={onEnter}
        />
        {form.replaced && <ReplacedNotice day={form.replaced} />}
        {/* Under the times, which would otherwise jump as they are typed. */}
        {twin && (
          <Notice
            icon="warning-outline"
            tone="warn"
            label={`Already logged: ${formatDay(twin.date)}, ${formatShift(twin)}`}
            detail={
              addAsPart(form, twin, now)
                ? 'Add this as a second part, or correct that day'
                : 'Correct that day'
            }
            onPress={saveOrShowError}
          />
        )}
      </>
    ),
    meal: (
      <PartMeals
        draft={draft}
        error={errors.meal}
        showAllErrors={triedSaving}
        onEdit={edit}
      />
    ),
    shoot: (
      <ShootField
        choice={draft.shoot}
        shoots={known.shoots}
        recent={recentShoots(
          [...calledDays(calls, day.date || today), ...known.days],
          day.date || today,
        )}
        offersSameShoot={!opening.needsNamedShoot}
        error={triedSaving ? errors.shoot : undefined}
        onChange={(shoot) =>
          edit((current) => ({ ...current, shoot }), 'shoot')
        }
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

  const place = (field: DayField): ReactNode =>
    fields[field] && (
      <View
        key={field}
        className="gap-3"
        ref={(view) => void (places.current[field] = view)}
      >
        {fields[field]}
      </View>
    )
  const history = person
    ? // A day that is still waiting has no history yet.
      saved?.isOnServer && <DayHistory id={id} userId={person.id} />
    : (saved?.corrected || saved?.changedBy) && (
        <Notice
          icon="create-outline"
          tone="neutral"
          label={`${saved.corrected ? 'Corrected' : 'Logged by the office'}. See the history`}
          onPress={() => router.push(`/hours/history?id=${id}`)}
        />
      )

  return (
    <FormPage
      {...headerOf(isCorrection && !isMoreWork, person)}
      wide={isAtDesk}
      actions={
        isCorrection && (
          <IconButton
            icon="trash-outline"
            label="Delete day"
            ink="on-primary"
            onPress={() => runOrShowError(remove)}
          />
        )
      }
      scrollRef={scroll}
      summary={
        <LiveFigures figures={figures} hasShoot={draft.shoot !== null} />
      }
      problem={problem}
      submitLabel={submitLabelOf(day, today)}
      saving={saving}
      onSubmit={saveOrShowError}
    >
      {isAtDesk ? (
        <View ref={list} className="flex-row gap-8">
          <View className="flex-1 gap-5">
            {DAY_FIELDS.filter((field) => field !== 'reason').map(place)}
          </View>
          <View className="flex-1 gap-5">
            {place('reason')}
            {history}
          </View>
        </View>
      ) : (
        <View ref={list} className="gap-5">
          {DAY_FIELDS.map(place)}
          {history}
        </View>
      )}
    </FormPage>
  )
}
