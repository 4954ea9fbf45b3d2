import type {
  Fault,
  FaultState,
  Severity,
} from '@film-crew/domain/faults/fault-contract'

import type { StatusLook } from '@/components/ui/status-tag.tsx'

export const SEVERITY_LOOKS: Record<Severity, StatusLook> = {
  low: { icon: 'information-circle-outline', label: 'Low', tone: 'neutral' },
  medium: { icon: 'warning-outline', label: 'Medium', tone: 'warn' },
  urgent: { icon: 'alert-circle-outline', label: 'Urgent', tone: 'urgent' },
}

export const FAULT_STATE_LOOKS: Record<FaultState, StatusLook> = {
  open: { icon: 'ellipse-outline', label: 'Open', tone: 'neutral' },
  fixing: { icon: 'build-outline', label: 'Fixing', tone: 'accent' },
  closed: { icon: 'checkmark-circle-outline', label: 'Closed', tone: 'good' },
}

export function nameOfOpenFault({
  severity,
  text,
}: Pick<Fault, 'severity' | 'text'>): string {
  return `${severity === 'urgent' ? 'Urgent' : 'Open'} fault: ${text}`
}

export const REOPENED_LOOK: StatusLook = {
  icon: 'arrow-undo-outline',
  label: 'Reopened',
  tone: 'neutral',
}
