import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import sharp from 'sharp'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { shiftDate } from '@film-crew/domain/calendar'

import {
  runFilmCrew,
  scratchFolder,
  serveFilmCrew,
} from '#/testing/film-crew-process.ts'
import { signInOver } from '#/testing/http-person.ts'
import { createTestDatabase } from '#/testing/test-server.ts'

// On PostgreSQL, two processes share the database and the folder. The embedded database allows one,
// which then takes both sides of each race.

const folder = scratchFolder()
const vehicleId = randomUUID()
type Person = Awaited<ReturnType<typeof signInOver>>
let env: Record<string, string | undefined>
let servers: Awaited<ReturnType<typeof serveFilmCrew>>[]
let sides: [Person, Person]
const onBoth = <TResult>(ask: (side: Person) => Promise<TResult>) =>
  Promise.all(sides.map(ask))

async function importFile(kind: string, content: string) {
  fs.writeFileSync(join(folder, 'sheet.csv'), content)
  expect(
    await runFilmCrew(['import', kind, join(folder, 'sheet.csv')], env),
  ).toMatchObject({ code: 0 })
}

beforeAll(async () => {
  env = { FILM_CREW_DATA: folder, DATABASE_URL: await createTestDatabase() }
  servers = await Promise.all(
    (env.DATABASE_URL ? [env, env] : [env]).map((one) => serveFilmCrew(one)),
  )
  await importFile(
    'people',
    'email,name,permissions,password\nall@example.com,Sample,hours|fleet|warehouse,long enough\n',
  )
  await importFile('shoots', 'name\nFaro\n')
  const signInAt = (index: number) =>
    signInOver(servers.at(index)!.url, 'all@example.com', 'long enough')
  sides = [await signInAt(0), await signInAt(-1)]
  await sides[0].op('vehicle.save', {
    id: vehicleId,
    plate: '1 AAA',
    model: 'Transit',
    type: 'van',
  })
})
afterAll(async () => {
  await Promise.all(servers.map(({ stop }) => stop()))
  fs.rmSync(folder, { recursive: true })
})

test('ops sent to both sides at once are each applied once, with one answer', async () => {
  const days = Array.from({ length: 28 }, (_, index) =>
    shiftDate('2021-02-01', index),
  ).map((date) => ({
    id: randomUUID(),
    shootName: 'Faro',
    startAt: `${date}T08:00Z`,
    endAt: `${date}T18:00Z`,
    mealMinutes: 0,
  }))
  await Promise.all(
    days.map(async (day) => {
      const opId = randomUUID()
      const [one, other] = await onBoth((side) =>
        side.op('workday.save', day, opId),
      )
      expect(one!.status).toBe(200)
      expect(other).toEqual(one)
      expect(
        (await sides[1].get(`/workdays/${day.id}/revisions`)).body.revisions,
      ).toHaveLength(1)
    }),
  )
  const week = (await sides[0].get('/workdays?week=2021-W06')).body.days
  expect(week.map(({ turnaroundMinutes }: any) => turnaroundMinutes)).toEqual(
    Array(7).fill(14 * 60),
  )
})

test('of two bookings for one day, one on each side, exactly one stands', async () => {
  for (let day = 0; day < 10; day++) {
    const date = shiftDate('2099-01-01', day)
    const answers = await onBoth((side) =>
      side.op('booking.workshop', { id: randomUUID(), vehicleId, date }),
    )
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409])
  }
})

test('a photo sent to both sides at once is stored once, and both serve it', async () => {
  const id = randomUUID()
  const image = await sharp({
    create: { width: 900, height: 600, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer()
  const stored = { status: 200, body: { id } }
  expect(
    await onBoth((side) => side.upload(id, 'vehicle', vehicleId, image)),
  ).toEqual([stored, stored])
  expect(fs.readdirSync(join(folder, 'photos')).sort()).toEqual([
    `${id}.jpg`,
    `${id}.thumb.jpg`,
  ])
  for (const { body } of await onBoth((side) => side.get(`/photos/${id}`)))
    expect(await sharp(body).metadata()).toMatchObject({
      width: 900,
      height: 600,
    })
})

test('both sides find what a command has imported', async () => {
  const found = () =>
    onBoth(
      async (side) => (await side.get('/items?q=camara')).body.items.length,
    )
  expect(await found()).toEqual([0, 0])
  await importFile('items', 'code,name\nCAM-1,Cámara\n')
  expect(await found()).toEqual([1, 1])
})

test('past each limit, the refusal names it', async () => {
  const [person] = sides
  const report = (text: string) =>
    person.op('fault.create', {
      id: randomUUID(),
      targetType: 'vehicle',
      targetId: vehicleId,
      severity: 'low',
      text,
    })
  const upload = (image: Buffer) =>
    person.upload(randomUUID(), 'vehicle', vehicleId, image)
  const vast = await sharp({
    create: { width: 10_001, height: 10_000, channels: 3, background: 'white' },
  })
    .jpeg({ optimiseCoding: false })
    .toBuffer()
  const refusal = (status: unknown, limit: string) => ({
    status,
    body: { message: expect.stringContaining(limit) },
  })

  expect((await report('x'.repeat(4000))).status).toBe(200)
  expect(await report('x'.repeat(4001))).toMatchObject(
    refusal(400, '4,000 characters'),
  )
  expect(await report('x'.repeat(66_000))).toMatchObject(refusal(413, '64 KB'))
  expect(await upload(vast)).toMatchObject(refusal(413, '100 megapixels'))
  expect(await upload(Buffer.alloc(21 * 1024 * 1024))).toMatchObject(
    refusal(413, '20 MB'),
  )
})
