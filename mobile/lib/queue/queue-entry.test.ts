import fc from 'fast-check'
import { expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import { memoryDisk, openPhone } from '@/testing/queue-rig.ts'
import { describeEntry } from './queue-entry.ts'
// What phones hold from a release. Never edit it: a new format gets a file of its own.
import formatOne from './released/format-1.json'

const server = serverForFile()

const owner = { id: 'crew', token: '' }
const neverAnswers = () => new Promise<Response>(() => undefined)
const releasedDisk = () =>
  memoryDisk(
    new Map(
      Object.entries(formatOne).map(([key, entry]) => [
        key,
        JSON.stringify(entry),
      ]),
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

test('the days in it reach today’s server', async () => {
  await server.addShoot({ name: 'Faro Norte' })
  const crew = await server.addUser(['hours'])
  await (
    await openPhone(
      releasedDisk(),
      { ...owner, token: crew.token },
      server.fetch,
    )
  ).sendNow()
  expect((await crew.get('/workdays?week=2026-W19')).body.days).toMatchObject([
    { workedMinutes: 720, note: 'Lluvia, día corto' },
    { workedMinutes: 720, shootName: 'Faro Norte' },
  ])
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
