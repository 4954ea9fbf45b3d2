import {
  localClockOf,
  localDateOf,
  formatDate,
  formatDay,
  formatMoment,
  shiftDate,
} from '@film-crew/domain/calendar'
import { formatGroup } from '@film-crew/domain/corrections'
import { formatDates } from '@film-crew/domain/fleet/bookings'
import { documentName } from '@film-crew/domain/fleet/documents'
import {
  EVENT_NAMES,
  EVENT_RECORD,
  formatCost,
  formatNextDue,
} from '@film-crew/domain/fleet/events'
import { distanceOf, readingsOf } from '@film-crew/domain/fleet/history'
import { READING_RECORD, formatKm } from '@film-crew/domain/fleet/odometer'
import { counted, excerptOf, formatWhole } from '@film-crew/domain/text'
import type { RecordKind } from '@film-crew/domain/corrections'
import type {
  EventEntry,
  HistoryEntry,
  Revision,
  Cancellation,
  TripEntry,
} from '@film-crew/domain/fleet/history'

import type { IconName } from '@/components/ui/icon.tsx'
import type { Tone } from '@/components/ui/tones.ts'
import {
  FAULT_STATE_LOOKS,
  REOPENED_LOOK,
  SEVERITY_LOOKS,
} from '@/features/faults/fault-looks.ts'
import { momentOn } from '@/lib/fleet/phone-clock.ts'
import { DOCUMENT_ICONS, EVENT_ICONS } from '../fleet-looks.ts'

/** How the timeline words an entry. */
export interface EntryDisplay {
  icon: IconName
  tone?: Tone
  title: string
  /** At the end of the title's line. */
  figure?: string
  lines?: (string | false | null | undefined)[]
  /** In place of the entry's clock time. */
  when?: string
  struck?: boolean
  faultId?: string
}

export const clockOf = (instant: string): string =>
  localClockOf(new Date(instant))

export const dayOf = (instant: string): string => localDateOf(new Date(instant))

/** History is told on the phone's clock, so the server is given the day's ends on it. */
export function boundsOfDay(
  date: string,
): Record<'dayBeginsAt' | 'dayEndsAt', string> {
  const midnightOn = (day: string): string =>
    momentOn(day, '00:00').toISOString()
  return {
    dayBeginsAt: midnightOn(date),
    dayEndsAt: midnightOn(shiftDate(date, 1)),
  }
}

function formatRevisions(
  { groups }: RecordKind,
  revisions: Revision[] = [],
): string[] {
  return revisions.map(({ userName, at, was }) => {
    const changes = groups
      .filter(({ fields }) => fields.some((field) => field in was))
      .map(
        (group) =>
          `${group.label.toLowerCase()} was ${excerptOf(formatGroup(group, was))}`,
      )
    return `Corrected by ${userName}, ${formatMoment(at)}: ${changes.join(', ')}`
  })
}

function formatCancellation(
  verb: string,
  retraction: Cancellation | null | undefined,
): string | null {
  if (!retraction) return null
  const { userName, at, reason } = retraction
  return `${verb} by ${userName}, ${formatMoment(at)}${reason && `: ${reason}`}`
}

function formatTripTimes({ at, returnedAt, overtakenAt }: TripEntry): string {
  if (!returnedAt)
    return `${clockOf(at)}, ${overtakenAt ? 'no return logged' : 'still out'}`
  const laterDay =
    dayOf(returnedAt) !== dayOf(at) && formatDay(dayOf(returnedAt))
  return `${clockOf(at)} – ${laterDay ? `${laterDay} ` : ''}${clockOf(returnedAt)}`
}

function displayTrip(trip: TripEntry): EntryDisplay {
  const { shootName, start, end, closedByName, undone } = trip
  const title = shootName ? `Trip for ${shootName}` : 'Trip'
  if (undone)
    return {
      icon: 'navigate-outline',
      title,
      struck: true,
      lines: [formatCancellation('Undone', undone)],
    }
  const distance = distanceOf(trip)
  return {
    icon: 'navigate-outline',
    tone: 'accent',
    title,
    figure: distance === null ? undefined : formatKm(distance),
    when: formatTripTimes(trip),
    lines: [
      start &&
        (end
          ? `${formatWhole(start.km)} to ${formatKm(end.km)}`
          : `From ${formatKm(start.km)}`),
      closedByName && `Closed by ${closedByName}`,
      ...readingsOf(trip).flatMap(({ km, voided, revisions }) => [
        ...formatRevisions(READING_RECORD, revisions),
        formatCancellation(`${formatKm(km)} voided`, voided),
      ]),
    ],
  }
}

