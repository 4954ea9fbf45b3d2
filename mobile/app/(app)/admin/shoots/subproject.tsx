export { SubprojectScreen as default } from '@/features/shoots/subproject-screen.tsx'
