export { GearSearchScreen as default } from '@/features/inventory/gear-search-screen.tsx'
