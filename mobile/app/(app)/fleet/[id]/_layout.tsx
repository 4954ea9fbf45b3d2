export { RecordScreen as default } from '@/features/fleet/record/record-screen.tsx'
