import { formatDate, monthRange, shiftDate } from '@film-crew/domain/calendar'
import { findClosingProblem, isClosed } from '@film-crew/domain/periods/period'
import { counted } from '@film-crew/domain/text'
import type { DateRange } from '@film-crew/domain/calendar'

export interface ClosingState {
  today: string
  closedThrough: string | null
}

/** A first period holds every earlier day. */
const EARLIEST_DATE = '1900-01-01'

/** The end of last month, or nothing once that is closed. */
export function proposeThrough({ today, closedThrough }: ClosingState): string {
  const monthEnd = shiftDate(monthRange(today).from, -1)
  return isClosed(monthEnd, closedThrough) ? '' : monthEnd
}

export type ClosingPlan =
  { dates: DateRange; error?: undefined } | { dates?: undefined; error: string }

export function planClosing(through: string, state: ClosingState): ClosingPlan {
  if (!through) return { error: 'Pick a date' }
  const problem = findClosingProblem(through, state)
  if (problem) return { error: problem.message }
  const { closedThrough } = state
  const from = closedThrough ? shiftDate(closedThrough, 1) : EARLIEST_DATE
  return { dates: { from, to: through } }
}

export function closingQuestion(
  through: string,
  { missing, waiting }: { missing: number; waiting: number },
): { title: string; message: string; label: string } {
  const open = [
    missing > 0 && `${counted(missing, 'day is', 'days are')} missing.`,
    waiting > 0 && `${counted(waiting, 'request is', 'requests are')} waiting.`,
  ].filter(Boolean)
  return {
    title: `Close hours through ${formatDate(through)}?`,
    message: [
      ...open,
      'Later changes to these days go to the next period as adjustments.',
    ].join(' '),
    label: open.length > 0 ? 'Close anyway' : 'Close',
  }
}
