import { Directory, File, Paths } from 'expo-file-system'
import * as Sharing from 'expo-sharing'
import { Platform } from 'react-native'

export interface SharedFile {
  name: string
  mimeType: string
  /** The same, as iOS names types. */
  uti: string
  bytes: ArrayBuffer
}

/** Android hands over only a link, which an app such as a cloud drive reads after the sheet has closed. */
const ANDROID_GRACE_MS = 60_000
let forgetting: ReturnType<typeof setTimeout> | undefined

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
  clearTimeout(forgetting)
  try {
    const file = new File(Paths.cache, 'sharing', name)
    file.create({ intermediates: true, overwrite: true })
    file.write(new Uint8Array(bytes))
    await Sharing.shareAsync(file.uri, { mimeType, UTI: uti })
  } finally {
    if (Platform.OS === 'android')
      forgetting = setTimeout(forgetSharedFiles, ANDROID_GRACE_MS)
    else forgetSharedFiles()
  }
}
