export { TakeScreen as default } from '@/features/fleet/forms/take-screen.tsx'
