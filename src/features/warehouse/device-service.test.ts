import { randomUUID } from 'node:crypto'
import { beforeAll, expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'

const server = serverForFile()
let tech: TestPerson
beforeAll(async () => {
  tech = await server.addUser(['tech'], 'Test Technician')
})

async function register() {
  const id = randomUUID()
  const details = { id, type: 'laptop', name: 'Laptop', serial: 'S1', code: id }
  await tech.op('device.register', details)
  return id
}
const read = async (id: string) =>
  (await tech.get('/devices')).body.devices.find((one: any) => one.id === id)

test('an assigned device is handed on only after its recovery', async () => {
  const [deviceId, shoot] = [await register(), await server.addShoot()]
  const toShoot = { deviceId, shootId: shoot.id }
  expect((await read(deviceId)).status).toBe('in_stock')
  await tech.op('device.assign', { deviceId, userId: tech.id })

  expect(await tech.op('device.assign', toShoot)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('with Test Technician') },
  })
  await tech.op('device.recover', { deviceId })
  expect(await read(deviceId)).toMatchObject({
    status: 'in_stock',
    assignedUserId: null,
  })
  await tech.op('device.assign', toShoot)
  expect(await read(deviceId)).toMatchObject({
    status: 'assigned',
    assignedShootId: shoot.id,
    holderName: shoot.name,
  })
})

test('of several handovers at once, one succeeds', async () => {
  const deviceId = await register()
  const answers = await Promise.all(
    [1, 2, 3, 4].map(() =>
      tech.op('device.assign', { deviceId, userId: tech.id }),
    ),
  )
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1)
})

test('a handover needs exactly one holder, who exists', async () => {
  const [deviceId, shoot] = [await register(), await server.addShoot()]
  const assign = async (holder: object) =>
    (await tech.op('device.assign', { deviceId, ...holder })).status

  expect(await assign({})).toBe(400)
  expect(await assign({ userId: tech.id, shootId: shoot.id })).toBe(400)
  expect(await assign({ userId: randomUUID() })).toBe(404)
  expect(await assign({ shootId: randomUUID() })).toBe(404)
  expect((await read(deviceId)).status).toBe('in_stock')
})

test('a late recovery or loss leaves a device with its new holder, and a late correction is kept', async () => {
  const [deviceId, ben] = [
    await register(),
    await server.addUser(['tech'], 'Ben'),
  ]
  await tech.op('device.assign', { deviceId, userId: tech.id })
  const base = await read(deviceId)
  await ben.op('device.recover', { deviceId, base })
  await ben.op('device.assign', { deviceId, userId: ben.id })
  await ben.op('device.register', { ...base, serial: 'S2', base })

  for (const type of ['device.recover', 'device.lose'])
    expect((await tech.op(type, { deviceId, base })).body).toMatchObject({
      code: 'changed_meanwhile',
      clashes: [{ storedText: 'Ben', changed: { by: 'Ben' } }],
    })
  await tech.op('device.register', { ...base, name: 'DIT laptop', base })
  expect(await read(deviceId)).toMatchObject({
    name: 'DIT laptop',
    serial: 'S2',
    holderName: 'Ben',
  })
})

test('a lost device is handed out only once it is recovered', async () => {
  const deviceId = await register()
  const assign = () => tech.op('device.assign', { deviceId, userId: tech.id })
  await assign()
  await tech.op('device.lose', { deviceId })

  expect(await read(deviceId)).toMatchObject({
    status: 'lost',
    holderName: null,
  })
  expect((await assign()).body.code).toBe('device_lost')
  await tech.op('device.recover', { deviceId })
  expect((await assign()).status).toBe(200)
  expect(
    (await tech.op('device.lose', { deviceId: randomUUID() })).status,
  ).toBe(404)
})
