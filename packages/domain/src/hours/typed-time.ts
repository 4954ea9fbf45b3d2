const TYPED_TIME =
  /^(\d{1,2}?)(?:\s*[:.,h'’ ]?\s*(\d\d))?\s*(?:h|([ap])\.?\s?(?:m\.?)?)?$/

/**
 * Reads `830`, `8:30`, `8.30`, `8h30`, `8:30 pm` or `8` as minutes since midnight.
 * Anything that would need a guess, such as `8.5`, is null.
 */
export function readTypedTime(typed: string): number | null {
  const match = TYPED_TIME.exec(
    typed.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase(),
  )
  if (!match) return null
  const hours = Number(match[1])
  const minutes = Number(match[2] ?? 0)
  const half = match[3]
  if (minutes > 59) return null
  if (half) {
    return hours >= 1 && hours <= 12
      ? ((hours % 12) + (half === 'p' ? 12 : 0)) * 60 + minutes
      : null
  }
  if (hours === 24 && minutes === 0) return 0
  return hours < 24 ? hours * 60 + minutes : null
}
