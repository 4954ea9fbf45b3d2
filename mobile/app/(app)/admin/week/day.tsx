export { OfficeDayScreen as default } from '@/features/hours/editor/office-day-screen.tsx'
