export { PeriodScreen as default } from '@/features/closing/period-screen.tsx'
