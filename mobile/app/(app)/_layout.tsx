export { SignedInStack as default } from '@/features/shell/signed-in-stack.tsx'

// Home lies under every deep link, so that Back has somewhere to go.
export const unstable_settings = { anchor: 'index' }
