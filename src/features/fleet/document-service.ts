import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'

import { documentKey, stateOn } from '@film-crew/domain/fleet/documents'
import { alreadySaved, brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { VehicleDocument } from '@film-crew/domain/fleet/documents'
import type { OpPayload } from '@film-crew/domain/ops'

import { runStatements } from '#/db/bulk-write.ts'
import { claimPhotos } from '#/features/photos/photo-service.ts'
import { companyDate } from '#/lib/company.ts'
import type { ActorScope, Scope } from '#/lib/company.ts'
import { fleetRowStatements } from './bulk-store.ts'
import {
  selectDocument,
  selectDocuments,
  upsertDocument,
} from './document-store.ts'
import { addToHistory } from './history-service.ts'
import { lockVehicle } from './vehicle-service.ts'
import { updateVehicle } from './vehicle-store.ts'
import type { FleetChange } from './bulk-store.ts'
import type { DocumentRow } from './document-store.ts'
import type { NewHistoryEntry } from './history-store.ts'
import type { VehicleRow } from './vehicle-store.ts'

type DocumentEntry = OpPayload<'document.save'>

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

function rowOf(
  entry: DocumentEntry,
  now: Date,
  stored?: DocumentRow,
): DocumentRow {
  const { id, vehicleId, kind, expiresOn = stored?.expiresOn ?? null } = entry
  return {
    id,
    vehicleId,
    kind,
    title: kind === 'other' ? (entry.title ?? '') : '',
    expiresOn,
    number: entry.number ?? stored?.number ?? '',
    issuer: entry.issuer ?? stored?.issuer ?? '',
    photoIds: entry.photoIds ?? stored?.photoIds ?? [],
    pdfNames: { ...stored?.pdfNames, ...entry.pdfNames },
    filedAt: stored?.filedAt ?? now,
    removedAt: null,
  }
}

function aboutDocument({ kind, title }: DocumentRow): {
  kind: 'document'
  documentKind: DocumentRow['kind']
  title?: string
} {
  return { kind: 'document', documentKind: kind, title: title || undefined }
}

/** Files new documents, each of another kind. One that outlasts a filed one renews it, and its kind is required again. */
export function fileDocuments(
  { now, user }: ActorScope,
  { id: vehicleId, notRequired }: Pick<VehicleRow, 'id' | 'notRequired'>,
  filed: DocumentRow[],
  entries: DocumentEntry[],
): FleetChange {
  const history: NewHistoryEntry[] = []
  const record = (details: NewHistoryEntry['details']): number =>
    history.push({
      id: randomUUID(),
      vehicleId,
      at: now,
      userId: user?.id ?? null,
      details,
    })
  const documents = entries.map((entry) => rowOf(entry, now))
  for (const document of documents) {
    const { kind, expiresOn } = document
    const about = aboutDocument(document)
    if (notRequired.some((waived) => waived === kind))
      record({
        ...about,
        action: 'required',
        expiresOn: null,
        previousExpiry: null,
      })
    const previousExpiry =
      filed
        .filter(
          (one) => documentKey(one) === documentKey(document) && !one.removedAt,
        )
        .flatMap((one) => one.expiresOn ?? [])
        .filter((earlier) => !expiresOn || earlier < expiresOn)
        .sort()
        .at(-1) ?? null
    const action = previousExpiry ? 'renewed' : 'filed'
    record({ ...about, action, expiresOn, previousExpiry })
  }
  const stillWaived = notRequired.filter(
    (waived) => !entries.some(({ kind }) => kind === waived),
  )
  return {
    changed:
      stillWaived.length < notRequired.length
        ? { id: vehicleId, notRequired: stillWaived }
        : undefined,
    documents,
    history,
  }
}

/** A new id files or renews; a known one corrects, and keeps what is left out. Call it in a transaction. */
export async function saveDocument(
  scope: ActorScope,
  entry: DocumentEntry,
): Promise<void> {
  const { db, now } = scope
  const { vehicleId } = entry
  const stored = await lockDocument(scope, entry)
  if (stored && stored.vehicleId !== vehicleId) throw alreadySaved('document')
  if (stored?.removedAt)
    throw brokenRule('document_removed', 'This document was removed')

  const asked = rowOf(entry, now, stored)
  const owner = { type: 'vehicle', id: vehicleId } as const
  const row = {
    ...asked,
    ...(await claimPhotos(scope, owner, asked, 'attached')),
  }
  if (isDeepStrictEqual(row, stored)) return
  if (!stored) {
    const vehicle = await lockVehicle(scope, { vehicleId })
    const filed = await selectDocuments(db, vehicleId)
    const change = fileDocuments(scope, vehicle, filed, [row])
    return runStatements(db, fleetRowStatements([change]))
  }
  await upsertDocument(db, row)
  await addToHistory(scope, vehicleId, {
    ...aboutDocument(row),
    action: 'corrected',
    expiresOn: row.expiresOn,
    previousExpiry: stored.expiresOn,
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
    ...aboutDocument(stored),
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
