import { z } from 'zod'

import { formatWhole } from '../text.ts'
import type { RecordKind } from '../corrections.ts'

const KM_RANGE = 'Must be whole kilometres, from 0 to 9,999,999'
export const kmField = z.int(KM_RANGE).min(0, KM_RANGE).max(9_999_999, KM_RANGE)

/** Earlier than any time that a phone can send. */
export const OPENING_READING_AT = new Date(0)

/** A form asks again about a reading this far above the last. */
export const ODOMETER_JUMP_KM = 2000

export function formatKm(km: number): string {
  return `${formatWhole(km)} km`
}

/** The first and last reading that stand on one odometer. Each replacement starts the next series. */
export interface OdometerSeries {
  series: number
  firstKm: number
  lastKm: number
  firstAt: Date
}

/** What to add to a reading of this series for the distance since the first odometer's zero. Takes them in order. */
export function carriedKm(
  all: readonly OdometerSeries[],
  series: number,
): number {
  return all.reduce((carried, one, index) => {
    const next = all[index + 1]
    return next && next.series <= series
      ? carried + one.lastKm - next.firstKm
      : carried
  }, 0)
}

export const READING_RECORD: RecordKind = {
  name: 'reading',
  groups: [
    {
      label: 'Reading',
      fields: ['km', 'isVoid'],
      format: ({ km, isVoid }: { km: number; isVoid: boolean }) =>
        isVoid ? 'Voided' : formatKm(km),
    },
  ],
}
