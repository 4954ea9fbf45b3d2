export { DayHistoryScreen as default } from '@/features/hours/day-history-screen.tsx'
