import { isAscii, isUtf8 } from 'node:buffer'
import { CsvError, parse } from 'csv-parse/sync'
import iconv from 'iconv-lite'
import type { InfoRecord } from 'csv-parse/sync'

import { refuseIfTooLarge } from '@film-crew/domain/imports/import-schemas'
import { RefusalError } from '@film-crew/domain/refusal'
import type { Cell } from '@film-crew/domain/imports/columns'

import type { WorkbookSheet } from './workbook.ts'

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
  /** How much a row looks like the header; 0 when it can't be. */
  scoreHeader: (cells: Cell[]) => number
  /** How many of a row's cells might be headers that we know. */
  countKnown: (cells: Cell[]) => number
  /** Told of the likeliest header when no row scores; of none in an empty file. Throw to refuse the file. */
  onKeyMissing: (cells: Cell[]) => void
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

const countFilled = (cells: Cell[]): number =>
  cells.filter((cell) => typeof cell !== 'string' || cell.trim() !== '').length

function checkRowCount(count: number): void {
  if (count > IMPORT_ROW_LIMIT)
    throw tooLarge(
      'too_many_rows',
      'An import can hold at most 200,000 rows. Split the file.',
    )
}

/** The first of the rows with the highest score, if any has one. */
function bestOf<TRow extends TableRow>(
  rows: TRow[],
  score: (cells: Cell[]) => number,
): TRow | undefined {
  const scores = rows.map(({ cells }) => score(cells))
  return rows[scores.indexOf(Math.max(1, ...scores))]
}

/** With no key among them: the row with the most known headers, or else the first that is about as full as any. */
function likeliestHeader<TRow extends TableRow>(
  rows: TRow[],
  { countKnown, onKeyMissing }: TableRequest,
): TRow {
  const fullest = Math.max(1, ...rows.map(({ cells }) => countFilled(cells)))
  const full = rows.filter(({ cells }) => countFilled(cells) > fullest / 2)
  const likeliest =
    bestOf(full, countKnown) ??
    full.sort((one, other) => one.number - other.number)[0]
  onKeyMissing(likeliest?.cells ?? [])
  if (!likeliest) throw new Error('An empty file was not refused')
  return likeliest
}

export function isWorkbook(name: string): boolean {
  return /\.(xls[xmb]?|ods|numbers)$/i.test(name)
}

/** Null when the bytes are not text in that encoding. */
export function decodeText(bytes: Buffer, encoding: string): string | null {
  const text = iconv.decode(bytes, encoding)
  const garbled = /^utf-?8$/i.test(encoding)
    ? !isUtf8(bytes)
    : text.includes('\ufffd') ||
      (!/^(utf|ucs)/i.test(encoding) && isUtf8(bytes) && !isAscii(bytes))
  return garbled || text.includes('\0') ? null : text
}

function decode(bytes: Buffer, encoding = 'utf-8'): string {
  if (!iconv.encodingExists(encoding))
    throw badFile(
      'unknown_encoding',
      `--encoding ${String(encoding)} is not known. Try windows-1252 or utf-16.`,
    )
  const text = decodeText(bytes, encoding)
  if (text === null)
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
  const candidates = headerCandidates(csv)
  const header =
    bestOf(candidates, request.scoreHeader) ??
    likeliestHeader(candidates, request)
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
        if (records > 1 && countFilled(cells) > 0)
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
  const firstRows: (Required<Omit<Table['header'], 'strayColumn'>> & {
    sheet: WorkbookSheet
  })[] = []
  for (const sheet of await readWorkbookSheets(bytes))
    await sheet.readRows(
      ({ number, cells }) =>
        firstRows.push({
          sheet,
          number,
          cells: [...cells.values()],
          columnNumbers: [...cells.keys()],
        }),
      HEADER_SEARCH_ROWS,
    )
  const chosen =
    bestOf(firstRows, request.scoreHeader) ??
    likeliestHeader(firstRows, request)
  const { sheet, ...header } = chosen
  const score = request.scoreHeader(header.cells)
  const twin = firstRows.find(
    (other) =>
      score > 0 &&
      other.sheet !== sheet &&
      request.scoreHeader(other.cells) >= Math.min(2, score),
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
  refuseIfTooLarge(bytes.length)
  return isWorkbook(name)
    ? readWorkbook(bytes, request)
    : readCsv(bytes, request)
}
