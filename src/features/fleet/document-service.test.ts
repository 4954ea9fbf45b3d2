import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import { driverWithVan } from './testing/test-fleet.ts'

const server = serverForFile()

const insurance = (expiresOn: string) => ({
  id: randomUUID(),
  kind: 'insurance',
  expiresOn,
})

test.each(['Pacific/Kiritimati', 'America/Los_Angeles', 'Europe/Madrid'])(
  'an expiry opened and saved three times in %s has not moved',
  async (zone) => {
    process.env.TZ = zone
    const { van } = await driverWithVan(server)
    await van.op('document.save', insurance('2027-03-31'))
    for (let times = 0; times < 3; times += 1)
      await van.op('document.save', (await van.record()).documents[0])

    const { documents, history } = await van.record()
    expect(documents).toMatchObject([{ expiresOn: '2027-03-31' }])
    expect(history).toHaveLength(1)
  },
)

test('a document is valid through its expiry date, by the company’s clock', async () => {
  const { driver, van } = await driverWithVan(server)
  await van.op('document.save', insurance('2027-03-31'))
  for (const [now, state] of [
    ['2027-02-28T23:30:00+01:00', 'valid'],
    ['2027-03-01T00:30:00+01:00', 'soon'],
    ['2027-03-31T23:30:00+02:00', 'soon'],
    ['2027-04-01T00:30:00+02:00', 'expired'],
  ]) {
    server.setClock(now)
    const { vehicles } = (await driver.get('/vehicles')).body
    expect((await van.record()).documents).toMatchObject([{ state }])
    expect(
      vehicles.find(({ id }: { id: string }) => id === van.id).documents,
    ).toMatchObject([{ state }])
  }
})

test('the latest expiry counts, and removing a mistaken one brings back the one before', async () => {
  const { driver, van } = await driverWithVan(server)
  const renewal = insurance('2028-01-10')
  await van.op('document.save', { ...insurance('2027-01-10'), number: 'A1' })
  await van.op('document.save', renewal)
  await van.op('document.save', insurance('2026-01-10'))
  await van.op('document.save', { ...renewal, expiresOn: '2028-01-11' })

  expect((await van.record()).documents).toMatchObject([
    { id: renewal.id, expiresOn: '2028-01-11', state: 'valid' },
  ])
  expect(
    (await driver.get(`/vehicles/${van.id}/documents`)).body.documents,
  ).toHaveLength(3)

  await van.op('document.remove', renewal)
  const { documents, history } = await van.record()
  expect(documents).toMatchObject([{ number: 'A1', state: 'expired' }])
  expect(history.map(({ action }: { action: string }) => action)).toEqual([
    'removed',
    'corrected',
    'filed',
    'renewed',
    'filed',
  ])
  expect((await van.op('document.save', renewal)).status).toBe(409)
})

test('a kind is not required until a document of it is filed', async () => {
  const { van } = await driverWithVan(server)
  await van.op('document.require', { kind: 'insurance', required: false })
  expect((await van.record()).vehicle.notRequired).toEqual(['insurance'])
  await van.op('document.save', insurance('2027-06-01'))
  expect((await van.record()).vehicle.notRequired).toEqual([])
})
