import { isAscii, isUtf8 } from 'node:buffer'
import { CsvError, parse } from 'csv-parse/sync'
import iconv from 'iconv-lite'
import type { InfoRecord } from 'csv-parse/sync'

import { IMPORT_BYTE_LIMIT } from '@film-crew/domain/imports/import-schemas'
import { RefusalError } from '@film-crew/domain/refusal'
import type { Cell } from '@film-crew/domain/imports/columns'

export const IMPORT_ROW_LIMIT = 200_000
/** Rows times the header's columns. */
const WORKBOOK_CELL_LIMIT = 10_000_000
const HEADER_SEARCH_ROWS = 50

export interface ImportFile {
  /** Its ending tells a workbook from a CSV file. */
  name: string
  bytes: Buffer
}

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number
  cells: Cell[]
  /** A workbook's first filled column that has no header. Its cell is not among `cells`. */
  strayColumn?: number
}

export interface Table {
  /** A workbook's columns without a header are left out, so it gives the numbers of the others. */
  header: TableRow & { columnNumbers?: number[] }
  rows: TableRow[]
}

export interface TableRequest {
  encoding?: string
  /** The column that every such table has. */
  keyName: string
  /** How much a row looks like the header; 0 when it can't be. */
  scoreHeader: (cells: Cell[]) => number
}

const CSV_DIALECT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // Inches: 27" monitor.
  relax_quotes: true,
  ltrim: true,
}

const badFile = (code: string, message: string): RefusalError =>
  new RefusalError(400, code, message)
const tooLarge = (code: string, message: string): RefusalError =>
  new RefusalError(413, code, message)

const isFilled = (cells: Cell[]): boolean =>
  cells.some((cell) => typeof cell !== 'string' || cell.trim() !== '')

function checkRowCount(count: number): void {
  if (count > IMPORT_ROW_LIMIT)
    throw tooLarge(
      'too_many_rows',
      'An import can hold at most 200,000 rows. Split the file.',
    )
}

function noHeader({ keyName }: TableRequest): RefusalError {
  return badFile(
    'no_header',
    `Found no header row with the column "${keyName}" in the first ${HEADER_SEARCH_ROWS} rows.`,
  )
}

/** The first of the rows that look most like the header. */
function bestHeader<TCandidate extends { cells: Cell[] }>(
  candidates: TCandidate[],
  { scoreHeader }: TableRequest,
): TCandidate | undefined {
  let best: TCandidate | undefined
  let bestScore = 0
  for (const candidate of candidates) {
    const score = scoreHeader(candidate.cells)
    if (score > bestScore) [best, bestScore] = [candidate, score]
  }
  return best
}

function decode(bytes: Buffer, encoding = 'utf-8'): string {
  if (!iconv.encodingExists(encoding))
    throw badFile(
      'unknown_encoding',
      `--encoding ${String(encoding)} is not known. Try windows-1252 or utf-16.`,
    )
  const text = iconv.decode(bytes, encoding)
  const garbled = /^utf-?8$/i.test(encoding)
    ? !isUtf8(bytes)
    : text.includes('\ufffd') ||
      (!/^(utf|ucs)/i.test(encoding) && isUtf8(bytes) && !isAscii(bytes))
  if (garbled || text.includes('\0'))
    throw badFile(
      'wrong_encoding',
      `The file is not ${encoding} text. Name its encoding, such as --encoding windows-1252, utf-16 or utf-8, or save it as "CSV UTF-8" or .xlsx.`,
    )
  return text
}

/** The first rows as each separator would split them, with where each begins. */
function headerCandidates(
  csv: Buffer,
): (TableRow & { delimiter: string; start: number })[] {
  return [',', ';', '\t'].flatMap((delimiter) => {
    const found: ReturnType<typeof headerCandidates> = []
    let start = 0
    parse(csv.subarray(0, 256 * 1024), {
      ...CSV_DIALECT,
      delimiter,
      to: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
      on_record: (cells: string[], { bytes }: InfoRecord) => {
        found.push({ number: found.length + 1, cells, delimiter, start })
        start = bytes
        return null
      },
    })
    return found
  })
}

