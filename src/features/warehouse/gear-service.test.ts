import { randomUUID } from 'node:crypto'
import { beforeAll, expect, test } from 'vitest'

import { baseOf } from '@film-crew/domain/corrections'
import { ITEM_RECORD } from '@film-crew/domain/warehouse/item-schemas'

import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'
import { addItem } from './gear-service.ts'
import type { NewItem } from './gear-service.ts'

const server = serverForFile()
let ana: TestPerson
let ben: TestPerson
beforeAll(async () => {
  ana = await server.addUser(['warehouse'], 'Ana')
  ben = await server.addUser(['warehouse'], 'Ben')
})

const stock = (details: Partial<NewItem> = {}) =>
  addItem(server.scope(), { code: randomUUID(), name: 'Gear', ...details })
const record = async (id: string) => (await ana.get(`/items/${id}`)).body
const read = async (id: string) => (await record(id)).item
const seen = async (id: string) => baseOf(ITEM_RECORD, await read(id))
const mark = async (
  who: TestPerson,
  itemId: string,
  status: string,
  base?: object,
) => (await who.op('item.status', { itemId, status, base })).body
async function report(who: TestPerson, targetId: string, more = {}) {
  const fault = { id: randomUUID(), severity: 'urgent', text: 'Sparks' }
  await who.op('fault.create', {
    ...fault,
    targetType: 'item',
    targetId,
    ...more,
  })
  return fault
}

test('available pieces read as their kit does, in every read, until it is back', async () => {
  const kit = await stock({ kind: 'group', name: 'Sound kit' })
  const bag = await stock({ kind: 'box', parentId: kit, status: 'in_repair' })
  const mic = await stock({ parentId: bag, code: 'MIC-1' })
  const readings = async () =>
    [
      await read(mic),
      (await record(bag)).contents[0],
      (await ana.get('/items?q=MIC-1')).body.items[0],
      (await ana.get('/items/by-code/MIC-1')).body.item,
    ].map(({ status, holderName }) => `${status} ${holderName}`)

  for (const [status, reading] of [
    ['out', 'out Ben'],
    ['damaged', 'out Ben'],
    ['lost', 'lost Ben'],
    ['available', 'available null'],
  ] as const) {
    await mark(ben, kit, status)
    expect(await readings(), status).toEqual(Array(4).fill(reading))
    expect((await read(bag)).status).toBe('in_repair')
  }

  await mark(ben, kit, 'out')
  expect(await mark(ana, mic, 'available', await seen(mic))).toMatchObject({
    code: 'kit_away',
    recordId: kit,
  })
  await report(ana, mic, { base: await seen(mic) })
  await mark(ben, kit, 'available')
  expect((await read(mic)).status).toBe('damaged')
})

test.each(['out', 'damaged', 'in_repair'] as const)(
  'a late Available on an item that was %s does not undo an urgent report',
  async (status) => {
    const id = await stock({ status })
    const base = await seen(id)
    const fault = await report(ben, id)

    expect(await mark(ana, id, 'available', base)).toMatchObject({
      code: 'changed_meanwhile',
      message: expect.stringMatching(/Ben changed .*urgent fault: Sparks/),
    })
    expect(await read(id)).toMatchObject({
      status: status === 'in_repair' ? status : 'damaged',
      openFault: fault,
    })
  },
)

test('a late Out, Available or report leaves an item with whoever has taken it since', async () => {
  const id = await stock()
  const whileAvailable = await seen(id)
  await mark(ana, id, 'out', whileAvailable)
  expect((await mark(ana, id, 'out', whileAvailable)).code).toBeUndefined()
  const withAna = await seen(id)
  await mark(ben, id, 'available')
  await mark(ben, id, 'out')

  expect((await mark(ana, id, 'out', whileAvailable)).code).toBe('already_out')
  expect((await mark(ana, id, 'available', withAna)).code).toBe(
    'changed_meanwhile',
  )
  const fault = await report(ana, id, { base: withAna })
  expect(await read(id)).toMatchObject({
    status: 'out',
    holderName: 'Ben',
    openFault: fault,
  })
})

test('an item shows its urgent fault first, and keeps a closed one', async () => {
  const id = await stock()
  const urgent = await report(ana, id)
  const low = await report(ana, id, { severity: 'low' })
  expect((await read(id)).openFault.id).toBe(urgent.id)

  await ana.op('fault.update', {
    id: urgent.id,
    state: 'closed',
    note: 'Rewired',
  })
  expect(await record(id)).toMatchObject({
    item: { openFault: { id: low.id } },
    openFaults: [{ id: low.id }],
    closedFaults: [{ id: urgent.id, changes: [{ note: 'Rewired' }] }],
  })
})

test('of two people who measure one item, the second is shown the first one’s figures', async () => {
  const itemId = await stock()
  const entry = {
    itemId,
    lengthCm: 40,
    widthCm: 30,
    heightCm: 20,
    base: await seen(itemId),
  }
  await mark(ben, itemId, 'out')
  await ben.op('measurement.save', { ...entry, weightKg: 4 })

  expect(
    (await ana.op('measurement.save', { ...entry, weightKg: 4 })).status,
  ).toBe(200)
  expect(
    (await ana.op('measurement.save', { ...entry, weightKg: 9 })).body,
  ).toMatchObject({
    code: 'changed_meanwhile',
    clashes: [{ storedText: '40 × 30 × 20 cm, 4 kg', changed: { by: 'Ben' } }],
  })
})
