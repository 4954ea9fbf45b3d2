import { expect, test } from 'vitest'

import {
  findShortTurnarounds,
  formatShortTurnaround,
} from './short-turnarounds.ts'

const span = (
  day: number,
  start: string,
  end: string | null,
  more = {},
): any => ({
  id: `call ${day}`,
  userId: 'ana',
  userIds: ['ana'],
  declinedIds: [],
  state: 'open',
  shootId: 'film',
  shoot: { id: 'film' },
  date: `2027-01-0${day}`,
  startAt: `2027-01-0${day}T${start}:00+01:00`,
  endAt: end && `2027-01-0${day}T${end}:00+01:00`,
  minTurnaroundMinutes: 720,
  ...more,
})
const people = ['ana', 'ben'].map((id) => ({
  id,
  name: id,
  department: null,
  logsHours: true,
}))
const tuesday = span(5, '08:00', '22:00', { userIds: ['ana', 'ben'] })
const late = span(4, '10:00', '23:00')

test.each([
  ['a logged day', [late], [], ['9:00 before Tue 5 Jan']],
  ['exactly enough rest', [span(4, '10:00', '20:00')], [], []],
  ['a call not yet logged', [], [late], ['9:00 before Tue 5 Jan']],
  ['a day that ended before its wrap', [span(4, '10:00', '18:00')], [late], []],
  ['a declined call', [], [{ ...late, declinedIds: ['ana'] }], []],
  ['a call with no wrap', [], [{ ...late, endAt: null }], []],
  [
    'the next call',
    [late],
    [span(6, '06:00', null)],
    ['8:00 before Wed 6 Jan'],
  ],
  [
    'another shoot',
    [],
    [span(5, '07:00', '09:00', { shootId: 'advert' })],
    ['overlaps on Tue 5 Jan'],
  ],
  ['a call that is already logged', [late, span(5, '08:00', '20:00')], [], []],
])('the office’s warning, given %s', (_name, days, calls, told) => {
  const shorts = findShortTurnarounds([tuesday], { days, calls }, people)
  expect(shorts.map(formatShortTurnaround)).toEqual(told)
})

test('repeats are checked against each other', () => {
  const shorts = findShortTurnarounds(
    [tuesday, span(6, '08:00', '22:00')],
    { days: [], calls: [] },
    people,
  )
  expect(shorts).toMatchObject([{ person: { id: 'ana' }, minutes: 600 }])
})
