import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import {
  driverWithVan,
  photoForm,
} from '#/features/fleet/testing/test-fleet.ts'
import { addItem, requireItem } from '#/features/warehouse/gear-service.ts'
import { serverForFile } from '#/testing/test-server.ts'

const server = serverForFile()

const faultOn = (targetType: string, more: object) => ({
  id: randomUUID(),
  targetType,
  severity: 'low',
  text: 'Rattles',
  ...more,
})

test('a fault moves forward, each step in the history with its note', async () => {
  const { driver, van } = await driverWithVan(server)
  const urgent = faultOn('vehicle', { targetId: van.id, severity: 'urgent' })
  await driver.op('fault.create', urgent)
  await driver.op('fault.create', urgent)
  await driver.op('fault.create', faultOn('vehicle', { targetId: van.id }))
  const move = (state: string, note?: string) =>
    driver.op('fault.update', { id: urgent.id, state, note })

  await move('fixing', 'Part ordered')
  expect(await van.record()).toMatchObject({
    vehicle: { openFaultCount: 2, hasUrgentFault: true },
    openFaults: [{ id: urgent.id, state: 'fixing' }, { severity: 'low' }],
  })
  await move('closed')
  expect((await move('closed')).status).toBe(200)
  expect((await move('fixing')).status).toBe(409)
  expect(await van.record()).toMatchObject({
    vehicle: { openFaultCount: 1, hasUrgentFault: false },
    history: [
      { kind: 'fault_change', state: 'closed' },
      { kind: 'fault_change', note: 'Part ordered', userName: 'Ana' },
      { kind: 'fault', state: 'open' },
      { kind: 'fault', state: 'closed' },
    ],
  })
})

test('a fault and its photo can name the van by plate, and follow a corrected plate', async () => {
  await driverWithVan(server, { plate: '1111 AAA' })
  const { driver, van } = await driverWithVan(server, { plate: '1111 AAB' })
  const photo = { id: randomUUID(), ownerType: 'vehicle', forEntry: 'true' }
  const fault = faultOn('vehicle', { plate: '1111-aab', photoIds: [photo.id] })

  await driver.post('/photos', await photoForm({ ...photo, plate: '1111aaa' }))
  expect((await driver.op('fault.create', fault)).status).toBe(409)
  await driver.post('/photos', await photoForm({ ...photo, plate: '1111aab' }))
  expect((await driver.op('fault.create', fault)).status).toBe(200)
  expect(await van.record()).toMatchObject({
    vehicle: { photoIds: [] },
    history: [{ kind: 'fault', photoIds: [photo.id] }],
  })
})

test('an item’s fault sets its status, and needs the warehouse permission', async () => {
  const { driver } = await driverWithVan(server)
  const keeper = await server.addUser(['warehouse'])
  const targetId = await addItem(server.scope(), { code: 'A1', name: 'Lamp' })
  const fault = faultOn('item', { targetId })
  const status = async () =>
    (await requireItem(server.scope(), targetId)).status

  expect((await driver.op('fault.create', fault)).status).toBe(403)
  await keeper.op('fault.create', fault)
  expect(await status()).toBe('damaged')
  await keeper.op(
    'fault.create',
    faultOn('item', { targetId, itemStatus: 'in_repair' }),
  )
  expect(await status()).toBe('in_repair')
  expect((await driver.get(`/faults/${fault.id}`)).status).toBe(403)
  expect(
    (await driver.op('fault.update', { id: fault.id, state: 'closed' })).status,
  ).toBe(403)
})

test('a fault closed by accident is reopened, but not by a note that was written while it was open', async () => {
  const { driver, van } = await driverWithVan(server)
  const fault = faultOn('vehicle', { targetId: van.id })
  const move = (state: string, seen: string) =>
    driver.op('fault.update', {
      id: fault.id,
      state,
      note: 'So',
      base: { state: seen },
    })
  await driver.op('fault.create', fault)
  await move('closed', 'open')
  await move('open', 'open')
  expect((await van.record()).openFaults).toEqual([])

  await move('open', 'closed')
  expect(await van.record()).toMatchObject({
    openFaults: [{ state: 'open' }],
    history: [{ reopened: true }, {}, { state: 'closed' }, { state: 'open' }],
  })
})
