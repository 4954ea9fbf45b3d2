import { beforeAll, expect, test } from 'vitest'

import { baseOf } from '@film-crew/domain/corrections'
import { DEVICE_RECORD } from '@film-crew/domain/warehouse/device-schemas'
import { ITEM_RECORD } from '@film-crew/domain/warehouse/item-schemas'

import { memoryDisk, openPhone } from '@/testing/queue-rig.ts'
import { addItem } from '#/features/warehouse/gear-service.ts'
import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'
import { devicesWithEntries } from './device-entries.ts'
import { itemsWithEntries, statusEntry } from './item-entries.ts'

const server = serverForFile()
let ana: TestPerson
let ben: TestPerson
beforeAll(async () => {
  ana = await server.addUser(['warehouse', 'tech'], 'Ana')
  ben = await server.addUser(['warehouse', 'tech'], 'Ben')
})

async function offlinePhone() {
  let hasSignal = false
  const outbox = await openPhone(memoryDisk(), ana, (...request) =>
    hasSignal
      ? server.fetch(...request)
      : Promise.reject(new TypeError('No signal')),
  )
  const entries = () => outbox.contents.get().entries
  async function reconnect() {
    hasSignal = true
    await expect
      .poll(async () => {
        await outbox.sendNow()
        return entries().filter(({ state }) => state === 'waiting')
      })
      .toEqual([])
    return entries().flatMap(({ failure }) => failure?.code ?? [])
  }
  return { outbox, entries, reconnect }
}

const stock = (details = {}) =>
  addItem(server.scope(), {
    code: crypto.randomUUID(),
    name: 'Gear',
    ...details,
  })
const read = async (id: string) => (await ana.get(`/items/${id}`)).body.item

test('entries made on top of each other with no signal all arrive, and leave what the phone showed', async () => {
  const kit = await stock({ kind: 'box' })
  const ids = [
    kit,
    await stock({ parentId: kit }),
    await stock({ parentId: kit }),
  ]
  const stored = await Promise.all(ids.map(read))
  const { outbox, entries, reconnect } = await offlinePhone()
  const shown = () =>
    itemsWithEntries(stored, entries(), { id: ana.id, name: 'Ana' })

  await outbox.add(statusEntry(shown()[0]!, 'out'))
  expect(shown()[2]).toMatchObject({ status: 'out', holderName: 'Ana' })
  await outbox.add({
    type: 'fault.create',
    payload: {
      id: crypto.randomUUID(),
      targetType: 'item',
      targetId: ids[1],
      severity: 'low',
      text: 'Bent',
      base: baseOf(ITEM_RECORD, shown()[1]!),
    },
  })
  await outbox.add(statusEntry(shown()[1]!, 'in_repair'))
  await outbox.add(statusEntry(shown()[0]!, 'available'))
  const promised = shown().map((item) => baseOf(ITEM_RECORD, item))

  expect(await reconnect()).toEqual([])
  expect(await Promise.all(ids.map(read))).toMatchObject(promised)
  expect(promised.map(({ status }) => status)).toEqual([
    'available',
    'in_repair',
    'available',
  ])
  outbox.close()
})

test('picking the remembered status with no signal is refused if it has changed, and then does not show', async () => {
  const itemId = await stock()
  const { outbox, entries, reconnect } = await offlinePhone()
  await outbox.add(statusEntry(await read(itemId), 'available'))
  await ben.op('item.status', { itemId, status: 'damaged' })

  expect(await reconnect()).toEqual(['changed_meanwhile'])
  const stored = [await read(itemId)]
  expect(
    itemsWithEntries(stored, entries(), { id: ana.id, name: 'Ana' }),
  ).toEqual(stored)
  outbox.close()
})

test('after a refused handover, a recovery and a new handover are sent', async () => {
  const deviceId = crypto.randomUUID()
  await ben.op('device.register', {
    id: deviceId,
    type: 'laptop',
    name: 'DIT',
    code: 'TEC-1',
  })
  const { outbox, entries, reconnect } = await offlinePhone()
  const shown = async () =>
    devicesWithEntries(
      (await ana.get('/devices')).body.devices,
      entries(),
      [],
    )[0]!
  const handOver = () =>
    outbox.add({ type: 'device.assign', payload: { deviceId, userId: ana.id } })
  await handOver()
  expect(await shown()).toMatchObject({ assignedUserId: ana.id, waiting: true })
  await ben.op('device.assign', { deviceId, userId: ben.id })
  await reconnect()
  expect((await shown()).holderName).toBe('Ben')

  await outbox.add({
    type: 'device.recover',
    payload: { deviceId, base: baseOf(DEVICE_RECORD, await shown()) },
  })
  await handOver()
  expect(await reconnect()).toEqual(['already_assigned'])
  expect((await ana.get('/devices')).body.devices[0].holderName).toBe('Ana')
  outbox.close()
})
