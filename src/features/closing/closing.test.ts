import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { describe, expect, test } from 'vitest'

import { requirePerson } from '#/features/accounts/person-service.ts'
import { applyDayEntry } from '#/features/hours/workday-service.ts'
import { closePeriod } from '#/features/periods/period-service.ts'
import { saveShoot } from '#/features/shoots/shoot-service.ts'
import { inTransaction } from '#/lib/company.ts'
import { serverForFile } from '#/testing/test-server.ts'
import type { UserScope } from '#/lib/company.ts'
import { mustOp, outcomeOf, startOffice } from './testing/test-office.ts'

const server = serverForFile()

test('closed through Wednesday, crew can change nothing up to it, and all after it', async () => {
  const { crew, entry, log, close } = await startOffice(server)
  const tuesday = await log('2026-02-03')
  await close('2026-02-04')
  const thursday = await log('2026-02-05')
  const save = (day: object) => crew.op('workday.save', day)
  const answers = [
    await save(entry('2026-02-04')),
    await save(entry('2026-02-05', '00:30', '05:00', { date: '2026-02-04' })),
    await save({ ...tuesday, shootName: null, note: 'Late', reason: 'Please' }),
    await save({ ...entry('2026-02-06'), id: tuesday.id }),
    await save({ ...entry('2026-02-02'), id: thursday.id }),
    await crew.op('workday.delete', { id: tuesday.id }),
  ]
  expect(new Set(answers.map(outcomeOf))).toEqual(
    new Set(['409 period_closed']),
  )
  for (const path of ['/workdays', '/workdays/recent'])
    expect((await crew.get(path)).body.closedThrough).toBe('2026-02-04')
})

test('a night from 28 February into March counts once, in February', async () => {
  const { log, close, figures } = await startOffice(server)
  await log('2026-02-28', '23:50', '10:50')
  const [february, march] = [
    await close('2026-02-28'),
    await close('2026-03-31'),
  ]
  expect((await figures(february)).totals).toEqual([[660, 60]])
  expect((await figures(march)).totals).toEqual([])
})

test('before closing, the office sees who may log hours and has logged none', async () => {
  const { office, crew, log } = await startOffice(server)
  const idle = async () => {
    const { body } = await office.get(
      '/office/people-without-days?from=2026-02-01&to=2026-02-28',
    )
    return [crew, office].map(({ id }) =>
      body.people.some(({ userId }: any) => userId === id),
    )
  }
  await log('2026-01-31')
  await crew.op('workday.delete', { id: (await log('2026-02-02')).id })
  expect(await idle()).toEqual([true, false])
  await log('2026-02-28')
  expect(await idle()).toEqual([false, false])
})

test('only past dates are closed, in order, and only the latest period reopens', async () => {
  const { office, crew, entry, close, reopen, periods } =
    await startOffice(server)
  const [january, february] = [
    await close('2026-01-31'),
    await close('2026-02-28'),
  ]
  const closing = (through: string, id = randomUUID() as string) =>
    office.op('period.close', { id, through })
  const answers = [
    await closing((await periods()).today),
    await closing('2026-02-28'),
    await closing('2026-03-31', january),
    await reopen(january),
    await office.op('period.reopen', { id: february, reason: '' }),
    await reopen(february),
    await reopen(february),
    await crew.op('workday.save', entry('2026-01-31')),
    await crew.op('workday.save', entry('2026-02-01')),
  ]
  expect(answers.map(outcomeOf)).toEqual([
    '409 date_not_past',
    '409 already_closed',
    '409 already_saved',
    '409 not_latest_period',
    '400 invalid_input',
    'done',
    '409 period_reopened',
    '409 period_closed',
    'done',
  ])
  expect((await periods()).periods[0]).toMatchObject({
    from: '2026-02-01',
    closedByName: 'Olga',
    reopened: { byName: 'Olga', reason: 'Too early' },
  })
})

