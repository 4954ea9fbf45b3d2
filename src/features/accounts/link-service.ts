import { randomBytes, randomUUID } from 'node:crypto'

import { PERMISSIONS } from '@film-crew/domain/access'
import { INVITATION_DAYS } from '@film-crew/domain/accounts/invitation'
import { isOfficeAccount } from '@film-crew/domain/accounts/person'
import { RefusalError, brokenRule } from '@film-crew/domain/refusal'
import type { SignedIn } from '@film-crew/domain/accounts/account-contract'
import type {
  Acceptance,
  FirstRun,
  Invitation,
  OpenedLink,
} from '@film-crew/domain/accounts/invitation'

import { inTransaction } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { recordActions } from './action-service.ts'
import {
  listTimeZones,
  lockCompany,
  readCompany,
  saveCompany,
} from './installation-service.ts'
import {
  deleteInvitation,
  selectInvitation,
  upsertInvitation,
} from './link-store.ts'
import {
  hashNewPassword,
  listPeople,
  requirePerson,
  savePerson,
  setPassword,
} from './person-service.ts'
import {
  lockPeople,
  lockPerson,
  selectCredential,
  selectPerson,
} from './person-store.ts'
import { digestOf, startSession } from './session-service.ts'
import { takeHashingTurn } from './sign-in-service.ts'
import type { StoredInvitation } from './link-store.ts'

const INVITATION_MS = INVITATION_DAYS * 24 * 60 * 60_000

const linkEnded = (): RefusalError =>
  new RefusalError(
    401,
    'link_ended',
    'This link has been used or replaced, or has expired',
  )

async function issueLink(
  { db, now }: Scope,
  userId: string | null,
): Promise<Invitation> {
  // Hex, since chat apps cut a link that ends in a dash or read underscores as italics.
  const token = randomBytes(20).toString('hex')
  const expiresAt = new Date(now.getTime() + INVITATION_MS)
  await upsertInvitation(db, { digest: digestOf(token), userId, expiresAt })
  return { token, expiresAt: expiresAt.toISOString() }
}

/** The person's present password keeps working until the link is used. */
export function invitePerson(
  scope: UserScope,
  userId: string,
): Promise<Invitation> {
  return inTransaction(scope, async (transaction) => {
    await requirePerson(transaction, userId)
    const { name, disabled } = await lockPerson(transaction.db, userId)
    if (disabled)
      throw brokenRule('person_disabled', `Enable ${name}’s account first`)
    await recordActions(transaction, userId, 'Made a link to set the password')
    return issueLink(transaction, userId)
  })
}

async function hasOffice(scope: Scope): Promise<boolean> {
  return (await listPeople(scope)).some(isOfficeAccount)
}

/** Null once the company has an office account. */
export async function inviteFirstOffice(
  scope: Scope,
): Promise<Invitation | null> {
  return (await hasOffice(scope)) ? null : issueLink(scope, null)
}

async function requireLink(
  scope: Scope,
  token: string,
): Promise<StoredInvitation> {
  const link = await selectInvitation(scope.db, digestOf(token), scope.now)
  if (!link || (!link.userId && (await hasOffice(scope)))) throw linkEnded()
  return link
}

/** Of several who hold one link, only the first gets past this. */
async function spendLink(
  { db }: Scope,
  { digest }: StoredInvitation,
): Promise<void> {
  if (!(await deleteInvitation(db, { digest }))) throw linkEnded()
}

/** Says whom a link is for, and leaves it unused. */
export async function openLink(
  scope: Scope,
  token: string,
): Promise<OpenedLink> {
  const { userId } = await requireLink(scope, token)
  const company = await readCompany(scope)
  if (!userId) return { kind: 'first-run', company, timeZones: listTimeZones() }
  const { id, name, email } = await requirePerson(scope, userId)
  const hasPassword = Boolean(await selectCredential(scope.db, email))
  const companyName = company.name
  return { kind: 'person', id, name, email, hasPassword, companyName }
}

export async function acceptLink(
  scope: Scope,
  { token, password }: Acceptance,
): Promise<SignedIn> {
  const link = await requireLink(scope, token)
  const { userId } = link
  if (!userId)
    throw brokenRule(
      'first_run_link',
      'This link sets up the company. Open it in a browser.',
    )
  const hash = await takeHashingTurn(() => hashNewPassword(password))
  return inTransaction(scope, async (transaction) => {
    const user = await lockPerson(transaction.db, userId)
    await spendLink(transaction, link)
    await setPassword({ ...transaction, user }, userId, hash)
    return startSession(transaction, userId)
  })
}

/** Makes the first office account. If its email has an account already, that one gains the permission. */
export async function finishFirstRun(
  scope: Scope,
  { token, password, name, email, company }: FirstRun,
): Promise<SignedIn> {
  const link = await requireLink(scope, token)
  if (link.userId)
    throw brokenRule('personal_link', 'This link only sets a password')
  const hash = await takeHashingTurn(() => hashNewPassword(password))
  return inTransaction(scope, async (transaction) => {
    await lockPeople(transaction.db)
    await spendLink(transaction, await requireLink(transaction, token))
    const known = await selectPerson(transaction.db, { email })
    const user = await savePerson(transaction, {
      id: known?.id ?? randomUUID(),
      name,
      email,
      permissions: known ? [...known.permissions, 'office'] : [...PERMISSIONS],
      disabled: false,
    })
    const asUser = { ...transaction, user }
    await setPassword(asUser, user.id, hash)
    await saveCompany(asUser, company, await lockCompany(transaction))
    return startSession(transaction, user.id)
  })
}
