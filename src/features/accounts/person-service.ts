import { randomInt, randomUUID } from 'node:crypto'
import { hashPassword } from 'better-auth/crypto'
import { z } from 'zod'

import { PERMISSIONS } from '@film-crew/domain/access'
import {
  emailField,
  newPasswordField,
} from '@film-crew/domain/accounts/account-contract'
import { nameField } from '@film-crew/domain/fields'
import {
  RefusalError,
  brokenRule,
  noSuch,
  parseOrRefuse,
} from '@film-crew/domain/refusal'
import type { Permission } from '@film-crew/domain/access'

import { runStatements } from '#/db/bulk-write.ts'
import { inTransaction } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { clearAttempts } from './attempt-store.ts'
import {
  lockPerson,
  newPeopleStatements,
  selectPeople,
  selectPerson,
  updatePasswordHash,
  updatePerson,
} from './person-store.ts'
import { endSessionsOf } from './session-service.ts'
import type { Person } from './person-store.ts'

export { changedPeopleStatements, newPeopleStatements } from './person-store.ts'
export type { NewPerson, Person } from './person-store.ts'
export type PersonDetails = Pick<Person, 'email' | 'name' | 'permissions'>

// No 0/o or 1/l/i: these are read off paper and typed with one thumb.
const PASSWORD_LETTERS = 'abcdefghjkmnpqrstuvwxyz23456789'

export function inventPassword(): string {
  const group = (): string =>
    Array.from(
      { length: 4 },
      () => PASSWORD_LETTERS[randomInt(PASSWORD_LETTERS.length)],
    ).join('')
  return [group(), group(), group()].join('-')
}

/** Slow on purpose: call it before opening a transaction. */
export function hashNewPassword(password: string): Promise<string> {
  return hashPassword(
    parseOrRefuse(z.object({ password: newPasswordField }), { password })
      .password,
  )
}

/** Reads `hours|fleet` or `Hours, fleet`; `none` and nothing both mean no permission. */
export function readPermissionList(typed: string): Permission[] {
  const words = typed
    .toLowerCase()
    .split(/[\s|,;]+/)
    .filter((word) => word !== '' && word !== 'none')
  const unknown = words.find(
    (word) => !PERMISSIONS.some((permission) => permission === word),
  )
  if (unknown)
    throw new RefusalError(
      400,
      'unknown_permission',
      `"${unknown}" is not a permission. Use ${PERMISSIONS.join(', ')}.`,
    )
  return PERMISSIONS.filter((permission) => words.includes(permission))
}

export function listPeople({ db }: Scope): Promise<Person[]> {
  return selectPeople(db)
}

export async function requirePerson(
  { db }: Scope,
  id: string,
): Promise<Person> {
  const found = await selectPerson(db, { id })
  if (!found) throw noSuch('Person')
  return found
}

export async function requirePersonByEmail(
  { db }: Scope,
  email: string,
): Promise<Person> {
  const found = await selectPerson(db, {
    email: parseOrRefuse(emailField, email),
  })
  if (!found) throw noSuch(`Person ${email}`)
  return found
}

export async function addPerson(
  scope: Scope,
  details: PersonDetails,
  passwordHash: string,
): Promise<Person> {
  const { email, name } = parseOrRefuse(
    z.object({ email: emailField, name: nameField }),
    details,
  )
  if (await selectPerson(scope.db, { email }))
    throw brokenRule('email_taken', `${email} already has an account`)
  const { permissions } = details
  const added = { id: randomUUID(), email, name, permissions, passwordHash }
  await inTransaction(scope, ({ db }) =>
    runStatements(db, newPeopleStatements([added])),
  )
  return requirePerson(scope, added.id)
}

export function changePerson(
  { db }: Scope,
  id: string,
  changes: Partial<
    Pick<Person, 'name' | 'permissions' | 'department' | 'payrollNumber'>
  >,
): Promise<void> {
  return updatePerson(db, id, changes)
}

export function setPersonDisabled(
  scope: Scope,
  id: string,
  disabled: boolean,
): Promise<void> {
  return inTransaction(scope, async (transaction) => {
    await updatePerson(transaction.db, id, { disabled })
    // A lost phone must stay signed out when its owner is enabled again.
    if (disabled) await endSessionsOf(transaction, id)
  })
}

/** Stores a hash from `hashNewPassword`, and ends every session of the person but the kept one. */
export function setPassword(
  scope: Scope,
  userId: string,
  passwordHash: string,
  keptToken?: string,
): Promise<void> {
  return inTransaction(scope, async (transaction) => {
    const { email } = await lockPerson(transaction.db, userId)
    await updatePasswordHash(transaction.db, userId, passwordHash)
    await endSessionsOf(transaction, userId, keptToken)
    await clearAttempts(transaction.db, { email })
  })
}

export async function replacePassword(
  scope: Scope,
  owner: Pick<Person, 'id'>,
  password: string,
): Promise<void> {
  await setPassword(scope, owner.id, await hashNewPassword(password))
}

export function noteBiometricOffer({ db, user }: UserScope): Promise<void> {
  return updatePerson(db, user.id, { biometricOffered: true })
}
