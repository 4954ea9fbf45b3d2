import type {
  DeviceStatus,
  DeviceType,
} from '@film-crew/domain/warehouse/device-schemas'

import type { IconName } from '@/components/ui/icon.tsx'
import type { StatusLook } from '@/components/ui/status-tag.tsx'

export const DEVICE_TYPE_LOOKS: Record<
  DeviceType,
  { icon: IconName; label: string }
> = {
  hotspot: { icon: 'wifi-outline', label: 'Hotspot' },
  laptop: { icon: 'laptop-outline', label: 'Laptop' },
  phone: { icon: 'phone-portrait-outline', label: 'Phone' },
}

export const DEVICE_STATUS_LOOKS: Record<DeviceStatus, StatusLook> = {
  in_stock: {
    icon: 'checkmark-circle-outline',
    tone: 'good',
    label: 'In stock',
  },
  assigned: {
    icon: 'arrow-forward-circle-outline',
    tone: 'accent',
    label: 'Assigned',
  },
  lost: { icon: 'help-circle-outline', tone: 'neutral', label: 'Lost' },
}
