import { agreeOn, pickFields } from '@film-crew/domain/corrections'
import { EVENT_RECORD } from '@film-crew/domain/fleet/events'
import { isEvent } from '@film-crew/domain/fleet/history'
import { OPENING_READING_AT } from '@film-crew/domain/fleet/odometer'
import { alreadySaved, brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { EventFacts } from '@film-crew/domain/fleet/events'
import type { EventEntry } from '@film-crew/domain/fleet/history'
import type { OpPayload } from '@film-crew/domain/ops'

import { claimPhotos } from '#/features/photos/photo-service.ts'
import { happenedAt } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { refreshNextServices } from './due-service.ts'
import {
  addToHistory,
  amendHistoryEntry,
  cancellationBy,
  lockEntry,
  revisionBy,
} from './history-service.ts'
import { replaceEntry, selectEntry } from './history-store.ts'
import { addReading, findReadingsAround } from './reading-service.ts'
import { deleteReading } from './reading-store.ts'
import { lockVehicle, refuseIfNoOdometer } from './vehicle-service.ts'
import type { VehicleRow } from './vehicle-store.ts'

type StoredEvent = EventEntry & { vehicleId: string }
type EventInput = OpPayload<'event.save'>

const DAY_MS = 24 * 3_600_000

export async function readEvent(
  { db }: Scope,
  id: string,
): Promise<EventEntry> {
  const found = await selectEntry(db, id)
  if (!found || !isEvent(found)) throw noSuch('Event')
  return found
}

/** Locks the vehicle even for a new event, so that two entries with one id take turns. */
export async function lockEventToSave(
  scope: Scope,
  entry: EventInput,
): Promise<StoredEvent | undefined> {
  const vehicle = await lockVehicle(scope, entry)
  const found = await selectEntry(scope.db, entry.id)
  if (!found) return undefined
  if (!isEvent(found) || found.vehicleId !== vehicle.id)
    throw alreadySaved('event')
  return found
}

export async function lockEvent(
  scope: Scope,
  { id }: { id: string },
): Promise<StoredEvent> {
  const found = await lockEntry(scope, id)
  if (!found || !isEvent(found)) throw noSuch('Event')
  return found
}

function factsOf(entry: EventInput, stored?: EventEntry): EventFacts {
  const {
    kind,
    text,
    km = stored?.km ?? null,
    garage = stored?.garage,
    costCents = stored?.costCents ?? null,
    nextDueOn = stored?.nextDueOn ?? null,
    nextDueKm = stored?.nextDueKm ?? null,
    photoIds = stored?.photoIds,
  } = entry
  return {
    kind,
    text,
    km,
    garage: garage ?? '',
    costCents,
    nextDueOn: kind === 'service' ? nextDueOn : null,
    nextDueKm: kind === 'service' ? nextDueKm : null,
    photoIds: photoIds ?? [],
    pdfNames: { ...stored?.pdfNames, ...entry.pdfNames },
  }
}

async function addEventReading(
  scope: UserScope,
  vehicle: VehicleRow,
  event: { id: string; km: number; at: Date },
): Promise<void> {
  refuseIfNoOdometer(vehicle)
  const reading = { ...event, entryId: event.id, vehicleId: vehicle.id }
  const { before } = await findReadingsAround(scope, reading)
  // A service from before the vehicle was added lies below its opening figure, and so is no reading.
  if (before && before.at <= OPENING_READING_AT && event.km < before.km) {
    const added = await selectEntry(scope.db, before.id)
    if (added && Date.parse(added.at) - event.at.getTime() > DAY_MS) return
  }
  await addReading(scope, reading)
}

/** A new id adds an event; a known one corrects it, and its history entry keeps what it was. */
export async function saveEvent(
  scope: UserScope,
  entry: EventInput,
  stored: StoredEvent | undefined,
): Promise<void> {
  if (stored?.removed)
    throw brokenRule('event_removed', 'This event was removed')
  const { id } = entry
  const vehicle = await lockVehicle(scope, entry)
  const vehicleId = vehicle.id
  const at = happenedAt(scope, entry.at)
  const asked = factsOf(entry, stored)
  const owner = { type: 'vehicle', id: vehicleId } as const
  const facts = {
    ...asked,
    ...(await claimPhotos(scope, owner, asked, 'attached')),
  }
  const changed = EVENT_RECORD.groups
    .flatMap(({ fields }) => fields)
    .filter(
      (field) =>
        !agreeOn([field], { ...stored }, { ...facts, at: at.toISOString() }),
    )
  if (changed.length === 0) return

  if (changed.includes('km') || changed.includes('at')) {
    if (stored) await deleteReading(scope.db, stored)
    if (facts.km !== null)
      await addEventReading(scope, vehicle, { id, km: facts.km, at })
  }
  const details = { ...facts, removed: null }
  if (stored) {
    const revisions = [
      ...(stored.revisions ?? []),
      revisionBy(scope, pickFields(changed, stored)),
    ]
    await replaceEntry(scope.db, { id, at, details: { ...details, revisions } })
  } else await addToHistory(scope, vehicleId, details, { id, at })
  await refreshNextServices(scope, vehicleId)
}

export async function removeEvent(
  scope: UserScope,
  { id }: OpPayload<'event.remove'>,
  stored: StoredEvent,
): Promise<void> {
  if (stored.removed) return
  await deleteReading(scope.db, stored)
  await amendHistoryEntry(scope, id, { removed: cancellationBy(scope) })
  await refreshNextServices(scope, stored.vehicleId)
}
