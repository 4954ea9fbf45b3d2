import { BadCell, bareWord, cellText } from '@film-crew/domain/imports/columns'
import { AS_SPEC, UNREAD } from '@film-crew/domain/imports/import-contract'
import type { Cell, Column, Notation } from '@film-crew/domain/imports/columns'
import type { FilePreview } from '@film-crew/domain/imports/import-contract'
import type { ProblemCode } from '@film-crew/domain/imports/import-schemas'

import { previewSheet } from './file-preview.ts'
import { Problems, quoted } from './problems.ts'
import { readMatchedTable } from './sheet-header.ts'
import type {
  Columns,
  Field,
  SheetLayout,
  SheetOptions,
} from './sheet-header.ts'
import type { ImportFile, Table, TableRow } from './table-file.ts'

/** A value is null for an empty cell, and undefined where the column is left out or the cell is wrong. */
export type Values<TColumns extends Columns> = {
  [TName in keyof TColumns]?: TColumns[TName] extends Column<infer TValue>
    ? TValue | null
    : never
}

export interface SheetRow<TColumns extends Columns> {
  number: number
  key: string
  values: Values<TColumns>
  others: [header: string, text: string | null][]
}

export interface Sheet<TColumns extends Columns> {
  /** Each has a key that no other has. */
  rows: SheetRow<TColumns>[]
  specHeaders: string[]
  unreadHeaders: string[]
  problems: Problems
  /** Only for a screen. */
  preview?: FilePreview
}

const NOTHING = /^(|[-–—]+|n\/a)$/i
const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?[A-Z/0]{3,7}[!?])$/
const TOTALS = /^(grand|sub)?total(s|es|general)?$/

/** A date order or decimal mark is taken from the file only when no cell contradicts it. */
function inferNotation(rows: TableRow[], fields: Field[]): Notation {
  const shown = new Map<string, Notation>()
  for (const { index, column } of fields) {
    if (!column.reveals) continue
    for (const cell of new Set(rows.map(({ cells }) => cells[index]))) {
      const hint = typeof cell === 'string' && column.reveals(cell)
      if (hint) shown.set(hint.dateOrder ?? hint.decimalMark ?? '', hint)
    }
  }
  const agreed = (one: string, other: string): Notation | undefined =>
    shown.has(one) && shown.has(other)
      ? undefined
      : (shown.get(one) ?? shown.get(other))
  return { ...agreed('dmy', 'mdy'), ...agreed('.', ',') }
}

/** A stray separator or quote moves the cells after it into the wrong columns. */
function checkShape({ header, rows }: Table, problems: Problems): void {
  const named = header.cells.map((cell) => cellText(cell) !== '')
  const narrowest = rows.reduce(
    (least, { cells }) => Math.min(least, cells.length),
    Infinity,
  )
  const hasFullRows = rows.some(({ cells }) => cells.length >= named.length)
  // Some exports end every row but the header with a separator.
  const width =
    named.length + (rows.length > 1 && narrowest > named.length ? 1 : 0)
  for (const { number, cells, strayColumn } of rows) {
    const unnamed = cells.findIndex(
      (cell, index) => !named[index] && cellText(cell) !== '',
    )
    if (cells.length > width || unnamed >= named.length)
      problems.add(
        number,
        null,
        'Has more cells than the header. A value that holds the separator needs quotes around it',
      )
    else if (cells.length === 1 && hasFullRows && named.length > 1)
      problems.add(
        number,
        null,
        `Has one cell where the header has ${named.length}. If it is a note, remove it`,
      )
    else if (strayColumn || unnamed >= 0)
      problems.add(
        number,
        String(strayColumn ?? unnamed + 1),
        'The column has no header',
      )
  }
}

function readCell(
  { name, column }: Field,
  cell: Cell,
  notation: Notation,
  complain: (column: string, cause: string, code?: ProblemCode) => void,
): unknown {
  const text = cellText(cell)
  if (column.secret ? text === '' : NOTHING.test(text)) return null
  const value = FORMULA_ERROR.test(text)
    ? new BadCell('Is a formula’s error')
    : column.read(cell, notation)
  if (!(value instanceof BadCell)) return value
  complain(
    name,
    column.secret ? value.cause : `${quoted(text)}: ${value.cause}`,
    value.code,
  )
  return undefined
}

/** Reads a file into typed rows. What is wrong with it is gathered in `problems`, for the caller to add to. */
export async function readSheetFile<TColumns extends Columns>(
  file: ImportFile,
  layout: SheetLayout<TColumns>,
  options: SheetOptions,
): Promise<Sheet<TColumns>> {
  const { key: keyName, identify } = layout
  const problems = new Problems()
  const { table, fields: allFields } = await readMatchedTable(
    file,
    layout,
    options,
    problems,
  )
  const headersAs = (matched: string): string[] =>
    allFields.flatMap((field) =>
      field.matched === matched ? field.header : [],
    )
  const fields = allFields.filter(({ matched }) => matched !== UNREAD)
  const inferred = inferNotation(table.rows, fields)
  const sheet = {
    problems,
    specHeaders: headersAs(AS_SPEC),
    unreadHeaders: headersAs(UNREAD),
    preview: options.onScreen
      ? previewSheet(layout, allFields, table.rows, inferred)
      : undefined,
  }
  if (problems.count > 0 || sheet.preview?.missingKey)
    return { ...sheet, rows: [] }
  checkShape(table, problems)
  // A screen's answer may be left from an earlier file, so it counts only where the file itself doesn't say.
  const [first, second] = options.onScreen
    ? [inferred, options]
    : [options, inferred]
  const notation = {
    dateOrder: first.dateOrder ?? second.dateOrder,
    decimalMark: first.decimalMark ?? second.decimalMark,
  }

  const rows: SheetRow<TColumns>[] = []
  const firstRowOf = new Map<string, number>()
  for (const { number, cells } of table.rows) {
    // Printed lists repeat their header on each page.
    if (cells.every((cell, index) => cell === table.header.cells[index]))
      continue
    const complain = problems.add.bind(problems, number)
    const values: Record<string, unknown> = {}
    const others: SheetRow<TColumns>['others'] = []
    for (const field of fields) {
      const cell = cells[field.index]
      if (cell === undefined) continue
      const value = readCell(field, cell, notation, complain)
      if (field.matched !== AS_SPEC) values[field.name] = value
      else if (value !== undefined)
        others.push([field.name, value as string | null])
    }
    const key = values[keyName]
    if (typeof key !== 'string') {
      complain(keyName, 'Required')
      continue
    }
    const twin = firstRowOf.get(identify(key))
    if (twin) complain(keyName, `${quoted(key)} is also in row ${twin}`)
    else if (/total/i.test(key) && TOTALS.test(bareWord(key)))
      complain(keyName, 'This looks like a row of totals. Remove it')
    else {
      firstRowOf.set(identify(key), number)
      rows.push({ number, key, values: values as Values<TColumns>, others })
    }
  }
  return { ...sheet, rows }
}
