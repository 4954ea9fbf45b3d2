export { GearRecordScreen as default } from '@/features/inventory/gear-record-screen.tsx'
