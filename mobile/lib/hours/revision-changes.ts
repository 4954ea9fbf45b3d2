import { spellDay } from '@film-crew/domain/calendar'
import { spellDuration, spellShift } from '@film-crew/domain/hours/figures'
import {
  clockOfStamp,
  dateOfStamp,
  offsetOf,
  spellOffset,
} from '@film-crew/domain/hours/stamp'
import type { DayFacts } from '@film-crew/domain/hours/hours-contract'

export interface FactChange {
  label: string
  from: string
  to: string
}

const FACTS: [string, (day: DayFacts) => string][] = [
  ['Date', ({ date }) => spellDay(date)],
  ['Shoot', ({ shootName }) => shootName],
  ['Meal', ({ mealMinutes }) => `${mealMinutes} min`],
  [
    'Standard day',
    ({ standardDayMinutes }) => spellDuration(standardDayMinutes),
  ],
  [
    'Minimum turnaround',
    ({ minTurnaroundMinutes }) => spellDuration(minTurnaroundMinutes),
  ],
  ['Worked', ({ workedMinutes }) => spellDuration(workedMinutes)],
  ['Overtime', ({ overtimeMinutes }) => spellDuration(overtimeMinutes)],
  ['Note', ({ note }) => note || 'none'],
]

/** Says as much of a time as it takes to tell the two apart. */
function timeChange(label: string, before: string, after: string): FactChange {
  const spell = (stamp: string): string =>
    [
      dateOfStamp(before) !== dateOfStamp(after) &&
        spellDay(dateOfStamp(stamp)),
      clockOfStamp(stamp),
      offsetOf(before) !== offsetOf(after) &&
        `UTC${spellOffset(offsetOf(stamp))}`,
    ]
      .filter(Boolean)
      .join(' ')
  return { label, from: spell(before), to: spell(after) }
}

export function changesBetween(
  before: DayFacts,
  after: DayFacts,
): FactChange[] {
  return [
    timeChange('Start', before.startAt, after.startAt),
    timeChange('End', before.endAt, after.endAt),
    ...(before.pauses.length + after.pauses.length > 0
      ? [{ label: 'Parts', from: spellShift(before), to: spellShift(after) }]
      : []),
    ...FACTS.map(([label, spell]) => ({
      label,
      from: spell(before),
      to: spell(after),
    })),
  ].filter(({ from, to }) => from !== to)
}
