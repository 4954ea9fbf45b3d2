import { daysFrom, formatDay } from '@film-crew/domain/calendar'
import {
  countDates,
  partsOf,
  formatDuration,
  sumOf,
  totalsByShoot,
} from '@film-crew/domain/hours/figures'
import { clockOfStamp, dateOfStamp } from '@film-crew/domain/hours/stamp'
import type { ShootTotal } from '@film-crew/domain/hours/figures'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'

import { printable } from '#/lib/pdf-document.ts'
import type { Row } from './pdf-table.ts'

function clockOn(date: string, stamp: string): string {
  const daysLater = daysFrom(date, dateOfStamp(stamp))
  return daysLater > 0
    ? `${clockOfStamp(stamp)} +${daysLater}`
    : clockOfStamp(stamp)
}

export function dayRow(day: WorkDay): Row {
  const flags = [
    day.deletedAt && 'Deleted.',
    day.turnaroundShort && 'Short turnaround.',
    day.correctedAt && 'Corrected.',
  ]
  // A split day has a line for each part.
  const clocks = (edge: 'startAt' | 'endAt'): string =>
    partsOf(day)
      .map((part) => clockOn(day.date, part[edge]))
      .join('\n')
  const cells = [
    `${formatDay(day.date)} ${day.date.slice(0, 4)}`,
    printable(day.shootName),
    clocks('startAt'),
    clocks('endAt'),
    ...[
      day.mealMinutes,
      day.workedMinutes,
      day.overtimeMinutes,
      day.turnaroundMinutes,
    ].map((minutes) => (minutes === null ? '' : formatDuration(minutes))),
    '',
    flags.filter(Boolean).join(' '),
  ]
  return { cells, note: day.note && `Note: ${printable(day.note)}` }
}

/** A row for each shoot, then one for them all. */
export function totalRows(allDays: WorkDay[]): Row[] {
  const days = allDays.filter((day) => !day.deletedAt)
  const all: Omit<ShootTotal, 'shootId'> = {
    shootName: 'All shoots',
    dayCount: countDates(days),
    workedMinutes: sumOf(days, 'workedMinutes'),
    overtimeMinutes: sumOf(days, 'overtimeMinutes'),
  }
  return [...totalsByShoot(days), all].map((total) => ({
    isStrong: total === all,
    cells: [
      printable(total.shootName),
      String(total.dayCount),
      formatDuration(total.workedMinutes),
      formatDuration(total.overtimeMinutes),
    ],
  }))
}
