import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { formatShift, workedIn } from '@film-crew/domain/hours/figures'

import { SHOOT, logged, timesOf } from '../../testing/day-fixtures.ts'
import { at, editorAt } from '../../testing/editor-rig.ts'
import { addPart, removePart } from './draft-edits.ts'
import { checkDay, correctionOfDay } from './day-form.ts'
import { openAnother, openDate, openToday } from './day-opening.ts'

beforeEach(() => vi.stubEnv('TZ', 'Europe/Madrid'))
afterEach(() => vi.unstubAllEnvs())

test('a second block becomes a second part, from the logged day or a new one', () => {
  const morning = logged(at(6, '07:00'), at(6, '11:00'), { mealMinutes: 30 })
  const { context, question, payload, answer, retype, edit } = editorAt(
    at(6, '23:00'),
    [morning],
  )
  for (const opened of [openToday(context), openAnother(context)]) {
    const form = answer(retype(opened, '17', '23'), /second part/)
    expect(question(form)).toBeUndefined()
    expect(payload(form)).toMatchObject({
      id: morning.id,
      base: { endAt: morning.endAt },
    })
    expect(formatShift(payload(form)!)).toBe('07:00–11:00, 17:00–23:00')
    expect(workedIn(payload(form)!)).toBe(570)
  }
  const withTimes = (...texts: string[]) =>
    retype(openAnother(context), ...texts)
  expect(
    formatShift(payload(answer(withTimes('11', '15'), /second part/))!),
  ).toBe('07:00–15:00')
  expect(question(withTimes('10', '15'))?.answers).toMatchObject([
    { label: 'Correct that day' },
  ])

  const elsewhere = edit(retype(openToday(context), '17', '23'), {
    shoot: { ...SHOOT, id: 'b' },
  })
  expect(payload(answer(elsewhere, /^Keep both/))).toMatchObject({
    id: 'new',
    shootId: 'b',
    mealMinutes: 0,
  })
})

test.each([
  ['0', 690],
  ['30', 660],
  ['45', 645],
])('a second part’s meal of %s is added to the first’s', (meal, worked) => {
  const first = logged(at(6, '07:00'), at(6, '13:00'), { mealMinutes: 30 })
  const { context, payload, answer, retype, edit } = editorAt(at(6, '23:00'), [
    first,
  ])
  for (const opened of [openToday(context), openAnother(context)]) {
    const form = edit(retype(opened, '17', '23'), { meal })
    expect(workedIn(payload(answer(form, /second part/))!)).toBe(worked)
  }
})

test('a meal that was only filled in is added if the person says so', () => {
  const first = logged(at(6, '07:00'), at(6, '11:00'), { mealMinutes: 30 })
  const { context, answer, retype } = editorAt(at(6, '23:00'), [first])
  const form = retype(openToday(context), '17', '23')
  expect(answer(form, /second part/).draft.meal).toBe('30')
  expect(answer(form, /its own 30 min meal/).draft.meal).toBe('60')
})

test('a part that is added by its button has its own meal, which goes when it does', () => {
  const first = logged(at(6, '07:00'), at(6, '11:00'), { mealMinutes: 30 })
  const { context, payload, retype, edit } = editorAt(at(6, '23:00'), [first])
  const opened = openToday(context)
  const added = edit(opened, addPart(addPart(opened.draft)))
  const form = retype(added, '7', '11', '12', '16', '17', '22')
  expect(payload(form)?.mealMinutes).toBe(30)

  const withMeals = edit(form, { addedMeals: ['45', '15'] })
  expect(payload(withMeals)?.mealMinutes).toBe(90)
  const without = (part: number) =>
    payload(edit(withMeals, removePart(withMeals.draft, part, context.now)))
      ?.mealMinutes
  expect([0, 1, 2].map(without)).toEqual([60, 45, 75])
  for (const typed of ['', 'x', '-30', '211'])
    expect(
      checkDay(edit(form, { addedMeals: [typed, '0'] }), context).errors.meal,
    ).toMatch(/240/)
})

test.each([0, 1])(
  'removing part %s of a day with one meal for both asks for the meal',
  (part) => {
    const split = (mealMinutes: number) =>
      logged(at(6, '07:00'), at(6, '23:00'), {
        pauses: [{ startAt: at(6, '11:00'), endAt: at(6, '17:00') }],
        mealMinutes,
      })
    const { context, edit } = editorAt(at(6, '23:00'), [])
    const [withMeal, withNone] = [75, 0].map((meal) => {
      const form = correctionOfDay(split(meal))
      const left = edit(form, removePart(form.draft, part, context.now))
      return checkDay(left, context)
    })
    expect(withMeal!.shift).toBeUndefined()
    expect(withMeal!.errors.meal).toBe('Choose the meal break')
    expect(formatShift(withNone!.shift!)).toBe(
      ['17:00–23:00', '07:00–11:00'][part],
    )
  },
)