/** An unclosed quote joins whole rows into one cell. */
function swallowsRows(
  cells: string[],
  delimiter: string,
  width: number,
): boolean {
  if (width < 2 || !cells.some((cell) => cell.includes('\n'))) return false
  const lines = cells.join(delimiter).split('\n')
  return lines.every((line) => line.split(delimiter).length >= width)
}

function readCsv(bytes: Buffer, request: TableRequest): Table {
  const csv = Buffer.from(decode(bytes, request.encoding))
  const header = bestHeader(headerCandidates(csv), request)
  if (!header) throw noHeader(request)
  const rows: TableRow[] = []
  let number = header.number - 1
  try {
    parse(csv.subarray(header.start), {
      ...CSV_DIALECT,
      delimiter: header.delimiter,
      skip_empty_lines: true,
      on_record: (cells: string[], { records, empty_lines }: InfoRecord) => {
        number = header.number - 1 + records + empty_lines
        if (swallowsRows(cells, header.delimiter, header.cells.length))
          throw badFile(
            'unclosed_quote',
            `Row ${number}: a quote (") is not closed until a later row.`,
          )
        if (records > 1 && isFilled(cells))
          checkRowCount(rows.push({ number, cells }))
        return null
      },
    })
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw badFile(
      'unclosed_quote',
      `After row ${number}: a quote (") is opened and not closed properly.`,
    )
  }
  return { header, rows }
}

async function readWorkbook(
  bytes: Buffer,
  request: TableRequest,
): Promise<Table> {
  const { readWorkbookSheets } = await import('./workbook.ts')
  const candidates = []
  for (const sheet of await readWorkbookSheets(bytes)) {
    const firstRows: Required<Omit<Table['header'], 'strayColumn'>>[] = []
    await sheet.readRows(
      ({ number, cells }) =>
        firstRows.push({
          number,
          cells: [...cells.values()],
          columnNumbers: [...cells.keys()],
        }),
      HEADER_SEARCH_ROWS,
    )
    const best = bestHeader(firstRows, request)
    if (best) candidates.push({ ...best, sheet })
  }
  const chosen = bestHeader(candidates, request)
  if (!chosen) throw noHeader(request)
  const { sheet, ...header } = chosen
  const twin = candidates.find(
    (other) =>
      other !== chosen &&
      request.scoreHeader(other.cells) >=
        Math.min(2, request.scoreHeader(header.cells)),
  )
  if (twin)
    throw badFile(
      'ambiguous_sheet',
      `The sheets "${sheet.name}" and "${twin.sheet.name}" both have these columns. Save each as a file of its own.`,
    )

  const headed = new Set(header.columnNumbers)
  const rows: TableRow[] = []
  await sheet.readRows(({ number, cells }) => {
    if (number <= header.number) return
    rows.push({
      number,
      cells: header.columnNumbers.map((column) => cells.get(column) ?? ''),
      strayColumn: [...cells.keys()].find((column) => !headed.has(column)),
    })
    checkRowCount(rows.length)
    if (rows.length * headed.size > WORKBOOK_CELL_LIMIT)
      throw tooLarge(
        'too_many_cells',
        'An import can hold at most 10 million cells. Remove columns, or split the file.',
      )
  })
  return { header, rows }
}

/** Reads a CSV file or a workbook, from its header down, without its empty rows. */
export async function readTableFile(
  { name, bytes }: ImportFile,
  request: TableRequest,
): Promise<Table> {
  if (bytes.length > IMPORT_BYTE_LIMIT)
    throw tooLarge(
      'file_too_large',
      'An import can be at most 50 MB. Split the file.',
    )
  return /\.(xls[xmb]?|ods|numbers)$/i.test(name)
    ? readWorkbook(bytes, request)
    : readCsv(bytes, request)
}
