import { isNull, sql } from 'drizzle-orm'
import {
  check,
  date,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core'

import { person } from './accounts.ts'
import { instant } from './columns.ts'
import { shoot } from './shoots.ts'

export const call = pgTable(
  'shoot_call',
  {
    id: uuid().primaryKey(),
    shootId: uuid()
      .notNull()
      .references(() => shoot.id),
    date: date().notNull(),
    startAt: instant().notNull(),
    startOffset: smallint().notNull(),
    endAt: instant(),
    endOffset: smallint(),
    mealMinutes: smallint(),
    place: text().notNull().default(''),
    note: text().notNull().default(''),
    createdBy: uuid()
      .notNull()
      .references(() => person.id),
    createdAt: instant().notNull(),
    cancelledBy: uuid().references(() => person.id),
    cancelledAt: instant(),
  },
  (table) => [
    index('shoot_call_by_date').on(table.date),
    index('shoot_call_by_shoot').on(table.shootId, table.date),
    check(
      'shoot_call_length',
      sql`${table.endAt} > ${table.startAt} and ${table.endAt} - ${table.startAt} <= interval '24 hours'`,
    ),
  ],
)

export const isLiveCall = isNull(call.cancelledAt)

export const calledPerson = pgTable(
  'called_person',
  {
    callId: uuid()
      .notNull()
      .references(() => call.id),
    userId: uuid()
      .notNull()
      .references(() => person.id),
    /** When they answered "I didn't work". */
    declinedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.callId, table.userId] })],
)
