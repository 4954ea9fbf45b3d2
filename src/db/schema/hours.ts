import { isNull, sql } from 'drizzle-orm'
import {
  bigint,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'

import type {
  DayFacts,
  Revision,
  WorkDay,
} from '@film-crew/domain/hours/hours-contract'

import { person } from './accounts.ts'
import { instant } from './columns.ts'
import { shoot } from './shoots.ts'

// A hand-written migration adds the constraint that keeps one person's time on the clock from overlapping.
export const workday = pgTable(
  'workday',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => person.id),
    shootId: uuid()
      .notNull()
      .references(() => shoot.id),
    date: date().notNull(),
    startAt: instant().notNull(),
    startOffset: smallint().notNull(),
    endAt: instant().notNull(),
    endOffset: smallint().notNull(),
    mealMinutes: smallint().notNull(),
    /** Stamps, so each keeps the offset that it was typed in. */
    pauses: jsonb().$type<DayFacts['pauses']>().notNull().default([]),
    note: text().notNull(),
    standardDayMinutes: smallint().notNull(),
    minTurnaroundMinutes: smallint().notNull(),
    workedMinutes: smallint().notNull(),
    overtimeMinutes: smallint().notNull(),
    turnaroundMinutes: integer(),
    correctedAt: instant(),
    deletedAt: instant(),
    changedBy: jsonb().$type<WorkDay['changedBy']>(),
    /** Also moves when a neighbour changes this day's turnaround, since payroll needs to hear of that. */
    changedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('workday_once_per_date_and_shoot')
      .on(table.userId, table.date, table.shootId)
      .where(sql`${table.deletedAt} is null`),
    index('workday_by_start')
      .on(table.userId, table.startAt)
      .where(sql`${table.deletedAt} is null`),
    index('workday_by_date').on(table.userId, table.date),
    check(
      'workday_meal',
      sql`${table.mealMinutes} between 0 and 240 and ${table.workedMinutes} > 0`,
    ),
    check(
      'workday_length',
      sql`${table.endAt} > ${table.startAt} and ${table.endAt} - ${table.startAt} <= interval '24 hours'`,
    ),
  ],
)

export const isLiveDay = isNull(workday.deletedAt)

export const workdayRevision = pgTable(
  'workday_revision',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    workdayId: uuid()
      .notNull()
      .references(() => workday.id),
    kind: text().$type<Revision['kind']>().notNull(),
    userId: uuid().references(() => person.id),
    reason: text(),
    at: instant().notNull(),
    before: jsonb().$type<DayFacts>(),
    after: jsonb().$type<DayFacts>(),
  },
  (table) => [index('workday_revision_by_day').on(table.workdayId)],
)
