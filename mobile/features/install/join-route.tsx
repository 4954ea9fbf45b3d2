export { JoinScreen as JoinRoute } from '../sign-in/join-screen.tsx'
