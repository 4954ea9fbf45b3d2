import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import { afterAll, expect, test, vi } from 'vitest'

import { createApiClient } from '@film-crew/api-client'
import { shiftDate } from '@film-crew/domain/calendar'

import { connectDatabase } from '#/db/database.ts'
import {
  runFilmCrew,
  scratchFolder,
  serveFilmCrew,
} from '#/testing/film-crew-process.ts'

const scratch = scratchFolder()
afterAll(() => fs.rmSync(scratch, { recursive: true }))

test('a commit is synced to disk before it is acknowledged', async () => {
  const { db, close } = await connectDatabase({
    dataFolder: join(scratch, 'sync'),
  })
  await db.execute(sql`create table marks (mark int)`)
  const wal = join(scratch, 'sync/database/pg_wal')
  const walInodes = fs
    .readdirSync(wal)
    .map((name) => fs.statSync(join(wal, name)).ino)
  const fsync = fs.fsyncSync
  const synced: number[] = []
  const watch = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    synced.push(fs.fstatSync(descriptor).ino)
    fsync(descriptor)
  })
  for (const mark of [1, 2, 3]) {
    await db.execute(sql`insert into marks values (${mark})`)
    expect(synced.filter((inode) => walInodes.includes(inode))).toHaveLength(
      mark,
    )
  }
  watch.mockRestore()
  await close()
})

test('a client that leaves in mid-transaction changes nothing and blocks nobody', async () => {
  const dataFolder = join(scratch, 'a-long-folder-name-'.repeat(8))
  const owner = await connectDatabase({ dataFolder, inMemory: true })
  const guest = await connectDatabase({ dataFolder })
  await owner.db.execute(sql`create table marks (mark int primary key)`)
  const client = await guest.pool.connect()
  await client.query('begin; insert into marks values (1)')
  const waiting = owner.pool.query('select * from marks')
  client.release(true)

  expect((await waiting).rows).toEqual([])
  await expect(
    guest.pool.query('insert into marks values ($1), ($1)', [2]),
  ).rejects.toMatchObject({ code: '23505' })
  expect(
    (
      await guest.pool.query('select length($1::text) as size', [
        'x'.repeat(3e6),
      ])
    ).rows,
  ).toEqual([{ size: 3e6 }])
  expect(fs.statSync(join(dataFolder, 'run')).mode & 0o777).toBe(0o700)
  await guest.close()
  await owner.close()
})

test('commands started together on a new folder lose nothing', async () => {
  const env = { FILM_CREW_DATA: join(scratch, 'together') }
  const runs = await Promise.all(
    ['A', 'B', 'C', 'D'].map((name) =>
      runFilmCrew(['shoot', 'add', name], env),
    ),
  )
  expect(runs.map(({ code }) => code)).toEqual([0, 0, 0, 0])
  expect(
    (await runFilmCrew(['shoot', 'list'], env)).stdout.match(/^\w/gm),
  ).toEqual(['A', 'B', 'C', 'D'])
})

test('a server killed in mid-write starts again with every acknowledged day', async () => {
  const env = { FILM_CREW_DATA: join(scratch, 'killed') }
  let server = await serveFilmCrew(env)
  await runFilmCrew(
    ['person', 'add', 'crew@example.com', '--name', 'Crew', '--password-stdin'],
    env,
    'long enough\n',
  )
  await runFilmCrew(['shoot', 'add', 'Faro'], env)
  const { token } = await createApiClient({ baseUrl: server.url }).signIn({
    email: 'crew@example.com',
    password: 'long enough',
  })

  const acknowledged: string[] = []
  let daysSent = 0
  async function saveUntilDown(baseUrl: string) {
    const api = createApiClient({ baseUrl, token })
    while (daysSent < 3000) {
      const [id, date] = [randomUUID(), shiftDate('2015-01-01', daysSent++)]
      const payload = {
        id,
        shootName: 'Faro',
        startAt: `${date}T08:00Z`,
        endAt: `${date}T18:00Z`,
        mealMinutes: 0,
      }
      await api.sendOp({ opId: randomUUID(), type: 'workday.save', payload })
      acknowledged.push(id)
    }
  }
  for (const round of [1, 2]) {
    const writers = Promise.allSettled(
      [1, 2, 3, 4].map(() => saveUntilDown(server.url)),
    )
    await vi.waitUntil(() => acknowledged.length > round * 40, {
      timeout: 30_000,
      interval: 5,
    })
    await server.stop('SIGKILL')
    await writers
    server = await serveFilmCrew(env)
  }

  const api = createApiClient({ baseUrl: server.url, token })
  for (const id of acknowledged)
    expect((await api.read('workday', { id })).day.id).toBe(id)
  await expect(serveFilmCrew(env)).rejects.toThrow(
    'Another film-crew process is using',
  )
  await server.stop()
})

test('a server waits for a long command to finish with the database', async () => {
  const options = { dataFolder: join(scratch, 'waited'), inMemory: true }
  const command = await connectDatabase(options)
  const said = vi.spyOn(console, 'error').mockReturnValue()
  const starting = connectDatabase({ ...options, isServer: true })
  await vi.waitUntil(() => said.mock.calls.length > 0, { timeout: 30_000 })
  vi.setSystemTime(Date.now() + 60_000)
  await new Promise((resume) => setTimeout(resume, 600))
  vi.useRealTimers()
  await command.close()
  const server = await starting
  expect(server.isBorrowed).toBe(false)
  expect(said.mock.calls).toEqual([[expect.stringContaining('Waiting for')]])
  said.mockRestore()
  await server.close()
})
