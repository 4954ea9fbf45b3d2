import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'

import type { Permission } from '@film-crew/domain/access'

import { instant } from './columns.ts'

const recordColumns = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: instant().notNull().defaultNow(),
  updatedAt: instant().notNull().defaultNow(),
}

export const person = pgTable(
  'person',
  {
    ...recordColumns,
    name: text().notNull(),
    email: text().notNull().unique(),
    emailVerified: boolean().notNull().default(true),
    image: text(),
    permissions: text().array().$type<Permission[]>().notNull().default([]),
    biometricOffered: boolean().notNull().default(false),
    disabled: boolean().notNull().default(false),
    department: text(),
    payrollNumber: text(),
  },
  (table) => [
    check(
      'person_known_permissions',
      sql`${table.permissions} <@ array['hours', 'warehouse', 'fleet', 'tech', 'office']`,
    ),
  ],
)

export const credential = pgTable('credential', {
  ...recordColumns,
  userId: uuid()
    .notNull()
    .unique()
    .references(() => person.id),
  accountId: text().notNull(),
  providerId: text().notNull(),
  password: text(),
  accessToken: text(),
  refreshToken: text(),
  idToken: text(),
  accessTokenExpiresAt: instant(),
  refreshTokenExpiresAt: instant(),
  scope: text(),
})

export const session = pgTable(
  'session',
  {
    ...recordColumns,
    userId: uuid()
      .notNull()
      .references(() => person.id),
    /** A digest of the token, so that a copy of the database signs nobody in. */
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index().on(table.userId)],
)

export const verification = pgTable('verification', {
  ...recordColumns,
  identifier: text().notNull(),
  value: text().notNull(),
  expiresAt: instant().notNull(),
})

export const passwordAttempt = pgTable(
  'password_attempt',
  {
    address: text().notNull(),
    email: text().notNull(),
    failures: integer().notNull(),
    lastAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.address, table.email] })],
)

/** A person's one live link. The row without a person is for the company's first office account. */
export const invitation = pgTable(
  'invitation',
  {
    /** Of the token, so that a copy of the database holds no link. */
    digest: text().primaryKey(),
    userId: uuid().references(() => person.id),
    expiresAt: instant().notNull(),
  },
  (table) => [unique().on(table.userId).nullsNotDistinct()],
)

/** What was done to a person, a shoot or the company. */
export const officeAction = pgTable(
  'office_action',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    recordId: uuid().notNull(),
    text: text().notNull(),
    /** Null for a command on the server. */
    userId: uuid().references(() => person.id),
    at: instant().notNull(),
  },
  (table) => [index().on(table.recordId)],
)
