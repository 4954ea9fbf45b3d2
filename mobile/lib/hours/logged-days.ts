import {
  isShortTurnaround,
  overtimeIn,
  termsOfShoot,
  turnaroundBetween,
  workedIn,
} from '@film-crew/domain/hours/figures'
import { dateOfStamp, minutesBetween } from '@film-crew/domain/hours/stamp'
import type { DayTerms, Shift } from '@film-crew/domain/hours/figures'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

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
  note: string
  shoot: ShootChoice
  /** Null until the server has found the shoot. */
  terms: DayTerms | null
  corrected: boolean
  waiting: boolean
}

/** Undefined marks a figure that only the server can give. */
export interface DayFigures {
  workedMinutes: number
  overtimeMinutes: number | undefined
  turnaroundMinutes: number | null | undefined
  turnaroundShort: boolean
}

export type DayEntry = QueueEntry<'workday.save' | 'workday.delete'>

export function dayFromServer(day: WorkDay): LoggedDay {
  const { id, date, startAt, endAt, mealMinutes, note } = day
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
    mealMinutes,
    note,
    shoot,
    terms: day,
    corrected: day.correctedAt !== null,
    waiting: false,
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

export function dayFromEntry(
  { payload, about, state }: QueueEntry<'workday.save'>,
  shoots: readonly Shoot[],
  earlier?: LoggedDay,
): LoggedDay {
  const { id, startAt, endAt, mealMinutes, shootId, shootName } = payload
  const shoot: ShootChoice = shootId
    ? { kind: 'listed', id: shootId, name: about ?? 'Shoot' }
    : shootName
      ? { kind: 'typed', name: shootName }
      : SAME_AS_LAST
  return {
    id,
    startAt,
    endAt,
    mealMinutes,
    shoot,
    date: payload.date ?? dateOfStamp(startAt),
    note: payload.note ?? '',
    terms: termsFor(shoot, shoots, earlier),
    corrected: earlier?.corrected ?? false,
    waiting: state !== 'sent',
  }
}

/** The server's days as they will be once the queue is sent, by start. Failed entries change nothing. */
export function overlayQueue(
  saved: readonly WorkDay[],
  entries: readonly DayEntry[],
  shoots: readonly Shoot[],
): LoggedDay[] {
  const days = new Map(saved.map((day) => [day.id, dayFromServer(day)]))
  for (const entry of entries) {
    const { id } = entry.payload
    if (entry.state === 'failed') continue
    if (entry.type === 'workday.delete') days.delete(id)
    else days.set(id, dayFromEntry(entry, shoots, days.get(id)))
  }
  return [...days.values()].sort((one, other) =>
    minutesBetween(other.startAt, one.startAt),
  )
}

/** `allDays` is by start, and undefined when the phone can't know what came before. */
export function figuresOf(
  day: Shift & Pick<LoggedDay, 'id' | 'terms'>,
  allDays: readonly LoggedDay[] | undefined,
): DayFigures {
  const workedMinutes = workedIn(day)
  const previous = allDays
    ?.filter(
      (other) =>
        other.id !== day.id && minutesBetween(other.startAt, day.startAt) > 0,
    )
    .at(-1)
  const rest = allDays && turnaroundBetween(previous?.endAt, day.startAt)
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

/** Latest first. */
export function shootsOf(days: readonly LoggedDay[]): ShootChoice[] {
  return [
    ...new Map(
      [...days].reverse().map(({ shoot }) => [shootKey(shoot), shoot]),
    ).values(),
  ]
}
