import { byLatestExpiry, stateOn } from '@film-crew/domain/fleet/documents'
import { isEvent, readingsOf } from '@film-crew/domain/fleet/history'
import { foldPlate } from '@film-crew/domain/codes/plate'
import type { VehicleDocument } from '@film-crew/domain/fleet/documents'
import type {
  Cancellation,
  HistoryEntry,
  Reading,
} from '@film-crew/domain/fleet/history'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'
import type { OpPayload, OpType } from '@film-crew/domain/ops'

import { applyEntries } from '../queue/apply-entries.ts'
import type {
  EntryEffect,
  EntryEffects,
  Shown,
} from '../queue/apply-entries.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'

/** The vehicle that a queued entry is about, by id or typed plate. Null for an entry about something else. */
function vehicleOf(
  entry: QueueEntry,
): { id?: string | null; plate?: string | null } | null {
  switch (entry.type) {
    case 'vehicle.save':
      return { id: entry.payload.id }
    case 'event.save':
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
    case 'mileage.correct':
    case 'trip.undo':
    case 'event.remove':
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

export type Driver = 'me' | 'someone' | 'nobody' | 'unknown'

export interface VehicleUse {
  driver: Driver
  /** The reading that a new one follows. Unknown with no reading yet, or while a wrong one is being mended. */
  lastKm: number | undefined
}

// Entries name a vehicle by id or by plate, so they are picked out first and all count as one id's.
const ONE_VEHICLE = 'vehicle'
type UseRecord = VehicleUse & { id: string; tripId?: string }

function changeUse<TType extends OpType>(
  changes: (payload: OpPayload<TType>) => Partial<VehicleUse>,
): EntryEffect<UseRecord, TType> {
  return {
    idOf: () => ONE_VEHICLE,
    apply: (use, entry) => use && { ...use, ...changes(entry.payload) },
  }
}

const FORGET_READING = {
  idOf: () => ONE_VEHICLE,
  apply: (use?: UseRecord) => use && { ...use, lastKm: undefined },
}

const USE_EFFECTS: EntryEffects<UseRecord> = {
  'vehicle.take': changeUse(({ km }) => ({
    driver: 'me',
    lastKm: km ?? undefined,
  })),
  'vehicle.return': changeUse(({ km }) => ({
    driver: 'nobody',
    lastKm: km ?? undefined,
  })),
  'mileage.log': changeUse(({ km }) => ({ lastKm: km })),
  'mileage.void': FORGET_READING,
  'mileage.correct': FORGET_READING,
  'event.remove': FORGET_READING,
  'event.save': {
    idOf: () => ONE_VEHICLE,
    apply: (use, { payload: { base, km } }) => {
      // One from the past is lower than the last reading, and leaves it be.
      const highest = Math.max(km ?? 0, use?.lastKm ?? 0) || undefined
      return use && { ...use, lastKm: base ? undefined : highest }
    },
  },
  'trip.undo': {
    idOf: () => ONE_VEHICLE,
    apply: (use, { payload }) =>
      use && {
        ...use,
        lastKm: undefined,
        driver: payload.id === use.tripId ? 'nobody' : use.driver,
      },
  },
}

function driverOf(driverId: string | null | undefined, userId: string): Driver {
  if (driverId === undefined) return 'unknown'
  if (driverId === null) return 'nobody'
  return driverId === userId ? 'me' : 'someone'
}

/** Takes the entries about one vehicle. */
export function vehicleUseAfter(
  entries: readonly QueueEntry[],
  vehicle:
    | (Pick<Vehicle, 'currentDriverId' | 'odometerKm'> & Partial<Vehicle>)
    | undefined,
  userId: string,
): VehicleUse {
  const stored = {
    id: ONE_VEHICLE,
    tripId: vehicle?.trip?.id,
    driver: driverOf(vehicle?.currentDriverId, userId),
    lastKm: vehicle?.odometerKm || undefined,
  }
  return applyEntries([stored], entries, USE_EFFECTS)[0] ?? stored
}

export function identityAfter(
  entries: readonly QueueEntry[],
  vehicle: Vehicle,
): Vehicle {
  const [shown = vehicle] = applyEntries([vehicle], entries, {
    'vehicle.save': {
      idOf: ({ id }) => id,
      apply: (before, { payload }) =>
        before && ({ ...before, ...payload } as Vehicle),
    },
  })
  return shown
}

/** Latest expiry first. */
export function documentsAfter(
  entries: readonly QueueEntry[],
  documents: readonly VehicleDocument[],
  today: string,
): Shown<VehicleDocument>[] {
  return applyEntries(documents, entries, {
    'document.save': {
      idOf: ({ id }) => id,
      apply: (before, { payload }) => {
        const { expiresOn = before?.expiresOn ?? null } = payload
        return {
          ...payload,
          expiresOn,
          title: payload.title ?? '',
          number: payload.number ?? before?.number ?? '',
          issuer: payload.issuer ?? before?.issuer ?? '',
          photoIds: payload.photoIds ?? before?.photoIds ?? [],
          pdfNames: { ...before?.pdfNames, ...payload.pdfNames },
          state: stateOn(today, expiresOn),
        }
      },
    },
    'document.remove': { idOf: ({ id }) => id, apply: () => undefined },
  }).sort(byLatestExpiry)
}

const idOf = ({ id }: { id: string }): string => id

/** Waiting corrections show on the entries that they correct. New entries are listed apart, until they have a place. */
export function historyAfter(
  entries: readonly QueueEntry[],
  history: readonly HistoryEntry[],
): Shown<HistoryEntry>[] {
  const takenBack = ({ createdAt }: QueueEntry, reason = ''): Cancellation => ({
    userName: 'you',
    at: createdAt,
    reason,
  })
  return applyEntries(history, entries, {
    'event.save': {
      idOf,
      apply: (before, { payload }) =>
        before && ({ ...before, ...payload } as HistoryEntry),
    },
    'event.remove': {
      idOf,
      apply: (before, entry) =>
        before && isEvent(before)
          ? { ...before, removed: takenBack(entry) }
          : before,
    },
    'trip.undo': {
      idOf,
      apply: (before, entry) =>
        before?.kind === 'trip'
          ? { ...before, undone: takenBack(entry, entry.payload.reason) }
          : before,
    },
    'mileage.correct': {
      idOf: ({ id }) =>
        history.find((one) =>
          readingsOf(one).some((reading) => reading.id === id),
        )?.id,
      apply: (before, { payload: { id, km } }) => {
        const corrected = <TReading extends Reading | null>(
          reading: TReading,
        ): TReading =>
          reading?.id === id ? { ...reading, km, voided: null } : reading
        if (before?.kind === 'reading') return corrected(before)
        return before?.kind === 'trip'
          ? {
              ...before,
              start: corrected(before.start),
              end: corrected(before.end),
            }
          : before
      },
    },
  })
}
