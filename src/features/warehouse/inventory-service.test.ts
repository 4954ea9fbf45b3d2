import { randomUUID } from 'node:crypto'
import { beforeAll, describe, expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'
import { ensureCategory } from './catalogue-service.ts'
import { addItem } from './gear-service.ts'
import type { NewItem } from './gear-service.ts'

const server = serverForFile()
let staff: TestPerson
beforeAll(async () => {
  staff = await server.addUser(['warehouse'], 'Test Storekeeper')
})

const stock = (details: Partial<NewItem> = {}) =>
  addItem(server.scope(), { code: randomUUID(), name: 'Gear', ...details })
const category = (...path: string[]) => ensureCategory(server.scope(), path)
const read = async (id: string) => (await staff.get(`/items/${id}`)).body
const search = async (query: Record<string, string>) =>
  (await staff.get(`/items?${new URLSearchParams(query)}`)).body
const names = async (query: Record<string, string>) =>
  (await search(query)).items.map((item: any) => item.name)

describe('search', () => {
  test('an empty warehouse has no matches', async () => {
    expect(await search({})).toEqual({ items: [], total: 0, nextCursor: null })
  })

  test('ignores case, accents and word order, and looks at codes and serials', async () => {
    const name = 'Cámara Alexa Mini'
    await stock({ name, code: 'CAM-1', legacyCode: 'OLD77', serial: 'K1-3120' })
    await stock({ name: 'Mini jib' })

    for (const q of ['camara', 'MINI  cámara', 'cam-1', 'old77', '-3120', 'x'])
      expect(await names({ q }), q).toEqual([name])
    for (const q of ['camara jib', '%', '_', "'"])
      expect(await names({ q }), q).toEqual([])
  })

  test.each([
    ['Director’s viewfinder', ["director's", 'directors', 'director´s']],
    ['Panel 60 × 30', ['60x30', '60 x 30', '60×30']],
    ['V-Lock plate', ['vlock', 'v lock', 'v-lock']],
    ['V Mount charger', ['vmount']],
    ['Røde NTG 5', ['rode ntg5']],
    ['HMI 1.2 kW', ['1,2kw', 'hmi 1.2']],
  ])('finds %s as people type it', async (name, queries) => {
    await stock({ name })
    for (const q of queries) expect(await names({ q }), q).toEqual([name])
  })

  test('takes a code without its hyphen, but joins neither words nor decimals', async () => {
    await stock({ name: 'Solar monitor', code: 'CAM-002' })
    expect(await names({ q: 'cam002' })).toEqual(['Solar monitor'])
    for (const q of ['larmon', 'hmi 12kw'])
      expect(await names({ q }), q).toEqual([])
  })

  test('puts a whole code first, and sees what was added since the last search', async () => {
    await stock({ name: 'Arm', code: 'RIG-10' })
    expect(await names({ q: 'rig-1' })).toEqual(['Arm'])
    await stock({ name: 'Zoom rig', code: 'RIG-1' })
    expect(await names({ q: 'rig-1' })).toEqual(['Zoom rig', 'Arm'])
  })

  test('includes subcategories', async () => {
    await stock({ name: 'Body', categoryId: await category('Óptica') })
    await stock({
      name: 'Prime',
      categoryId: await category('optica', 'Lenses', 'Primes'),
    })
    const [top, lenses] = [
      await category('Óptica'),
      await category('Óptica', 'Lenses'),
    ]

    expect(await names({ categoryId: top! })).toEqual(['Body', 'Prime'])
    expect(await names({ categoryId: lenses! })).toEqual(['Prime'])
    expect(await names({ categoryId: lenses!, q: 'body' })).toEqual([])
    expect((await staff.get('/categories')).body.categories).toHaveLength(3)
  })

  test('pages through items of one name, each once', async () => {
    const ids = []
    for (let count = 0; count < 60; count++)
      ids.push(await stock({ name: 'Sandbag' }))
    const first = await search({ q: 'sandbag' })
    const second = await search({ q: 'sandbag', cursor: first.nextCursor })

    expect([first.total, first.items.length]).toEqual([60, 50])
    expect(second.nextCursor).toBeNull()
    expect(
      [...first.items, ...second.items].map(({ id }) => id).sort(),
    ).toEqual(ids.sort())
  })
})

describe('a group', () => {
  test('weighs the exact sum of its pieces, through inner groups', async () => {
    const outer = await stock({ kind: 'group', code: 'SET-1', weightKg: 99 })
    const inner = await stock({ kind: 'group', parentId: outer })
    await stock({ parentId: inner, weightKg: 0.1 })
    await stock({ parentId: inner, weightKg: 0.2 })
    await stock({ parentId: outer, weightKg: 1.005 })

    expect((await read(inner)).item.weightKg).toBe(0.3)
    expect((await read(inner)).parent.id).toBe(outer)
    expect((await read(outer)).contents).toHaveLength(2)
    expect((await staff.get('/items/by-code/SET-1')).body.item.weightKg).toBe(
      1.305,
    )
    expect((await search({ q: 'SET-1' })).items[0].weightKg).toBe(1.305)
  })

  test('counts what lies in a box that was weighed empty, once', async () => {
    const kit = await stock({ kind: 'group' })
    await stock({ parentId: kit, weightKg: 0.5 })
    const bag = await stock({ kind: 'box', parentId: kit, weightKg: 1 })
    const recorder = await stock({ parentId: bag })
    const weigh = async (itemId: string, figures: object) => {
      const size = { lengthCm: 20, widthCm: 20, heightCm: 20 }
      await staff.op('measurement.save', { itemId, ...size, ...figures })
      return (await read(kit)).item.weightKg
    }

    expect((await read(kit)).item.weightKg).toBeNull()
    expect(await weigh(recorder, { weightKg: 5 })).toBe(6.5)
    expect((await read(bag)).item.weightKg).toBe(1)
    expect(await weigh(bag, { weightKg: 7, weighedWithContents: true })).toBe(
      7.5,
    )
  })

  test('has no weight while it is empty or a piece lacks one', async () => {
    const parentId = await stock({ kind: 'group' })
    expect((await read(parentId)).item.weightKg).toBeNull()
    await stock({ parentId, weightKg: 3 })
    await stock({ parentId })
    expect((await read(parentId)).item.weightKg).toBeNull()
  })
})

describe('status', () => {
  async function holderAfter(itemId: string, status: string, who = staff) {
    await who.op('item.status', { itemId, status })
    const { item } = await read(itemId)
    expect(item.status).toBe(status)
    return item.holderName
  }

  test('out makes the user the holder unless it is out with someone, and available clears it', async () => {
    const [id, other] = [await stock(), await server.addUser(['warehouse'])]
    expect(await holderAfter(id, 'out')).toBe('Test Storekeeper')
    expect(await holderAfter(id, 'out', other)).toBe('Test Storekeeper')
    expect(await holderAfter(id, 'damaged', other)).toBe('Test Storekeeper')
    expect(await holderAfter(id, 'out', other)).toBe('Test Person')
    expect(await holderAfter(id, 'available')).toBeNull()
  })

  test('a shoot stays the holder until the item is available', async () => {
    const shoot = await server.addShoot()
    const id = await stock({ holderShootId: shoot.id })
    expect(await holderAfter(id, 'out')).toBe(shoot.name)
    expect(await holderAfter(id, 'available')).toBeNull()
  })

  test('an unknown item or status is refused', async () => {
    const change = async (itemId: string, status: string) =>
      (await staff.op('item.status', { itemId, status })).status
    expect(await change(randomUUID(), 'out')).toBe(404)
    expect(await change(await stock(), 'stolen')).toBe(400)
  })
})
