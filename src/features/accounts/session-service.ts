import { createHash } from 'node:crypto'
import { verifyPassword } from 'better-auth/crypto'

import { RefusalError } from '@film-crew/domain/refusal'
import type {
  Credentials,
  PasswordChange,
  SignedIn,
  User,
} from '@film-crew/domain/accounts/account-contract'

import type { Scope, UserScope } from '#/lib/company.ts'
import type { PasswordGate } from '#/lib/password-gate.ts'
import { slowGuessing } from './attempt-service.ts'
import { replacePassword } from './person-service.ts'
import { selectPasswordHash } from './person-store.ts'
import { deleteSession, selectSession, updateSession } from './session-store.ts'

const SESSION_MS = 90 * 24 * 60 * 60_000
/** A session's end is moved at most this often, so that reads seldom write. */
const RENEWAL_MS = 60 * 60_000

const digestOf = (token: string): string =>
  createHash('sha256').update(token).digest('hex')
const expiryFrom = (now: Date): Date => new Date(now.getTime() + SESSION_MS)

/** One query a request, where Better Auth's getSession takes longer than most of our reads. */
export async function userOfToken(
  { db, now }: Scope,
  token: string,
): Promise<User> {
  const digest = digestOf(token)
  const found = await selectSession(db, digest)
  if (!found || found.expiresAt <= now)
    throw new RefusalError(401, 'session_ended', 'Sign in again')
  const expiresAt = expiryFrom(now)
  if (expiresAt.getTime() - found.expiresAt.getTime() > RENEWAL_MS)
    await updateSession(db, digest, { expiresAt })
  return found.user
}

export async function openSession(
  scope: Scope,
  gate: PasswordGate,
  credentials: Credentials,
  address: string,
): Promise<SignedIn> {
  const token = await slowGuessing(
    scope,
    { address, email: credentials.email },
    async () => {
      const issued = await gate(credentials)
      if (!issued)
        throw new RefusalError(401, 'wrong_password', 'Wrong email or password')
      return issued
    },
  )
  const digest = digestOf(token)
  await updateSession(scope.db, token, {
    token: digest,
    expiresAt: expiryFrom(scope.now),
  })
  const found = await selectSession(scope.db, digest)
  if (found) return { token, user: found.user }
  await deleteSession(scope.db, digest)
  throw new RefusalError(
    401,
    'account_disabled',
    'This account is disabled. Ask the office.',
  )
}

export function closeSession({ db }: Scope, token: string): Promise<void> {
  return deleteSession(db, digestOf(token))
}

export async function changeOwnPassword(
  scope: UserScope,
  token: string,
  change: PasswordChange,
  address: string,
): Promise<void> {
  const { db, user } = scope
  await slowGuessing(scope, { address, email: user.email }, async () => {
    const hash = await selectPasswordHash(db, user.id)
    // Not a 401, which would sign the phone out.
    if (!(await verifyPassword({ hash, password: change.currentPassword }))) {
      throw new RefusalError(
        400,
        'wrong_password',
        'That is not your current password',
      )
    }
  })
  await replacePassword(scope, user, change.newPassword, digestOf(token))
}
