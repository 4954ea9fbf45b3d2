import { createSignal } from '../signal.ts'

const ENTRY_SCRIPT = /\/entry-\w+\.js/

/** `ready` can wait for a quiet moment. `needed` can't: a screen has failed for want of it. */
export const update = createSignal<'none' | 'ready' | 'needed'>('none')

let isDemanded = false
let registration: ServiceWorkerRegistration | undefined

/** True if a reload would bring another release: from the service worker or, on plain http, the server. */
async function isPageOutdated(): Promise<boolean> {
  const page = await (await fetch('/index.html')).text()
  const newest = ENTRY_SCRIPT.exec(page)?.[0]
  return !!newest && !document.querySelector(`script[src$="${newest}"]`)
}

async function noteUpdate(): Promise<void> {
  const isReady =
    !!(registration?.waiting && navigator.serviceWorker.controller) ||
    (await isPageOutdated().catch(() => false))
  if (isReady) update.set(isDemanded ? 'needed' : 'ready')
}

async function downloadUpdate(): Promise<void> {
  // Registered each time, since a first install that lost its signal leaves nothing behind.
  registration = await navigator.serviceWorker.register('/service-worker.js')
  navigator.serviceWorker.oncontrollerchange = noteUpdate
  const watchInstall = (): void =>
    registration?.installing?.addEventListener('statechange', noteUpdate)
  registration.onupdatefound = watchInstall
  watchInstall()
  await registration.update()
}

/** Installs the app's files for use with no signal, or a newer release beside them. */
export async function checkForUpdate(): Promise<void> {
  // It fails with no signal, and on plain http, which has no service workers.
  if (!__DEV__) await downloadUpdate().catch(() => undefined)
  await noteUpdate()
}

export function demandUpdate(): void {
  isDemanded = true
  void checkForUpdate()
}

/** Switches to the downloaded release, and reloads if that is still safe by then. */
export async function applyUpdate(isSafe: () => boolean): Promise<void> {
  const waiting = registration?.waiting
  if (waiting)
    await new Promise((resolve) => {
      waiting.addEventListener('statechange', resolve)
      waiting.postMessage('take over')
    })
  if (isSafe()) location.reload()
}
