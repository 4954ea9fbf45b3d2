export { PersonScreen as default } from '@/features/people/person-screen.tsx'
