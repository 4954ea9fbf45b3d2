export { CorrectReadingScreen as default } from '@/features/fleet/forms/correct-reading-screen.tsx'
