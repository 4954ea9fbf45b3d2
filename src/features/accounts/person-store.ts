import { and, asc, eq, gt, isNotNull, sql } from 'drizzle-orm'

import type { Permission } from '@film-crew/domain/access'

import { bulkInsert, bulkUpdate } from '#/db/bulk-write.ts'
import { onlyRow } from '#/db/database.ts'
import { credential, invitation, person } from '#/db/schema/accounts.ts'
import type { BulkStatement, Changes } from '#/db/bulk-write.ts'
import type { Db } from '#/db/database.ts'

export interface Person {
  id: string
  email: string
  name: string
  permissions: Permission[]
  biometricOffered: boolean
  disabled: boolean
  department: string | null
  payrollNumber: string | null
}

export interface NewPerson
  extends
    Pick<Person, 'id' | 'email' | 'name' | 'permissions'>,
    Partial<Pick<Person, 'department' | 'payrollNumber' | 'disabled'>> {
  /** Null for someone who will choose a password when invited. */
  passwordHash: string | null
}

export interface Credential {
  userId: string
  hash: string
}

export const userColumns = {
  id: person.id,
  email: person.email,
  name: person.name,
  permissions: person.permissions,
  biometricOffered: person.biometricOffered,
}
const personColumns = {
  ...userColumns,
  disabled: person.disabled,
  department: person.department,
  payrollNumber: person.payrollNumber,
}

export function selectPeople(db: Db): Promise<Person[]> {
  return db.select(personColumns).from(person).orderBy(asc(person.name))
}

export function selectAccounts(
  db: Db,
  now: Date,
): Promise<(Person & { hasPassword: boolean; linkExpiresAt: Date | null })[]> {
  return db
    .select({
      ...personColumns,
      hasPassword: isNotNull(credential.password).mapWith(Boolean),
      linkExpiresAt: invitation.expiresAt,
    })
    .from(person)
    .leftJoin(credential, eq(credential.userId, person.id))
    .leftJoin(
      invitation,
      and(eq(invitation.userId, person.id), gt(invitation.expiresAt, now)),
    )
    .orderBy(asc(person.name))
}

/** Until the transaction ends, nobody else adds or changes a person. The trigger person_keeps_office takes it too. */
export async function lockPeople(db: Db): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('people'))`)
}

export async function selectPerson(
  db: Db,
  by: { id: string } | { email: string },
): Promise<Person | undefined> {
  const [found] = await db
    .select(personColumns)
    .from(person)
    .where('id' in by ? eq(person.id, by.id) : eq(person.email, by.email))
  return found
}

/** Until the transaction ends, nobody else can sign this person in, set their password or disable them. */
export async function lockPerson(db: Db, id: string): Promise<Person> {
  return onlyRow(
    await db
      .select(personColumns)
      .from(person)
      .where(eq(person.id, id))
      .for('no key update'),
  )
}

export function newPeopleStatements(people: NewPerson[]): BulkStatement[] {
  return [
    ...bulkInsert(
      person,
      people.map(({ passwordHash: _hash, ...details }) => details),
    ),
    ...bulkInsert(
      credential,
      people.map(({ id, passwordHash }) => ({
        userId: id,
        accountId: id,
        providerId: 'credential',
        password: passwordHash,
      })),
    ),
  ]
}

export function changedPeopleStatements(
  changes: Changes<Person>[],
): BulkStatement[] {
  return bulkUpdate(person, changes)
}

export async function updatePerson(
  db: Db,
  id: string,
  changes: Partial<Omit<Person, 'id'>>,
): Promise<void> {
  await db.update(person).set(changes).where(eq(person.id, id))
}

export async function selectCredential(
  db: Db,
  email: string,
): Promise<Credential | undefined> {
  const [found] = await db
    .select({ userId: credential.userId, hash: credential.password })
    .from(credential)
    .innerJoin(person, eq(person.id, credential.userId))
    .where(eq(person.email, email))
  return found?.hash ? { userId: found.userId, hash: found.hash } : undefined
}

export async function updatePasswordHash(
  db: Db,
  userId: string,
  password: string,
): Promise<void> {
  await db
    .update(credential)
    .set({ password })
    .where(eq(credential.userId, userId))
}
