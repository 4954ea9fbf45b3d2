import { getDocumentAsync } from 'expo-document-picker'

import type { PickedFile } from './pick-file.ts'

export async function pickFile(types: string[]): Promise<PickedFile | null> {
  // By default it would first read the whole file into a string.
  const { assets } = await getDocumentAsync({ type: types, base64: false })
  const [picked] = assets ?? []
  if (!picked?.file) return null
  const { file: blob, uri } = picked
  const { name, type, size } = blob
  const release = (): void => URL.revokeObjectURL(uri)
  return { name, type, size, uri, blob, release }
}
