import { clockOfStamp, minutesBetween } from './stamp.ts'

export interface TimeSpan {
  startAt: string
  endAt: string
}

export interface ShiftTimes extends TimeSpan {
  /** Time off the clock between the parts of a split day, earliest first. */
  pauses?: TimeSpan[] | null
}

export interface Shift extends ShiftTimes {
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

/** The stretches on the clock: one for a usual day, and one more for each pause. */
export function partsOf({ startAt, endAt, pauses }: ShiftTimes): TimeSpan[] {
  const starts = [startAt, ...(pauses ?? []).map((pause) => pause.endAt)]
  return starts.map((start, index) => ({
    startAt: start,
    endAt: pauses?.[index]?.startAt ?? endAt,
  }))
}

/** The reverse of `partsOf`. Takes one part or more, earliest first. */
export function joinParts(
  parts: readonly TimeSpan[],
): TimeSpan & { pauses: TimeSpan[] } {
  return {
    startAt: parts[0]?.startAt ?? '',
    endAt: parts.at(-1)?.endAt ?? '',
    pauses: parts.slice(1).map((part, index) => ({
      startAt: parts[index]?.endAt ?? '',
      endAt: part.startAt,
    })),
  }
}

export function minutesIn(spans: readonly TimeSpan[]): number {
  return spans.reduce(
    (sum, { startAt, endAt }) => sum + minutesBetween(startAt, endAt),
    0,
  )
}

export function workedIn(shift: Shift): number {
  return minutesIn(partsOf(shift)) - shift.mealMinutes
}

export function overtimeIn(workedMinutes: number, terms: DayTerms): number {
  return Math.max(0, workedMinutes - terms.standardDayMinutes)
}

export function figuresUnder(
  shift: Shift,
  terms: DayTerms,
): DayTerms & { workedMinutes: number; overtimeMinutes: number } {
  const { standardDayMinutes, minTurnaroundMinutes } = terms
  const workedMinutes = workedIn(shift)
  return {
    standardDayMinutes,
    minTurnaroundMinutes,
    workedMinutes,
    overtimeMinutes: overtimeIn(workedMinutes, terms),
  }
}

/** The minutes since the person was last on the clock. A day can lie in another's pause, so it goes by parts. */
export function turnaroundBefore(
  startAt: string,
  others: readonly ShiftTimes[],
): number | null {
  const [last] = others
    .flatMap(partsOf)
    .filter((part) => minutesBetween(part.startAt, startAt) > 0)
    .sort((one, other) => minutesBetween(one.startAt, other.startAt))
  return last ? minutesBetween(last.endAt, startAt) : null
}

export function isShortTurnaround(
  turnaroundMinutes: number | null,
  terms: DayTerms,
): boolean {
  return (
    turnaroundMinutes !== null && turnaroundMinutes < terms.minTurnaroundMinutes
  )
}

/** "Days" counts dates: two shoots on one date are one day. */
export function countDates(days: readonly { date: string }[]): number {
  return new Set(days.map(({ date }) => date)).size
}

type CountedDay = Omit<ShootTotal, 'dayCount'> & { date: string }

export function totalsByShoot(days: readonly CountedDay[]): ShootTotal[] {
  const names = new Map(days.map((day) => [day.shootId, day.shootName]))
  return [...names].map(([shootId, shootName]) => {
    const own = days.filter((day) => day.shootId === shootId)
    return {
      shootId,
      shootName,
      dayCount: countDates(own),
      workedMinutes: sumOf(own, 'workedMinutes'),
      overtimeMinutes: sumOf(own, 'overtimeMinutes'),
    }
  })
}

export function sumOf<TKey extends string>(
  rows: readonly Record<TKey, number | null | undefined>[],
  key: TKey,
): number {
  return rows.reduce((sum, row) => sum + (row[key] ?? 0), 0)
}

/** h:mm, never wrapping at 24 hours. */
export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`
}

/** "08:00–20:30", or "07:00–11:00, 17:00–23:00" for a split day. */
export function formatShift(times: ShiftTimes): string {
  return partsOf(times)
    .map(
      ({ startAt, endAt }) => `${clockOfStamp(startAt)}–${clockOfStamp(endAt)}`,
    )
    .join(', ')
}
