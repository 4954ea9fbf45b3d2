export { DocumentScreen as default } from '@/features/fleet/forms/document-screen.tsx'
