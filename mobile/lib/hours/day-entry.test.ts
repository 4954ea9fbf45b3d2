import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { weekRange } from '@film-crew/domain/calendar'

import { logged } from '../../testing/day-fixtures.ts'
import { pickDate } from './draft-edits.ts'
import { asDayEntry, judgeDay } from './day-entry.ts'
import { correctionOfDay, payloadOfDay } from './day-form.ts'
import { openAnother, openRetry } from './day-opening.ts'
import { SAME_AS_LAST, dayEntriesOf } from './logged-days.ts'
import { requestsToShow } from './shown-requests.ts'

beforeEach(() => vi.stubEnv('TZ', 'Europe/Madrid'))
afterEach(() => vi.unstubAllEnvs())

const context = {
  now: new Date('2026-05-09T12:00+02:00'),
  days: [],
  shoots: undefined,
  newId: () => 'new',
}
const crew = { isOffice: false, closedThrough: '2026-05-06', reason: '' }
const dayOn = (day: number) =>
  logged(`2026-05-0${day}T20:00:00+02:00`, `2026-05-0${day + 1}T04:00:00+02:00`)

test.each([
  [6, 6, {}, 'request'],
  [7, 7, {}, 'own'],
  [7, 6, {}, 'request'],
  [6, 7, {}, 'request'],
  [6, 6, { closedThrough: null }, 'own'],
  [6, 6, { isOffice: true }, 'office'],
  [7, 7, { isOffice: true }, 'own'],
  [7, 7, { isOffice: true, userId: 'ana' }, 'office'],
])(
  'closed through the 6th, a night from the %ith to the %ith with %o is %s',
  (from, to, more, kind) => {
    const opened = correctionOfDay(dayOn(from))
    const form = { ...opened, draft: pickDate(opened.draft, `2026-05-0${to}`) }
    const judge = (reason: string) =>
      judgeDay(form, context, { ...crew, ...more, reason })
    expect(judge('').kind).toBe(kind)
    expect(payloadOfDay(form, judge('  ')) !== null).toBe(kind === 'own')
    expect(payloadOfDay(form, judge('Forgot'))).not.toBeNull()
  },
)

test('"same shoot" is neither asked of the office, nor proposed after a request', () => {
  const form = correctionOfDay({ ...dayOn(5), shoot: SAME_AS_LAST })
  expect(judgeDay(form, context, crew).errors.shoot).toBeDefined()
  expect(openAnother(context).draft.shoot).toBe(SAME_AS_LAST)
  expect(
    openAnother({ ...context, needsNamedShoot: true }).draft.shoot,
  ).toBeNull()
})

test('a refused request opens again with its day and its reason', () => {
  const save = { ...dayOn(5), shootName: 'Fro', note: 'Rain' }
  const entry = asDayEntry({
    type: 'request.create',
    payload: { id: 'r', reason: 'Forgot', save },
  } as never)
  expect(openRetry(entry as never, context)).toMatchObject({
    id: save.id,
    reason: 'Forgot',
    draft: { date: '2026-05-05', note: 'Rain', shoot: { name: 'Fro' } },
  })
})

test('entries for someone else are theirs alone', () => {
  const entries = [undefined, 'me', 'ana'].map((userId) => ({
    type: 'workday.save',
    payload: { userId },
  })) as never[]
  expect(dayEntriesOf(entries, 'me')).toEqual(entries.slice(0, 2))
  expect(dayEntriesOf(entries, 'me', 'ana')).toEqual(entries.slice(2))
})

test('an answer shows in every week while it is news, and then in its own', () => {
  const requests = ['waiting', 'accepted', 'declined'].map((state) => ({
    state,
    date: '2026-04-01',
    createdAt: '2026-05-01T10:00:00Z',
  })) as never[]
  const shown = (week: string, today: string) =>
    requestsToShow(requests, weekRange(week), today).length
  expect(
    ['2026-05-02', '2026-05-10', '2026-06-01'].map((today) =>
      shown('2026-W19', today),
    ),
  ).toEqual([3, 2, 1])
  expect(shown('2026-W14', '2026-06-01')).toBe(3)
})
