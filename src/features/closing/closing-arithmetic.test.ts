import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { shiftDate } from '@film-crew/domain/calendar'
import { sumOf } from '@film-crew/domain/hours/figures'

import { changePerson } from '#/features/accounts/person-service.ts'
import { saveShoot } from '#/features/shoots/shoot-service.ts'
import { serverForFile } from '#/testing/test-server.ts'
import { startOffice } from './testing/test-office.ts'

const server = serverForFile()

const dateAt = (index: number) => shiftDate('2026-01-26', index)
const clock = (hour: number) => `${String(hour % 24).padStart(2, '0')}:00`

const author = fc.constantFrom('crew', 'office', 'office', 'request')
const slot = fc.nat(4)
const weighted = <TStep>(weight: number, arbitrary: fc.Arbitrary<TStep>) => ({
  weight,
  arbitrary,
})
const step = fc.oneof(
  weighted(
    10,
    fc.record({
      does: fc.constant('save' as const),
      author,
      slot,
      date: fc.nat(9),
      start: fc.nat(23),
      hours: fc.integer({ min: 2, max: 14 }),
      countsForDayBefore: fc.boolean(),
    }),
  ),
  weighted(
    1,
    fc.record({ does: fc.constant('delete' as const), author, slot }),
  ),
  weighted(
    3,
    fc.record({ does: fc.constant('decide' as const), accept: fc.boolean() }),
  ),
  weighted(
    3,
    fc.record({ does: fc.constant('close' as const), days: fc.nat(3) }),
  ),
  weighted(1, fc.record({ does: fc.constant('reopen' as const) })),
  weighted(
    1,
    fc.record({
      does: fc.constant('recalculate' as const),
      hours: fc.integer({ min: 4, max: 12 }),
    }),
  ),
  weighted(1, fc.record({ does: fc.constant('rename' as const) })),
)
type Step = typeof step extends fc.Arbitrary<infer TStep> ? TStep : never

async function startRun() {
  const {
    office,
    crew,
    shoot,
    entry,
    forCrew,
    close,
    reopen,
    periods,
    ofCrew,
  } = await startOffice(server)
  const ids = Array.from({ length: 5 }, () => randomUUID())
  const requests: string[] = []
  const closed: { id: string; last: number; asClosed: any }[] = []

  async function look(id: string) {
    const { isLatest: _isLatest, ...period } = (
      await office.get(`/office/periods/${id}`)
    ).body
    const csv = await office.get(
      `/office/timesheet?periodId=${id}&userId=${crew.id}&format=csv`,
    )
    expect(csv.status).toBe(200)
    return { period, csv: String(csv.body) }
  }

  function change(by: string, type: string, day: { id: string }) {
    if (by === 'crew') return crew.op(type, day)
    if (by === 'office') return office.op(type, { ...day, ...forCrew })
    const id = randomUUID()
    requests.push(id)
    const asked = type === 'workday.save' ? { save: day } : { deleteId: day.id }
    return crew.op('request.create', { id, reason: 'Please', ...asked })
  }

  async function take(next: Step) {
    switch (next.does) {
      case 'save': {
        const { start, hours, date } = next
        const isEarlier = next.countsForDayBefore && start < 6
        const more = {
          id: ids[next.slot],
          date: dateAt(isEarlier ? date - 1 : date),
        }
        return change(
          next.author,
          'workday.save',
          entry(dateAt(date), clock(start), clock(start + hours), more),
        )
      }
      case 'delete':
        return change(next.author, 'workday.delete', { id: ids[next.slot]! })
      case 'decide':
        return office.op('request.decide', {
          id: requests.shift() ?? randomUUID(),
          accept: next.accept,
        })
      case 'close': {
        const last = (closed.at(-1)?.last ?? 0) + 1 + next.days
        const id = await close(dateAt(last))
        return void closed.push({ id, last, asClosed: await look(id) })
      }
      case 'reopen':
        return reopen(closed.pop()?.id ?? randomUUID())
      case 'recalculate':
        await saveShoot(server.scope(), {
          name: shoot.name,
          standardDayHours: next.hours,
        })
        return office.op('shoot.recalculate', {
          id: shoot.id,
          from: dateAt(-1),
        })
      case 'rename': {
        const name = randomUUID()
        await changePerson(server.scope(), crew.id, {
          name,
          payrollNumber: name,
        })
        const answer = await office.op('shoot.save', { ...shoot, name })
        expect(answer.status).toBe(200)
        shoot.name = name
        return answer
      }
    }
  }

  /** Period by period, so that no difference can hide behind another. */
  async function expectSums() {
    const { days } = (await crew.get('/workdays/recent')).body
    const adjustments = ofCrew([
      ...closed.flatMap(({ asClosed }) => asClosed.period.adjustments),
      ...(await periods()).adjustments,
    ])
    let counted = 0
    for (const { asClosed } of closed) {
      const { from, through, totals } = asClosed.period
      const isIn = ({ date }: any) => date >= (from ?? '') && date <= through
      const paid = [...ofCrew(totals), ...adjustments.filter(isIn)]
      counted += adjustments.filter(isIn).length
      for (const key of ['workedMinutes', 'overtimeMinutes'])
        expect(sumOf(paid, key)).toBe(sumOf(days.filter(isIn), key))
    }
    expect(counted).toBe(adjustments.length)
    return counted
  }

  async function expectUnchanged() {
    for (const { id, asClosed } of closed)
      expect(await look(id)).toEqual(asClosed)
  }
  return { take, expectSums, expectUnchanged }
}

test('a closed period never changes, and periods with their adjustments equal the days', async () => {
  let adjusted = 0
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 25, maxLength: 40 }),
      async (steps) => {
        const { take, expectSums, expectUnchanged } = await startRun()
        for (const next of steps) {
          if (next.does === 'reopen') await expectUnchanged()
          const answer = await take(next)
          expect(answer?.body.code).not.toBe('conflict')
          expect(answer?.status).not.toBe(500)
          adjusted += await expectSums()
        }
        await expectUnchanged()
      },
    ),
    { seed: 12, numRuns: 8 },
  )
  expect(adjusted).toBeGreaterThan(50)
})
