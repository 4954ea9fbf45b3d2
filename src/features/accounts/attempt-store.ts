import { and, eq, gt, lt, sql } from 'drizzle-orm'

import { onlyRow } from '#/db/database.ts'
import { passwordAttempt } from '#/db/schema/accounts.ts'
import type { Db } from '#/db/database.ts'

export interface Attempter {
  address: string
  email: string
}

const rowOf = ({
  address,
  email,
}: {
  address?: string
  email: string
}): ReturnType<typeof and> =>
  and(
    eq(passwordAttempt.email, email),
    address === undefined ? undefined : eq(passwordAttempt.address, address),
  )

/** Locks the row until the transaction ends. */
export async function lockAttempts(
  db: Db,
  attempter: Attempter,
  now: Date,
): Promise<{ failures: number; lastAt: Date }> {
  return onlyRow(
    await db
      .insert(passwordAttempt)
      .values({ ...attempter, failures: 0, lastAt: now })
      .onConflictDoUpdate({
        target: [passwordAttempt.address, passwordAttempt.email],
        set: { email: attempter.email },
      })
      .returning(),
  )
}

export async function saveAttempts(
  db: Db,
  attempter: Attempter,
  failures: number,
  lastAt: Date,
): Promise<void> {
  await db
    .update(passwordAttempt)
    .set({ failures, lastAt })
    .where(rowOf(attempter))
}

export async function countAccountsTried(
  db: Db,
  address: string,
  since: Date,
): Promise<number> {
  const rows = await db
    .select({ tried: sql<number>`count(*)::int` })
    .from(passwordAttempt)
    .where(
      and(
        eq(passwordAttempt.address, address),
        gt(passwordAttempt.lastAt, since),
      ),
    )
  return onlyRow(rows).tried
}

export async function clearAttempts(
  db: Db,
  attempter: { address?: string; email: string },
): Promise<void> {
  await db.delete(passwordAttempt).where(rowOf(attempter))
}

export async function forgetAttemptsBefore(
  db: Db,
  moment: Date,
): Promise<void> {
  await db.delete(passwordAttempt).where(lt(passwordAttempt.lastAt, moment))
}
