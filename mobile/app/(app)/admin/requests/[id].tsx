export { RequestScreen as default } from '@/features/closing/request-screen.tsx'
