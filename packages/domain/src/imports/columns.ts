import { isValid } from 'date-fns/isValid'
import type { z } from 'zod'

import { RefusalError } from '../refusal.ts'
import { foldText } from '../text.ts'
import {
  isAmbiguousNumber,
  readTypedDecimal,
  readTypedWhole,
} from '../typed-number.ts'
import type { DecimalMark } from '../typed-number.ts'

import { dateReadings } from './typed-date.ts'
import type { ProblemCode } from './import-schemas.ts'
import type { DateOrder } from './typed-date.ts'

export type Cell = string | number | boolean | Date

/** How one file writes what could be read two ways. */
export interface Notation {
  dateOrder?: DateOrder
  decimalMark?: DecimalMark
}

/** Why a cell can't be read. Returned and not thrown, since a file may have 200,000 of them. */
export class BadCell {
  constructor(
    readonly cause: string,
    readonly code?: ProblemCode,
  ) {}
}

export interface Column<TValue> {
  /** Is given no empty cell. */
  read: (cell: Cell, notation: Notation) => TValue | BadCell
  /** What the cell gives away of the file's notation. */
  reveals?: (text: string) => Notation | undefined
  /** Other headers that mean this column. */
  aliases?: string[]
  /** Its cells are never quoted in a message. */
  secret?: boolean
}

const DAY_MS = 24 * 60 * 60_000
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30)

export function cellText(cell: Cell): string {
  if (cell instanceof Date)
    return isValid(cell) ? cell.toISOString().slice(0, 10) : '#VALUE!'
  // A spreadsheet shows 15 digits; the rest is binary noise.
  if (typeof cell === 'number')
    return String(Number.isInteger(cell) ? cell : Number(cell.toPrecision(15)))
  return String(cell).trim()
}

/** A header or a choice, without its case, accents, spacing and punctuation. */
export function bareWord(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '')
}

function checked<TValue>(
  field: z.ZodType<TValue>,
  value: unknown,
): TValue | BadCell {
  const parsed = field.safeParse(value)
  return parsed.success
    ? parsed.data
    : new BadCell(parsed.error.issues[0]?.message ?? 'Not valid')
}

/** Text on one line. */
export function lineColumn(field: z.ZodType<string>): Column<string> {
  return { read: (cell) => checked(field, cellText(cell).replace(/\s+/g, ' ')) }
}

export function textColumn(field: z.ZodType<string>): Column<string> {
  return {
    read: (cell) => checked(field, cellText(cell).replace(/\r\n?/g, '\n')),
  }
}

/** A code or serial number, every character of which counts. */
export function codeColumn(field: z.ZodType<string>): Column<string> {
  const line = lineColumn(field)
  return {
    read: (cell, notation) => {
      const mangled =
        typeof cell === 'string'
          ? /^\s*\d([.,]\d+)?E\+\d\d\s*$/i.test(cell)
          : cell instanceof Date || Number(cell) >= 1e15
      if (mangled)
        return new BadCell(
          'The spreadsheet has turned this into a date or a rounded number. Format the column as text and type it again',
        )
      // ="00123" is how exports keep a spreadsheet from dropping zeros.
      return line.read(cellText(cell).replace(/^="(.*)"$/, '$1'), notation)
    },
  }
}

export function listColumn(
  field: z.ZodType<string>,
  separator: string,
): Column<string[]> {
  const line = lineColumn(field)
  return {
    read: (cell, notation) => {
      const parts = cellText(cell)
        .split(separator)
        .filter((part) => part.trim() !== '')
        .map((part) => line.read(part, notation))
      return (
        parts.find((part) => part instanceof BadCell) ?? (parts as string[])
      )
    },
  }
}

/** For a reader that the commands share, which refuses by throwing. */
export function columnReadBy<TValue>(
  reader: (text: string) => TValue,
): Column<TValue> {
  return {
    read: (cell) => {
      try {
        return reader(cellText(cell))
      } catch (error) {
        if (error instanceof RefusalError) return new BadCell(error.message)
        throw error
      }
    },
  }
}

export function choiceColumn<TChoice extends string>(
  choices: readonly TChoice[],
): Column<TChoice> {
  const byWord = new Map(choices.map((choice) => [bareWord(choice), choice]))
  const unknown = new BadCell(`Use one of ${choices.join(', ')}`)
  return { read: (cell) => byWord.get(bareWord(cellText(cell))) ?? unknown }
}

export const yesNoColumn: Column<boolean> = {
  read: (cell) => {
    const word = foldText(cellText(cell)).replace(/\.$/, '')
    if (/^(yes|y|true|1|x|si|verdadero)$/.test(word)) return true
    if (/^(no|n|false|0|falso)$/.test(word)) return false
    return new BadCell('Use yes or no')
  },
}

