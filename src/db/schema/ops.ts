import { json, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core'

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
