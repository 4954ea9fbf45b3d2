import { tzOffset } from '@date-fns/tz'

import { daysFrom, formatDate } from '@film-crew/domain/calendar'
import {
  countDates,
  partsOf,
  formatDuration,
  formatShift,
  sumOf,
  totalsByShoot,
} from '@film-crew/domain/hours/figures'
import {
  clockOfStamp,
  dateOfStamp,
  stampAt,
} from '@film-crew/domain/hours/stamp'
import {
  formatAdjustment,
  formatMinutes,
  sumTotals,
  totalOvertime,
  totalWorked,
} from '@film-crew/domain/timesheets/person-totals'
import type { ShootTotal } from '@film-crew/domain/hours/figures'
import type {
  DayFacts,
  Revision,
  WorkDay,
} from '@film-crew/domain/hours/hours-contract'
import type { PersonTotals } from '@film-crew/domain/timesheets/timesheet-contract'

import { printable } from '#/lib/pdf-document.ts'
import { remarksOn } from './timesheet.ts'
import type { Row } from './pdf-table.ts'
import type { PersonSheet } from './timesheet.ts'

const formatFullDay = (date: string): string =>
  formatDate(date, 'EEE d MMM yyyy')

function clockOn(date: string, stamp: string): string {
  const daysLater = daysFrom(date, dateOfStamp(stamp))
  return daysLater > 0
    ? `${clockOfStamp(stamp)} +${daysLater}`
    : clockOfStamp(stamp)
}

export function dayRow(day: WorkDay): Row {
  // A split day has a line for each part.
  const clocks = (edge: 'startAt' | 'endAt'): string =>
    partsOf(day)
      .map((part) => clockOn(day.date, part[edge]))
      .join('\n')
  const cells = [
    formatFullDay(day.date),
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
    remarksOn(day),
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

/** A row for each adjustment, then the days and the adjustments together. */
export function adjustmentRows({ days, adjustments }: PersonSheet): Row[] {
  const all = [...days, ...adjustments]
  return [
    ...adjustments.map(({ date, shootName, ...difference }) => ({
      cells: [
        printable(`${formatFullDay(date)} · ${shootName}`),
        formatAdjustment(difference.workedMinutes),
        formatAdjustment(difference.overtimeMinutes),
      ],
    })),
    {
      isStrong: true,
      cells: [
        'Total with adjustments',
        formatMinutes(sumOf(all, 'workedMinutes')),
        formatMinutes(sumOf(all, 'overtimeMinutes')),
      ],
    },
  ]
}

function describeDay(day: DayFacts): string {
  return [
    `${formatFullDay(day.date)} · ${day.shootName}`,
    `${formatShift(day)}, meal ${formatDuration(day.mealMinutes)}`,
    `Worked ${formatDuration(day.workedMinutes)}, overtime ${formatDuration(day.overtimeMinutes)} after ${formatDuration(day.standardDayMinutes)}`,
  ].join('\n')
}

export function correctionRow(
  { at, userName, reason, before, after }: Revision,
  timeZone: string,
): Row {
  const when = stampAt(Date.parse(at), tzOffset(timeZone, new Date(at)))
  const note = [
    reason && `Reason: ${reason}`,
    before &&
      after &&
      before.note !== after.note &&
      `Note before: ${before.note || 'none'}`,
  ]
  return {
    cells: [
      `${formatDate(dateOfStamp(when))}, ${clockOfStamp(when)}`,
      userName ?? 'The office',
      before ? describeDay(before) : 'Not logged',
      after ? describeDay(after) : 'Deleted',
    ].map(printable),
    note: printable(note.filter(Boolean).join(' · ')),
  }
}

/** A row for each person, then one for everyone. */
export function summaryRows(people: PersonTotals[]): Row[] {
  const everyone = {
    ...sumTotals(people),
    name: 'Everyone',
    payrollNumber: null,
  }
  return [...people, everyone].map((one) => ({
    isStrong: one === everyone,
    cells: [
      printable(one.name),
      printable(one.payrollNumber ?? ''),
      one.dayCount > 0 ? String(one.dayCount) : 'None logged',
      formatDuration(one.workedMinutes),
      formatDuration(one.overtimeMinutes),
      formatAdjustment(one.workedAdjustmentMinutes),
      formatAdjustment(one.overtimeAdjustmentMinutes),
      formatMinutes(totalWorked(one)),
      formatMinutes(totalOvertime(one)),
    ],
  }))
}
