import { useState } from 'react'

import {
  ODOMETER_JUMP_KM,
  kmField,
  formatKm,
} from '@film-crew/domain/fleet/odometer'
import { readTypedWhole } from '@film-crew/domain/typed-number'

import { askToConfirm } from '@/lib/prompts.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { entriesAbout, vehicleUseAfter } from '@/lib/fleet/vehicle-entries.ts'
import type { VehicleChoice } from '@/hooks/use-vehicle-choice.ts'

export interface Odometer {
  typed: string
  setTyped: (typed: string) => void
  changed: boolean
  km: number | undefined
  lastKm: number | undefined
  error: string | undefined
  isTooLow: boolean
  /** The reading to save, once any doubt about it is settled; null if there is none. */
  confirm: () => Promise<number | null>
}

/** A retried reading keeps its own time, so the latest one says nothing about it. */
export function useOdometer(
  { vehicle, vehicleId, plate, fleet }: VehicleChoice,
  retriedKm?: number,
): Odometer {
  const first = retriedKm?.toString() ?? ''
  const [typed, setTyped] = useState(first)
  const entries = entriesAbout(useQueueContents().entries, {
    id: vehicleId ?? '',
    plate: vehicle?.plate ?? plate,
  })
  const use = vehicleUseAfter(entries, vehicle, useSignedIn().stored.userId)
  const lastKm = retriedKm === undefined ? use.lastKm : undefined
  const parsed = kmField.safeParse(readTypedWhole(typed))
  const km = parsed.data
  const gain = km === undefined || lastKm === undefined ? 0 : km - lastKm
  // With no signal the last reading may since have been voided, so it only raises a question.
  const isTooLow = gain < 0 && fleet.live
  const last = `the last reading, ${formatKm(lastKm ?? 0)}`
  const error = !typed.trim()
    ? 'Enter the odometer reading'
    : isTooLow
      ? `Lower than ${last}`
      : parsed.error?.issues[0]?.message

  async function confirm(): Promise<number | null> {
    if (error || km === undefined) return null
    if (gain >= 0 && gain <= ODOMETER_JUMP_KM) return km
    const isRight = await askToConfirm({
      title: `Is ${formatKm(km)} right?`,
      message: `That is ${formatKm(Math.abs(gain))} ${gain < 0 ? 'less' : 'more'} than ${last}.`,
      label: 'Yes, it is right',
      cancelLabel: 'Correct it',
    })
    return isRight ? km : null
  }

  const changed = typed !== first
  return { typed, setTyped, changed, km, lastKm, error, isTooLow, confirm }
}
