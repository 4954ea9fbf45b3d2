import { and, eq, ne, sql } from 'drizzle-orm'

import type { User } from '@film-crew/domain/accounts/account-contract'

import { prepared } from '#/db/prepared.ts'
import { person, session } from '#/db/schema/accounts.ts'
import { installation } from '#/db/schema/installation.ts'
import type { Db } from '#/db/database.ts'
import type { Given } from '#/db/prepared.ts'
import { userColumns } from './person-store.ts'

export interface LiveSession {
  user: User
  sessionId: string
  timeZone: string
}

const sessionByDigest = prepared((db, { digest }: Given<{ digest: string }>) =>
  db
    .select({
      user: userColumns,
      sessionId: session.id,
      expiresAt: session.expiresAt,
      timeZone: sql<string>`(select ${installation.timeZone} from ${installation} limit 1)`,
    })
    .from(session)
    .innerJoin(person, eq(person.id, session.userId))
    .where(and(eq(session.token, digest), eq(person.disabled, false))),
)

export async function selectSession(
  db: Db,
  digest: string,
): Promise<(LiveSession & { expiresAt: Date }) | undefined> {
  return (await sessionByDigest(db, { digest }))[0]
}

export async function insertSession(
  db: Db,
  userId: string,
  digest: string,
  expiresAt: Date,
): Promise<void> {
  await db.insert(session).values({ userId, token: digest, expiresAt })
}

export async function updateSessionExpiry(
  db: Db,
  digest: string,
  expiresAt: Date,
): Promise<void> {
  await db.update(session).set({ expiresAt }).where(eq(session.token, digest))
}

export async function deleteSession(db: Db, digest: string): Promise<void> {
  await db.delete(session).where(eq(session.token, digest))
}

export async function deleteSessionsOf(
  db: Db,
  userId: string,
  keptDigest = '',
): Promise<void> {
  await db
    .delete(session)
    .where(and(eq(session.userId, userId), ne(session.token, keptDigest)))
}
