import { isSameCode } from '../codes/label-codes.ts'

const CODE_39 = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%'
const LONGEST_PADDED_NUMBER = 20
const NAMES_A_CODE = /tag|code|asset|item|serial|label|^(id|sn)$/i

function decodeUrlPart(part: string): string {
  try {
    return decodeURIComponent(part).replaceAll('\0', '')
  } catch {
    return part
  }
}

/** The last part of a scanned URL's path, then the values of its query that could be a code. */
export function codesInUrl(scanned: string): string[] {
  const [, path = '', query = ''] =
    /^[a-z][a-z\d+.-]*:\/\/[^/?#]*([^?#]*)\??([^#]*)/i.exec(scanned.trim()) ??
    []
  const values = query.split('&').flatMap((pair) => {
    const [, name = '', value = ''] = /^([^=]*)=(.*)$/.exec(pair) ?? []
    // A bare number under any other name is a page or a version.
    return NAMES_A_CODE.test(name) || /\D/.test(value)
      ? value.replaceAll('+', ' ')
      : []
  })
  return [path.split('/').filter(Boolean).pop() ?? '', ...values]
    .filter(Boolean)
    .map(decodeUrlPart)
}

/** The same number with any count of leading zeros. */
function paddings(scanned: string): string[] {
  const [, number] = /^0*(\d+)$/.exec(scanned.trim()) ?? []
  if (!number) return []
  return Array.from(
    { length: LONGEST_PADDED_NUMBER - number.length + 1 },
    (_, zeros) => '0'.repeat(zeros) + number,
  )
}

/** Decoders pass on what labels seldom print: Codabar's start and stop letters, and Code 39's check character. */
function withoutControlCharacters(
  scanned: string,
  symbology = 'code39',
): string[] {
  if (symbology === 'codabar')
    return /^[A-D].+[A-D]$/i.test(scanned) ? [scanned.slice(1, -1)] : []
  const values = [...scanned].map((character) => CODE_39.indexOf(character))
  if (symbology !== 'code39' || values.includes(-1)) return []
  const check = values.pop()
  const sum = values.reduce((total, value) => total + value, 0)
  return sum % CODE_39.length === check ? [scanned.slice(0, -1)] : []
}

/** What a scan may stand for, the surest first. The codes of one step count alike. */
export function readingsOf(scanned: string, symbology?: string): string[][] {
  return [
    [scanned],
    ...codesInUrl(scanned).map((code) => [code]),
    paddings(scanned),
    withoutControlCharacters(scanned, symbology),
  ]
}

/** The labels of the first step that finds any: its exact ones if there are any, else its loose ones. */
export function labelsMeantBy<TLabel extends { code: string }>(
  readings: string[][],
  labels: TLabel[],
): TLabel[] {
  for (const codes of readings) {
    const exact = labels.filter(({ code }) => codes.includes(code))
    if (exact.length > 0) return exact
    // A padded number only looks like a retail barcode.
    const [only = '', another] = codes
    const loose = labels.filter(
      ({ code }) => !another && isSameCode(code, only),
    )
    if (loose.length > 0) return loose
  }
  return []
}
