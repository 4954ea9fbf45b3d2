import { formatDuration } from './figures.ts'
import type { DayFacts } from './hours-contract.ts'

export type Difference = Pick<
  DayFacts,
  'date' | 'shootName' | 'workedMinutes' | 'overtimeMinutes'
>
type Side = Difference | null | undefined

export function differenceOf(
  before: Side,
  after: Side,
): Pick<Difference, 'workedMinutes' | 'overtimeMinutes'> {
  return {
    workedMinutes: (after?.workedMinutes ?? 0) - (before?.workedMinutes ?? 0),
    overtimeMinutes:
      (after?.overtimeMinutes ?? 0) - (before?.overtimeMinutes ?? 0),
  }
}

/** A move takes the day from one date and gives it to another. Dates with no difference are left out. */
export function differencesByDate(before: Side, after: Side): Difference[] {
  const shoots = new Map(
    [before, after].flatMap((day) => (day ? [[day.date, day.shootName]] : [])),
  )
  return [...shoots]
    .map(([date, shootName]) => ({
      date,
      shootName,
      ...differenceOf(
        before?.date === date ? before : null,
        after?.date === date ? after : null,
      ),
    }))
    .filter((one) => one.workedMinutes !== 0 || one.overtimeMinutes !== 0)
}

/** "+1:30", "−0:45" or "0:00". */
export function formatDifference(minutes: number): string {
  const sign = minutes > 0 ? '+' : minutes < 0 ? '−' : ''
  return sign + formatDuration(Math.abs(minutes))
}
