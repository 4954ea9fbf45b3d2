import { readStoredEntry } from './queue-entry.ts'

type Stored = [key: string, text: string]

const idOf = (text: string): string => readStoredEntry(text)?.opId ?? text

/**
 * What to write, so that a disk also holds entries that were found on another. They come after its own, and never
 * replace one. Moving an entry twice, as after a kill halfway, adds it once.
 */
export function placeMovedEntries(
  found: readonly Stored[],
  present: readonly Stored[],
): Stored[] {
  const keys = new Set(present.map(([key]) => key))
  const ids = new Set(present.map(([, text]) => idOf(text)))
  const lastOrder = Math.max(
    0,
    ...present.map(([, text]) => readStoredEntry(text)?.order ?? 0),
  )
  return found
    .filter(([, text]) => !ids.has(idOf(text)))
    .map(([key, text]) => {
      const entry = readStoredEntry(text)
      const freeKey = keys.has(key) ? `${key}+${entry?.opId ?? lastOrder}` : key
      if (!entry) return [freeKey, text]
      const { order, replacedOrder } = entry
      const later = {
        order: order + lastOrder,
        replacedOrder: replacedOrder && replacedOrder + lastOrder,
      }
      return [freeKey, JSON.stringify({ ...entry, ...later })]
    })
}
