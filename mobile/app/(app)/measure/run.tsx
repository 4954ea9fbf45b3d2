export { RunScreen as default } from '@/features/measuring/run-screen.tsx'
