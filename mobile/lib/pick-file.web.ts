import { getDocumentAsync } from 'expo-document-picker'

import type { PickedFile } from './pick-file.ts'

export async function pickFile(types: string[]): Promise<PickedFile | null> {
  const [picked] = (await getDocumentAsync({ type: types })).assets ?? []
  if (!picked?.file) return null
  const { file: blob, uri } = picked
  const { name, type, size } = blob
  const release = (): void => URL.revokeObjectURL(uri)
  return { name, type, size, uri, blob, release }
}
