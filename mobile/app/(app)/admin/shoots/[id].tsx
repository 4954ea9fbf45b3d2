export { ShootScreen as default } from '@/features/shoots/shoot-screen.tsx'
