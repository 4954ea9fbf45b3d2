import { weekOf, weekRange } from '@film-crew/domain/calendar'
import { isCallOver } from '@film-crew/domain/calls/call-rules'
import {
  groupByPerson,
  unansweredCalls,
} from '@film-crew/domain/calls/person-calls'
import type { ReadQuery, ReadReply } from '@film-crew/domain/reads'

import { companyDate } from '#/lib/company.ts'
import type { Scope } from '#/lib/company.ts'
import { selectCallsDated } from './call-store.ts'
import { selectCrewWithDays } from './week-store.ts'

export async function readCrewWeek(
  scope: Scope,
  query: ReadQuery<'crewWeek'>,
): Promise<ReadReply<'crewWeek'>> {
  const { db, now } = scope
  const today = companyDate(scope)
  const week = query.week ?? weekOf(today)
  const range = weekRange(week)
  const calls = (await selectCallsDated(db, range)).map((call) => ({
    ...call,
    isOver: isCallOver(call, now),
  }))
  const callsOf = groupByPerson(calls)
  const people = (await selectCrewWithDays(db, range))
    .map((member) => {
      const { id, days } = member
      const dates = unansweredCalls(id, callsOf.get(id) ?? [], days)
        .filter(({ isOver }) => isOver)
        .map(({ date }) => date)
      return { ...member, missing: [...new Set(dates)].sort() }
    })
    .filter(
      ({ id, logsHours, days }) =>
        logsHours || days.length > 0 || callsOf.has(id),
    )
  return { week, today, people, calls }
}
