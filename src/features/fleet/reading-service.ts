import { formatDate } from '@film-crew/domain/calendar'
import { isEvent } from '@film-crew/domain/fleet/history'
import { formatKm } from '@film-crew/domain/fleet/odometer'
import { alreadySaved, brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { HistoryEntry, Reading } from '@film-crew/domain/fleet/history'
import type { OpPayload } from '@film-crew/domain/ops'

import { companyDate, happenedAt } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { refreshNextServices } from './due-service.ts'
import {
  amendHistoryEntry,
  addToHistory,
  cancellationBy,
  revisionBy,
} from './history-service.ts'
import { selectEntry } from './history-store.ts'
import {
  insertReading,
  selectReading,
  selectReadingsAround,
  updateReading,
} from './reading-store.ts'
import {
  lockVehicle,
  refuseIfNoOdometer,
  refuseIfRetired,
} from './vehicle-service.ts'
import type { ReadingRow, ReadingsAround } from './reading-store.ts'

/** A new reading follows all that are stored for its instant. */
const LAST_OF_INSTANT = { series: 2 ** 31 - 1, km: 0 }

type NewReading = Omit<ReadingRow, 'userId' | 'voidedAt' | 'series'>

export function findReadingsAround(
  { db }: Scope,
  reading: Pick<NewReading, 'id' | 'vehicleId' | 'at'>,
): Promise<ReadingsAround> {
  return selectReadingsAround(db, { ...reading, ...LAST_OF_INSTANT })
}

/** Readings wait in queues, so one must fit between its neighbours in time on the same odometer. */
function refuseUnlessItFits(
  scope: Scope,
  { km, series }: Pick<ReadingRow, 'km' | 'series'>,
  { before, after }: ReadingsAround,
): void {
  if (before?.series === series && km < before.km) {
    throw brokenRule(
      'mileage_too_low',
      `${formatKm(km)} is lower than the last reading, ${formatKm(before.km)}`,
      before.id,
    )
  }
  if (!after) return
  const later = (): string =>
    `${formatKm(after.km)} on ${formatDate(companyDate(scope, after.at))}`
  if (after.series < series)
    throw brokenRule(
      'old_odometer_read_later',
      `The old odometer has a later reading, ${later()}`,
      after.id,
    )
  if (after.series === series && km > after.km)
    throw brokenRule(
      'mileage_too_high',
      `${formatKm(km)} is higher than a later reading, ${later()}`,
      after.id,
    )
}

/** The vehicle must be locked. False when this very reading is already stored. */
export async function addReading(
  scope: UserScope,
  reading: NewReading,
  { newOdometer = false } = {},
): Promise<boolean> {
  const { vehicleId, km } = reading
  const around = await findReadingsAround(scope, reading)
  const { stored, before, after } = around
  if (stored?.vehicleId === vehicleId && stored.km === km) return false
  if (stored) throw alreadySaved('reading')
  const series = before
    ? before.series + Number(newOdometer)
    : (after?.series ?? 0)
  refuseUnlessItFits(scope, { km, series }, around)
  await insertReading(scope.db, { ...reading, series, userId: scope.user.id })
  if ([before, after].some((near) => near && near.series !== series))
    await refreshNextServices(scope, vehicleId)
  return true
}

export async function logMileage(
  scope: UserScope,
  entry: OpPayload<'mileage.log'>,
): Promise<void> {
  const { id, km } = entry
  const vehicle = await lockVehicle(scope, entry)
  const at = happenedAt(scope, entry.at)
  refuseIfRetired(vehicle, at)
  refuseIfNoOdometer(vehicle)
  const newOdometer = entry.newOdometer || undefined
  const reading = { id, entryId: id, vehicleId: vehicle.id, km, at }
  if (!(await addReading(scope, reading, { newOdometer }))) return
  await addToHistory(
    scope,
    vehicle.id,
    { kind: 'reading', km, voided: null, opening: false, newOdometer },
    { id, at },
  )
}

export interface LockedReading extends ReadingRow {
  isVoid: boolean
  shownIn: HistoryEntry | undefined
}

/** A reading changes under its vehicle's lock. */
export async function lockReading(
  scope: Scope,
  { id }: { id: string },
): Promise<LockedReading> {
  const found = await selectReading(scope.db, id)
  if (found) await lockVehicle(scope, found)
  const stored = found && (await selectReading(scope.db, id))
  if (!stored) throw noSuch('Reading')
  const shownIn = await selectEntry(scope.db, stored.entryId)
  if (shownIn && isEvent(shownIn))
    throw brokenRule(
      'reading_of_event',
      'This reading is corrected or removed with its event',
    )
  return { ...stored, isVoid: stored.voidedAt !== null, shownIn }
}

/** Changes the reading, and the entry that shows it: its own, or its trip's. */
async function changeReading(
  scope: Scope,
  stored: LockedReading,
  change: (shown: Omit<Reading, 'id'>) => Omit<Reading, 'id'>,
): Promise<void> {
  const { id, entryId, vehicleId, shownIn } = stored
  const trip = shownIn?.kind === 'trip' ? shownIn : undefined
  const side = trip?.start?.id === id ? 'start' : 'end'
  const { km, voided, revisions } = (trip?.[side] ?? shownIn) as Reading
  const changed = change({ km, voided, revisions })
  await updateReading(scope.db, stored, {
    km: changed.km,
    voidedAt: changed.voided && scope.now,
  })
  await amendHistoryEntry(
    scope,
    entryId,
    trip ? { [side]: { id, ...changed } } : changed,
  )
  await refreshNextServices(scope, vehicleId)
}

export async function voidReading(
  scope: UserScope,
  stored: LockedReading,
  reason: string,
): Promise<void> {
  if (stored.isVoid) return
  await changeReading(scope, stored, (shown) => ({
    ...shown,
    voided: cancellationBy(scope, reason),
  }))
}

/** A voided reading stands again with its right figure. */
export async function correctReading(
  scope: UserScope,
  { km }: OpPayload<'mileage.correct'>,
  stored: LockedReading,
): Promise<void> {
  const { shownIn, series, isVoid } = stored
  if (shownIn?.kind === 'trip' && shownIn.undone)
    throw brokenRule('trip_undone', 'This trip was undone')
  if (km === stored.km && !isVoid) return
  refuseUnlessItFits(
    scope,
    { km, series },
    await selectReadingsAround(scope.db, stored),
  )
  await changeReading(scope, stored, ({ revisions = [] }) => ({
    km,
    voided: null,
    revisions: [...revisions, revisionBy(scope, { km: stored.km, isVoid })],
  }))
}
