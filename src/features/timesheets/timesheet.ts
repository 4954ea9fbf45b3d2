import { formatDate, formatRange } from '@film-crew/domain/calendar'
import { countDates, sumOf } from '@film-crew/domain/hours/figures'
import type { CompanyDetails } from '@film-crew/domain/accounts/account-contract'
import type { DateRange } from '@film-crew/domain/calendar'
import type { Revision, WorkDay } from '@film-crew/domain/hours/hours-contract'
import type { PersonTotals } from '@film-crew/domain/timesheets/timesheet-contract'

import { companyDate } from '#/lib/company.ts'

export type Worker = Pick<
  PersonTotals,
  'id' | 'name' | 'email' | 'department' | 'payrollNumber'
>

/** The signed difference that a later change made to a day of an earlier period. */
export type SheetAdjustment = Pick<
  WorkDay,
  'date' | 'shootName' | 'workedMinutes' | 'overtimeMinutes'
>

export interface PersonSheet extends Worker {
  days: WorkDay[]
  adjustments: SheetAdjustment[]
  /** Of these days, of deleted ones and behind the adjustments. */
  readCorrections: () => Promise<Revision[]>
}

export interface Timesheet extends Partial<DateRange> {
  company: CompanyDetails
  shootName?: string
  changedSince?: string
  isClosed: boolean
  /** When it was closed, or else now. */
  asOf: Date
  isForOne: boolean
  /** Asked for by the person it is about. It has their days as they stand, and so no adjustments. */
  isOwn?: boolean
  /** Read one at a time, so that a long timesheet is never all in memory. */
  people: AsyncIterable<PersonSheet>
}

/** A deleted day is listed only among changes, and is owed nothing. */
export function payableFigures(day: WorkDay): WorkDay {
  return day.deletedAt
    ? {
        ...day,
        workedMinutes: 0,
        overtimeMinutes: 0,
        turnaroundMinutes: null,
        turnaroundShort: false,
      }
    : day
}

export function totalsOf({
  days,
  adjustments,
  readCorrections: _readCorrections,
  ...worker
}: PersonSheet): PersonTotals {
  return {
    ...worker,
    dayCount: countDates(days.filter((day) => !day.deletedAt)),
    workedMinutes: sumOf(days, 'workedMinutes'),
    overtimeMinutes: sumOf(days, 'overtimeMinutes'),
    shortTurnarounds: days.filter((day) => day.turnaroundShort).length,
    workedAdjustmentMinutes: sumOf(adjustments, 'workedMinutes'),
    overtimeAdjustmentMinutes: sumOf(adjustments, 'overtimeMinutes'),
  }
}

export function describeDates({
  from,
  to,
  shootName,
  changedSince,
}: Timesheet): string {
  const dates =
    from && to
      ? formatRange({ from, to })
      : from
        ? `From ${formatDate(from)}`
        : to
          ? `Until ${formatDate(to)}`
          : 'All dates'
  return [
    dates,
    shootName,
    changedSince && `changes since ${formatDate(changedSince)}`,
  ]
    .filter(Boolean)
    .join(' · ')
}

export function describeState({ isClosed, asOf, company }: Timesheet): string {
  const date = formatDate(companyDate({ ...company, now: asOf }))
  return isClosed ? `As closed on ${date}` : `The days as they stood on ${date}`
}

export function remarksOn(day: WorkDay): string {
  return [
    day.deletedAt && 'Deleted.',
    day.turnaroundShort && 'Short turnaround.',
    day.correctedAt && 'Corrected.',
  ]
    .filter(Boolean)
    .join(' ')
}
