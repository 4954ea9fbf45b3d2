import { and, eq } from 'drizzle-orm'

import { columnsOf, prepared } from '#/db/prepared.ts'
import { processedOp } from '#/db/schema/ops.ts'
import type { Given, WholeRow } from '#/db/prepared.ts'
import type { UserScope } from '#/lib/company.ts'

export interface OpAnswer {
  status: number
  body: unknown
}

const insertAnswer = prepared(
  (db, { row }: Given<{ row: WholeRow<typeof processedOp> }>) =>
    db
      .insert(processedOp)
      .values(columnsOf(processedOp, row))
      .onConflictDoNothing(),
)

/** False when the op already has an answer. A twin that is still running is waited for. */
export async function recordAnswer(
  { db, user, now }: UserScope,
  opId: string,
  answer: OpAnswer,
): Promise<boolean> {
  const row = { userId: user.id, opId, at: now, ...answer }
  const { rowCount } = await insertAnswer(db, { row })
  return rowCount === 1
}

export async function findAnswer(
  { db, user }: UserScope,
  opId: string,
): Promise<OpAnswer | undefined> {
  const [answer] = await db
    .select({ status: processedOp.status, body: processedOp.body })
    .from(processedOp)
    .where(and(eq(processedOp.userId, user.id), eq(processedOp.opId, opId)))
  return answer
}
