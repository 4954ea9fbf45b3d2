import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { datesOfWeek } from '@film-crew/domain/calendar'
import { daysOfBooking } from '@film-crew/domain/fleet/bookings'

import { bookingsAfter, runsOf } from './booking-runs.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'

const waiting = (type: string, payload: object) =>
  ({ type, payload, state: 'waiting' }) as QueueEntry

test('a waiting span shows as one run, which a waiting cancellation splits', () => {
  const span = {
    id: randomUUID(),
    vehicleId: 'a',
    shootId: 's',
    date: '2027-01-11',
    until: '2027-01-15',
  }
  const entries = [
    waiting('booking.create', span),
    waiting('booking.workshop', {
      id: randomUUID(),
      vehicleId: 'a',
      date: '2027-01-16',
    }),
    waiting('booking.cancel', {
      id: daysOfBooking(span)[2]!.id,
      until: '2027-01-14',
    }),
  ]
  const lengthsAfter = (count: number) =>
    runsOf(
      datesOfWeek('2027-W02'),
      bookingsAfter(entries.slice(0, count), [], []),
    ).map(({ days }) => days.length)

  expect(lengthsAfter(2)).toEqual([5, 1, 0])
  expect(lengthsAfter(3)).toEqual([2, 0, 0, 1, 1, 0])
})
