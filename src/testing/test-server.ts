import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'
import { pino } from 'pino'
import { afterAll, beforeAll } from 'vitest'

import type { Permission } from '@film-crew/domain/access'

import { createApp } from '#/app.ts'
import {
  addPerson,
  hashNewPassword,
} from '#/features/accounts/person-service.ts'
import { startSession } from '#/features/accounts/session-service.ts'
import { saveShoot } from '#/features/shoots/shoot-service.ts'
import { openCompany, scopeOf } from '#/lib/company.ts'

export const TEST_PASSWORD = 'a test password'
const testPasswordHash = hashNewPassword(TEST_PASSWORD)

/** With TEST_DATABASE_URL, a new database on that PostgreSQL; else undefined, for the embedded one. */
export async function createTestDatabase() {
  const adminUrl = process.env.TEST_DATABASE_URL
  if (!adminUrl) return undefined
  const name = `test_${randomUUID().replaceAll('-', '')}`
  const admin = new pg.Client(adminUrl)
  await admin.connect()
  await admin.query(`create database ${name}`)
  await admin.end()
  return Object.assign(new URL(adminUrl), { pathname: name }).href
}

/** The real server, on an in-memory database, called without a port. */
export async function startTestServer() {
  const dataFolder = await mkdtemp(join(tmpdir(), 'film-crew-test-'))
  let frozenAt: Date | undefined
  const company = await openCompany({
    dataFolder,
    databaseUrl: await createTestDatabase(),
    inMemory: true,
    timeZone: 'Europe/Madrid',
    clock: () => frozenAt ?? new Date(),
  })
  const app = createApp(company, {
    log: pino({ level: 'error' }),
    proxyCount: 0,
  })
  const fetch = async (url: string, init?: RequestInit) =>
    app.request(url, init)

  async function call(
    path: string,
    { token, body }: { token?: string; body?: unknown } = {},
  ) {
    const response = await fetch(path, {
      method: body === undefined ? 'GET' : 'POST',
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      body:
        body === undefined || body instanceof FormData
          ? body
          : JSON.stringify(body),
    })
    const isJson = response.headers.get('Content-Type')?.includes('json')
    const reply: any = isJson
      ? await response.json()
      : Buffer.from(await response.arrayBuffer())
    return { status: response.status, headers: response.headers, body: reply }
  }

  /** Adds a person and signs them in. */
  async function addUser(permissions: Permission[], name = 'Test Person') {
    const email = `${randomUUID()}@example.com`
    const { id } = await addPerson(
      scopeOf(company),
      { email, name, permissions },
      await testPasswordHash,
    )
    const { token } = await startSession(scopeOf(company), id)
    return {
      id,
      email,
      token,
      get: (path: string) => call(path, { token }),
      post: (path: string, body: unknown) => call(path, { token, body }),
      op: (type: string, payload: unknown, opId: string = randomUUID()) =>
        call('/ops', { token, body: { opId, type, payload } }),
    }
  }

  return {
    app,
    company,
    fetch,
    call,
    addUser,
    scope: () => scopeOf(company),
    addShoot: (details: Partial<Parameters<typeof saveShoot>[1]> = {}) =>
      saveShoot(scopeOf(company), {
        name: `Shoot ${randomUUID()}`,
        ...details,
      }),
    /** Sessions last 90 days by this clock, so set it before adding users. */
    setClock: (instant?: string) => {
      frozenAt = instant ? new Date(instant) : undefined
    },
    stop: async () => {
      await company.close()
      await rm(dataFolder, { recursive: true, force: true })
    },
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>
export type TestPerson = Awaited<ReturnType<TestServer['addUser']>>

/** One server for a test file; its members are there once the tests begin. */
export function serverForFile(): TestServer {
  const server = {} as TestServer
  beforeAll(async () => void Object.assign(server, await startTestServer()))
  afterAll(() => server.stop())
  return server
}
