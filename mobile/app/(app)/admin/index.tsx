export { OverviewScreen as default } from '@/features/office/overview-screen.tsx'
