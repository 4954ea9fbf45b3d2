import { spawnSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { hostname } from 'node:os'
import { join } from 'node:path'
import { expect, test } from 'vitest'

import { session } from '#/db/schema/accounts.ts'
import { photo } from '#/db/schema/photos.ts'
import { TEST_PASSWORD, serverForFile } from '#/testing/test-server.ts'
import { clearLeftovers } from './leftover-service.ts'

const server = serverForFile()
const daysFromNow = (days: number) => new Date(Date.now() + days * 86_400_000)
const clearAfter = (days: number) =>
  clearLeftovers({ ...server.scope(), now: daysFromNow(days) })

function addFile(name: string, daysOld = 0) {
  const path = join(server.company.dataFolder, name)
  fs.mkdirSync(join(path, '..'), { recursive: true })
  fs.writeFileSync(path, '')
  fs.utimesSync(path, daysFromNow(-daysOld), daysFromNow(-daysOld))
  return path
}

test('what killed commands and uploads left is cleared, and nothing in use', async () => {
  const ended = spawnSync('true').pid
  const left = [
    addFile(`.film-crew-${ended}@${hostname()}-abcdef`),
    addFile(`.film-crew-${process.pid}@elsewhere-abcdef`, 2),
    addFile('workbench-abcdef', 2),
    addFile('photos/old.jpg.1.tmp', 2),
  ]
  const kept = [
    addFile(`.film-crew-${process.pid}@${hostname()}-abcdef`),
    addFile(`.film-crew-${ended}@elsewhere-abcdef`),
    addFile('workbench-notes.txt', 2),
    addFile('photos/new.jpg.1.tmp'),
    addFile('photos/from-before-a-restore.jpg', 400),
  ]
  await clearAfter(0)
  expect([...left, ...kept].filter(fs.existsSync)).toEqual(kept)
})

test('expired sessions and unclaimed photos are cleared, and a late repeat still gets its first answer', async () => {
  const { db } = server.company
  const crew = await server.addUser(['hours'])
  const [opId, shoot] = [randomUUID(), await server.addShoot()]
  const day = {
    id: randomUUID(),
    shootId: shoot.id,
    startAt: '2020-01-01T08:00Z',
    endAt: '2020-01-01T18:00Z',
    mealMinutes: 0,
  }
  const first = await crew.op('workday.save', day, opId)
  await crew.op('workday.delete', { id: day.id })
  const photos = (['held', 'attached', 'shown'] as const).map((place) => ({
    id: randomUUID(),
    ownerType: 'vehicle' as const,
    ownerId: randomUUID(),
    place,
    userId: crew.id,
    takenAt: new Date(),
  }))
  await db.insert(photo).values(photos)
  const files = photos.flatMap(({ id }) => [
    addFile(`photos/${id}.jpg`),
    addFile(`photos/${id}.thumb.jpg`),
  ])
  const counts = async () => [await db.$count(session), await db.$count(photo)]

  await clearAfter(89)
  expect(await counts()).toEqual([1, 3])
  await clearAfter(3650)
  expect(await counts()).toEqual([0, 2])
  expect(files.filter(fs.existsSync)).toEqual(files.slice(2))

  const { token } = (
    await server.call('/auth/sign-in', {
      body: { email: crew.email, password: TEST_PASSWORD },
    })
  ).body
  const body = { opId, type: 'workday.save', payload: day }
  expect(await server.call('/ops', { token, body })).toMatchObject({
    status: 200,
    body: first.body,
  })
  const week = await server.call('/workdays?week=2020-W01', { token })
  expect(week.body.days).toEqual([])
})
