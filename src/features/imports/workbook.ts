import { posix } from 'node:path'

import { RefusalError } from '@film-crew/domain/refusal'
import type { Cell } from '@film-crew/domain/imports/columns'

import { openArchive } from './workbook-archive.ts'
import {
  cellOf,
  createTextKeeper,
  readDateStyles,
  readSharedTexts,
} from './workbook-cells.ts'
import type { ReadPart, XmlListener } from './workbook-archive.ts'
import type { CellContext, KeepText } from './workbook-cells.ts'

const MAIN_PART = 'xl/workbook.xml'
const LAST_COLUMN = 16_384

/** A row's filled cells, by their column's number. */
export interface FilledRow {
  number: number
  cells: Map<number, Cell>
}

export interface WorkbookSheet {
  name: string
  /** Streams the rows that hold anything, so that no empty cell takes memory. */
  readRows: (
    onRow: (row: FilledRow) => void,
    lastNumber?: number,
  ) => Promise<void>
}

function refuseAsUnreadable(error: unknown): never {
  if (error instanceof RefusalError) throw error
  throw new RefusalError(
    400,
    'unreadable_workbook',
    'The file is not an .xlsx workbook that can be read. Save it again as .xlsx or CSV, without a password.',
  )
}

function columnOf(address: string): number {
  let column = 0
  for (const letter of address.replace(/\d+$/, ''))
    column = column * 26 + parseInt(letter, 36) - 9
  return column
}

function rowListener(
  context: CellContext,
  keepText: KeepText,
  onRow: (row: FilledRow) => void,
  lastNumber: number,
): XmlListener {
  let row: FilledRow = { number: 0, cells: new Map() }
  let column = 0
  let format: { type?: string; style?: string } = {}
  let runs: string[] = []
  return {
    open: (tag, { r: address, t: type, s: style }) => {
      // A row or cell with no address follows the one before.
      if (tag === 'row') {
        row = { number: Number(address ?? row.number + 1), cells: new Map() }
        column = 0
      } else if (tag === 'c') {
        column = address ? columnOf(address) : column + 1
        if (!(column <= LAST_COLUMN)) throw new Error('No such column')
        format = { type, style }
        runs = []
      }
    },
    close: (tag, text) => {
      if (row.number > lastNumber) return
      if (tag === (format.type === 'inlineStr' ? 't' : 'v')) runs.push(text)
      else if (tag === 'rPh') runs.pop()
      else if (tag === 'c') {
        const stored = runs.join('')
        const cell = stored && cellOf(format, stored, context, keepText)
        if (typeof cell !== 'string' || cell.trim() !== '')
          row.cells.set(column, cell)
      } else if (tag === 'row' && row.cells.size > 0) onRow(row)
    },
    isDone: () => row.number > lastNumber,
  }
}

/** The paths of the workbook's parts, by their id and by their kind. */
async function readPartPaths(readPart: ReadPart): Promise<Map<string, string>> {
  const paths = new Map<string, string>()
  await readPart('xl/_rels/workbook.xml.rels', {
    open: (_tag, { Id: id, Type: type, Target: target }) => {
      if (!id || !type || !target) return
      const path = posix.resolve('/xl', target).slice(1)
      paths.set(`#${id}`, path).set(posix.basename(type), path)
    },
  })
  return paths
}

async function listSheets(bytes: Buffer): Promise<WorkbookSheet[]> {
  const readPart = await openArchive(bytes)
  const paths = await readPartPaths(readPart)
  const keepText = createTextKeeper()
  const context: CellContext = {
    sharedTexts: await readSharedTexts(
      readPart,
      paths.get('sharedStrings') ?? 'xl/sharedStrings.xml',
      keepText,
    ),
    dateStyles: await readDateStyles(
      readPart,
      paths.get('styles') ?? 'xl/styles.xml',
    ),
    countsFrom1904: false,
  }
  const sheets: WorkbookSheet[] = []
  await readPart(MAIN_PART, {
    open: (tag, { name = '', date1904, ...attributes }) => {
      if (date1904) context.countsFrom1904 = ['1', 'true'].includes(date1904)
      if (tag !== 'sheet') return
      const id = Object.entries(attributes).find(([key]) => key.endsWith(':id'))
      const path = paths.get(`#${id?.[1]}`) ?? ''
      sheets.push({
        name,
        readRows: async (onRow, lastNumber = Infinity) => {
          const listener = rowListener(context, keepText, onRow, lastNumber)
          await readPart(path, listener).catch(refuseAsUnreadable)
        },
      })
    },
  })
  if (sheets.length === 0) throw new Error('The workbook has no sheet')
  return sheets
}

export function readWorkbookSheets(bytes: Buffer): Promise<WorkbookSheet[]> {
  return listSheets(bytes).catch(refuseAsUnreadable)
}