test('the office’s changes and recalculations reach the next period as signed differences', async () => {
  const { office, shoot, entry, forCrew, log, close, reopen, figures, owed } =
    await startOffice(server)
  const [longer, moved, deleted] = [
    await log('2026-01-05'),
    await log('2026-01-06'),
    await log('2026-01-07', '08:00', '19:00'),
  ]
  const january = await close('2026-01-31')
  const save = (day: object, id: string) =>
    mustOp(office, 'workday.save', { ...day, ...forCrew, id })
  await save(entry('2026-01-05', '08:00', '19:30'), longer.id)
  await save(
    entry('2026-01-05', '08:00', '19:30', { note: 'Only a note' }),
    longer.id,
  )
  await save(entry('2026-02-02'), moved.id)
  await mustOp(office, 'workday.delete', { ...forCrew, id: deleted.id })
  await saveShoot(server.scope(), { name: shoot.name, standardDayHours: 9 })
  const recalculation = [
    'shoot.recalculate',
    { id: shoot.id, from: '2026-01-01' },
    randomUUID(),
  ] as const
  for (let turn = 0; turn < 2; turn += 1)
    expect((await office.op(...recalculation)).body.result).toEqual({
      changed: 2,
    })

  const adjustments = [
    ['2026-01-05', 90, 90],
    ['2026-01-05', 0, 60],
    ['2026-01-06', -600, 0],
    ['2026-01-07', -660, -60],
  ]
  const february = await close('2026-02-28')
  expect(await figures(january)).toEqual({
    totals: [[1860, 60]],
    adjustments: [],
  })
  expect(await figures(february)).toEqual({ totals: [[600, 60]], adjustments })
  expect(await owed()).toEqual([])
  await reopen(february)
  expect(await owed()).toEqual(adjustments)
  await reopen(january)
  expect(await owed()).toEqual([])
})

describe('a request', () => {
  async function startRequests() {
    const start = await startOffice(server)
    const { office, crew, log, close, ofCrew } = start
    const stored = await log('2026-01-05')
    const periodId = await close('2026-01-31')
    const ask = async (more: object) => {
      const id = randomUUID()
      await mustOp(crew, 'request.create', {
        id,
        reason: 'We ran over',
        ...more,
      })
      return id
    }
    const save = {
      ...start.entry('2026-01-05', '08:00', '20:00'),
      id: stored.id,
      base: stored,
    }
    return {
      ...start,
      ...{ stored, periodId, ask, save },
      waiting: async () =>
        ofCrew((await office.get('/office/requests')).body.requests),
      decide: async (id: string, accept: boolean, note?: string) =>
        outcomeOf(await office.op('request.decide', { id, accept, note })),
      day: async () => (await crew.get(`/workdays/${stored.id}`)).body.day,
    }
  }

  test('changes nothing until it is accepted, once, and only its author sees it', async () => {
    const { crew, stored, save, ask, waiting, decide, day, owed, entry } =
      await startRequests()
    const longer = await ask({ save })
    const gone = await ask({ deleteId: stored.id })
    const added = await ask({ save: entry('2026-01-06') })
    expect(await waiting()).toMatchObject([
      {
        before: { workedMinutes: 600 },
        after: { workedMinutes: 720 },
        problem: null,
      },
      { before: { workedMinutes: 600 }, after: null },
      { before: null, date: '2026-01-06' },
    ])
    expect([await day(), await owed()]).toEqual([stored, []])

    const twice = await Promise.all([
      decide(longer, true),
      decide(longer, true),
    ])
    expect(twice.sort()).toEqual(['409 already_decided', 'done'])
    await decide(gone, false, 'You were on the call')
    expect(await owed()).toEqual([['2026-01-05', 120, 120]])
    expect((await day()).changedBy).toMatchObject({
      name: 'Olga',
      reason: 'We ran over',
    })
    expect((await crew.get('/requests')).body.requests).toMatchObject([
      { id: added, state: 'waiting' },
      {
        state: 'declined',
        decision: { byName: 'Olga', note: 'You were on the call' },
      },
      { state: 'accepted' },
    ])
    const other = await server.addUser(['hours'])
    expect((await other.get('/requests')).body.requests).toEqual([])
    for (const more of [{ save }, { deleteId: stored.id }]) {
      const theirs = { id: randomUUID(), reason: 'Mine', ...more }
      expect(outcomeOf(await other.op('request.create', theirs))).toBe(
        '404 not_found',
      )
    }
  })

  test('is judged by its base when it is decided', async () => {
    const { office, forCrew, stored, save, ask, waiting, decide, day } =
      await startRequests()
    const longer = await ask({ save })
    const stale = await ask({
      save: { ...save, endAt: '2026-01-05T21:00:00+01:00' },
    })
    const gone = await ask({ deleteId: stored.id, base: stored })
    await mustOp(office, 'workday.save', {
      ...stored,
      shootName: null,
      ...forCrew,
      mealMinutes: 30,
    })
    expect((await waiting())[0]).toMatchObject({
      before: { workedMinutes: 570 },
      after: { workedMinutes: 690 },
    })
    expect(await decide(longer, true)).toBe('done')
    expect(await decide(stale, true)).toBe('409 changed_meanwhile')
    expect(await day()).toMatchObject({ mealMinutes: 30, workedMinutes: 690 })
    expect(await waiting()).toMatchObject([
      {
        id: stale,
        before: { workedMinutes: 690 },
        problem: { code: 'changed_meanwhile' },
      },
      { id: gone, problem: { code: 'changed_meanwhile' } },
    ])
  })

  test('on another shoot makes the next “same shoot” ask', async () => {
    const { crew, entry, ask } = await startRequests()
    const sameShoot = async (date: string) => {
      const more = { shootId: null, sameShootAsLast: true }
      return outcomeOf(
        await crew.op('workday.save', entry(date, '08:00', '18:00', more)),
      )
    }
    const { id: shootId } = await server.addShoot()
    await ask({ save: entry('2026-01-30', '08:00', '18:00', { shootId }) })
    expect(await sameShoot('2026-02-02')).toBe('409 no_earlier_day')
    await mustOp(crew, 'workday.save', entry('2026-02-02'))
    expect(await sameShoot('2026-02-03')).toBe('done')
  })

  test('still works once its day is open again, with no adjustment', async () => {
    const { save, periodId, ask, decide, reopen, day, owed } =
      await startRequests()
    const id = await ask({ save })
    await reopen(periodId)
    await decide(id, true)
    expect([(await day()).workedMinutes, await owed()]).toEqual([720, []])
  })
})

