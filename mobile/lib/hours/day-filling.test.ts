import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { deviceStamp, laterBy } from '@film-crew/domain/hours/stamp'

import { SHOOT, logged } from '../../testing/day-fixtures.ts'
import { at, called, editorAt } from '../../testing/editor-rig.ts'
import { withDeclines } from './day-calls.ts'
import { checkDay } from './day-form.ts'
import { openCall, openDate, openToday } from './day-opening.ts'
import { SAME_AS_LAST } from './logged-days.ts'
import type { DayCall } from './day-calls.ts'
import type { DayFormState } from './day-form.ts'

beforeEach(() => vi.stubEnv('TZ', 'Europe/Madrid'))
afterEach(() => vi.unstubAllEnvs())

const MONDAY = logged(at(4, '08:00'), at(4, '20:30'), { mealMinutes: 30 })
const editor = (now: string, calls?: DayCall[], days = [MONDAY]) =>
  editorAt(now, days, { calls })

const day = called(at(6, '07:00'), at(6, '18:30'), { mealMinutes: 45 })
const night = called(at(5, '18:00'), at(6, '04:00'), { mealMinutes: 60 })
const noWrap = called(at(6, '07:00'), null)
const morning = called(at(6, '06:00'), at(6, '11:00'), { shootId: 'c' })
const evening = called(at(6, '13:00'), at(6, '23:00'))

test.each([
  ['a call at its wrap', at(6, '18:40'), [day], '06 07:00–18:30 45 b'],
  ['a call with no wrap', at(6, '17:12'), [noWrap], 'Enter the end time'],
  ['a call that has not begun', at(6, '06:00'), [day], 'Enter the start time'],
  ['two calls', at(6, '23:00'), [morning, evening], '06 13:00–23:00 0 b'],
  ['only yesterday’s', at(6, '20:30'), [night], '06 08:00–20:30 30 a'],
  ['only tomorrow’s', at(5, '20:30'), [day], '05 08:00–20:30 30 a'],
  [
    'a call that was declined by mistake',
    at(6, '20:30'),
    [{ ...day, state: 'declined' as const }],
    '06 07:00–18:30 45 b',
  ],
  ['no calls at hand', at(6, '20:30'), undefined, '06 08:00–20:30 30 a'],
])('"Log today" with %s', (_name, now, calls, expected) => {
  const { context, outcome } = editor(now, calls)
  expect(outcome(openToday(context))).toBe(expected)
})

test('the morning after a call with no wrap, the day needs an end, whichever way it is opened', () => {
  const call = called(at(5, '18:00'), null)
  const lastNight = logged(at(4, '18:00'), at(5, '04:00'))
  const { context, outcome, typeEnd } = editor(
    at(6, '09:27'),
    [call],
    [lastNight],
  )
  expect(outcome(openCall(call, context))).toBe('Enter the end time')
  expect(outcome(openDate('2026-05-05', context))).toBe('Enter the end time')
  expect(outcome(openToday(context))).toBe('Enter the start time')
  expect(outcome(typeEnd(openCall(call, context), '4'))).toBe(
    '05 18:00–04:00 0 b',
  )
})

test('"Wrap now" ends the day at the minute of the tap', () => {
  const { context, outcome } = editor(at(6, '17:40'), [noWrap])
  const form = openCall(noWrap, context, '2026-05-06T15:12:41.000Z')
  expect(outcome(form)).toBe('06 07:00–17:12 0 b')
})

test('the minute of "Wrap now" does not follow to another date', () => {
  const { context, outcome, pick } = editor(at(6, '17:40'), [night, noWrap])
  const form = openCall(noWrap, context, '2026-05-06T15:12:41.000Z')
  expect(outcome(pick(form, '2026-05-05'))).toBe('05 18:00–04:00 60 b')
})

test('a day that overran midnight stays on its call’s date', () => {
  const calls = [5, 6].map((date) =>
    called(at(date, '08:00'), at(date, '18:00')),
  )
  const { context, payload, answer, typeEnd, retype } = editor(
    at(6, '00:29'),
    calls,
  )
  for (const form of [
    typeEnd(openCall(calls[0]!, context), '00:29'),
    retype(openToday(context), '8', '00:29'),
  ])
    // It is over 16 hours, which is asked about.
    expect(payload(answer(form, /^Yes/))).toMatchObject({
      date: '2026-05-05',
      startAt: at(5, '08:00'),
      endAt: at(6, '00:29'),
      shootId: 'b',
    })
})

test('a new date brings its call for what was not typed, and takes it back', () => {
  const { context, outcome, pick, typeEnd, edit } = editor(at(7, '21:00'), [
    night,
  ])
  const opened = openToday(context)
  expect(outcome(pick(opened, '2026-05-05'))).toBe('05 18:00–04:00 60 b')

  const typed = edit(typeEnd(opened, '5'), { meal: '30' })
  expect(outcome(pick(typed, '2026-05-05'))).toBe('05 18:00–05:00 30 b')
  expect(outcome(pick(pick(opened, '2026-05-05'), '2026-05-06'))).toBe(
    '06 08:00–20:30 30 a',
  )
})

