import { randomUUID } from 'node:crypto'
import { expect, test, vi } from 'vitest'

import { DAY_RECORD, dayValuesOf } from '@film-crew/domain/hours/day-record'
import { baseOf } from '@film-crew/domain/corrections'

import { addVan, flatImage } from '#/features/fleet/testing/test-fleet.ts'
import { serverForFile } from '#/testing/test-server.ts'
import { dayEntry, phoneWithSignal } from '@/testing/queue-rig.ts'
import { settleEntry } from './clash-form.ts'
import { explainDiscard, explainUnsent } from './entry-texts.ts'
import { canRetryAsItIs } from './queue-entry.ts'

const server = serverForFile()

const SAME = { sameShootAsLast: true } as const
const TYPO = { shootName: 'Mistyped' }

async function setUp(more = {}) {
  const user = await server.addUser(['hours', 'fleet', 'tech'])
  return {
    user,
    phone: await phoneWithSignal(user, server.fetch, more),
    shoot: { shootId: (await server.addShoot()).id },
    days: async () => (await user.get('/workdays?week=2026-W19')).body.days,
  }
}

const op = (type: string, payload: object) => ({ type, payload })
const hoursAgo = (hours: number) =>
  new Date(Date.now() - hours * 3_600_000).toISOString()
const correction = ({ payload }: ReturnType<typeof dayEntry>, more: object) =>
  op('workday.save', {
    ...payload,
    ...more,
    base: baseOf(DAY_RECORD, dayValuesOf(payload)),
  })
const deletion = ({ payload }: ReturnType<typeof dayEntry>) =>
  op('workday.delete', {
    id: payload.id,
    base: baseOf(DAY_RECORD, dayValuesOf(payload)),
  })

test('a refused take holds its own return, and no later trip', async () => {
  const { user, phone } = await setUp()
  const colleague = await server.addUser(['fleet'])
  const van = await addVan(user)
  const step = (type: string, km: number, ago: number) =>
    op(`vehicle.${type}`, { vehicleId: van.id, km, at: hoursAgo(ago) })
  await van.op('vehicle.take', { km: 10, at: hoursAgo(9) }, colleague)
  expect(await phone.enter(step('take', 10, 8), step('return', 20, 7))).toEqual(
    ['failed', 'held'],
  )

  await van.op('vehicle.return', { km: 30, at: hoursAgo(6) }, colleague)
  await phone.enter(step('take', 30, 5))
  expect((await van.record()).vehicle.currentDriverId).toBe(user.id)
  expect(phone.blockerFor(step('return', 40, 4) as never)).toBeUndefined()
  expect(await phone.enter(step('return', 40, 4))).toEqual(['failed', 'held'])
  expect((await van.record()).vehicle.status).toBe('available')

  const [take, held] = phone.unsent()
  expect(explainUnsent(held!, phone.unsent())).toBe(
    'Waits for “Take a vehicle at 10 km”',
  )
  await phone.discard(take!)
  expect(phone.unsent()).toMatchObject([{ failure: { code: 'need_gone' } }])
})

test('a refused edit of a vehicle holds nothing, and a refused new one holds what is about it', async () => {
  const { user, phone, shoot } = await setUp()
  const [van, other] = [await addVan(user), await addVan(user)]
  const about = (vehicleId: string) => [
    op('fault.create', {
      id: randomUUID(),
      targetType: 'vehicle',
      targetId: vehicleId,
      severity: 'low',
      text: 'Wiper',
    }),
    op('mileage.log', { id: randomUUID(), vehicleId, km: 5 }),
    op('booking.create', {
      id: randomUUID(),
      vehicleId,
      date: '2030-01-07',
      ...shoot,
    }),
  ]
  const { plate } = other.entry
  const edit = { ...van.entry, plate, base: { plate: van.entry.plate } }
  expect(await phone.enter(op('vehicle.save', edit), ...about(van.id))).toEqual(
    ['failed'],
  )

  const twin = { ...other.entry, id: randomUUID() }
  expect(
    await phone.enter(op('vehicle.save', twin), ...about(twin.id)),
  ).toEqual(['failed', 'failed', 'held', 'held', 'held'])
  const mended = op('vehicle.save', { ...twin, plate: twin.id.slice(0, 13) })
  await phone.add(mended as never, phone.unsent()[1]!.slot)
  expect(await phone.enter()).toEqual(['failed'])
})

