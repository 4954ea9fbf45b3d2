import type { Page } from '@playwright/test'

/** The held photos and PDFs, read as 0.1.0 and 0.2.0 store them: each a File that is named by its key. */
export async function heldFiles(page: Page) {
  const files = await page.evaluate(async () => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      )
    const database = await done(indexedDB.open('held-photos', 1))
    const store = database.transaction('files').objectStore('files')
    const [keys, values] = await Promise.all([
      done(store.getAllKeys()),
      done<File[]>(store.getAll()),
    ])
    return Promise.all(
      values
        .filter((file, index) => file.name === keys[index])
        .map(async (file) => new Uint8Array(await file.arrayBuffer())),
    )
  })
  return files.map((bytes) => Buffer.from(bytes))
}
