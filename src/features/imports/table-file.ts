import { isAscii, isUtf8 } from 'node:buffer'
import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { CsvError, parse } from 'csv-parse/sync'
import iconv from 'iconv-lite'
import type { InfoRecord } from 'csv-parse/sync'

import { invalidInput } from '@film-crew/domain/refusal'

export const IMPORT_BYTE_LIMIT = 50 * 1024 * 1024
export const IMPORT_ROW_LIMIT = 200_000
const HEADER_SEARCH_ROWS = 50

/** Only a workbook has cells other than text. */
export type Cell = string | number | boolean | Date

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number
  cells: Cell[]
}

export interface Table {
  header: TableRow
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

const isFilled = (cells: Cell[]): boolean =>
  cells.some((cell) => typeof cell !== 'string' || cell.trim() !== '')

function checkRowCount(count: number): void {
  if (count > IMPORT_ROW_LIMIT)
    throw invalidInput(
      'An import can hold at most 200,000 rows. Split the file.',
    )
}

function bestHeader<TCandidate extends { cells: Cell[] }>(
  candidates: TCandidate[],
  { keyName, scoreHeader }: TableRequest,
): TCandidate {
  let best: TCandidate | undefined
  let bestScore = 0
  for (const candidate of candidates) {
    const score = scoreHeader(candidate.cells)
    if (score > bestScore) [best, bestScore] = [candidate, score]
  }
  if (!best)
    throw invalidInput(
      `Found no header row with the column "${keyName}" in the first ${HEADER_SEARCH_ROWS} rows.`,
    )
  return best
}

function decode(bytes: Buffer, encoding = 'utf-8'): string {
  if (!iconv.encodingExists(encoding))
    throw invalidInput(
      `--encoding ${String(encoding)} is not known. Try windows-1252 or utf-16.`,
    )
  const text = iconv.decode(bytes, encoding)
  const garbled = /^utf-?8$/i.test(encoding)
    ? !isUtf8(bytes)
    : text.includes('\ufffd') ||
      (!/^(utf|ucs)/i.test(encoding) && isUtf8(bytes) && !isAscii(bytes))
  if (garbled || text.includes('\0'))
    throw invalidInput(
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

/** A stray quote runs on to the next one, and makes one cell of what are plainly whole rows. */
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
          throw invalidInput(
            `Row ${number}: a quote (") is not closed until a later row.`,
          )
        if (records > 1 && isFilled(cells))
          checkRowCount(rows.push({ number, cells }))
        return null
      },
    })
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw invalidInput(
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
  const sheets = await readWorkbookSheets(bytes)
  const candidates = sheets.flatMap(({ sheet, data }) => {
    const all = data.map((cells, index) => ({
      number: index + 1,
      cells: cells.map((cell) => cell ?? ''),
    }))
    return all
      .slice(0, HEADER_SEARCH_ROWS)
      .map((row) => ({ ...row, sheet, all }))
  })
  const header = bestHeader(candidates, request)
  const twin = candidates.find(
    ({ sheet, cells }) =>
      sheet !== header.sheet &&
      request.scoreHeader(cells) >=
        Math.min(2, request.scoreHeader(header.cells)),
  )
  if (twin)
    throw invalidInput(
      `The sheets "${header.sheet}" and "${twin.sheet}" both have these columns. Save each as a file of its own.`,
    )
  const rows = header.all
    .slice(header.number)
    .filter(({ cells }) => isFilled(cells))
  checkRowCount(rows.length)
  return { header, rows }
}

/** Reads a CSV file or a workbook, from its header down, without its empty rows. */
export async function readTableFile(
  path: string,
  request: TableRequest,
): Promise<Table> {
  const bytes = await buffer(
    createReadStream(path, { end: IMPORT_BYTE_LIMIT, highWaterMark: 1 << 20 }),
  ).catch((error: NodeJS.ErrnoException) => {
    throw invalidInput(
      error.code === 'ENOENT'
        ? `There is no file ${path}`
        : `Cannot read ${path}: ${error.message}`,
    )
  })
  if (bytes.length > IMPORT_BYTE_LIMIT)
    throw invalidInput('An import can be at most 50 MB. Split the file.')
  return /\.(xls[xmb]?|ods|numbers)$/i.test(path)
    ? readWorkbook(bytes, request)
    : readCsv(bytes, request)
}
