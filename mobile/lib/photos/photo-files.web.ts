import { del, get, set, values } from 'idb-keyval'

import { durableStore } from '../browser-store.ts'

const store = durableStore('held-photos', 'files')

export async function savePhotoFile(id: string, uri: string): Promise<void> {
  const image = await (await fetch(uri)).blob()
  await set(id, new File([image], id, { type: image.type }), store)
  URL.revokeObjectURL(uri)
}

/** A copy of its bytes, since Safari 26.5 uploads a File from IndexedDB as an empty body. */
export async function readPhotoFile(id: string): Promise<Blob | null> {
  const file = await get<File>(id, store)
  return file ? new Blob([await file.arrayBuffer()], { type: file.type }) : null
}

const shownUris = new Map<string, string>()

export async function photoFileUri(id: string): Promise<string | null> {
  const file = await get<File>(id, store)
  if (file && !shownUris.has(id)) shownUris.set(id, URL.createObjectURL(file))
  return shownUris.get(id) ?? null
}

export async function deletePhotoFile(id: string): Promise<void> {
  URL.revokeObjectURL(shownUris.get(id) ?? '')
  shownUris.delete(id)
  await del(id, store)
}

export async function listPhotoFiles(): Promise<
  { id: string; savedAt: number }[]
> {
  return (await values<File>(store)).map(({ name, lastModified }) => ({
    id: name,
    savedAt: lastModified,
  }))
}

export function releasePicked(uri: string): void {
  URL.revokeObjectURL(uri)
}
