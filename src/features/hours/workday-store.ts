import {
  and,
  asc,
  between,
  countDistinct,
  desc,
  eq,
  gte,
  lt,
  lte,
  sql,
} from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { isShortTurnaround } from '@film-crew/domain/hours/figures'
import { DAY_MINUTES, MINUTE_MS, stampAt } from '@film-crew/domain/hours/stamp'
import type { DateRange } from '@film-crew/domain/calendar'
import type { ShootTotal } from '@film-crew/domain/hours/figures'
import type { DateTotal, WorkDay } from '@film-crew/domain/hours/hours-contract'

import { prepared } from '#/db/prepared.ts'
import { isLiveDay, workday } from '#/db/schema/hours.ts'
import { shoot } from '#/db/schema/shoots.ts'
import type { Db } from '#/db/database.ts'
import type { Given } from '#/db/prepared.ts'

export function withinDates({ from, to }: Partial<DateRange>): SQL | undefined {
  return and(
    from ? gte(workday.date, from) : undefined,
    to ? lte(workday.date, to) : undefined,
  )
}

function toWorkDay({
  row,
  shootName,
}: {
  row: typeof workday.$inferSelect
  shootName: string
}): WorkDay {
  // Field by field, since spreading the row took a tenth of a timesheet's time.
  return {
    id: row.id,
    userId: row.userId,
    shootId: row.shootId,
    shootName,
    date: row.date,
    startAt: stampAt(row.startAt.getTime(), row.startOffset),
    endAt: stampAt(row.endAt.getTime(), row.endOffset),
    pauses: row.pauses,
    mealMinutes: row.mealMinutes,
    note: row.note,
    standardDayMinutes: row.standardDayMinutes,
    minTurnaroundMinutes: row.minTurnaroundMinutes,
    workedMinutes: row.workedMinutes,
    overtimeMinutes: row.overtimeMinutes,
    turnaroundMinutes: row.turnaroundMinutes,
    changedBy: row.changedBy,
    turnaroundShort: isShortTurnaround(row.turnaroundMinutes, row),
    correctedAt: row.correctedAt?.toISOString() ?? null,
    deletedAt: row.deletedAt?.toISOString() ?? null,
  }
}

const daysWhere = (db: Db, where: SQL | undefined) =>
  db
    .select({ row: workday, shootName: shoot.name })
    .from(workday)
    .innerJoin(shoot, eq(shoot.id, workday.shootId))
    .where(where)

/** In the order that they start. */
export async function selectDaysWhere(
  db: Db,
  where: SQL | undefined,
  limit: number,
): Promise<WorkDay[]> {
  const rows = await daysWhere(db, where)
    .orderBy(asc(workday.startAt))
    .limit(limit)
  return rows.map(toWorkDay)
}

const dayById = prepared((db, { id }: Given<{ id: string }>) =>
  daysWhere(db, eq(workday.id, id)),
)

export async function selectDay(
  db: Db,
  id: string,
): Promise<WorkDay | undefined> {
  return (await dayById(db, { id })).map(toWorkDay)[0]
}

const daysDated = prepared(
  (db, { userId, from, to }: Given<DateRange & { userId: string }>) =>
    daysWhere(
      db,
      and(eq(workday.userId, userId), between(workday.date, from, to)),
    ).orderBy(asc(workday.startAt)),
)

/** Deleted days included. */
export async function selectDaysDated(
  db: Db,
  userId: string,
  range: DateRange,
): Promise<WorkDay[]> {
  return (await daysDated(db, { userId, ...range })).map(toWorkDay)
}

/**
 * Whichever of these days ends last has started since then. It is the last to start, or has that one in a pause,
 * and no day is longer than 24 hours.
 */
export function startOfLastStretch(db: Db, days: SQL | undefined): SQL {
  const lastStart = db
    .select({ startAt: workday.startAt })
    .from(workday)
    .where(days)
    .orderBy(desc(workday.startAt))
    .limit(1)
  return sql`coalesce(${lastStart} - interval '24 hours', '-infinity')`
}

const dayDatedBefore = prepared(
  (
    db,
    {
      userId,
      date,
      latestStart,
    }: Given<{ userId: string; date: string; latestStart: Date }>,
  ) => {
    const earlier = and(
      eq(workday.userId, userId),
      isLiveDay,
      lt(workday.startAt, latestStart),
      lt(workday.date, date),
    )
    return daysWhere(
      db,
      and(earlier, gte(workday.startAt, startOfLastStretch(db, earlier))),
    )
      .orderBy(desc(workday.endAt))
      .limit(1)
  },
)

export async function selectDayDatedBefore(
  db: Db,
  userId: string,
  date: string,
): Promise<WorkDay | undefined> {
  // The bound on the start, true of any earlier date in any zone, lets the index skip all later days.
  const latestStart = new Date(Date.parse(date) + DAY_MINUTES * MINUTE_MS)
  return (await dayDatedBefore(db, { userId, date, latestStart })).map(
    toWorkDay,
  )[0]
}

export async function selectLatestDays(
  db: Db,
  userId: string,
  count: number,
): Promise<WorkDay[]> {
  const rows = await daysWhere(db, and(eq(workday.userId, userId), isLiveDay))
    .orderBy(desc(workday.startAt))
    .limit(count)
  return rows.map(toWorkDay)
}

export function selectTotals(
  db: Db,
  userId: string,
  range: Partial<DateRange>,
): Promise<ShootTotal[]> {
  return db
    .select({
      shootId: shoot.id,
      shootName: shoot.name,
      dayCount: sql<number>`count(*)::int`,
      workedMinutes: sql<number>`sum(${workday.workedMinutes})::int`,
      overtimeMinutes: sql<number>`sum(${workday.overtimeMinutes})::int`,
    })
    .from(workday)
    .innerJoin(shoot, eq(shoot.id, workday.shootId))
    .where(and(eq(workday.userId, userId), isLiveDay, withinDates(range)))
    .groupBy(shoot.id)
    .orderBy(sql`max(${workday.startAt}) desc`)
}

export async function selectDateCount(
  db: Db,
  userId: string,
  range: Partial<DateRange>,
): Promise<number> {
  const [row] = await db
    .select({ dates: countDistinct(workday.date) })
    .from(workday)
    .where(and(eq(workday.userId, userId), isLiveDay, withinDates(range)))
  return row?.dates ?? 0
}

export function selectDateTotals(
  db: Db,
  userId: string,
  range: DateRange,
): Promise<DateTotal[]> {
  return db
    .select({
      date: workday.date,
      workedMinutes: sql<number>`sum(${workday.workedMinutes})::int`,
      overtimeMinutes: sql<number>`sum(${workday.overtimeMinutes})::int`,
    })
    .from(workday)
    .where(and(eq(workday.userId, userId), isLiveDay, withinDates(range)))
    .groupBy(workday.date)
    .orderBy(asc(workday.date))
}
