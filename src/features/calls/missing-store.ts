import { and, between, eq, gte, sql } from 'drizzle-orm'

import type { DateRange } from '@film-crew/domain/calendar'
import type { MissingDay, OwnCall } from '@film-crew/domain/calls/call-contract'

import { prepared } from '#/db/prepared.ts'
import { person } from '#/db/schema/accounts.ts'
import { call, calledPerson, isLiveCall } from '#/db/schema/calls.ts'
import { isLiveDay, workday } from '#/db/schema/hours.ts'
import { shoot } from '#/db/schema/shoots.ts'
import type { Db } from '#/db/database.ts'
import type { Given } from '#/db/prepared.ts'
import { callColumns, toCallFacts } from './call-store.ts'

// Subqueries, not joins: each is one look-up in an index, where a join might read all the years.
const hasDay = sql`exists (select from ${workday} where ${and(
  eq(workday.userId, calledPerson.userId),
  eq(workday.date, call.date),
  eq(workday.shootId, call.shootId),
  isLiveDay,
)} offset 0)`

const stateAt = ({ now }: Given<{ now: Date }>) => sql<OwnCall['state']>`case
  when ${hasDay} then 'logged'
  when ${calledPerson.declinedAt} is not null then 'declined'
  when coalesce(${call.endAt}, ${call.startAt} + interval '24 hours') <= ${now} then 'missing'
  else 'open' end`

const ownCalls = prepared(
  (db, given: Given<{ userId: string; from: string; now: Date }>) => {
    const own = db
      .select({ state: stateAt({ now: given.now }).as('state') })
      .from(calledPerson)
      .where(
        and(
          eq(calledPerson.callId, call.id),
          eq(calledPerson.userId, given.userId),
        ),
      )
      .limit(1)
      .as('own')
    return db
      .select({ ...callColumns, state: own.state })
      .from(call)
      .innerJoin(shoot, eq(shoot.id, call.shootId))
      .crossJoinLateral(own)
      .where(and(gte(call.date, given.from), isLiveCall))
      .orderBy(call.startAt)
  },
)

export async function selectOwnCalls(
  db: Db,
  given: { userId: string; from: string; now: Date },
): Promise<OwnCall[]> {
  const rows = await ownCalls(db, given)
  return rows.map((row) => ({ ...toCallFacts(row), state: row.state }))
}

const callsWithMissing = prepared(
  (db, { from, to, now }: Given<DateRange & { now: Date }>) =>
    db
      .select({
        ...callColumns,
        people: sql<
          Pick<MissingDay, 'userId' | 'userName' | 'department'>[] | null
        >`(
          select json_agg(json_build_object('userId', ${person.id}, 'userName', ${person.name}, 'department', ${person.department}) order by ${person.name})
          from ${calledPerson} join ${person} on ${eq(person.id, calledPerson.userId)}
          where ${eq(calledPerson.callId, call.id)} and ${stateAt({ now })} = 'missing')`,
      })
      .from(call)
      .innerJoin(shoot, eq(shoot.id, call.shootId))
      .where(and(between(call.date, from, to), isLiveCall))
      .orderBy(call.date, call.startAt),
)

/** By date, then by call and name. */
export async function selectMissingDays(
  db: Db,
  given: DateRange & { now: Date },
): Promise<MissingDay[]> {
  return (await callsWithMissing(db, given)).flatMap((row) => {
    const facts = toCallFacts(row)
    return (row.people ?? []).map((who) => ({
      ...who,
      date: facts.date,
      call: facts,
    }))
  })
}