test('after a refused handover, a recovery and another handover are sent', async () => {
  const { user, phone, shoot } = await setUp()
  const deviceId = randomUUID()
  const details = { type: 'laptop', name: 'DIT', code: deviceId }
  await user.op('device.register', { id: deviceId, ...details })
  await user.op('device.assign', { deviceId, ...shoot })
  const toMe = op('device.assign', { deviceId, userId: user.id })
  expect(
    await phone.enter(toMe, op('device.recover', { deviceId }), toMe),
  ).toEqual(['failed'])
  expect((await user.get('/devices')).body.devices).toContainEqual(
    expect.objectContaining({ id: deviceId, assignedUserId: user.id }),
  )
})

test('a day’s later version replaces the one that failed, and days that follow it get its shoot', async () => {
  const onRefused = vi.fn()
  const { user, phone, shoot, days } = await setUp({ onRefused })
  const older = { shootId: (await server.addShoot()).id }
  await user.op('workday.save', dayEntry(-3, older).payload)
  const [mended, follower, deleted] = [
    dayEntry(0, TYPO, { note: 'Rain' }),
    dayEntry(1, SAME),
    dayEntry(3, TYPO),
  ]
  expect(
    await phone.enter(
      mended,
      follower,
      correction(follower, { mealMinutes: 20 }),
      deleted,
      correction(mended, { ...shoot, shootName: null }),
      deletion(deleted),
    ),
  ).toEqual([])
  expect(await days()).toMatchObject([
    { ...shoot, note: 'Rain' },
    { ...shoot, mealMinutes: 20 },
  ])
  expect(onRefused).not.toHaveBeenCalled()
})

test('a correction on top of a refused one carries both changes', async () => {
  const { user, phone, shoot, days } = await setUp()
  const day = dayEntry(0, shoot)
  await user.op('workday.save', day.payload)
  const first = correction(day, { ...TYPO, shootId: null, mealMinutes: 45 })
  await phone.enter(
    first,
    correction(first as never, { ...shoot, shootName: null }),
  )
  expect(await days()).toMatchObject([{ ...shoot, mealMinutes: 45 }])
})

test('a waiting day’s shoot can be changed before the server has found it', async () => {
  const { user, phone, shoot, days } = await setUp()
  const other = await server.addShoot()
  await user.op('workday.save', dayEntry(-3, shoot).payload)
  const day = dayEntry(0, SAME)
  const moved = { shootName: other.name, sameShootAsLast: null }
  expect(await phone.enter(day, correction(day, moved))).toEqual([])
  expect(await days()).toMatchObject([{ shootId: other.id }])
})

test.each(['discarded', 'deleted', 'moved'])(
  'when a failed day is %s, the days that leaned on its shoot ask for one',
  async (fate) => {
    const { user, phone, shoot, days } = await setUp()
    await user.op('workday.save', dayEntry(-3, shoot).payload)
    const sunday = dayEntry(-1, TYPO)
    await phone.enter(sunday, dayEntry(0, SAME), dayEntry(1, SAME))
    const [failed] = phone.unsent()
    expect(phone.blockerFor(dayEntry(2, SAME))?.slot).toBe(failed!.slot)
    expect(explainDiscard(failed!, phone.unsent())).toMatch(
      /2 entries need it.*\nMon 4 May.*\nTue 5 May/,
    )

    const { id } = sunday.payload
    if (fate === 'discarded') await phone.discard(failed!)
    if (fate === 'deleted') await phone.enter(deletion(sunday))
    if (fate === 'moved')
      await phone.add(dayEntry(9, shoot, { id }), failed!.slot)
    await phone.sendNow()
    expect(phone.unsent().map(({ failure }) => failure?.code)).toEqual([
      'no_earlier_day',
      'no_earlier_day',
    ])
    expect(phone.unsent().some(canRetryAsItIs)).toBe(false)
    expect(await days()).toEqual([])
  },
)

