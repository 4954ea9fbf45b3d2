import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { deviceStamp, laterBy } from '@film-crew/domain/hours/stamp'

import { SHOOT, logged } from '../../testing/day-fixtures.ts'
import { at, editorAt, shoot } from '../../testing/editor-rig.ts'
import { pickDate } from './draft-edits.ts'
import { correctionOfDay } from './day-form.ts'
import { openDate, openRetry, openToday } from './day-opening.ts'
import type { LoggedDay } from './logged-days.ts'

beforeEach(() => vi.stubEnv('TZ', 'Europe/Madrid'))
afterEach(() => vi.unstubAllEnvs())

test('the date follows the times, and not the last day', () => {
  const { context, question, payload, retype } = editorAt(at(4, '15:10'), [
    logged(at(1, '16:00'), at(2, '02:00')),
  ])
  const form = retype(openToday(context), '7', '15')
  expect(question(form)).toBeUndefined()
  expect(payload(form)).toMatchObject({ date: '2026-05-04', base: undefined })
})

test.each([
  ['00:59', '2026-05-04'],
  ['01:00', '2026-05-03'],
  ['08:00', '2026-05-03'],
  ['08:01', '2026-05-04'],
])('at %s, 16:00–02:00 is on %s', (clock, date) => {
  const { context, payload } = editorAt(at(4, clock), [
    logged(at(1, '16:00'), at(2, '02:00')),
  ])
  expect(payload(openToday(context))?.date).toBe(date)
})

test('before a usual start it is today, with a question that offers yesterday', () => {
  const { context, question, payload, answer } = editorAt(at(4, '07:50'), [
    logged(at(1, '08:00'), at(1, '20:30')),
  ])
  const form = openToday(context)
  expect(payload(form)?.date).toBe('2026-05-04')
  expect(question(form)?.topic).toBe('ahead')
  expect(payload(answer(form, /^Sun 3 May/))?.date).toBe('2026-05-03')
})

test('"Log today" never opens yesterday for correction, and offers today', () => {
  const tuesday = logged(at(5, '16:00'), at(5, '23:30'))
  const afternoon = editorAt(at(6, '15:30'), [tuesday])
  expect(afternoon.payload(openToday(afternoon.context))).toMatchObject({
    id: 'new',
    date: '2026-05-06',
  })

  const { context, payload, answer, retype } = editorAt(at(6, '03:00'), [
    tuesday,
  ])
  const form = retype(openToday(context), '16', '23')
  expect(payload(form)).toBeNull()
  expect(payload(answer(form, /^Log Wed/))).toMatchObject({
    id: 'new',
    date: '2026-05-06',
  })
  expect(payload(answer(form, /^Correct/))).toMatchObject({
    id: tuesday.id,
    base: { endAt: tuesday.endAt },
  })
})

test('a new date for a logged day moves it or keeps both, as asked', () => {
  const tuesday = logged(at(5, '16:00'), at(5, '23:30'))
  const { payload, answer } = editorAt(at(7, '12:00'), [tuesday])
  const opened = correctionOfDay(tuesday)
  const form = { ...opened, draft: pickDate(opened.draft, '2026-05-06') }
  expect(payload(answer(form, /^Keep both/))).toMatchObject({
    id: 'new',
    date: '2026-05-06',
    base: undefined,
  })
  expect(payload(answer(form, /^Move/))).toMatchObject({
    id: tuesday.id,
    date: '2026-05-06',
    base: { date: '2026-05-05' },
  })
})

test('"counts for the day before", a split and a note are not inherited', () => {
  const night = logged(at(6, '00:30'), at(6, '04:00'), {
    date: '2026-05-05',
    note: 'Rain',
    pauses: [{ startAt: at(6, '02:00'), endAt: at(6, '03:00') }],
  })
  const { context, payload, retype } = editorAt(at(6, '15:10'), [night])
  expect(openToday(context).draft.times).toHaveLength(2)
  for (const form of [openToday(context), openDate('2026-05-06', context)])
    expect(payload(retype(form, '530', '15'))).toMatchObject({
      date: '2026-05-06',
      startAt: at(6, '05:30'),
      note: '',
    })
})

test('a shoot that the person has not worked on is never picked', () => {
  const proposed = (days: LoggedDay[], shoots: ReturnType<typeof shoot>[]) =>
    openToday(editorAt(at(6, '20:00'), days, { shoots }).context).draft.shoot
  const days = [logged(at(5, '08:00'), at(5, '20:00'))]
  expect(proposed(days, [shoot('a', false), shoot('b')])).toBeNull()
  expect(proposed([], [shoot('b')])).toBeNull()
  expect(proposed(days, [shoot('a'), shoot('b')])).toEqual(SHOOT)
})

