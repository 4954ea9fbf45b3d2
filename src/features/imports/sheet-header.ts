import { nameField, textField } from '@film-crew/domain/fields'
import {
  BadCell,
  cellText,
  lineColumn,
  textColumn,
} from '@film-crew/domain/imports/columns'
import { AS_SPEC, UNREAD } from '@film-crew/domain/imports/import-contract'
import type { Cell, Column } from '@film-crew/domain/imports/columns'
import type { ImportSettings } from '@film-crew/domain/imports/import-contract'

import {
  createHeaderMatcher,
  noKeyHeader,
  refuseUnusedMatch,
} from './header-match.ts'
import { readTableFile } from './table-file.ts'
import type { Problems } from './problems.ts'
import type { ImportFile, Table } from './table-file.ts'

export type Columns = Record<string, Column<unknown>>

export interface SheetLayout<TColumns extends Columns = Columns> {
  columns: TColumns
  guesses: Record<string, string>
  key: string
  /** The form in which two keys are the same record. */
  identify: (key: string) => string
  /** Whether columns that are not listed are read, as text. */
  keepsOthers?: boolean
}

export interface SheetOptions extends ImportSettings {
  /** Someone sees how the file is read before it is stored. Headers are then guessed, and no secret is read. */
  onScreen?: boolean
}

/** One column of the file. */
export interface Field {
  index: number
  header: string
  /** One of our columns, AS_SPEC or UNREAD. */
  matched: string
  /** What problems call it. */
  name: string
  column: Column<unknown>
}

const OTHER_COLUMN = textColumn(textField)

/** Finds the header row, and says what each of its cells means. */
export async function readMatchedTable(
  file: ImportFile,
  { columns, guesses, key, keepsOthers }: SheetLayout,
  { matches = [], encoding, onScreen }: SheetOptions,
  problems: Problems,
): Promise<{ table: Table; fields: Field[] }> {
  const guess = createHeaderMatcher(columns, matches, guesses)
  const match = onScreen ? guess : createHeaderMatcher(columns, matches)
  const countOf = (matched: unknown[]): number =>
    new Set(matched.filter(Boolean)).size
  const table = await readTableFile(file, {
    encoding,
    scoreHeader: (cells) => {
      const matched = match(cells.map(cellText))
      return matched.includes(key) ? countOf(matched) : 0
    },
    countKnown: (cells) => countOf(guess(cells.map(cellText))),
    onKeyMissing: (cells: Cell[]) => {
      const headers = cells.map(cellText)
      if (onScreen && headers.length > 0) return
      if (headers.length > 0) refuseUnusedMatch(matches, headers)
      throw noKeyHeader(key, headers, guess(headers))
    },
  })

  const { number, cells, columnNumbers } = table.header
  const headers = cells.map(cellText)
  if (!onScreen) refuseUnusedMatch(matches, headers)
  const other = keepsOthers ? AS_SPEC : UNREAD
  const matchedColumns = match(headers)
  const ownColumns = createHeaderMatcher(columns, [], guesses)(headers)
  const seen = new Set<string>()
  const fields: Field[] = []
  for (const [index, cell] of headers.entries()) {
    if (cell === '') continue
    const header = lineColumn(nameField).read(cell, {})
    if (header instanceof BadCell) {
      problems.add(
        number,
        String(columnNumbers?.[index] ?? index + 1),
        header.cause,
      )
      continue
    }
    const wanted = matchedColumns[index] ?? other
    const secret = [wanted, ownColumns[index] ?? '']
      .map((one) => columns[one])
      .find((one) => one?.secret)
    const matched =
      onScreen && secret ? UNREAD : wanted === AS_SPEC ? other : wanted
    const name = matched in columns ? matched : header
    const identity = `${matched} ${name.toLowerCase()}`
    if (matched !== UNREAD && seen.has(identity))
      problems.add(number, name, 'Is in the header twice')
    seen.add(identity)
    const column = columns[matched] ?? secret ?? OTHER_COLUMN
    fields.push({ index, header, matched, name, column })
  }
  return { table, fields }
}
