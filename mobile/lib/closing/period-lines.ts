import { sumOf } from '@film-crew/domain/hours/figures'
import type { Adjustment, PersonTotal } from '@film-crew/domain/periods/period'

export interface PeriodLine extends PersonTotal {
  adjustedWorked: number
  adjustedOvertime: number
}

/** By name. Someone who has only an adjustment has a line too. */
export function periodLines(
  totals: readonly PersonTotal[],
  adjustments: readonly Adjustment[],
): PeriodLine[] {
  const none = { dayCount: 0, workedMinutes: 0, overtimeMinutes: 0 }
  const people = new Map<string, PersonTotal>()
  for (const { userId, userName } of adjustments)
    people.set(userId, { userId, userName, ...none })
  for (const total of totals) people.set(total.userId, total)
  return [...people.values()]
    .map((total) => {
      const own = adjustments.filter(({ userId }) => userId === total.userId)
      return {
        ...total,
        adjustedWorked: sumOf(own, 'workedMinutes'),
        adjustedOvertime: sumOf(own, 'overtimeMinutes'),
      }
    })
    .sort((one, other) => one.userName.localeCompare(other.userName))
}
