import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { findLabels } from '#/features/codes/code-service.ts'
import { serverForFile } from '#/testing/test-server.ts'
import { addVan, driverWithVan } from './testing/test-fleet.ts'

const server = serverForFile()

test('adding 1234-bcd when 1234 BCD exists is refused as a duplicate', async () => {
  const { driver, van } = await driverWithVan(server, { plate: '1234 BCD' })
  for (const plate of ['1234-bcd', ' 1234bcd', '1234\u00a0–BCD']) {
    expect(
      await driver.op('vehicle.save', {
        ...van.entry,
        id: randomUUID(),
        plate,
      }),
    ).toMatchObject({
      status: 409,
      body: { code: 'duplicate_plate', recordId: van.id },
    })
  }
})

test('a save keeps what it leaves out, clears what is blank, and never moves the odometer', async () => {
  const { driver, van } = await driverWithVan(server, {
    heightCm: 262,
    fuel: 'Diesel',
    notes: 'Shelves',
    odometerKm: 1000,
  })
  const { id, plate, type } = van.entry
  const changes = { model: 'Sprinter', fuel: '', notes: null, odometerKm: 5 }
  await driver.op('vehicle.save', { id, plate, type, ...changes })

  expect((await van.record()).vehicle).toMatchObject({
    model: 'Sprinter',
    heightCm: 262,
    fuel: null,
    notes: null,
    odometerKm: 1000,
    status: 'available',
  })
})

test('a height in metres is refused', async () => {
  const { driver, van } = await driverWithVan(server)
  for (const heightCm of [2.62, 3]) {
    const { status, body } = await driver.op('vehicle.save', {
      ...van.entry,
      heightCm,
    })
    expect([status, body.message]).toEqual([
      400,
      expect.stringContaining('centimetres'),
    ])
  }
})

test('a label code finds its van, and no other can have it until it is cleared', async () => {
  const { driver, van } = await driverWithVan(server, { code: 'VAN-77' })
  const other = await addVan(driver)
  const claim = () =>
    driver.op('vehicle.save', { ...other.entry, code: 'VAN-77' })

  expect(await findLabels(server.scope(), 'van-77', ['vehicle'])).toMatchObject(
    [{ targetType: 'vehicle', targetId: van.id }],
  )
  expect((await claim()).status).toBe(409)
  await driver.op('vehicle.save', { ...van.entry, code: '' })
  expect((await claim()).status).toBe(200)
})

test('a retired van keeps its record, loses its bookings ahead, and can be restored', async () => {
  const { van } = await driverWithVan(server)
  await van.op('booking.workshop', { date: '2027-01-15' })
  await van.op('vehicle.take', { km: 10 })
  expect((await van.op('vehicle.retire', {})).body.code).toBe('not_returned')
  await van.op('vehicle.return', { km: 20 })
  await van.op('vehicle.retire', {})

  const { vehicle, history } = await van.record()
  expect(vehicle).toMatchObject({ retired: true, nextBooking: null })
  expect(history).toMatchObject([
    { kind: 'retired', userName: 'Ana' },
    { kind: 'trip' },
    { kind: 'workshop', cancelled: { reason: 'The vehicle was retired' } },
  ])
  expect((await van.op('vehicle.take', { km: 20 })).body.code).toBe('retired')
  expect(
    (await van.op('booking.workshop', { date: '2027-01-16' })).body.code,
  ).toBe('retired')
  expect((await van.op('mileage.log', { km: 30 })).body.code).toBe('retired')
  await van.op('vehicle.retire', { retired: false })
  expect((await van.op('vehicle.take', { km: 20 })).status).toBe(200)
})

test('impossible values and another van’s VIN are refused', async () => {
  const { driver } = await driverWithVan(server, { vin: 'WF0 123' })
  const van = await addVan(driver, { maxMassKg: 3500 })
  const codeFor = async (changes: object) =>
    (await driver.op('vehicle.save', { id: van.id, ...changes })).body.code

  expect(await codeFor({ firstRegistration: '2091-01-01' })).toBe(
    'impossible_value',
  )
  expect(await codeFor({ payloadKg: 3501 })).toBe('impossible_value')
  expect(await codeFor({ vin: 'wf0-123' })).toBe('duplicate_vin')
  expect(await codeFor({ payloadKg: 3501, maxMassKg: null })).toBeUndefined()
})
