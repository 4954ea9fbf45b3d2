import { shiftDate } from '@film-crew/domain/calendar'
import { RefusalError } from '@film-crew/domain/refusal'
import type { Adjustment } from '@film-crew/domain/periods/period'
import type { ReadReply } from '@film-crew/domain/reads'
import type {
  ExportFilter,
  ExportFormat,
  PersonTotals,
} from '@film-crew/domain/timesheets/timesheet-contract'

import { readCompany } from '#/features/accounts/installation-service.ts'
import {
  listPeople,
  requirePerson,
} from '#/features/accounts/person-service.ts'
import {
  listAdjustments,
  readPeriods,
  requireClosedPeriod,
} from '#/features/periods/period-service.ts'
import { requireShoot } from '#/features/shoots/shoot-service.ts'
import type { PeriodRow } from '#/features/periods/period-service.ts'
import type { Scope } from '#/lib/company.ts'
import { readPersonSheets } from './person-sheets.ts'
import { timesheetCsv, totalsCsv } from './timesheet-csv.ts'
import { totalsOf } from './timesheet.ts'
import type { Selection } from './person-sheets.ts'
import type { Timesheet } from './timesheet.ts'

type Filter = ExportFilter & { changedSince?: string }

async function openTimesheet(
  scope: Scope,
  { from, to, shootId, userId, changedSince }: Filter,
  period?: PeriodRow,
  adjustments: Adjustment[] = [],
): Promise<Timesheet> {
  if (from && to && from > to)
    throw new RefusalError(
      400,
      'dates_reversed',
      `The first date, ${from}, is after the last, ${to}`,
    )
  const shoot = shootId ? await requireShoot(scope, shootId) : undefined
  const person = userId ? await requirePerson(scope, userId) : undefined
  const everyone =
    period?.names.people ??
    (person ? [person] : await listPeople(scope)).map((one) => ({
      ...one,
      logsHours: one.permissions.includes('hours') && !one.disabled,
    }))
  const people: Selection['people'] = person
    ? [
        {
          ...(everyone.find(({ id }) => id === person.id) ?? person),
          logsHours: true,
        },
      ]
    : // Not everyone is expected on one shoot, or among the changes.
      everyone.map((one) => ({
        ...one,
        logsHours: one.logsHours && !shoot && !changedSince,
      }))
  return {
    from,
    to,
    changedSince,
    shootName: shoot && (period?.names.shoots[shoot.id] ?? shoot.name),
    company: period?.names.company ?? (await readCompany(scope)),
    isClosed: Boolean(period),
    asOf: period?.closedAt ?? scope.now,
    isForOne: Boolean(person),
    people: readPersonSheets(scope, {
      from,
      to,
      shootId,
      changedSince,
      people,
      period,
      adjustments,
    }),
  }
}

/** A person's own days as they stand, which is what their screens show. */
export async function openOwnTimesheet(
  scope: Scope,
  filter: Omit<ExportFilter, 'periodId'> & { userId: string },
): Promise<Timesheet> {
  return { ...(await openTimesheet(scope, filter)), isOwn: true }
}

/**
 * Dates inside a closed period give its days as closed, and dates that start a period carry its adjustments.
 * So closing changes no figure, and a period's parts add up to it.
 */
export async function openExport(
  scope: Scope,
  filter: Filter,
): Promise<Timesheet> {
  const { periodId, from, to, changedSince } = filter
  async function openPeriod(id: string): Promise<Timesheet> {
    const period = await requireClosedPeriod(scope, id)
    const dates = {
      from: from ?? period.from ?? undefined,
      to: to ?? period.through,
    }
    return openTimesheet(
      scope,
      { ...filter, ...dates },
      period,
      dates.from === period.from ? await listAdjustments(scope, period) : [],
    )
  }

  if (periodId && !from && !to) return openPeriod(periodId)
  if (periodId || !from || !to)
    throw new RefusalError(
      400,
      'period_or_dates_required',
      'Give either periodId, or both from and to',
    )
  if (changedSince) return openTimesheet(scope, filter)
  const { periods, closedThrough, adjustments } = await readPeriods(scope)
  const closed = periods.find(
    (one) => !one.reopened && (one.from ?? from) <= from && to <= one.through,
  )
  if (closed) return openPeriod(closed.id)
  const startsOpenPeriod = closedThrough && from === shiftDate(closedThrough, 1)
  return openTimesheet(
    scope,
    filter,
    undefined,
    startsOpenPeriod ? adjustments : [],
  )
}

export async function* writeTimesheet(
  sheet: Timesheet,
  format: ExportFormat,
): AsyncGenerator<string | Buffer> {
  // The other two are slow to load, and most commands need neither.
  if (format === 'csv') yield* timesheetCsv(sheet)
  else if (format === 'totals') yield* totalsCsv(sheet)
  else if (format === 'pdf')
    yield* (await import('./timesheet-pdf.ts')).timesheetPdf(sheet)
  else yield* (await import('./timesheet-workbook.ts')).timesheetWorkbook(sheet)
}

export async function readExportTotals(
  scope: Scope,
  filter: ExportFilter,
): Promise<ReadReply<'exportTotals'>> {
  const sheet = await openExport(scope, filter)
  const people: PersonTotals[] = []
  for await (const person of sheet.people) people.push(totalsOf(person))
  return { isClosed: sheet.isClosed, people }
}
