import { addEventListener, getLinkingURL, parse } from 'expo-linking'

// Read as the app loads, before the router leaves it for Sign-in.
let link = getLinkingURL()

/** Notes links, so that one can be opened after a sign-in. Returns how to stop. */
export function watchOpenedLinks(): () => void {
  // Browsers load the app anew for each link.
  if (process.env.EXPO_OS === 'web') return () => undefined
  const listener = addEventListener('url', ({ url }) => {
    link = url
  })
  return () => listener.remove()
}

/** The path of the link that was last opened, once. */
export function takeOpenedLink(): string | null {
  if (!link) return null
  const { scheme, hostname, path } = parse(link)
  const query = /\?[^#]*/.exec(link)?.[0] ?? ''
  link = null
  // In the app's own scheme, the first part of the path reads as a host.
  const parts = [scheme?.startsWith('http') ? null : hostname, path]
  const route = parts.filter(Boolean).join('/')
  return route && !['sign-in', 'join'].includes(route)
    ? `/${route}${query}`
    : null
}
