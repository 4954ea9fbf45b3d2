import type { LabelledType } from '@film-crew/domain/codes/label-codes'
import type { LabelRequest } from '@film-crew/domain/imports/import-contract'

export type LabelChoice = LabelledType | 'codes'

/** Null while no code is typed. A code may hold spaces and commas, so each has a line. */
export function labelRequestOf(
  choice: LabelChoice,
  typed: string,
): LabelRequest | null {
  if (choice !== 'codes') return { type: choice, codes: [] }
  const codes = typed
    .split(/[\r\n\t]+/)
    .map((code) => code.trim())
    .filter(Boolean)
  return codes.length > 0 ? { codes } : null
}

export function bytesOfParts(parts: string[]): ArrayBuffer {
  const texts = parts.map((part) => atob(part))
  const bytes = new Uint8Array(
    texts.reduce((sum, { length }) => sum + length, 0),
  )
  let at = 0
  for (const text of texts)
    for (let index = 0; index < text.length; index++)
      bytes[at++] = text.charCodeAt(index)
  return bytes.buffer
}
