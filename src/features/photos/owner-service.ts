import { RefusalError } from '@film-crew/domain/refusal'
import type { Owner, OwnerType } from '@film-crew/domain/photos/photo-contract'

import { requireVehicle } from '#/features/fleet/vehicle-service.ts'
import { requireDevice } from '#/features/warehouse/device-service.ts'
import { requireItem } from '#/features/warehouse/gear-service.ts'
import type { UserScope } from '#/lib/company.ts'
import { requireOwnerPermission } from './photo-service.ts'

/** The record that a photo or fault is about, if it exists and the user may reach it. */
export async function requireOwner(
  scope: UserScope,
  type: OwnerType,
  id?: string | null,
  plate?: string | null,
): Promise<Owner> {
  requireOwnerPermission(scope, type)
  if (type === 'vehicle' && (id ?? plate)) {
    const vehicle = await requireVehicle(scope, { vehicleId: id, plate })
    return { type, id: vehicle.id }
  }
  if (!id) throw new RefusalError(400, 'owner_required', 'ownerId: Required')
  await (type === 'item' ? requireItem : requireDevice)(scope, id)
  return { type, id }
}