describe.runIf(process.env.TEST_DATABASE_URL)('a save racing a close', () => {
  /** Does the first and holds its commit until the second is waiting for it. */
  async function race<TResult>(
    userId: string,
    first: (scope: UserScope) => Promise<unknown>,
    second: () => Promise<TResult>,
  ) {
    const user = await requirePerson(server.scope(), userId)
    const blocked = `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`
    const [answer] = await inTransaction(
      { ...server.scope(), user },
      async (scope) => {
        await first(scope)
        const pending = second()
        while (!(await server.company.pool.query(blocked)).rowCount)
          await sleep(5)
        return [pending]
      },
    )
    return answer
  }

  test('is in the period when it comes first', async () => {
    const { crew, entry, close, figures } = await startOffice(server)
    const id = await race(
      crew.id,
      (scope) => applyDayEntry(scope, 'workday.save', entry('2026-01-05')),
      () => close('2026-01-31'),
    )
    expect((await figures(id)).totals).toEqual([[600, 0]])
  })

  test('is refused when it comes second, or adjusts if it is the office’s', async () => {
    const { office, crew, entry, forCrew, figures, owed } =
      await startOffice(server)
    const [january, february] = [randomUUID(), randomUUID()]
    const refused = await race(
      office.id,
      (scope) => closePeriod(scope, { id: january, through: '2026-01-31' }),
      () => crew.op('workday.save', entry('2026-01-05')),
    )
    await race(
      office.id,
      (scope) => closePeriod(scope, { id: february, through: '2026-02-28' }),
      () => office.op('workday.save', { ...entry('2026-02-05'), ...forCrew }),
    )
    expect(outcomeOf(refused)).toBe('409 period_closed')
    expect((await figures(february)).totals).toEqual([])
    expect(await owed()).toEqual([['2026-02-05', 600, 0]])
  })
})
