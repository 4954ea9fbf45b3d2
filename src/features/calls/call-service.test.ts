import { randomUUID } from 'node:crypto'
import { beforeEach, expect, test } from 'vitest'

import { listActions } from '#/features/accounts/action-service.ts'
import { setPersonDisabled } from '#/features/accounts/person-service.ts'
import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'

const server = serverForFile()
let office: TestPerson
let ana: TestPerson
let ben: TestPerson
let shootId: string

const at = (date: string, clock: string) => `${date}T${clock}:00+01:00`
const MONDAY = '2027-01-04'
const TUESDAY = '2027-01-05'

beforeEach(async () => {
  server.setClock(at(TUESDAY, '12:00'))
  office = await server.addUser(['office'], 'Olga')
  ana = await server.addUser(['hours'], 'Ana')
  ben = await server.addUser(['hours'], 'Ben')
  shootId = (await server.addShoot()).id
})

const callOn = (date: string, more = {}) => ({
  id: randomUUID(),
  shootId,
  date,
  startAt: at(date, '08:00'),
  endAt: at(date, '19:00'),
  mealMinutes: 60,
  userIds: [ana.id, ben.id],
  ...more,
})

async function save(call: any) {
  expect((await office.op('call.save', call)).body).not.toHaveProperty('code')
  return (await office.get(`/office/calls/${call.id}`)).body.call
}

const statesOf = async (person: TestPerson) =>
  (await person.get('/calls')).body.calls.map(({ state }: any) => state)

const missing = async (query = '') =>
  (await office.get(`/office/missing-days${query}`)).body.missing
    .filter(({ call }: any) => call.shootId === shootId)
    .map(({ userName, date }: any) => `${userName} ${date}`)

test('a day is missing from its wrap, or else from 24 hours after its start', async () => {
  await save(callOn(TUESDAY, { userIds: [ana.id] }))
  await save(callOn(TUESDAY, { userIds: [ben.id], endAt: null }))
  expect(await missing()).toEqual([])
  expect(await statesOf(ana)).toEqual(['open'])
  server.setClock(at(TUESDAY, '19:00'))
  expect(await missing()).toEqual([`Ana ${TUESDAY}`])
  server.setClock(at('2027-01-06', '07:59'))
  expect(await statesOf(ben)).toEqual(['open'])
  server.setClock(at('2027-01-06', '08:00'))
  expect(await statesOf(ben)).toEqual(['missing'])
  expect(await missing(`?to=${MONDAY}`)).toEqual([])
})

test('only a live day of that date and shoot, or a decline, answers a call', async () => {
  const call = await save(callOn(MONDAY))
  const day = { ...callOn(MONDAY), shootId: (await server.addShoot()).id }
  await ana.op('workday.save', day)
  expect(await missing()).toEqual([`Ana ${MONDAY}`, `Ben ${MONDAY}`])
  await ana.op('workday.save', { ...day, shootId })
  await ben.op('call.decline', { id: call.id })
  expect(await missing()).toEqual([])
  expect([await statesOf(ana), await statesOf(ben)]).toEqual([
    ['logged'],
    ['declined'],
  ])
  await ana.op('workday.delete', { id: day.id })
  expect(await missing()).toEqual([`Ana ${MONDAY}`])
})

test('crew see nothing of the others, and decline only their own call', async () => {
  const call = await save(callOn(MONDAY))
  const reply = JSON.stringify((await ana.get('/calls')).body)
  expect(reply).toContain(call.shootName)
  expect(reply).not.toMatch(new RegExp(`${ben.id}|Ben`))
  const stranger = await server.addUser(['hours'])
  expect(await statesOf(stranger)).toEqual([])
  expect((await stranger.op('call.decline', { id: call.id })).status).toBe(404)
})

test('a decline outlives a change of times, but not a move to another date', async () => {
  const call = await save(callOn(MONDAY))
  await ana.op('call.decline', { id: call.id, date: MONDAY })
  await save({ ...call, startAt: at(MONDAY, '09:00') })
  expect(await statesOf(ana)).toEqual(['declined'])
  await save(callOn('2027-01-03', { id: call.id }))
  await ben.op('call.decline', { id: call.id, date: MONDAY })
  expect(await missing()).toEqual(['Ana 2027-01-03', 'Ben 2027-01-03'])
})

test('two coordinators’ changes merge, unless they change the same thing', async () => {
  const base = await save(callOn(MONDAY))
  await save({ ...base, base, userIds: [ana.id] })
  const late = { ...base, base, userIds: [...base.userIds].reverse() }
  expect(await save({ ...late, endAt: at(MONDAY, '21:00') })).toMatchObject({
    userIds: [ana.id],
    endAt: at(MONDAY, '21:00'),
  })
  for (const type of ['call.save', 'call.cancel']) {
    const { body } = await office.op(type, { ...late, endAt: null })
    expect(body.code).toBe('changed_meanwhile')
  }
  const history = await listActions(server.scope(), base.id)
  expect(history.map(({ by, text }) => `${by}: ${text}`).sort()).toEqual([
    'Olga: Called 2 people for Mon 4 Jan, 08:00–19:00',
    'Olga: Removed Ben',
    'Olga: Times: Mon 4 Jan, 08:00–19:00 → Mon 4 Jan, 08:00–21:00',
  ])
})

test('a cancelled call is gone for its crew, and a late change does not bring it back', async () => {
  const call = await save(callOn(MONDAY))
  await office.op('call.cancel', { id: call.id, base: call })
  expect([await statesOf(ana), await missing()]).toEqual([[], []])
  expect((await office.op('call.save', call)).body.code).toBe('call_cancelled')
  await save(callOn(MONDAY))
})

