// A stamp is an instant with the UTC offset that it was typed in: `2027-01-05T08:00:00+01:00`.
// Its clock time is read off the text, so it is the same wherever it is shown.

import { deviceOffsetOf, wallClockAt } from '../time-zone.ts'

export const MINUTE_MS = 60_000
export const DAY_MINUTES = 24 * 60

const twoDigits = (value: number): string => String(value).padStart(2, '0')

export function formatClock(minutesIntoDay: number): string {
  return `${twoDigits(Math.floor(minutesIntoDay / 60))}:${twoDigits(minutesIntoDay % 60)}`
}

export function formatOffset(offsetMinutes: number): string {
  return `${offsetMinutes < 0 ? '-' : '+'}${formatClock(Math.abs(offsetMinutes))}`
}

export function stampAt(epochMs: number, offsetMinutes: number): string {
  return `${wallClockAt(epochMs, offsetMinutes)}:00${formatOffset(offsetMinutes)}`
}

export function deviceOffsetAt(epochMs: number): number {
  return deviceOffsetOf(new Date(epochMs))
}

export function deviceStamp(epochMs: number): string {
  return stampAt(epochMs, deviceOffsetAt(epochMs))
}

export function offsetOf(stamp: string): number {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(stamp) ?? []
  const size = sign ? Number(hours) * 60 + Number(minutes) : 0
  return sign === '-' ? 0 - size : size
}

/** Moves a stamp and drops its seconds; with no minutes, this is its canonical form. */
export function laterBy(stamp: string, minutes: number): string {
  return stampAt(Date.parse(stamp) + minutes * MINUTE_MS, offsetOf(stamp))
}

export function dateOfStamp(stamp: string): string {
  return stamp.slice(0, 10)
}

export function clockOfStamp(stamp: string): string {
  return stamp.slice(11, 16)
}

export function minutesIntoDayOf(stamp: string): number {
  return Number(stamp.slice(11, 13)) * 60 + Number(stamp.slice(14, 16))
}

export function minutesBetween(earlier: string, later: string): number {
  return Math.round((Date.parse(later) - Date.parse(earlier)) / MINUTE_MS)
}
