import { format } from 'date-fns/format'

import {
  localDateOf,
  formatDate,
  formatDay,
  formatMoment,
} from '@film-crew/domain/calendar'
import { DOCUMENT_NAMES } from '@film-crew/domain/fleet/documents'
import { distanceOf } from '@film-crew/domain/fleet/history'
import { formatKm } from '@film-crew/domain/fleet/odometer'
import { counted, formatWhole } from '@film-crew/domain/text'
import type {
  HistoryEntry,
  Reading,
  Cancellation,
  TripEntry,
} from '@film-crew/domain/fleet/history'

import type { IconName } from '@/components/ui/icon.tsx'
import type { Tone } from '@/components/ui/tones.ts'
import {
  FAULT_STATE_LOOKS,
  SEVERITY_LOOKS,
} from '@/features/faults/fault-looks.ts'
import { DOCUMENT_ICONS } from '../fleet-looks.ts'

/** How the timeline words an entry. */
export interface EntryDisplay {
  icon: IconName
  tone?: Tone
  title: string
  /** At the end of the title's line. */
  figure?: string
  lines?: (string | false | null)[]
  /** In place of the entry's clock time. */
  when?: string
  struck?: boolean
  /** Those that can still be voided. */
  readings?: Reading[]
  faultId?: string
}

export const clockOf = (instant: string): string =>
  format(new Date(instant), 'HH:mm')

export const dayOf = (instant: string): string => localDateOf(new Date(instant))

function formatCancellation(
  verb: string,
  retraction: Cancellation | null,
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
  const { shootName, start, end, closedByName } = trip
  const distance = distanceOf(trip)
  const readings = end ? [start, end] : [start]
  return {
    icon: 'navigate-outline',
    tone: 'accent',
    title: shootName ? `Trip for ${shootName}` : 'Trip',
    figure: distance === null ? undefined : formatKm(distance),
    when: formatTripTimes(trip),
    lines: [
      end
        ? `${formatWhole(start.km)} to ${formatKm(end.km)}`
        : `From ${formatKm(start.km)}`,
      closedByName && `Closed by ${closedByName}`,
      ...readings.map(({ km, voided }) =>
        formatCancellation(`${formatKm(km)} voided`, voided),
      ),
    ],
    readings: readings.filter(({ voided }) => !voided),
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
    case 'reading':
      return {
        icon: 'speedometer-outline',
        title: `${entry.opening ? 'Added at' : 'Odometer'} ${formatKm(entry.km)}`,
        struck: entry.voided !== null,
        lines: [formatCancellation('Voided', entry.voided)],
        readings: entry.voided ? [] : [entry],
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
    case 'fault_change':
      return {
        ...FAULT_STATE_LOOKS[entry.state],
        title: `${FAULT_STATE_LOOKS[entry.state].label}: ${entry.text}`,
        lines: [entry.note],
        faultId: entry.faultId,
      }
    case 'booking':
    case 'workshop':
      return {
        icon: entry.shootName ? 'calendar-outline' : 'build-outline',
        title: entry.shootName
          ? `Booked for ${entry.shootName}`
          : 'Workshop day',
        struck: entry.cancelled !== null,
        lines: [
          `For ${formatDate(entry.date, 'EEE d MMM yyyy')}`,
          formatCancellation('Cancelled', entry.cancelled),
        ],
      }
    case 'photo':
      return {
        icon: 'camera-outline',
        title:
          entry.caption || `${counted(entry.photoIds.length, 'photo')} added`,
      }
    case 'document': {
      const { documentKind, action, expiresOn, previousExpiry } = entry
      const was =
        previousExpiry && previousExpiry !== expiresOn
          ? `, was ${formatDate(previousExpiry)}`
          : ''
      return {
        icon: DOCUMENT_ICONS[documentKind],
        title: `${DOCUMENT_NAMES[documentKind]} ${DOCUMENT_DEEDS[action]}`,
        lines: [expiresOn && `Until ${formatDate(expiresOn)}${was}`],
      }
    }
    case 'retired':
      return { icon: 'archive-outline', title: 'Retired' }
    case 'restored':
      return { icon: 'arrow-undo-outline', title: 'Restored to the fleet' }
  }
}
