export { ClashScreen as default } from '@/features/queue/clash-screen.tsx'
