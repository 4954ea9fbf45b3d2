import { daysFrom, formatDay, localDateOf } from '@film-crew/domain/calendar'
import { formatDuration } from '@film-crew/domain/hours/figures'
import {
  clockOfStamp,
  dateOfStamp,
  deviceOffsetAt,
  formatOffset,
  offsetOf,
} from '@film-crew/domain/hours/stamp'
import type { CallFacts } from '@film-crew/domain/calls/call-contract'

/** "Tomorrow at 07:30". By the date that it falls on, which is what an alarm is set by. */
export function formatWhen(stamp: string, now: Date): string {
  const date = dateOfStamp(stamp)
  const day =
    ['Today', 'Tomorrow'][daysFrom(localDateOf(now), date)] ?? formatDay(date)
  const isElsewhere = offsetOf(stamp) !== deviceOffsetAt(Date.parse(stamp))
  const zone = isElsewhere ? `, UTC${formatOffset(offsetOf(stamp))}` : ''
  return `${day} at ${clockOfStamp(stamp)}${zone}`
}

export function explainShortTurnaround(
  minutes: number,
  { minTurnaroundMinutes }: CallFacts,
): string {
  return minutes < 0
    ? 'Starts before your earlier work ends'
    : `Short turnaround: ${formatDuration(minutes)} of ${formatDuration(minTurnaroundMinutes)}`
}
