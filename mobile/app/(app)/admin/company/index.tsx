export { CompanyScreen as default } from '@/features/people/company-screen.tsx'
