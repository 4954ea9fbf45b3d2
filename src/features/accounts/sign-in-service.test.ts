import { verifyPassword } from 'better-auth/crypto'
import pg from 'pg'
import { expect, test, vi } from 'vitest'

import { TEST_PASSWORD, serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'
import {
  replacePassword,
  hashNewPassword,
  setPassword,
  setPersonDisabled,
} from './person-service.ts'
import { insertSession } from './session-store.ts'

vi.mock('better-auth/crypto', { spy: true })
vi.mock('./session-store.ts', { spy: true })

const server = serverForFile()

const signIn = (email: string, password = TEST_PASSWORD) =>
  server.call('/auth/sign-in', { body: { email, password } })
const changePassword = (crew: TestPerson) =>
  crew.post('/auth/password', {
    currentPassword: TEST_PASSWORD,
    newPassword: 'my own choice',
  })
const reset = (crew: TestPerson) =>
  replacePassword(server.scope(), crew, 'from the office')
const disable = (crew: TestPerson, disabled = true) =>
  setPersonDisabled(server.scope(), crew.id, disabled)

/** The next password check finds the password right, and returns only after this. */
function duringNextCheck(interruption: () => Promise<unknown>) {
  vi.mocked(verifyPassword).mockImplementationOnce(() =>
    interruption().then(() => true),
  )
}

test.each([
  ['wrong_password', reset],
  ['account_disabled', disable],
])(
  'a sign-in that is overtaken while its password is checked ends as %s',
  async (code, interrupt) => {
    const crew = await server.addUser([])
    duringNextCheck(() => interrupt(crew))
    expect(await signIn(crew.email)).toMatchObject({
      status: 401,
      body: { code },
    })
  },
)

test('a sign-in that is storing its session does not outlive a reset or a disabling', async () => {
  const hash = await hashNewPassword('from the office')
  const { insertSession: store } = await vi.importActual<{
    insertSession: typeof insertSession
  }>('./session-store.ts')
  for (const interrupt of [
    (crew: TestPerson) => setPassword(server.scope(), crew.id, hash),
    (crew: TestPerson) => disable(crew).then(() => disable(crew, false)),
  ]) {
    const crew = await server.addUser([])
    let interrupted: Promise<void> | undefined
    vi.mocked(insertSession).mockImplementationOnce(async (db, ...rest) => {
      interrupted = interrupt(crew)
      // Time for it to finish, if nothing made it wait.
      await db.execute('select pg_sleep(0.1)')
      await store(db, ...rest)
    })
    const { token } = (await signIn(crew.email)).body
    await interrupted

    expect(token).toBeTruthy()
    expect((await server.call('/me', { token })).status).toBe(401)
  }
})

test('no sign-in with the old password outlives a change of it', async () => {
  const crew = await server.addUser([])
  const [changed, ...signIns] = await Promise.all([
    changePassword(crew),
    ...Array.from({ length: 6 }, () => signIn(crew.email)),
  ])

  expect(changed.status).toBe(200)
  for (const { body } of signIns)
    expect((await server.call('/me', { token: body.token })).status).toBe(401)
  expect((await crew.get('/me')).status).toBe(200)
})

test('a change under way cannot undo a reset, or outlive its session', async () => {
  const [robbed, leaver] = [await server.addUser([]), await server.addUser([])]
  duringNextCheck(() => reset(robbed))
  expect((await changePassword(robbed)).status).toBe(400)
  expect((await signIn(robbed.email, 'from the office')).status).toBe(200)

  duringNextCheck(() => disable(leaver).then(() => disable(leaver, false)))
  expect((await changePassword(leaver)).status).toBe(401)
  expect((await signIn(leaver.email)).status).toBe(200)
})

test('no statement carries a token, so neither a table nor the write-ahead log can hold one', async () => {
  const query = vi.spyOn(pg.Client.prototype, 'query')
  const crew = await server.addUser([])
  await changePassword(crew)
  await crew.post('/auth/sign-out', {})
  const sent = JSON.stringify(query.mock.calls)
  query.mockRestore()

  expect(sent).toMatch(/insert into \W*session/)
  expect(sent).not.toContain(crew.token)
})
