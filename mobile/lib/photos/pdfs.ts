import { NAME_LIMIT } from '@film-crew/domain/fields'
import {
  PDF_TYPE,
  PHOTO_BYTE_LIMIT,
  isPdf,
} from '@film-crew/domain/photos/photo-contract'
import type { ApiClient } from '@film-crew/api-client'

import { newId } from '../new-id'
import { pickFile } from '../pick-file'
import { shareFile } from '../share-file'
import { savePhotoFile } from './photo-files'

export type PdfProblem = 'not_a_pdf' | 'pdf_too_large'

/** Holds the chosen PDF as a photo is held. Null if the user backed out. */
export async function pickAndHoldPdf(): Promise<
  { id: string; name: string } | { problem: PdfProblem } | null
> {
  const picked = await pickFile([PDF_TYPE])
  if (!picked) return null
  try {
    if (picked.size > PHOTO_BYTE_LIMIT) return { problem: 'pdf_too_large' }
    if (!isPdf(new Uint8Array(await picked.blob.arrayBuffer())))
      return { problem: 'not_a_pdf' }
    const id = newId()
    await savePhotoFile(id, picked.uri)
    return {
      id,
      name: shortened(picked.name.trim(), NAME_LIMIT / 2) || 'Document.pdf',
    }
  } finally {
    picked.release()
  }
}

const shortened = (text: string, length: number): string =>
  [...text].slice(0, length).join('')

/** A name that any file system takes, and that can only be opened as a PDF. */
export function pdfFileName(name: string): string {
  const stem = name
    .replace(/\.pdf$/i, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
  return `${shortened(stem, 60) || 'Document'}.pdf`
}

/** A phone offers its viewers and its ways to share; a browser downloads it. */
export async function openPdf(
  api: ApiClient,
  id: string,
  name: string,
): Promise<void> {
  const bytes = await api.download(`/photos/${id}`)
  await shareFile({
    name: pdfFileName(name),
    mimeType: PDF_TYPE,
    uti: 'com.adobe.pdf',
    bytes,
  })
}
