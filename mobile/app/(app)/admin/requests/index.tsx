export { RequestsScreen as default } from '@/features/closing/requests-screen.tsx'
