import { foldPlate } from '@film-crew/domain/codes/plate'
import { TOPIC_OF } from '@film-crew/domain/fleet/history'

import { bulkInsert, bulkUpdate } from '#/db/bulk-write.ts'
import {
  odometerReading,
  vehicle,
  vehicleDocument,
  historyEntry,
} from '#/db/schema/fleet.ts'
import type { BulkStatement, Changes } from '#/db/bulk-write.ts'
import type { Db } from '#/db/database.ts'
import type { DocumentRow } from './document-store.ts'
import type { NewHistoryEntry } from './history-store.ts'
import type { VehicleRow } from './vehicle-store.ts'

/** Rows that a rule has worked out and not yet stored, so that an entry and an import can share the rule. */
export interface FleetChange {
  added?: Omit<typeof vehicle.$inferInsert, 'foldedPlate'>
  changed?: Changes<Omit<VehicleRow, 'plate' | 'foldedPlate'>>
  readings?: (typeof odometerReading.$inferInsert)[]
  documents?: DocumentRow[]
  history?: NewHistoryEntry[]
}

/** Retired vehicles and removed documents too. */
export async function selectWholeFleet(
  db: Db,
): Promise<{ vehicles: VehicleRow[]; documents: DocumentRow[] }> {
  return {
    vehicles: await db.select().from(vehicle),
    documents: await db.select().from(vehicleDocument),
  }
}

export function fleetRowStatements(changes: FleetChange[]): BulkStatement[] {
  const added = changes.flatMap((change) => change.added ?? [])
  const history = changes.flatMap((change) => change.history ?? [])
  return [
    ...bulkInsert(
      vehicle,
      added.map((one) => ({ ...one, foldedPlate: foldPlate(one.plate) })),
    ),
    ...bulkUpdate(
      vehicle,
      changes.flatMap(({ changed }) => changed ?? []),
    ),
    ...bulkInsert(
      odometerReading,
      changes.flatMap(({ readings }) => readings ?? []),
    ),
    ...bulkInsert(
      vehicleDocument,
      changes.flatMap(({ documents }) => documents ?? []),
    ),
    ...bulkInsert(
      historyEntry,
      history.map((entry) => ({
        ...entry,
        topic: TOPIC_OF[entry.details.kind],
      })),
    ),
  ]
}
