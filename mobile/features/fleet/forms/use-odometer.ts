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

/** True unless it is lower than the last reading or far above it, and the user would rather correct it. */
export async function confirmReading(
  km: number,
  lastKm = km,
): Promise<boolean> {
  const gain = km - lastKm
  if (gain >= 0 && gain <= ODOMETER_JUMP_KM) return true
  return askToConfirm({
    title: `Is ${formatKm(km)} right?`,
    message: `That is ${formatKm(Math.abs(gain))} ${gain < 0 ? 'less' : 'more'} than the last reading, ${formatKm(lastKm)}.`,
    label: 'Yes, it is right',
    cancelLabel: 'Correct it',
  })
}

/** The latest reading, with the user's waiting entries. */
export function useLastKm({
  vehicle,
  vehicleId,
  plate,
}: VehicleChoice): number | undefined {
  const entries = entriesAbout(useQueueContents().entries, {
    id: vehicleId ?? '',
    plate: vehicle?.plate ?? plate,
  })
  return vehicleUseAfter(entries, vehicle, useSignedIn().stored.userId).lastKm
}

/** With no `lastKm`, any reading passes. `isLive` says that the server has just confirmed that one. */
export function useOdometer(
  lastKm: number | undefined,
  isLive: boolean,
  firstKm?: number | null,
): Odometer {
  const first = firstKm?.toString() ?? ''
  const [typed, setTyped] = useState(first)
  const parsed = kmField.safeParse(readTypedWhole(typed))
  const km = parsed.data
  const gain = km === undefined || lastKm === undefined ? 0 : km - lastKm
  // With no signal the last reading may since have been voided, so it only raises a question.
  const isTooLow = gain < 0 && isLive
  const last = `the last reading, ${formatKm(lastKm ?? 0)}`
  const error = !typed.trim()
    ? 'Enter the odometer reading'
    : isTooLow
      ? `Lower than ${last}`
      : parsed.error?.issues[0]?.message

  async function confirm(): Promise<number | null> {
    if (error || km === undefined) return null
    return (await confirmReading(km, lastKm)) ? km : null
  }

  const changed = typed !== first
  return { typed, setTyped, changed, km, lastKm, error, isTooLow, confirm }
}
