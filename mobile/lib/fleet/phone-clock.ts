import { MINUTE_MS, deviceOffsetAt } from '@film-crew/domain/hours/stamp'

/** The moment when this phone's clock reads `clock`, such as 09:00, on a date. */
export function momentOn(date: string, clock: string): Date {
  const wallMs = Date.parse(`${date}T${clock}:00Z`)
  // Twice, since the clocks may change between the guess and the moment.
  const guess = wallMs - deviceOffsetAt(wallMs) * MINUTE_MS
  return new Date(wallMs - deviceOffsetAt(guess) * MINUTE_MS)
}
