import { del, entries, set, setMany } from 'idb-keyval'

import { durableStore } from '../browser-store.ts'
import { tellOtherTabs } from '../install/other-tabs.web.ts'
import { placeMovedEntries } from './moved-entries.ts'
import { readStoredEntry } from './queue-entry.ts'
import { QUEUE_PREFIX } from './queue-store.ts'
import type { QueueDisk } from './queue-store.ts'

// Not localStorage, which a browser writes up to a minute late.
const store = durableStore('queue', 'entries')

/** A tab of 0.1.0 or 0.2.0 deletes any old photo that nothing in localStorage names. */
const photosKeyOf = (key: string): string => `photos-of/${key}`

/** Those releases kept entries in localStorage, and a tab of theirs may still be adding more. */
const entriesLeft = (): [string, string][] =>
  Object.entries<string>(localStorage).filter(([key]) =>
    key.startsWith(QUEUE_PREFIX),
  )

async function moveEntriesOver(): Promise<void> {
  const found = entriesLeft()
  if (found.length === 0) return
  const moved = placeMovedEntries(found, await entries<string, string>(store))
  await setMany(moved, store)
  for (const [key, text] of found)
    if (localStorage.getItem(key) === text) localStorage.removeItem(key)
  for (const [key, text] of moved) {
    const ids = readStoredEntry(text)?.photos.map(({ id }) => id)
    if (ids?.length) localStorage.setItem(photosKeyOf(key), ids.join())
  }
}

export const queueDisk: QueueDisk = {
  readAll: async (prefix) => {
    // On a full disk they can't be moved, and must still be sent and keep their photos.
    const unmoved = await moveEntriesOver().then(() => [], entriesLeft)
    const all = new Map([...unmoved, ...(await entries<string, string>(store))])
    return [...all].filter(([key]) => key.startsWith(prefix))
  },
  setItem: (key, text) => set(key, text, store).then(tellOtherTabs),
  removeItem: async (key) => {
    await del(key, store)
    for (const left of [key, photosKeyOf(key)]) localStorage.removeItem(left)
    tellOtherTabs()
  },
}
