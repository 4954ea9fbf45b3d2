import { formatMoment } from '@film-crew/domain/calendar'
import type { DayRequest } from '@film-crew/domain/closing/closing-contract'
import type { Period } from '@film-crew/domain/periods/period'

import type { StatusLook } from '@/components/ui/status-tag.tsx'

export const REQUEST_LOOKS: Record<DayRequest['state'], StatusLook> = {
  waiting: { icon: 'time-outline', label: 'Waiting', tone: 'accent' },
  accepted: {
    icon: 'checkmark-circle-outline',
    label: 'Accepted',
    tone: 'good',
  },
  declined: { icon: 'close-circle-outline', label: 'Declined', tone: 'warn' },
}

export const BLOCKED_LOOK: StatusLook = {
  icon: 'alert-circle-outline',
  label: 'Can’t be accepted',
  tone: 'warn',
}

export function formatClosedBy({
  closedByName,
  closedAt,
}: Pick<Period, 'closedByName' | 'closedAt'>): string {
  return `Closed by ${closedByName}, ${formatMoment(closedAt)}`
}
