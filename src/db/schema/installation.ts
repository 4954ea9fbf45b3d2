import { sql } from 'drizzle-orm'
import { boolean, check, pgTable, text, uuid } from 'drizzle-orm/pg-core'

export const installation = pgTable(
  'installation',
  {
    onlyRow: boolean().primaryKey().default(true),
    id: uuid().notNull().defaultRandom(),
    timeZone: text().notNull(),
  },
  (table) => [check('installation_only_row', sql`${table.onlyRow}`)],
)
