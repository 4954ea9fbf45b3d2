import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { saveShoot } from '#/features/shoots/shoot-service.ts'
import { serverForFile } from '#/testing/test-server.ts'
import { recalculateShoot } from './recalculation-service.ts'

const server = serverForFile()

async function crewOnShoot(terms = {}) {
  const [crew, shoot] = [
    await server.addUser(['hours']),
    await server.addShoot(terms),
  ]
  const save = (date: string, start: string, end: string, more = {}) =>
    crew.op('workday.save', {
      id: randomUUID(),
      shootId: shoot.id,
      startAt: `${date}T${start}:00+02:00`,
      endAt: `${date}T${end}:00+02:00`,
      mealMinutes: 0,
      ...more,
    })
  const log = async (...day: Parameters<typeof save>) =>
    (await save(...day)).body.result.day
  const reread = async ({ id }: { id: string }) =>
    (await crew.get(`/workdays/${id}`)).body.day
  return { crew, shoot, save, log, reread }
}

test('a night when the clocks go forward counts elapsed time and keeps its clock times', async () => {
  const { log, reread } = await crewOnShoot()
  const times = {
    startAt: '2026-03-28T20:00:00+01:00',
    endAt: '2026-03-29T08:00:00+02:00',
  }
  const day = await log('', '', '', { ...times, mealMinutes: 30 })
  expect(await reread(day)).toMatchObject({
    ...times,
    date: '2026-03-28',
    workedMinutes: 630,
    overtimeMinutes: 30,
    turnaroundMinutes: null,
  })
})

test('an end before the start falls on the next day', async () => {
  const { log } = await crewOnShoot()
  expect(
    await log('2026-05-04', '10:30', '01:15', { mealMinutes: 60 }),
  ).toMatchObject({
    date: '2026-05-04',
    endAt: '2026-05-05T01:15:00+02:00',
    workedMinutes: 825,
    overtimeMinutes: 225,
  })
})

test('1 January 2027 is in 2026-W53, and three days of 10:20 total 31:00', async () => {
  server.setClock('2027-01-06T12:00:00Z')
  const { crew, shoot, log } = await crewOnShoot()
  for (const date of [
    '2026-12-27',
    '2026-12-28',
    '2027-01-01',
    '2027-01-03',
    '2027-01-04',
  ])
    await log(date, '08:00', '18:20')
  const { body } = await crew.get('/workdays?week=2026-W53')

  expect(body.days.map((day: { date: string }) => day.date)).toEqual([
    '2026-12-28',
    '2027-01-01',
    '2027-01-03',
  ])
  expect(body.totals).toMatchObject([
    { shootId: shoot.id, workedMinutes: 1860, overtimeMinutes: 60 },
  ])
  expect(body.previous.date).toBe('2026-12-27')
  expect(
    (await crew.get('/workdays/totals?from=2027-01-01&to=2027-01-31')).body
      .totals,
  ).toMatchObject([{ dayCount: 3, workedMinutes: 1860 }])
  expect((await crew.get('/workdays?week=2027-W53')).status).toBe(400)
  server.setClock()
})

test.each([
  ['a meal as long as the shift', '09:00', '10:00', { mealMinutes: 60 }],
  ['a meal longer than the shift', '09:00', '10:00', { mealMinutes: 90 }],
  ['a meal over 240 minutes', '08:00', '20:00', { mealMinutes: 241 }],
  ['equal start and end', '09:00', '09:00', {}],
  [
    'a shift over 24 hours',
    '09:00',
    '',
    { endAt: '2026-05-05T09:01:00+02:00' },
  ],
  [
    'a start over 24 hours ahead',
    '',
    '',
    { startAt: '2199-01-01T08:00Z', endAt: '2199-01-01T09:00Z' },
  ],
  ['a time with no offset', '', '10:00', { startAt: '2026-05-04T08:00:00' }],
  ['a date that is not the start’s', '08:00', '10:00', { date: '2026-05-03' }],
  ['two ways to name the shoot', '08:00', '10:00', { sameShootAsLast: true }],
])('%s is refused with 400', async (_name, start, end, more) => {
  const { save } = await crewOnShoot()
  expect((await save('2026-05-04', start, end, more)).status).toBe(400)
})

test('an overlap is refused naming the first day, touching is fine, and a twin is already logged', async () => {
  const { save, log, shoot } = await crewOnShoot()
  const other = { shootId: (await server.addShoot()).id }
  const first = await log('2026-05-04', '08:00', '14:00')

  expect(await save('2026-05-04', '13:00', '18:00', other)).toMatchObject({
    status: 409,
    body: { message: `Overlaps ${shoot.name}, Mon 4 May 08:00–14:00` },
  })
  expect((await save('2026-05-04', '19:00', '20:00')).body).toEqual({
    code: 'already_logged',
    message: 'Already logged',
    recordId: first.id,
  })
  expect(await log('2026-05-04', '14:00', '18:00', other)).toMatchObject({
    turnaroundMinutes: 0,
    turnaroundShort: true,
  })
})

