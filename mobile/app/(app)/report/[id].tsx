export { FaultScreen as default } from '@/features/faults/fault-screen.tsx'
