import { tzOffset } from '@date-fns/tz'
import fc from 'fast-check'
import { expect, test } from 'vitest'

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
