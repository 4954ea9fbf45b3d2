export { RemeasureScreen as default } from '@/features/measuring/remeasure-screen.tsx'
