import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import { driverWithVan } from './testing/test-fleet.ts'

const server = serverForFile()

test('a span is booked whole or not at all, and its days are cancelled one by one or together', async () => {
  const { driver, van } = await driverWithVan(server)
  const shoot = await server.addShoot()
  const booked = async () =>
    (
      await driver.get(
        `/bookings?from=2027-01-01&to=2027-03-01&vehicleId=${van.id}`,
      )
    ).body.bookings
  const span = {
    id: randomUUID(),
    shootId: shoot.id,
    date: '2027-01-18',
    until: '2027-02-07',
  }
  await van.op('booking.create', span)
  expect((await van.op('booking.create', span)).status).toBe(200)
  expect(
    await van.op('booking.workshop', {
      date: '2027-01-16',
      until: '2027-01-19',
    }),
  ).toMatchObject({
    status: 409,
    body: {
      code: 'already_booked',
      message: `Already booked on Mon 18 Jan for ${shoot.name}`,
    },
  })
  for (const until of ['2027-02-28', '2028-03-01'])
    expect(
      (await van.op('booking.workshop', { date: '2027-03-01', until })).status,
    ).toBe(400)
  const days = await booked()
  expect(days).toHaveLength(21)

  await van.op('booking.cancel', { id: span.id })
  expect(await booked()).toEqual(days.slice(1))
  expect((await van.record()).history).toMatchObject([
    {
      until: '2027-02-07',
      cancelled: null,
      cancelledDays: [{ from: '2027-01-18', to: '2027-01-18' }],
    },
  ])
  await van.op('booking.workshop', { date: '2027-02-08' })
  await van.op('booking.cancel', { id: days[1].id, until: '2027-02-28' })
  expect(await booked()).toMatchObject([{ kind: 'workshop' }])
  expect((await van.record()).history[1].cancelled.userName).toBe('Ana')
})
