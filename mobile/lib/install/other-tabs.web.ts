const tabs = new BroadcastChannel('writes')

/** Of a write to IndexedDB. The browser tells them of one to localStorage. */
export function tellOtherTabs(): void {
  tabs.postMessage(null)
}

/** Returns how to stop. */
export function whenAnotherTabWrites(onWrite: () => void): () => void {
  addEventListener('storage', onWrite)
  tabs.addEventListener('message', onWrite)
  return () => {
    removeEventListener('storage', onWrite)
    tabs.removeEventListener('message', onWrite)
  }
}
