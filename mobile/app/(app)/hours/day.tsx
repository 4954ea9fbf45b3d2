export { OwnDayScreen as default } from '@/features/hours/editor/own-day-screen.tsx'
