import { shiftDate } from '@film-crew/domain/calendar'
import { REPEAT_DAYS } from '@film-crew/domain/calls/call-contract'
import type { ReadQuery, ReadReply } from '@film-crew/domain/reads'

import { companyDate } from '#/lib/company.ts'
import type { Scope } from '#/lib/company.ts'
import {
  hasCallBefore,
  selectCallsDated,
  selectLastCalls,
} from './call-store.ts'
import { selectCrew, selectCrewWithDays } from './week-store.ts'

/** The longest turnaround is three days, after a shift that may end two dates after its own. */
const TURNAROUND_DAYS = 5

export async function readCalls(
  scope: Scope,
  query: ReadQuery<'calls'>,
): Promise<ReadReply<'calls'>> {
  const today = companyDate(scope)
  const from = query.from ?? shiftDate(today, -7)
  return {
    today,
    from,
    calls: await selectCallsDated(scope.db, { from }),
    hasEarlier: await hasCallBefore(scope.db, from),
  }
}

export async function readPlanning(
  scope: Scope,
): Promise<ReadReply<'callPlanning'>> {
  const { db, timeZone } = scope
  const today = companyDate(scope)
  return {
    timeZone,
    people: await selectCrew(db),
    calls: [
      ...(await selectLastCalls(db, today)),
      ...(await selectCallsDated(db, { from: today })),
    ],
  }
}

export async function readWorkAround(
  { db }: Scope,
  query: ReadQuery<'workAround'>,
): Promise<ReadReply<'workAround'>> {
  const range = {
    from: shiftDate(query.date, -TURNAROUND_DAYS),
    to: shiftDate(query.date, REPEAT_DAYS + TURNAROUND_DAYS),
  }
  const days = (await selectCrewWithDays(db, range))
    .flatMap((member) => member.days)
    .map(({ userId, shootId, date, startAt, endAt, minTurnaroundMinutes }) => ({
      userId,
      shootId,
      date,
      startAt,
      endAt,
      minTurnaroundMinutes,
    }))
  return { days, calls: await selectCallsDated(db, range) }
}