function displayEvent(event: EventEntry): EntryDisplay {
  const { kind, text, km, garage, costCents, driverName, removed } = event
  const nextDue = formatNextDue(event)
  return {
    icon: EVENT_ICONS[kind],
    title: kind === 'other' ? text : `${EVENT_NAMES[kind]}: ${text}`,
    figure: costCents === null || removed ? undefined : formatCost(costCents),
    struck: removed !== null,
    lines: [
      driverName
        ? `${driverName} had the vehicle`
        : kind === 'fine' && 'Nobody had taken the vehicle',
      [km !== null && formatKm(km), garage].filter(Boolean).join(' · '),
      nextDue && `Next ${nextDue}`,
      ...formatRevisions(EVENT_RECORD, event.revisions),
      formatCancellation('Removed', removed),
    ],
  }
}

const DOCUMENT_DEEDS = {
  filed: 'filed',
  renewed: 'renewed',
  corrected: 'corrected',
  removed: 'removed',
  waived: 'marked as not required',
  required: 'marked as required',
}

export function displayEntry(entry: HistoryEntry): EntryDisplay {
  switch (entry.kind) {
    case 'trip':
      return displayTrip(entry)
    case 'service':
    case 'fine':
    case 'other':
      return displayEvent(entry)
    case 'reading':
      return {
        icon: 'speedometer-outline',
        title: `${entry.opening ? 'Added at' : entry.newOdometer ? 'New odometer at' : 'Odometer'} ${formatKm(entry.km)}`,
        struck: entry.voided !== null,
        lines: [
          ...formatRevisions(READING_RECORD, entry.revisions),
          formatCancellation('Voided', entry.voided),
        ],
      }
    case 'fault':
      return {
        icon: 'warning-outline',
        tone:
          entry.state === 'closed'
            ? 'neutral'
            : SEVERITY_LOOKS[entry.severity].tone,
        title: entry.text,
        faultId: entry.id,
      }
    case 'fault_change': {
      const look = entry.reopened
        ? REOPENED_LOOK
        : FAULT_STATE_LOOKS[entry.state]
      return {
        ...look,
        title: `${look.label}: ${entry.text}`,
        lines: [entry.note],
        faultId: entry.faultId,
      }
    }
    case 'booking':
    case 'workshop':
      return {
        icon: entry.shootName ? 'calendar-outline' : 'build-outline',
        title: entry.shootName
          ? `Booked for ${entry.shootName}`
          : `Workshop ${entry.until ? 'stay' : 'day'}`,
        struck: entry.cancelled !== null,
        lines: [
          `For ${entry.until ? `${formatDay(entry.date)} – ` : ''}${formatDate(entry.until ?? entry.date, 'EEE d MMM yyyy')}`,
          ...(entry.cancelledDays ?? []).map((part) =>
            formatCancellation(
              `${formatDates({ date: part.from, until: part.to })} cancelled`,
              part,
            ),
          ),
          formatCancellation('Cancelled', entry.cancelled),
        ],
      }
    case 'photo':
      return {
        icon: 'camera-outline',
        title:
          entry.caption ||
          `${entry.photoIds.length > 0 ? counted(entry.photoIds.length, 'photo') : 'Photo'} added`,
      }
    case 'photo_removed':
      return {
        icon: 'trash-outline',
        title: `${entry.pdfName ?? 'Photo'} removed`,
      }
    case 'document': {
      const { documentKind, title, action, expiresOn, previousExpiry } = entry
      const was =
        previousExpiry && previousExpiry !== expiresOn
          ? `, was ${formatDate(previousExpiry)}`
          : ''
      return {
        icon: DOCUMENT_ICONS[documentKind],
        title: `${documentName({ kind: documentKind, title })} ${DOCUMENT_DEEDS[action]}`,
        lines: [expiresOn && `Until ${formatDate(expiresOn)}${was}`],
      }
    }
    case 'retired':
      return { icon: 'archive-outline', title: 'Retired' }
    case 'restored':
      return { icon: 'arrow-undo-outline', title: 'Restored to the fleet' }
  }
}
