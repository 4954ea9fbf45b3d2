import { and, asc, count, desc, eq, isNotNull, isNull } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { SQL } from 'drizzle-orm'

import type { DayRequest } from '@film-crew/domain/closing/closing-contract'

import { person } from '#/db/schema/accounts.ts'
import { dayRequest } from '#/db/schema/periods.ts'
import type { Db } from '#/db/database.ts'

export type RequestRow = typeof dayRequest.$inferSelect
export type StoredRequest = DayRequest & Pick<RequestRow, 'entry'>

const DECIDED_SHOWN = 30
const isWaiting = isNull(dayRequest.decidedAt)
const decider = alias(person, 'decider')

const requestsWhere = (db: Db, where: SQL | undefined, userId?: string) =>
  db
    .select({ row: dayRequest, userName: person.name, byName: decider.name })
    .from(dayRequest)
    .innerJoin(person, eq(person.id, dayRequest.userId))
    .leftJoin(decider, eq(decider.id, dayRequest.decidedBy))
    .where(and(where, userId ? eq(dayRequest.userId, userId) : undefined))

function toRequest({
  row: { accepted, decidedAt, decidedBy: _decidedBy, note, ...row },
  userName,
  byName,
}: Awaited<ReturnType<typeof requestsWhere>>[number]): StoredRequest {
  const outcome = accepted ? 'accepted' : 'declined'
  return {
    ...row,
    userName,
    date: (row.after ?? row.before)?.date ?? '',
    createdAt: row.createdAt.toISOString(),
    state: decidedAt ? outcome : 'waiting',
    decision: decidedAt && {
      at: decidedAt.toISOString(),
      byName: byName ?? '',
      note,
    },
  }
}

/** One person's or everyone's, oldest first. */
export async function selectWaiting(
  db: Db,
  userId?: string,
): Promise<StoredRequest[]> {
  const rows = await requestsWhere(db, isWaiting, userId).orderBy(
    asc(dayRequest.createdAt),
  )
  return rows.map(toRequest)
}

export async function selectLatestDecided(
  db: Db,
  userId?: string,
): Promise<StoredRequest[]> {
  const rows = await requestsWhere(db, isNotNull(dayRequest.decidedAt), userId)
    .orderBy(desc(dayRequest.decidedAt))
    .limit(DECIDED_SHOWN)
  return rows.map(toRequest)
}

export async function selectWaitingCount(db: Db): Promise<number> {
  const [row] = await db
    .select({ waiting: count() })
    .from(dayRequest)
    .where(isWaiting)
  return row?.waiting ?? 0
}

export async function lockRequest(
  db: Db,
  id: string,
): Promise<StoredRequest | undefined> {
  const isIt = eq(dayRequest.id, id)
  await db
    .select({ id: dayRequest.id })
    .from(dayRequest)
    .where(isIt)
    .for('update')
  return (await requestsWhere(db, isIt)).map(toRequest)[0]
}

/** False when the id is taken. */
export async function insertRequest(
  db: Db,
  row: typeof dayRequest.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(dayRequest)
    .values(row)
    .onConflictDoNothing()
  return rowCount === 1
}

export async function updateRequest(
  db: Db,
  id: string,
  values: Partial<RequestRow>,
): Promise<void> {
  await db.update(dayRequest).set(values).where(eq(dayRequest.id, id))
}
