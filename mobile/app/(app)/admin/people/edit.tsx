export { EditPersonScreen as default } from '@/features/people/edit-person-screen.tsx'
