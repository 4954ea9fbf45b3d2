import fc from 'fast-check'
import { expect, test } from 'vitest'

import { formatClock } from './stamp.ts'
import { readTypedTime } from './typed-time.ts'

test.each([
  ...[
    '830',
    '8:30',
    '8.30',
    '8h30',
    '8:30am',
    '0830',
    ' 8,30 ',
    '8:30 A.M.',
    '８３０',
  ].map((typed) => [typed, '08:30']),
  ['8:30 pm', '20:30'],
  ['8', '08:00'],
  ['8h', '08:00'],
  ['20', '20:00'],
  ['115', '01:15'],
  ['12am', '00:00'],
  ['12:15pm', '12:15'],
  ['24:00', '00:00'],
])('%s is %s', (typed, clock) => {
  expect(formatClock(readTypedTime(typed)!)).toBe(clock)
})

test.each([
  '8.5',
  '8:75',
  '25:00',
  '24:01',
  '83',
  '13pm',
  '0pm',
  '8:',
  '-8',
  '',
  '12345',
  'noon',
])('%s is not guessed at', (typed) => {
  expect(readTypedTime(typed)).toBeNull()
})

test('every clock time reads back, with or without its colon', () => {
  for (let minutes = 0; minutes < 1440; minutes += 1) {
    const clock = formatClock(minutes)
    expect(
      [clock, clock.replace(':', ''), clock.replace(/^0|:/g, '')].map(
        readTypedTime,
      ),
    ).toEqual([minutes, minutes, minutes])
  }
})

test('any text gives null, or a time whose minutes are the last two digits typed', () => {
  const clockish = fc.string({
    unit: fc.constantFrom(...'0123456789:., hapm'),
    maxLength: 8,
  })
  fc.assert(
    fc.property(
      fc.oneof(clockish, fc.string({ unit: 'grapheme-ascii' })),
      (typed) => {
        const minutes = readTypedTime(typed)
        if (minutes === null) return
        const digits = typed.replace(/\D/g, '')
        expect(minutes).toBeLessThan(1440)
        expect(minutes % 60).toBe(
          digits.length > 2 ? Number(digits.slice(-2)) : 0,
        )
      },
    ),
    { seed: 1, numRuns: 20_000 },
  )
})
