import { daysFrom } from '@film-crew/domain/calendar'
import { byStart } from '@film-crew/domain/hours/shift-rules'
import type { DateRange } from '@film-crew/domain/calendar'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { Adjustment } from '@film-crew/domain/periods/period'

import {
  listCorrections,
  listDays,
  listDaysOfPeople,
} from '#/features/hours/logbook-service.ts'
import {
  asClosed,
  nameIn,
  requireClosedPeriod,
} from '#/features/periods/period-service.ts'
import { companyMidnight } from '#/lib/company.ts'
import type { DayRevision } from '#/features/hours/logbook-service.ts'
import type { PeriodRow } from '#/features/periods/period-service.ts'
import type { Scope } from '#/lib/company.ts'
import { payableFigures } from './timesheet.ts'
import type { PersonSheet, Worker } from './timesheet.ts'

/** Phones get their turn at the database after about this many. */
const DAYS_AT_ONCE = 300

export interface Selection extends Partial<DateRange> {
  shootId?: string
  changedSince?: string
  /** One who logs hours is listed even with nothing logged. */
  people: (Worker & { logsHours: boolean })[]
  period?: PeriodRow
  adjustments: Adjustment[]
}

/** Deleted days included. */
async function readDays(
  scope: Scope,
  { from, to, shootId, changedSince, period }: Selection,
  userIds: string[],
): Promise<WorkDay[]> {
  if (changedSince) {
    const since = companyMidnight(scope, changedSince)
    const days: WorkDay[] = []
    for (const id of userIds)
      days.push(
        ...(await listDays(scope, id, {
          from,
          to,
          shootId,
          changedSince: since,
        })),
      )
    return days
  }
  const now = await listDaysOfPeople(scope, userIds, { from, to })
  const days = period
    ? (await asClosed(scope, period, userIds, now)).sort(byStart)
    : now
  return days.filter(
    (day) =>
      (!from || day.date >= from) &&
      (!to || day.date <= to) &&
      (!shootId || day.shootId === shootId),
  )
}

const isCauseOf = (change: DayRevision, adjustment: Adjustment): boolean =>
  change.workdayId === adjustment.workdayId && change.at === adjustment.at

async function readCauses(
  scope: Scope,
  { period }: Selection,
  adjustments: Adjustment[],
): Promise<DayRevision[]> {
  const days = adjustments.map(({ workdayId, at }) => ({
    id: workdayId,
    correctedAt: at,
    deletedAt: null,
    changedBy: null,
  }))
  const changes = await listCorrections(scope, days, period?.lastRevisionId)
  return changes.filter((change) =>
    adjustments.some((one) => isCauseOf(change, one)),
  )
}

/** An adjustment has only the name that its shoot had then, so the change behind it tells which that is. */
async function adjustmentsOf(
  scope: Scope,
  selection: Selection,
  userId: string,
): Promise<Adjustment[]> {
  const own = selection.adjustments.filter((one) => one.userId === userId)
  if (!selection.shootId) return own
  const causes = await readCauses(scope, selection, own)
  return own.filter((one) =>
    causes
      .filter((change) => isCauseOf(change, one))
      .flatMap(({ before, after }) => [before, after])
      .some(
        (day) =>
          day &&
          day.shootId === selection.shootId &&
          day.shootName === one.shootName,
      ),
  )
}

async function readCorrections(
  scope: Scope,
  selection: Selection,
  days: WorkDay[],
  adjustments: Adjustment[],
): Promise<DayRevision[]> {
  const { period } = selection
  const ofDays = await listCorrections(scope, days, period?.lastRevisionId)
  // A day that was moved here from a closed period has its change in both lists.
  const causes = (await readCauses(scope, selection, adjustments)).filter(
    ({ workdayId }) => !days.some(({ id }) => id === workdayId),
  )
  const nameOf = period && nameIn(period.names)
  return [...ofDays, ...causes].map((change) =>
    nameOf ? { ...change, userName: nameOf(change.userId) } : change,
  )
}

export async function* readPersonSheets(
  scope: Scope,
  selection: Selection,
): AsyncGenerator<PersonSheet> {
  const { from, to, changedSince, people, period } = selection
  const dateCount = from && to ? daysFrom(from, to) + 1 : Infinity
  const groupSize = Math.max(1, Math.floor(DAYS_AT_ONCE / dateCount))
  const groupFrom = (first: number): Selection['people'] =>
    people.slice(first, first + groupSize)
  function readAhead(first: number): Promise<WorkDay[]> {
    const ids = groupFrom(first).map(({ id }) => id)
    if (ids.length === 0) return Promise.resolve([])
    const reading = readDays(scope, selection, ids)
    // A failure is met when it is awaited, and never if the download has stopped.
    reading.catch(() => undefined)
    return reading
  }

  let next = readAhead(0)
  for (let first = 0; first < people.length; first += groupSize) {
    const group = groupFrom(first)
    const theirs = await next
    // The database reads the next group while this one is written.
    next = readAhead(first + groupSize)
    for (const {
      id,
      name,
      email,
      department,
      payrollNumber,
      logsHours,
    } of group) {
      const days = theirs.filter(({ userId }) => userId === id)
      const adjustments = await adjustmentsOf(scope, selection, id)
      if (!logsHours && days.length + adjustments.length === 0) continue
      yield {
        ...{ id, name, email, department, payrollNumber },
        days: changedSince
          ? days.map(payableFigures)
          : days.filter((day) => !day.deletedAt),
        adjustments,
        readCorrections: () =>
          readCorrections(scope, selection, days, adjustments),
      }
    }
  }
  // A reopening meanwhile would have mixed two states.
  if (period) await requireClosedPeriod(scope, period.id)
}
