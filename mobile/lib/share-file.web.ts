import { isOnAppleHomeScreen } from './install/home-screen.ts'
import { askToConfirm } from './prompts.ts'
import type { SharedFile } from './share-file.ts'

export function forgetSharedFiles(): void {
  // A download leaves nothing with the page.
}

function download(file: File): void {
  const href = URL.createObjectURL(file)
  Object.assign(document.createElement('a'), {
    href,
    download: file.name,
  }).click()
  setTimeout(() => URL.revokeObjectURL(href), 60_000)
}

async function openShareSheet(file: File): Promise<void> {
  try {
    await navigator.share({ files: [file] })
  } catch (error) {
    const { name } = error as Error
    // The user closed the sheet.
    if (name === 'AbortError') return
    if (name !== 'NotAllowedError') throw error
    // The sheet opens only just after a tap, and the file took longer than that.
    const question = { title: `${file.name} is ready`, label: 'Save or share' }
    if (await askToConfirm(question)) await openShareSheet(file)
  }
}

export async function shareFile({
  name,
  mimeType,
  bytes,
}: SharedFile): Promise<void> {
  const file = new File([bytes], name, { type: mimeType })
  // There a download does nothing, or opens with no way back. Plain http has no share sheet.
  if (isOnAppleHomeScreen && 'share' in navigator) await openShareSheet(file)
  else download(file)
}
