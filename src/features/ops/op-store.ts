import { and, eq } from 'drizzle-orm'

import { processedOp } from '#/db/schema/ops.ts'
import type { UserScope } from '#/lib/company.ts'

export interface OpAnswer {
  status: number
  body: unknown
}

/** False when the op already has an answer. A twin that is still running is waited for. */
export async function recordAnswer(
  { db, user, now }: UserScope,
  opId: string,
  answer: OpAnswer,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(processedOp)
    .values({ userId: user.id, opId, at: now, ...answer })
    .onConflictDoNothing()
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
