import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  doublePrecision,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'

export const shoot = pgTable(
  'shoot',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    foldedName: text().notNull().unique('shoot_folded_name'),
    standardDayHours: doublePrecision().notNull().default(10),
    minTurnaroundHours: doublePrecision().notNull().default(12),
    active: boolean().notNull().default(true),
  },
  (table) => [
    check(
      'shoot_terms',
      sql`${table.standardDayHours} between 1 and 24 and ${table.minTurnaroundHours} between 0 and 72`,
    ),
  ],
)

export const subproject = pgTable(
  'subproject',
  {
    id: uuid().primaryKey().defaultRandom(),
    shootId: uuid()
      .notNull()
      .references(() => shoot.id),
    name: text().notNull(),
    foldedName: text().notNull(),
  },
  (table) => [
    unique('subproject_folded_name').on(table.shootId, table.foldedName),
  ],
)
