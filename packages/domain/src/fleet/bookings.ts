import { daysFrom, formatDay, shiftDate } from '../calendar.ts'
import type { Booking } from './vehicle.ts'

export const MOST_BOOKED_DAYS = 366

export interface BookedDates {
  date: string
  until?: string | null
}

export function findSpanProblem({
  date,
  until,
}: BookedDates): string | undefined {
  const days = daysFrom(date, until ?? date) + 1
  if (days < 1) return 'Can’t be before the first day'
  return days > MOST_BOOKED_DAYS
    ? `At most ${MOST_BOOKED_DAYS} days`
    : undefined
}

export function formatDates({ date, until }: BookedDates): string {
  return until && until !== date
    ? `${formatDay(date)} – ${formatDay(until)}`
    : formatDay(date)
}

/** The first day has the entry's id. The others' follow from it, so that a phone can cancel one that still waits. */
export function daysOfBooking({
  id,
  date,
  until,
}: BookedDates & { id: string }): { id: string; date: string }[] {
  return Array.from(
    { length: daysFrom(date, until ?? date) + 1 },
    (_, index) => {
      const head = (parseInt(id.slice(0, 8), 16) + index * 0x9e3779b1) % 2 ** 32
      return {
        id: head.toString(16).padStart(8, '0') + id.slice(8),
        date: shiftDate(date, index),
      }
    },
  )
}

export function explainClash({
  date,
  shootName,
}: Pick<Booking, 'date' | 'shootName'>): string {
  return `Already booked on ${formatDay(date)} for ${shootName ?? 'the workshop'}`
}
