import { and, between, desc, eq, isNull, lt, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { SQL } from 'drizzle-orm'

import { offsetOf, stampAt } from '@film-crew/domain/hours/stamp'
import type { DateRange } from '@film-crew/domain/calendar'
import type { Call, CallFacts } from '@film-crew/domain/calls/call-contract'

import { prepared } from '#/db/prepared.ts'
import { person } from '#/db/schema/accounts.ts'
import { call, calledPerson, isLiveCall } from '#/db/schema/calls.ts'
import { shoot } from '#/db/schema/shoots.ts'
import type { Db } from '#/db/database.ts'
import type { Given } from '#/db/prepared.ts'

export type EnteredCall = Omit<
  Call,
  'shootName' | 'minTurnaroundMinutes' | 'declinedIds' | 'cancelledAt'
>

/** For a query that joins a call with its shoot. */
export const callColumns = {
  row: call,
  shootName: shoot.name,
  minTurnaroundHours: shoot.minTurnaroundHours,
}

interface CallRow {
  row: typeof call.$inferSelect
  shootName: string
  minTurnaroundHours: number
}

export function toCallFacts({
  row,
  shootName,
  minTurnaroundHours,
}: CallRow): CallFacts {
  return {
    id: row.id,
    shootId: row.shootId,
    shootName,
    date: row.date,
    startAt: stampAt(row.startAt.getTime(), row.startOffset),
    endAt: row.endAt && stampAt(row.endAt.getTime(), row.endOffset ?? 0),
    mealMinutes: row.mealMinutes,
    place: row.place,
    note: row.note,
    minTurnaroundMinutes: Math.round(minTurnaroundHours * 60),
  }
}

const isAnyOf = (ids: string[]): SQL => sql`any(${sql.param(ids)}::uuid[])`

/** Calls change one transaction at a time, since each is checked against the others of its date. */
export async function lockCalls(db: Db): Promise<void> {
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended('calls', 0))`,
  )
}

const crewWhere = (where: SQL): SQL<string[]> =>
  sql`to_json(array(select ${calledPerson.userId} from ${calledPerson} where ${calledPerson.callId} = ${call.id} and ${where}))`

/** Earliest first. */
const callsWhere = (db: Db, where: SQL | undefined) =>
  db
    .select({
      ...callColumns,
      userIds: crewWhere(sql`true`),
      declinedIds: crewWhere(sql`${calledPerson.declinedAt} is not null`),
    })
    .from(call)
    .innerJoin(shoot, eq(shoot.id, call.shootId))
    .where(where)
    .orderBy(call.startAt, call.id)

function toCall(one: CallRow & Pick<Call, 'userIds' | 'declinedIds'>): Call {
  return Object.assign(toCallFacts(one), {
    userIds: one.userIds.sort(),
    declinedIds: one.declinedIds,
    cancelledAt: one.row.cancelledAt?.toISOString() ?? null,
  })
}

export async function selectCall(
  db: Db,
  id: string,
): Promise<Call | undefined> {
  return (await callsWhere(db, eq(call.id, id))).map(toCall)[0]
}

const callsDated = prepared((db, { from, to }: Given<DateRange>) =>
  callsWhere(db, and(between(call.date, from, to), isLiveCall)),
)

export async function selectCallsDated(
  db: Db,
  { from, to = 'infinity' }: { from: string; to?: string },
): Promise<Call[]> {
  return (await callsDated(db, { from, to })).map(toCall)
}

/** The calls of each open shoot's last date before the one given. */
export async function selectLastCalls(db: Db, before: string): Promise<Call[]> {
  const earlier = alias(call, 'earlier')
  const lastDate = db
    .select({ date: earlier.date })
    .from(earlier)
    .where(
      and(
        eq(earlier.shootId, shoot.id),
        lt(earlier.date, before),
        isNull(earlier.cancelledAt),
      ),
    )
    .orderBy(desc(earlier.date))
    .limit(1)
  const rows = await callsWhere(
    db,
    and(eq(shoot.active, true), eq(call.date, lastDate), isLiveCall),
  )
  return rows.map(toCall)
}

export async function hasCallBefore(db: Db, date: string): Promise<boolean> {
  const rows = await db
    .select({ id: call.id })
    .from(call)
    .where(and(lt(call.date, date), isLiveCall))
    .limit(1)
  return rows.length > 0
}

export function selectNames(
  db: Db,
  userIds: string[],
): Promise<{ id: string; name: string }[]> {
  return db
    .select({ id: person.id, name: person.name })
    .from(person)
    .where(eq(person.id, isAnyOf(userIds)))
    .orderBy(person.name)
}

export async function upsertCall(
  db: Db,
  entered: EnteredCall,
  created: { createdBy: string; createdAt: Date },
): Promise<void> {
  const { id, startAt, endAt, userIds } = entered
  const values = {
    shootId: entered.shootId,
    date: entered.date,
    startAt: new Date(startAt),
    startOffset: offsetOf(startAt),
    endAt: endAt ? new Date(endAt) : null,
    endOffset: endAt ? offsetOf(endAt) : null,
    mealMinutes: entered.mealMinutes,
    place: entered.place,
    note: entered.note,
  }
  await db
    .insert(call)
    .values({ id, ...values, ...created })
    .onConflictDoUpdate({ target: call.id, set: values })
  await db
    .delete(calledPerson)
    .where(
      and(
        eq(calledPerson.callId, id),
        sql`not ${eq(calledPerson.userId, isAnyOf(userIds))}`,
      ),
    )
  await db
    .insert(calledPerson)
    .values(userIds.map((userId) => ({ callId: id, userId })))
    .onConflictDoNothing()
}

export async function markCancelled(
  db: Db,
  id: string,
  cancelled: { cancelledBy: string; cancelledAt: Date },
): Promise<void> {
  await db
    .update(call)
    .set(cancelled)
    .where(and(eq(call.id, id), isLiveCall))
}

export async function markDeclined(
  db: Db,
  { callId, userId, declinedAt }: typeof calledPerson.$inferSelect,
): Promise<void> {
  await db
    .update(calledPerson)
    .set({ declinedAt })
    .where(
      and(eq(calledPerson.callId, callId), eq(calledPerson.userId, userId)),
    )
}

export async function clearDeclines(db: Db, callId: string): Promise<void> {
  await db
    .update(calledPerson)
    .set({ declinedAt: null })
    .where(eq(calledPerson.callId, callId))
}
