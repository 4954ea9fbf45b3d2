export const OFFICE_PAGES = [
  { path: '/admin', label: 'Overview', icon: 'grid-outline' },
  { path: '/admin/week', label: 'Week', icon: 'calendar-outline' },
  { path: '/admin/calls', label: 'Calls', icon: 'megaphone-outline' },
  { path: '/admin/requests', label: 'Requests', icon: 'chatbox-outline' },
  { path: '/admin/closing', label: 'Closing', icon: 'lock-closed-outline' },
  { path: '/admin/exports', label: 'Exports', icon: 'download-outline' },
  { path: '/admin/people', label: 'People', icon: 'people-outline' },
  { path: '/admin/shoots', label: 'Shoots', icon: 'film-outline' },
  { path: '/admin/imports', label: 'Imports', icon: 'cloud-upload-outline' },
  { path: '/admin/labels', label: 'Labels', icon: 'qr-code-outline' },
  { path: '/admin/company', label: 'Company', icon: 'business-outline' },
] as const

type OfficePage = (typeof OFFICE_PAGES)[number]

/** The page that a path is, or lies under. */
export function officePageOf(pathname: string): OfficePage | undefined {
  return OFFICE_PAGES.filter(({ path }) => pathname.startsWith(path)).at(-1)
}

/** A form or detail lies under its page, and a page under the overview. */
export function officePathAbove(pathname: string): string | undefined {
  return officePageOf(pathname.slice(0, pathname.lastIndexOf('/')))?.path
}
