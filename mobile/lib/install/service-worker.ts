// Built by scripts/web/service-worker.js. It holds one release's files, all or none, and never an answer of the API.
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching'
import { registerRoute } from 'workbox-routing'

declare const RELEASE: {
  files: { url: string; revision: string | null }[]
  page: string
  /** The first part of each of the app's links. */
  sections: string[]
}
declare const self: EventTarget & {
  skipWaiting: () => Promise<void>
  clients: { claim: () => Promise<void> }
}

precacheAndRoute(RELEASE.files)
registerRoute(
  ({ request, url, sameOrigin }) =>
    request.mode === 'navigate'
      ? RELEASE.sections.includes(url.pathname.split('/')[1] ?? '')
      : sameOrigin && url.pathname === '/index.html',
  createHandlerBoundToURL(RELEASE.page),
)

// A new release waits until a page asks for it, or every page is closed.
self.addEventListener('message', () => void self.skipWaiting())
self.addEventListener('activate', () => void self.clients.claim())
