export { RunSetupScreen as default } from '@/features/measuring/run-setup-screen.tsx'
