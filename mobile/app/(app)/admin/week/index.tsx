export { CrewWeekScreen as default } from '@/features/calls/week/crew-week-screen.tsx'