test('of two overlapping days sent at once, one is stored', async () => {
  const { save } = await crewOnShoot()
  const other = { shootId: (await server.addShoot()).id }
  const answers = await Promise.all([
    save('2026-05-04', '08:00', '14:00'),
    save('2026-05-04', '13:00', '18:00', other),
  ])
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409])
})

test('a call after midnight may count for the day before, and a correction keeps that and the note', async () => {
  const { log } = await crewOnShoot()
  const { id } = await log('2026-05-04', '01:00', '09:00', {
    date: '2026-05-03',
    note: 'Night',
  })
  expect(await log('2026-05-04', '01:00', '10:00', { id })).toMatchObject({
    date: '2026-05-03',
    note: 'Night',
  })
})

test('the shoot is found by name or from the last day, closed or not', async () => {
  const { save, log, shoot } = await crewOnShoot({
    name: 'Día de Rodaje',
    active: false,
  })
  const asLast = { shootId: undefined, sameShootAsLast: true }
  await log('2026-06-20', '08:00', '18:00', {
    shootId: (await server.addShoot()).id,
  })

  expect((await save('2026-05-04', '08:00', '18:00', asLast)).body.code).toBe(
    'no_earlier_day',
  )
  expect(
    (
      await save('2026-05-04', '08:00', '18:00', {
        shootId: undefined,
        shootName: 'Dia de',
      })
    ).status,
  ).toBe(409)
  expect(
    (
      await log('2026-05-04', '08:00', '18:00', {
        shootId: undefined,
        shootName: ' dia DE rodaje ',
      })
    ).shootId,
  ).toBe(shoot.id)
  expect((await log('2026-06-10', '08:00', '18:00', asLast)).shootId).toBe(
    shoot.id,
  )
})

test('a day keeps its terms until the shoot is recalculated, on the record', async () => {
  const { crew, shoot, log, reread } = await crewOnShoot()
  const early = await log('2026-05-04', '08:00', '20:00')
  const { id } = await log('2026-05-05', '08:00', '20:00')
  const changed = await saveShoot(server.scope(), {
    name: shoot.name,
    standardDayHours: 8.5,
    minTurnaroundHours: 13,
  })
  expect(await log('2026-05-05', '08:00', '21:00', { id })).toMatchObject({
    overtimeMinutes: 180,
    turnaroundShort: false,
  })

  expect(await recalculateShoot(server.scope(), changed, '2026-05-05')).toBe(1)
  expect(await recalculateShoot(server.scope(), changed, '2026-05-05')).toBe(0)
  expect(await reread({ id })).toMatchObject({
    overtimeMinutes: 270,
    turnaroundShort: true,
  })
  expect((await reread(early)).overtimeMinutes).toBe(120)
  expect(
    (await crew.get(`/workdays/${id}/revisions`)).body.revisions,
  ).toMatchObject([
    { kind: 'logged', userId: crew.id, before: null },
    {
      kind: 'corrected',
      before: { workedMinutes: 720 },
      after: { workedMinutes: 780 },
    },
    {
      kind: 'recalculated',
      userId: null,
      before: { standardDayMinutes: 600 },
      after: { standardDayMinutes: 510 },
    },
  ])
})

test('a save that changes nothing is no correction; a deleted day stays on the record and stays deleted', async () => {
  const { crew, save, log } = await crewOnShoot()
  const { id } = await log('2026-05-04', '08:00', '18:00')
  expect(
    (await log('2026-05-04', '08:00', '18:00', { id })).correctedAt,
  ).toBeNull()
  await crew.op('workday.delete', { id })
  expect((await crew.op('workday.delete', { id })).status).toBe(200)

  expect((await save('2026-05-04', '08:00', '19:00', { id })).status).toBe(409)
  expect(
    (await crew.get(`/workdays/${id}/revisions`)).body.revisions,
  ).toMatchObject([{ kind: 'logged' }, { kind: 'deleted', after: null }])
  expect((await crew.get('/workdays?week=2026-W19')).body).toMatchObject({
    days: [],
    deleted: [{ id }],
  })
  expect((await save('2026-05-04', '08:00', '19:00')).status).toBe(200)
})

test('nobody reads or changes another person’s day', async () => {
  const { id } = await (await crewOnShoot()).log('2026-05-04', '08:00', '18:00')
  const { crew, save } = await crewOnShoot()
  const answers = [
    await crew.get(`/workdays/${id}`),
    await crew.get(`/workdays/${id}/revisions`),
    await save('2026-05-04', '08:00', '19:00', { id }),
    await crew.op('workday.delete', { id }),
  ]
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404])
  expect((await crew.get('/workdays?week=2026-W19')).body.days).toEqual([])
})
