import type { HistoryQuery } from '@film-crew/domain/fleet/fleet-contract'
import type { ReadReply } from '@film-crew/domain/reads'

import { listOpenFaults } from '#/features/faults/fault-service.ts'
import { listPhotoIds } from '#/features/photos/photo-service.ts'
import { companyDate } from '#/lib/company.ts'
import type { Scope } from '#/lib/company.ts'
import { readHistoryPage } from './history-service.ts'
import { readVehicle } from './vehicle-service.ts'

export async function readVehicleRecord(
  scope: Scope,
  query: HistoryQuery,
): Promise<ReadReply<'vehicle'>> {
  const vehicle = await readVehicle(scope, query.id)
  const owner = { type: 'vehicle', id: vehicle.id } as const
  const [page, photoIds, openFaults] = await Promise.all([
    readHistoryPage(scope, query),
    listPhotoIds(scope, owner),
    vehicle.openFaultCount > 0 ? listOpenFaults(scope, owner) : [],
  ])
  return {
    vehicle: { ...vehicle, photoIds },
    documents: vehicle.documents,
    services: vehicle.services,
    openFaults,
    today: companyDate(scope),
    ...page,
  }
}
