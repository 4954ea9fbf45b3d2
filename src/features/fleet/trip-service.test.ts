import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import { addVan, driverWithVan, on } from './testing/test-fleet.ts'

const server = serverForFile()

const statusesOf = (answers: { status: number }[]) =>
  answers.map(({ status }) => status).sort()

test('a trip puts the van in use, and its return frees it', async () => {
  const { driver, van } = await driverWithVan(server)
  const shoot = await server.addShoot()
  const taking = { km: 100, shootId: shoot.id, at: on(13, '07:00') }
  await van.op('vehicle.take', taking)
  expect((await van.record()).vehicle).toMatchObject({
    status: 'in_use',
    currentDriverId: driver.id,
    trip: { driverName: 'Ana', shootName: shoot.name },
  })

  expect((await van.op('vehicle.return', { km: 99 })).status).toBe(409)
  await van.op('vehicle.return', { km: 180 })
  expect(await van.record()).toMatchObject({
    vehicle: { status: 'available', currentDriverId: null, odometerKm: 180 },
    history: [{ kind: 'trip', start: { km: 100 }, end: { km: 180 } }],
  })
  expect((await van.op('vehicle.return', { km: 180 })).status).toBe(409)
})

test('of people taking one van at once, exactly one succeeds', async () => {
  const { driver } = await driverWithVan(server)
  const rivals = [driver, await server.addUser(['fleet'])]
  server.setClock()
  for (let round = 0; round < 8; round += 1) {
    const van = await addVan(driver)
    const answers = await Promise.all(
      rivals.map((rival, index) => {
        const tapped = new Date(Date.now() - index * round * 1000)
        return van.op('vehicle.take', { km: 5, at: tapped }, rival)
      }),
    )
    expect(statusesOf(answers)).toEqual([200, 409])
  }
})

test('of people booking one van at once, exactly one succeeds', async () => {
  const { van } = await driverWithVan(server)
  const [rival, shoot] = [
    await server.addUser(['fleet']),
    await server.addShoot(),
  ]
  const day = { date: '2027-01-19', shootId: shoot.id }
  const answers = await Promise.all([
    van.op('booking.create', day),
    van.op('booking.create', day, rival),
    van.op('booking.workshop', day, rival),
  ])

  expect(statusesOf(answers)).toEqual([200, 409, 409])
  expect(
    answers.filter(({ body }) => body.message === 'Already booked'),
  ).toHaveLength(2)
})

test('a booked van needs its shoot, a workshop day refuses, and cancelling frees the day', async () => {
  const { driver, van } = await driverWithVan(server)
  const [ours, theirs] = [await server.addShoot(), await server.addShoot()]
  const workshop = { id: randomUUID(), date: '2027-01-13' }
  const take = (shootId?: string) => van.op('vehicle.take', { km: 1, shootId })

  await van.op('booking.workshop', workshop)
  expect((await van.record()).vehicle.status).toBe('workshop')
  expect((await take(ours.id)).body.code).toBe('in_workshop')
  await van.op('booking.cancel', workshop)
  await van.op('booking.create', { date: '2027-01-13', shootId: ours.id })
  expect((await van.record()).vehicle.status).toBe('booked')
  const { bookings } = (await driver.get('/bookings?week=2027-W02')).body
  expect(
    bookings.filter((one: { vehicleId: string }) => one.vehicleId === van.id),
  ).toMatchObject([{ kind: 'shoot', shootId: ours.id, createdBy: driver.id }])
  expect((await take()).status).toBe(409)
  expect((await take(theirs.id)).status).toBe(409)
  expect((await take(ours.id)).status).toBe(200)
})

