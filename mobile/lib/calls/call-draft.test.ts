import { expect, test } from 'vitest'

import {
  draftOfCall,
  newDraft,
  readCallDraft,
  stepClock,
  usualShootId,
} from './call-draft.ts'

const timeZone = 'Europe/Madrid'
const now = new Date('2027-03-25T23:30:00Z')
const people = ['ana', 'ben', 'left'].map((id) => ({
  id,
  name: id,
  department: null,
  logsHours: id !== 'left',
}))
const callOn = (date: string, start: string, more = {}): any => ({
  id: date,
  shootId: 'film',
  date,
  startAt: `${date}T${start}:00+01:00`,
  endAt: `${date}T20:00:00+01:00`,
  mealMinutes: 45,
  userIds: ['ana', 'left'],
  place: 'Stage 4',
  note: 'Rain',
  ...more,
})
const draft = draftOfCall(callOn('2027-03-26', '08:00'), timeZone)
const read = (more: object) => readCallDraft({ ...draft, ...more }, timeZone)

test('a new call is the shoot’s last, without leavers, on the company’s first free date from tomorrow', () => {
  const calls = [
    callOn('2027-03-26', '07:00'),
    callOn('2027-03-27', '09:00'),
    callOn('2027-03-27', '10:00', { userIds: ['ben'] }),
    callOn('2027-04-20', '11:00'),
    callOn('2027-04-21', '12:00', { shootId: 'advert' }),
  ]
  const planning = { timeZone, people, calls }
  expect(usualShootId(planning, ['advert', 'film'], now)).toBe('film')
  expect(usualShootId(planning, ['new', 'newer'], now)).toBeNull()
  expect(newDraft(planning, 'film', now)).toMatchObject({
    date: '2027-03-28',
    start: '09:00',
    end: '20:00',
    meal: '45',
    userIds: ['ana'],
    place: '',
    note: '',
  })
  expect(newDraft(planning, 'new', now)).toMatchObject({
    date: '2027-03-27',
    start: '',
    userIds: [],
  })
})

test('repeats keep the clock time over a change of the clocks', () => {
  const { calls } = read({
    start: '830',
    end: '',
    repeatOn: ['2027-03-29', '2027-03-01'],
  })
  expect(calls.map(({ startAt, endAt }) => [startAt, endAt])).toEqual([
    ['2027-03-26T08:30:00+01:00', null],
    ['2027-03-29T08:30:00+02:00', null],
  ])
})

test('a time that is skipped or comes twice is never guessed', () => {
  const night = { start: '18', end: '230' }
  expect(read({ ...night, date: '2027-03-27' })).toMatchObject({
    calls: [],
    errors: { end: 'The clocks skip 02:30 on Sun 28 Mar' },
  })
  const { calls, twice } = read({ ...night, date: '2027-10-30' })
  expect(calls).toEqual([])
  const picked = { end: twice.end![1] }
  expect(read({ ...night, date: '2027-10-30', picked }).calls[0]!.endAt).toBe(
    '2027-10-31T02:30:00+01:00',
  )
})

test('a start stepped past midnight stays with its shooting day', () => {
  const stepped = stepClock({ ...draft, start: '23:45', end: '9' }, 'start', 1)
  const [call] = read(stepped).calls
  expect(call).toMatchObject({
    date: '2027-03-26',
    startAt: '2027-03-27T00:00:00+01:00',
    endAt: '2027-03-27T09:00:00+01:00',
  })
  expect(read(draftOfCall(call!, timeZone)).calls).toEqual([call])
})

test.each([
  [{ date: '' }, 'date'],
  [{ start: '25' }, 'start'],
  [{ end: 'late' }, 'end'],
  [{ end: '8' }, 'end'],
  [{ meal: '1.5' }, 'meal'],
  [{ end: '830' }, 'meal'],
  [{ userIds: [] }, 'crew'],
  [{ shootId: null }, 'shoot'],
])('%o has an error on %s', (more, field) => {
  expect(Object.keys(read(more).errors)).toEqual([field])
})
