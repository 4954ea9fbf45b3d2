import { randomUUID } from 'node:crypto'
import { beforeAll, expect, test } from 'vitest'

import { COMPANY_ID } from '@film-crew/domain/accounts/company'
import {
  LAST_OFFICE_MESSAGE,
  isOfficeAccount,
} from '@film-crew/domain/accounts/person'

import { nextTurn, writeSlices } from '#/db/long-write.ts'
import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'
import {
  changePerson,
  changedPeopleStatements,
  listPeople,
  setPersonDisabled,
} from './person-service.ts'

const server = serverForFile()
let office: TestPerson
beforeAll(async () => void (office = await server.addUser(['office'], 'Olga')))

const accountOf = async (id: string) =>
  (await office.get('/office/people')).body.people.find(
    (one: any) => one.id === id,
  )

/** Saves changes to a person as they are now, as a form opened now would later. */
async function formFor(id: string) {
  const base = await accountOf(id)
  return (changes: object, by = office) =>
    by.op('person.save', { ...base, ...changes, base })
}

async function importChanges(
  changes: Parameters<typeof changedPeopleStatements>[0],
) {
  const slices = changes.map((change) => changedPeopleStatements([change]))
  return writeSlices(server.company, await nextTurn(server.company), { slices })
}

test('a late change keeps what was changed meanwhile, and a clash is refused', async () => {
  const crew = await server.addUser(['hours'], 'Dani')
  const save = await formFor(crew.id)
  await save({ disabled: true, permissions: ['fleet', 'hours', 'fleet'] })
  await save({ department: ' Camera ', payrollNumber: '' })
  expect(await accountOf(crew.id)).toMatchObject({
    disabled: true,
    permissions: ['hours', 'fleet'],
    department: 'Camera',
    payrollNumber: null,
  })
  expect((await crew.get('/me')).status).toBe(401)
  expect((await save({ permissions: [] })).body.code).toBe('changed_meanwhile')
  expect(
    (await office.get(`/office/actions/${crew.id}`)).body.actions,
  ).toMatchObject([
    { text: 'Department: Nothing → Camera', by: 'Olga' },
    { text: 'Account: Enabled → Disabled', by: 'Olga' },
    { text: 'Permissions: Hours → Hours, Fleet', by: 'Olga' },
    { text: 'Added, with permissions: Hours', by: null },
  ])
})

test('what an entry leaves out stays as it is', async () => {
  const entry = {
    id: randomUUID(),
    email: 'eva@example.com',
    name: 'Eva',
    permissions: [],
  }
  await office.op('person.save', {
    ...entry,
    department: 'Art',
    disabled: true,
  })
  await office.op('person.save', { ...entry, name: 'Eva Gil' })
  expect(await accountOf(entry.id)).toMatchObject({
    name: 'Eva Gil',
    department: 'Art',
    disabled: true,
  })
})

test('of two people added at once with one email, one is refused', async () => {
  const answers = await Promise.all(
    ['ana@example.com', ' ANA@example.com'].map((email) =>
      office.op('person.save', {
        id: randomUUID(),
        email,
        name: 'Ana',
        permissions: [],
      }),
    ),
  )
  expect(answers.map(({ body }) => body.code).sort()).toEqual([
    'email_taken',
    undefined,
  ])
})

test('the company’s details are corrected field by field', async () => {
  const base = (await office.get('/company')).body
  const save = (changes: object) =>
    office.op('company.save', { ...base, name: 'Faro', ...changes, base })
  await save({ timeZone: 'Atlantic/Canary' })
  await save({ taxNumber: 'B123' })
  expect((await office.get('/company')).body).toEqual({
    name: 'Faro',
    taxNumber: 'B123',
    timeZone: 'Atlantic/Canary',
  })
  expect((await save({ timeZone: 'Mars/Olympus' })).status).toBe(400)
  expect(
    (await office.get(`/office/actions/${COMPANY_ID}`)).body.actions,
  ).toHaveLength(3)
})

test('the last office account stays, by op, command or import', async () => {
  const save = await formFor(office.id)
  const code = 'last_office_account'
  for (const changes of [
    { disabled: true },
    { permissions: ['hours' as const] },
  ]) {
    expect(await save(changes)).toMatchObject({ status: 409, body: { code } })
    await expect(
      changePerson(server.scope(), office.id, changes),
    ).rejects.toMatchObject({ code })
    await expect(
      importChanges([{ id: office.id, ...changes }]),
    ).rejects.toThrow(LAST_OFFICE_MESSAGE)
  }
  // One file may hand the office over, in any order of rows.
  const next = await server.addUser([])
  expect(
    await importChanges([
      { id: office.id, permissions: [] },
      { id: next.id, permissions: ['office'] },
    ]),
  ).toBe(true)
  office = next
})

test('of two office accounts that remove each other at once, one stays', async () => {
  const pair = [office, await server.addUser(['office'])] as const
  const byOp = (by: TestPerson, { id, email }: TestPerson) =>
    by.op('person.save', { id, email, name: 'Other', permissions: [] })
  const byImport = (_by: TestPerson, { id }: TestPerson) =>
    importChanges([{ id, permissions: [] }])
  for (let round = 0; round < 24; round += 1) {
    const first = round % 3 === 0 ? byOp : byImport
    const second = round % 3 === 2 ? byImport : byOp
    await Promise.allSettled([
      first(pair[0], pair[1]),
      second(pair[1], pair[0]),
    ])
    expect(
      (await listPeople(server.scope())).filter(isOfficeAccount),
    ).toHaveLength(1)
    for (const { id } of pair)
      await changePerson(server.scope(), id, { permissions: ['office'] })
  }
  const outcomes = await Promise.allSettled(
    pair.map(({ id }) => setPersonDisabled(server.scope(), id, true)),
  )
  expect(outcomes.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ])
})
