import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { shiftDate, spellDay } from '@film-crew/domain/calendar'
import { spellDuration } from '@film-crew/domain/hours/figures'
import {
  clockOfStamp,
  dateOfStamp,
  deviceOffsetAt,
  offsetOf,
  spellOffset,
} from '@film-crew/domain/hours/stamp'

import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field, FieldError } from '@/components/ui/field.tsx'
import { StatusTag } from '@/components/ui/status-tag.tsx'
import type { PlacedTime } from '@/lib/hours/clock-placing.ts'
import type { DayDraft, ReadDraft } from '@/lib/hours/day-draft.ts'
import { ClockField } from './clock-field.tsx'

/** An error that appeared at once on leaving a box would move the next control from under the thumb. */
const TAP_MS = 400

interface Props {
  draft: DayDraft
  read: ReadDraft
  showAllErrors: boolean
  onChange: (changes: Partial<DayDraft>) => void
}

const stepsPastMidnight = (from: string, to: string): boolean =>
  from.startsWith('23') && to === '00:00'

function WhichTime({
  label,
  time,
  onPick,
}: {
  label: string
  time: PlacedTime
  onPick: (offset: number) => void
}): ReactNode {
  const choices = time.twice?.map((stamp, index) => ({
    value: stamp,
    label: `${clockOfStamp(stamp)} ${index === 0 ? 'before' : 'after'} the clocks went back`,
  }))
  return (
    choices && (
      <ChipGroup
        label={label}
        choices={choices}
        value={time.stamp}
        onChange={(stamp) => onPick(offsetOf(stamp))}
      />
    )
  )
}

function ShiftRemarks({
  startAt,
  endAt,
}: {
  startAt: string
  endAt: string
}): ReactNode {
  const clockChange = offsetOf(endAt) - offsetOf(startAt)
  return (
    <>
      {dateOfStamp(endAt) > dateOfStamp(startAt) && (
        <StatusTag
          icon="moon-outline"
          tone="accent"
          label={`Ends the next day, ${spellDay(dateOfStamp(endAt))}`}
        />
      )}
      {clockChange !== 0 && (
        <StatusTag
          icon="time-outline"
          tone="warn"
          label={`The clocks went ${clockChange > 0 ? 'forward' : 'back'} ${spellDuration(Math.abs(clockChange))} during this shift`}
        />
      )}
      {offsetOf(startAt) !== deviceOffsetAt(Date.parse(startAt)) && (
        <StatusTag
          icon="globe-outline"
          tone="neutral"
          label={`Local times where it was logged, UTC${spellOffset(offsetOf(startAt))}`}
        />
      )}
    </>
  )
}

export function ShiftFields({
  draft,
  read,
  showAllErrors,
  onChange,
}: Props): ReactNode {
  const [typing, setTyping] = useState<'start' | 'end' | null>(null)
  // Half of "2030" is no mistake yet.
  const errorOf = (edge: 'start' | 'end'): string | undefined =>
    showAllErrors || (typing === null && draft[edge] !== '')
      ? read.errors[edge]
      : undefined
  const errors = new Set([errorOf('start'), errorOf('end')])
  const shootingDays = read.offersDayBefore
    ? [read.startDate, shiftDate(read.startDate, -1)]
    : []

  return (
    <View className="gap-3">
      <View className="flex-row gap-4">
        {(['start', 'end'] as const).map((edge) => (
          <ClockField
            key={edge}
            label={edge === 'start' ? 'Start' : 'End'}
            typed={draft[edge]}
            error={errorOf(edge)}
            onChange={(typed) =>
              onChange({
                [edge]: typed,
                ...(edge === 'start' &&
                  stepsPastMidnight(draft.start, typed) && {
                    countsForDayBefore: true,
                  }),
              })
            }
            onTyping={(isTyping) => {
              if (isTyping) setTyping(edge)
              else
                setTimeout(
                  () =>
                    setTyping((current) => (current === edge ? null : current)),
                  TAP_MS,
                )
            }}
          />
        ))}
      </View>
      {[...errors].map(
        (message) => message && <FieldError key={message} message={message} />,
      )}
      <WhichTime
        label="Which start"
        time={read.start}
        onPick={(startOffset) => onChange({ startOffset })}
      />
      <WhichTime
        label="Which end"
        time={read.end}
        onPick={(endOffset) => onChange({ endOffset })}
      />
      {read.shift && <ShiftRemarks {...read.shift} />}
      {read.offersDayBefore && (
        <Field
          label={`Shooting day of a call early on ${spellDay(read.startDate)}`}
        >
          <ChipGroup
            label="Shooting day"
            choices={shootingDays.map((date) => ({
              value: date,
              label: spellDay(date),
            }))}
            value={draft.date}
            onChange={(date) =>
              onChange({ date, countsForDayBefore: date !== read.startDate })
            }
          />
        </Field>
      )}
    </View>
  )
}
