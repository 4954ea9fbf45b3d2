import { RefusalError } from '@film-crew/domain/refusal'
import type { Cell } from '@film-crew/domain/imports/columns'

import type { ReadPart } from './workbook-archive.ts'

/** Only a workbook has cells other than text. */
/** What a cell's stored value refers to. */
export interface CellContext {
  sharedTexts: string[]
  /** The indexes of the styles that show a number as a date or time. */
  dateStyles: Set<number>
  countsFrom1904: boolean
}

const DAY_MS = 24 * 60 * 60_000
const TEXT_BYTE_LIMIT = 64 * 1024 * 1024
/** What a string takes beside its characters, so that millions of empty ones count too. */
const STRING_BYTES = 16
const BUILT_IN_DATE_FORMATS = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const

export type KeepText = (text: string) => string

/** Unescapes the texts of one workbook, and refuses it once they are too much to hold. */
export function createTextKeeper(): KeepText {
  let byteCount = 0
  return (text) => {
    byteCount += text.length + STRING_BYTES
    if (byteCount > TEXT_BYTE_LIMIT)
      throw new RefusalError(
        413,
        'too_much_text',
        'The workbook holds too much text. Split it.',
      )
    const unescaped = text.replace(/_x([\dA-Fa-f]{4})_/g, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    )
    // A copy, since a slice would keep all the XML around it in memory.
    return Buffer.from(unescaped).toString()
  }
}

export async function readSharedTexts(
  readPart: ReadPart,
  path: string,
  keepText: KeepText,
): Promise<string[]> {
  const texts: string[] = []
  let runs: string[] = []
  await readPart(path, {
    close: (tag, text) => {
      if (tag === 't') runs.push(text)
      // A pronunciation guide, whose text was the last run.
      else if (tag === 'rPh') runs.pop()
      else if (tag === 'si') {
        texts.push(keepText(runs.join('')))
        runs = []
      }
    },
  })
  return texts
}

function isDateFormat(id: number, code = ''): boolean {
  // Without literal text, colours and locales; [h] counts hours past 24.
  const placeholders = code.replace(
    /"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]/gi,
    '',
  )
  const words = placeholders.match(/\p{L}+/gu) ?? []
  return (
    BUILT_IN_DATE_FORMATS.some(([first, last]) => id >= first && id <= last) ||
    (/[ymdhs]/i.test(placeholders) &&
      !/[#?]|(?<![.,]0*)0/.test(placeholders) &&
      words.every((word) => /^[ymdhsapet]+$/i.test(word)))
  )
}

export async function readDateStyles(
  readPart: ReadPart,
  path: string,
): Promise<Set<number>> {
  const codes = new Map<number, string | undefined>()
  const dateStyles = new Set<number>()
  let list = ''
  let index = 0
  await readPart(path, {
    open: (tag, { numFmtId, formatCode }) => {
      const id = Number(numFmtId)
      if (tag === 'numFmts' || tag === 'cellXfs') list = tag
      else if (list === 'numFmts' && tag === 'numFmt') codes.set(id, formatCode)
      else if (list === 'cellXfs' && tag === 'xf') {
        if (isDateFormat(id, codes.get(id))) dateStyles.add(index)
        index += 1
      }
    },
    close: (tag) => {
      if (tag === list) list = ''
    },
  })
  return dateStyles
}

/** A formula's error, such as #REF!, stays as text: taken for empty, it would clear a stored value. */
export function cellOf(
  { type = 'n', style = '0' }: { type?: string; style?: string },
  stored: string,
  { sharedTexts, dateStyles, countsFrom1904 }: CellContext,
  keepText: KeepText,
): Cell {
  if (type === 'b') return stored === '1'
  if (type === 'd') return new Date(stored)
  if (type !== 'n' && type !== 's') return keepText(stored)
  const number = Number(stored)
  const value = type === 's' ? sharedTexts[number] : number
  if (value === undefined || Number.isNaN(value))
    throw new Error('A cell has no valid value')
  if (type === 's' || !dateStyles.has(Number(style))) return value
  const epoch = countsFrom1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30)
  return new Date(epoch + Math.round(number * DAY_MS))
}
