import { brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { companyDate } from '#/lib/company.ts'
import type { Scope } from '#/lib/company.ts'
import { selectVehicleRow, selectVehicles } from './vehicle-store.ts'
import type { VehicleRow } from './vehicle-store.ts'

export interface VehicleReference {
  vehicleId?: string | null
  plate?: string | null
}

export function listVehicles(scope: Scope): Promise<Vehicle[]> {
  return selectVehicles(scope.db, companyDate(scope))
}

export async function readVehicle(scope: Scope, id: string): Promise<Vehicle> {
  const [found] = await selectVehicles(scope.db, companyDate(scope), id)
  if (!found) throw noSuch('Vehicle')
  return found
}

export async function requireVehicle(
  { db }: Scope,
  { vehicleId, plate }: VehicleReference,
  { lock } = { lock: false },
): Promise<VehicleRow> {
  const key = vehicleId ? { id: vehicleId } : { plate: plate ?? '' }
  const found = await selectVehicleRow(db, key, { lock })
  if (found) return found
  throw vehicleId
    ? noSuch('Vehicle')
    : brokenRule(
        'unknown_plate',
        `No vehicle has the plate “${plate}”. Pick the vehicle.`,
      )
}

/** Call it before judging any change to a vehicle: its other changes then wait their turn. */
export function lockVehicle(
  scope: Scope,
  reference: VehicleReference,
): Promise<VehicleRow> {
  return requireVehicle(scope, reference, { lock: true })
}

/** With a time, a vehicle that was retired only later passes. */
export function refuseIfRetired(row: VehicleRow, at?: Date): void {
  if (row.retiredAt && (!at || row.retiredAt <= at))
    throw brokenRule('retired', `${row.plate} is retired`)
}

export function refuseIfNoOdometer({ plate, hasOdometer }: VehicleRow): void {
  if (!hasOdometer) throw brokenRule('no_odometer', `${plate} has no odometer`)
}
