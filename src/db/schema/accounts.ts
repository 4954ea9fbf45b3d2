import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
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
  },
  (table) => [
    check(
      'person_known_permissions',
      sql`${table.permissions} <@ array['hours', 'warehouse', 'fleet', 'tech']`,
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