test('a part after midnight keeps its night when the first is removed', () => {
  const night = logged(at(5, '18:00'), at(6, '04:00'), {
    pauses: [{ startAt: at(5, '22:00'), endAt: at(6, '01:00') }],
    mealMinutes: 0,
  })
  const { context, payload, edit } = editorAt(at(6, '09:00'), [night])
  const form = correctionOfDay(night)
  expect(
    payload(edit(form, removePart(form.draft, 0, context.now))),
  ).toMatchObject({
    date: '2026-05-05',
    startAt: at(6, '01:00'),
    endAt: at(6, '04:00'),
  })
})

test('with two shoots logged today, "Log today" adds a part to either', () => {
  const other = { ...SHOOT, id: 'b' }
  const days = [
    logged(at(6, '06:30'), at(6, '09:00'), { mealMinutes: 15 }),
    logged(at(6, '10:00'), at(6, '13:00'), {
      shoot: other,
      mealMinutes: 30,
      note: 'Rain',
    }),
  ]
  const { context, payload, answer, retype, edit } = editorAt(
    at(6, '23:05'),
    days,
  )
  const opened = openToday(context)
  expect(edit(opened, { shoot: SHOOT }).draft.times).toEqual(timesOf('', ''))
  for (const form of [
    edit(retype(opened, '19', '23'), { shoot: SHOOT }),
    retype(edit(opened, { shoot: SHOOT }), '19', '23'),
  ]) {
    const day = payload(answer(form, /second part/))!
    expect(day).toMatchObject({ id: days[0]!.id, mealMinutes: 15, note: '' })
    expect(formatShift(day)).toBe('06:30–09:00, 19:00–23:00')
    expect(payload(answer(form, /^Correct/))?.mealMinutes).toBe(15)
  }
})

test('"Log today" asks before all new times replace those that they overlap', () => {
  const morning = logged(at(6, '08:00'), at(6, '14:30'))
  const { context, question, retype, edit } = editorAt(at(6, '22:00'), [
    morning,
  ])
  const form = retype(openToday(context), '14', '22')
  for (const shoot of [SHOOT, { ...SHOOT, id: 'b' }])
    expect(question(edit(form, { shoot }))).toMatchObject({
      title: 'Replace 08:00–14:30?',
      isOpen: true,
    })
  expect(question(retype(form, '8', '22'))).toBeUndefined()
})

test('a pause does not make a shift long, and another shoot fits in it', () => {
  const { context, outcome, retype, edit } = editorAt(at(6, '23:00'), [])
  const opened = edit(openToday(context), { shoot: SHOOT })
  expect(outcome(retype(opened, '630', '11', '17', '23'))).toBe(
    '06 06:30–11:00, 17:00–23:00 0 a',
  )

  const split = logged(at(6, '06:30'), at(6, '23:00'), {
    pauses: [{ startAt: at(6, '11:00'), endAt: at(6, '17:00') }],
  })
  const later = editorAt(at(6, '23:10'), [split])
  const other = later.edit(openAnother(later.context), {
    shoot: { ...SHOOT, id: 'b' },
  })
  expect(later.outcome(later.retype(other, '12', '16'))).toBe(
    '06 12:00–16:00 0 b',
  )
  expect(later.outcome(later.retype(other, '12', '18'))).toMatch(/^Overlaps/)
})

test('"Correct that day" shows both days, and keeps what was not given anew', () => {
  const theirs = logged(at(5, '08:00'), at(5, '18:00'), {
    mealMinutes: 45,
    note: 'From the report',
  })
  const { context, question, payload, answer, retype, edit } = editorAt(
    at(6, '12:00'),
    [theirs],
  )
  const mine = edit(retype(openDate('2026-05-05', context), '8', '20'), {
    note: 'Rain',
  })
  const withMeal = edit(mine, { meal: '0' })
  expect(question(withMeal)?.message.split('\n').slice(1)).toEqual([
    'Logged: 08:00–18:00, 45 min meal, “From the report”',
    'Yours: 08:00–20:00, no meal, “Rain”',
  ])
  expect(payload(answer(mine, /^Correct/))).toMatchObject({
    mealMinutes: 45,
    note: 'From the report\nRain',
  })
  expect(answer(withMeal, /^Correct/)).toMatchObject({
    draft: { meal: '0' },
    replaced: theirs,
  })
})
