import { randomInt, randomUUID } from 'node:crypto'
import { hashPassword } from 'better-auth/crypto'
import { z } from 'zod'

import { PERMISSIONS } from '@film-crew/domain/access'
import { newPasswordField } from '@film-crew/domain/accounts/account-contract'
import {
  LAST_OFFICE_MESSAGE,
  PERSON_RECORD,
  emailField,
  formatPermissions,
  personDetailsSchema,
  removesLastOffice,
} from '@film-crew/domain/accounts/person'
import {
  RefusalError,
  brokenRule,
  noSuch,
  parseOrRefuse,
} from '@film-crew/domain/refusal'
import type { Permission } from '@film-crew/domain/access'
import type { Account, PersonDetails } from '@film-crew/domain/accounts/person'

import { runStatements } from '#/db/bulk-write.ts'
import { inTransaction } from '#/lib/company.ts'
import type { ActorScope, Scope, UserScope } from '#/lib/company.ts'
import { describeChanges, recordActions } from './action-service.ts'
import { clearAttempts } from './attempt-store.ts'
import { deleteInvitation } from './link-store.ts'
import {
  lockPeople,
  lockPerson,
  newPeopleStatements,
  selectAccounts,
  selectPeople,
  selectPerson,
  updatePasswordHash,
  updatePerson,
} from './person-store.ts'
import { endSessionsOf } from './session-service.ts'
import type { Person } from './person-store.ts'

export { changedPeopleStatements, newPeopleStatements } from './person-store.ts'
export type { NewPerson, Person } from './person-store.ts'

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

export async function listAccounts({ db, now }: Scope): Promise<Account[]> {
  return (await selectAccounts(db, now)).map(
    ({ biometricOffered: _offered, linkExpiresAt, ...account }) => ({
      ...account,
      linkExpiresAt: linkExpiresAt?.toISOString() ?? null,
    }),
  )
}

/** Reads a person, if there is one, and keeps others from adding or changing anyone until the transaction ends. */
export async function lockForChange(
  { db }: Scope,
  { id }: { id: string },
): Promise<Person | undefined> {
  await lockPeople(db)
  return selectPerson(db, { id })
}

async function insertPerson(
  scope: ActorScope,
  added: PersonDetails & { id: string },
  passwordHash: string | null,
): Promise<void> {
  const text = `Added, with permissions: ${formatPermissions(added.permissions)}`
  await runStatements(
    scope.db,
    newPeopleStatements([{ ...added, passwordHash }]),
  )
  await recordActions(scope, added.id, text)
}

async function updateDetails(
  scope: ActorScope,
  stored: Person,
  details: PersonDetails,
): Promise<void> {
  const { id } = stored
  if (removesLastOffice(await listPeople(scope), [{ id, ...details }]))
    throw brokenRule('last_office_account', LAST_OFFICE_MESSAGE)
  await updatePerson(scope.db, id, details)
  if (details.disabled) {
    // A lost phone or link must stay useless when its owner is enabled again.
    await endSessionsOf(scope, id)
    await deleteInvitation(scope.db, { userId: id })
  }
  const saved = await requirePerson(scope, id)
  await recordActions(
    scope,
    id,
    ...describeChanges(PERSON_RECORD, stored, saved),
  )
}

/** Adds the person of that id, or changes them. Someone added without a password chooses it through a link. */
export function savePerson(
  scope: ActorScope,
  { id, ...given }: PersonDetails & { id: string },
  passwordHash: string | null = null,
): Promise<Person> {
  const details = parseOrRefuse(personDetailsSchema, given)
  return inTransaction(scope, async (transaction) => {
    const stored = await lockForChange(transaction, { id })
    const { email } = details
    const owner = await selectPerson(transaction.db, { email })
    if (owner && owner.id !== id)
      throw brokenRule(
        'email_taken',
        `${email} already has an account`,
        owner.id,
      )
    if (stored) await updateDetails(transaction, stored, details)
    else await insertPerson(transaction, { id, ...details }, passwordHash)
    return requirePerson(transaction, id)
  })
}

export async function addPerson(
  scope: ActorScope,
  details: PersonDetails,
  passwordHash: string | null,
): Promise<Person> {
  return savePerson(scope, { ...details, id: randomUUID() }, passwordHash)
}

export function changePerson(
  scope: ActorScope,
  id: string,
  changes: Partial<PersonDetails>,
): Promise<void> {
  return inTransaction(scope, async (transaction) => {
    const stored = await lockForChange(transaction, { id })
    if (!stored) throw noSuch('Person')
    await savePerson(transaction, { ...stored, ...changes })
  })
}

export function setPersonDisabled(
  scope: ActorScope,
  id: string,
  disabled: boolean,
): Promise<void> {
  return changePerson(scope, id, { disabled })
}

/** Stores a hash from `hashNewPassword`, and ends the person's link, and every session but the kept one. */
export function setPassword(
  scope: ActorScope,
  userId: string,
  passwordHash: string,
  keptToken?: string,
): Promise<void> {
  return inTransaction(scope, async (transaction) => {
    const { email } = await lockPerson(transaction.db, userId)
    await updatePasswordHash(transaction.db, userId, passwordHash)
    await endSessionsOf(transaction, userId, keptToken)
    await clearAttempts(transaction.db, { email })
    await deleteInvitation(transaction.db, { userId })
    await recordActions(transaction, userId, 'Set the password')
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
