/** The form in which names are compared: no case, accents or stray spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`
}

/** `1250` or `154 754`. A comma or a point would read as a decimal mark in some countries. */
export function formatWhole(whole: number): string {
  return whole
    .toLocaleString('en')
    .replaceAll(',', whole < 10_000 ? '' : '\u00a0')
}

const EXCERPT_LENGTH = 90

/** The start of a long text, for a row or a banner. */
export function excerptOf(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')]
  const start = characters.slice(0, EXCERPT_LENGTH).join('')
  return characters.length > EXCERPT_LENGTH ? `${start.trimEnd()}…` : start
}
