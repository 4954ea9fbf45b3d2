export { DayEditorScreen as default } from '@/features/hours/editor/day-editor-screen.tsx'
