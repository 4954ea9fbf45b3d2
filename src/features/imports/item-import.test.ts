import { randomUUID } from 'node:crypto'
import { beforeAll, expect, test } from 'vitest'

import { importerFor, problemsOf } from '#/testing/import-file.ts'
import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'

const server = serverForFile()
const importItems = importerFor(server, 'items')
let keeper: TestPerson
const itemOf = async (code: string) =>
  (await keeper.get(`/items/by-code/${code}`)).body.item
const search = async (query: string) =>
  (await keeper.get(`/items?${query}`)).body.items
    .map(({ code }: any) => code)
    .sort()

beforeAll(async () => {
  keeper = await server.addUser(['warehouse', 'tech'])
  await server.addShoot({ name: 'Faro', subprojects: ['Main unit'] })
  await server.addShoot({ name: 'Spot' })
})

test('a sheet becomes records that phones find, and a repeat does not undo their work', async () => {
  const file = `code,name,legacy_code,category,kind,status,holder,shoot,subproject,parent,weight_kg,Mount
LEG-1,Legs,012345678905,Grip > Support,,,${keeper.email},faro,main unit,set-1,3,
HEAD-1,Cabeza fluída,,grip>support,item,In repair,,Faro,,SET-1,4.5,Bowl 100
SET-1,Tripod set,,Grip,Group,,,,,,,
BOX-1,Case,,,box,,,,,,,`
  expect(await importItems(file)).toBe(
    '4 items: 4 added, 0 changed, 0 unchanged\nRead as technical specs: Mount',
  )

  const legs = await itemOf('0012345678905')
  expect(legs).toMatchObject({
    code: 'LEG-1',
    status: 'out',
    holderUserId: keeper.id,
    subprojectId: expect.any(String),
    specs: {},
  })
  expect(await itemOf('HEAD-1')).toMatchObject({
    status: 'in_repair',
    categoryId: legs.categoryId,
    specs: { Mount: 'Bowl 100' },
  })
  const set = await itemOf('SET-1')
  expect(set.weightKg).toBe(7.5)
  expect(await search(`categoryId=${set.categoryId}`)).toEqual([
    'HEAD-1',
    'LEG-1',
    'SET-1',
  ])

  const measured = {
    lengthCm: 50,
    widthCm: 40,
    heightCm: 30,
    weightKg: 9,
    weighedWithContents: true,
  }
  await keeper.op('measurement.save', {
    itemId: (await itemOf('BOX-1')).id,
    ...measured,
  })
  await keeper.op('item.status', { itemId: legs.id, status: 'available' })
  expect(await importItems(file)).toContain('0 added, 0 changed, 4 unchanged')
  expect(await itemOf('BOX-1')).toMatchObject(measured)
  expect(await itemOf('LEG-1')).toMatchObject({
    status: 'available',
    holderUserId: null,
  })

  await importItems(
    'code,name,legacy_code,shoot,parent,MOUNT\nLEG-1,Carbon legs,OLD-7,Spot,,Flat\nHEAD-1,,,,BOX-1,\n',
  )
  expect(await itemOf('OLD-7')).toMatchObject({
    id: legs.id,
    code: 'LEG-1',
    weightKg: 3,
    categoryId: legs.categoryId,
    subprojectId: null,
    parentId: null,
    specs: { MOUNT: 'Flat' },
  })
  expect(await itemOf('012345678905')).toBeUndefined()
  expect(await itemOf('HEAD-1')).toMatchObject({
    name: 'Cabeza fluída',
    shootId: null,
  })
  expect((await itemOf('HEAD-1')).specs).toEqual({})
  expect(await search('q=carbon')).toEqual(['LEG-1'])
})

