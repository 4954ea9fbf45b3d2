export type DecimalMark = '.' | ','

function tidy(typed: string): string {
  return typed
    .normalize('NFKC')
    .trim()
    .replace(/[\s'’]/g, ' ')
}

function withoutThousands(digits: string): string | null {
  return /^(\d{1,15}|[1-9]\d{0,2}([., ])\d{3}(\2\d{3}){0,3})$/.test(digits)
    ? digits.replace(/\D/g, '')
    : null
}

/** Reads `154754`, `154.754`, `154,754` or `154 754`. A fraction is null, never rounded. */
export function readTypedWhole(typed: string): number | null {
  const digits = withoutThousands(tidy(typed))
  return digits === null ? null : Number(digits)
}

/** Whether the one mark in `1.234` could part either decimals or thousands. */
export function isAmbiguousNumber(typed: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(tidy(typed))
}

/**
 * Reads `4,5`, `4.5`, `4.`, `1.234,5` or `1 234.5`. In an ambiguous number the mark parts decimals,
 * as it does on a phone's decimal pad, unless the other mark is known to.
 */
export function readTypedDecimal(
  typed: string,
  decimalMark?: DecimalMark,
): number | null {
  const text = tidy(typed)
  if (isAmbiguousNumber(text) && decimalMark && !text.includes(decimalMark))
    return readTypedWhole(text)
  const [, whole = '', mark, fraction] =
    /^([\d., ]{0,19})([.,])(\d{0,17})$/.exec(text) ?? []
  if (!mark || whole.includes(mark)) return readTypedWhole(text)
  const digits = withoutThousands(whole || (fraction ? '0' : ''))
  return digits === null ? null : Number(`${digits}.${fraction}`)
}
