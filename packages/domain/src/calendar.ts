import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { endOfMonth } from 'date-fns/endOfMonth'
import { format } from 'date-fns/format'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

import { RefusalError } from './refusal.ts'
import { deviceOffsetOf, offsetInZone, wallClockAt } from './time-zone.ts'

// Dates are `2027-03-31` strings and weeks `2027-W02`, so that no time zone can shift them.

export interface DateRange {
  from: string
  to: string
}

/** On this device's own clock, or in a zone. */
function wallClockOf(moment: Date, timeZone?: string): string {
  const epochMs = moment.getTime()
  return wallClockAt(
    epochMs,
    timeZone ? offsetInZone(timeZone, epochMs) : deviceOffsetOf(moment),
  )
}

/** The date on this device's own calendar, or in a zone. */
export function localDateOf(moment: Date, timeZone?: string): string {
  return wallClockOf(moment, timeZone).slice(0, 10)
}

export function localClockOf(moment: Date, timeZone?: string): string {
  return wallClockOf(moment, timeZone).slice(11)
}

/** Undoes `noonOn`. */
function dateOfNoon(noon: Date): string {
  return lightFormat(noon, 'yyyy-MM-dd')
}

export function noonOn(date: string): Date {
  return new Date(`${date}T12:00:00`)
}

export function shiftDate(date: string, days: number): string {
  return dateOfNoon(addDays(noonOn(date), days))
}

export function shiftMonths(date: string, months: number): string {
  return dateOfNoon(addMonths(noonOn(date), months))
}

export function daysFrom(from: string, to: string): number {
  return differenceInCalendarDays(noonOn(to), noonOn(from))
}

export function weekOf(date: string): string {
  return format(noonOn(date), "RRRR-'W'II")
}

export function weekRange(week: string): DateRange {
  const from = dateOfNoon(parseISO(`${week}-1T12:00`))
  if (weekOf(from) !== week)
    throw new RefusalError(400, 'no_such_week', `There is no week ${week}`)
  return { from, to: shiftDate(from, 6) }
}

export function datesOfWeek(week: string): string[] {
  const { from } = weekRange(week)
  return Array.from({ length: 7 }, (_, index) => shiftDate(from, index))
}

export function shiftWeek(week: string, weeks: number): string {
  return weekOf(shiftDate(weekRange(week).from, weeks * 7))
}

/** Every week that holds one of its dates. */
export function weeksOfRange({ from, to }: DateRange): string[] {
  const first = weekOf(from)
  const count = Math.floor(daysFrom(weekRange(first).from, to) / 7) + 1
  return Array.from({ length: count }, (_, index) => shiftWeek(first, index))
}

export function monthRange(date: string): DateRange {
  return {
    from: `${date.slice(0, 7)}-01`,
    to: dateOfNoon(endOfMonth(noonOn(date))),
  }
}

/** Takes a date-fns pattern; the default reads "31 Mar 2027". */
export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(noonOn(date), pattern)
}

export function formatDay(date: string): string {
  return formatDate(date, 'EEE d MMM')
}

export function formatRange({ from, to }: DateRange): string {
  const sameYear = from.slice(0, 4) === to.slice(0, 4)
  const sameMonth = from.slice(0, 7) === to.slice(0, 7)
  const first = sameMonth ? 'd' : sameYear ? 'd MMM' : 'd MMM yyyy'
  return `${formatDate(from, first)} – ${formatDate(to)}`
}

/** An instant on this device's own clock, or in a zone. */
export function formatMoment(instant: string, timeZone?: string): string {
  const [date = '', clock] = wallClockOf(new Date(instant), timeZone).split('T')
  return `${formatDate(date)}, ${clock}`
}
