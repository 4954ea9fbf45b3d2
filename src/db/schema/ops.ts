import {
  json,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core'

import type { Values } from '@film-crew/domain/corrections'

import { person } from './accounts.ts'
import { instant } from './columns.ts'

/** The first answer to each op, which every repeat gets too. */
export const processedOp = pgTable(
  'processed_op',
  {
    userId: uuid()
      .notNull()
      .references(() => person.id),
    opId: uuid().notNull(),
    status: smallint().notNull(),
    body: json().notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.opId] })],
)

/** Who last changed each part of a record, for the message to someone whose entry clashes with it. */
export const lastChange = pgTable(
  'last_change',
  {
    recordKind: text().notNull(),
    recordId: uuid().notNull(),
    /** The first field of the group that changed. */
    field: text().notNull(),
    values: jsonb().$type<Values>().notNull(),
    userId: uuid()
      .notNull()
      .references(() => person.id),
    /** Tells that person's phones apart. It outlives the session. */
    sessionId: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.recordKind, table.field] }),
  ],
)
