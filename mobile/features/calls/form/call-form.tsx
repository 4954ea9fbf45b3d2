import { clsx } from 'clsx'
import { useCallback, useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDate, formatDay } from '@film-crew/domain/calendar'
import { counted } from '@film-crew/domain/text'

import { Notice } from '@/components/data/notice.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { CalendarField } from '@/components/ui/calendar-field.tsx'
import { Chip } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { SelectField } from '@/components/ui/select-field.tsx'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import { recentPlaces, repeatDatesOf, toggled } from '@/lib/calls/call-draft.ts'
import { formatShortTurnaround } from '@/lib/calls/short-turnarounds.ts'
import { ask } from '@/lib/prompts.ts'
import { ActionHistory } from '../../people/action-history.tsx'
import { CheckChip } from '../check-chip.tsx'
import { CallTimeFields } from './call-time-fields.tsx'
import { CrewField } from './crew-field.tsx'
import { PlaceFields } from './place-fields.tsx'
import { useCallForm } from './use-call-form.ts'
import type { CallFormProps, CallFormState } from './use-call-form.ts'

const NAMED_PEOPLE = 2

function TurnaroundNotice({
  shortTurnarounds = [],
  isOffline,
}: CallFormState): ReactNode {
  if (isOffline)
    return (
      <Notice
        icon="cloud-offline-outline"
        tone="neutral"
        label="No connection, so turnaround is not checked"
      />
    )
  const label = `Short turnaround for ${counted(shortTurnarounds.length, 'person', 'people')}`
  const lines = shortTurnarounds.map(
    (short) => `${short.person.name}: ${formatShortTurnaround(short)}`,
  )
  const showAll = (): void =>
    void ask({
      title: label,
      message: lines.join('\n'),
      answers: [],
      cancelLabel: 'Close',
    })
  return (
    <View aria-live="polite">
      <Notice
        icon="alert-circle-outline"
        tone="urgent"
        label={label}
        detail={lines.slice(0, NAMED_PEOPLE).join('\n')}
        onPress={lines.length > NAMED_PEOPLE ? showAll : undefined}
      />
    </View>
  )
}

function RepeatField({ draft, edit }: CallFormState): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  if (!isOpen)
    return (
      <View className="flex-row">
        <Chip
          icon="repeat"
          label="Repeat on other dates"
          onPress={() => setIsOpen(true)}
        />
      </View>
    )
  return (
    <Field label="Also on">
      <View className="flex-row flex-wrap gap-2">
        {repeatDatesOf(draft.date).map((date) => (
          <CheckChip
            key={date}
            label={formatDate(date, 'EEE d')}
            spokenLabel={formatDay(date)}
            checked={draft.repeatOn.includes(date)}
            onPress={() => edit({ repeatOn: toggled(draft.repeatOn, [date]) })}
          />
        ))}
      </View>
    </Field>
  )
}

function submitLabelOf({ read: { calls } }: CallFormState): string {
  if (calls.length > 1) return `Save ${calls.length} calls`
  return calls[0] ? `Save for ${formatDay(calls[0].date)}` : 'Save'
}

export function CallForm({
  title,
  ...props
}: CallFormProps & { title: string }): ReactNode {
  const form = useCallForm(props)
  const { draft, errors, edit } = form
  const { planning, shoots } = props
  const isWide = useIsWide()
  const hasNotice = form.isOffline || Boolean(form.shortTurnarounds?.length)
  const setCrew = useCallback((userIds: string[]) => edit({ userIds }), [edit])
  const choices = shoots
    .filter(({ id, active }) => active || id === draft.shootId)
    .map(({ id, name }) => ({ value: id, label: name }))

  return (
    <FormPage
      title={title}
      subtitle={counted(draft.userIds.length, 'person', 'people')}
      wide={isWide}
      submitLabel={submitLabelOf(form)}
      onSubmit={form.save}
      saving={form.saving}
      problem={form.problem}
      summary={hasNotice && <TurnaroundNotice {...form} />}
    >
      <View className={isWide ? 'flex-row gap-10' : 'gap-6'}>
        <View className={clsx('gap-6', isWide && 'w-96')}>
          <SelectField
            label="Shoot"
            choices={choices}
            value={draft.shootId}
            error={errors.shoot}
            hint={
              choices.length === 0
                ? 'There is no open shoot yet. Add one in Shoots.'
                : undefined
            }
            onChange={form.chooseShoot}
          />
          <View className="gap-3">
            <CalendarField
              label="Date"
              value={draft.date}
              error={errors.date}
              onChange={(date) => edit({ date })}
            />
            <RepeatField {...form} />
          </View>
          <CallTimeFields
            {...form}
            timeZone={planning.timeZone}
            onEnter={isWide ? form.save : undefined}
          />
        </View>
        <View className={clsx('gap-6', isWide && 'flex-1')}>
          <PlaceFields
            {...form}
            recentPlaces={recentPlaces(planning.calls, draft.shootId)}
          />
          <CrewField
            people={planning.people}
            userIds={draft.userIds}
            error={errors.crew}
            onChange={setCrew}
          />
          {form.original && (
            <Button
              kind="danger"
              className={clsx(isWide && 'self-start')}
              icon="close-circle-outline"
              label="Cancel call"
              onPress={form.cancelCall}
            />
          )}
          {form.original && <ActionHistory id={form.original.id} />}
        </View>
      </View>
    </FormPage>
  )
}
