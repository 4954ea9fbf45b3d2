import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { READS } from '@film-crew/domain/reads'

import { serverForFile } from '#/testing/test-server.ts'
import { NOON, addVan, driverWithVan, on } from './testing/test-fleet.ts'

const server = serverForFile()

const service = (more: object = {}) => ({
  id: randomUUID(),
  kind: 'service',
  at: NOON,
  text: 'Oil change',
  ...more,
})

test('a service at 160,000 km, corrected to 150,600 and then removed: the odometer follows each time', async () => {
  const { van } = await driverWithVan(server, { odometerKm: 150_000 })
  const event = service({ km: 160_000, garage: 'Ruiz' })
  const odometer = async () => (await van.record()).vehicle.odometerKm

  await van.op('event.save', event)
  await van.op('event.save', event)
  expect(await odometer()).toBe(160_000)
  await van.op('event.save', { ...event, km: 150_600, garage: undefined })
  expect(await odometer()).toBe(150_600)
  expect(
    (await van.op('event.save', { ...event, km: 149_000 })).body.code,
  ).toBe('mileage_too_low')
  expect(
    (await van.op('mileage.void', { id: event.id, reason: 'No' })).body.code,
  ).toBe('reading_of_event')
  await van.op('event.remove', { id: event.id })
  expect(await odometer()).toBe(150_000)
  expect((await van.op('event.save', event)).body.code).toBe('event_removed')

  const record = await van.record('?kind=service')
  expect(READS.vehicle.reply.parse(record)).toEqual(record)
  expect(record.history).toMatchObject([
    {
      km: 150_600,
      garage: 'Ruiz',
      revisions: [{ userName: 'Ana', was: { km: 160_000 } }],
      removed: { userName: 'Ana' },
    },
  ])
})

test('two people’s corrections merge, unless both changed one field', async () => {
  const { driver, van } = await driverWithVan(server)
  const other = await server.addUser(['fleet'], 'Bo')
  const event = service({ costCents: 100, garage: 'Ruiz' })
  await van.op('event.save', event)
  const base = (await driver.get(`/events/${event.id}`)).body.event

  await van.op('event.save', { ...event, base, costCents: 200 }, other)
  await van.op('event.save', { ...event, base, garage: 'Soto' })
  expect((await van.record()).history).toMatchObject([
    { costCents: 200, garage: 'Soto' },
  ])
  for (const type of ['event.save', 'event.remove'])
    expect(
      (await van.op(type, { ...event, base, costCents: 300 })).body,
    ).toMatchObject({
      code: 'changed_meanwhile',
      message: expect.stringContaining('Bo changed the cost to “2.00”'),
    })
  expect((await (await addVan(driver)).op('event.save', event)).body.code).toBe(
    'already_saved',
  )
})

test('a fine says who had the van, also when the trip arrives later, and counts in the year’s cost', async () => {
  const { driver, van } = await driverWithVan(server)
  const other = await server.addUser(['fleet'], 'Bo')
  const fine = (at: string, costCents: number) =>
    service({ kind: 'fine', text: 'Speeding', at, costCents })
  const removed = fine(on(2, '10:00'), 1)
  for (const one of [
    fine(on(5, '10:00'), 9000),
    fine(on(5, '21:00'), 50),
    fine('2026-01-31T23:00:00+01:00', 7),
    removed,
  ])
    await van.op('event.save', one)
  await van.op('event.remove', removed)
  await van.op('vehicle.take', { km: 1, at: on(5, '08:00') }, other)
  await van.op('vehicle.return', { km: 2, at: on(5, '20:00') }, other)

  expect(
    (await van.record('?kind=fine')).history.map(
      ({ driverName }: any) => driverName,
    ),
  ).toEqual([null, 'Bo', null, null])
  expect(
    (await driver.get(`/vehicles/${van.id}/distance`)).body.costCents,
  ).toBe(9050)
})

test.each([
  [{ nextDueOn: '2027-02-13', nextDueKm: 11_001 }, 'valid'],
  [{ nextDueOn: '2027-02-12' }, 'soon'],
  [{ nextDueOn: '2028-01-01', nextDueKm: 11_000 }, 'soon'],
  [{ nextDueOn: '2027-01-13', nextDueKm: 90_000 }, 'due'],
  [{ nextDueKm: 10_000 }, 'due'],
])(
  'at 10,000 km on 13 January, a service next due %o is %s',
  async (next, state) => {
    const { van } = await driverWithVan(server, { odometerKm: 10_000 })
    await van.op('event.save', service(next))
    expect((await van.record()).services).toEqual([
      { text: 'Oil change', nextDueOn: null, nextDueKm: null, ...next, state },
    ])
  },
)

test('the latest service of a name counts, whenever it arrives', async () => {
  const { van } = await driverWithVan(server)
  const latest = service({ text: 'oil  CHANGE', nextDueOn: '2028-01-01' })
  await van.op('event.save', latest)
  await van.op(
    'event.save',
    service({ at: on(1, '09:00'), nextDueOn: '2027-01-10' }),
  )
  expect((await van.record()).services).toMatchObject([{ state: 'valid' }])
  await van.op('event.remove', latest)
  expect((await van.record()).vehicle.services).toMatchObject([
    { state: 'due' },
  ])
})

test('last year’s service can be filed for a van that was added with a higher odometer', async () => {
  const { van } = await driverWithVan(server, { odometerKm: 150_000 })
  await van.op(
    'event.save',
    service({
      at: '2026-06-01T10:00:00+02:00',
      km: 135_500,
      nextDueKm: 150_500,
    }),
  )
  expect(await van.record()).toMatchObject({
    vehicle: { odometerKm: 150_000 },
    services: [{ state: 'soon' }],
  })
})

test('after 138,000 km a new odometer starts at 12, and distance carries on toward a due service', async () => {
  const { driver, van } = await driverWithVan(server, { odometerKm: 137_000 })
  await van.op('event.save', service({ km: 137_500, nextDueKm: 140_000 }))
  await van.op('mileage.log', { km: 138_000 })
  expect((await van.op('mileage.log', { km: 12 })).status).toBe(409)
  const id = randomUUID()
  await van.op('mileage.log', { id, km: 120, newOdometer: true })
  await van.op('mileage.correct', { id, km: 12 })
  await van.op('mileage.log', { km: 1112 })

  expect((await van.op('mileage.log', { km: 1000 })).status).toBe(409)
  expect(
    (await van.op('mileage.log', { km: 137_100, at: on(12, '09:00') })).status,
  ).toBe(200)
  expect(
    (
      await van.op('mileage.log', {
        km: 5,
        newOdometer: true,
        at: on(11, '09:00'),
      })
    ).body.code,
  ).toBe('old_odometer_read_later')
  expect(await van.record()).toMatchObject({
    vehicle: { odometerKm: 1112 },
    services: [{ nextDueKm: 2012, state: 'soon' }],
  })
  expect(
    (await driver.get(`/vehicles/${van.id}/distance`)).body.months.at(-1).km,
  ).toBe(2100)
})
