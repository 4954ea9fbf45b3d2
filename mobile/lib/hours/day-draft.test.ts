import { afterEach, describe, expect, test, vi } from 'vitest'

import { formatDuration, workedIn } from '@film-crew/domain/hours/figures'

import { SHOOT, draftOf, logged, timesOf } from '../../testing/day-fixtures.ts'
import { readDraft } from './day-draft.ts'
import { pickOffset, stepTime, typeTime } from './draft-edits.ts'
import { checkDay, correctionOfDay, payloadOfDay } from './day-form.ts'
import type { DayDraft } from './day-draft.ts'
import type { LoggedDay } from './logged-days.ts'

afterEach(() => vi.unstubAllEnvs())

const now = new Date('2027-01-06T12:00:00Z')

function typed(
  date: string,
  start: string,
  end: string,
  more: Partial<DayDraft> = {},
  days: LoggedDay[] = [],
) {
  const form = {
    id: 'new',
    isCorrection: false,
    given: [],
    draft: draftOf(date, [start, end], more),
  }
  const day = checkDay(form, { now, days })
  return {
    ...day,
    draft: form.draft,
    errors: {
      ...day.errors,
      start: day.times[0]?.error,
      end: day.times.at(-1)?.error,
    },
    worked: day.shift && formatDuration(workedIn(day.shift)),
    payload: payloadOfDay(form, day),
  }
}

function corrected(
  day: LoggedDay,
  { start, end, meal }: Record<string, string>,
) {
  let { draft } = correctionOfDay(day)
  if (start) draft = typeTime(draft, 0, start)
  if (end) draft = typeTime(draft, 1, end)
  return readDraft({ ...draft, meal: meal ?? draft.meal }, now, day)
}

