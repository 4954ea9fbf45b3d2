import { and, desc, eq, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import type { Period, PeriodNames } from '@film-crew/domain/periods/period'

import { prepared } from '#/db/prepared.ts'
import { person } from '#/db/schema/accounts.ts'
import { workdayRevision } from '#/db/schema/hours.ts'
import {
  CLOSING_LOCK,
  closedThrough,
  isClosedPeriod,
  period,
} from '#/db/schema/periods.ts'
import type { Db } from '#/db/database.ts'

export type PeriodRow = typeof period.$inferSelect

/** Waits for the changes to days that are under way, and holds back later ones. */
export async function lockAllDays(db: Db): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(${CLOSING_LOCK})`)
}

const closedThroughRow = prepared((db) =>
  db.select({ closedThrough }).from(sql`(select) as one`),
)

export async function selectClosedThrough(db: Db): Promise<string | null> {
  return (await closedThroughRow(db, {}))[0]?.closedThrough ?? null
}

export async function selectPeriod(
  db: Db,
  id: string,
): Promise<PeriodRow | undefined> {
  return (await db.select().from(period).where(eq(period.id, id)))[0]
}

/** Reopened ones too, newest first. */
export async function selectPeriods(db: Db): Promise<Period[]> {
  const reopener = alias(person, 'reopener')
  const { id, from, through, closedAt, reopenedAt, reopenReason } = period
  const rows = await db
    .select({
      ...{ id, from, through, closedAt, reopenedAt, reopenReason },
      closedByName: person.name,
      reopenedByName: reopener.name,
    })
    .from(period)
    .innerJoin(person, eq(person.id, period.closedBy))
    .leftJoin(reopener, eq(reopener.id, period.reopenedBy))
    .orderBy(desc(closedAt), desc(through))
  return rows.map(
    ({ reopenedAt: at, reopenReason: reason, reopenedByName, ...row }) => ({
      ...row,
      closedAt: row.closedAt.toISOString(),
      reopened: at && {
        at: at.toISOString(),
        byName: reopenedByName ?? '',
        reason: reason ?? '',
      },
    }),
  )
}

export async function insertPeriod(
  db: Db,
  row: Pick<PeriodRow, 'id' | 'from' | 'through' | 'closedAt' | 'closedBy'>,
  names: PeriodNames,
): Promise<void> {
  await db.insert(period).values({
    ...row,
    names,
    lastRevisionId: sql`(select coalesce(max(id), 0) from ${workdayRevision})`,
  })
}

export async function markReopened(
  db: Db,
  id: string,
  reopening: Pick<PeriodRow, 'reopenedAt' | 'reopenedBy' | 'reopenReason'>,
): Promise<void> {
  await db
    .update(period)
    .set(reopening)
    .where(and(eq(period.id, id), isClosedPeriod))
}
