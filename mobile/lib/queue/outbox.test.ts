import { expect, test, vi } from 'vitest'

import { TEST_PASSWORD, serverForFile } from '#/testing/test-server.ts'
import {
  dayEntry,
  memoryDisk,
  noSignal,
  openPhone,
} from '@/testing/queue-rig.ts'
import type { TestPerson } from '#/testing/test-server.ts'
import { retryDelayMs } from './queue-sender.ts'
import type { Outbox } from './outbox.ts'

const server = serverForFile()

const statesOf = (phone: Outbox) =>
  phone.contents
    .get()
    .entries.map(({ state }) => state)
    .filter((state) => state !== 'sent')
const daysOf = async (crew: TestPerson) =>
  (await crew.get('/workdays?week=2026-W19')).body.days

async function setUp() {
  return {
    crew: await server.addUser(['hours']),
    shoot: { shootId: (await server.addShoot()).id },
    disk: memoryDisk(),
  }
}

test('saved offline, killed, opened and reconnected, a day arrives once', async () => {
  const { crew, shoot, disk } = await setUp()
  const offline = await openPhone(disk, crew, noSignal)
  await offline.add(dayEntry(0, shoot))
  await offline.sendNow()
  expect(offline.contents.get().entries).toMatchObject([
    { state: 'waiting', lastError: 'No connection' },
  ])
  offline.close()

  await (await openPhone(disk, crew, server.fetch)).sendNow()
  expect(await daysOf(crew)).toHaveLength(1)
  expect(disk.files.size).toBe(0)
})

test('after a lost reply the timer sends again, for one day and one revision', async () => {
  const { crew, shoot, disk } = await setUp()
  const fetch = vi
    .fn(server.fetch)
    .mockImplementationOnce((...request) =>
      server.fetch(...request).then(noSignal),
    )
  const day = dayEntry(0, shoot)
  await (await openPhone(disk, crew, fetch)).add(day)

  await vi.waitUntil(() => disk.files.size === 0, { timeout: 20_000 })
  expect(fetch).toHaveBeenCalledTimes(2)
  expect(
    (await crew.get(`/workdays/${day.payload.id}/revisions`)).body.revisions,
  ).toHaveLength(1)
})

test('three entries outlast an expired session, and arrive in order', async () => {
  const { crew, shoot, disk } = await setUp()
  await crew.post('/auth/sign-out', {})
  const fetch = vi.fn(server.fetch)
  const expired = await openPhone(disk, crew, fetch)
  for (const day of [
    dayEntry(0, shoot),
    dayEntry(1, { sameShootAsLast: true }),
    dayEntry(2, { sameShootAsLast: true }),
  ])
    await expired.add(day)
  await expired.sendNow()
  await expired.sendNow()
  expect([statesOf(expired), fetch.mock.calls.length]).toEqual([
    ['waiting', 'waiting', 'waiting'],
    1,
  ])
  expired.close()

  const { token } = (
    await server.call('/auth/sign-in', {
      body: { email: crew.email, password: TEST_PASSWORD },
    })
  ).body
  await (await openPhone(disk, { ...crew, token }, server.fetch)).sendNow()
  expect(
    (await server.call('/workdays?week=2026-W19', { token })).body.days,
  ).toMatchObject([shoot, shoot, shoot])
})

test('another user, or another company, neither sends nor sees an entry', async () => {
  const { crew, shoot, disk } = await setUp()
  const first = await openPhone(disk, crew, noSignal)
  await first.add(dayEntry(0, shoot))
  first.close()

  const fetch = vi.fn(server.fetch)
  const otherCompany = { owner: { installationId: 'other', userId: crew.id } }
  for (const phone of [
    await openPhone(disk, await server.addUser(['hours']), fetch),
    await openPhone(disk, crew, fetch, otherCompany),
  ]) {
    await phone.sendNow()
    expect(statesOf(phone)).toEqual([])
  }
  expect(fetch).not.toHaveBeenCalled()
  await (await openPhone(disk, crew, fetch)).sendNow()
  expect(await daysOf(crew)).toHaveLength(1)
})

test('a refusal holds what leans on it, lets the rest go, and its retry keeps its place', async () => {
  const { crew, shoot, disk } = await setUp()
  const phone = await openPhone(disk, crew, server.fetch)
  const mistyped = dayEntry(0, { shootName: 'No such shoot' })
  for (const day of [
    mistyped,
    dayEntry(1, { sameShootAsLast: true }),
    dayEntry(4, shoot),
  ])
    await phone.add(day)
  await phone.sendNow()
  expect(statesOf(phone)).toEqual(['failed', 'held'])
  expect(await daysOf(crew)).toHaveLength(1)

  const failed = phone.contents
    .get()
    .entries.find(({ state }) => state === 'failed')!
  expect(failed.failure?.message).toContain('No such shoot')
  await phone.add(dayEntry(0, shoot, { id: mistyped.payload.id }), failed.slot)
  await phone.sendNow()
  expect(await daysOf(crew)).toMatchObject([shoot, shoot, shoot])
  expect(disk.files.size).toBe(0)
})

