import {
  and,
  asc,
  countDistinct,
  desc,
  eq,
  gte,
  lt,
  lte,
  ne,
  or,
  sql,
} from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import { isShortTurnaround } from '@film-crew/domain/hours/figures'
import { DAY_MINUTES, MINUTE_MS, stampAt } from '@film-crew/domain/hours/stamp'
import type { DateRange } from '@film-crew/domain/calendar'
import type { Shift, ShootTotal } from '@film-crew/domain/hours/figures'
import type { DateTotal, WorkDay } from '@film-crew/domain/hours/hours-contract'

import { isLiveDay, workday, workdayRevision } from '#/db/schema/hours.ts'
import { shoot } from '#/db/schema/shoots.ts'
import type { Db } from '#/db/database.ts'

function withinDates({ from, to }: Partial<DateRange>): SQL | undefined {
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
  const { startOffset, endOffset, changedAt: _changedAt, ...kept } = row
  return {
    ...kept,
    shootName,
    startAt: stampAt(row.startAt.getTime(), startOffset),
    endAt: stampAt(row.endAt.getTime(), endOffset),
    turnaroundShort: isShortTurnaround(row.turnaroundMinutes, row),
    correctedAt: row.correctedAt?.toISOString() ?? null,
    deletedAt: row.deletedAt?.toISOString() ?? null,
  }
}

async function selectDaysWhere(
  db: Db,
  where: SQL | undefined,
  order: SQL = asc(workday.startAt),
  limit?: number,
): Promise<WorkDay[]> {
  const query = db
    .select({ row: workday, shootName: shoot.name })
    .from(workday)
    .innerJoin(shoot, eq(shoot.id, workday.shootId))
    .where(where)
    .orderBy(order)
  return (await (limit ? query.limit(limit) : query)).map(toWorkDay)
}

export async function selectDay(
  db: Db,
  id: string,
): Promise<WorkDay | undefined> {
  return (await selectDaysWhere(db, eq(workday.id, id)))[0]
}

/** Deleted days included. */
export function selectDaysDated(
  db: Db,
  userId: string,
  range: DateRange,
): Promise<WorkDay[]> {
  return selectDaysWhere(
    db,
    and(eq(workday.userId, userId), withinDates(range)),
  )
}

export async function selectDayDatedBefore(
  db: Db,
  userId: string,
  date: string,
): Promise<WorkDay | undefined> {
  // The bound on the start, true of any earlier date in any zone, lets the index skip all later days.
  const latestStart = new Date(Date.parse(date) + DAY_MINUTES * MINUTE_MS)
  const where = and(
    eq(workday.userId, userId),
    isLiveDay,
    lt(workday.startAt, latestStart),
    lt(workday.date, date),
  )
  return (await selectDaysWhere(db, where, desc(workday.startAt), 1))[0]
}

export function selectLatestDays(
  db: Db,
  userId: string,
  count: number,
): Promise<WorkDay[]> {
  return selectDaysWhere(
    db,
    and(eq(workday.userId, userId), isLiveDay),
    desc(workday.startAt),
    count,
  )
}

export async function selectCrewOfShoot(
  db: Db,
  shootId: string,
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: workday.userId })
    .from(workday)
    .where(eq(workday.shootId, shootId))
  return rows.map(({ userId }) => userId)
}

/** The person's other days that start before the shift ends, or soon enough after to share its date; and the one before. */
export function selectNeighbours(
  db: Db,
  userId: string,
  id: string,
  shift: Shift,
): Promise<WorkDay[]> {
  const reachMs = 3 * DAY_MINUTES * MINUTE_MS
  const from = new Date(Date.parse(shift.startAt) - reachMs)
  const to = new Date(Date.parse(shift.startAt) + reachMs)
  const others = and(eq(workday.userId, userId), isLiveDay, ne(workday.id, id))
  const lastStartBefore = db
    .select({ startAt: workday.startAt })
    .from(workday)
    .where(and(others, lt(workday.startAt, from)))
    .orderBy(desc(workday.startAt))
    .limit(1)
  return selectDaysWhere(
    db,
    and(
      others,
      sql`${workday.startAt} >= coalesce(${lastStartBefore}, ${from})`,
      lt(workday.startAt, to),
    ),
  )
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

export interface DayFilter extends Partial<DateRange> {
  shootId?: string
  /** Also brings deleted days, and days that have since left the dates or the shoot. */
  changedSince?: Date
}

export function selectDaysFiltered(
  db: Db,
  userId: string,
  { changedSince, shootId, from, to }: DayFilter,
): Promise<WorkDay[]> {
  const own = eq(workday.userId, userId)
  const matches = and(
    withinDates({ from, to }),
    shootId ? eq(workday.shootId, shootId) : undefined,
  )
  if (!changedSince) return selectDaysWhere(db, and(own, isLiveDay, matches))
  const { before } = workdayRevision
  const onceMatched = and(
    eq(workdayRevision.workdayId, workday.id),
    gte(workdayRevision.at, changedSince),
    from ? sql`${before}->>'date' >= ${from}` : undefined,
    to ? sql`${before}->>'date' <= ${to}` : undefined,
    shootId ? sql`${before}->>'shootId' = ${shootId}` : undefined,
  )
  return selectDaysWhere(
    db,
    and(
      own,
      gte(workday.changedAt, changedSince),
      or(
        matches,
        sql`exists (select 1 from ${workdayRevision} where ${onceMatched})`,
      ),
    ),
  )
}
