import { and, asc, eq, gte, isNull } from 'drizzle-orm'

import { adjustment } from '#/db/schema/periods.ts'
import type { Db } from '#/db/database.ts'

export type AdjustmentRow = typeof adjustment.$inferSelect

const paidIn = (periodId: string | null) =>
  periodId ? eq(adjustment.periodId, periodId) : isNull(adjustment.periodId)

export async function insertAdjustment(
  db: Db,
  row: typeof adjustment.$inferInsert,
): Promise<void> {
  await db.insert(adjustment).values(row)
}

/** Null stands for the open period, here and below. */
export function selectAdjustments(
  db: Db,
  periodId: string | null,
): Promise<AdjustmentRow[]> {
  return db
    .select()
    .from(adjustment)
    .where(paidIn(periodId))
    .orderBy(asc(adjustment.date), asc(adjustment.id))
}

export async function moveAdjustments(
  db: Db,
  from: string | null,
  to: string | null,
): Promise<void> {
  await db.update(adjustment).set({ periodId: to }).where(paidIn(from))
}

export async function deleteOpenAdjustments(
  db: Db,
  fromDate: string | null,
): Promise<void> {
  await db
    .delete(adjustment)
    .where(
      and(paidIn(null), fromDate ? gte(adjustment.date, fromDate) : undefined),
    )
}
