import { formatDate } from '@film-crew/domain/calendar'
import { formatDifference } from '@film-crew/domain/hours/differences'
import type { differenceOf } from '@film-crew/domain/hours/differences'
import { formatDuration, formatShift } from '@film-crew/domain/hours/figures'
import type { DayRequest } from '@film-crew/domain/closing/closing-contract'
import type { DayFacts } from '@film-crew/domain/hours/hours-contract'

type Sides = Pick<DayRequest, 'before' | 'after'>

export function formatAsk({ before, after }: Sides): string {
  if (!after) return 'Delete a day'
  if (!before) return 'Add a day'
  return before.date === after.date ? 'Correct a day' : 'Move a day'
}

/** With its year, since a closed day may be from long ago. */
export function formatClosedDay(date: string): string {
  return formatDate(date, 'EEE d MMM yyyy')
}

export function formatDifferences({
  workedMinutes,
  overtimeMinutes,
}: ReturnType<typeof differenceOf>): string {
  return `Worked ${formatDifference(workedMinutes)}, overtime ${formatDifference(overtimeMinutes)}`
}

const FACTS: Record<string, (day: DayFacts) => string> = {
  Date: ({ date }) => formatClosedDay(date),
  Shoot: ({ shootName }) => shootName,
  Times: formatShift,
  Meal: ({ mealMinutes }) => `${mealMinutes} min`,
  Worked: ({ workedMinutes }) => formatDuration(workedMinutes),
  Overtime: ({ overtimeMinutes }) => formatDuration(overtimeMinutes),
  Note: ({ note }) => note,
}

export interface ComparedFact {
  label: string
  before: string
  after: string
}

/** A side that has no day, or no note, is empty. */
export function compareDays({ before, after }: Sides): ComparedFact[] {
  return Object.entries(FACTS)
    .map(([label, format]) => ({
      label,
      before: before ? format(before) : '',
      after: after ? format(after) : '',
    }))
    .filter((fact) => fact.before || fact.after)
}
