export { ClosingScreen as default } from '@/features/closing/closing-screen.tsx'
