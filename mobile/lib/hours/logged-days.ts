import { daysFrom } from '@film-crew/domain/calendar'
import { baseOf, isPendingValue } from '@film-crew/domain/corrections'
import { DAY_RECORD, dayValuesOf } from '@film-crew/domain/hours/day-record'
import {
  isShortTurnaround,
  overtimeIn,
  termsOfShoot,
  turnaroundBefore,
  workedIn,
} from '@film-crew/domain/hours/figures'
import { byStart } from '@film-crew/domain/hours/shift-rules'
import {
  MINUTE_MS,
  dateOfStamp,
  deviceStamp,
  minutesBetween,
} from '@film-crew/domain/hours/stamp'
import type { Values } from '@film-crew/domain/corrections'
import type { DayTerms, Shift, TimeSpan } from '@film-crew/domain/hours/figures'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { applyEntries } from '../queue/apply-entries.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'

/** With no shoot list at hand, the last two leave it to the server to find the shoot. */
export type ShootChoice =
  | { kind: 'listed'; id: string; name: string }
  | { kind: 'typed'; name: string; id?: undefined }
  | { kind: 'last'; name: string; id?: undefined }

export const SAME_AS_LAST: ShootChoice = {
  kind: 'last',
  name: 'Same shoot as my last day',
}

/** A day as the user knows it: from the server, or still in the queue. */
export interface LoggedDay extends Shift {
  id: string
  date: string
  pauses: TimeSpan[]
  note: string
  shoot: ShootChoice
  /** Null until the server has found the shoot. */
  terms: DayTerms | null
  corrected: boolean
  changedBy?: WorkDay['changedBy']
  /** Whether the server has some version of it. */
  isOnServer?: boolean
  waiting?: boolean
}

/** Undefined marks a figure that only the server can give. */
export interface DayFigures {
  workedMinutes: number
  overtimeMinutes: number | undefined
  turnaroundMinutes: number | null | undefined
  turnaroundShort: boolean
}

export type DayEntry = QueueEntry<'workday.save' | 'workday.delete'>

/** The entries about one person's days: by default, those of the user whose queue it is. */
export function dayEntriesOf(
  entries: readonly QueueEntry[],
  authorId: string,
  personId = authorId,
): DayEntry[] {
  return entries.filter(
    (entry): entry is DayEntry =>
      (entry.type === 'workday.save' || entry.type === 'workday.delete') &&
      (entry.payload.userId ?? authorId) === personId,
  )
}

export function dayFromServer(day: WorkDay): LoggedDay {
  const { id, date, startAt, endAt, pauses, mealMinutes, note } = day
  const shoot = {
    kind: 'listed',
    id: day.shootId,
    name: day.shootName,
  } as const
  return {
    id,
    date,
    startAt,
    endAt,
    pauses,
    mealMinutes,
    note,
    shoot,
    terms: day,
    corrected: day.correctedAt !== null,
    changedBy: day.changedBy,
    isOnServer: true,
  }
}

/** A day keeps its terms for as long as it stays on its shoot. */
export function termsFor(
  choice: ShootChoice | null,
  shoots: readonly Shoot[],
  earlier?: LoggedDay,
): DayTerms | null {
  if (!choice?.id) return null
  if (earlier?.shoot.id === choice.id && earlier.terms) return earlier.terms
  const shoot = shoots.find(({ id }) => id === choice.id)
  return shoot ? termsOfShoot(shoot) : null
}

/** How an entry names its shoot. */
export function shootFieldsOf(
  shoot: ShootChoice,
): { shootId: string } | { shootName: string } | { sameShootAsLast: true } {
  if (shoot.kind === 'listed') return { shootId: shoot.id }
  return shoot.kind === 'typed'
    ? { shootName: shoot.name }
    : { sameShootAsLast: true }
}

/** A day's fields, named as in reads. A correction sends them as its `base`. */
export function baseOfDay(day: LoggedDay): Values {
  return baseOf(
    DAY_RECORD,
    dayValuesOf({ ...day, ...shootFieldsOf(day.shoot) }),
  )
}

