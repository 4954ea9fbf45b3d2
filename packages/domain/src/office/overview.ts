import { formatDate, formatDay, monthRange } from '../calendar.ts'
import { counted } from '../text.ts'
import type { z } from 'zod'
import type { officeReads } from './office-contract.ts'

export type Overview = z.infer<typeof officeReads.officeOverview.reply>

export interface OverviewLine {
  topic: 'missing' | 'requests' | 'closing' | 'backup'
  title: string
  detail?: string
  needsAction: boolean
}

const HOUR_MS = 60 * 60_000
/** A nightly backup has then missed a night. */
const STALE_BACKUP_HOURS = 36
const NAMES_SHOWN = 3

function missingLine({ missing }: Overview): OverviewLine {
  const { dayCount, names, firstDate } = missing
  if (!firstDate)
    return {
      topic: 'missing',
      title: 'No called days are missing',
      needsAction: false,
    }
  const more =
    names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : ''
  return {
    topic: 'missing',
    title: `${counted(dayCount, 'day')} missing`,
    detail: `Since ${formatDay(firstDate)}: ${names.slice(0, NAMES_SHOWN).join(', ')}${more}`,
    needsAction: true,
  }
}

function requestsLine({ waitingRequests }: Overview): OverviewLine {
  return {
    topic: 'requests',
    title: `${waitingRequests ? counted(waitingRequests, 'request') : 'No requests'} waiting`,
    needsAction: waitingRequests > 0,
  }
}

/** Closing is due once a month with open days has ended. */
function closingLine({
  today,
  closedThrough,
  firstOpenDate,
  openAdjustments,
}: Overview): OverviewLine {
  const closed = closedThrough
    ? `Closed through ${formatDate(closedThrough)}`
    : 'Nothing closed yet'
  const isDue = firstOpenDate !== null && monthRange(firstOpenDate).to < today
  const details = [
    isDue && closed,
    openAdjustments > 0 &&
      `${counted(openAdjustments, 'adjustment')} for the next period`,
  ]
  return {
    topic: 'closing',
    title: isDue
      ? `Hours since ${formatDate(firstOpenDate)} are not closed`
      : closed,
    detail: details.filter(Boolean).join(' · '),
    needsAction: isDue,
  }
}

function backupLine({ lastBackupAt }: Overview, nowMs: number): OverviewLine {
  if (!lastBackupAt)
    return { topic: 'backup', title: 'No backup on record', needsAction: true }
  const hours = Math.floor((nowMs - Date.parse(lastBackupAt)) / HOUR_MS)
  const age =
    hours < 1
      ? 'under an hour'
      : hours < 48
        ? counted(hours, 'hour')
        : counted(Math.floor(hours / 24), 'day')
  return {
    topic: 'backup',
    title: `Last backup ${age} ago`,
    needsAction: hours >= STALE_BACKUP_HOURS,
  }
}

export function overviewLines(
  overview: Overview,
  nowMs: number,
): OverviewLine[] {
  return [
    missingLine(overview),
    requestsLine(overview),
    closingLine(overview),
    backupLine(overview, nowMs),
  ]
}

/** Until the first day is logged or closed. Calls are optional, so they don't keep a company new. */
export function isNewCompany({
  firstOpenDate,
  closedThrough,
}: Overview): boolean {
  return firstOpenDate === null && closedThrough === null
}