test('a new shoot brings only its own call for what was not typed', () => {
  const lunch = { ...morning, mealMinutes: 60 }
  const { context, outcome, edit, retype } = editor(at(6, '23:00'), [
    lunch,
    day,
  ])
  const onShoot = (form: DayFormState, id: string) =>
    edit(form, { shoot: { ...SHOOT, id } })
  const opened = openCall(day, context)
  expect(outcome(onShoot(opened, 'c'))).toBe('06 06:00–11:00 60 c')

  const uncalled = onShoot(opened, 'a')
  expect(outcome(uncalled)).toBe('Enter the start time')
  expect(outcome(retype(uncalled, '9', '17'))).toBe('06 09:00–17:00 0 a')
  expect(outcome(onShoot(uncalled, 'b'))).toBe('06 07:00–18:30 45 b')
})

test('after a split day, no older day and none in its pause stands in for it', () => {
  const split = logged(at(5, '07:00'), at(5, '23:00'), {
    pauses: [{ startAt: at(5, '11:00'), endAt: at(5, '17:00') }],
    mealMinutes: 75,
  })
  const inPause = logged(at(5, '12:00'), at(5, '16:00'), {
    shoot: { ...SHOOT, id: 'b' },
  })
  const days = [MONDAY, split, inPause]
  expect(
    openToday(editor(at(6, '21:00'), [], days).context).draft,
  ).toMatchObject({
    times: [{ text: '' }, { text: '' }],
    meal: '0',
    shoot: SHOOT,
  })
  expect(openToday(editor(at(5, '23:05'), [], days).context).id).toBe(split.id)
})

test('a shift that has not begun asks which was meant, and yesterday’s is its call', () => {
  const { context, question, answer, outcome } = editor(at(6, '07:00'), [night])
  const form = openToday(context)
  expect(question(form)).toMatchObject({
    title: 'This shift has not begun yet',
    isOpen: true,
    answers: [
      { label: 'Tue 5 May, 18:00 to Wed 6 May, 04:00' },
      { label: 'Wed 6 May, 08:00 to 20:30' },
    ],
  })
  expect(outcome(answer(form, /^Tue/))).toBe('05 18:00–04:00 60 b')
})

test('a call that has not begun is asked about, also when its date was picked', () => {
  const { context, outcome } = editor(at(6, '06:30'), [day])
  expect(outcome(openDate('2026-05-06', context))).toBe('ahead')
})

test('hours that are logged already are not proposed again', () => {
  const early = logged(at(6, '01:00'), at(6, '07:00'), {
    date: '2026-05-05',
    mealMinutes: 30,
  })
  const { context } = editor(at(6, '08:00'), [], [early])
  for (const form of [openToday(context), openDate('2026-05-06', context)]) {
    expect(form.draft).toMatchObject({
      date: '2026-05-06',
      times: [{ text: '' }, { text: '' }],
      meal: '0',
    })
    expect(checkDay(form, context).twin).toBeUndefined()
  }
})

test('a logged day opens, until another call of that date has begun', () => {
  const shoot = { kind: 'listed', id: 'c', name: 'Other' } as const
  for (const more of [{ shoot }, { shoot: SAME_AS_LAST }]) {
    const days = [logged(at(6, '06:00'), at(6, '11:15'), more)]
    const opened = (clock: string) =>
      openToday(editor(at(6, clock), [morning, evening], days).context)
    expect(opened('12:00').id).toBe(days[0]!.id)
    expect(opened('23:00').call).toBe(evening)
  }
})

test('only an "I didn’t work" that is on its way answers a call', () => {
  const stateWith = (state: string) =>
    withDeclines(
      [{ ...day, state: 'missing' }],
      [{ type: 'call.decline', state, payload: { id: day.id } } as never],
    )[0]!.state
  expect(['waiting', 'sent', 'failed'].map(stateWith)).toEqual([
    'declined',
    'declined',
    'missing',
  ])
})

test('with no day of their own, a person gets the shoot that they were last called for', () => {
  const shootOf = (calls: DayCall[]) =>
    openToday(editor(at(8, '19:00'), calls, []).context).draft.shoot?.id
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
      fc.nat(48 * 60),
      (midnight, start, quarters, later) => {
        const stamp = (quarter: number) =>
          deviceStamp(midnight + quarter * 900_000)
        const [startAt, endAt] = [stamp(start), stamp(start + quarters)]
        const call = called(startAt, endAt)
        const { context, question, payload } = editor(
          laterBy(startAt, later),
          [call],
          [],
        )
        const form = openCall(call, context)
        expect(question(form)).toBeUndefined()
        expect(payload(form)).toMatchObject({ startAt, endAt, shootId: 'b' })
      },
    ),
    { seed: 12, numRuns: 1000 },
  )
})
