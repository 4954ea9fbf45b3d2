export { DocumentsTab as default } from '@/features/fleet/record/documents-tab.tsx'
