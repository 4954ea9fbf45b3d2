export { LabelsScreen as default } from '@/features/imports/labels-screen.tsx'
