export { BookingScreen as default } from '@/features/fleet/calendar/booking-screen.tsx'
