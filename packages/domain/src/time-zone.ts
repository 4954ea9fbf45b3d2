// UTC offsets, in minutes. Phones can't use @date-fns/tz, which needs an Intl that their engine lacks.

const MINUTE_MS = 60_000
const formats = new Map<string, Intl.DateTimeFormat>()

/** An iPhone's 12-hour setting can override `hour12`, and some engines call midnight 24. */
function hourOfDay(hour: number, text: string): number {
  const period = /([ap])\.?\s?m/i.exec(text)?.[1]
  if (!period) return hour % 24
  return (hour % 12) + (period.toLowerCase() === 'p' ? 12 : 0)
}

export function offsetInZone(timeZone: string, epochMs: number): number {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      ...{ year: 'numeric', month: 'numeric', day: 'numeric' },
      ...{ hour: 'numeric', minute: 'numeric' },
    })
  formats.set(timeZone, format)
  const text = format.format(epochMs)
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] =
    text.match(/\d+/g)?.map(Number) ?? []
  const wallMs = Date.UTC(year, month - 1, day, hourOfDay(hour, text), minute)
  return wallMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS)
}

let offsetOnDevice = (moment: Date): number => 0 - moment.getTimezoneOffset()

export function deviceOffsetOf(moment: Date): number {
  return offsetOnDevice(moment)
}

/** For an engine whose Date keeps the zone that it started in. */
export function setDeviceOffsets(offsetOf: (moment: Date) => number): void {
  offsetOnDevice = offsetOf
}

/** What a clock at that offset reads: `2027-03-31T08:00`. */
export function wallClockAt(epochMs: number, offsetMinutes: number): string {
  return new Date(epochMs + offsetMinutes * MINUTE_MS)
    .toISOString()
    .slice(0, 16)
}
