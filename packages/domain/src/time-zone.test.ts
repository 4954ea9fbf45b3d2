import { tzOffset } from '@date-fns/tz'
import fc from 'fast-check'
import { expect, onTestFinished, test, vi } from 'vitest'

import { offsetInZone } from './time-zone.ts'

test('a zone’s offset agrees with a library’s, at midnight too', () => {
  const quarterHours = fc.integer({ min: 1_800_000, max: 2_200_000 })
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      quarterHours,
      fc.nat(59_999),
      (zone, quarters, ms) => {
        const epochMs = quarters * 900_000 + ms
        expect(offsetInZone(zone, epochMs)).toBe(
          tzOffset(zone, new Date(epochMs)) + 0,
        )
      },
    ),
    { seed: 20270106, numRuns: 2000 },
  )
})

test.each(['h11', 'h12', 'h24'] as const)(
  'an engine that writes %s hours, whatever it is asked, gives the same offsets',
  async (hourCycle) => {
    class StubbornFormat extends Intl.DateTimeFormat {
      constructor(locale: string, options: Intl.DateTimeFormatOptions) {
        super(locale, { ...options, hour12: undefined, hourCycle })
      }
    }
    vi.stubGlobal('Intl', { DateTimeFormat: StubbornFormat })
    onTestFinished(() => void vi.unstubAllGlobals())
    // Loaded anew, since it keeps its formatters.
    vi.resetModules()
    const engine = await import('./time-zone.ts')
    const offsets = Array.from({ length: 24 }, (_, hour) =>
      engine.offsetInZone('Europe/Madrid', Date.UTC(2027, 0, 6, hour, 30)),
    )
    expect(offsets).toEqual(Array(24).fill(60))
  },
)
