import { and, arrayContains, asc, eq, gte, isNull, or, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import type { DateRange } from '@film-crew/domain/calendar'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'

import { person } from '#/db/schema/accounts.ts'
import { isLiveDay, workday, workdayRevision } from '#/db/schema/hours.ts'
import type { Db } from '#/db/database.ts'
import { selectDaysWhere, withinDates } from './workday-store.ts'

/** With the longest notes, one statement for this many days still keeps no phone waiting. */
const DAYS_AT_ONCE = 300

export interface DayFilter extends Partial<DateRange> {
  shootId?: string
  /** Also brings deleted days, and days that have since left the dates or the shoot. */
  changedSince?: Date
}

function whereFiltered(
  userId: string,
  { changedSince, shootId, from, to }: DayFilter,
): SQL | undefined {
  const own = eq(workday.userId, userId)
  const matches = and(
    withinDates({ from, to }),
    shootId ? eq(workday.shootId, shootId) : undefined,
  )
  if (!changedSince) return and(own, isLiveDay, matches)
  const { before } = workdayRevision
  const onceMatched = and(
    eq(workdayRevision.workdayId, workday.id),
    gte(workdayRevision.at, changedSince),
    from ? sql`${before}->>'date' >= ${from}` : undefined,
    to ? sql`${before}->>'date' <= ${to}` : undefined,
    shootId ? sql`${before}->>'shootId' = ${shootId}` : undefined,
  )
  return and(
    own,
    gte(workday.changedAt, changedSince),
    or(
      matches,
      sql`exists (select 1 from ${workdayRevision} where ${onceMatched})`,
    ),
  )
}

export function selectDaysFiltered(
  db: Db,
  userId: string,
  filter: DayFilter,
): Promise<WorkDay[]> {
  return selectInPages(db, whereFiltered(userId, filter))
}

export function selectDaysOfPeople(
  db: Db,
  userIds: string[],
  range: Partial<DateRange>,
): Promise<WorkDay[]> {
  const theirs = sql`${workday.userId} = any(${sql.param(userIds)})`
  return selectInPages(db, and(theirs, withinDates(range)))
}

export function selectPeopleWithoutDays(
  db: Db,
  range: DateRange,
): Promise<{ userId: string; userName: string }[]> {
  // With its limit, this is one look in the index for each person, however many days there are.
  const anyDay = db
    .select({ id: workday.id })
    .from(workday)
    .where(and(eq(workday.userId, person.id), isLiveDay, withinDates(range)))
    .orderBy(asc(workday.date))
    .limit(1)
  return db
    .select({ userId: person.id, userName: person.name })
    .from(person)
    .where(
      and(
        eq(person.disabled, false),
        arrayContains(person.permissions, ['hours']),
        isNull(anyDay),
      ),
    )
    .orderBy(asc(person.name))
}

async function selectInPages(
  db: Db,
  where: SQL | undefined,
): Promise<WorkDay[]> {
  const first = await selectDaysWhere(db, where, DAYS_AT_ONCE)
  if (first.length < DAYS_AT_ONCE) return first

  // Paged by ids and not by time, or a day that is moved meanwhile could be missed or counted twice.
  const all = await db
    .select({ id: workday.id })
    .from(workday)
    .where(where)
    .orderBy(asc(workday.startAt))
  const days: WorkDay[] = []
  for (let start = 0; start < all.length; start += DAYS_AT_ONCE) {
    const ids = all.slice(start, start + DAYS_AT_ONCE).map(({ id }) => id)
    const onPage = sql`${workday.id} = any(${sql.param(ids)})`
    days.push(...(await selectDaysWhere(db, and(onPage, where), DAYS_AT_ONCE)))
  }
  return days
}
