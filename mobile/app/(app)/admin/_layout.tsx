export { OfficeLayout as default } from '@/features/office/office-layout.tsx'
