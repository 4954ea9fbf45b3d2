import { dateOfStamp } from '@film-crew/domain/hours/stamp'
import { counted } from '@film-crew/domain/text'
import type { DateRange } from '@film-crew/domain/calendar'

import { countsAsState } from '../queue/entry-states.ts'
import { explainUnsent } from '../queue/entry-texts.ts'
import { describeEntry } from '../queue/queue-entry.ts'
import type { DayEntry } from './logged-days.ts'

const NAMED_ENTRIES = 3

/** The dates that an entry changes: a moved day has two, and a delete without a base none that are known. */
export function datesOfEntry(entry: DayEntry): string[] {
  const from = entry.payload.base?.date
  const to =
    entry.type === 'workday.save' &&
    (entry.payload.date ?? dateOfStamp(entry.payload.startAt))
  return [from, to].filter((date) => typeof date === 'string')
}

/** Whether an entry is about the day that a link to the editor opens: by its id, or else by its date. */
export function isAboutDay(
  entry: DayEntry,
  { id, date }: { id?: string; date?: string },
): boolean {
  return id
    ? entry.payload.id === id
    : datesOfEntry(entry).some((one) => one === date)
}

/** The entries that the server's figures for a period lack. */
export function unsentWithin(
  entries: readonly DayEntry[],
  { from, to }: Partial<DateRange>,
): DayEntry[] {
  return entries.filter((entry) => {
    const dates = datesOfEntry(entry)
    const isWithin = dates.some(
      (date) => date >= (from ?? date) && date <= (to ?? date),
    )
    return entry.state !== 'sent' && (isWithin || dates.length === 0)
  })
}

/** What to say before a period is shared. Null when the timesheet will be whole. */
export function explainMissing(entries: readonly DayEntry[]): string | null {
  const stopped = entries.filter((entry) => !countsAsState(entry))
  const waiting = entries.length - stopped.length
  const lines = [
    ...stopped
      .slice(0, NAMED_ENTRIES)
      .map(
        (entry) => `${describeEntry(entry)}. ${explainUnsent(entry, entries)}`,
      ),
    stopped.length > NAMED_ENTRIES &&
      counted(
        stopped.length - NAMED_ENTRIES,
        'more failed entry',
        'more failed entries',
      ),
    waiting > 0 &&
      counted(
        waiting,
        'entry that is still waiting',
        'entries that are still waiting',
      ),
  ].filter(Boolean)
  return lines.length > 0
    ? ['The timesheet may be missing:', ...lines].join('\n')
    : null
}
