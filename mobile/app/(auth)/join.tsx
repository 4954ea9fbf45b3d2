export { JoinRoute as default } from '@/features/install/join-route'
