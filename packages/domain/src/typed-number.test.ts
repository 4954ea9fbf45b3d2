import fc from 'fast-check'
import { expect, test } from 'vitest'

import {
  isAmbiguousNumber,
  readTypedDecimal,
  readTypedWhole,
} from './typed-number.ts'

test.each([
  '154754',
  '154.754',
  '154,754',
  '154 754',
  ' 154\u202f754 ',
  '154’754',
])('odometer %s is 154754', (typed) => {
  expect(readTypedWhole(typed)).toBe(154754)
})

test.each(['', '154.75', '1.547,540', '-5', '1e5', '0.754', '15 47'])(
  '%s is not a whole number',
  (typed) => {
    expect(readTypedWhole(typed)).toBeNull()
  },
)

test.each([
  ['4,5', 4.5],
  ['4.5', 4.5],
  [',75', 0.75],
  ['0,750', 0.75],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1 234,5', 1234.5],
  ['1.234.567', 1234567],
  ['12', 12],
  ['4.', 4],
  ['4,', 4],
  ['.', null],
  ['4.5.', null],
  ['4,5,6', null],
  ['4..5', null],
  ['kg', null],
])('%s reads as %s', (typed, value) => {
  expect(readTypedDecimal(typed)).toBe(value)
})

test('a known decimal mark settles 1.234', () => {
  expect(isAmbiguousNumber('1.234')).toBe(true)
  expect(readTypedDecimal('1.234')).toBe(1.234)
  expect(readTypedDecimal('1.234', ',')).toBe(1234)
})

test('a number reads back from any locale, and other text is null or keeps its digits', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 999_999_999 }),
      fc.constantFrom('en', 'de', 'fr', 'de-CH'),
      (cents, locale) => {
        expect(
          readTypedDecimal(
            (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 }),
          ),
        ).toBe(cents / 100)
        expect(readTypedWhole(cents.toLocaleString(locale))).toBe(cents)
      },
    ),
    { seed: 1 },
  )
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0159., -e'), maxLength: 12 }),
      (typed) => {
        expect([null, Number(typed.replace(/\D/g, ''))]).toContain(
          readTypedWhole(typed),
        )
        expect(readTypedDecimal(typed) ?? 0).toBeGreaterThanOrEqual(0)
      },
    ),
    { seed: 1, numRuns: 3000 },
  )
})
