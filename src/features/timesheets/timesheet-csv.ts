import { stringify } from 'csv-stringify/sync'

import { minutesIn, formatShift } from '@film-crew/domain/hours/figures'
import { clockOfStamp } from '@film-crew/domain/hours/stamp'
import {
  formatMinutes,
  totalOvertime,
  totalWorked,
} from '@film-crew/domain/timesheets/person-totals'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { PersonTotals } from '@film-crew/domain/timesheets/timesheet-contract'

import { createPacer } from '#/lib/pacer.ts'
import { totalsOf } from './timesheet.ts'
import type { SheetAdjustment, Timesheet, Worker } from './timesheet.ts'

/** Text that we made, whose minus sign must not be taken for a user's formula. */
interface Negative {
  negative: string
}
type Value = string | number | Negative | null | undefined
type Columns<TRow> = Record<string, (row: TRow, worker: Worker) => Value>

const yesOrNo = (flag: unknown): string => (flag ? 'yes' : 'no')

function duration<TRow>(
  name: string,
  minutesOf: (row: TRow) => number | null,
): Columns<TRow> {
  const cell =
    (format: (minutes: number) => string) =>
    (row: TRow): Value => {
      const minutes = minutesOf(row)
      if (minutes === null) return null
      return minutes < 0 ? { negative: format(minutes) } : format(minutes)
    }
  return { [name]: cell(formatMinutes), [`${name}_minutes`]: cell(String) }
}

const PERSON: Columns<unknown> = {
  person: (_row, { name }) => name,
  email: (_row, { email }) => email,
}
const PERSON_NUMBERS: Columns<unknown> = {
  department: (_row, { department }) => department,
  payroll_number: (_row, { payrollNumber }) => payrollNumber,
}
const DATE_AND_SHOOT: Columns<SheetAdjustment> = {
  date: (row) => row.date,
  shoot: (row) => row.shootName,
}
const HOURS: Columns<Pick<WorkDay, 'workedMinutes' | 'overtimeMinutes'>> = {
  ...duration('worked', (row) => row.workedMinutes),
  ...duration('overtime', (row) => row.overtimeMinutes),
}

// Payroll programs read these by position, so a new column goes last.
const DAY: Columns<WorkDay> = {
  ...PERSON,
  ...DATE_AND_SHOOT,
  start: (day) => clockOfStamp(day.startAt),
  end: (day) => clockOfStamp(day.endAt),
  ...duration('meal', (day) => day.mealMinutes),
  ...HOURS,
  ...duration('turnaround', (day) => day.turnaroundMinutes),
  turnaround_short: (day) => yesOrNo(day.turnaroundShort),
  corrected: (day) => yesOrNo(day.correctedAt),
  deleted: (day) => yesOrNo(day.deletedAt),
  note: (day) => day.note,
  start_at: (day) => day.startAt,
  end_at: (day) => day.endAt,
  day_id: (day) => day.id,
  parts: formatShift,
  ...duration('pause', (day) => minutesIn(day.pauses)),
  ...PERSON_NUMBERS,
  kind: () => 'day',
}

/** In a day's columns, so that a column's sum is what is owed. */
const ADJUSTMENT: Columns<SheetAdjustment> = {
  ...Object.fromEntries(Object.keys(DAY).map((name) => [name, () => null])),
  ...PERSON,
  ...DATE_AND_SHOOT,
  ...duration('meal', () => 0),
  ...HOURS,
  turnaround_short: () => 'no',
  corrected: () => 'yes',
  deleted: () => 'no',
  ...duration('pause', () => 0),
  ...PERSON_NUMBERS,
  kind: () => 'adjustment',
}

const TOTALS: Columns<PersonTotals> = {
  ...PERSON,
  ...PERSON_NUMBERS,
  days: (totals) => totals.dayCount,
  short_turnarounds: (totals) => totals.shortTurnarounds,
  ...HOURS,
  ...duration('worked_adjustment', (totals) => totals.workedAdjustmentMinutes),
  ...duration('overtime_adjustment', (one) => one.overtimeAdjustmentMinutes),
  ...duration('total_worked', totalWorked),
  ...duration('total_overtime', totalOvertime),
}

const ROWS_AT_ONCE = 50

const csvOf = (rows: Value[][]): string =>
  stringify(rows, {
    record_delimiter: 'windows',
    // Excel splits on semicolons in many locales.
    quoted_match: /[;\t\r\n]/,
    escape_formulas: true,
    cast: {
      object: ({ negative }) => ({
        value: String(negative),
        escape_formulas: false,
      }),
    },
  })

// Excel needs the byte-order mark to read accents.
const headerOf = (columns: object): string =>
  `\ufeff${csvOf([Object.keys(columns)])}`

function linesOf<TRow>(
  columns: Columns<TRow>,
  rows: TRow[],
  worker: Worker,
): string {
  const cells = Object.values(columns)
  return csvOf(rows.map((row) => cells.map((cell) => cell(row, worker))))
}

export async function* timesheetCsv({
  people,
}: Timesheet): AsyncGenerator<string> {
  const pace = createPacer()
  yield headerOf(DAY)
  for await (const person of people) {
    for (let first = 0; first < person.days.length; first += ROWS_AT_ONCE) {
      yield linesOf(DAY, person.days.slice(first, first + ROWS_AT_ONCE), person)
      await pace()
    }
    yield linesOf(ADJUSTMENT, person.adjustments, person)
  }
}

export async function* totalsCsv({
  people,
}: Timesheet): AsyncGenerator<string> {
  yield headerOf(TOTALS)
  for await (const person of people)
    yield linesOf(TOTALS, [totalsOf(person)], person)
}
