import { createHash, randomBytes } from 'node:crypto'

import { userSchema } from '@film-crew/domain/accounts/account-contract'
import { RefusalError } from '@film-crew/domain/refusal'
import type { SignedIn } from '@film-crew/domain/accounts/account-contract'

import { inTransaction } from '#/lib/company.ts'
import type { Scope } from '#/lib/company.ts'
import { lockPerson } from './person-store.ts'
import {
  deleteSession,
  deleteSessionsOf,
  insertSession,
  selectSession,
  updateSessionExpiry,
} from './session-store.ts'
import type { LiveSession } from './session-store.ts'

const SESSION_MS = 90 * 24 * 60 * 60_000
/** A session's end is moved at most this often, so that reads seldom write. */
const RENEWAL_MS = 60 * 60_000

/** Only this reaches the database, so that no copy of it or of its log signs anyone in. */
export const digestOf = (token: string): string =>
  createHash('sha256').update(token).digest('hex')
const expiryFrom = (now: Date): Date => new Date(now.getTime() + SESSION_MS)

/** With the company's present time zone, which the office can change through any server. */
export async function requireSession(
  { db, now }: Scope,
  token: string,
): Promise<LiveSession> {
  const digest = digestOf(token)
  const found = await selectSession(db, digest)
  if (!found || found.expiresAt <= now)
    throw new RefusalError(401, 'session_ended', 'Sign in again')
  const expiresAt = expiryFrom(now)
  if (expiresAt.getTime() - found.expiresAt.getTime() > RENEWAL_MS)
    await updateSessionExpiry(db, digest, expiresAt)
  const { user, sessionId, timeZone } = found
  return { user, sessionId, timeZone }
}

/** Signs a person in. Check their proof in the same transaction, after `lockPerson`, so that it can't lapse in between. */
export function startSession(scope: Scope, userId: string): Promise<SignedIn> {
  return inTransaction(scope, async ({ db, now }) => {
    const person = await lockPerson(db, userId)
    if (person.disabled)
      throw new RefusalError(
        401,
        'account_disabled',
        'This account is disabled. Ask the office.',
      )
    const token = randomBytes(32).toString('base64url')
    await insertSession(db, userId, digestOf(token), expiryFrom(now))
    return { token, user: userSchema.parse(person) }
  })
}

export function endSession({ db }: Scope, token: string): Promise<void> {
  return deleteSession(db, digestOf(token))
}

/** Call it with the person locked, or a sign-in under way could outlive it. */
export function endSessionsOf(
  { db }: Scope,
  userId: string,
  keptToken?: string,
): Promise<void> {
  return deleteSessionsOf(db, userId, keptToken && digestOf(keptToken))
}
