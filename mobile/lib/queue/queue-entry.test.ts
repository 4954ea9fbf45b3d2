import fc from 'fast-check'
import { expect, test } from 'vitest'

import { PERMISSIONS } from '@film-crew/domain/access'

import { photoForm } from '#/features/fleet/testing/test-fleet.ts'
import { addItem } from '#/features/warehouse/gear-service.ts'
import { serverForFile } from '#/testing/test-server.ts'
import { memoryDisk, openPhone } from '@/testing/queue-rig.ts'
import { describeEntry } from './queue-entry.ts'
// What phones hold from a release. Never edit it: a new format gets a file of its own.
import formatOne from './released/format-1.json'
import formatTwo from './released/format-2.json'

const server = serverForFile()

const owner = { id: 'crew', token: '' }
const neverAnswers = () => new Promise<Response>(() => undefined)
const releasedDisk = (queue: object = formatOne) =>
  memoryDisk(
    new Map(
      Object.entries(queue).map(([key, entry]) => [key, JSON.stringify(entry)]),
    ),
  )

test('a queue stored in format 1 opens whole and in order', async () => {
  const { entries, unreadable } = (
    await openPhone(releasedDisk(), owner, neverAnswers)
  ).contents.get()
  expect(unreadable).toEqual([])
  expect(entries).toMatchObject(
    Object.values(formatOne).map((entry) => ({ ...entry, format: 2 })),
  )
  expect(entries.slice(0, 5).map(({ state }) => state)).toEqual([
    'waiting',
    'waiting',
    'failed',
    'waiting',
    'waiting',
  ])
})

test('a queue stored in format 2 opens whole and in order', async () => {
  const { entries, unreadable } = (
    await openPhone(releasedDisk(formatTwo), owner, neverAnswers)
  ).contents.get()
  expect(unreadable).toEqual([])
  expect(entries).toMatchObject(Object.values(formatTwo))
  expect(entries.slice(0, 4).map(({ state }) => state)).toEqual([
    'failed',
    'failed',
    'held',
    'waiting',
  ])
})

test('every entry of format 1 reaches today’s server', async () => {
  const crew = await server.addUser([...PERMISSIONS])
  await crew.op('shoot.save', {
    id: '50c91ef2-c394-4529-9849-0416fcf743af',
    name: 'Faro Norte',
    standardDayHours: 10,
    minTurnaroundHours: 12,
  })
  const itemId = 'd66c32db-4a6a-43a5-8982-05f0e42d6513'
  await addItem(server.scope(), { id: itemId, name: 'Tripod', code: 'TRI-1' })
  const disk = releasedDisk()
  const phone = await openPhone(
    disk,
    { ...owner, token: crew.token },
    server.fetch,
    {
      uploadPhoto: async ({ id, ownerType, ownerId }) => {
        const fields = { id, ownerType, ownerId, forEntry: 'true' }
        await crew.post('/photos', await photoForm(fields))
      },
    },
  )
  await phone.sendNow()
  expect([...disk.files.values()]).toEqual([])
  expect((await crew.get('/workdays?week=2026-W19')).body.days).toMatchObject([
    { workedMinutes: 720, note: 'Lluvia, día corto' },
    { workedMinutes: 720, shootName: 'Faro Norte' },
  ])
  expect((await crew.get(`/items/${itemId}`)).body.item.weightKg).toBe(4.5)
})

test('a damaged entry is shown and kept, and costs no other', async () => {
  const stored = [...releasedDisk().files]
  const damage = fc.record({
    entry: fc.constantFrom(...stored),
    at: fc.nat(700),
    cut: fc.nat(40),
    put: fc.oneof(fc.string(), fc.json()),
  })
  await fc.assert(
    fc.asyncProperty(damage, async ({ entry: [key, text], at, cut, put }) => {
      const disk = releasedDisk()
      const damaged = text.slice(0, at) + put + text.slice(at + cut)
      disk.files.set(key, damaged)
      const { entries, unreadable } = (
        await openPhone(disk, owner, neverAnswers)
      ).contents.get()

      expect(entries.map(describeEntry).length + unreadable.length).toBe(
        stored.length,
      )
      expect(unreadable.map((entry) => entry.text)).toEqual(
        unreadable.length > 0 ? [damaged] : [],
      )
      expect(disk.files.get(key)).toBe(damaged)
    }),
    { seed: 20270106, numRuns: 500 },
  )
})

test('an entry from a later release is kept unread, not guessed at', async () => {
  const [[key, entry]] = Object.entries(formatOne) as unknown as [
    [string, object],
  ]
  const disk = memoryDisk(
    new Map([[key, JSON.stringify({ ...entry, format: 3 })]]),
  )
  expect(
    (await openPhone(disk, owner, neverAnswers)).contents.get(),
  ).toMatchObject({ entries: [], unreadable: [{}] })
})
