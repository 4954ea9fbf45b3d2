export { ReopenScreen as default } from '@/features/closing/reopen-screen.tsx'
