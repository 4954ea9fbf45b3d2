import { hashPassword, verifyPassword } from 'better-auth/crypto'

import { RefusalError } from '@film-crew/domain/refusal'
import type {
  Credentials,
  PasswordChange,
  SignedIn,
} from '@film-crew/domain/accounts/account-contract'

import { inTransaction } from '#/lib/company.ts'
import { createTurns } from '#/lib/turns.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { slowGuessing } from './attempt-service.ts'
import { hashNewPassword, setPassword } from './person-service.ts'
import { lockPerson, selectCredential } from './person-store.ts'
import { startSession, requireSession } from './session-service.ts'
import type { Attempter } from './attempt-store.ts'
import type { Credential } from './person-store.ts'

/** A hash takes 32 MB and one of Node's four threads, which files and photos need too. */
export const takeHashingTurn = createTurns({ atOnce: 2, mayWait: 250 })

const wrongSignIn = (): RefusalError =>
  new RefusalError(401, 'wrong_password', 'Wrong email or password')
// Not a 401, which would sign the phone out.
const wrongCurrentPassword = (): RefusalError =>
  new RefusalError(400, 'wrong_password', 'That is not your current password')

function checkPassword(
  scope: Scope,
  attempter: Attempter,
  password: string,
  refusal: () => RefusalError,
): Promise<Credential> {
  return takeHashingTurn(() =>
    slowGuessing(scope, attempter, async () => {
      const stored = await selectCredential(scope.db, attempter.email)
      // An unknown email takes as long as a known one.
      if (!stored) await hashPassword(password)
      else if (await verifyPassword({ hash: stored.hash, password }))
        return stored
      throw refusal()
    }),
  )
}

/** The check is too slow to run under a lock, so the password may have been replaced since. */
async function lockIfUnchanged(
  { db }: Scope,
  checked: Credential,
  refusal: () => RefusalError,
): Promise<void> {
  const { email } = await lockPerson(db, checked.userId)
  if ((await selectCredential(db, email))?.hash !== checked.hash)
    throw refusal()
}

export async function signIn(
  scope: Scope,
  { email, password }: Credentials,
  address: string,
): Promise<SignedIn> {
  const attempter = { address, email }
  const checked = await checkPassword(scope, attempter, password, wrongSignIn)
  return inTransaction(scope, async (transaction) => {
    await lockIfUnchanged(transaction, checked, wrongSignIn)
    return startSession(transaction, checked.userId)
  })
}

export async function changeOwnPassword(
  scope: UserScope,
  token: string,
  { currentPassword, newPassword }: PasswordChange,
  address: string,
): Promise<void> {
  const checked = await checkPassword(
    scope,
    { address, email: scope.user.email },
    currentPassword,
    wrongCurrentPassword,
  )
  const hash = await takeHashingTurn(() => hashNewPassword(newPassword))
  await inTransaction(scope, async (transaction) => {
    await lockIfUnchanged(transaction, checked, wrongCurrentPassword)
    // The office may have ended this session meanwhile.
    await requireSession(transaction, token)
    await setPassword(transaction, checked.userId, hash, token)
  })
}
