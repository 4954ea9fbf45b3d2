import { z } from 'zod'

import { formatWhole } from '../text.ts'

const KM_RANGE = 'Must be whole kilometres, from 0 to 9,999,999'
export const kmField = z.int(KM_RANGE).min(0, KM_RANGE).max(9_999_999, KM_RANGE)

/** Earlier than any time that a phone can send. */
export const OPENING_READING_AT = new Date(0)

/** A form asks again about a reading this far above the last. */
export const ODOMETER_JUMP_KM = 2000

export function formatKm(km: number): string {
  return `${formatWhole(km)} km`
}
