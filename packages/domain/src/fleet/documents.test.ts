import { expect, test } from 'vitest'

import { proposeRenewal, formatDaysLeft, warningsOn } from './documents.ts'

test('warnings come worst first, and a kind that is not required gives none', () => {
  const documents = [
    { kind: 'insurance', expiresOn: '2027-02-05' },
    { kind: 'transport_card', expiresOn: '2027-01-05' },
  ] as const
  const states = (notRequired: 'transport_card'[]) =>
    warningsOn('2027-01-06', { documents: [...documents], notRequired }).map(
      ({ state }) => state,
    )

  expect(states([])).toEqual(['expired', 'soon', 'missing'])
  expect(states(['transport_card'])).toEqual(['soon', 'missing'])
})

test.each([
  ['a year on', '2027-01-16', undefined, '2028-01-16'],
  ['the same term as last time', '2027-01-16', '2026-07-20', '2027-07-16'],
  ['a year, after an odd term', '2027-01-16', '2026-12-01', '2028-01-16'],
  ['the month’s end, after a leap day', '2028-02-29', undefined, '2029-02-28'],
  [
    'a year from today, when long expired',
    '2024-05-01',
    undefined,
    '2028-01-06',
  ],
])('a renewal proposes %s', (_, last, before, proposed) => {
  expect(proposeRenewal('2027-01-06', last, before)).toBe(proposed)
})

test('days left are calendar days, across a change of the clocks too', () => {
  expect(
    ['2027-03-31', '2027-03-27', '2027-03-26', '2027-03-20'].map((expiry) =>
      formatDaysLeft('2027-03-27', expiry),
    ),
  ).toEqual([
    '4 days left',
    'Last day today',
    'Expired yesterday',
    'Expired 7 days ago',
  ])
})
