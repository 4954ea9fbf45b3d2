import { Platform } from 'react-native'

/** The server that this build is for, or that served this page. Empty when the user has to say. */
export function defaultServer(): string {
  return (
    process.env.EXPO_PUBLIC_API_URL ??
    (Platform.OS === 'web' ? window.location.origin : '')
  )
}
