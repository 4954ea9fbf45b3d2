export { RequestScreen as default } from '@/features/hours/request-screen.tsx'
