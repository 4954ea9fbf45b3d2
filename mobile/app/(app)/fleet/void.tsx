export { VoidScreen as default } from '@/features/fleet/forms/void-screen.tsx'
