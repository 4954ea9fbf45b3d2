import type { DateRange } from '@film-crew/domain/calendar'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'

export interface PersonSheet {
  name: string
  email: string
  days: WorkDay[]
}

export interface Timesheet extends Partial<DateRange> {
  shootName?: string
  changedSince?: string
  madeOn: string
  people: PersonSheet[]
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
