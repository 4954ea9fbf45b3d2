export { ReportScreen as default } from '@/features/faults/report-screen.tsx'
