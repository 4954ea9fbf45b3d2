export { IdentityScreen as default } from '@/features/fleet/forms/identity-screen.tsx'
