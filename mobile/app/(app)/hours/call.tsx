export { OwnCallScreen as default } from '@/features/calls/own/own-call-screen.tsx'
