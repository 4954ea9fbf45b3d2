export { EventScreen as default } from '@/features/fleet/forms/event-screen.tsx'
