import type { SharedFile } from './share-file.ts'

export function forgetSharedFiles(): void {
  // A download leaves nothing with the page.
}

export async function shareFile({
  name,
  mimeType,
  bytes,
}: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), 60_000)
}