test('9 and 6 is asked about, and 16 hours is not', () => {
  const { context, question, payload, answer, retype, edit } = editorAt(
    at(6, '18:10'),
    [],
  )
  const form = retype(edit(openToday(context), { shoot: SHOOT }), '9', '6')
  expect(question(form)?.topic).toBe('long')
  expect(payload(answer(form, /18:00/))?.endAt).toBe(at(6, '18:00'))
  expect(question(retype(form, '2', '18'))).toBeUndefined()
  expect(editorAt(at(7, '06:05'), []).question(form)?.answers).toHaveLength(1)
})

test('a long shift that has not begun is first asked for its date', () => {
  const { context, question, retype, edit } = editorAt(at(6, '00:29'), [])
  const opened = edit(openDate('2026-05-06', context), { shoot: SHOOT })
  expect(question(retype(opened, '8', '00:29'))?.topic).toBe('ahead')
})

test('"Correct that day" from another time zone keeps the day’s offset', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles')
  const { context, payload, answer, retype } = editorAt(at(7, '12:00'), [
    logged(at(4, '08:00'), at(4, '18:00')),
  ])
  const form = retype(openDate('2026-05-04', context), '8', '19')
  expect(payload(answer(form, /^Correct/))).toMatchObject({
    startAt: at(4, '08:00'),
    endAt: at(4, '19:00'),
  })
})

test('a retried entry keeps its base, and a lost "same shoot" asks even with no list', () => {
  const { context } = editorAt(at(7, '12:00'), [])
  const payload = {
    id: 'x',
    startAt: at(4, '08:00'),
    endAt: at(4, '18:00'),
    mealMinutes: 0,
    sameShootAsLast: true,
    base: { note: 'Old' },
  }
  const entry = {
    type: 'workday.save',
    payload,
    failure: { code: 'no_earlier_day' },
  }
  expect(
    openRetry(entry as never, { ...context, shoots: undefined }),
  ).toMatchObject({
    id: 'x',
    base: payload.base,
    draft: { shoot: null },
    needsNamedShoot: true,
  })
})

test('at any hour, two taps save a day only at its wrap, and otherwise ask', () => {
  // A usual day, and those on which the clocks change.
  const midnights = [
    '2026-05-07T00:00+02:00',
    '2026-03-29T00:00+01:00',
    '2026-10-25T00:00+02:00',
  ]
  const shapes = fc.record({
    midnight: fc.constantFrom(...midnights.map(Date.parse)),
    minute: fc.nat(59),
    daysAgo: fc.integer({ min: 1, max: 4 }),
    startQuarter: fc.nat(95),
    quarters: fc.integer({ min: 3, max: 96 }),
    isSplit: fc.boolean(),
    countsForDayBefore: fc.boolean(),
  })
  let saved = 0
  fc.assert(
    fc.property(shapes, (shape) => {
      const startMs =
        shape.midnight +
        (shape.startQuarter * 15 - shape.daysAgo * 1440) * 60_000
      const startAt = deviceStamp(startMs)
      const isNight = shape.countsForDayBefore && shape.startQuarter < 20
      const last = logged(
        startAt,
        deviceStamp(startMs + shape.quarters * 900_000),
        {
          date: laterBy(startAt, isNight ? -1440 : 0).slice(0, 10),
          pauses: shape.isSplit
            ? [{ startAt: laterBy(startAt, 15), endAt: laterBy(startAt, 30) }]
            : [],
        },
      )
      for (let hour = 0; hour < 24; hour++) {
        const nowMs = shape.midnight + (hour * 60 + shape.minute) * 60_000
        const { context, question, payload } = editorAt(deviceStamp(nowMs), [
          last,
        ])
        const form = openToday(context)
        const day = question(form) ? null : payload(form)
        if (!day) continue
        saved += 1
        const minutesAgo = (nowMs - Date.parse(day.endAt)) / 60_000
        expect(day.id).toBe('new')
        expect(shape.isSplit).toBe(false)
        expect(minutesAgo).toBeLessThanOrEqual(360)
        expect(minutesAgo).toBeGreaterThanOrEqual(-60)
      }
    }),
    { seed: 9, numRuns: 300 },
  )
  expect(saved).toBeGreaterThan(500)
})

test('a usual day takes two taps from an hour before its wrap until six hours after', () => {
  for (let start = 0; start < 24; start++) {
    const startAt = laterBy(at(1, '00:00'), start * 60)
    const last = logged(startAt, laterBy(startAt, 12 * 60))
    for (const minutes of [-60, 0, 360]) {
      const { context, question, payload } = editorAt(
        laterBy(last.endAt, 3 * 1440 + minutes),
        [last],
      )
      const form = openToday(context)
      expect(question(form)).toBeUndefined()
      expect(payload(form)?.startAt).toBe(laterBy(startAt, 3 * 1440))
    }
  }
})
