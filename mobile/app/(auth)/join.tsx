export { JoinScreen as default } from '@/features/sign-in/join-screen.tsx'
