export { IdentityTab as default } from '@/features/fleet/record/identity-tab.tsx'
