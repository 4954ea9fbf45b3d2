export { ClashScreen as default } from '@/features/settings/clash-screen.tsx'