test('what a row names must exist and fit', async () => {
  await keeper.op('device.register', {
    id: randomUUID(),
    type: 'laptop',
    name: 'Laptop',
    serial: 'S1',
    code: 'LAP-1',
  })
  await importItems(
    'code,name,kind,parent\nOUTER,Outer,box,\nINNER,Inner,box,OUTER\nCRATE,Crate,box,\nPIECE,Piece,,CRATE\n',
  )
  const file = `code,name,kind,holder,shoot,subproject,parent
LAP-1,Clash,,,,,
A,A,,nobody@example.com,Nowhere,,
B,B,,,Spot,Main unit,GONE
C,C,,,,Main unit,PIECE
OUTER,,,,,,INNER
CRATE,,item,,,,`
  expect(await problemsOf(importItems(file))).toEqual([
    'Row 2, column code: "LAP-1" is already on a device',
    expect.stringMatching(/^Row 3, column shoot: There is no shoot "Nowhere"/),
    expect.stringMatching(/^Row 3, column holder: "nobody@example.com"/),
    'Row 4, column parent: "GONE" is no item’s code',
    'Row 4, column subproject: The item’s shoot has no subproject "Main unit"',
    'Row 5, column parent: "PIECE" is neither a box nor a group',
    'Row 5, column subproject: Needs a shoot',
    'Row 6, column parent: Puts the item inside itself',
    'Row 7, column kind: Must be box or group, since "PIECE" is inside it',
  ])
})

test('a long file goes in whole, in any order, with progress', async () => {
  const rows = Array.from(
    { length: 2500 },
    (_, at) => `N-${at},Nested,box,${at < 2499 ? `N-${at + 1}` : ''}`,
  )
  const file = ['code,name,kind,parent', ...rows].join('\n')
  const shown: number[] = []
  expect(
    await importItems(file, {
      progress: (_stage, done, total) => shown.push(done / total),
    }),
  ).toContain('2,500 added')
  expect(shown.at(-1)).toBe(1)
  expect(new Set(shown).size).toBeGreaterThan(5)
  expect(await importItems(file)).toContain('2,500 unchanged')
})

test('a code that is nearly a stored one neither overwrites that item nor doubles it', async () => {
  await importItems('code,name\nab-1,Lower\n012345678912,Short\n')
  expect(
    await problemsOf(
      importItems('code,name\nAB-1,Upper\n0012345678912,Long\n'),
    ),
  ).toEqual([
    expect.stringContaining('"AB-1" is nearly the stored "ab-1"'),
    expect.stringContaining('nearly the stored "012345678912"'),
  ])
  expect(
    await problemsOf(importItems('code,name\nAB-2,Upper\nab-2,Lower\n')),
  ).toEqual([expect.stringContaining('"ab-2" is nearly "AB-2", in row 2')])
  expect(
    await importItems('code,name\n00000100,Tag\n00000130,Another tag\n'),
  ).toContain('2 added')
})

test.each(['Checking', 'Storing'])(
  'of a long import and a phone that want one code while it is %s, one gets all and the other nothing',
  async (stage) => {
    const codes = Array.from({ length: 3000 }, (_, at) => `${stage}-${at}`)
    const device = {
      id: randomUUID(),
      type: 'laptop',
      name: 'Laptop',
      serial: stage,
      code: codes.at(-1),
    }
    let registering: ReturnType<TestPerson['op']> | undefined
    const isImported = await importItems(
      `code,name\n${codes.join(',Cable\n')},Cable`,
      {
        progress: (now) =>
          void (
            now === stage &&
            (registering ??= keeper.op('device.register', device))
          ),
      },
    ).then(
      () => true,
      (error: Error) => (
        expect(error.message).toContain('already on a device'),
        false
      ),
    )

    expect((await registering!).status).toBe(isImported ? 409 : 200)
    const { rowCount } = await server.company.pool.query(
      'select from item where code like $1',
      [`${stage}-%`],
    )
    expect(rowCount).toBe(isImported ? 3000 : 0)
  },
)

test('two long imports at once both go in whole', async () => {
  const fileOf = (own: string) =>
    [
      'code,name,category',
      'BOTH,Both,Shared',
      ...Array.from({ length: 2000 }, (_, at) => `${own}-${at},Cable,Shared`),
    ].join('\n')
  const printed = await Promise.all(
    ['X', 'Y'].map((own) => importItems(fileOf(own))),
  )
  expect(printed.map((line) => /[\d,]+ added/.exec(line)![0]).sort()).toEqual([
    '2,000 added',
    '2,001 added',
  ])
})
