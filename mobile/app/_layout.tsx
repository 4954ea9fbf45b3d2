import '@/theme/global.css'

export { AppRoot as default } from '@/features/shell/app-root.tsx'
