import { DAY_MINUTES, MINUTE_MS, stampAt } from '@film-crew/domain/hours/stamp'

const DAY_MS = DAY_MINUTES * MINUTE_MS

/** The instants at which a clock reads that time, earliest first: none when it skips the time, two when it goes back over it. */
export function stampsReading(
  offsetAt: (epochMs: number) => number,
  date: string,
  minutes: number,
): string[] {
  const wallMs = Date.parse(`${date}T00:00:00Z`) + minutes * MINUTE_MS
  return [...new Set([offsetAt(wallMs - DAY_MS), offsetAt(wallMs + DAY_MS)])]
    .filter((offset) => offsetAt(wallMs - offset * MINUTE_MS) === offset)
    .map((offset) => stampAt(wallMs - offset * MINUTE_MS, offset))
}
