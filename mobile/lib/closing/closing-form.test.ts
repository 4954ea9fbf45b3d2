import { expect, test } from 'vitest'

import { closingQuestion, planClosing, proposeThrough } from './closing-form.ts'
import { periodLines } from './period-lines.ts'

test.each([
  ['2028-03-01', null, '2028-02-29'],
  ['2027-01-31', '2026-10-31', '2026-12-31'],
  ['2027-01-06', '2026-12-31', ''],
  ['2027-01-06', '2027-01-03', ''],
])(
  'on %s, closed through %s, it proposes “%s”',
  (today, closedThrough, date) => {
    expect(proposeThrough({ today, closedThrough })).toBe(date)
  },
)

test('a period runs from the day after the last closing to a past date', () => {
  const state = { today: '2027-01-06', closedThrough: '2026-11-30' }
  expect(
    ['2027-01-05', '2027-01-06', '2026-11-30', ''].map((through) =>
      planClosing(through, state),
    ),
  ).toEqual([
    { dates: { from: '2026-12-01', to: '2027-01-05' } },
    { error: 'Pick a date before today' },
    { error: 'Hours are already closed through 30 Nov 2026' },
    { error: 'Pick a date' },
  ])
})

test('the question names what is still open', () => {
  expect(
    closingQuestion('2026-12-31', { missing: 1, waiting: 2 }),
  ).toMatchObject({
    message: expect.stringMatching(/^1 day is missing. 2 requests are waiting/),
    label: 'Close anyway',
  })
})

test('someone who has only adjustments has a line', () => {
  const ana = { userId: 'a', userName: 'Ana', overtimeMinutes: 0 }
  const leo = { userId: 'l', userName: 'Leo', overtimeMinutes: 30 }
  const adjustments = [
    { ...ana, workedMinutes: -480 },
    { ...ana, workedMinutes: 60 },
  ]
  expect(
    periodLines(
      [{ ...leo, dayCount: 1, workedMinutes: 630 }],
      adjustments as never,
    ),
  ).toMatchObject([
    { userName: 'Ana', workedMinutes: 0, adjustedWorked: -420 },
    { userName: 'Leo', workedMinutes: 630, adjustedWorked: 0 },
  ])
})
