import { minutesBetween } from '../hours/stamp.ts'
import { isSameShootingDay } from './call-rules.ts'
import type { Call } from './call-contract.ts'
import type { ShootingDay } from './call-rules.ts'

/** A logged day, or a call. */
export interface WorkSpan {
  startAt: string
  endAt: string | null
  minTurnaroundMinutes: number
}

export function groupByPerson<TCall extends Pick<Call, 'userIds'>>(
  calls: readonly TCall[],
): Map<string, TCall[]> {
  const byPerson = new Map<string, TCall[]>()
  for (const call of calls) {
    for (const userId of call.userIds)
      byPerson.set(userId, [...(byPerson.get(userId) ?? []), call])
  }
  return byPerson
}

/** Those of a person's calls that they have neither logged nor declined. */
export function unansweredCalls<
  TCall extends ShootingDay & Pick<Call, 'declinedIds'>,
>(
  userId: string,
  calls: readonly TCall[],
  days: readonly ShootingDay[],
): TCall[] {
  return calls.filter(
    (call) =>
      !call.declinedIds.includes(userId) &&
      !days.some((day) => isSameShootingDay(day, call)),
  )
}

/** Of the work that starts before a span, what ends last. `work` is by start. */
export function workBefore<TSpan extends Pick<WorkSpan, 'startAt' | 'endAt'>>(
  span: TSpan,
  work: readonly TSpan[],
): TSpan | undefined {
  const endOf = ({ startAt, endAt }: TSpan): string => endAt ?? startAt
  return work
    .slice(0, work.indexOf(span))
    .sort((one, other) => minutesBetween(endOf(other), endOf(one)))
    .at(-1)
}

/** The minutes between two, if too few: negative when they overlap. After a call with no wrap, nobody knows yet. */
export function shortTurnaround(
  before: Pick<WorkSpan, 'endAt'> | undefined,
  span: WorkSpan,
): number | null {
  if (!before?.endAt) return null
  const minutes = minutesBetween(before.endAt, span.startAt)
  return minutes < span.minTurnaroundMinutes ? minutes : null
}
