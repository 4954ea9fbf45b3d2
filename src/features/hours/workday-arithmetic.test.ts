import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'

const server = serverForFile()

const EPOCH = Date.parse('2026-03-20T00:00:00Z')
const TERMS = [
  { standardDayHours: 10, minTurnaroundHours: 12 },
  { standardDayHours: 8.5, minTurnaroundHours: 30 },
]

const slot = fc.nat(6)
const anySave = fc.record({
  slot,
  shoot: fc.nat(1),
  start: fc.nat(4 * 24 * 4).map((quarters) => quarters * 15),
  length: fc.integer({ min: 241, max: 1440 }),
  meal: fc.nat(239),
  isSplit: fc.boolean(),
  offset: fc.constantFrom(-8, 0, 2, 9),
})
const save = fc.oneof(
  anySave,
  anySave.map((day) => ({ ...day, length: day.isSplit ? 1440 : 250 })),
)
type Save = typeof save extends fc.Arbitrary<infer TSave> ? TSave : never

function written(minute: number, offset: number) {
  const clock = new Date(EPOCH + (minute + offset * 60) * 60_000)
    .toISOString()
    .slice(0, 19)
  return `${clock}${offset < 0 ? '-' : '+'}0${Math.abs(offset)}:00`
}
/** A split day is on the clock for two hours at each end, so that others fit between. */
function partsOf({ start, length, isSplit }: Save) {
  const end = start + length
  return isSplit
    ? [
        { from: start, to: start + 120 },
        { from: end - 120, to: end },
      ]
    : [{ from: start, to: end }]
}
const dateOf = (day: Save) => written(day.start, day.offset).slice(0, 10)

test('any run of saves, corrections and deletes agrees with plain arithmetic', async () => {
  const shoots = [
    await server.addShoot(TERMS[0]),
    await server.addShoot(TERMS[1]),
  ]
  const steps = fc.array(
    fc.oneof({ arbitrary: save, weight: 5 }, { arbitrary: slot, weight: 1 }),
    { minLength: 5, maxLength: 25, size: 'max' },
  )

  let daysInPauses = 0
  await fc.assert(
    fc.asyncProperty(steps, async (run) => {
      const crew = await server.addUser(['hours'])
      const ids = Array.from({ length: 7 }, () => randomUUID())
      const live = new Map<number, Save>()
      const deleted = new Set<number>()

      for (const step of run) {
        if (typeof step === 'number') {
          const { status } = await crew.op('workday.delete', { id: ids[step] })
          if (live.delete(step)) deleted.add(step)
          expect(status).toBe(deleted.has(step) ? 200 : 404)
          continue
        }
        const clashes = [...live.values()].some(
          (day) =>
            day.slot !== step.slot &&
            (partsOf(day).some((one) =>
              partsOf(step).some(
                ({ from, to }) => one.from < to && from < one.to,
              ),
            ) ||
              (day.shoot === step.shoot && dateOf(day) === dateOf(step))),
        )
        const [first, second] = partsOf(step)
        const { status } = await crew.op('workday.save', {
          id: ids[step.slot],
          shootId: shoots[step.shoot]!.id,
          startAt: written(step.start, step.offset),
          endAt: written(step.start + step.length, step.offset),
          mealMinutes: step.meal,
          pauses: second
            ? [
                {
                  startAt: written(first!.to, step.offset),
                  endAt: written(second.from, step.offset),
                },
              ]
            : [],
        })
        expect(status).toBe(clashes || deleted.has(step.slot) ? 409 : 200)
        if (status === 200) live.set(step.slot, step)
      }

      const inOrder = [...live.values()].sort(
        (one, other) => one.start - other.start,
      )
      const expected = inOrder.map((day, index) => {
        const ends = inOrder
          .flatMap(partsOf)
          .map(({ to }) => to)
          .filter((to) => to <= day.start)
        const rest = ends.length > 0 ? day.start - Math.max(...ends) : null
        const worked = (day.isSplit ? 240 : day.length) - day.meal
        const before = inOrder[index - 1]
        if (before && before.start + before.length > day.start)
          daysInPauses += 1
        const terms = TERMS[day.shoot]!
        return {
          id: ids[day.slot],
          date: dateOf(day),
          startAt: written(day.start, day.offset),
          workedMinutes: worked,
          overtimeMinutes: Math.max(0, worked - terms.standardDayHours * 60),
          turnaroundMinutes: rest,
          turnaroundShort:
            rest !== null && rest < terms.minTurnaroundHours * 60,
        }
      })
      expect(
        (await crew.get('/workdays/recent')).body.days.reverse(),
      ).toMatchObject(expected)
    }),
    { seed: 20270106, numRuns: 50 },
  )
  expect(daysInPauses).toBeGreaterThan(5)
})
