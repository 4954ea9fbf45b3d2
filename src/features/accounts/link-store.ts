import { and, eq, gt } from 'drizzle-orm'

import { invitation } from '#/db/schema/accounts.ts'
import type { Db } from '#/db/database.ts'

export type StoredInvitation = typeof invitation.$inferSelect

/** It takes the place of the person's earlier one. */
export async function upsertInvitation(
  db: Db,
  row: StoredInvitation,
): Promise<void> {
  await db
    .insert(invitation)
    .values(row)
    .onConflictDoUpdate({ target: invitation.userId, set: row })
}

export async function selectInvitation(
  db: Db,
  digest: string,
  now: Date,
): Promise<StoredInvitation | undefined> {
  const [found] = await db
    .select()
    .from(invitation)
    .where(and(eq(invitation.digest, digest), gt(invitation.expiresAt, now)))
  return found
}

/** False when there was none. */
export async function deleteInvitation(
  db: Db,
  by: { digest: string } | { userId: string },
): Promise<boolean> {
  const { rowCount } = await db
    .delete(invitation)
    .where(
      'digest' in by
        ? eq(invitation.digest, by.digest)
        : eq(invitation.userId, by.userId),
    )
  return rowCount === 1
}
