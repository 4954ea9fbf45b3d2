import { createStore, del, get, set, values } from 'idb-keyval'
import type { UseStore } from 'idb-keyval'

let store: UseStore | undefined
const openStore = (): UseStore =>
  (store ??= createStore('held-photos', 'files'))

export async function savePhotoFile(id: string, uri: string): Promise<void> {
  const image = await (await fetch(uri)).blob()
  await set(id, new File([image], id, { type: image.type }), openStore())
  URL.revokeObjectURL(uri)
}

export async function readPhotoFile(id: string): Promise<Blob | null> {
  return (await get<File>(id, openStore())) ?? null
}

const shownUris = new Map<string, string>()

export async function photoFileUri(id: string): Promise<string | null> {
  const file = await readPhotoFile(id)
  if (file && !shownUris.has(id)) shownUris.set(id, URL.createObjectURL(file))
  return shownUris.get(id) ?? null
}

export async function deletePhotoFile(id: string): Promise<void> {
  URL.revokeObjectURL(shownUris.get(id) ?? '')
  shownUris.delete(id)
  await del(id, openStore())
}

export async function listPhotoFiles(): Promise<
  { id: string; savedAt: number }[]
> {
  return (await values<File>(openStore())).map(({ name, lastModified }) => ({
    id: name,
    savedAt: lastModified,
  }))
}

export function releasePicked(uri: string): void {
  URL.revokeObjectURL(uri)
}
