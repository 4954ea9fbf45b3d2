import { weekOf, weekRange } from '@film-crew/domain/calendar'
import { totalsByShoot } from '@film-crew/domain/hours/figures'
import { noSuch } from '@film-crew/domain/refusal'
import type { DateRange } from '@film-crew/domain/calendar'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { ReadQuery, ReadReply } from '@film-crew/domain/reads'

import { findClosedThrough } from '#/features/periods/period-service.ts'
import { companyDate } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import {
  selectDaysFiltered,
  selectDaysOfPeople,
  selectPeopleWithoutDays,
} from './day-list-store.ts'
import { selectCorrections, selectRevisions } from './revision-store.ts'
import { ownerIdOf } from './workday-service.ts'
import {
  selectDateCount,
  selectDateTotals,
  selectDay,
  selectDayDatedBefore,
  selectDaysDated,
  selectLatestDays,
  selectTotals,
} from './workday-store.ts'
import type { DayFilter } from './day-list-store.ts'
import type { DayRevision } from './revision-store.ts'

export type { DayRevision }

const RECENT_DAYS = 30

export async function readWeek(
  scope: UserScope,
  { week, userId }: ReadQuery<'workdays'>,
): Promise<ReadReply<'workdays'>> {
  const { db } = scope
  const ownerId = ownerIdOf(scope, userId)
  const range = weekRange(week ?? weekOf(companyDate(scope)))
  const all = await selectDaysDated(db, ownerId, range)
  const days = all.filter((day) => !day.deletedAt)
  return {
    days,
    totals: totalsByShoot(days),
    deleted: all.filter((day) => day.deletedAt),
    previous: (await selectDayDatedBefore(db, ownerId, range.from)) ?? null,
    closedThrough: await findClosedThrough(scope),
  }
}

export async function readRecentDays(
  scope: UserScope,
  { userId }: ReadQuery<'recentWorkdays'>,
): Promise<ReadReply<'recentWorkdays'>> {
  return {
    days: await selectLatestDays(
      scope.db,
      ownerIdOf(scope, userId),
      RECENT_DAYS,
    ),
    closedThrough: await findClosedThrough(scope),
  }
}

export async function readTotals(
  scope: UserScope,
  { userId, ...range }: ReadQuery<'workdayTotals'>,
): Promise<ReadReply<'workdayTotals'>> {
  const { db } = scope
  const ownerId = ownerIdOf(scope, userId)
  const { from, to } = range
  return {
    totals: await selectTotals(db, ownerId, range),
    dayCount: await selectDateCount(db, ownerId, range),
    dates: from && to ? await selectDateTotals(db, ownerId, { from, to }) : [],
  }
}

/** Anyone else's day is as good as absent. */
export async function readDay(
  scope: UserScope,
  { id, userId }: ReadQuery<'workday'>,
): Promise<ReadReply<'workday'>> {
  const ownerId = ownerIdOf(scope, userId)
  const day = await selectDay(scope.db, id)
  if (day?.userId !== ownerId) throw noSuch('Day')
  return { day }
}

export async function readRevisions(
  scope: UserScope,
  query: ReadQuery<'workdayRevisions'>,
): Promise<ReadReply<'workdayRevisions'>> {
  const { day } = await readDay(scope, query)
  return { revisions: await selectRevisions(scope.db, day.id) }
}

export async function readPeopleWithoutDays(
  { db }: Scope,
  range: DateRange,
): Promise<ReadReply<'peopleWithoutDays'>> {
  return { people: await selectPeopleWithoutDays(db, range) }
}

/** Every change to these days but a person's own first logging, oldest first. */
export async function listCorrections(
  { db }: Scope,
  days: Pick<WorkDay, 'id' | 'correctedAt' | 'deletedAt' | 'changedBy'>[],
  lastRevisionId?: number,
): Promise<DayRevision[]> {
  const ids = days
    .filter((day) => day.correctedAt ?? day.deletedAt ?? day.changedBy)
    .map(({ id }) => id)
  return ids.length > 0 ? selectCorrections(db, ids, lastRevisionId) : []
}

/** Deleted days included. */
export function listDaysOfPeople(
  { db }: Scope,
  userIds: string[],
  range: Partial<DateRange>,
): Promise<WorkDay[]> {
  return selectDaysOfPeople(db, userIds, range)
}

export function listDays(
  { db }: Scope,
  userId: string,
  filter: DayFilter,
): Promise<WorkDay[]> {
  return selectDaysFiltered(db, userId, filter)
}
