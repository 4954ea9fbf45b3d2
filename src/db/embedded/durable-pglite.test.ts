import fs from 'node:fs'
import { join } from 'node:path'
import { afterAll, expect, test, vi } from 'vitest'

import { connectDatabase } from '#/db/database.ts'
import {
  runFilmCrew,
  scratchFolder,
  serveFilmCrew,
} from '#/testing/film-crew-process.ts'

const env = { FILM_CREW_DATA: scratchFolder() }
afterAll(() => fs.rmSync(env.FILM_CREW_DATA, { recursive: true }))

test('a server that cannot write its log acknowledges nothing, stops, and recovers at the next start', async () => {
  const [diskIsFull, preload] = ['full', 'preload.cjs'].map((name) =>
    join(env.FILM_CREW_DATA, name),
  )
  fs.writeFileSync(
    preload!,
    `const fs = require('node:fs'), sync = fs.fsyncSync
    fs.fsyncSync = (file) => {
      if (fs.existsSync(${JSON.stringify(diskIsFull)})) throw Object.assign(new Error(), { code: 'ENOSPC' })
      sync(file)
    }`,
  )
  const server = await serveFilmCrew({
    ...env,
    NODE_OPTIONS: `--require ${preload}`,
  })
  try {
    await runFilmCrew(['shoot', 'add', 'Kept'], env)
    fs.writeFileSync(diskIsFull!, '')
    expect((await runFilmCrew(['shoot', 'add', 'Refused'], env)).code).toBe(1)
    await expect(fetch(`${server.url}/health`)).rejects.toThrow()
  } finally {
    await server.stop('SIGKILL')
  }
  expect((await runFilmCrew(['shoot', 'list'], env)).stdout).toContain('Kept')
})

test('root does not open another account’s database', async () => {
  const dataFolder = join(env.FILM_CREW_DATA, 'theirs')
  fs.mkdirSync(join(dataFolder, 'database'), { recursive: true })
  if (process.getuid!() === 0) fs.chownSync(join(dataFolder, 'database'), 1, 1)
  const asRoot = vi.spyOn(process, 'getuid').mockReturnValue(0)
  await expect(connectDatabase({ dataFolder })).rejects.toThrow('not as root')
  asRoot.mockRestore()
})

test('a damaged database is named, with the way out', async () => {
  fs.writeFileSync(
    join(env.FILM_CREW_DATA, 'database/global/pg_control'),
    Buffer.alloc(8192, 7),
  )
  const { code, stderr } = await runFilmCrew(['shoot', 'list'], env)
  expect(code).toBe(1)
  expect(stderr).toContain(`The database in ${env.FILM_CREW_DATA}`)
  expect(stderr).toContain('restore a backup')
})
