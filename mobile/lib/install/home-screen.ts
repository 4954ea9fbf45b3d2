// For browsers only.
import { createSignal } from '../signal.ts'

// An iPad says that it is a Mac.
const isApple =
  /iPhone|iPad/.test(navigator.userAgent) ||
  (navigator.userAgent.includes('Macintosh') && navigator.maxTouchPoints > 1)
const isInstalled =
  (navigator as { standalone?: boolean }).standalone === true ||
  matchMedia('(display-mode: standalone)').matches

/** Safari deletes a site's storage after a week, and shares none of it with the Home Screen. */
export const needsHomeScreen = createSignal(isApple && !isInstalled)

/** No link opens there, so an invitation is only ever the address that the app was added from. */
export const isOnAppleHomeScreen = isApple && isInstalled

/** Shows Android's own dialog. Null until the browser allows it. */
export const installPrompt = createSignal<(() => Promise<unknown>) | null>(null)

addEventListener('beforeinstallprompt', (event) => {
  if (!navigator.userAgent.includes('Android')) return
  const offer = event as Event & { prompt: () => Promise<unknown> }
  installPrompt.set(() => offer.prompt())
})

/** Otherwise a browser that is short of space may delete waiting entries. */
export function askForLastingStorage(): void {
  // Missing on plain http, and in some builds of WebKit.
  const { storage } = navigator as { storage?: Partial<StorageManager> }
  void storage?.persist?.()
}
