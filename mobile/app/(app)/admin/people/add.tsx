export { AddPersonScreen as default } from '@/features/people/add-person-screen.tsx'
