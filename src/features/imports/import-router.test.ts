import { randomUUID } from 'node:crypto'
import { beforeAll, expect, test } from 'vitest'

import { AS_SPEC, UNREAD } from '@film-crew/domain/imports/import-contract'

import { listPeople } from '#/features/accounts/person-service.ts'
import { listShoots } from '#/features/shoots/shoot-service.ts'
import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'

const server = serverForFile()
let office: TestPerson
beforeAll(async () => {
  office = await server.addUser(['office', 'warehouse', 'fleet'], 'Olga Office')
})

function post(path: string, kind: string, body: unknown, settings = {}) {
  const query = new URLSearchParams({
    kind,
    name: 'file.csv',
    settings: JSON.stringify(settings),
  })
  return server.fetch(`/office/imports${path}?${query}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${office.token}` },
    body,
    duplex: 'half',
  } as RequestInit)
}

async function linesOf(...call: Parameters<typeof post>) {
  const text = await (await post(...call)).text()
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
}

test('a check stores nothing, and storing tells its progress and whose it is', async () => {
  const file = `Matrícula;Modelo;Tipo;Km\n1 AAA;Vito;van;100\n`
  const { result } = (await linesOf('/check', 'vehicles', file)).at(-1)
  expect(result).toMatchObject({
    stored: false,
    check: { added: 1, changes: [{ key: '1 AAA', isNew: true }] },
  })
  expect((await office.get('/vehicles')).body.vehicles).toEqual([])

  const lines = await linesOf('', 'vehicles', file)
  expect(lines.map(({ progress }) => progress?.stage)).toEqual([
    'Reading',
    'Checking',
    'Storing',
    undefined,
  ])
  const [{ id }] = (await office.get('/vehicles')).body.vehicles
  expect((await office.get(`/vehicles/${id}`)).body.history).toMatchObject([
    { km: 100, userName: 'Olga Office' },
  ])
})

test('headers are read as they are matched, and a number that could be two is asked about', async () => {
  const file = 'Asset Tag,Code,Name,Cost,Weight\nT-1,X9,Lamp,40,"1,250 kg"\n'
  const matches = [
    { header: 'Asset Tag', column: 'code' },
    { header: 'Code', column: AS_SPEC },
    { header: 'Cost', column: UNREAD },
  ]
  const { result } = (await linesOf('', 'items', file, { matches })).at(-1)
  expect(result).toMatchObject({
    stored: false,
    questions: [
      {
        setting: 'decimalMark',
        answers: [{ reads: '1250 kg' }, { value: ',', reads: '1.25 kg' }],
      },
    ],
  })
  await linesOf('', 'items', file, { matches, decimalMark: ',' })
  const { item } = (await office.get('/items/by-code/T-1')).body
  expect([item.weightKg, item.specs]).toEqual([1.25, { Code: 'X9' }])
})

test('no password is shown, made or taken from the file, even when it is matched', async () => {
  const email = `${randomUUID()}@example.com`
  const password = 'from the sheet'
  const matches = [{ header: 'Password', column: 'password' }]
  const lines = await linesOf(
    '',
    'people',
    `Email,Name,Password\n${email},Ana,${password}\n`,
    { matches },
  )
  expect(JSON.stringify(lines)).not.toContain(password)
  expect((await listPeople(server.scope())).map((one) => one.email)).toContain(
    email,
  )
  expect(
    (await server.call('/auth/sign-in', { body: { email, password } })).status,
  ).toBe(401)
})

test('a file whose upload breaks off is not stored in part', async () => {
  const body = new ReadableStream({
    start: (controller) => {
      controller.enqueue(Buffer.from('name\nHalf\n'))
      setTimeout(() => controller.error(new Error('Signal lost')), 50)
    },
  })
  expect((await post('', 'shoots', body)).status).toBe(400)
  expect(
    (await linesOf('', 'shoots', 'name\nWhole\n')).at(-1).result.stored,
  ).toBe(true)
  expect(await listShoots(server.scope())).toMatchObject([{ name: 'Whole' }])
})

test.each([
  ['file_too_large', Buffer.alloc(51 * 1024 * 1024, 'a\n')],
  ['not_a_table', Buffer.from([0xff, 0xd8, 0, 0, 1])],
])('%s is refused with its code', async (code, file) => {
  expect((await linesOf('/check', 'items', file)).at(-1).refusal.code).toBe(
    code,
  )
})
