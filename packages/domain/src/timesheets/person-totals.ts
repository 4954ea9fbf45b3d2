import { formatDifference } from '../hours/differences.ts'
import { formatDuration, sumOf } from '../hours/figures.ts'
import type { TotalFigures } from './timesheet-contract.ts'

export function totalWorked(totals: TotalFigures): number {
  return totals.workedMinutes + totals.workedAdjustmentMinutes
}

export function totalOvertime(totals: TotalFigures): number {
  return totals.overtimeMinutes + totals.overtimeAdjustmentMinutes
}

export function sumTotals(people: readonly TotalFigures[]): TotalFigures {
  return {
    dayCount: sumOf(people, 'dayCount'),
    workedMinutes: sumOf(people, 'workedMinutes'),
    overtimeMinutes: sumOf(people, 'overtimeMinutes'),
    shortTurnarounds: sumOf(people, 'shortTurnarounds'),
    workedAdjustmentMinutes: sumOf(people, 'workedAdjustmentMinutes'),
    overtimeAdjustmentMinutes: sumOf(people, 'overtimeAdjustmentMinutes'),
  }
}

/** h:mm, for a total that an adjustment can take below zero. */
export function formatMinutes(minutes: number): string {
  return `${minutes < 0 ? '-' : ''}${formatDuration(Math.abs(minutes))}`
}

/** Blank for none, so that the few that there are stand out in a column. */
export function formatAdjustment(minutes: number): string {
  return minutes === 0 ? '' : formatDifference(minutes)
}
