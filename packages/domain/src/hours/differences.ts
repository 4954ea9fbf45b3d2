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

/** A move takes the day from one date or shoot and gives it to another. Rows with no difference are left out. */
export function differencesBetween(before: Side, after: Side): Difference[] {
  const isMoved =
    before?.date !== after?.date || before?.shootName !== after?.shootName
  const changes = isMoved
    ? [
        [before, null],
        [null, after],
      ]
    : [[before, after]]
  return changes
    .flatMap(([was, is]) => {
      const day = was ?? is
      return day
        ? { date: day.date, shootName: day.shootName, ...differenceOf(was, is) }
        : []
    })
    .filter((one) => one.workedMinutes !== 0 || one.overtimeMinutes !== 0)
}

/** "+1:30", "−0:45" or "0:00". */
export function formatDifference(minutes: number): string {
  const sign = minutes > 0 ? '+' : minutes < 0 ? '−' : ''
  return sign + formatDuration(Math.abs(minutes))
}
