import { sql } from 'drizzle-orm'
import { afterEach, expect, test } from 'vitest'

import { TEST_PASSWORD, serverForFile } from '#/testing/test-server.ts'
import { changePerson, setPersonDisabled } from './person-service.ts'

const server = serverForFile()
afterEach(() => server.setClock())

const signIn = (email: string, password = TEST_PASSWORD) =>
  server.call('/auth/sign-in', { body: { email, password } })

test('signing in gives a token that the database does not hold, in a reply that is not cached', async () => {
  const crew = await server.addUser(['hours'])
  const { body, headers } = await signIn(` ${crew.email.toUpperCase()} `)
  const { rows } = await server.company.db.execute(
    sql`select 1 from session where token = ${body.token}`,
  )

  expect(body.user).toMatchObject({
    id: crew.id,
    permissions: ['hours'],
    biometricOffered: false,
  })
  expect(headers.get('Cache-Control')).toBe('no-store')
  expect(rows).toEqual([])
  expect((await signIn('nobody@example.com')).body).toEqual(
    (await signIn(crew.email, 'wrong')).body,
  )
})

test('a changed permission and a disabled account hold from the next request', async () => {
  const crew = await server.addUser(['hours'])
  await changePerson(server.scope(), crew.id, { permissions: ['fleet'] })
  expect(await crew.get('/workdays')).toMatchObject({
    status: 403,
    body: { message: 'Not allowed' },
  })

  await setPersonDisabled(server.scope(), crew.id, true)
  expect((await crew.get('/me')).status).toBe(401)
  expect((await signIn(crew.email)).body.code).toBe('account_disabled')
  await setPersonDisabled(server.scope(), crew.id, false)
  expect([
    (await crew.get('/me')).status,
    (await signIn(crew.email)).status,
  ]).toEqual([401, 200])
})

test('a password change ends the other sessions, and signing out ends this one', async () => {
  const crew = await server.addUser([])
  const { token } = (await signIn(crew.email)).body
  expect(
    (
      await crew.post('/auth/password', {
        currentPassword: 'wrong',
        newPassword: 'a new password',
      })
    ).status,
  ).toBe(400)
  expect(
    (
      await crew.post('/auth/password', {
        currentPassword: TEST_PASSWORD,
        newPassword: 'short',
      })
    ).status,
  ).toBe(400)
  await crew.post('/auth/password', {
    currentPassword: TEST_PASSWORD,
    newPassword: 'a new password',
  })

  expect([
    (await crew.get('/me')).status,
    (await server.call('/me', { token })).status,
  ]).toEqual([200, 401])
  expect([
    (await signIn(crew.email)).status,
    (await signIn(crew.email, 'a new password')).status,
  ]).toEqual([401, 200])
  await crew.post('/auth/sign-out', {})
  expect((await crew.get('/me')).status).toBe(401)
})

test('a session lasts 90 days from its last use', async () => {
  server.setClock('2026-01-01T12:00:00Z')
  const crew = await server.addUser([])
  const statusOn = async (date: string) => {
    server.setClock(`${date}T12:00:00Z`)
    return (await crew.get('/me')).status
  }
  expect([
    await statusOn('2026-03-31'),
    await statusOn('2026-06-28'),
    await statusOn('2026-09-27'),
  ]).toEqual([200, 200, 401])
})

test('wrong passwords slow one account, even when sent together, and not the crew beside it', async () => {
  server.setClock('2026-01-01T12:00:00Z')
  const [target, colleague] = [
    await server.addUser([]),
    await server.addUser([]),
  ]
  const guesses = await Promise.all(
    Array.from({ length: 9 }, () => signIn(target.email, 'wrong')),
  )
  const disguised = await server.fetch('/auth/sign-in', {
    method: 'POST',
    headers: { 'X-Forwarded-For': 'elsewhere' },
    body: JSON.stringify({ email: target.email, password: TEST_PASSWORD }),
  })

  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4)
  expect(disguised.status).toBe(429)
  expect((await signIn(colleague.email)).status).toBe(200)
  server.setClock('2026-01-01T12:00:16Z')
  expect((await signIn(target.email)).status).toBe(200)
})

test('the OpenAPI document lists the routes and the ops', async () => {
  const { body } = await server.call('/openapi.json')
  expect(Object.keys(body.paths)).toEqual(
    expect.arrayContaining([
      '/auth/sign-in',
      '/workdays/{id}/revisions',
      '/timesheet',
    ]),
  )
  expect(JSON.stringify(body.paths['/ops'])).toContain('sameShootAsLast')
})

test('right passwords sent together are all let in', async () => {
  const { email } = await server.addUser([])
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => signIn(email)),
  )
  expect(answers.map(({ status }) => status)).toEqual(Array(8).fill(200))
})
