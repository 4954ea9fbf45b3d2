import { randomUUID } from 'node:crypto'

import { shiftMonths, formatDate } from '@film-crew/domain/calendar'
import { OPENING_READING_AT, formatKm } from '@film-crew/domain/fleet/odometer'
import { alreadySaved, brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { OpPayload } from '@film-crew/domain/ops'

import { companyDate, companyMidnight, happenedAt } from '#/lib/company.ts'
import type { ActorScope, Scope, UserScope } from '#/lib/company.ts'
import {
  amendHistoryEntry,
  addToHistory,
  cancellationBy,
} from './history-service.ts'
import { selectEntry } from './history-store.ts'
import {
  insertReading,
  selectOdometerAt,
  selectReading,
  selectReadingsAround,
  updateReading,
} from './reading-store.ts'
import { lockVehicle } from './vehicle-service.ts'
import type { ReadingRow } from './reading-store.ts'

const CHARTED_MONTHS = 12

/**
 * Readings wait in queues, so one must fit between its neighbours in time. The vehicle must be locked.
 * False when this very reading is already stored.
 */
export async function addReading(
  scope: UserScope,
  reading: Omit<ReadingRow, 'userId' | 'voidedAt'>,
): Promise<boolean> {
  const { db, user } = scope
  const { vehicleId, km } = reading
  const { stored, before, after } = await selectReadingsAround(db, reading)
  if (stored?.vehicleId === vehicleId && stored.km === km) return false
  if (stored) throw alreadySaved('reading')
  if (before && km < before.km) {
    throw brokenRule(
      'mileage_too_low',
      `${formatKm(km)} is lower than the last reading, ${formatKm(before.km)}`,
      before.id,
    )
  }
  if (after && km > after.km) {
    throw brokenRule(
      'mileage_too_high',
      `${formatKm(km)} is higher than a later reading, ${formatKm(after.km)} on ${formatDate(companyDate(scope, after.at))}`,
      after.id,
    )
  }
  await insertReading(db, { ...reading, userId: user.id })
  return true
}

export async function recordOpeningReading(
  scope: ActorScope,
  vehicleId: string,
  km: number,
): Promise<void> {
  const id = randomUUID()
  await insertReading(scope.db, {
    id,
    entryId: id,
    vehicleId,
    km,
    at: OPENING_READING_AT,
    userId: scope.user?.id ?? null,
  })
  await addToHistory(
    scope,
    vehicleId,
    { kind: 'reading', km, voided: null, opening: true },
    { id },
  )
}

export async function logMileage(
  scope: UserScope,
  entry: OpPayload<'mileage.log'>,
): Promise<void> {
  const { id, km } = entry
  const { id: vehicleId } = await lockVehicle(scope, entry)
  const at = happenedAt(scope, entry.at)
  const reading = { id, entryId: id, vehicleId, km, at }
  if (!(await addReading(scope, reading))) return
  await addToHistory(
    scope,
    vehicleId,
    { kind: 'reading', km, voided: null, opening: false },
    { id, at },
  )
}

export async function voidReading(
  scope: UserScope,
  { id, reason }: OpPayload<'mileage.void'>,
): Promise<void> {
  const { db, now } = scope
  const found = await selectReading(db, id)
  if (!found) throw noSuch('Reading')
  await lockVehicle(scope, found)
  const stored = await selectReading(db, id)
  if (!stored || stored.voidedAt) return
  await updateReading(db, stored, { voidedAt: now })

  const voided = cancellationBy(scope, reason)
  const shownIn = await selectEntry(db, stored.entryId)
  const ofTrip = { id, km: stored.km, voided }
  await amendHistoryEntry(
    scope,
    stored.entryId,
    shownIn?.kind !== 'trip'
      ? { voided }
      : shownIn.start.id === id
        ? { start: ofTrip }
        : { end: ofTrip },
  )
}

/** Distance counts in the month of the reading that shows it. */
export async function readDistancePerMonth(
  scope: Scope,
  vehicleId: string,
): Promise<{ month: string; km: number }[]> {
  const thisMonth = `${companyDate(scope).slice(0, 7)}-01`
  const firstDays = Array.from({ length: CHARTED_MONTHS + 1 }, (_, index) =>
    shiftMonths(thisMonth, index + 1 - CHARTED_MONTHS),
  )
  const odometer = await selectOdometerAt(
    scope.db,
    vehicleId,
    firstDays.map((date) => companyMidnight(scope, date)),
  )
  return firstDays.slice(0, -1).map((date, index) => ({
    month: date.slice(0, 7),
    km: (odometer[index + 1] ?? 0) - (odometer[index] ?? 0),
  }))
}