test('of two calls for one person, date and shoot, one is refused', async () => {
  const replies = await Promise.all(
    [1, 2].map(() => office.op('call.save', callOn(MONDAY))),
  )
  expect(replies.map(({ body }) => body.code).sort()).toEqual([
    'already_called',
    undefined,
  ])
})

test('a call must be one that can be logged', async () => {
  const night = await save(callOn(MONDAY, { endAt: at(MONDAY, '02:00') }))
  expect(night.endAt).toBe(at(TUESDAY, '02:00'))
  for (const [more, code] of [
    [{ date: MONDAY }, 'date_not_of_start'],
    [{ endAt: at('2027-01-06', '09:00') }, 'shift_too_long'],
    [{ endAt: at(TUESDAY, '08:30') }, 'meal_too_long'],
    [{ userIds: [] }, 'invalid_input'],
    [{ userIds: [randomUUID()] }, 'not_found'],
    [{ shootId: randomUUID() }, 'not_found'],
  ] as const)
    expect(
      (await office.op('call.save', callOn(TUESDAY, more))).body.code,
    ).toBe(code)
})

const weekOfTwo = async () =>
  (await office.get('/office/week?week=2027-W01')).body.people.filter(
    ({ id }: any) => id === ana.id || id === ben.id,
  )

test('everyone’s week has the days as their owner reads them, and the same missing days as the list', async () => {
  const split = {
    ...callOn(MONDAY),
    note: 'Rain',
    pauses: [{ startAt: at(MONDAY, '12:00'), endAt: at(MONDAY, '13:00') }],
  }
  const early = { ...callOn(TUESDAY), startAt: `${TUESDAY}T03:00:00-02:00` }
  const deleted = callOn('2027-01-06')
  for (const day of [early, split, deleted]) await ana.op('workday.save', day)
  await ana.op('workday.delete', { id: deleted.id })
  await office.op('workday.save', {
    ...split,
    mealMinutes: 0,
    userId: ana.id,
    reason: 'No lunch',
  })
  await save(callOn(MONDAY))
  await save(callOn(TUESDAY))

  const { days } = (await ana.get('/workdays?week=2027-W01')).body
  expect(days).toMatchObject([
    { changedBy: { name: 'Olga' } },
    { turnaroundShort: true },
  ])
  const week = await weekOfTwo()
  expect(week[0].days).toEqual(days)
  expect(week.map((one: any) => one.missing)).toEqual([[], [MONDAY]])
  expect(await missing()).toEqual([`Ben ${MONDAY}`])
})

test('with no calls, the week has all who may log hours, and a leaver only with days', async () => {
  await ana.op('workday.save', callOn(MONDAY))
  expect(await weekOfTwo()).toMatchObject([
    { name: 'Ana' },
    { name: 'Ben', days: [], missing: [] },
  ])
  for (const { id } of [ana, ben])
    await setPersonDisabled(server.scope(), id, true)
  expect(await weekOfTwo()).toMatchObject([{ name: 'Ana', logsHours: false }])
})

test('people come in the order of the alphabet, whatever their accents', async () => {
  await server.addUser(['hours'], 'Álvaro')
  for (const path of ['/office/week', '/office/calls/planning'])
    expect((await office.get(path)).body.people[0].name).toBe('Álvaro')
})

test('planning has a shoot’s last call, however old, and its coming ones', async () => {
  const calls = []
  for (const date of ['2026-02-02', '2026-02-03', '2026-02-04', '2027-01-08'])
    calls.push(await save(callOn(date)))
  await office.op('call.cancel', { id: calls[2].id })
  const datesAt = async (path: string) =>
    (await office.get(path)).body.calls
      .filter((call: any) => call.shootId === shootId)
      .map(({ date }: any) => date)
  expect(await datesAt('/office/calls/planning')).toEqual([
    '2026-02-03',
    '2027-01-08',
  ])
  expect(await datesAt('/office/calls')).toEqual(['2027-01-08'])
  expect(await datesAt('/office/calls/around?date=2026-02-08')).toEqual([
    '2026-02-03',
  ])
})

test('a call’s place and note reach its crew, stay when left out, and are corrected apart', async () => {
  const entry = callOn(TUESDAY)
  const told = { place: 'Calle Mayor 1, Madrid', note: 'Bring <rain> gear' }
  const base = await save({ ...entry, ...told })
  expect((await ana.get('/calls')).body.calls).toMatchObject([told])
  expect(await save({ ...entry, mealMinutes: 30 })).toMatchObject(told)

  await save({ ...entry, ...told, place: 'Stage 4', base })
  expect(await save({ ...entry, ...told, note: '', base })).toMatchObject({
    place: 'Stage 4',
    note: '',
  })
  const late = await office.op('call.save', { ...entry, place: 'Docks', base })
  expect(late.body.clashes).toMatchObject([
    { label: 'Place', storedText: 'Stage 4' },
  ])
  const long = await office.op('call.save', {
    ...entry,
    place: 'x'.repeat(1001),
  })
  expect(long.body.message).toBe('place: At most 1,000 characters')
})

test('"same shoot as my last day" asks when that day’s call is for another shoot', async () => {
  const advert = await server.addShoot({ name: 'Advert' })
  const sameShoot = { ...callOn(TUESDAY), shootId: null, sameShootAsLast: true }
  for (const person of [ana, ben])
    await person.op('workday.save', callOn(MONDAY))
  const call = await save(callOn(TUESDAY, { shootId: advert.id }))
  expect((await ana.op('workday.save', sameShoot)).body).toMatchObject({
    code: 'no_earlier_day',
    message: expect.stringContaining('call was for Advert'),
  })

  await ben.op('call.decline', { id: call.id })
  expect(
    (await ben.op('workday.save', sameShoot)).body.result.day.shootId,
  ).toBe(shootId)
})
