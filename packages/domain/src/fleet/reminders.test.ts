import { expect, test } from 'vitest'

import { shiftDate } from '../calendar.ts'
import { DOCUMENT_KINDS } from './documents.ts'
import { planReminders } from './reminders.ts'

const TODAY = '2027-01-06'

const van = (id: string, daysLeft: number[], more = {}) => ({
  id,
  plate: id,
  retired: false,
  notRequired: [],
  services: [],
  documents: daysLeft.map((days, index) => ({
    kind: DOCUMENT_KINDS[index]!,
    expiresOn: shiftDate(TODAY, days),
  })),
  ...more,
})

test('with 40 vans of three documents each, the soonest reminders are all planned', () => {
  const vans = Array.from({ length: 40 }, (_, index) =>
    van(
      `VAN ${index}`,
      [0, 1, 2].map((kind) => 400 - index * 9 - kind * 2),
    ),
  )
  const dueDates = vans
    .flatMap(({ documents }) => documents)
    .flatMap(({ expiresOn }) => [
      shiftDate(expiresOn, -30),
      shiftDate(expiresOn, -1),
    ])
  const plan = planReminders(vans, TODAY)

  expect(plan.map(({ date }) => date)).toEqual(
    [...new Set(dueDates)].sort().slice(0, 60),
  )
  expect(plan.flatMap(({ body }) => body.split('\n'))).toHaveLength(
    dueDates.filter((date) => date <= plan[59]!.date).length,
  )
})

test('a day’s reminders are one, and none is for the past, a retired van or a waived kind', () => {
  const vans = [
    van('A', [39]),
    van('B', [10, -3]),
    van('C', [40], { retired: true }),
    van('D', [40], { notRequired: ['inspection'] }),
  ]
  expect(planReminders(vans, TODAY)).toEqual([
    {
      date: '2027-01-15',
      title: '2 vehicle documents are due',
      body: 'B: inspection expires tomorrow\nA: inspection expires on 14 Feb 2027',
      vehicleId: null,
      tab: 'documents',
    },
    {
      date: '2027-02-13',
      title: 'A vehicle document is due',
      body: 'A: inspection expires tomorrow',
      vehicleId: 'A',
      tab: 'documents',
    },
  ])
})

test('a service’s date and a lease’s expiry join the reminders', () => {
  const services = [
    { text: 'Oil change', nextDueOn: shiftDate(TODAY, 5) },
    { text: 'Tyres', nextDueOn: null },
  ]
  const documents = [
    { kind: 'other', title: 'Lease', expiresOn: shiftDate(TODAY, 9) },
    { kind: 'other', title: 'Registration', expiresOn: null },
  ]
  expect(
    planReminders([van('A', [], { services, documents })], TODAY),
  ).toMatchObject([
    {
      title: 'A vehicle service is due',
      body: 'A: Oil change is due tomorrow',
      tab: 'history',
    },
    { body: 'A: lease expires tomorrow', tab: 'documents' },
  ])
})
