export { HistoryTab as default } from '@/features/fleet/record/history-tab.tsx'
