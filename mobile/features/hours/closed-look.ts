import type { StatusLook } from '@/components/ui/status-tag.tsx'

export const CLOSED_LOOK: StatusLook = {
  icon: 'lock-closed-outline',
  label: 'Closed',
  tone: 'neutral',
}
