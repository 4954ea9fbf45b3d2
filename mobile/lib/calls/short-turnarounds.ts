import { formatDay } from '@film-crew/domain/calendar'
import { isSameShootingDay } from '@film-crew/domain/calls/call-rules'
import {
  groupByPerson,
  shortTurnaround,
  unansweredCalls,
  workBefore,
} from '@film-crew/domain/calls/person-calls'
import { formatDuration } from '@film-crew/domain/hours/figures'
import type { CrewMember } from '@film-crew/domain/calls/call-contract'
import type { WorkSpan } from '@film-crew/domain/calls/person-calls'
import type { ReadReply } from '@film-crew/domain/reads'

import type { PlannedCall } from './call-draft.ts'

export interface ShortTurnaround {
  person: CrewMember
  /** The date whose start comes too soon. */
  date: string
  minutes: number
}

/** Whose turnaround the planned calls cut, before them or after. Each person comes once, with their shortest. */
export function findShortTurnarounds(
  planned: readonly (PlannedCall & WorkSpan)[],
  around: ReadReply<'workAround'>,
  people: readonly CrewMember[],
): ShortTurnaround[] {
  const [plannedFor, callsOf] = [
    groupByPerson(planned),
    groupByPerson(around.calls),
  ]
  return people.flatMap((person) => {
    const calls = plannedFor.get(person.id)
    if (!calls) return []
    const days = around.days.filter(({ userId }) => userId === person.id)
    // A day that is logged takes the place of its call.
    const own = calls.filter(
      (call) => !days.some((day) => isSameShootingDay(day, call)),
    )
    const others = unansweredCalls(person.id, callsOf.get(person.id) ?? [], [
      ...days,
      ...own,
    ])
    const work: (WorkSpan & { date: string })[] = [...days, ...others, ...own]
    const isPlanned = (span?: WorkSpan): boolean =>
      own.some((call) => call === span)
    work.sort(
      (one, other) => Date.parse(one.startAt) - Date.parse(other.startAt),
    )
    return work
      .flatMap((span) => {
        const before = workBefore(span, work)
        const minutes = shortTurnaround(before, span)
        const isCut = minutes !== null && (isPlanned(span) || isPlanned(before))
        return isCut ? [{ person, date: span.date, minutes }] : []
      })
      .sort((one, other) => one.minutes - other.minutes)
      .slice(0, 1)
  })
}

export function formatShortTurnaround({
  date,
  minutes,
}: ShortTurnaround): string {
  return minutes < 0
    ? `overlaps on ${formatDay(date)}`
    : `${formatDuration(minutes)} before ${formatDay(date)}`
}
