import { randomUUID } from 'node:crypto'
import { beforeAll, expect, test } from 'vitest'

import { stepsOfRun } from '@film-crew/domain/warehouse/measuring-run'

import { listSubprojects } from '#/features/shoots/shoot-service.ts'
import { item } from '#/db/schema/warehouse.ts'
import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'
import { addItem, requireItem } from './gear-service.ts'
import type { NewItem } from './gear-service.ts'

const server = serverForFile()
let staff: TestPerson
beforeAll(async () => {
  staff = await server.addUser(['warehouse'])
})

const FIGURES = { lengthCm: 40, widthCm: 30.5, heightCm: 20, weightKg: 4.5 }
let serial = 100
const stock = (name: string, details: Partial<NewItem> = {}) =>
  addItem(server.scope(), { code: `G-${serial++}`, name, ...details })
const measure = (itemId: string, changes = {}) =>
  staff.op('measurement.save', { itemId, ...FIGURES, ...changes })

async function steps(shootId: string, subprojectId = '') {
  const { body } = await staff.get(
    `/measuring-run?shootId=${shootId}&subprojectId=${subprojectId}`,
  )
  return stepsOfRun(body.pieces).map(({ name }) => name)
}

test('a run has a box before its contents and a group after its pieces', async () => {
  const { id: shootId } = await server.addShoot()
  const set = await stock('Set', { kind: 'group', shootId })
  await stock('Legs', { parentId: set })
  await stock('Head', { parentId: set, shootId, ...FIGURES })
  const box = await stock('Case', { kind: 'box', shootId })
  await stock('Lens', { parentId: box, shootId, weightKg: 1 })
  await stock('On no shoot')

  expect(await steps(shootId)).toEqual(['Legs', 'Set', 'Case', 'Lens'])
  await measure(box)
  expect(await steps(shootId)).toEqual(['Legs', 'Set', 'Lens'])
  await measure(box, { weighedWithContents: true })
  expect(await steps(shootId)).toEqual(['Legs', 'Set'])
})

test('a run keeps to its subproject, and leaves out what is in a whole box from elsewhere', async () => {
  const { id: shootId } = await server.addShoot({ subprojects: ['A', 'B'] })
  const [a, b] = await listSubprojects(server.scope(), shootId)
  const box = await stock('Case', { kind: 'box' })
  const kit = await stock('Kit', { kind: 'group', parentId: box })
  await stock('Lens', { shootId, subprojectId: a!.id, parentId: kit })
  await stock('Lamp', { shootId, subprojectId: b!.id })

  expect(await steps(shootId, a!.id)).toEqual(['Lens'])
  await measure(box, { weighedWithContents: true })
  expect(await steps(shootId, a!.id)).toEqual([])
  expect(await steps(shootId)).toEqual(['Lamp'])
})

test('a run in parts meets what the whole run does, and passes over finished boxes', async () => {
  const { id: shootId } = await server.addShoot()
  for (const name of ['Done', 'Also done'])
    await stock(name, { kind: 'box', shootId, ...FIGURES })
  const parentId = await stock('Case', { kind: 'box', shootId, ...FIGURES })
  await stock('Lens', { parentId })
  await stock('Measured', { shootId, ...FIGURES })
  for (const name of ['Lamp', 'Stand']) await stock(name, { shootId })

  const parts = []
  for (let cursor = ''; parts.length === 0 || cursor;) {
    const { body } = await staff.get(
      `/measuring-run?shootId=${shootId}&limit=2&cursor=${cursor}`,
    )
    parts.push(stepsOfRun(body.pieces).map(({ name }) => name))
    cursor = body.nextCursor
  }
  expect(parts).toEqual([['Lens', 'Lamp'], ['Stand']])
  expect(parts.flat()).toEqual(await steps(shootId))
})

test('with no limit, a run of thousands comes whole and in order', async () => {
  const { id: shootId } = await server.addShoot()
  const parentId = await stock('Case', { kind: 'box', shootId })
  const names = Array.from({ length: 2100 }, (_, index) => `N${1000 + index}`)
  await server
    .scope()
    .db.insert(item)
    .values(
      names.map((name, index) => ({
        name,
        code: name,
        ...(index < 600 ? { parentId } : { shootId }),
      })),
    )
  expect(await steps(shootId)).toEqual(['Case', ...names])
})

test('figures are stored as given, up to their limits', async () => {
  const id = await stock('Crane')
  const limits = { lengthCm: 500, widthCm: 1, heightCm: 19.25, weightKg: 0.01 }
  await measure(id, limits)
  expect(await requireItem(server.scope(), id)).toMatchObject(limits)
})

test.each([
  ['item', { lengthCm: 0.9 }, 400],
  ['item', { heightCm: 500.1 }, 400],
  ['item', { weightKg: 0.009 }, 400],
  ['item', { weightKg: 2000.01 }, 400],
  ['box', { widthCm: null }, 400],
  ['item', { weighedWithContents: true }, 409],
  ['group', {}, 409],
  ['item', { itemId: randomUUID() }, 404],
] as const)('%s with %j is refused with %i', async (kind, changes, status) => {
  const id = await stock('Gear', { kind })
  expect((await measure(id, changes)).status).toBe(status)
  expect((await requireItem(server.scope(), id)).weightKg).toBeNull()
})
