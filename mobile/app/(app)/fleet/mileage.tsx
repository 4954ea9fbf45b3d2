export { MileageScreen as default } from '@/features/fleet/forms/mileage-screen.tsx'