test('a trip sent a day late is recorded, and leaves today’s driver with the van', async () => {
  const { van } = await driverWithVan(server)
  const today = await server.addUser(['fleet'], 'Bo')
  await van.op('vehicle.take', { km: 300, at: on(13, '08:00') }, today)
  await van.op('booking.workshop', { date: '2027-01-13' })

  const late = [
    await van.op('vehicle.take', { km: 100, at: on(12, '08:00') }),
    await van.op('vehicle.return', { km: 300, at: on(13, '09:00') }),
    await van.op('vehicle.return', { km: 300, at: on(12, '19:00') }),
    await van.op('vehicle.take', { km: 150, at: on(12, '12:00') }, today),
  ]
  expect(late.map(({ body }) => body.code)).toEqual([
    undefined,
    'taken_again',
    undefined,
    'in_use',
  ])
  expect(await van.record('?kind=trip')).toMatchObject({
    vehicle: { currentDriverId: today.id, odometerKm: 300 },
    history: [
      { userName: 'Bo', end: null },
      { userName: 'Ana', end: { km: 300 }, overtakenAt: null },
    ],
  })
})

test('closing someone’s trip must name it, and their own late return still counts', async () => {
  const { van } = await driverWithVan(server)
  const colleague = await server.addUser(['fleet'], 'Bo')
  await van.op('vehicle.take', { km: 100, at: on(12, '08:00') })
  const tripId = (await van.record()).vehicle.trip.id

  expect((await van.op('vehicle.return', { km: 205 }, colleague)).status).toBe(
    409,
  )
  await van.op('vehicle.return', { km: 205, tripId }, colleague)
  expect((await van.record()).history).toMatchObject([{ closedByName: 'Bo' }])

  await van.op('vehicle.return', { km: 200, at: on(12, '19:00') })
  expect((await van.record()).history).toMatchObject([
    { kind: 'reading', km: 205, userName: 'Bo' },
    { kind: 'trip', end: { km: 200 }, closedByName: null },
  ])
})

test('a trip’s mistyped reading can be voided, so that the van can be returned', async () => {
  const { van } = await driverWithVan(server)
  await van.op('vehicle.take', { km: 1_000_000 })
  const [{ start }] = (await van.record()).history
  await van.op('mileage.void', { id: start.id, reason: 'Typo' })

  expect((await van.op('vehicle.return', { km: 100_050 })).status).toBe(200)
  expect((await van.record()).history).toMatchObject([
    { start: { voided: { reason: 'Typo' } }, end: { voided: null } },
  ])
})

test('a trip can name its van by a typed plate', async () => {
  const { driver, van } = await driverWithVan(server, { plate: '3456 MNP' })
  await driver.op('vehicle.take', { plate: '3456mnp', km: 10 })
  await driver.op('vehicle.return', { plate: '3456-MNP', km: 30 })

  expect((await van.record()).history).toMatchObject([{ end: { km: 30 } }])
  expect((await driver.op('vehicle.take', { km: 30 })).status).toBe(400)
})

test('a queued take is refused only by a booking that had been entered by then', async () => {
  const { driver, van } = await driverWithVan(server)
  const [other, shoot] = [await addVan(driver), await server.addShoot()]
  await van.op('booking.workshop', { date: '2027-01-13' })
  await other.op('booking.create', { date: '2027-01-13', shootId: shoot.id })

  for (const { op } of [van, other]) {
    const take = (clock: string) =>
      op('vehicle.take', { km: 1, at: on(13, clock) })
    expect((await take('11:57')).status).toBe(409)
    expect((await take('09:00')).status).toBe(200)
  }
})

test('a generator trailer is taken and returned with no reading, which a van needs', async () => {
  const { driver, van: trailer } = await driverWithVan(server, {
    hasOdometer: false,
  })
  await trailer.op('vehicle.take', {})
  expect((await trailer.record()).vehicle.status).toBe('in_use')
  await trailer.op('vehicle.return', { km: 0 })

  expect(await trailer.record()).toMatchObject({
    vehicle: { status: 'available' },
    history: [{ start: null, end: null }],
  })
  expect((await trailer.op('mileage.log', { km: 1 })).body.code).toBe(
    'no_odometer',
  )
  expect((await (await addVan(driver)).op('vehicle.take', {})).body.code).toBe(
    'km_required',
  )
})
