import fc from 'fast-check'
import { expect, test } from 'vitest'
import { z } from 'zod'

import { formatDate } from '../calendar.ts'
import { dateField, nameField } from '../fields.ts'

import {
  BadCell,
  codeColumn,
  dateColumn,
  decimalColumn,
  hoursColumn,
  listColumn,
  wholeColumn,
  yesNoColumn,
} from './columns.ts'
import type { Cell } from './columns.ts'

const SEEDED = { seed: 20270331, numRuns: 2000 }
const kilos = decimalColumn(z.number(), 'kg')
const kilometres = wholeColumn(z.int(), 'km')
const hours = hoursColumn(z.number())

const anyDate = fc
  .date({
    min: new Date('1970-01-01'),
    max: new Date('2069-12-31'),
    noInvalidDate: true,
  })
  .map((moment) => moment.toISOString().slice(0, 10))

test.each([
  '2027-03-31',
  '31/03/2027',
  '3/31/2027',
  '31.3.27',
  '31-03-2027',
  '2027/3/31',
  '31 Mar 2027',
  '31-MAR-27',
  'March 31st, 2027',
  '31 de marzo de 2027',
  '2027-03-31 00:00:00',
  '31/03/2027 0:00',
])('%s is the last of March', (typed) => {
  expect(dateColumn.read(typed, {})).toBe('2027-03-31')
})

test.each([
  '01/02/2027',
  '31/02/2027',
  '29 Feb 2027',
  '27-03-31',
  '03/2027',
  '46477',
  '31 Ma 2027',
  '31 Marble 2027',
  '2027-03-31T23:00:00Z',
  '31/03/0027',
  '31/03.2027',
])('%s is never guessed at', (typed) => {
  expect(dateColumn.read(typed, {})).toBeInstanceOf(BadCell)
})

test('a date in any spelling is itself, or is refused only when day and month could swap', () => {
  const spellings = fc.constantFrom(
    ...['dd/MM/yyyy', 'd.M.yy', 'd-M-yyyy'].map(
      (pattern) => [pattern, 'dmy'] as const,
    ),
    ...['M/d/yyyy', 'MM/dd/yy'].map((pattern) => [pattern, 'mdy'] as const),
    ...['yyyy-MM-dd', 'd MMM yyyy', 'MMMM do, yyyy', 'dd-MMM-yy'].map(
      (pattern) => [pattern, undefined] as const,
    ),
  )
  fc.assert(
    fc.property(anyDate, spellings, (date, [pattern, dateOrder]) => {
      const typed = formatDate(date, pattern)
      const [, month, day] = date.split('-')
      const swappable = dateOrder && day! <= '12' && day !== month
      expect(dateColumn.read(typed, { dateOrder })).toBe(date)
      expect(dateColumn.read(typed, {})).toEqual(
        swappable ? expect.any(BadCell) : date,
      )
      expect([undefined, dateOrder]).toContain(
        dateColumn.reveals!(typed)?.dateOrder,
      )
    }),
    SEEDED,
  )
})

test('a number in any locale is itself, or is refused when its mark could mean either', () => {
  const locales = fc.constantFrom('en', 'de', 'fr', 'de-CH', 'es')
  const numbers = fc
    .tuple(fc.nat(9_999_999), fc.nat(3))
    .map(([digits, places]) => digits / 10 ** places)
  fc.assert(
    fc.property(
      numbers,
      locales,
      fc.constantFrom('', ' kg', 'KG'),
      (number, locale, unit) => {
        const typed = number.toLocaleString(locale) + unit
        const decimalMark = (0.5).toLocaleString(locale).includes(',')
          ? ','
          : '.'
        expect(kilos.read(typed, { decimalMark })).toBe(number)
        expect([number, expect.any(BadCell)]).toContainEqual(
          kilos.read(typed, {}),
        )
        expect([undefined, decimalMark]).toContain(
          kilos.reveals!(typed)?.decimalMark,
        )
        if (Number.isInteger(number))
          expect(
            kilometres.read(`${number.toLocaleString(locale)} km`, {}),
          ).toBe(number)
      },
    ),
    SEEDED,
  )
})

test('hours, whole numbers and units', () => {
  const eightAndAHalf = [
    '8.5',
    '8,5 h',
    '8:30',
    '08:30:00',
    '8h30',
    8.5,
    new Date('1899-12-30T08:30Z'),
  ]
  expect(eightAndAHalf.map((cell) => hours.read(cell, {}))).toEqual(
    eightAndAHalf.map(() => 8.5),
  )
  for (const unsure of ['8.30', '8,45 h', '10.15', 8.3])
    expect(hours.read(unsure, {})).toBeInstanceOf(BadCell)
  expect(kilometres.read('1.54700E+05', {})).toBe(154700)
  expect(kilometres.read('154700,00', {})).toBe(154700)
  for (const wrong of ['154700,5', '96 mi', '-3', '1.55E+05', 12.5])
    expect(kilometres.read(wrong, {})).toBeInstanceOf(BadCell)
  for (const wrong of [
    '450 g',
    '10 lb',
    'NaN',
    'kg',
    true,
    new Date('2027-05-04'),
  ])
    expect(kilos.read(wrong, {})).toBeInstanceOf(BadCell)
})

test('no cell crashes a column, or yields what it cannot hold', () => {
  const near = fc
    .array(
      fc.constantFrom(
        ...'0123456789.,/-: hT'.split(''),
        '2027',
        'mar',
        'kg',
        '\0',
        '\ud800',
        '９',
      ),
      { maxLength: 12 },
    )
    .map((parts) => parts.join(''))
  const cells = fc.oneof(
    near,
    fc.string({ unit: 'binary' }),
    fc.double(),
    fc.boolean(),
    fc.date(),
  )
  const yields = [
    [dateColumn, dateField],
    [kilos, z.number()],
    [kilometres, z.int()],
    [hours, z.number()],
    [yesNoColumn, z.boolean()],
    [codeColumn(nameField), nameField],
    [listColumn(nameField, '|'), z.array(nameField)],
  ] as const
  function readByAll(cell: Cell) {
    for (const [column, field] of yields) {
      const value = column.read(cell, {})
      expect(value instanceof BadCell || field.safeParse(value).success).toBe(
        true,
      )
    }
  }
  fc.assert(fc.property(cells, readByAll), SEEDED)
  // These would hang a pattern that backtracks.
  for (const unit of ['1', ' ', 'a', '1.', '1 '])
    readByAll(`${unit.repeat(500_000)}!`)
})
