import { happenedAt } from '#/lib/company.ts'
import type { FaultTarget } from '#/features/faults/report-service.ts'
import { amendHistoryEntry, addToHistory } from './history-service.ts'
import { requireVehicle } from './vehicle-service.ts'
import { updateVehicle } from './vehicle-store.ts'

/** A vehicle's photos and faults show in its history. */
export const vehicleTarget: FaultTarget = {
  find: (scope, vehicleId) => requireVehicle(scope, { vehicleId }),
  findByPlate: (scope, plate) => requireVehicle(scope, { plate }),

  async onPhotosAdded(scope, vehicleId, { photoIds, caption, asPortrait, at }) {
    const [photoId] = photoIds
    if (asPortrait && photoId)
      await updateVehicle(scope.db, vehicleId, { photoId })
    await addToHistory(
      scope,
      vehicleId,
      { kind: 'photo', photoIds, caption: caption ?? '' },
      { at: happenedAt(scope, at) },
    )
  },

  onFaultReported: (scope, vehicleId, { id, severity, text, photoIds, at }) =>
    addToHistory(
      scope,
      vehicleId,
      { kind: 'fault', severity, text, photoIds, state: 'open' },
      { id, at: happenedAt(scope, at) },
    ),

  async onFaultChanged(scope, { id, targetId, text }, { state, note, at }) {
    await amendHistoryEntry(scope, id, { state })
    await addToHistory(
      scope,
      targetId,
      { kind: 'fault_change', faultId: id, text, state, note },
      { at: new Date(at) },
    )
  },
}
