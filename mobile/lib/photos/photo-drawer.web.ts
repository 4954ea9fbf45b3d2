import { createStore, del, get, set, values } from 'idb-keyval'
import type { UseStore } from 'idb-keyval'

let store: UseStore | undefined
const drawer = (): UseStore => (store ??= createStore('held-photos', 'files'))

export async function putInDrawer(id: string, uri: string): Promise<void> {
  const image = await (await fetch(uri)).blob()
  await set(id, new File([image], id, { type: image.type }), drawer())
  URL.revokeObjectURL(uri)
}

export async function readFromDrawer(id: string): Promise<Blob | null> {
  return (await get<File>(id, drawer())) ?? null
}

const shownUris = new Map<string, string>()

export async function uriInDrawer(id: string): Promise<string | null> {
  const file = await readFromDrawer(id)
  if (file && !shownUris.has(id)) shownUris.set(id, URL.createObjectURL(file))
  return shownUris.get(id) ?? null
}

export async function removeFromDrawer(id: string): Promise<void> {
  URL.revokeObjectURL(shownUris.get(id) ?? '')
  shownUris.delete(id)
  await del(id, drawer())
}

export async function listDrawer(): Promise<{ id: string; savedAt: number }[]> {
  return (await values<File>(drawer())).map(({ name, lastModified }) => ({
    id: name,
    savedAt: lastModified,
  }))
}

export function releasePicked(uri: string): void {
  URL.revokeObjectURL(uri)
}
