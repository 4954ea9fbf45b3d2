import { nameField } from '../fields.ts'

export const LABELLED_TYPES = ['item', 'device', 'vehicle'] as const
export type LabelledType = (typeof LABELLED_TYPES)[number]

export const labelCodeField = nameField

/** A UPC-E is a UPC-A with a run of zeros left out, and its seventh digit says where. Browsers scan it in full. */
function expandUpcE(code: string): string {
  if (!/^0\d{7}$/.test(code)) return code
  const [digits, rule, check] = [
    code.slice(0, 6),
    code.charAt(6),
    code.charAt(7),
  ]
  if (rule > '4') return `${digits}0000${rule}${check}`
  if (rule < '3')
    return `${digits.slice(0, 3)}${rule}0000${digits.slice(3)}${check}`
  const cut = Number(rule) + 1
  return `${digits.slice(0, cut)}00000${digits.slice(cut)}${check}`
}

/** What the spellings of one code have in common: no case or outer spaces, and a retail barcode as its UPC-A. */
export function codeKey(code: string): string {
  const folded = code.trim().normalize().toLowerCase()
  return expandUpcE(folded).replace(/^0(?=\d{12}$)/, '')
}

/** The last part of a scanned URL's path, or null for any other code. */
export function urlTail(scanned: string): string | null {
  const [, path = ''] =
    /^[a-z][a-z\d+.-]*:\/\/[^/?#]*(\/[^?#]*)/i.exec(scanned.trim()) ?? []
  const tail = path.split('/').filter(Boolean).pop()
  if (!tail) return null
  try {
    return decodeURIComponent(tail).replaceAll('\0', '')
  } catch {
    return tail
  }
}

/** The labels that a scan means: exact ones if there are any, else the loose ones, else those that its URL ends in. */
export function labelsMeantBy<TLabel extends { code: string }>(
  scanned: string,
  labels: TLabel[],
): TLabel[] {
  for (const text of [scanned, urlTail(scanned)]) {
    if (text === null) continue
    const loose = labels.filter(({ code }) => codeKey(code) === codeKey(text))
    const exact = loose.filter(({ code }) => code === text)
    if (loose.length > 0) return exact.length > 0 ? exact : loose
  }
  return []
}
