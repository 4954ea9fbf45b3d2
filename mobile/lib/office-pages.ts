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
