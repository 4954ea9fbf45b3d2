export { CallScreen as default } from '@/features/calls/form/call-screen.tsx'
