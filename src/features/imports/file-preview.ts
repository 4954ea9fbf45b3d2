import { formatDate } from '@film-crew/domain/calendar'
import { BadCell, cellText } from '@film-crew/domain/imports/columns'
import { AS_SPEC, UNREAD } from '@film-crew/domain/imports/import-contract'
import { dateReadings } from '@film-crew/domain/imports/typed-date'
import { RefusalError } from '@film-crew/domain/refusal'
import { readTypedDecimal } from '@film-crew/domain/typed-number'
import type { Notation } from '@film-crew/domain/imports/columns'
import type {
  FilePreview,
  ImportQuestion,
} from '@film-crew/domain/imports/import-contract'
import type { ProblemCode } from '@film-crew/domain/imports/import-schemas'

import { shortened } from './problems.ts'
import { decodeText, isWorkbook } from './table-file.ts'
import type { Field, SheetLayout } from './sheet-header.ts'
import type { ImportFile, TableRow } from './table-file.ts'

const EXAMPLES = 3
const EXAMPLE_ROWS = 200
/** A screen has a control for each, and sends each match back in the address. */
const HEADER_LIMIT = 100
/** What spreadsheets save CSV as, besides UTF-8. */
const ENCODINGS = ['windows-1252', 'macintosh', 'utf-16']

function examplesOf({ index, column }: Field, rows: TableRow[]): string[] {
  if (column.secret) return []
  const texts = rows
    .slice(0, EXAMPLE_ROWS)
    .map(({ cells }) => cellText(cells[index] ?? ''))
  return [...new Set(texts)].filter(Boolean).slice(0, EXAMPLES).map(shortened)
}

/** The first cell of each kind that the file itself leaves open. */
function findAmbiguous(
  fields: Field[],
  rows: TableRow[],
  inferred: Notation,
): Map<ProblemCode, string> {
  const found = new Map<ProblemCode, string>()
  for (const { index, column } of fields.filter((one) => one.column.reveals)) {
    for (const cell of new Set(rows.map(({ cells }) => cells[index]))) {
      const value = typeof cell === 'string' && column.read(cell, inferred)
      if (value instanceof BadCell && value.code && !found.has(value.code))
        found.set(value.code, String(cell).trim())
    }
  }
  return found
}

function dateQuestion(example: string): ImportQuestion {
  const answers = Object.entries(dateReadings(example)).map(
    ([value, date]) => ({
      value,
      reads: formatDate(date ?? '', 'd MMMM yyyy'),
    }),
  )
  return { setting: 'dateOrder', example, answers }
}

function numberQuestion(example: string): ImportQuestion {
  const answers = (['.', ','] as const).map((value) => ({
    value,
    reads: example
      .normalize('NFKC')
      .replace(/\d+[.,]\d+/, (typed) => String(readTypedDecimal(typed, value))),
  }))
  return { setting: 'decimalMark', example, answers }
}

export function previewSheet(
  { columns, key, keepsOthers }: SheetLayout,
  fields: Field[],
  rows: TableRow[],
  inferred: Notation,
): FilePreview {
  if (fields.length > HEADER_LIMIT)
    throw new RefusalError(
      413,
      'too_many_columns',
      `The file has over ${HEADER_LIMIT} columns. Remove those that you don’t need.`,
    )
  const ambiguous = findAmbiguous(fields, rows, inferred)
  const date = ambiguous.get('ambiguous_date')
  const number = ambiguous.get('ambiguous_number')
  return {
    headers: fields.map((field) => ({
      header: field.header,
      column: field.matched,
      examples: examplesOf(field, rows),
    })),
    columns: [
      ...Object.keys(columns).filter((name) => !columns[name]?.secret),
      ...(keepsOthers ? [AS_SPEC] : []),
      UNREAD,
    ],
    missingKey: fields.some(({ matched }) => matched === key) ? null : key,
    questions: [
      ...(date ? [dateQuestion(date)] : []),
      ...(number ? [numberQuestion(number)] : []),
    ],
  }
}

/** For a CSV file that is not UTF-8: a word that differs, as each encoding that fits would read it. */
export function encodingQuestion({
  name,
  bytes,
}: ImportFile): ImportQuestion | null {
  if (isWorkbook(name) || decodeText(bytes, 'utf-8') !== null) return null
  const answers = ENCODINGS.flatMap((value) => {
    const text = decodeText(bytes, value)
    // Any even number of bytes is UTF-16 of some sort.
    if (!text || !/[\r\n]/.test(text)) return []
    const at = Math.max(text.search(/\P{ASCII}/u), 0)
    const before = text
      .slice(Math.max(at - 20, 0), at)
      .split(/[\r\n,;\t"]/)
      .at(-1)
    const [after] = text.slice(at, at + 20).split(/[\r\n,;\t"]/)
    return { value, reads: `${before}${after}` }
  })
  if (answers.length === 0)
    throw new RefusalError(
      400,
      'not_a_table',
      'The file is not a table that can be read. Save it as .xlsx or “CSV UTF-8”.',
    )
  return { setting: 'encoding', example: null, answers }
}
