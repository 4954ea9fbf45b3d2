import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import sharp from 'sharp'
import * as tar from 'tar'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'

import { shiftDate } from '@film-crew/domain/calendar'

import { connectDatabase } from '#/db/database.ts'
import {
  runFilmCrew,
  scratchFolder,
  serveFilmCrew,
} from '#/testing/film-crew-process.ts'
import { signInOver } from '#/testing/http-person.ts'
import { storedCompany } from '#/testing/stored-company.ts'
import { createTestDatabase } from '#/testing/test-server.ts'
import { restoreBackup } from './restore-service.ts'

const scratch = scratchFolder()
const backup = join(scratch, 'company.tar.gz')
// The source is always embedded, so that on PostgreSQL these tests are the move to it.
const source = { FILM_CREW_DATA: join(scratch, 'sample-company') }
let server: Awaited<ReturnType<typeof serveFilmCrew>>
let producer: Awaited<ReturnType<typeof signInOver>>
let saved: Awaited<ReturnType<typeof storedCompany>>
let photoId: string

const newTarget = async () => ({
  FILM_CREW_DATA: join(scratch, randomUUID()),
  DATABASE_URL: await createTestDatabase(),
})
const dayOn = (date: string, note = '') => ({
  id: randomUUID(),
  shootName: 'Faro Norte',
  startAt: `${date}T08:00+01:00`,
  endAt: `${date}T18:00+01:00`,
  mealMinutes: 30,
  note,
  reason: 'The sample’s old dates are closed',
})

/** The backup with its files changed. */
function altered(change: (folder: string) => void) {
  const cwd = fs.mkdtempSync(join(scratch, 'altered-'))
  tar.extract({ file: backup, cwd, sync: true })
  change(cwd)
  tar.create(
    { file: `${cwd}.tar.gz`, cwd, sync: true, gzip: true },
    fs.readdirSync(cwd),
  )
  return `${cwd}.tar.gz`
}
const rewritten = (name: string, change: (text: string) => string) =>
  altered((folder) =>
    fs.writeFileSync(
      join(folder, name),
      change(fs.readFileSync(join(folder, name), 'utf8')),
    ),
  )

