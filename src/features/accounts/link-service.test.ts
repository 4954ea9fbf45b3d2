import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'

import { invitation } from '#/db/schema/accounts.ts'
import { TEST_PASSWORD, serverForFile } from '#/testing/test-server.ts'
import type { TestServer } from '#/testing/test-server.ts'
import { inviteFirstOffice } from './link-service.ts'
import { replacePassword, setPersonDisabled } from './person-service.ts'

const password = 'my own password'
const accept = (server: TestServer, token: string, chosen = password) =>
  server.call('/auth/accept', { body: { token, password: chosen } })

describe('a person’s link', () => {
  const server = serverForFile()

  async function invited() {
    server.setClock('2027-03-01T09:00:00Z')
    const office = await server.addUser(['office'], 'Olga')
    const id = randomUUID()
    const email = `${id}@example.com`
    await office.op('person.save', {
      id,
      email,
      name: 'Dani',
      permissions: ['hours'],
      payrollNumber: '77',
    })
    const invite = (userId: string = id) =>
      office.post('/office/invitations', { userId })
    const token: string = (await invite()).body.token
    const signIn = (typed: string) =>
      server.call('/auth/sign-in', { body: { email, password: typed } })
    return { office, id, email, token, invite, signIn }
  }

  test('sets the password and signs in, once, and is on the record', async () => {
    const { office, id, email, token, signIn } = await invited()
    const account = async () =>
      (await office.get('/office/people')).body.people.find(
        (one: any) => one.id === id,
      )
    expect(await account()).toMatchObject({
      hasPassword: false,
      linkExpiresAt: '2027-03-08T09:00:00.000Z',
    })
    expect(
      JSON.stringify(await server.company.db.select().from(invitation)),
    ).not.toContain(token)
    expect((await signIn(password)).status).toBe(401)
    expect(
      (await server.call('/auth/link', { body: { token } })).body,
    ).toMatchObject({ kind: 'person', name: 'Dani', email })
    expect((await accept(server, token, 'short')).status).toBe(400)

    const { body } = await accept(server, token)
    expect(body.user).toEqual({
      id,
      email,
      name: 'Dani',
      permissions: ['hours'],
      biometricOffered: false,
    })
    expect((await server.call('/me', { token: body.token })).status).toBe(200)
    expect((await accept(server, token, 'another password')).body.code).toBe(
      'link_ended',
    )
    expect((await signIn(password)).status).toBe(200)
    expect(await account()).toMatchObject({
      hasPassword: true,
      linkExpiresAt: null,
    })
    const at = '2027-03-01T09:00:00.000Z'
    expect(
      (await office.get(`/office/actions/${id}`)).body.actions,
    ).toMatchObject([
      { text: 'Set the password', by: 'Dani', at },
      { text: 'Made a link to set the password', by: 'Olga', at },
      { text: 'Added, with permissions: Hours', by: 'Olga', at },
    ])
  })

  test('works for one of several who use it at once', async () => {
    const { token, signIn } = await invited()
    const answers = await Promise.all(
      [0, 1, 2, 3].map((n) => accept(server, token, `password ${n}`)),
    )
    const statuses = answers.map(({ status }) => status)
    expect([...statuses].sort()).toEqual([200, 401, 401, 401])
    expect((await signIn(`password ${statuses.indexOf(200)}`)).status).toBe(200)
  })

  test('lasts seven days', async () => {
    const { token } = await invited()
    server.setClock('2027-03-08T09:00:00Z')
    expect((await accept(server, token)).status).toBe(401)
    server.setClock('2027-03-08T08:59:59Z')
    expect((await accept(server, token)).status).toBe(200)
  })

  test('is ended by a newer link, by disabling and by a new password', async () => {
    const { id, token, invite } = await invited()
    const newer = (await invite()).body.token
    expect((await accept(server, token)).body.code).toBe('link_ended')

    await setPersonDisabled(server.scope(), id, true)
    expect((await invite()).body.code).toBe('person_disabled')
    await setPersonDisabled(server.scope(), id, false)
    expect((await accept(server, newer)).body.code).toBe('link_ended')

    const last = (await invite()).body.token
    await replacePassword(server.scope(), { id }, password)
    expect((await accept(server, last)).body.code).toBe('link_ended')
    expect((await invite(randomUUID())).status).toBe(404)
  })

  test('ends the old password and sessions only once it is used', async () => {
    const { invite } = await invited()
    const crew = await server.addUser(['hours'])
    const { token } = (await invite(crew.id)).body
    expect((await crew.get('/me')).status).toBe(200)
    await accept(server, token)
    expect((await crew.get('/me')).status).toBe(401)
    const body = { email: crew.email, password: TEST_PASSWORD }
    expect((await server.call('/auth/sign-in', { body })).status).toBe(401)
  })

  test('can’t set up the company', async () => {
    const { token, email } = await invited()
    const company = { name: 'Mine', timeZone: 'UTC' }
    const body = { token, password, email, name: 'Dani', company }
    expect((await server.call('/auth/first-run', { body })).body.code).toBe(
      'personal_link',
    )
  })
})

const company = {
  name: 'Faro Films',
  taxNumber: 'B123',
  timeZone: 'Asia/Tokyo',
}
const setUp = (server: TestServer, token: string, email: string) =>
  server.call('/auth/first-run', {
    body: { token, password, email, name: 'Olga', company },
  })
const firstLink = async (server: TestServer) =>
  (await inviteFirstOffice(server.scope()))!.token

describe('the first link', () => {
  const server = serverForFile()

  test('makes one office account, and the company’s details count at once', async () => {
    const earlier = await firstLink(server)
    const token = await firstLink(server)
    expect((await setUp(server, earlier, 'a@example.com')).status).toBe(401)
    expect((await accept(server, token)).body.code).toBe('first_run_link')

    const answers = await Promise.all(
      ['a', 'b', 'c'].map((one) => setUp(server, token, `${one}@example.com`)),
    )
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401])
    const session = answers.find(({ status }) => status === 200)!.body
    expect(
      (await server.call('/company', { token: session.token })).body,
    ).toEqual(company)
    expect(server.scope().timeZone).toBe('Asia/Tokyo')
    expect(await inviteFirstOffice(server.scope())).toBeNull()

    const crew = await server.addUser(['hours'])
    expect((await crew.get('/company')).body).toEqual({
      ...company,
      taxNumber: null,
    })
  })
})

describe('the first link of a company that has people', () => {
  const server = serverForFile()

  test('gives the office to the account that has the email', async () => {
    const owner = await server.addUser(['fleet'])
    const { body } = await setUp(server, await firstLink(server), owner.email)
    expect(body.user).toMatchObject({
      id: owner.id,
      permissions: ['fleet', 'office'],
    })
  })
})

describe('the first link of a company that gains an office account by command', () => {
  const server = serverForFile()

  test('no longer works', async () => {
    const token = await firstLink(server)
    await server.addUser(['office'])
    expect((await setUp(server, token, 'a@example.com')).status).toBe(401)
  })
})
