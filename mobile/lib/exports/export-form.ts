import {
  daysFrom,
  monthRange,
  shiftDate,
  shiftWeek,
  weekOf,
  weekRange,
} from '@film-crew/domain/calendar'
import type { DateRange } from '@film-crew/domain/calendar'
import type { Period } from '@film-crew/domain/periods/period'

/** Adding up more than this takes the server too long for a glance. */
const PREVIEW_DATE_LIMIT = 366

/** A closed period with its dates, or dates alone. A blank date is one not yet typed. */
export interface ExportDates extends DateRange {
  periodId?: string
}

export function quickDates(
  today: string,
  closedThrough: string | null,
): (DateRange & { label: string })[] {
  const month = monthRange(today)
  return [
    ...(closedThrough
      ? [
          {
            label: 'Not yet closed',
            from: shiftDate(closedThrough, 1),
            to: today,
          },
        ]
      : []),
    { label: 'This month', ...month },
    { label: 'Last month', ...monthRange(shiftDate(month.from, -1)) },
    { label: 'Last week', ...weekRange(shiftWeek(weekOf(today), -1)) },
  ]
}

export function datesOfPeriod({
  id,
  from,
  through,
}: Pick<Period, 'id' | 'from' | 'through'>): ExportDates {
  return { periodId: id, from: from ?? '', to: through }
}

/** Payroll wants what was closed last, or else the month that has ended. */
export function firstDates(
  latest: Period | undefined,
  today: string,
): ExportDates {
  return latest
    ? datesOfPeriod(latest)
    : monthRange(shiftDate(monthRange(today).from, -1))
}

export function dateErrors({
  periodId,
  from,
  to,
}: ExportDates): Partial<DateRange> {
  if (periodId) return {}
  if (!from) return { from: 'Pick the first date' }
  if (!to) return { to: 'Pick the last date' }
  return from > to ? { to: 'Must not be before the first date' } : {}
}

export function canPreview({ periodId, from, to }: ExportDates): boolean {
  return Boolean(periodId) || daysFrom(from, to) < PREVIEW_DATE_LIMIT
}
