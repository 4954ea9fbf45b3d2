import { formatDay } from '@film-crew/domain/calendar'
import { formatDuration, formatShift } from '@film-crew/domain/hours/figures'
import {
  clockOfStamp,
  dateOfStamp,
  offsetOf,
  formatOffset,
} from '@film-crew/domain/hours/stamp'
import type { DayFacts } from '@film-crew/domain/hours/hours-contract'

export interface FactChange {
  label: string
  from: string
  to: string
}

const FACTS: [string, (day: DayFacts) => string][] = [
  ['Date', ({ date }) => formatDay(date)],
  ['Shoot', ({ shootName }) => shootName],
  ['Meal', ({ mealMinutes }) => `${mealMinutes} min`],
  [
    'Standard day',
    ({ standardDayMinutes }) => formatDuration(standardDayMinutes),
  ],
  [
    'Minimum turnaround',
    ({ minTurnaroundMinutes }) => formatDuration(minTurnaroundMinutes),
  ],
  ['Worked', ({ workedMinutes }) => formatDuration(workedMinutes)],
  ['Overtime', ({ overtimeMinutes }) => formatDuration(overtimeMinutes)],
  ['Note', ({ note }) => note || 'none'],
]

/** Says as much of a time as it takes to tell the two apart. */
function timeChange(label: string, before: string, after: string): FactChange {
  const format = (stamp: string): string =>
    [
      dateOfStamp(before) !== dateOfStamp(after) &&
        formatDay(dateOfStamp(stamp)),
      clockOfStamp(stamp),
      offsetOf(before) !== offsetOf(after) &&
        `UTC${formatOffset(offsetOf(stamp))}`,
    ]
      .filter(Boolean)
      .join(' ')
  return { label, from: format(before), to: format(after) }
}

export function changesBetween(
  before: DayFacts,
  after: DayFacts,
): FactChange[] {
  return [
    timeChange('Start', before.startAt, after.startAt),
    timeChange('End', before.endAt, after.endAt),
    ...(before.pauses.length + after.pauses.length > 0
      ? [{ label: 'Parts', from: formatShift(before), to: formatShift(after) }]
      : []),
    ...FACTS.map(([label, format]) => ({
      label,
      from: format(before),
      to: format(after),
    })),
  ].filter(({ from, to }) => from !== to)
}
