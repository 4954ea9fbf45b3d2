import { expect, test } from 'vitest'

import { READS } from '@film-crew/domain/reads'

import { ensureSampleCompany } from '#/sample/sample-company.ts'
import { serverForFile } from '#/testing/test-server.ts'
import { driverWithVan, on } from './testing/test-fleet.ts'

const server = serverForFile()

test('the sample fleet reads as its contract says, with an expired and a soon document', async () => {
  await ensureSampleCompany(server.company)
  const driver = await server.addUser(['fleet'])
  const { vehicles } = READS.vehicles.reply.parse(
    (await driver.get('/vehicles')).body,
  )
  const states = vehicles.flatMap((van) => van.documents.map((d) => d.state))

  expect(states.filter((state) => state !== 'valid').sort()).toEqual([
    'expired',
    'soon',
  ])
  expect(new Set(vehicles.map(({ status }) => status)).size).toBe(4)
  for (const { id } of vehicles) {
    const { body } = await driver.get(`/vehicles/${id}`)
    expect(READS.vehicle.reply.parse(body)).toEqual(body)
  }
})

test('pages hold each entry once, also when many share an instant and more arrive', async () => {
  const { van } = await driverWithVan(server)
  for (let km = 1; km <= 105; km += 1) await van.op('mileage.log', { km })

  const pages = [await van.record()]
  await van.op('mileage.log', { km: 106 })
  while (pages.at(-1).nextCursor)
    pages.push(await van.record(`?cursor=${pages.at(-1).nextCursor}`))

  expect(pages.map(({ history }) => history.length)).toEqual([50, 50, 5])
  expect(
    pages.flatMap(({ history }) => history.map(({ km }: any) => km)),
  ).toEqual(Array.from({ length: 105 }, (_, index) => 105 - index))
  expect(await van.record('?cursor=next')).toMatchObject({
    code: 'invalid_input',
  })
})

test('a date says who had the van, also in the middle of a long trip', async () => {
  const { driver, van } = await driverWithVan(server)
  const other = await server.addUser(['fleet'], 'Bo')
  await van.op('vehicle.take', { km: 1, at: on(4, '23:30') })
  await van.op('vehicle.return', { km: 2, at: on(7, '00:30') })
  await van.op('vehicle.take', { km: 2, at: on(7, '08:00') }, other)
  await van.op('vehicle.return', { km: 3, at: on(7, '20:00') }, other)
  await van.op('mileage.log', { km: 4, at: on(8, '00:10') })
  const driversOn = async (day: string) =>
    (
      await driver.get(`/vehicles/${van.id}/trips?date=2027-01-${day}`)
    ).body.trips.map(({ userName }: any) => userName)

  expect(await Promise.all(['03', '05', '07', '08'].map(driversOn))).toEqual([
    [],
    ['Ana'],
    ['Bo', 'Ana'],
    [],
  ])
  expect((await van.record('?date=2027-01-07')).history).toHaveLength(2)
  expect((await van.record('?kind=reading')).history).toMatchObject([{ km: 4 }])
})
