import { DAY_MINUTES, MINUTE_MS, stampAt } from '@film-crew/domain/hours/stamp'
import { offsetInZone } from '@film-crew/domain/time-zone'

// A call's times are on the company's clock, wherever the coordinator's phone is.

const DAY_MS = DAY_MINUTES * MINUTE_MS

export function stampIn(timeZone: string, epochMs: number): string {
  return stampAt(epochMs, offsetInZone(timeZone, epochMs))
}

/** None for a time that the clocks skip, two for one that comes twice; earliest first. */
export function stampsReading(
  timeZone: string,
  date: string,
  minutes: number,
): string[] {
  const wallMs = Date.parse(`${date}T00:00:00Z`) + minutes * MINUTE_MS
  const offsets = [wallMs - DAY_MS, wallMs + DAY_MS].map((ms) =>
    offsetInZone(timeZone, ms),
  )
  return [...new Set(offsets)]
    .filter(
      (offset) =>
        offsetInZone(timeZone, wallMs - offset * MINUTE_MS) === offset,
    )
    .map((offset) => stampAt(wallMs - offset * MINUTE_MS, offset))
}
