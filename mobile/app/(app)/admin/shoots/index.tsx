export { ShootsScreen as default } from '@/features/shoots/shoots-screen.tsx'
