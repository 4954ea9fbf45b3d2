import { happenedAt } from '#/lib/company.ts'
import type { FaultTarget } from '#/features/faults/report-service.ts'
import { removeDocumentPhoto } from './document-store.ts'
import { amendHistoryEntry, addToHistory } from './history-service.ts'
import { removeEntryPhoto } from './history-store.ts'
import { lockVehicle, requireVehicle } from './vehicle-service.ts'
import { updateVehicle } from './vehicle-store.ts'

/** A vehicle's photos and faults show in its history. */
export const vehicleTarget: FaultTarget = {
  find: (scope, vehicleId) => requireVehicle(scope, { vehicleId }),
  findByPlate: (scope, plate) => requireVehicle(scope, { plate }),
  takesPdfs: true,

  async onPhotosAdded(scope, vehicleId, added) {
    const { photoIds, pdfNames, caption, asPortrait, at } = added
    const photoId = photoIds.find((id) => !pdfNames[id])
    if (asPortrait && photoId)
      await updateVehicle(scope.db, vehicleId, { photoId })
    await addToHistory(
      scope,
      vehicleId,
      { kind: 'photo', photoIds, pdfNames, caption: caption ?? '' },
      { at: happenedAt(scope, at) },
    )
  },

  async onPhotoRemoved(scope, vehicleId, { id, pdfName }) {
    const { db } = scope
    const { photoId } = await lockVehicle(scope, { vehicleId })
    if (photoId === id) await updateVehicle(db, vehicleId, { photoId: null })
    const filedAs = [
      ...(await removeDocumentPhoto(db, vehicleId, id)),
      ...(await removeEntryPhoto(db, vehicleId, id)),
    ].find(Boolean)
    await addToHistory(scope, vehicleId, {
      kind: 'photo_removed',
      pdfName: filedAs ?? pdfName,
    })
  },

  onFaultReported: (scope, vehicleId, { id, severity, text, photoIds, at }) =>
    addToHistory(
      scope,
      vehicleId,
      { kind: 'fault', severity, text, photoIds, state: 'open' },
      { id, at: happenedAt(scope, at) },
    ),

  async onFaultChanged(scope, fault, { state, note, at }) {
    const { id, targetId, text } = fault
    const reopened = fault.state === 'closed' && state === 'open'
    await amendHistoryEntry(scope, id, { state })
    await addToHistory(
      scope,
      targetId,
      { kind: 'fault_change', faultId: id, text, state, note, reopened },
      { at: new Date(at) },
    )
  },
}
