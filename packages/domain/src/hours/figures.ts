import { clockOfStamp, minutesBetween } from './stamp.ts'

export interface Shift {
  startAt: string
  endAt: string
  mealMinutes: number
}

/** What a shoot asks of a day. A day keeps the terms that it was logged under. */
export interface DayTerms {
  standardDayMinutes: number
  minTurnaroundMinutes: number
}

export interface ShootTotal {
  shootId: string
  shootName: string
  dayCount: number
  workedMinutes: number
  overtimeMinutes: number
}

export function termsOfShoot(shoot: {
  standardDayHours: number
  minTurnaroundHours: number
}): DayTerms {
  return {
    standardDayMinutes: Math.round(shoot.standardDayHours * 60),
    minTurnaroundMinutes: Math.round(shoot.minTurnaroundHours * 60),
  }
}

export function workedIn({ startAt, endAt, mealMinutes }: Shift): number {
  return minutesBetween(startAt, endAt) - mealMinutes
}

export function overtimeIn(workedMinutes: number, terms: DayTerms): number {
  return Math.max(0, workedMinutes - terms.standardDayMinutes)
}

export function turnaroundBetween(
  previousEndAt: string | undefined,
  startAt: string,
): number | null {
  return previousEndAt ? minutesBetween(previousEndAt, startAt) : null
}

export function isShortTurnaround(
  turnaroundMinutes: number | null,
  terms: DayTerms,
): boolean {
  return (
    turnaroundMinutes !== null && turnaroundMinutes < terms.minTurnaroundMinutes
  )
}

export function totalsByShoot(
  days: readonly Omit<ShootTotal, 'dayCount'>[],
): ShootTotal[] {
  const totals = new Map<string, ShootTotal>()
  for (const { shootId, shootName, workedMinutes, overtimeMinutes } of days) {
    const total = totals.get(shootId) ?? {
      shootId,
      shootName,
      dayCount: 0,
      workedMinutes: 0,
      overtimeMinutes: 0,
    }
    total.dayCount += 1
    total.workedMinutes += workedMinutes
    total.overtimeMinutes += overtimeMinutes
    totals.set(shootId, total)
  }
  return [...totals.values()]
}

export function sumOf<TKey extends string>(
  rows: readonly Record<TKey, number | null>[],
  key: TKey,
): number {
  return rows.reduce((sum, row) => sum + (row[key] ?? 0), 0)
}

/** h:mm, never wrapping at 24 hours. */
export function spellDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`
}

export function spellShift({
  startAt,
  endAt,
}: Omit<Shift, 'mealMinutes'>): string {
  return `${clockOfStamp(startAt)}–${clockOfStamp(endAt)}`
}
