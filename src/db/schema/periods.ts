import { isNull, sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'

import type { DayFacts, WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { OpPayload } from '@film-crew/domain/ops'
import type { PeriodNames } from '@film-crew/domain/periods/period'

import { person } from './accounts.ts'
import { instant } from './columns.ts'
import { workday } from './hours.ts'

const personId = () => uuid().references(() => person.id)

export const period = pgTable(
  'period',
  {
    id: uuid().primaryKey(),
    from: date(),
    through: date().notNull(),
    closedAt: instant().notNull(),
    closedBy: personId().notNull(),
    /** Revisions after this one came after the closing. */
    lastRevisionId: bigint({ mode: 'number' }).notNull(),
    names: jsonb().$type<PeriodNames>().notNull(),
    reopenedAt: instant(),
    reopenedBy: personId(),
    reopenReason: text(),
  },
  (table) => [
    uniqueIndex('period_closed_through')
      .on(table.through)
      .where(sql`${table.reopenedAt} is null`),
  ],
)

export const isClosedPeriod = isNull(period.reopenedAt)

export const closedThrough = sql<
  string | null
>`(select max(through)::text from period where reopened_at is null)`

/** A change to a day holds this advisory lock shared, and a closing or reopening holds it alone. */
export const CLOSING_LOCK = sql`hashtextextended('closing', 0)`

/**
 * Closing copies no days. A day is copied here just before its first later change, so a period's days
 * are these, and the days of its dates that have no row here.
 */
export const periodDay = pgTable(
  'period_day',
  {
    periodId: uuid()
      .notNull()
      .references(() => period.id),
    workdayId: uuid()
      .notNull()
      .references(() => workday.id),
    userId: personId().notNull(),
    /** Null for a day that came into the period's dates after it was closed. */
    day: jsonb().$type<WorkDay>(),
  },
  (table) => [
    primaryKey({ columns: [table.periodId, table.userId, table.workdayId] }),
  ],
)

export const adjustment = pgTable(
  'adjustment',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    /** The period that pays it; null while that is the open one. */
    periodId: uuid().references(() => period.id),
    workdayId: uuid()
      .notNull()
      .references(() => workday.id),
    userId: personId().notNull(),
    date: date().notNull(),
    shootName: text().notNull(),
    workedMinutes: smallint().notNull(),
    overtimeMinutes: smallint().notNull(),
    reason: text().notNull(),
    at: instant().notNull(),
    madeBy: personId(),
  },
  (table) => [index('adjustment_by_period').on(table.periodId)],
)

export const dayRequest = pgTable(
  'day_request',
  {
    id: uuid().primaryKey(),
    userId: personId().notNull(),
    /** The day need not exist yet. */
    workdayId: uuid().notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    /** The entry to apply, with its `base`. Without `after`, it is a deletion's. */
    entry: jsonb()
      .$type<OpPayload<'workday.save' | 'workday.delete'>>()
      .notNull(),
    before: jsonb().$type<DayFacts>(),
    after: jsonb().$type<DayFacts>(),
    accepted: boolean(),
    decidedAt: instant(),
    decidedBy: personId(),
    note: text().notNull().default(''),
  },
  (table) => [
    index('day_request_by_person').on(table.userId, table.decidedAt),
    index('day_request_by_decision').on(table.decidedAt),
  ],
)
