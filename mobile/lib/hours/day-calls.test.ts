import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { formatShift } from '@film-crew/domain/hours/figures'
import { deviceStamp, laterBy } from '@film-crew/domain/hours/stamp'

import { logged } from '../../testing/day-fixtures.ts'
import { checkDay, payloadOfDay } from './day-form.ts'
import { openCall, openNewDay, openToday } from './day-opening.ts'
import { SAME_AS_LAST } from './logged-days.ts'
import { nextQuestion } from './save-questions.ts'
import type { DayCall } from './day-calls.ts'
import type { DayFormState } from './day-form.ts'

beforeEach(() => vi.stubEnv('TZ', 'Europe/Madrid'))
afterEach(() => vi.unstubAllEnvs())

const at = (day: number, clock: string) => `2026-05-0${day}T${clock}:00+02:00`
const LAST = logged(at(1, '09:00'), at(1, '19:00'), { mealMinutes: 30 })
const called = (
  startAt: string,
  endAt: string | null,
  more: Partial<DayCall> = {},
): DayCall => ({
  id: startAt,
  shootId: 'b',
  shootName: 'Spot',
  date: startAt.slice(0, 10),
  startAt,
  endAt,
  mealMinutes: null,
  minTurnaroundMinutes: 720,
  state: 'open',
  ...more,
})

function phone(now: string, calls: DayCall[] | undefined, days = [LAST]) {
  const context = {
    now: new Date(now),
    days,
    calls,
    shoots: [],
    newId: () => 'new',
  }
  const payload = (form: DayFormState) =>
    payloadOfDay(form, checkDay(form, context))
  /** What Save would do. */
  function outcome(form: DayFormState = openToday(context)) {
    const day = payload(form)
    if (form.isCorrection) return `corrects ${formatShift(day!)}`
    return (
      nextQuestion(form, context)?.topic ??
      (day &&
        `${day.date!.slice(8)} ${formatShift(day)} ${day.mealMinutes} ${day.shootId}`)
    )
  }
  return { context, payload, outcome }
}

const day = called(at(6, '07:00'), at(6, '18:30'), { mealMinutes: 45 })
const night = called(at(5, '16:00'), at(6, '02:00'))
const noWrap = called(at(6, '07:00'), null)
const morning = called(at(6, '06:00'), at(6, '11:00'), { shootId: 'c' })
const evening = called(at(6, '13:00'), at(6, '23:00'))

test.each([
  ['a call at its wrap', at(6, '18:40'), [day], '06 07:00–18:30 45 b'],
  ['no wrap yet', at(6, '17:12'), [noWrap], '06 07:00–17:12 30 b'],
  [
    'no wrap, past midnight',
    at(7, '00:20'),
    [called(at(6, '15:00'), null)],
    '06 15:00–00:20 30 b',
  ],
  ['no wrap, before the call', at(6, '06:00'), [noWrap], null],
  ['long before its wrap', at(6, '12:00'), [day], 'future-end'],
  [
    'last night, with today’s to come',
    at(6, '02:30'),
    [night, evening],
    '05 16:00–02:00 30 b',
  ],
  [
    'the wrapped one of two',
    at(6, '13:30'),
    [morning, evening],
    '06 06:00–11:00 30 c',
  ],
  [
    'the later one of two',
    at(6, '23:00'),
    [morning, evening],
    '06 13:00–23:00 30 b',
  ],
  [
    'a call for the day before',
    at(6, '09:00'),
    [called(at(6, '01:00'), at(6, '08:00'), { date: '2026-05-05' })],
    '05 01:00–08:00 30 b',
  ],
  ['only yesterday’s, missing', at(6, '19:00'), [night], '06 09:00–19:00 30 a'],
  ['only tomorrow’s', at(5, '19:00'), [day], '05 09:00–19:00 30 a'],
  [
    'a declined call',
    at(6, '19:00'),
    [{ ...day, state: 'declined' as const }],
    '06 09:00–19:00 30 a',
  ],
  ['no signal', at(6, '19:00'), undefined, '06 09:00–19:00 30 a'],
])('"Log today" with %s', (_name, now, calls, expected) => {
  expect(phone(now, calls).outcome()).toBe(expected)
})

test('a logged day opens, until another call of that date has begun', () => {
  const shoot = { kind: 'listed', id: 'c', name: 'Other' } as const
  for (const more of [{ shoot }, { shoot: SAME_AS_LAST }]) {
    const days = [logged(at(6, '06:00'), at(6, '11:15'), more)]
    const outcome = (clock: string) =>
      phone(at(6, clock), [morning, evening], days).outcome()
    expect(outcome('12:00')).toBe('corrects 06:00–11:15')
    expect(outcome('23:00')).toBe('06 13:00–23:00 0 b')
  }
})

test('a missing day opens from its call, by its link or its date, and never ends now', () => {
  const { context, outcome } = phone(at(9, '12:00'), [night, noWrap])
  expect(outcome(openCall(night, context))).toBe('05 16:00–02:00 30 b')
  expect(outcome(openNewDay('2026-05-05', context))).toBe('05 16:00–02:00 30 b')
  expect(openCall(noWrap, context).draft.times[1]).toEqual({ text: '' })
})

test('with no day of their own, a person gets the shoot that they were last called for', () => {
  const shootOf = (calls: DayCall[]) =>
    openToday(phone(at(8, '19:00'), calls, []).context).draft.shoot?.id
  expect(shootOf([day])).toBe('b')
  expect(shootOf([{ ...day, state: 'declined' }])).toBeUndefined()
})

test('two taps save a call exactly as it was called, also when the clocks change', () => {
  const midnights = [
    '2026-05-07T00:00+02:00',
    '2026-03-28T00:00+01:00',
    '2026-10-24T00:00+02:00',
  ]
  fc.assert(
    fc.property(
      fc.constantFrom(...midnights.map(Date.parse)),
      fc.nat(191),
      fc.integer({ min: 5, max: 64 }),
      fc.integer({ min: -60, max: 360 }),
      (midnight, start, quarters, late) => {
        const stamp = (quarter: number) =>
          deviceStamp(midnight + quarter * 900_000)
        const [startAt, endAt] = [stamp(start), stamp(start + quarters)]
        const { context, payload } = phone(
          laterBy(endAt, late),
          [called(startAt, endAt)],
          [],
        )
        const form = openToday(context)
        expect(nextQuestion(form, context)).toBeUndefined()
        expect(payload(form)).toMatchObject({ startAt, endAt, shootId: 'b' })
      },
    ),
    { seed: 12, numRuns: 1000 },
  )
})
