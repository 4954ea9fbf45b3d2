export { RegisterDeviceScreen as default } from '@/features/devices/register-device-screen.tsx'