function withoutUnit(cell: Cell, unit: string): string {
  const text = cellText(cell).normalize('NFKC')
  const suffix = text.slice(-8).match(/[a-z]+\.?$/i)?.[0] ?? ''
  return suffix && new RegExp(`^(${unit})s?\\.?$`, 'i').test(suffix)
    ? text.slice(0, -suffix.length).trim()
    : text
}

/** A workbook's own number, or 1.547E+05. With two decimals that is a spreadsheet's rounded display, and stays unread. */
function machineNumber(cell: Cell): number | undefined {
  const text = cellText(cell)
  const isExact =
    /^\d(\.\d{1,15})?e[+-]?\d\d?$/i.test(text) &&
    !/\.\d\dE\+(0[3-9]|[1-9]\d)$/.test(text)
  return typeof cell === 'number' || isExact ? Number(text) : undefined
}

function notANumber(unit: string): BadCell {
  return new BadCell(
    unit ? `Must be a number, in ${unit.split('|')[0]}` : 'Must be a number',
  )
}

/** `unit` may follow the number in a cell; its spellings are separated by `|`. */
export function decimalColumn(
  field: z.ZodType<number>,
  unit: string,
): Column<number> {
  return {
    reveals: (cell) => {
      const text = withoutUnit(cell, unit)
      const number = isAmbiguousNumber(text) ? null : readTypedDecimal(text)
      if (number === null || Number.isInteger(number)) return undefined
      const comma = text.lastIndexOf(',') > text.lastIndexOf('.')
      return { decimalMark: comma ? ',' : '.' }
    },
    read: (cell, { decimalMark }) => {
      const exact = machineNumber(cell)
      if (exact !== undefined) return checked(field, exact)
      const text = withoutUnit(cell, unit)
      if (!decimalMark && isAmbiguousNumber(text))
        return new BadCell(
          'The mark could part decimals or thousands',
          'ambiguous_number',
        )
      const number = readTypedDecimal(text, decimalMark)
      return number === null ? notANumber(unit) : checked(field, number)
    },
  }
}

export function wholeColumn(
  field: z.ZodType<number>,
  unit = '',
): Column<number> {
  return {
    read: (cell) => {
      const text = withoutUnit(cell, unit)
      const number =
        machineNumber(cell) ?? readTypedWhole(text) ?? readTypedDecimal(text)
      if (number === null) return notANumber(unit)
      return Number.isInteger(number)
        ? checked(field, number)
        : new BadCell('Must be a whole number')
    },
  }
}

/** Hours as 8.5, 8,5 h or 8:30, which a workbook holds as a time. */
export function hoursColumn(field: z.ZodType<number>): Column<number> {
  const unit = 'hours|hour|hr|h|hora'
  const decimal = decimalColumn(field, unit)
  return {
    ...decimal,
    read: (cell, notation) => {
      if (cell instanceof Date) {
        const days = (cell.getTime() - SPREADSHEET_EPOCH) / DAY_MS
        return checked(field, Math.round(days * 24 * 60) / 60)
      }
      // A spreadsheet keeps 8.30 as 8.3.
      if (/^\d\d?[.,](15|30?|45)$/.test(withoutUnit(cell, unit)))
        return new BadCell(
          'Could be minutes or a fraction of an hour. Write it like 8:30 or 8.5',
        )
      const clock = /^(\d\d?)[:h]([0-5]\d)(:00)?$/.exec(withoutUnit(cell, unit))
      return clock
        ? checked(field, Number(clock[1]) + Number(clock[2]) / 60)
        : decimal.read(cell, notation)
    },
  }
}

export const dateColumn: Column<string> = {
  reveals: (text) => {
    const { dmy, mdy } = dateReadings(text)
    return !dmy === !mdy ? undefined : { dateOrder: dmy ? 'dmy' : 'mdy' }
  },
  read: (cell, { dateOrder }) => {
    const readings = dateReadings(cellText(cell))
    const { dmy, mdy } = readings
    if (!dmy && !mdy)
      return new BadCell(
        'Must be a date such as 2027-03-31, 31/03/2027 or 31 Mar 2027',
      )
    if (dateOrder)
      return (
        readings[dateOrder] ??
        new BadCell(
          `Is not a date with the ${dateOrder === 'dmy' ? 'day' : 'month'} first`,
          'wrong_date_order',
        )
      )
    return dmy && mdy && dmy !== mdy
      ? new BadCell('Day and month cannot be told apart', 'ambiguous_date')
      : (dmy ?? mdy ?? '')
  },
}
