import { weekOf, weekRange } from '@film-crew/domain/calendar'
import { totalsByShoot } from '@film-crew/domain/hours/figures'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { ReadQuery, ReadReply } from '@film-crew/domain/reads'

import { companyDate } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { selectRevisions } from './day-change-store.ts'
import { selectDaysFiltered } from './day-list-store.ts'
import { requireOwnDay } from './workday-service.ts'
import {
  selectDateCount,
  selectDateTotals,
  selectDayDatedBefore,
  selectDaysDated,
  selectLatestDays,
  selectTotals,
} from './workday-store.ts'
import type { DayFilter } from './day-list-store.ts'

const RECENT_DAYS = 30

export async function readWeek(
  scope: UserScope,
  { week }: ReadQuery<'workdays'>,
): Promise<ReadReply<'workdays'>> {
  const { db, user } = scope
  const range = weekRange(week ?? weekOf(companyDate(scope)))
  const all = await selectDaysDated(db, user.id, range)
  const days = all.filter((day) => !day.deletedAt)
  return {
    days,
    totals: totalsByShoot(days),
    deleted: all.filter((day) => day.deletedAt),
    previous: (await selectDayDatedBefore(db, user.id, range.from)) ?? null,
  }
}

export async function readRecentDays({
  db,
  user,
}: UserScope): Promise<ReadReply<'recentWorkdays'>> {
  return { days: await selectLatestDays(db, user.id, RECENT_DAYS) }
}

export async function readTotals(
  { db, user }: UserScope,
  range: ReadQuery<'workdayTotals'>,
): Promise<ReadReply<'workdayTotals'>> {
  const { from, to } = range
  return {
    totals: await selectTotals(db, user.id, range),
    dayCount: await selectDateCount(db, user.id, range),
    dates: from && to ? await selectDateTotals(db, user.id, { from, to }) : [],
  }
}

export async function readRevisions(
  scope: UserScope,
  { id }: ReadQuery<'workdayRevisions'>,
): Promise<ReadReply<'workdayRevisions'>> {
  return {
    revisions: await selectRevisions(
      scope.db,
      (await requireOwnDay(scope, id)).id,
    ),
  }
}

export function listDays(
  { db }: Scope,
  userId: string,
  filter: DayFilter,
): Promise<WorkDay[]> {
  return selectDaysFiltered(db, userId, filter)
}
