import { WRONG_VEHICLE } from '@film-crew/domain/fleet/history-contract'
import { noSuch } from '@film-crew/domain/refusal'
import type { TripEntry } from '@film-crew/domain/fleet/history'
import type { OpPayload } from '@film-crew/domain/ops'

import type { Scope, UserScope } from '#/lib/company.ts'
import {
  amendHistoryEntry,
  cancellationBy,
  lockEntry,
} from './history-service.ts'
import { lockReading, voidReading } from './reading-service.ts'
import {
  deleteTrip,
  endTrip,
  selectTripAfter,
  selectTripBegunBy,
} from './trip-store.ts'

type StoredTrip = TripEntry & { vehicleId: string }

export async function lockTrip(
  scope: Scope,
  { id }: { id: string },
): Promise<StoredTrip> {
  const found = await lockEntry(scope, id)
  if (found?.kind !== 'trip') throw noSuch('Trip')
  return found
}

/** A late trip with no return had been ended where the undone one began. It now runs on to the next. */
async function extendTripBefore(
  scope: Scope,
  vehicleId: string,
  at: Date,
): Promise<void> {
  const { db } = scope
  const before = await selectTripBegunBy(db, vehicleId, at)
  if (!before?.endsAt || before.returnedBy) return
  const endsAt =
    (await selectTripAfter(db, vehicleId, before.takenAt))?.takenAt ?? null
  await endTrip(db, before.id, { endsAt, returnedBy: null })
  await amendHistoryEntry(scope, before.id, {
    overtakenAt: endsAt?.toISOString() ?? null,
  })
}

/** The trip and its readings no longer count. Its history entry stays, marked. */
export async function undoTrip(
  scope: UserScope,
  { reason }: { reason: string },
  { id, vehicleId, at, start, end, undone }: StoredTrip,
): Promise<void> {
  if (undone) return
  for (const reading of [start, end])
    if (reading)
      await voidReading(scope, await lockReading(scope, reading), reason)
  await deleteTrip(scope.db, id)
  await extendTripBefore(scope, vehicleId, new Date(at))
  await amendHistoryEntry(scope, id, { undone: cancellationBy(scope, reason) })
}

export async function voidMileage(
  scope: UserScope,
  entry: OpPayload<'mileage.void'>,
): Promise<void> {
  const stored = await lockReading(scope, entry)
  const { shownIn, vehicleId } = stored
  const isTake = shownIn?.kind === 'trip' && shownIn.start?.id === entry.id
  if (isTake && entry.reason === WRONG_VEHICLE)
    await undoTrip(scope, entry, { ...shownIn, vehicleId })
  else await voidReading(scope, stored, entry.reason)
}
