export { CalendarScreen as default } from '@/features/fleet/calendar/calendar-screen.tsx'