function shootOfEntry(
  { payload: { shootId, shootName }, about }: QueueEntry<'workday.save'>,
  shoots: readonly Shoot[],
  earlier?: LoggedDay,
): ShootChoice {
  // A merge puts the earlier day's shoot in the entry, and `about` may then name another.
  if (
    earlier &&
    shootId &&
    (shootId === earlier.shoot.id || isPendingValue(shootId))
  )
    return earlier.shoot
  const name = shoots.find(({ id }) => id === shootId)?.name ?? about
  if (shootId) return { kind: 'listed', id: shootId, name: name ?? 'Shoot' }
  return shootName ? { kind: 'typed', name: shootName } : SAME_AS_LAST
}

export function dayFromEntry(
  entry: QueueEntry<'workday.save'>,
  shoots: readonly Shoot[],
  earlier?: LoggedDay,
): LoggedDay {
  const { id, date, startAt, endAt, pauses, mealMinutes, note } = entry.payload
  const shoot = shootOfEntry(entry, shoots, earlier)
  return {
    id,
    date: date ?? dateOfStamp(startAt),
    startAt,
    endAt,
    pauses: pauses ?? earlier?.pauses ?? [],
    mealMinutes,
    note: note ?? earlier?.note ?? '',
    shoot,
    terms: termsFor(shoot, shoots, earlier),
    corrected: earlier?.corrected ?? false,
    isOnServer: earlier?.isOnServer,
  }
}

/** The server's days as they will be once the waiting entries have arrived, by start. */
export function overlayQueue(
  saved: readonly WorkDay[],
  entries: readonly DayEntry[],
  shoots: readonly Shoot[],
): LoggedDay[] {
  return applyEntries<LoggedDay>(
    saved.map(dayFromServer),
    entries,
    {
      'workday.save': {
        idOf: ({ id }) => id,
        apply: (day, entry) => dayFromEntry(entry, shoots, day),
      },
      'workday.delete': { idOf: ({ id }) => id, apply: () => undefined },
    },
    baseOfDay,
  ).sort(byStart)
}

/** `allDays` is by start, and undefined when the phone can't know what came before. */
export function figuresOf(
  day: Shift & Pick<LoggedDay, 'id' | 'terms'>,
  allDays: readonly LoggedDay[] | undefined,
): DayFigures {
  const workedMinutes = workedIn(day)
  const others = allDays?.filter(({ id }) => id !== day.id)
  const rest = others && turnaroundBefore(day.startAt, others)
  // An overlap has no turnaround; the day will be refused.
  const turnaroundMinutes = rest && rest < 0 ? null : rest
  return {
    workedMinutes,
    overtimeMinutes: day.terms
      ? overtimeIn(workedMinutes, day.terms)
      : undefined,
    turnaroundMinutes,
    turnaroundShort:
      day.terms !== null &&
      isShortTurnaround(turnaroundMinutes ?? null, day.terms),
  }
}

export function shootKey(choice: ShootChoice): string {
  return choice.id ?? `${choice.kind}:${choice.name}`
}

const RECENT_DAYS = 45

/** The shoots of the days and calls around a date, the last one given first. */
export function recentShoots(
  days: readonly Pick<LoggedDay, 'date' | 'shoot'>[],
  date: string,
): ShootChoice[] {
  const recent = days.filter((day) => daysFrom(day.date, date) <= RECENT_DAYS)
  return [
    ...new Map(
      recent.reverse().map(({ shoot }) => [shootKey(shoot), shoot]),
    ).values(),
  ]
}

/** The day that ends last. It may have another in a pause. */
export function lastDayOf(days: readonly LoggedDay[]): LoggedDay | undefined {
  return [...days].sort((one, other) =>
    minutesBetween(one.endAt, other.endAt),
  )[0]
}

/** The earliest next call that respects turnaround, on this device's clock. */
export function turnaroundEndsAt(last: LoggedDay | undefined): string | null {
  return last?.terms
    ? deviceStamp(
        Date.parse(last.endAt) + last.terms.minTurnaroundMinutes * MINUTE_MS,
      )
    : null
}
