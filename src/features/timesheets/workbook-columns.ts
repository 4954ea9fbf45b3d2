import { formatShift, minutesIn } from '@film-crew/domain/hours/figures'
import {
  totalOvertime,
  totalWorked,
} from '@film-crew/domain/timesheets/person-totals'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { PersonTotals } from '@film-crew/domain/timesheets/timesheet-contract'

import { remarksOn } from './timesheet.ts'
import type { SheetAdjustment, Worker } from './timesheet.ts'
import type { CellKind, CellValue } from './xlsx-parts.ts'

export interface SheetColumn<TRow> {
  title: string
  kind: CellKind
  value: (row: TRow, worker: Worker) => CellValue
  /** In characters. By default, enough for the title. */
  width?: number
}

function column<TRow>(
  title: string,
  kind: CellKind,
  value: SheetColumn<TRow>['value'],
  width?: number,
): SheetColumn<TRow> {
  return { title, kind, value, width }
}

const PERSON: SheetColumn<unknown>[] = [
  column('Person', 'text', (_row, { name }) => name, 26),
  column('Email', 'text', (_row, { email }) => email, 28),
  column('Department', 'text', (_row, { department }) => department, 16),
  column('Payroll number', 'text', (_row, one) => one.payrollNumber),
]

const DATE_AND_SHOOT: SheetColumn<SheetAdjustment>[] = [
  column('Date', 'date', (row) => row.date, 12),
  column('Shoot', 'text', (row) => row.shootName, 22),
]

const TOTALS: SheetColumn<PersonTotals>[] = [
  ...PERSON,
  column('Days', 'count', (one) => one.dayCount),
  column('Worked', 'duration', (one) => one.workedMinutes, 12),
  column('Overtime', 'duration', (one) => one.overtimeMinutes, 12),
  column('Short turnarounds', 'count', (one) => one.shortTurnarounds),
]

const DECIMAL_TOTALS: SheetColumn<PersonTotals>[] = [
  column('Total worked (h)', 'hours', totalWorked),
  column('Total overtime (h)', 'hours', totalOvertime),
]

export const OWN_TOTAL_COLUMNS = [...TOTALS, ...DECIMAL_TOTALS]

export const TOTAL_COLUMNS: SheetColumn<PersonTotals>[] = [
  ...TOTALS,
  column(
    'Worked adjustment (h)',
    'hours',
    (one) => one.workedAdjustmentMinutes,
  ),
  column(
    'Overtime adjustment (h)',
    'hours',
    (one) => one.overtimeAdjustmentMinutes,
  ),
  ...DECIMAL_TOTALS,
  column(
    'Remarks',
    'text',
    (one) => (one.dayCount ? '' : 'No days logged.'),
    18,
  ),
]

export const DAY_COLUMNS: SheetColumn<WorkDay>[] = [
  ...PERSON,
  ...DATE_AND_SHOOT,
  column('Start', 'moment', (day) => day.startAt, 17),
  column('End', 'moment', (day) => day.endAt, 17),
  column('Meal', 'duration', (day) => day.mealMinutes, 10),
  column('Pauses', 'duration', (day) => minutesIn(day.pauses), 10),
  column('Worked', 'duration', (day) => day.workedMinutes, 10),
  column('Overtime', 'duration', (day) => day.overtimeMinutes),
  column('Turnaround', 'duration', (day) => day.turnaroundMinutes),
  column('Parts', 'text', (day) => (day.pauses[0] ? formatShift(day) : ''), 24),
  column('Remarks', 'text', remarksOn, 26),
  column('Note', 'text', (day) => day.note, 40),
]

export const ADJUSTMENT_COLUMNS: SheetColumn<SheetAdjustment>[] = [
  ...PERSON,
  ...DATE_AND_SHOOT,
  column('Worked (h)', 'hours', (one) => one.workedMinutes),
  column('Overtime (h)', 'hours', (one) => one.overtimeMinutes),
  column('Worked (minutes)', 'count', (one) => one.workedMinutes),
  column('Overtime (minutes)', 'count', (one) => one.overtimeMinutes),
]
