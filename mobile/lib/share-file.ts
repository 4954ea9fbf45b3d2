import { Directory, File, Paths } from 'expo-file-system'
import * as Sharing from 'expo-sharing'

export interface SharedFile {
  name: string
  mimeType: string
  /** The same, as iOS names types. */
  uti: string
  bytes: ArrayBuffer
}

/** Also run at start, for a share that the app was closed in. */
export function forgetSharedFiles(): void {
  const folder = new Directory(Paths.cache, 'sharing')
  if (folder.exists) folder.delete()
}

export async function shareFile({
  name,
  mimeType,
  uti,
  bytes,
}: SharedFile): Promise<void> {
  try {
    const file = new File(Paths.cache, 'sharing', name)
    file.create({ intermediates: true, overwrite: true })
    file.write(new Uint8Array(bytes))
    await Sharing.shareAsync(file.uri, { mimeType, UTI: uti })
  } finally {
    forgetSharedFiles()
  }
}
