import { stringify } from 'csv-stringify/sync'

import { spellDuration } from '@film-crew/domain/hours/figures'
import { clockOfStamp } from '@film-crew/domain/hours/stamp'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'

import type { PersonSheet, Timesheet } from './timesheet.ts'

type Cell = (day: WorkDay, person: PersonSheet) => string | number | null

const yesOrNo = (flag: unknown): string => (flag ? 'yes' : 'no')

function duration(
  name: string,
  key:
    'mealMinutes' | 'workedMinutes' | 'overtimeMinutes' | 'turnaroundMinutes',
): Record<string, Cell> {
  return {
    [name]: (day) => (day[key] === null ? null : spellDuration(day[key])),
    [`${name}_minutes`]: (day) => day[key],
  }
}

const COLUMNS: Record<string, Cell> = {
  person: (_day, { name }) => name,
  email: (_day, { email }) => email,
  date: (day) => day.date,
  shoot: (day) => day.shootName,
  start: (day) => clockOfStamp(day.startAt),
  end: (day) => clockOfStamp(day.endAt),
  ...duration('meal', 'mealMinutes'),
  ...duration('worked', 'workedMinutes'),
  ...duration('overtime', 'overtimeMinutes'),
  ...duration('turnaround', 'turnaroundMinutes'),
  turnaround_short: (day) => yesOrNo(day.turnaroundShort),
  corrected: (day) => yesOrNo(day.correctedAt),
  deleted: (day) => yesOrNo(day.deletedAt),
  note: (day) => day.note,
  start_at: (day) => day.startAt,
  end_at: (day) => day.endAt,
  day_id: (day) => day.id,
}

export function timesheetCsv({ people }: Timesheet): Buffer {
  const cells = Object.values(COLUMNS)
  const rows = people.flatMap((person) =>
    person.days.map((day) => cells.map((cell) => cell(day, person))),
  )
  return Buffer.from(
    stringify([Object.keys(COLUMNS), ...rows], {
      // Excel needs the mark to read accents. Many locales also split on semicolons, so those are quoted.
      bom: true,
      record_delimiter: 'windows',
      quoted_match: /[;\t\r\n]/,
      escape_formulas: true,
    }),
  )
}
