import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import { addVan, driverWithVan, on } from './testing/test-fleet.ts'

const server = serverForFile()

test('a voided typo stays in the history and frees the odometer', async () => {
  const { van } = await driverWithVan(server)
  const id = randomUUID()
  await van.op('mileage.log', { km: 154_700, at: on(11, '08:00') })
  await van.op('mileage.log', { id, km: 1_547_540, at: on(12, '08:00') })
  expect((await van.op('mileage.log', { km: 154_754 })).status).toBe(409)
  await van.op('mileage.void', { id, reason: 'Typo' })
  await van.op('mileage.log', { km: 154_754 })

  const { vehicle, history } = await van.record()
  expect(vehicle.odometerKm).toBe(154_754)
  expect(history).toMatchObject([
    { km: 154_754, voided: null },
    { km: 1_547_540, voided: { reason: 'Typo', userName: 'Ana' } },
    { km: 154_700 },
  ])
})

test('Monday’s reading is accepted after Tuesday’s, if it fits', async () => {
  const { van } = await driverWithVan(server)
  await van.op('mileage.log', { km: 50_200, at: on(12, '09:00') })

  expect(
    (await van.op('mileage.log', { km: 50_100, at: on(11, '09:00') })).status,
  ).toBe(200)
  expect(
    await van.op('mileage.log', { km: 50_300, at: on(11, '18:00') }),
  ).toMatchObject({ status: 409, body: { code: 'mileage_too_high' } })
  expect((await van.record()).vehicle.odometerKm).toBe(50_200)
})

test('an opening odometer is the earliest reading, and a future time counts as now', async () => {
  const { van } = await driverWithVan(server, { odometerKm: 900 })
  expect(
    (await van.op('mileage.log', { km: 800, at: on(1, '09:00') })).body.code,
  ).toBe('mileage_too_low')
  await van.op('mileage.log', { km: 950, at: on(1, '09:00') })
  await van.op('mileage.log', { km: 960, at: on(30, '09:00') })

  expect((await van.op('mileage.log', { km: 970 })).status).toBe(200)
  expect((await van.record()).vehicle.odometerKm).toBe(970)
})

test('mileage can name its van by a typed plate', async () => {
  const { driver, van } = await driverWithVan(server, { plate: '9012 JKL' })
  const log = (plate: string) =>
    driver.op('mileage.log', { id: randomUUID(), plate, km: 42 })

  expect((await log('9012-jkl')).status).toBe(200)
  expect((await van.record()).vehicle.odometerKm).toBe(42)
  expect(await log('9012 JKX')).toMatchObject({
    status: 409,
    body: { code: 'unknown_plate' },
  })
})

test('distance per month follows the company’s calendar and skips the opening figure', async () => {
  const { driver, van } = await driverWithVan(server, { odometerKm: 100 })
  await van.op('mileage.log', { km: 1000, at: '2026-10-05T09:00:00+02:00' })
  await van.op('mileage.log', { km: 1300, at: '2026-10-31T23:30:00+01:00' })
  await van.op('mileage.log', { km: 1350, at: '2027-01-01T00:30:00+01:00' })

  const { months } = (await driver.get(`/vehicles/${van.id}/distance`)).body
  expect(months).toHaveLength(12)
  expect(months.slice(-5)).toEqual([
    { month: '2026-09', km: 0 },
    { month: '2026-10', km: 300 },
    { month: '2026-11', km: 0 },
    { month: '2026-12', km: 0 },
    { month: '2027-01', km: 50 },
  ])
})

test('whatever arrives, even at once, the readings that stand never fall', async () => {
  const { driver } = await driverWithVan(server)
  const reading = fc.record({
    day: fc.integer({ min: 1, max: 9 }),
    km: fc.nat(50),
  })
  await fc.assert(
    fc.asyncProperty(
      fc.array(reading, { minLength: 1, maxLength: 8 }),
      async (readings) => {
        const van = await addVan(driver)
        const answers = await Promise.all(
          readings.map(({ day, km }) =>
            van.op('mileage.log', { km, at: on(day, '09:00') }),
          ),
        )
        const { vehicle, history } = await van.record()
        const kms: number[] = history.map(({ km }: { km: number }) => km)
        expect(kms).toHaveLength(
          answers.filter(({ status }) => status === 200).length,
        )
        expect(kms).toEqual(kms.toSorted((one, other) => other - one))
        expect(vehicle.odometerKm).toBe(kms[0])
      },
    ),
    { seed: 4, numRuns: 15 },
  )
})

test('a van added at 50,000 km and read at 50,500 and 50,600 that day has done 600 km this month', async () => {
  const { driver, van } = await driverWithVan(server, { odometerKm: 50_000 })
  await van.op('mileage.log', { km: 50_500 })
  await van.op('mileage.log', { km: 50_600 })

  const { months } = (await driver.get(`/vehicles/${van.id}/distance`)).body
  expect(months.filter(({ km }: { km: number }) => km !== 0)).toEqual([
    { month: '2027-01', km: 600 },
  ])
})
