import { and, eq, inArray, sql } from 'drizzle-orm'

import { workDaySchema } from '@film-crew/domain/hours/hours-contract'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { PersonTotal } from '@film-crew/domain/periods/period'

import { periodDay } from '#/db/schema/periods.ts'
import type { Db } from '#/db/database.ts'
import type { PeriodRow } from './period-store.ts'

/** Into the closed period that holds the date. The first copy stays. */
export async function insertCopy(
  db: Db,
  { id, userId, date }: Pick<WorkDay, 'id' | 'userId' | 'date'>,
  day: WorkDay | null,
): Promise<void> {
  await db.execute(sql`
    insert into period_day (period_id, workday_id, user_id, day)
    select id, ${id}::uuid, ${userId}::uuid, ${day && JSON.stringify(day)}::jsonb
    from period where reopened_at is null and through >= ${date}
    order by through limit 1
    on conflict do nothing`)
}

/** By the day's id. Null marks a day that the period didn't hold. */
export async function selectCopies(
  db: Db,
  periodId: string,
  userIds: string[],
): Promise<Map<string, WorkDay | null>> {
  const rows = await db
    .select()
    .from(periodDay)
    .where(
      and(eq(periodDay.periodId, periodId), inArray(periodDay.userId, userIds)),
    )
  return new Map(
    rows.map(({ workdayId, day }) => [
      workdayId,
      day && workDaySchema.parse(day),
    ]),
  )
}

export async function deleteCopies(db: Db, periodId: string): Promise<void> {
  await db.delete(periodDay).where(eq(periodDay.periodId, periodId))
}

/** In one statement, so that a day which changes meanwhile counts once. */
export async function selectClosedTotals(
  db: Db,
  { id, from, through }: PeriodRow,
  userIds: string[],
): Promise<Omit<PersonTotal, 'userName'>[]> {
  const { rows } = await db.execute<Omit<PersonTotal, 'userName'>>(sql`
    select who as "userId", totals.* from unnest(${sql.param(userIds)}::uuid[]) as who, lateral (
      select count(distinct date)::int as "dayCount",
        sum(worked_minutes)::int as "workedMinutes", sum(overtime_minutes)::int as "overtimeMinutes"
      from (
        select date, worked_minutes, overtime_minutes from workday
        where user_id = who and deleted_at is null and date between ${from ?? '-infinity'} and ${through}
          and id not in (select workday_id from period_day where period_id = ${id} and user_id = who)
        union all
        select (day->>'date')::date, (day->>'workedMinutes')::int, (day->>'overtimeMinutes')::int
        from period_day where period_id = ${id} and user_id = who and day is not null
      ) as days
    ) as totals where "dayCount" > 0`)
  return rows
}
