import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { baseOf } from '@film-crew/domain/corrections'
import { DAY_RECORD } from '@film-crew/domain/hours/day-record'
import { formatShift } from '@film-crew/domain/hours/figures'
import { savedDaySchema } from '@film-crew/domain/hours/hours-contract'

import { serverForFile } from '#/testing/test-server.ts'

const server = serverForFile()

const at = (clock: string) => `2026-05-04T${clock}:00+02:00`
const span = (text: string) => ({
  startAt: at(text.slice(0, 5)),
  endAt: at(text.slice(6)),
})

async function crewWithDay() {
  const crew = await server.addUser(['hours'])
  const entry = {
    id: randomUUID(),
    shootId: (await server.addShoot()).id,
    ...span('07:00-23:00'),
    mealMinutes: 0,
  }
  const save = (more = {}) => crew.op('workday.save', { ...entry, ...more })
  const read = async () => (await crew.get(`/workdays/${entry.id}`)).body.day
  return { crew, save, read }
}

test('pauses are off the clock, stay when left out, and go when emptied', async () => {
  const { crew, save, read } = await crewWithDay()
  const pauses = [span('11:00-17:00')]
  await save({ pauses })
  expect(await read()).toMatchObject({
    pauses,
    workedMinutes: 600,
    overtimeMinutes: 0,
  })

  await save({ mealMinutes: 30 })
  expect(await read()).toMatchObject({ pauses, workedMinutes: 570 })
  await save({ pauses: [span('19:00-20:00'), ...pauses] })
  expect(formatShift(await read())).toBe(
    '07:00–11:00, 17:00–19:00, 20:00–23:00',
  )
  const { day } = (await save({ pauses: [] })).body.result
  expect(day).toMatchObject({ pauses: [], workedMinutes: 960 })

  const { revisions } = (await crew.get(`/workdays/${day.id}/revisions`)).body
  expect(revisions[0].after.pauses).toEqual(pauses)
  const { pauses: _pauses, ...released } = day
  expect(savedDaySchema.parse({ day: released }).day).toEqual(day)
})

test.each([
  ['empty_pause', ['12:00-12:00'], 0],
  ['empty_pause', ['13:00-12:00'], 0],
  ['pause_outside_shift', ['07:00-08:00'], 0],
  ['pause_outside_shift', ['22:00-23:30'], 0],
  ['pauses_overlap', ['10:00-12:00', '11:00-13:00'], 0],
  ['pauses_overlap', ['10:00-12:00', '12:00-13:00'], 0],
  ['meal_too_long', ['08:00-22:00'], 120],
])('%s: %j', async (code, pauses, mealMinutes) => {
  const { save } = await crewWithDay()
  expect(await save({ pauses: pauses.map(span), mealMinutes })).toMatchObject({
    status: 400,
    body: { code },
  })
})

test('a late note keeps a pause added meanwhile, and a late end clashes with it', async () => {
  const { save, read } = await crewWithDay()
  await save()
  const base = baseOf(DAY_RECORD, await read())
  await save({ pauses: [span('11:00-17:00')] })

  await save({ base, pauses: [], note: 'Rain' })
  expect(await read()).toMatchObject({ note: 'Rain', workedMinutes: 600 })
  const late = await save({ base, pauses: [], endAt: at('22:00') })
  expect(late.body.code).toBe('changed_meanwhile')
})

test('two shoots on one date are one day', async () => {
  const { crew, save } = await crewWithDay()
  await save(span('07:00-11:00'))
  await save({
    id: randomUUID(),
    shootId: (await server.addShoot()).id,
    ...span('12:00-15:00'),
  })
  expect(
    (await crew.get('/workdays/totals?from=2026-05-01&to=2026-05-31')).body,
  ).toMatchObject({
    totals: [{ dayCount: 1 }, { dayCount: 1 }],
    dayCount: 1,
    dates: [{ date: '2026-05-04', workedMinutes: 420 }],
  })
})

test('a second part is logged, and is no correction', async () => {
  const { crew, save, read } = await crewWithDay()
  await save({ ...span('07:00-13:00'), mealMinutes: 30 })
  const split = { pauses: [span('13:00-17:00')], mealMinutes: 30 }
  const { day } = (await save(split)).body.result
  expect(day).toMatchObject({ workedMinutes: 690, correctedAt: null })
  const { revisions } = (await crew.get(`/workdays/${day.id}/revisions`)).body
  expect(revisions).toMatchObject([{ kind: 'logged' }, { kind: 'logged' }])

  await save({ ...split, endAt: at('22:00') })
  expect((await read()).correctedAt).not.toBeNull()
})

test.each([
  ['an earlier end', { pauses: [span('12:00-17:00')], mealMinutes: 30 }],
  ['less meal', { pauses: [span('13:00-17:00')], mealMinutes: 0 }],
])('a second part with %s for the first is a correction', async (_, more) => {
  const { save } = await crewWithDay()
  await save({ ...span('07:00-13:00'), mealMinutes: 30 })
  expect((await save(more)).body.result.day.correctedAt).not.toBeNull()
})

test('another shoot’s day fits in a pause, and turnarounds run from the last time on the clock', async () => {
  const { crew, save } = await crewWithDay()
  await save({ ...span('06:30-23:00'), pauses: [span('11:00-17:00')] })
  const shootId = (await server.addShoot()).id
  const inner = { id: randomUUID(), shootId, pauses: [] }
  expect((await save({ ...inner, ...span('12:00-17:30') })).body).toMatchObject(
    {
      code: 'overlap',
      message: expect.stringContaining('06:30–11:00, 17:00–23:00'),
    },
  )
  await save({ ...inner, ...span('12:00-16:00') })
  await save({
    id: randomUUID(),
    startAt: '2026-05-05T08:00:00+02:00',
    endAt: '2026-05-05T18:00:00+02:00',
  })
  const { days } = (await crew.get('/workdays?week=2026-W19')).body
  expect(days).toMatchObject([
    { workedMinutes: 630, turnaroundMinutes: null },
    { workedMinutes: 240, turnaroundMinutes: 60 },
    { turnaroundMinutes: 540 },
  ])
  expect((await save({ pauses: [] })).body.code).toBe('overlap')
  await expect(
    server.company.pool.query(
      `update workday set pauses = '[]' where id = $1`,
      [days[0].id],
    ),
  ).rejects.toThrow('workday_no_overlap')

  await crew.op('workday.delete', { id: days[2].id })
  const { previous } = (await crew.get('/workdays?week=2026-W20')).body
  expect(previous.id).toBe(days[0].id)
})
