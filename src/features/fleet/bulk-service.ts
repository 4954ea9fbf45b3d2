import { labelStatements } from '#/features/codes/code-service.ts'
import type { BulkStatement } from '#/db/bulk-write.ts'
import type { Scope } from '#/lib/company.ts'
import { fleetRowStatements, selectWholeFleet } from './bulk-store.ts'
import type { FleetChange } from './bulk-store.ts'
import type { DocumentRow } from './document-store.ts'
import type { VehicleRow } from './vehicle-store.ts'

export type { DocumentRow, FleetChange, VehicleRow }

export interface StoredVehicle {
  vehicle: VehicleRow
  /** Removed ones too. */
  documents: DocumentRow[]
}

export async function listWholeFleet({ db }: Scope): Promise<StoredVehicle[]> {
  const { vehicles, documents } = await selectWholeFleet(db)
  const byId = new Map<string, StoredVehicle>(
    vehicles.map((vehicle) => [vehicle.id, { vehicle, documents: [] }]),
  )
  for (const one of documents) byId.get(one.vehicleId)?.documents.push(one)
  return [...byId.values()]
}

/** The changes with their labels, whose codes must be free. */
export function fleetStatements(changes: FleetChange[]): BulkStatement[] {
  return [
    ...fleetRowStatements(changes),
    ...labelStatements(
      'vehicle',
      changes.flatMap(({ added }) => added ?? []),
      changes.flatMap(({ changed }) => changed ?? []),
    ),
  ]
}
