import { RefusalError } from '@film-crew/domain/refusal'
import type { User } from '@film-crew/domain/accounts/account-contract'
import type { TimesheetQuery } from '@film-crew/domain/hours/hours-contract'

import { listDays } from '#/features/hours/logbook-service.ts'
import { requireShoot } from '#/features/shoots/shoot-service.ts'
import { companyDate, companyMidnight } from '#/lib/company.ts'
import type { Scope } from '#/lib/company.ts'
import { timesheetCsv } from './timesheet-csv.ts'
import { payableFigures } from './timesheet.ts'
import type { Timesheet } from './timesheet.ts'

/** A person's own timesheet, or the office's for many. */
export async function makeTimesheet(
  scope: Scope,
  people: Pick<User, 'id' | 'name' | 'email'>[],
  {
    format,
    changedSince,
    ...filter
  }: TimesheetQuery & { changedSince?: string },
): Promise<Buffer> {
  const { from, to, shootId } = filter
  if (from && to && from > to)
    throw new RefusalError(
      400,
      'dates_reversed',
      `The first date, ${from}, is after the last, ${to}`,
    )
  const shootName = shootId && (await requireShoot(scope, shootId)).name
  const sheet: Timesheet = {
    from,
    to,
    shootName,
    changedSince,
    madeOn: companyDate(scope),
    people: [],
  }
  const since = changedSince ? companyMidnight(scope, changedSince) : undefined
  // A person at a time, so that phones get their turn at the database in between.
  for (const { id, name, email } of people) {
    const days = await listDays(scope, id, { ...filter, changedSince: since })
    if (days.length > 0 || people.length === 1)
      sheet.people.push({ name, email, days: days.map(payableFigures) })
  }
  return format === 'csv'
    ? timesheetCsv(sheet)
    : (await import('./timesheet-pdf.ts')).timesheetPdf(sheet)
}
