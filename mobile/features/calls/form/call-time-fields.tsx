import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDay, shiftDate } from '@film-crew/domain/calendar'
import {
  clockOfStamp,
  dateOfStamp,
  deviceOffsetAt,
  offsetOf,
} from '@film-crew/domain/hours/stamp'

import { Chip, ChipGroup } from '@/components/ui/chip.tsx'
import { Field, FieldError } from '@/components/ui/field.tsx'
import { StatusTag } from '@/components/ui/status-tag.tsx'
import { stepClock } from '@/lib/calls/call-draft.ts'
import type { Edge } from '@/lib/calls/call-draft.ts'
import { ClockField } from '../../hours/editor/clock-field.tsx'
import { MealField } from '../../hours/editor/meal-field.tsx'
import type { CallFormState } from './use-call-form.ts'

const EDGES: [Edge, string][] = [
  ['start', 'Start'],
  ['end', 'Wrap'],
]

type Props = Pick<CallFormState, 'draft' | 'read' | 'errors' | 'edit'> & {
  timeZone: string
  onEnter?: () => void
}

function TimeRemarks({ read, timeZone }: Props): ReactNode {
  const [call] = read.calls
  if (!call) return null
  const { startAt, endAt } = call
  return (
    <>
      {endAt && dateOfStamp(endAt) > dateOfStamp(startAt) && (
        <StatusTag
          icon="moon-outline"
          tone="accent"
          label={`Wraps the next day, ${formatDay(dateOfStamp(endAt))}`}
        />
      )}
      {offsetOf(startAt) !== deviceOffsetAt(Date.parse(startAt)) && (
        <StatusTag
          icon="globe-outline"
          tone="neutral"
          label={`Times in ${timeZone.replaceAll('_', ' ')}`}
        />
      )}
    </>
  )
}

function TimeQuestions({ draft, read, edit }: Props): ReactNode {
  return (
    <>
      {read.isNight && !read.errors.date && (
        <Field label="Starts early on">
          <ChipGroup
            label="Starts early on"
            choices={[
              { value: 'same', label: formatDay(draft.date) },
              { value: 'next', label: formatDay(shiftDate(draft.date, 1)) },
            ]}
            value={draft.startsNextDay ? 'next' : 'same'}
            onChange={(value) => edit({ startsNextDay: value === 'next' })}
          />
        </Field>
      )}
      {EDGES.map(([edge, label]) => {
        const choices = read.twice[edge]?.map((stamp, index) => ({
          value: stamp,
          label: `${clockOfStamp(stamp)} ${index === 0 ? 'before' : 'after'} the clocks go back`,
        }))
        return (
          choices && (
            <ChipGroup
              key={edge}
              label={`Which ${label.toLowerCase()}`}
              choices={choices}
              value={draft.picked[edge]}
              onChange={(stamp) =>
                edit({ picked: { ...draft.picked, [edge]: stamp } })
              }
            />
          )
        )
      })}
    </>
  )
}

export function CallTimeFields(props: Props): ReactNode {
  const { draft, errors, edit } = props

  function step(edge: Edge, direction: -1 | 1): void {
    const stepped = stepClock(draft, edge, direction)
    edit({ [edge]: stepped[edge], startsNextDay: stepped.startsNextDay })
  }

  return (
    <>
      <View className="gap-3">
        <View className="flex-row gap-4">
          {EDGES.map(([edge, label]) => (
            <ClockField
              key={edge}
              label={label}
              typed={draft[edge]}
              error={errors[edge]}
              onChange={(typed) => edit({ [edge]: typed })}
              onStep={(direction) => step(edge, direction)}
              timeZone={props.timeZone}
              onEnter={props.onEnter}
              onTyping={() => undefined}
            />
          ))}
        </View>
        {[...new Set([errors.start, errors.end])].map(
          (message) =>
            message && <FieldError key={message} message={message} />,
        )}
        <TimeRemarks {...props} />
        <TimeQuestions {...props} />
        {(draft.end !== '' || draft.meal === null) && (
          <View className="flex-row flex-wrap gap-2">
            {draft.meal === null && (
              <Chip
                icon="add"
                label="Add a meal break"
                onPress={() => edit({ meal: '60' })}
              />
            )}
            {draft.end !== '' && (
              <Chip
                icon="close"
                label="Wrap not known yet"
                onPress={() => edit({ end: '' })}
              />
            )}
          </View>
        )}
      </View>
      {draft.meal !== null && (
        <MealField
          typed={draft.meal}
          error={errors.meal}
          onChange={(meal) => edit({ meal })}
        />
      )}
    </>
  )
}
