export { DeviceScreen as default } from '@/features/devices/device-screen.tsx'
