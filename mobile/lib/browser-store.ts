// For browsers only.
import { promisifyRequest } from 'idb-keyval'
import type { UseStore } from 'idb-keyval'

/** A store for idb-keyval whose writes end on disk. With its own, they end in the system's cache, which a flat battery empties. */
export function durableStore(database: string, name: string): UseStore {
  let opened: Promise<IDBDatabase> | undefined
  const forget = (): void => (opened = undefined)

  function open(): Promise<IDBDatabase> {
    const request = indexedDB.open(database)
    request.onupgradeneeded = () => request.result.createObjectStore(name)
    const opening = promisifyRequest(request)
    // Safari closes the connection of a page in the background.
    opening.then((connection) => (connection.onclose = forget), forget)
    return opening
  }

  return async (mode, work) => {
    const connection = await (opened ??= open())
    const transaction = connection.transaction(name, mode, {
      durability: 'strict',
    })
    return work(transaction.objectStore(name))
  }
}
