import { daysFrom, shiftDate } from '@film-crew/domain/calendar'
import { findClosingProblem } from '@film-crew/domain/periods/period'
import { alreadySaved, brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { OpPayload } from '@film-crew/domain/ops'
import type {
  Adjustment,
  Period,
  PeriodNames,
  PersonTotal,
} from '@film-crew/domain/periods/period'
import type { ReadQuery, ReadReply } from '@film-crew/domain/reads'

import { readCompany } from '#/features/accounts/installation-service.ts'
import { listPeople } from '#/features/accounts/person-service.ts'
import { listShoots } from '#/features/shoots/shoot-service.ts'
import { companyDate } from '#/lib/company.ts'
import { createPacer } from '#/lib/pacer.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import {
  deleteOpenAdjustments,
  moveAdjustments,
  selectAdjustments,
} from './adjustment-store.ts'
import {
  deleteCopies,
  selectClosedTotals,
  selectCopies,
} from './period-day-store.ts'
import {
  insertPeriod,
  lockAllDays,
  markReopened,
  selectClosedThrough,
  selectPeriod,
  selectPeriods,
} from './period-store.ts'
import type { PeriodRow } from './period-store.ts'

export type { PeriodRow }

/** Adding up this many days in one statement keeps no phone waiting. */
const DAYS_SUMMED_AT_ONCE = 3000

export function findClosedThrough({ db }: Scope): Promise<string | null> {
  return selectClosedThrough(db)
}

async function readNames(scope: Scope): Promise<PeriodNames> {
  const people = await listPeople(scope)
  const shoots = await listShoots(scope)
  return {
    company: await readCompany(scope),
    people: people.map((person) => ({
      id: person.id,
      name: person.name,
      email: person.email,
      department: person.department,
      payrollNumber: person.payrollNumber,
      logsHours: person.permissions.includes('hours') && !person.disabled,
    })),
    shoots: Object.fromEntries(shoots.map(({ id, name }) => [id, name])),
  }
}

export function nameIn({
  people,
}: {
  people: { id: string; name: string }[]
}): (id: string | null) => string | null {
  const names = new Map(people.map(({ id, name }) => [id, name]))
  return (id) => names.get(id ?? '') ?? null
}

export async function closePeriod(
  scope: UserScope,
  { id, through }: OpPayload<'period.close'>,
): Promise<void> {
  const { db, user, now } = scope
  await lockAllDays(db)
  if (await selectPeriod(db, id)) throw alreadySaved('period')
  const closedThrough = await selectClosedThrough(db)
  const today = companyDate(scope)
  const problem = findClosingProblem(through, { today, closedThrough })
  if (problem) throw brokenRule(problem.code, problem.message)
  const from = closedThrough && shiftDate(closedThrough, 1)
  await insertPeriod(
    db,
    { id, from, through, closedAt: now, closedBy: user.id },
    await readNames(scope),
  )
  await moveAdjustments(db, null, id)
}

export async function requireClosedPeriod(
  { db }: Scope,
  id: string,
): Promise<PeriodRow> {
  const row = await selectPeriod(db, id)
  if (!row) throw noSuch('Period')
  if (row.reopenedAt)
    throw brokenRule('period_reopened', 'This period was reopened')
  return row
}

export async function reopenPeriod(
  scope: UserScope,
  { id, reason }: OpPayload<'period.reopen'>,
): Promise<void> {
  const { db, user, now } = scope
  await lockAllDays(db)
  const { from, through } = await requireClosedPeriod(scope, id)
  if (through !== (await selectClosedThrough(db)))
    throw brokenRule(
      'not_latest_period',
      'Only the latest period can be reopened',
    )
  await markReopened(db, id, {
    reopenedAt: now,
    reopenedBy: user.id,
    reopenReason: reason,
  })
  // Its days count as they stand again, so what was owed on them is in them.
  await deleteCopies(db, id)
  await deleteOpenAdjustments(db, from)
  await moveAdjustments(db, id, null)
}

/** Of a closed period, or with null of the open one. */
export async function listAdjustments(
  scope: Scope,
  period: PeriodRow | null,
): Promise<Adjustment[]> {
  const rows = await selectAdjustments(scope.db, period?.id ?? null)
  const nameOf = nameIn(period?.names ?? { people: await listPeople(scope) })
  return rows.map(({ periodId: _periodId, madeBy, ...row }) => ({
    ...row,
    at: row.at.toISOString(),
    userName: nameOf(row.userId) ?? '',
    byName: nameOf(madeBy),
  }))
}

/** The period's people, in groups that have at most about this many days in it. */
export function groupPeople(
  { from, through, names }: PeriodRow,
  daysAtOnce: number,
): string[][] {
  const dates = from ? daysFrom(from, through) + 1 : Infinity
  const size = Math.max(1, Math.floor(daysAtOnce / dates))
  const ids = names.people.map(({ id }) => id)
  return Array.from({ length: Math.ceil(ids.length / size) }, (_, index) =>
    ids.slice(index * size, (index + 1) * size),
  )
}

/** Turns these people's days of the period's dates, read before this call, into its days as closed. */
export async function asClosed(
  { db }: Scope,
  { id, names }: PeriodRow,
  userIds: string[],
  days: WorkDay[],
): Promise<WorkDay[]> {
  const copies = await selectCopies(db, id, userIds)
  return [...days.filter((day) => !copies.has(day.id)), ...copies.values()]
    .filter((day) => day !== null)
    .map((day) => ({
      ...day,
      shootName: names.shoots[day.shootId] ?? day.shootName,
    }))
}

export function describePeriod(row: PeriodRow): Period {
  const { id, from, through, closedAt, closedBy, names } = row
  return {
    id,
    from,
    through,
    closedAt: closedAt.toISOString(),
    closedByName: nameIn(names)(closedBy) ?? '',
    reopened: null,
  }
}

export async function readPeriod(
  scope: Scope,
  { id }: ReadQuery<'period'>,
): Promise<ReadReply<'period'>> {
  const period = await requireClosedPeriod(scope, id)
  const nameOf = nameIn(period.names)
  const totals: PersonTotal[] = []
  const pace = createPacer()
  for (const userIds of groupPeople(period, DAYS_SUMMED_AT_ONCE)) {
    for (const total of await selectClosedTotals(scope.db, period, userIds))
      totals.push({ ...total, userName: nameOf(total.userId) ?? '' })
    await pace()
  }
  const adjustments = await listAdjustments(scope, period)
  // A reopening meanwhile would have mixed two states.
  await requireClosedPeriod(scope, id)
  return {
    ...describePeriod(period),
    isLatest: period.through === (await findClosedThrough(scope)),
    totals,
    adjustments,
  }
}

export async function readPeriods(scope: Scope): Promise<ReadReply<'periods'>> {
  return {
    today: companyDate(scope),
    closedThrough: await findClosedThrough(scope),
    periods: await selectPeriods(scope.db),
    adjustments: await listAdjustments(scope, null),
  }
}
