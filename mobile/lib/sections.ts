import type { Access, Permission } from '@film-crew/domain/access'

export const SECTIONS = [
  { path: 'hours', label: 'Hours', icon: 'time-outline', permission: 'hours' },
  {
    path: 'scan',
    label: 'Scan',
    icon: 'scan-outline',
    permission: 'warehouse',
  },
  {
    path: 'inventory',
    label: 'Inventory',
    icon: 'cube-outline',
    permission: 'warehouse',
  },
  {
    path: 'measure',
    label: 'Measure',
    icon: 'resize-outline',
    permission: 'warehouse',
  },
  { path: 'fleet', label: 'Fleet', icon: 'bus-outline', permission: 'fleet' },
  {
    path: 'tech',
    label: 'Devices',
    icon: 'laptop-outline',
    permission: 'tech',
  },
  {
    // The API has /office.
    path: 'admin',
    label: 'Office',
    icon: 'briefcase-outline',
    permission: 'office',
  },
] as const

const REPORT_PERMISSIONS: Partial<Record<string, Permission>> = {
  item: 'warehouse',
  vehicle: 'fleet',
  device: 'tech',
}

/** Takes a route's name, such as `fleet/[id]`. */
export function accessForRoute(
  name: string,
  params?: { targetType?: string },
): Access {
  const [first] = name.split('/')
  const permission =
    first === 'report'
      ? REPORT_PERMISSIONS[params?.targetType ?? '']
      : SECTIONS.find(({ path }) => path === first)?.permission
  return permission ? [permission] : first === 'report' ? [] : 'signed-in'
}
