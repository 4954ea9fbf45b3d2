export { ReturnScreen as default } from '@/features/fleet/forms/return-screen.tsx'
