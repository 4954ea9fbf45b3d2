import { isDeepStrictEqual } from 'node:util'

import { stateOn } from '@film-crew/domain/fleet/documents'
import { alreadySaved, brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { VehicleDocument } from '@film-crew/domain/fleet/documents'
import type { OpPayload } from '@film-crew/domain/ops'

import { claimPhotos } from '#/features/photos/photo-service.ts'
import { companyDate } from '#/lib/company.ts'
import type { ActorScope, Scope } from '#/lib/company.ts'
import {
  selectDocument,
  selectDocuments,
  upsertDocument,
} from './document-store.ts'
import { addToHistory } from './history-service.ts'
import { lockVehicle } from './vehicle-service.ts'
import { updateVehicle } from './vehicle-store.ts'
import type { DocumentRow } from './document-store.ts'

export async function listDocuments(
  scope: Scope,
  vehicleId: string,
): Promise<VehicleDocument[]> {
  const today = companyDate(scope)
  return (await selectDocuments(scope.db, vehicleId)).map(
    ({ filedAt: _filedAt, removedAt: _removedAt, ...document }) => ({
      ...document,
      state: stateOn(today, document.expiresOn),
    }),
  )
}

/** A document changes under its vehicle's lock. */
export async function lockDocument(
  scope: Scope,
  { id, vehicleId }: { id: string; vehicleId?: string },
): Promise<DocumentRow | undefined> {
  const owner = vehicleId ? { vehicleId } : await selectDocument(scope.db, id)
  if (!owner) return undefined
  await lockVehicle(scope, owner)
  return selectDocument(scope.db, id)
}

/** A new id files or renews; a known one corrects, and keeps what is left out. Call it in a transaction. */
export async function saveDocument(
  scope: ActorScope,
  entry: OpPayload<'document.save'>,
): Promise<void> {
  const { db, now } = scope
  const { id, vehicleId, kind, expiresOn } = entry
  const stored = await lockDocument(scope, entry)
  if (stored && stored.vehicleId !== vehicleId) throw alreadySaved('document')
  if (stored?.removedAt)
    throw brokenRule('document_removed', 'This document was removed')

  const row: DocumentRow = {
    id,
    vehicleId,
    kind,
    expiresOn,
    number: entry.number ?? stored?.number ?? '',
    issuer: entry.issuer ?? stored?.issuer ?? '',
    photoIds: entry.photoIds ?? stored?.photoIds ?? [],
    filedAt: stored?.filedAt ?? now,
    removedAt: null,
  }
  if (isDeepStrictEqual(row, stored)) return
  const owner = { type: 'vehicle', id: vehicleId } as const
  await claimPhotos(scope, owner, row.photoIds, 'attached')
  const previous =
    stored ??
    (await selectDocuments(db, vehicleId)).find(
      (other) => other.kind === kind && other.expiresOn < expiresOn,
    )
  await upsertDocument(db, row)
  if (!stored)
    await setDocumentRequired(scope, { vehicleId, kind, required: true })
  await addToHistory(scope, vehicleId, {
    kind: 'document',
    documentKind: kind,
    action: stored ? 'corrected' : previous ? 'renewed' : 'filed',
    expiresOn,
    previousExpiry: previous?.expiresOn ?? null,
  })
}

export async function removeDocument(
  scope: ActorScope,
  _entry: OpPayload<'document.remove'>,
  stored: DocumentRow | undefined,
): Promise<void> {
  const { db, now } = scope
  if (!stored) throw noSuch('Document')
  if (stored.removedAt) return
  await upsertDocument(db, { ...stored, removedAt: now })
  await addToHistory(scope, stored.vehicleId, {
    kind: 'document',
    documentKind: stored.kind,
    action: 'removed',
    expiresOn: stored.expiresOn,
    previousExpiry: null,
  })
}

export async function setDocumentRequired(
  scope: ActorScope,
  { vehicleId, kind, required }: OpPayload<'document.require'>,
): Promise<void> {
  const { notRequired } = await lockVehicle(scope, { vehicleId })
  if (required !== notRequired.includes(kind)) return
  await updateVehicle(scope.db, vehicleId, {
    notRequired: required
      ? notRequired.filter((other) => other !== kind)
      : [...notRequired, kind],
  })
  await addToHistory(scope, vehicleId, {
    kind: 'document',
    documentKind: kind,
    action: required ? 'required' : 'waived',
    expiresOn: null,
    previousExpiry: null,
  })
}
