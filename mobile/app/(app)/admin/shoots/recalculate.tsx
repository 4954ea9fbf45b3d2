export { RecalculateScreen as default } from '@/features/shoots/recalculate-screen.tsx'
