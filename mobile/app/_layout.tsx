import '@/theme/global.css'
import '@/lib/browser-history'

export { AppRoot as default } from '@/features/shell/app-root.tsx'
