import { formatDay } from '@film-crew/domain/calendar'
import { savedDaySchema } from '@film-crew/domain/hours/hours-contract'

import { announce, announcement } from '../prompts.ts'
import { describeEntry, mayHaveArrived } from './queue-entry.ts'
import type { QueueEntry } from './queue-entry.ts'

const MOST_LINES = 7

let told = { lines: [] as string[], shown: announcement.get() }

/** Only what its author could not have known. */
function newsOf(entry: QueueEntry, result: unknown): string | undefined {
  if (mayHaveArrived(entry))
    return `“${describeEntry(entry)}” had arrived, and is saved`
  if (entry.type !== 'workday.save' || entry.payload.shootId) return undefined
  const day = savedDaySchema.safeParse(result).data?.day
  return day && `${formatDay(day.date)} was logged to ${day.shootName}`
}

export function announceArrival(entry: QueueEntry, result: unknown): void {
  const news = newsOf(entry, result)
  if (!news) return
  // Several entries arrive together when the signal returns, and each is told.
  const isStillShown = told.shown === announcement.get()
  const lines = [...(isStillShown ? told.lines : []), news].slice(-MOST_LINES)
  announce(lines.join('\n'))
  told = { lines, shown: announcement.get() }
}
