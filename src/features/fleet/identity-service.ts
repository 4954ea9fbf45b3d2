import { randomUUID } from 'node:crypto'
import type { z } from 'zod'

import { localDateOf } from '@film-crew/domain/calendar'
import { OPENING_READING_AT } from '@film-crew/domain/fleet/odometer'
import {
  IDENTITY_LABELS,
  findImpossibleValues,
  foldVin,
  vehicleEntrySchema,
} from '@film-crew/domain/fleet/vehicle'
import { brokenRule, parseOrRefuse } from '@film-crew/domain/refusal'
import type { IdentityName } from '@film-crew/domain/fleet/vehicle'
import type { OpInput, OpPayload } from '@film-crew/domain/ops'

import { runStatements } from '#/db/bulk-write.ts'
import { assignLabelCodes } from '#/features/codes/code-service.ts'
import { companyDate } from '#/lib/company.ts'
import type { ActorScope, Scope, UserScope } from '#/lib/company.ts'
import { cancelBookingsAhead } from './booking-service.ts'
import { fleetRowStatements } from './bulk-store.ts'
import { addToHistory } from './history-service.ts'
import { lockVehicle, readVehicle } from './vehicle-service.ts'
import {
  selectVehicleRow,
  selectVins,
  updateVehicle,
  upsertVehicle,
} from './vehicle-store.ts'
import type { FleetChange } from './bulk-store.ts'
import type { VehicleRow } from './vehicle-store.ts'

function withBlanksAsNull<TDetails extends object>(
  details: TDetails,
): TDetails {
  return Object.fromEntries(
    Object.entries(details).map(([name, value]) => [
      name,
      value === '' ? null : value,
    ]),
  ) as TDetails
}

export function lockIdentity(
  { db }: Scope,
  { id }: { id: string },
): Promise<VehicleRow | undefined> {
  return selectVehicleRow(db, { id }, { lock: true })
}

/** The entry once its rules are checked. Entries and imports both pass through here. */
export function checkVehicleEntry(
  input: OpInput<'vehicle.save'>,
  stored: VehicleRow | undefined,
  today = localDateOf(new Date()),
): z.output<typeof vehicleEntrySchema> {
  const entry = withBlanksAsNull(
    parseOrRefuse(vehicleEntrySchema, {
      ...input,
      plate: input.plate ?? stored?.plate,
      model: input.model ?? stored?.model,
      type: input.type ?? stored?.type,
    }),
  )
  const [impossible] = Object.entries(
    findImpossibleValues(today, entry, stored),
  )
  if (!impossible) return entry
  const [name, problem] = impossible
  throw brokenRule(
    'impossible_value',
    `${IDENTITY_LABELS[name as IdentityName]}: ${problem}`,
  )
}

async function refuseTwinVin(
  { db }: Scope,
  id: string,
  vin: string,
): Promise<void> {
  const twin = (await selectVins(db)).find(
    (other) => other.id !== id && foldVin(other.vin ?? '') === foldVin(vin),
  )
  if (twin)
    throw brokenRule(
      'duplicate_vin',
      `${twin.plate} already has this VIN`,
      twin.id,
    )
}

/** A new vehicle's first reading. It has no date, so any entry that waits on a phone comes after it. */
export function openingReading(
  { now, user }: ActorScope,
  vehicleId: string,
  km: number,
): FleetChange {
  const entry = { id: randomUUID(), vehicleId, userId: user?.id ?? null }
  return {
    changed: { id: vehicleId, odometerKm: km },
    readings: [{ ...entry, entryId: entry.id, km, at: OPENING_READING_AT }],
    history: [
      {
        ...entry,
        at: now,
        details: { kind: 'reading', km, voided: null, opening: true },
      },
    ],
  }
}

/** Adds a vehicle or updates the one of that id. Call it in a transaction. */
export async function saveVehicle(
  scope: ActorScope,
  input: OpInput<'vehicle.save'>,
): Promise<void> {
  const { db } = scope
  const stored = await lockIdentity(scope, input)
  const { odometerKm, ...details } = checkVehicleEntry(
    input,
    stored,
    companyDate(scope),
  )
  const { id, plate, code, vin, hasOdometer = true } = details
  const twin = await selectVehicleRow(db, { plate }, { lock: false })
  if (twin && twin.id !== id) {
    throw brokenRule(
      'duplicate_plate',
      `${twin.plate} is already in the fleet${twin.retiredAt ? ', retired' : ''}`,
      twin.id,
    )
  }
  if (vin && vin !== stored?.vin) await refuseTwinVin(scope, id, vin)
  await upsertVehicle(db, details)
  if (code !== undefined && code !== (stored?.code ?? null)) {
    await assignLabelCodes(
      scope,
      { targetType: 'vehicle', targetId: id },
      { code },
    )
  }
  if (!stored && hasOdometer && typeof odometerKm === 'number')
    await runStatements(
      db,
      fleetRowStatements([openingReading(scope, id, odometerKm)]),
    )
}

export async function retireVehicle(
  scope: UserScope,
  { vehicleId, retired }: OpPayload<'vehicle.retire'>,
): Promise<void> {
  const { retiredAt } = await lockVehicle(scope, { vehicleId })
  if (retired === (retiredAt !== null)) return
  if (retired) {
    const { trip } = await readVehicle(scope, vehicleId)
    if (trip)
      throw brokenRule(
        'not_returned',
        `${trip.driverName} has not returned it yet`,
      )
    await cancelBookingsAhead(scope, vehicleId)
  }
  await updateVehicle(scope.db, vehicleId, {
    retiredAt: retired ? scope.now : null,
  })
  await addToHistory(scope, vehicleId, {
    kind: retired ? 'retired' : 'restored',
  })
}
