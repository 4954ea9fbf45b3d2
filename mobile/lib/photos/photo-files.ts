import { Directory, File, Paths } from 'expo-file-system'

// In the documents folder, since the system may empty the cache while an entry waits.
const folder = (): Directory => new Directory(Paths.document, 'held-photos')
// A held PDF has this ending too: the server goes by content.
const fileOf = (id: string): File => new File(folder(), `${id}.jpg`)

export async function savePhotoFile(id: string, uri: string): Promise<void> {
  folder().create({ idempotent: true })
  await new File(uri).move(fileOf(id))
}

/** Expo's fetch uploads such a file as it is; it refuses React Native's `{ uri }` parts. */
export async function readPhotoFile(id: string): Promise<Blob | null> {
  const file = fileOf(id)
  return file.exists ? file : null
}

export async function photoFileUri(id: string): Promise<string | null> {
  return fileOf(id).uri
}

export async function deletePhotoFile(id: string): Promise<void> {
  const file = fileOf(id)
  if (file.exists) file.delete()
}

export async function listPhotoFiles(): Promise<
  { id: string; savedAt: number }[]
> {
  const contents = folder().exists ? folder().list() : []
  return contents
    .filter((entry) => entry instanceof File)
    .map(({ name, lastModified }) => ({
      id: name.replace('.jpg', ''),
      savedAt: lastModified ?? 0,
    }))
}

/** The picker leaves a full-size copy in the cache, location and all. A file elsewhere is the user's own. */
export function releasePicked(uri: string): void {
  const copy = uri.startsWith(Paths.cache.uri) ? new File(uri) : null
  if (copy?.exists) copy.delete()
}
