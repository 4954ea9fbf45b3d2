import { and, eq, isNull, ne } from 'drizzle-orm'

import type { DayFacts } from '@film-crew/domain/hours/hours-contract'

import { call, calledPerson, isLiveCall } from '#/db/schema/calls.ts'
import { dayRequest } from '#/db/schema/periods.ts'
import { shoot } from '#/db/schema/shoots.ts'
import type { Db } from '#/db/database.ts'
import type { DayPlace } from './day-change-store.ts'

/** The person's other days that wait for the office, as asked for. */
export async function selectRequestedDays(
  db: Db,
  { id, userId }: DayPlace,
): Promise<DayFacts[]> {
  const rows = await db
    .select({ after: dayRequest.after })
    .from(dayRequest)
    .where(
      and(
        eq(dayRequest.userId, userId),
        isNull(dayRequest.decidedAt),
        ne(dayRequest.workdayId, id),
      ),
    )
  return rows.flatMap(({ after }) => after ?? [])
}

/** The shoots that the person is called for on that date, and has not declined. */
export function selectCalledShoots(
  db: Db,
  { userId, date }: DayPlace,
): Promise<{ id: string; name: string }[]> {
  return db
    .select({ id: shoot.id, name: shoot.name })
    .from(call)
    .innerJoin(calledPerson, eq(calledPerson.callId, call.id))
    .innerJoin(shoot, eq(shoot.id, call.shootId))
    .where(
      and(
        eq(call.date, date),
        isLiveCall,
        eq(calledPerson.userId, userId),
        isNull(calledPerson.declinedAt),
      ),
    )
}
