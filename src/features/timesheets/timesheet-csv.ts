import { stringify } from 'csv-stringify/sync'

import {
  minutesIn,
  formatDuration,
  formatShift,
} from '@film-crew/domain/hours/figures'
import { clockOfStamp } from '@film-crew/domain/hours/stamp'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'

import { createPacer } from '#/lib/pacer.ts'
import type { PersonSheet, Timesheet } from './timesheet.ts'

type Cell = (day: WorkDay, person: PersonSheet) => string | number | null

const yesOrNo = (flag: unknown): string => (flag ? 'yes' : 'no')

function duration(
  name: string,
  minutesOf: (day: WorkDay) => number | null,
): Record<string, Cell> {
  return {
    [name]: (day) => {
      const minutes = minutesOf(day)
      return minutes === null ? null : formatDuration(minutes)
    },
    [`${name}_minutes`]: minutesOf,
  }
}

// Payroll programs read these by position, so a new column goes last.
const COLUMNS: Record<string, Cell> = {
  person: (_day, { name }) => name,
  email: (_day, { email }) => email,
  date: (day) => day.date,
  shoot: (day) => day.shootName,
  start: (day) => clockOfStamp(day.startAt),
  end: (day) => clockOfStamp(day.endAt),
  ...duration('meal', (day) => day.mealMinutes),
  ...duration('worked', (day) => day.workedMinutes),
  ...duration('overtime', (day) => day.overtimeMinutes),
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
}

const ROWS_AT_ONCE = 50

const csvOf = (rows: ReturnType<Cell>[][]): Buffer =>
  Buffer.from(
    stringify(rows, {
      record_delimiter: 'windows',
      // Excel splits on semicolons in many locales.
      quoted_match: /[;\t\r\n]/,
      escape_formulas: true,
    }),
  )

export async function timesheetCsv({ people }: Timesheet): Promise<Buffer> {
  const cells = Object.values(COLUMNS)
  // Excel needs the byte-order mark to read accents.
  const pieces = [Buffer.from('\ufeff'), csvOf([Object.keys(COLUMNS)])]
  const pace = createPacer()
  for (const person of people) {
    for (let first = 0; first < person.days.length; first += ROWS_AT_ONCE) {
      const days = person.days.slice(first, first + ROWS_AT_ONCE)
      pieces.push(
        csvOf(days.map((day) => cells.map((cell) => cell(day, person)))),
      )
      await pace()
    }
  }
  return Buffer.concat(pieces)
}
