import { expect, test } from 'vitest'

import { eventTextsOf, readEventForm } from './event-form.ts'

const now = new Date('2027-01-13T12:00:30')
const blank = eventTextsOf({ at: now.toISOString(), text: 'Oil change' })

test.each([
  ['214,5', 21_450],
  ['1.250', 125_000],
  ['1.250,40 €', 125_040],
  ['19.99', 1999],
  ['0', 0],
  [' ', null],
])('a cost typed as "%s" is %s cents', (cost, costCents) => {
  expect(readEventForm({ ...blank, cost }, now).values).toMatchObject({
    costCents,
  })
})

test('a past fine has its typed time, and drops what was typed for a service', () => {
  const typed = {
    ...blank,
    kind: 'fine',
    date: '2027-01-05',
    time: '930',
    garage: 'Ruiz',
    nextDueKm: 'x',
  } as const
  expect(readEventForm(typed, now).values).toMatchObject({
    at: new Date('2027-01-05T09:30').toISOString(),
    garage: '',
    nextDueKm: null,
  })
})

test('each wrong field has its own message', () => {
  const typed = {
    ...blank,
    text: ' ',
    time: '13:00',
    km: '150.000',
    cost: '-5',
    nextDueKm: '15000',
    nextDueOn: '2027-01-01',
  }
  expect(readEventForm(typed, now)).toEqual({
    errors: {
      text: 'Say what it was',
      time: 'Can’t be in the future',
      cost: 'Must be an amount from 0 to 9,999,999.99',
      nextDueKm: 'Must be a reading above 150\u00a0000 km',
      nextDueOn: 'Must be after the service',
    },
  })
})
