import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

export interface PickedFile {
  name: string
  /** Empty when the system doesn't know it. */
  type: string
  size: number
  uri: string
  /** What FormData takes. Expo's fetch refuses React Native's `{ uri }` parts. */
  blob: Blob
  /** Removes the picker's copy. Call it once the file is sent or given up. */
  release: () => void
}

/** Null if the user backed out. `types` are media types, such as `application/pdf`. */
export async function pickFile(types: string[]): Promise<PickedFile | null> {
  const [picked] = (await getDocumentAsync({ type: types })).assets ?? []
  if (!picked) return null
  const { name, mimeType: type = '', uri } = picked
  const copy = new File(uri)
  const release = (): void => {
    if (copy.exists) copy.delete()
  }
  return { name, type, size: copy.size, uri, blob: copy, release }
}
