import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'

const server = serverForFile()

async function addedShoot(name: string) {
  const office = await server.addUser(['office'], 'Olga')
  const entry = {
    id: randomUUID(),
    name,
    standardDayHours: 10,
    minTurnaroundHours: 12,
  }
  await office.op('shoot.save', entry)
  const stored = async () =>
    (await office.get('/shoots')).body.shoots.find(
      (one: any) => one.id === entry.id,
    )
  const base = await stored()
  const save = (changes: object) =>
    office.op('shoot.save', { ...base, ...changes, base })
  return { office, entry, stored, save }
}

test('a shoot is corrected field by field, on the record', async () => {
  const { office, entry, stored, save } = await addedShoot('Marea')
  await save({ active: false })
  await save({ name: 'Marea Baja', standardDayHours: 8.5 })
  expect(await stored()).toEqual({
    ...entry,
    name: 'Marea Baja',
    standardDayHours: 8.5,
    active: false,
  })
  expect((await save({ standardDayHours: 9 })).body.message).toMatch(
    /^You changed the standard day to “8.5 h”/,
  )
  // The command finds it by its new name.
  expect((await server.addShoot({ name: 'marea baja', active: true })).id).toBe(
    entry.id,
  )
  expect(
    (await office.get(`/office/actions/${entry.id}`)).body.actions,
  ).toMatchObject([
    { text: 'Status: Closed → Open', by: null },
    { text: 'Name: Marea Baja → marea baja', by: null },
    { text: 'Standard day: 10 h → 8.5 h', by: 'Olga' },
    { text: 'Name: Marea → Marea Baja', by: 'Olga' },
    { text: 'Status: Open → Closed', by: 'Olga' },
    { text: 'Added, with a day of 10 h and a turnaround of 12 h', by: 'Olga' },
  ])
})

test('two shoots can’t have one name, even when added at once', async () => {
  const { office, entry, save } = await addedShoot('Faro')
  const answers = await Promise.all(
    ['Otoño', ' otono'].map((name) =>
      office.op('shoot.save', { ...entry, id: randomUUID(), name }),
    ),
  )
  expect(answers.map(({ body }) => body.code).sort()).toEqual([
    'shoot_name_taken',
    undefined,
  ])
  expect((await save({ name: 'OTOÑO' })).body.code).toBe('shoot_name_taken')
  expect((await save({ standardDayHours: 0 })).status).toBe(400)
})

test('a subproject is added and renamed, within its shoot', async () => {
  const { office, entry } = await addedShoot('Sal')
  const unit = { id: randomUUID(), shootId: entry.id, name: 'Main unti' }
  const save = async (changes: object) =>
    (await office.op('subproject.save', { ...unit, ...changes })).body.code
  await save({})
  await save({ name: 'Main unit', base: unit })
  expect([
    await save({ name: 'Unit A', base: unit }),
    await save({ id: randomUUID(), name: 'main unit' }),
    await save({ shootId: (await server.addShoot()).id }),
    await save({ shootId: randomUUID() }),
  ]).toEqual([
    'changed_meanwhile',
    'subproject_name_taken',
    'subproject_moved',
    'not_found',
  ])
  expect(
    (await office.get(`/shoots/${entry.id}/subprojects`)).body.subprojects,
  ).toEqual([{ ...unit, name: 'Main unit' }])
})
