import { expect, test } from 'vitest'

import { entriesAbout, vehicleUseAfter } from './vehicle-entries.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'

const queued = (type: string, payload: object, more = {}) =>
  ({ type, payload, state: 'waiting', ...more }) as QueueEntry

test('an entry belongs to its van by id or typed plate', () => {
  const ours = [
    queued('vehicle.take', { vehicleId: 'a' }),
    queued('mileage.log', { plate: '1234-bcd' }),
    queued('mileage.void', { id: 'r' }, { about: '1234 BCD' }),
  ]
  const others = [
    queued('mileage.log', { vehicleId: 'b' }),
    queued('fault.create', { targetType: 'item', targetId: 'a' }),
    queued('workday.delete', { id: 'a' }),
  ]
  expect(
    entriesAbout([...others, ...ours], { id: 'a', plate: '1234 BCD' }),
  ).toEqual(ours)
})

test('waiting entries decide who has the van and its last reading; failed ones do not', () => {
  const van = { currentDriverId: null, odometerKm: 100 }
  const take = queued('vehicle.take', { km: 110 })
  const failedReturn = queued(
    'vehicle.return',
    { km: 900 },
    { state: 'failed' },
  )

  expect([
    vehicleUseAfter([take, failedReturn], van, 'ana'),
    vehicleUseAfter([], { ...van, currentDriverId: 'bo' }, 'ana'),
    vehicleUseAfter([queued('mileage.void', {})], van, 'ana'),
  ]).toMatchObject([
    { driver: 'me', lastKm: 110 },
    { driver: 'someone', lastKm: 100 },
    { driver: 'nobody', lastKm: undefined },
  ])
})

test('a return held behind a refused take frees nothing', () => {
  const van = { currentDriverId: 'colleague', odometerKm: 100 }
  const entries = [
    queued('vehicle.take', { km: 110 }, { state: 'failed' }),
    queued('vehicle.return', { km: 150 }, { state: 'held' }),
  ]
  expect(vehicleUseAfter(entries, van, 'me')).toMatchObject({
    driver: 'someone',
    lastKm: 100,
  })
})

test('a waiting service moves the last reading, unless it is from the past', () => {
  const van = { currentDriverId: null, odometerKm: 100 }
  const lastKmAfter = (km: number) =>
    vehicleUseAfter([queued('event.save', { km })], van, 'me').lastKm
  expect([160, 40].map(lastKmAfter)).toEqual([160, 100])
})
