import { Readable } from 'node:stream'
import { ZipFile } from 'yazl'

import { RefusalError } from '@film-crew/domain/refusal'
import type { PersonTotals } from '@film-crew/domain/timesheets/timesheet-contract'

import { createPacer } from '#/lib/pacer.ts'
import { describeDates, describeState, totalsOf } from './timesheet.ts'
import {
  ADJUSTMENT_COLUMNS,
  DAY_COLUMNS,
  OWN_TOTAL_COLUMNS,
  TOTAL_COLUMNS,
} from './workbook-columns.ts'
import {
  SHEET_END,
  SHEET_ROW_LIMIT,
  columnLetter,
  rowXml,
  sheetPath,
  sheetStart,
  workbookFiles,
} from './xlsx-parts.ts'
import type { Timesheet, Worker } from './timesheet.ts'
import type { SheetColumn } from './workbook-columns.ts'
import type { Cell } from './xlsx-parts.ts'

const OFFICE_SHEETS = ['Totals', 'Days', 'Adjustments', 'About']
const OWN_SHEETS = ['Days', 'Totals', 'About']
/** Fixed, so that a closed period's file is the same each time. */
const ENTRY = { mtime: new Date(2000, 0, 1), forceDosTimestamp: true }
const CHUNK_LENGTH = 64 * 1024

/** What the other sheets need of each person, gathered while the days are written. */
interface Gathered {
  totals: PersonTotals[]
  adjustments: Cell[][]
}

function cellsOf<TRow>(
  columns: SheetColumn<TRow>[],
  row: TRow,
  worker: Worker,
): Cell[] {
  return columns.map(({ kind, value }) => ({ kind, value: value(row, worker) }))
}

async function* daySheet(
  { people }: Timesheet,
  { totals, adjustments }: Gathered,
): AsyncGenerator<string> {
  const pace = createPacer()
  let xml = sheetStart(DAY_COLUMNS)
  let row = 1
  for await (const person of people) {
    totals.push(totalsOf(person))
    for (const adjustment of person.adjustments)
      adjustments.push(cellsOf(ADJUSTMENT_COLUMNS, adjustment, person))
    if (row + person.days.length > SHEET_ROW_LIMIT)
      throw new RefusalError(
        413,
        'too_many_days',
        'A workbook holds about a million days. Choose fewer dates, or CSV.',
      )
    for (const day of person.days) {
      row += 1
      xml += rowXml(row, cellsOf(DAY_COLUMNS, day, person))
      if (xml.length < CHUNK_LENGTH) continue
      yield xml
      xml = ''
      await pace()
    }
  }
  yield xml + SHEET_END
}

function* ownTotalSheet({ totals }: Gathered): Generator<string> {
  yield sheetStart(OWN_TOTAL_COLUMNS)
  for (const [index, one] of totals.entries())
    yield rowXml(index + 2, cellsOf(OWN_TOTAL_COLUMNS, one, one))
  yield SHEET_END
}

function* totalSheet({ totals }: Gathered): Generator<string> {
  yield sheetStart(TOTAL_COLUMNS)
  for (const [index, one] of totals.entries())
    yield rowXml(index + 2, cellsOf(TOTAL_COLUMNS, one, one))
  const sums = TOTAL_COLUMNS.map(({ kind, value }, index): Cell => {
    if (kind === 'text') return { kind, value: index === 0 ? 'Everyone' : '' }
    const letter = columnLetter(index)
    return {
      kind,
      value: totals.reduce((sum, one) => sum + Number(value(one, one)), 0),
      formula: `SUM(${letter}1:${letter}${totals.length + 1})`,
    }
  })
  yield rowXml(totals.length + 2, sums, true) + SHEET_END
}

function* adjustmentSheet({ adjustments }: Gathered): Generator<string> {
  yield sheetStart(ADJUSTMENT_COLUMNS)
  for (const [index, cells] of adjustments.entries())
    yield rowXml(index + 2, cells)
  yield SHEET_END
}

function* aboutSheet(sheet: Timesheet): Generator<string> {
  yield sheetStart([
    { title: 'Timesheet', width: 14 },
    { title: describeDates(sheet), width: 80 },
  ])
  const facts = [
    ['Company', sheet.company.name],
    ['Tax number', sheet.company.taxNumber],
    ['Figures', describeState(sheet)],
    ...(sheet.isOwn
      ? []
      : [['Adjustments', 'Later changes to days of earlier periods']]),
    ['(h)', 'Decimal hours: 1.50 is an hour and a half'],
  ]
  for (const [index, fact] of facts.entries())
    yield rowXml(
      index + 2,
      fact.map((value) => ({ kind: 'text', value })),
    )
  yield SHEET_END
}

export async function* timesheetWorkbook(
  sheet: Timesheet,
): AsyncGenerator<Buffer> {
  const names = sheet.isOwn ? OWN_SHEETS : OFFICE_SHEETS
  const zip = new ZipFile()
  const file = zip.outputStream as Readable
  for (const [path, xml] of Object.entries(workbookFiles(names)))
    zip.addReadStreamLazy(path, ENTRY, (add) => add(null, Readable.from(xml)))
  const gathered: Gathered = { totals: [], adjustments: [] }
  // The archive reads each in turn, so the days come before what is gathered from them.
  const sheets = Object.entries({
    Days: daySheet(sheet, gathered),
    Totals: sheet.isOwn ? ownTotalSheet(gathered) : totalSheet(gathered),
    Adjustments: adjustmentSheet(gathered),
    About: aboutSheet(sheet),
  }).filter(([name]) => names.includes(name))
  for (const [name, xml] of sheets)
    zip.addReadStreamLazy(sheetPath(names.indexOf(name)), ENTRY, (add) =>
      add(
        null,
        Readable.from(xml).on('error', (error) => file.destroy(error)),
      ),
    )
  zip.end()
  yield* file
}
