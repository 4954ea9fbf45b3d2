import { sql } from 'drizzle-orm'
import { boolean, check, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant } from './columns.ts'

export const installation = pgTable(
  'installation',
  {
    onlyRow: boolean().primaryKey().default(true),
    id: uuid().notNull().defaultRandom(),
    timeZone: text().notNull(),
    /** The FILM_CREW_TZ that a server last started with. */
    timeZoneSetting: text(),
    name: text(),
    taxNumber: text(),
    /** When the database was last filled from a backup. */
    restoredAt: instant(),
  },
  (table) => [check('installation_only_row', sql`${table.onlyRow}`)],
)
