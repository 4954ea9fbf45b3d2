import { datesOfWeek, weekRange } from '@film-crew/domain/calendar'
import {
  groupByPerson,
  unansweredCalls,
} from '@film-crew/domain/calls/person-calls'
import { weekField } from '@film-crew/domain/fields'
import { formatDuration, sumOf } from '@film-crew/domain/hours/figures'
import { clockOfStamp } from '@film-crew/domain/hours/stamp'
import type {
  CallFacts,
  CrewMember,
} from '@film-crew/domain/calls/call-contract'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { ReadReply } from '@film-crew/domain/reads'

import { figuresOf, shootKey } from '../hours/logged-days.ts'
import type { LoggedDay } from '../hours/logged-days.ts'
import type { Shown } from '../queue/apply-entries.ts'

/** A day from the server, or one of the office's that waits to be sent. */
export type WeekDay = Shown<
  Pick<
    WorkDay,
    | 'id'
    | 'date'
    | 'shootId'
    | 'shootName'
    | 'workedMinutes'
    | 'overtimeMinutes'
    | 'turnaroundMinutes'
    | 'turnaroundShort'
  >
>

export interface CrewWeek extends Omit<ReadReply<'crewWeek'>, 'people'> {
  people: (CrewMember & { days: WeekDay[] })[]
}

/** `shown` is a person's days with the waiting entries applied. Those that no entry touches keep the server's figures. */
export function withWaitingDays(
  week: string,
  saved: readonly WorkDay[],
  shown: readonly LoggedDay[],
): WeekDay[] {
  const { from, to } = weekRange(week)
  return shown
    .filter(({ date }) => date >= from && date <= to)
    .map((day) => {
      const stored = saved.find(({ id }) => id === day.id)
      if (stored && !day.waiting) return stored
      const {
        overtimeMinutes = 0,
        turnaroundMinutes = null,
        ...figures
      } = figuresOf(day, shown)
      return {
        ...day,
        ...figures,
        overtimeMinutes,
        turnaroundMinutes,
        shootId: shootKey(day.shoot),
        shootName: day.shoot.name,
      }
    })
}

export interface CrewFilter {
  shootId?: string
  department?: string
}

/** One thing in a person's date. Two shoots on a date make two. */
export type DateItem =
  | { kind: 'day'; day: WeekDay }
  | { kind: 'missing' | 'called' | 'declined'; call: CallFacts }
  | { kind: 'blank' }

export interface WeekTotals {
  workedMinutes: number
  overtimeMinutes: number
  shortCount: number
  missingCount: number
}

export interface WeekRow extends WeekTotals {
  person: CrewMember
  cells: { date: string; items: DateItem[] }[]
}

export function weekRows(
  { week, people, calls }: CrewWeek,
  { shootId, department }: CrewFilter,
): WeekRow[] {
  const dates = datesOfWeek(week)
  const isOfShoot = (one: { shootId: string }): boolean =>
    !shootId || one.shootId === shootId
  const callsOf = groupByPerson(calls.filter(isOfShoot))
  return people.flatMap((person): WeekRow[] => {
    const days = person.days.filter(isOfShoot)
    const own = callsOf.get(person.id) ?? []
    if (department && person.department !== department) return []
    if (shootId && days.length + own.length === 0) return []
    const unanswered = unansweredCalls(person.id, own, days)

    function itemsOn(date: string): DateItem[] {
      const isOn = (one: { date: string }): boolean => one.date === date
      const items = [
        ...days.filter(isOn).map((day): DateItem => ({ kind: 'day', day })),
        ...unanswered.filter(isOn).map((call): DateItem => ({
          kind: call.isOver ? 'missing' : 'called',
          call,
        })),
      ]
      if (items.length > 0) return items
      const declined = own.find(isOn)
      return [
        declined ? { kind: 'declined', call: declined } : { kind: 'blank' },
      ]
    }

    return [
      {
        person,
        cells: dates.map((date) => ({ date, items: itemsOn(date) })),
        workedMinutes: sumOf(days, 'workedMinutes'),
        overtimeMinutes: sumOf(days, 'overtimeMinutes'),
        shortCount: days.filter((day) => day.turnaroundShort).length,
        missingCount: unanswered.filter(({ isOver }) => isOver).length,
      },
    ]
  })
}

export function totalsOf(rows: readonly WeekRow[]): WeekTotals {
  return {
    workedMinutes: sumOf(rows, 'workedMinutes'),
    overtimeMinutes: sumOf(rows, 'overtimeMinutes'),
    shortCount: sumOf(rows, 'shortCount'),
    missingCount: sumOf(rows, 'missingCount'),
  }
}

export function shootIdsOf({ people, calls }: CrewWeek): Set<string> {
  const work = [...people.flatMap(({ days }) => days), ...calls]
  return new Set(work.map(({ shootId }) => shootId))
}

export function departmentsOf(
  people: readonly Pick<CrewMember, 'department'>[],
): string[] {
  return [
    ...new Set(people.flatMap(({ department }) => department ?? [])),
  ].sort((one, other) => one.localeCompare(other))
}

/** Where a cell leads. A date to come can't be logged yet, but its call can be changed. */
export function pathOfItem(
  item: DateItem,
  userId: string,
  date: string,
  today: string,
): string | undefined {
  const path = `/admin/week/day?userId=${userId}&date=${date}`
  if (item.kind === 'day') return `${path}&id=${item.day.id}`
  if (item.kind === 'blank') return date > today ? undefined : path
  return date > today
    ? `/admin/calls/edit?id=${item.call.id}`
    : `${path}&call=${item.call.id}`
}

function wordsFor(item: DateItem): string[] {
  if (item.kind === 'blank') return ['not logged']
  if (item.kind !== 'day') {
    const { shootName, startAt } = item.call
    const states = {
      missing: 'missing',
      declined: 'didn’t work',
      called: `called for ${clockOfStamp(startAt)}`,
    }
    return [states[item.kind], shootName]
  }
  const { day } = item
  return [
    `${formatDuration(day.workedMinutes)} worked`,
    day.overtimeMinutes > 0
      ? `${formatDuration(day.overtimeMinutes)} overtime`
      : '',
    day.turnaroundShort
      ? `short turnaround of ${formatDuration(day.turnaroundMinutes ?? 0)}`
      : '',
    day.shootName,
    day.waiting ? 'waiting to be sent' : '',
  ]
}

export function describeItem(
  item: DateItem,
  name: string,
  day: string,
): string {
  return `${name}, ${day}: ${wordsFor(item).filter(Boolean).join(', ')}`
}

/** A link may name a week that does not exist. */
export function readWeekParam(text: string | undefined): string | undefined {
  try {
    weekRange(weekField.parse(text))
    return text
  } catch {
    return undefined
  }
}