beforeAll(async () => {
  server = await serveFilmCrew({ FILM_CREW_DATA: scratch }, ['--demo'])
  producer = await signInOver(
    server.url,
    'all@example.com',
    /all@example.com\s+(\S+)/.exec(server.banner)![1]!,
  )
  await producer.op(
    'workday.save',
    dayOn('2020-01-01', 'Tab\t"quote" \\u0000 \\N 🎬\nline\u2028end'),
  )
  photoId = randomUUID()
  const image = await sharp({
    create: { width: 40, height: 30, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer()
  await producer.upload(
    photoId,
    'vehicle',
    (await producer.get('/vehicles')).body.vehicles[0].id,
    image,
  )
  expect(await runFilmCrew(['backup', backup], source)).toMatchObject({
    code: 0,
    stderr: '',
  })
  saved = await storedCompany(source)
})
afterAll(async () => {
  await server.stop()
  fs.rmSync(scratch, { recursive: true })
})

test('a backup made while serving restores whole, and so does a backup of that', async () => {
  expect(saved.photos).toHaveProperty([`${photoId}.jpg`])
  const fine = saved.tables.vehicle_event!.find(({ topic }) => topic === 'fine')
  expect(saved.photos).toHaveProperty([`${fine.happening.photoIds[0]}.pdf`])
  expect(fs.statSync(backup).mode & 0o777).toBe(0o600)
  const target = await newTarget()
  expect((await runFilmCrew(['restore', backup], target)).stdout).toMatch(
    /Restored \d+ people.*\nThe backup was made on \w+day.*\nLater account changes are undone/,
  )
  expect(await storedCompany(target)).toEqual(saved)
  const lastBackupIn = (folder: string) =>
    fs.readFileSync(join(folder, 'last-backup.json'), 'utf8')
  expect(lastBackupIn(target.FILM_CREW_DATA)).toBe(
    lastBackupIn(source.FILM_CREW_DATA),
  )

  const [again, embedded] = [
    join(scratch, 'again.tar.gz'),
    { FILM_CREW_DATA: join(scratch, 'back') },
  ]
  await runFilmCrew(['backup', again], target)
  await runFilmCrew(['restore', again], embedded)
  expect(await storedCompany(embedded)).toEqual(saved)
  expect(fs.readdirSync(embedded.FILM_CREW_DATA).sort()).toEqual([
    'database',
    'database.json',
    'last-backup.json',
    'photos',
    'run',
  ])
})

test('an empty running server takes a restore: the same installation, nobody signed in, and ready for writes', async () => {
  const target = await newTarget()
  const restored = await serveFilmCrew(target)
  try {
    expect((await runFilmCrew(['restore', backup], target)).code).toBe(0)
    const stale = await fetch(`${restored.url}/me`, {
      headers: { Authorization: `Bearer ${producer.token}` },
    })
    expect(stale.status).toBe(401)
    const person = await signInOver(
      restored.url,
      'all@example.com',
      producer.password,
    )
    expect((await person.get('/health')).body).toEqual(
      (await producer.get('/health')).body,
    )
    expect((await person.op('workday.save', dayOn('2020-01-02'))).status).toBe(
      200,
    )
    expect((await person.get(`/photos/${photoId}`)).status).toBe(200)
  } finally {
    await restored.stop()
  }
})

test('restore refuses a target that holds data', async () => {
  const target = await newTarget()
  await runFilmCrew(['shoot', 'add', 'Mine'], target)
  const before = await storedCompany(target)
  expect(await runFilmCrew(['restore', backup], target)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already holds data'),
  })
  expect(await storedCompany(target)).toEqual(before)
})

test('a damaged or later backup is refused and leaves nothing behind', async () => {
  const bytes = fs.readFileSync(backup)
  const savedAs = (content: Buffer) => {
    const path = join(scratch, randomUUID())
    fs.writeFileSync(path, content)
    return path
  }
  const target = await newTarget()
  const options = {
    dataFolder: target.FILM_CREW_DATA,
    databaseUrl: target.DATABASE_URL,
  }
  // Kept open, so that the embedded database starts once.
  const { close } = await connectDatabase(options)
  onTestFinished(close)
  for (const [file, message] of [
    [savedAs(bytes.subarray(0, -200)), 'not a whole'],
    [
      savedAs(
        Buffer.from(bytes).fill(7, bytes.length - 900, bytes.length - 899),
      ),
      'not a whole',
    ],
    [savedAs(Buffer.from('email,name\n')), 'not a whole'],
    [
      altered((folder) => fs.rmSync(join(folder, `photos/${photoId}.jpg`))),
      'photos are missing',
    ],
    [
      rewritten('tables/workday.jsonl', (text) => text.replace(/.*\n/, '')),
      'part of workday',
    ],
    [
      rewritten('tables/person.jsonl', (text) =>
        text.replace(producer.id, randomUUID()),
      ),
      'foreign key',
    ],
    [
      rewritten('manifest.json', (text) =>
        text.replace('"format":1', '"format":99'),
      ),
      'later release',
    ],
    [
      rewritten('manifest.json', (text) =>
        text.replace('"migration":', '"migration":9'),
      ),
      'later release',
    ],
  ] as const) {
    await expect(restoreBackup(options, file)).rejects.toThrow(message)
  }
  expect(await storedCompany(target)).toEqual({
    tables: {},
    structure: [],
    photos: {},
  })
})

test('a backup among writes is of one instant, with every day that was acknowledged before it', async () => {
  const acknowledged: string[] = []
  const writing = { on: true }
  const writer = (async () => {
    for (let day = 0; writing.on && day < 3000; day++) {
      const payload = dayOn(shiftDate('2005-01-01', day))
      if ((await producer.op('workday.save', payload)).status === 200)
        acknowledged.push(payload.id)
    }
  })()
  await expect
    .poll(() => acknowledged.length, { timeout: 30_000 })
    .toBeGreaterThan(5)
  const before = [...acknowledged]
  const busy = join(scratch, 'busy.tar.gz')
  await runFilmCrew(['backup', busy], source)
  writing.on = false
  await writer

  const target = await newTarget()
  await runFilmCrew(['restore', busy], target)
  const { tables } = await storedCompany(target)
  const gained = (name: string) =>
    tables[name]!.length - saved.tables[name]!.length
  expect(tables.workday!.map(({ id }) => id)).toEqual(
    expect.arrayContaining(before),
  )
  expect([gained('workday_revision'), gained('processed_op')]).toEqual([
    gained('workday'),
    gained('workday'),
  ])
})

test('a backup says so when photos are missing, and refuses a folder with no database', async () => {
  for (const size of ['', '.thumb'])
    fs.rmSync(join(source.FILM_CREW_DATA, `photos/${photoId}${size}.jpg`))
  const file = join(scratch, 'nightly.tar.gz')
  fs.writeFileSync(file, 'the last good one')
  expect(await runFilmCrew(['backup', file], source)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('lacks 1 photo'),
  })
  expect(fs.readFileSync(file, 'utf8')).toBe('the last good one')
  expect(
    await runFilmCrew(['restore', `${file}.incomplete`], await newTarget()),
  ).toMatchObject({
    code: 0,
    stderr: expect.stringContaining('without 1 photo'),
  })
  expect(
    (
      await runFilmCrew(['backup', file], {
        FILM_CREW_DATA: join(scratch, 'typo'),
      })
    ).stderr,
  ).toContain('no database')
})
