import { formatDay } from '@film-crew/domain/calendar'
import { documentName } from '@film-crew/domain/fleet/documents'
import { bookingToday } from '@film-crew/domain/fleet/vehicle'
import { excerptOf } from '@film-crew/domain/text'
import type {
  DocumentStatus,
  FiledKind,
} from '@film-crew/domain/fleet/documents'
import type { EventKind, Service } from '@film-crew/domain/fleet/events'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import type { IconName } from '@/components/ui/icon.tsx'
import type { StatusLook } from '@/components/ui/status-tag.tsx'

const STATUS_LOOKS: Record<Vehicle['status'], StatusLook> = {
  available: {
    icon: 'checkmark-circle-outline',
    label: 'Available',
    tone: 'good',
  },
  booked: { icon: 'calendar-outline', label: 'Booked', tone: 'accent' },
  in_use: { icon: 'person-outline', label: 'In use', tone: 'accent' },
  workshop: { icon: 'build-outline', label: 'Workshop', tone: 'neutral' },
}

export function statusLook({ status, retired }: Vehicle): StatusLook {
  return retired
    ? { icon: 'archive-outline', label: 'Retired', tone: 'neutral' }
    : STATUS_LOOKS[status]
}

/** Who has it, who has booked it, or when it is next wanted. */
export function formatAvailability(today: string, vehicle: Vehicle): string {
  const { trip, nextBooking } = vehicle
  if (trip) return [trip.driverName, trip.shootName].filter(Boolean).join(' · ')
  if (!nextBooking) return ''
  if (bookingToday(today, vehicle)) return nextBooking.shootName ?? ''
  return `Next: ${formatDay(nextBooking.date)}, ${nextBooking.shootName ?? 'workshop'}`
}

export const DOCUMENT_ICONS: Record<FiledKind, IconName> = {
  inspection: 'clipboard-outline',
  insurance: 'shield-checkmark-outline',
  transport_card: 'card-outline',
  other: 'document-text-outline',
}

export const DOCUMENT_STATE_LOOKS: Record<DocumentStatus['state'], StatusLook> =
  {
    valid: { icon: 'checkmark-circle-outline', label: 'Valid', tone: 'good' },
    soon: { icon: 'time-outline', label: 'Expires soon', tone: 'warn' },
    expired: { icon: 'alert-circle-outline', label: 'Expired', tone: 'urgent' },
    missing: { icon: 'help-circle-outline', label: 'Missing', tone: 'warn' },
    not_required: {
      icon: 'remove-circle-outline',
      label: 'Not required',
      tone: 'neutral',
    },
  }

/** Names the document too: "Insurance expires soon". */
export function warningLook(status: DocumentStatus): StatusLook {
  const look = DOCUMENT_STATE_LOOKS[status.state]
  return {
    ...look,
    label: `${documentName(status)} ${look.label.toLowerCase()}`,
  }
}

/** One look for all that is missing, so that a new vehicle is not a wall of amber. */
export function missingLook(
  statuses: DocumentStatus[],
): StatusLook | undefined {
  const [first, ...others] = statuses.filter(({ state }) => state === 'missing')
  if (!first || others.length === 0) return first && warningLook(first)
  return {
    ...DOCUMENT_STATE_LOOKS.missing,
    label: `${others.length + 1} documents missing`,
  }
}

export const URGENT_FAULT_LOOK: StatusLook = {
  icon: 'warning-outline',
  label: 'Urgent fault',
  tone: 'urgent',
}

export const EVENT_ICONS: Record<EventKind, IconName> = {
  service: 'construct-outline',
  fine: 'receipt-outline',
  other: 'bookmark-outline',
}

const SERVICE_WORDS: Record<Service['state'], string> = {
  valid: 'not due yet',
  soon: 'due soon',
  due: 'is due',
}

export function serviceLook({ text, state }: Service): StatusLook {
  return {
    icon: EVENT_ICONS.service,
    label: `${excerptOf(text)} ${SERVICE_WORDS[state]}`,
    tone: state === 'valid' ? 'neutral' : 'warn',
  }
}
