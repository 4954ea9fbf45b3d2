import { foldText } from '@film-crew/domain/text'

/** Signs and letters that keyboards lack, and that folding leaves as they are. */
const TYPED_AS: Record<string, string> = {
  '×': 'x',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
}

/** Folded, and without punctuation. A decimal mark stays, since a 1.2 kW lamp is not a 12 kW one. */
function plain(text: string): string {
  return foldText(text.replace(/[´`ʼ]/g, ''))
    .replace(/[×øłđßæœ]/g, (sign) => TYPED_AS[sign] ?? sign)
    .replace(/(?<=\d)([.,])(?=\d)|\p{P}/gu, (_, mark) => (mark ? '.' : ''))
}

/**
 * A field as it is searched. The spaces that people leave out are gone: beside a number, and after a
 * single letter. Those between words stay, or "arm" would find "solar monitor".
 */
export function searchTextOf(field: string): string {
  return plain(field).replace(/ +(?=\d)|(?<=\d|\b[a-z]) +/g, '')
}

/** The longest comes first, since it is likely the rarest. */
export function searchWordsOf(query: string): string[] {
  return [...new Set(plain(query).split(' '))]
    .filter(Boolean)
    .sort((one, other) => other.length - one.length)
}
