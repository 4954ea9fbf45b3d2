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

/** Two records can't have codes that fold alike: no case or outer spaces, and an EAN-13 as its UPC-A. */
export function foldCode(code: string): string {
  return code
    .trim()
    .normalize()
    .toLowerCase()
    .replace(/^0(?=\d{12}$)/, '')
}

/** What a code is stored under. Several UPC-Es expand alike, so different codes can share a key. */
export function codeKey(code: string): string {
  return expandUpcE(foldCode(code))
}

/** Also true of a UPC-E and its UPC-A. */
export function isSameCode(one: string, other: string): boolean {
  return (
    codeKey(one) === foldCode(other) ||
    foldCode(one) === codeKey(other) ||
    foldCode(one) === foldCode(other)
  )
}
