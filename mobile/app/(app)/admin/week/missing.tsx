export { MissingScreen as default } from '@/features/calls/week/missing-screen.tsx'
