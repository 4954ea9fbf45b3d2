export { EditCompanyScreen as default } from '@/features/people/edit-company-screen.tsx'