test('“same shoot” does not wait for a failed day once a later one has arrived', async () => {
  const { phone, shoot, days } = await setUp()
  expect(
    await phone.enter(dayEntry(0, TYPO), dayEntry(1, shoot), dayEntry(2, SAME)),
  ).toEqual(['failed'])
  expect(await days()).toMatchObject([shoot, shoot])
})

test('entries that failed for one cause are retried together', async () => {
  const { phone, days } = await setUp()
  const late = { shootName: 'Added later' }
  await phone.enter(dayEntry(0, late), dayEntry(1, SAME), dayEntry(2, late))
  await server.addShoot({ name: late.shootName })
  await phone.retry(phone.unsent().filter(({ failure }) => failure))
  expect(await phone.enter()).toEqual([])
  expect(await days()).toMatchObject([late, late, late])
})

test.each([
  ['loses replies', [], 1],
  ['off', [expect.stringMatching(/^Not saved: .*never reached/)], 0],
] as const)(
  'an entry set aside when the signal %s is called unsent only if it is',
  async (signal, told, dayCount) => {
    const { phone, shoot, days } = await setUp()
    const texts = () => phone.unsent().map((one) => explainUnsent(one, []))
    phone.network.signal = signal
    await phone.add(dayEntry(0, shoot))
    await phone.sendNow()
    await phone.setAside(phone.unsent()[0]!)
    await phone.sendNow()
    expect(texts()).toEqual(['Set aside. It may have arrived'])
    expect(explainDiscard(phone.unsent()[0]!, [])).toMatch(/may have arrived/)

    await phone.enter()
    expect([texts(), (await days()).length]).toEqual([told, dayCount])
  },
)

test.each([
  ['mine', 15],
  ['theirs', 60],
] as const)(
  'a clash settled as %s keeps the other changes',
  async (side, meal) => {
    const { user, phone, shoot, days } = await setUp()
    const day = dayEntry(0, shoot, { note: '' })
    await user.op('workday.save', { ...day.payload, mealMinutes: 60 })
    await phone.enter(correction(day, { mealMinutes: 15, note: 'Rain' }))
    const [failed] = phone.unsent()
    expect(canRetryAsItIs(failed!)).toBe(false)

    await phone.add(settleEntry(failed!, { 0: side })!, failed!.slot)
    expect(await phone.enter()).toEqual([])
    expect(await days()).toMatchObject([{ mealMinutes: meal, note: 'Rain' }])
  },
)

test('after a restore, “same shoot” asks and a named shoot does not', async () => {
  // The phone last heard of another restore than the server's.
  const { user, phone, shoot, days } = await setUp({
    restoredAt: () => '2026-01-01T00:00:00.000Z',
  })
  await user.op('workday.save', dayEntry(-3, shoot).payload)
  await phone.enter(dayEntry(0, SAME), dayEntry(1, shoot))
  expect(phone.unsent()).toMatchObject([
    { failure: { code: 'no_earlier_day' } },
  ])
  expect(await days()).toHaveLength(1)
})

test('photos that the server no longer has are sent again', async () => {
  const file = new Blob([new Uint8Array(await flatImage().jpeg().toBuffer())])
  const uploadPhoto = vi.fn(async ({ uploaded: _uploaded, ...fields }) => {
    const form = new FormData()
    for (const [name, value] of Object.entries(fields)) form.set(name, value)
    form.set('file', file, 'photo.jpg')
    await user.post('/photos', form)
  })
  const { user, phone } = await setUp({ uploadPhoto })
  const owner = { ownerType: 'vehicle', ownerId: (await addVan(user)).id }
  const id = randomUUID()
  expect(
    await phone.enter({
      ...op('photo.add', { ...owner, photoIds: [id] }),
      photos: [{ ...owner, id, uploaded: true }],
    }),
  ).toEqual([])
  expect((await user.get(`/photos/${id}`)).status).toBe(200)
})