describe.each([
  {
    zone: 'Europe/Madrid',
    forward: ['2026-03-28', '2026-03-29'],
    back: '2026-10-25',
    twice: '02:30',
    offsets: [120, 60],
  },
  {
    zone: 'America/Los_Angeles',
    forward: ['2026-03-07', '2026-03-08'],
    back: '2026-11-01',
    twice: '01:30',
    offsets: [-420, -480],
  },
  {
    zone: 'Australia/Adelaide',
    forward: ['2026-10-03', '2026-10-04'],
    back: '2026-04-05',
    twice: '02:30',
    offsets: [630, 570],
  },
])(
  'in $zone',
  ({ zone, forward: [eve = '', forward = ''], back, twice, offsets }) => {
    const inZone = (name: string, body: () => void) =>
      test(name, () => {
        vi.stubEnv('TZ', zone)
        body()
      })

    inZone(
      '10:30 to 01:15 ends the next day and stays on its start’s date',
      () => {
        expect(
          typed('2026-06-10', '1030', '115', { meal: '60' }),
        ).toMatchObject({
          worked: '13:45',
          payload: {
            date: '2026-06-10',
            endAt: expect.stringMatching(/^2026-06-11T01:15/),
          },
        })
      },
    )

    inZone(
      'a night when the clocks go forward is an hour shorter, and its skipped time is refused',
      () => {
        expect(typed(eve, '20:00', '08:00', { meal: '30' }).worked).toBe(
          '10:30',
        )
        expect(typed(forward, '02:30', '10:00').errors.start).toMatch(
          /^The clocks skipped 02:30/,
        )
        expect(typed(eve, '20:00', '02:30').errors.end).toMatch(
          /^The clocks skipped 02:30/,
        )
        expect(typed(forward, '01:00', '02:30').errors.end).toMatch(
          /^The clocks skipped 02:30/,
        )
      },
    )

    inZone('a time that came twice is asked about', () => {
      expect(typed(back, '00:30', twice)).toMatchObject({
        payload: null,
        errors: { end: expect.stringContaining('came twice') },
      })
      const [first, second] = offsets.map((endOffset) =>
        workedIn(
          readDraft(
            pickOffset(draftOf(back, ['00:30', twice]), 1, endOffset),
            now,
          ).shift!,
        ),
      )
      expect(second! - first!).toBe(60)
    })

    inZone(
      'correcting only the end of a Madrid day leaves its start where it was',
      () => {
        const { shift } = corrected(
          logged('2026-10-25T02:05:00+02:00', '2026-10-25T04:00:00+01:00'),
          { end: '05:00' },
        )
        expect(shift).toMatchObject({
          startAt: '2026-10-25T02:05:00+02:00',
          endAt: '2026-10-25T05:00:00+01:00',
        })
        expect(formatDuration(workedIn(shift!))).toBe('3:55')
      },
    )

    inZone(
      'a day logged elsewhere keeps its offset, and an untouched 24-hour day its length',
      () => {
        expect(
          corrected(
            logged('2026-06-10T08:00:00+05:45', '2026-06-10T18:00:00+05:45'),
            { start: '7' },
          ).shift?.startAt,
        ).toBe('2026-06-10T07:00:00+05:45')
        expect(
          corrected(
            logged('2026-06-10T08:00:00+02:00', '2026-06-11T08:00:00+02:00'),
            { meal: '60' },
          ).shift?.endAt,
        ).toBe('2026-06-11T08:00:00+02:00')
      },
    )

    inZone('mistakes are named beside their field', () => {
      expect(typed('2026-06-10', '8.5', '25:00').errors).toMatchObject({
        start: expect.any(String),
        end: expect.any(String),
      })
      expect(typed('2026-06-10', '9', '10', { meal: '90' }).errors.meal).toBe(
        'The meal break must be shorter than the shift',
      )
      expect(typed('2026-06-10', '9', '9').errors.end).toBe(
        'The end must be after the start',
      )
      expect(typed('2026-06-10', '9', '20', { meal: '241' }).payload).toBeNull()
      expect(typed('', '9', '20').errors.date).toBe('Choose the date')
    })

    inZone('an overlap names the first day, and a twin is found', () => {
      const { startAt, endAt } = typed('2026-06-10', '8', '14').shift!
      const first = logged(startAt, endAt)
      expect(
        typed('2026-06-10', '13', '18', { shoot: { ...SHOOT, id: 'b' } }, [
          first,
        ]).errors.start,
      ).toBe('Overlaps Faro, Wed 10 Jun 08:00–14:00')
      expect(typed('2026-06-10', '15', '18', {}, [first])).toMatchObject({
        twin: first,
        payload: null,
      })
    })

    inZone(
      'a night call stays on its shooting day when its start is changed',
      () => {
        const night = { countsForDayBefore: true }
        expect(typed('2026-06-09', '5:59', '12', night).payload).toMatchObject({
          date: '2026-06-09',
          startAt: expect.stringMatching(/^2026-06-10T05:59/),
        })
        expect(typed('2026-06-09', '9', '18', night).payload).toMatchObject({
          date: '2026-06-09',
          startAt: expect.stringMatching(/^2026-06-09T09:00/),
        })
        const day = logged(
          '2026-06-10T00:15:00+05:45',
          '2026-06-10T08:00:00+05:45',
          { date: '2026-06-09' },
        )
        expect(corrected(day, { start: '23:45' }).shift).toMatchObject({
          startAt: '2026-06-09T23:45:00+05:45',
          endAt: day.endAt,
        })
      },
    )

    inZone('each part follows the one before, over midnight too', () => {
      const split = (...texts: string[]) =>
        typed('2026-06-10', '', '', { times: timesOf(...texts) })
      expect(split('7', '11', '17', '23').worked).toBe('10:00')
      expect(split('18', '22', '1', '4')).toMatchObject({
        worked: '7:00',
        payload: { endAt: expect.stringMatching(/^2026-06-11T04:00/) },
      })
      for (const second of ['10', '11'])
        expect(split('7', '11', second, '15').errors.end).toMatch(/^Each part/)
    })
  },
)

test('steps land on quarters, and a start that crosses midnight moves by a quarter', () => {
  const step = (date: string, start: string, direction: -1 | 1) =>
    readDraft(
      stepTime(draftOf(date, [start, '12']), 0, direction, now),
      now,
    ).shift?.startAt.slice(0, 16)
  expect([
    step('2026-06-10', '807', 1),
    step('2026-06-10', '807', -1),
    step('2026-06-10', '8', -1),
    step('2026-06-10', '0', -1),
    step('2026-06-10', '2345', 1),
  ]).toEqual([
    '2026-06-10T08:15',
    '2026-06-10T08:00',
    '2026-06-10T07:45',
    '2026-06-09T23:45',
    '2026-06-11T00:00',
  ])
})
