import { sql } from 'drizzle-orm'
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import type {
  FaultChange,
  FaultState,
  Severity,
} from '@film-crew/domain/faults/fault-contract'
import type { OwnerType } from '@film-crew/domain/photos/photo-contract'

import { person } from './accounts.ts'
import { instant } from './columns.ts'

export const fault = pgTable(
  'fault',
  {
    id: uuid().primaryKey(),
    targetType: text().$type<OwnerType>().notNull(),
    targetId: uuid().notNull(),
    reporterId: uuid()
      .notNull()
      .references(() => person.id),
    severity: text().$type<Severity>().notNull(),
    text: text().notNull(),
    photoIds: uuid().array().notNull(),
    createdAt: instant().notNull(),
    state: text().$type<FaultState>().notNull(),
    changes: jsonb().$type<FaultChange[]>().notNull(),
  },
  (table) => [
    index('fault_open_by_target')
      .on(table.targetId, sql`(${table.severity} = 'urgent')`, table.createdAt)
      .where(sql`${table.state} <> 'closed'`),
    index('fault_closed_by_target')
      .on(table.targetId, table.createdAt)
      .where(sql`${table.state} = 'closed'`),
  ],
)