const ours = { 'Film-Crew-Installation': 'company' }
test.each([
  ['a Wi-Fi login page', () => new Response('<html>Log in</html>')],
  ['a proxy’s 413', () => new Response('Too large', { status: 413 })],
  [
    'a gateway’s JSON 403',
    () => Response.json({ code: 'forbidden', message: 'No' }, { status: 403 }),
  ],
  ['a proxy’s 401', () => new Response('', { status: 401 })],
  [
    'our 429',
    () =>
      Response.json(
        { code: 'busy', message: 'Busy' },
        { status: 429, headers: ours },
      ),
  ],
  [
    'our 500',
    () =>
      Response.json(
        { code: 'server_error', message: 'Oops' },
        { status: 500, headers: ours },
      ),
  ],
  ['a reply cut short', () => new Response('{"opId":', { headers: ours })],
  [
    'another op’s receipt',
    () => Response.json({ opId: 'other', result: null }, { headers: ours }),
  ],
])('%s leaves the entry queued', async (_name, reply) => {
  const { crew, shoot, disk } = await setUp()
  const fetch = vi.fn(async () => reply())
  const phone = await openPhone(disk, crew, fetch)
  await phone.add(dayEntry(0, shoot))
  await phone.sendNow()
  expect(statesOf(phone)).toEqual(['waiting'])

  fetch.mockImplementation(server.fetch as never)
  await phone.sendNow()
  expect(await daysOf(crew)).toHaveLength(1)
})

test('a stuck entry can be set aside so that the next goes, and photos go once and are deleted with their entry', async () => {
  const { crew, shoot, disk } = await setUp()
  const photos = ['one', 'two'].map((id) => ({
    id,
    ownerType: 'vehicle',
    ownerId: 'van',
  }))
  const uploadPhoto = vi.fn(async ({ id }) =>
    id === 'two' ? noSignal() : undefined,
  )
  const deletePhoto = vi.fn(async () => undefined)
  const phone = await openPhone(disk, crew, server.fetch, {
    uploadPhoto,
    deletePhoto,
  })
  await phone.add({ ...dayEntry(0, shoot), photos })
  await phone.add(dayEntry(1, shoot))
  await phone.sendNow()
  await phone.sendNow()
  expect(await daysOf(crew)).toEqual([])
  expect(
    uploadPhoto.mock.calls.filter(([{ id }]) => id === 'one'),
  ).toHaveLength(1)

  const [stuck] = phone.contents.get().entries
  await phone.setAside(stuck!)
  await phone.sendNow()
  expect([
    statesOf(phone),
    (await daysOf(crew)).length,
    deletePhoto.mock.calls,
  ]).toEqual([['failed'], 1, []])
  await phone.discard(stuck!)
  expect([disk.files.size, deletePhoto.mock.calls]).toEqual([
    0,
    [['one'], ['two']],
  ])
})

test('an entry that the disk refuses is neither shown nor sent', async () => {
  const { crew, shoot, disk } = await setUp()
  const phone = await openPhone(
    { ...disk, setItem: () => Promise.reject(new Error('Disk full')) },
    crew,
    server.fetch,
  )
  await expect(phone.add(dayEntry(0, shoot))).rejects.toThrow('Disk full')
  await phone.sendNow()
  expect([statesOf(phone), await daysOf(crew)]).toEqual([[], []])
})

test('the delay grows to a minute, with jitter', () => {
  expect([
    retryDelayMs(1, 0),
    retryDelayMs(1, 1),
    retryDelayMs(4, 1),
    retryDelayMs(5000, 0),
    retryDelayMs(5000, 1),
  ]).toEqual([1000, 2000, 16_000, 30_000, 60_000])
})

test('a second tab can’t discard an entry that the first has mended', async () => {
  const { crew, shoot, disk } = await setUp()
  const firstTab = await openPhone(disk, crew, noSignal)
  await firstTab.add(dayEntry(0, shoot))
  await firstTab.setAside(firstTab.contents.get().entries[0]!)
  const secondTab = await openPhone(disk, crew, server.fetch)
  const [stale] = secondTab.contents.get().entries
  await firstTab.add(dayEntry(0, shoot, { mealMinutes: 45 }), stale!.slot)
  firstTab.close()

  await secondTab.discard(stale!)
  await secondTab.sendNow()
  expect(await daysOf(crew)).toMatchObject([{ mealMinutes: 45 }])
})
