export { HandOverScreen as default } from '@/features/devices/hand-over-screen.tsx'
