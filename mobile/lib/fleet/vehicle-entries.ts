import { foldPlate } from '@film-crew/domain/fleet/plate'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import type { QueueEntry } from '../queue/queue-entry.ts'

/** The vehicle that a queued entry is about, by id or typed plate. Null for an entry about something else. */
function vehicleOf(
  entry: QueueEntry,
): { id?: string | null; plate?: string | null } | null {
  switch (entry.type) {
    case 'vehicle.save':
      return { id: entry.payload.id }
    case 'mileage.log':
    case 'vehicle.take':
    case 'vehicle.return':
      return { id: entry.payload.vehicleId, plate: entry.payload.plate }
    case 'fault.create':
      return entry.payload.targetType === 'vehicle'
        ? { id: entry.payload.targetId, plate: entry.payload.plate }
        : null
    case 'photo.add':
      return entry.payload.ownerType === 'vehicle'
        ? { id: entry.payload.ownerId }
        : null
    // These name only their own record, so they are queued with the plate as what they are about.
    case 'mileage.void':
    case 'document.remove':
    case 'booking.cancel':
      return { plate: entry.about }
    default:
      return 'vehicleId' in entry.payload
        ? { id: entry.payload.vehicleId }
        : null
  }
}

export function fleetEntries(entries: readonly QueueEntry[]): QueueEntry[] {
  return entries.filter((entry) => vehicleOf(entry) !== null)
}

export function entriesAbout(
  entries: readonly QueueEntry[],
  vehicle: { id: string; plate?: string },
): QueueEntry[] {
  return entries.filter((entry) => {
    const { id, plate } = vehicleOf(entry) ?? {}
    if (id) return id === vehicle.id
    return (
      Boolean(plate) &&
      foldPlate(plate ?? '') === foldPlate(vehicle.plate ?? '')
    )
  })
}

export type Keeper = 'me' | 'someone' | 'nobody' | 'unknown'

/** Who has the vehicle, once the user's own takes and returns have arrived. */
export function keeperAfter(
  entries: readonly QueueEntry[],
  vehicle: Pick<Vehicle, 'currentDriverId'> | undefined,
  userId: string,
): Keeper {
  const last = entries
    .filter(({ state }) => state !== 'failed' && state !== 'held')
    .filter(({ type }) => type === 'vehicle.take' || type === 'vehicle.return')
    .at(-1)
  if (last) return last.type === 'vehicle.take' ? 'me' : 'nobody'
  if (!vehicle) return 'unknown'
  if (!vehicle.currentDriverId) return 'nobody'
  return vehicle.currentDriverId === userId ? 'me' : 'someone'
}

/** The reading that a new one follows. Unknown with no reading yet, or while a wrong one is being voided. */
export function lastKmAfter(
  entries: readonly QueueEntry[],
  vehicle: Pick<Vehicle, 'odometerKm'> | undefined,
): number | undefined {
  let lastKm = vehicle?.odometerKm === 0 ? undefined : vehicle?.odometerKm
  for (const { type, state, payload } of entries) {
    if (state === 'failed' || state === 'held') continue
    if (type === 'mileage.void') lastKm = undefined
    if ('km' in payload) lastKm = payload.km
  }
  return lastKm
}
