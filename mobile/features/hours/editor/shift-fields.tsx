import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { shiftDate, formatDay } from '@film-crew/domain/calendar'
import { formatDuration } from '@film-crew/domain/hours/figures'
import { PAUSE_LIMIT } from '@film-crew/domain/hours/shift-rules'
import {
  clockOfStamp,
  dateOfStamp,
  deviceOffsetAt,
  offsetOf,
  formatOffset,
} from '@film-crew/domain/hours/stamp'

import { Chip, ChipGroup } from '@/components/ui/chip.tsx'
import { Field, FieldError } from '@/components/ui/field.tsx'
import { StatusTag } from '@/components/ui/status-tag.tsx'
import {
  addPart,
  pickOffset,
  removePart,
  stepTime,
  typeTime,
} from '@/lib/hours/draft-edits.ts'
import type { PlacedTime } from '@/lib/hours/clock-placing.ts'
import type { DayDraft, ReadDraft } from '@/lib/hours/day-draft.ts'
import { ClockField } from './clock-field.tsx'
import type { EditDraft } from './use-day-form.ts'

/** An error that appeared at once on leaving a box would move the next control from under the thumb. */
const TAP_MS = 400

interface Props {
  draft: DayDraft
  read: ReadDraft
  showAllErrors: boolean
  remark?: ReactNode
  onEdit: EditDraft
  onEnter?: () => void
}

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
          label={`Ends the next day, ${formatDay(dateOfStamp(endAt))}`}
        />
      )}
      {clockChange !== 0 && (
        <StatusTag
          icon="time-outline"
          tone="warn"
          label={`The clocks went ${clockChange > 0 ? 'forward' : 'back'} ${formatDuration(Math.abs(clockChange))} during this shift`}
        />
      )}
      {offsetOf(startAt) !== deviceOffsetAt(Date.parse(startAt)) && (
        <StatusTag
          icon="globe-outline"
          tone="neutral"
          label={`Local times where it was logged, UTC${formatOffset(offsetOf(startAt))}`}
        />
      )}
    </>
  )
}

function labelOf(index: number): string {
  const [edge, part] = [
    index % 2 === 0 ? 'Start' : 'End',
    Math.floor(index / 2),
  ]
  return part === 0 ? edge : `${edge} ${part + 1}`
}

function PartFields({
  part,
  draft,
  read,
  showAllErrors,
  onEdit,
  onEnter,
}: Props & { part: number }): ReactNode {
  const [typing, setTyping] = useState<number | null>(null)
  const indexes = [2 * part, 2 * part + 1]
  const textOf = (index: number): string => draft.times[index]?.text ?? ''
  // Half of "2030" is no mistake yet.
  const errorOf = (index: number): string | undefined =>
    showAllErrors || (typing === null && textOf(index) !== '')
      ? read.times[index]?.error
      : undefined

  function noteTyping(index: number, isTyping: boolean): void {
    if (isTyping) setTyping(index)
    else
      setTimeout(
        () => setTyping((current) => (current === index ? null : current)),
        TAP_MS,
      )
  }

  return (
    <>
      <View className="flex-row gap-4">
        {indexes.map((index) => (
          <ClockField
            key={index}
            label={labelOf(index)}
            typed={textOf(index)}
            error={errorOf(index)}
            onChange={(text) =>
              onEdit((current) => typeTime(current, index, text))
            }
            onStep={(direction) =>
              onEdit((current) =>
                stepTime(current, index, direction, new Date()),
              )
            }
            onEnter={onEnter}
            onTyping={(isTyping) => noteTyping(index, isTyping)}
          />
        ))}
      </View>
      {[...new Set(indexes.map(errorOf))].map(
        (message) => message && <FieldError key={message} message={message} />,
      )}
      {indexes.map((index) => (
        <WhichTime
          key={index}
          label={`Which ${labelOf(index).toLowerCase()}`}
          time={read.times[index] ?? {}}
          onPick={(offset) =>
            onEdit((current) => pickOffset(current, index, offset))
          }
        />
      ))}
    </>
  )
}

function ShootingDayField({ read, onEdit }: Props): ReactNode {
  const { startDate } = read
  return (
    <Field label={`Shooting day of a call early on ${formatDay(startDate)}`}>
      <ChipGroup
        label="Shooting day"
        choices={[startDate, shiftDate(startDate, -1)].map((date) => ({
          value: date,
          label: formatDay(date),
        }))}
        value={read.date}
        onChange={(date) =>
          onEdit(
            (draft) => ({
              ...draft,
              date,
              countsForDayBefore: date !== startDate,
            }),
            'start',
          )
        }
      />
    </Field>
  )
}

export function ShiftFields(props: Props): ReactNode {
  const { draft, read, onEdit } = props
  const parts = Array.from(
    { length: draft.times.length / 2 },
    (_, part) => part,
  )
  return (
    <View className="gap-3">
      {parts.map((part) => (
        <PartFields key={part} part={part} {...props} />
      ))}
      {props.remark}
      {read.shift && <ShiftRemarks {...read.shift} />}
      {read.offersDayBefore && <ShootingDayField {...props} />}
      <View className="flex-row flex-wrap gap-2">
        {parts.length <= PAUSE_LIMIT && (
          <Chip
            icon="add"
            label={parts.length === 1 ? 'Add a second part' : 'Add a part'}
            onPress={() => onEdit(addPart)}
          />
        )}
        {parts.length > 1 &&
          parts.map((part) => (
            <Chip
              key={part}
              icon="close"
              label={`Remove part ${part + 1}`}
              onPress={() =>
                onEdit((current) => removePart(current, part, new Date()))
              }
            />
          ))}
      </View>
    </View>
  )
}
