import { formatDay } from '@film-crew/domain/calendar'
import { formatShift } from '@film-crew/domain/hours/figures'
import { clockOfStamp, dateOfStamp } from '@film-crew/domain/hours/stamp'
import { excerptOf } from '@film-crew/domain/text'
import type { ShiftTimes } from '@film-crew/domain/hours/figures'

import type { Answer, Question } from '../prompts.ts'
import type { ChangeKind } from './day-entry.ts'

export function formatMeal(minutes: number): string {
  return minutes > 0 ? `${minutes} min meal` : 'no meal'
}

/** "08:00–20:30, 30 min meal, “Rain”" */
export function formatEntered(
  day: ShiftTimes & { mealMinutes: number | null; note: string },
): string {
  const note = day.note.trim() && `“${excerptOf(day.note.trim())}”`
  return [
    formatShift(day),
    day.mealMinutes !== null && formatMeal(day.mealMinutes),
    note,
  ]
    .filter(Boolean)
    .join(', ')
}

/** "Tue 5 Jan, 18:00 to Wed 6 Jan, 04:00" */
export function formatWholeShift(startAt: string, endAt?: string): string {
  const dated = (stamp: string): string =>
    `${formatDay(dateOfStamp(stamp))}, ${clockOfStamp(stamp)}`
  if (!endAt) return `${dated(startAt)}, with no end yet`
  const isOneDate = dateOfStamp(endAt) === dateOfStamp(startAt)
  return `${dated(startAt)} to ${isOneDate ? clockOfStamp(endAt) : dated(endAt)}`
}

export function questionBeforeDelete(
  day: string,
  kind: ChangeKind,
  isClosed: boolean,
): Omit<Question, 'answers'> & Omit<Answer, 'value'> {
  if (kind === 'request')
    return {
      title: 'Ask to delete this day?',
      message: `${day} is closed, and counts until the office accepts.`,
      label: 'Ask to delete it',
    }
  return {
    title: 'Delete this day?',
    message: isClosed
      ? `${day} is closed, so it will be taken off the next period as an adjustment.`
      : `${day} will no longer count. It stays on the record.`,
    label: 'Delete',
    kind: 'danger',
  }
}
