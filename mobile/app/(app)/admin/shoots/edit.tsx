export { EditShootScreen as default } from '@/features/shoots/edit-shoot-screen.tsx'
