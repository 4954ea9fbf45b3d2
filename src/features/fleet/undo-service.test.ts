import { expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import { driverWithVan, on } from './testing/test-fleet.ts'

const server = serverForFile()

test.each(['trip.undo', 'mileage.void'])(
  'a take of the wrong van, taken back by %s, leaves it free',
  async (type) => {
    const { driver, van } = await driverWithVan(server, { odometerKm: 100 })
    await van.op('vehicle.take', { km: 90_000, at: on(13, '08:00') })
    const [trip] = (await van.record('?kind=trip')).history
    const id = type === 'trip.undo' ? trip.id : trip.start.id
    await van.op(type, { id, reason: 'Wrong vehicle' })

    expect(await van.record('?kind=trip')).toMatchObject({
      vehicle: { status: 'available', odometerKm: 100 },
      history: [{ undone: { userName: 'Ana', reason: 'Wrong vehicle' } }],
    })
    expect(
      (await driver.get(`/vehicles/${van.id}/trips?date=2027-01-13`)).body
        .trips,
    ).toEqual([])
    expect(
      (await van.op('mileage.correct', { id: trip.start.id, km: 101 })).body
        .code,
    ).toBe('trip_undone')
    expect(
      (await van.op('vehicle.take', { km: 100, at: on(13, '07:00') })).status,
    ).toBe(200)
  },
)

test('undoing a take gives the van back to the late trip that it had cut short', async () => {
  const { van } = await driverWithVan(server)
  const other = await server.addUser(['fleet'], 'Bo')
  const wrong = await van.op('vehicle.take', { km: 20, at: on(13, '08:00') })
  await van.op('vehicle.take', { km: 10, at: on(12, '08:00') }, other)
  await van.op('trip.undo', { id: wrong.body.result.tripId, reason: 'Oops' })

  expect(await van.record()).toMatchObject({
    vehicle: { currentDriverId: other.id },
    history: [{}, { overtakenAt: null }],
  })
})

test('a return at 156,050 km is corrected to 155,050, and shows among the readings', async () => {
  const { van } = await driverWithVan(server)
  await van.op('vehicle.take', { km: 155_000 })
  await van.op('vehicle.return', { km: 156_050 })
  await van.op('booking.workshop', { date: '2027-02-01' })
  const [{ end }] = (await van.record('?kind=trip')).history
  const correct = (km: number) =>
    van.op('mileage.correct', {
      id: end.id,
      km,
      base: { km: 156_050, isVoid: false },
    })

  expect((await correct(154_050)).body.code).toBe('mileage_too_low')
  await correct(155_050)
  expect((await correct(155_060)).body.code).toBe('changed_meanwhile')
  expect(await van.record('?kind=odometer')).toMatchObject({
    vehicle: { odometerKm: 155_050 },
    history: [{ end: { km: 155_050, revisions: [{ was: { km: 156_050 } }] } }],
  })
})
