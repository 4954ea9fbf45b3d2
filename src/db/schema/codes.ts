import { sql } from 'drizzle-orm'
import {
  boolean,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'

import type { LabelledType } from '@film-crew/domain/codes/label-codes'

/** Every code that a scan can find, so that one index keeps codes unique across items, devices and vehicles. */
export const labelCode = pgTable(
  'label_code',
  {
    targetId: uuid().notNull(),
    targetType: text().$type<LabelledType>().notNull(),
    legacy: boolean().notNull(),
    code: text().notNull(),
    /** codeKey(code) */
    key: text().notNull(),
    /** Stored beside a code that differs only in case, when that was still allowed. */
    twin: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.targetId, table.targetType, table.legacy] }),
    // Records may share a legacy code: a maker's barcode is the same on every unit.
    uniqueIndex('label_code_once').on(
      table.key,
      sql`lower(${table.code})`,
      table.legacy,
      sql`(case when ${table.legacy} or ${table.twin} then ${table.targetId}::text else '' end)`,
    ),
  ],
)
