import { OWNER_PERMISSION } from '@film-crew/domain/photos/photo-contract'
import { brokenRule, noSuch, notAllowed } from '@film-crew/domain/refusal'
import type {
  Owner,
  OwnerType,
  PdfNames,
  PhotoSize,
} from '@film-crew/domain/photos/photo-contract'

import type { Scope, UserScope } from '#/lib/company.ts'
import { findPhotoFile } from './photo-files.ts'
import {
  selectPhotos,
  selectShownPhotoIds,
  updateHeldPhotos,
} from './photo-store.ts'
import type { PhotoFile } from './photo-files.ts'

/** A fault or photo needs the permission of what it is about. */
export function requireOwnerPermission(
  { user }: UserScope,
  type: OwnerType,
): void {
  if (!user.permissions.includes(OWNER_PERMISSION[type])) throw notAllowed()
}

/** Each owner's newest photos, without those of its faults and documents. */
export function listPhotoIdsOfEach(
  { db }: Scope,
  type: OwnerType,
  ownerIds: string[],
): Promise<Map<string, string[]>> {
  return selectShownPhotoIds(db, type, ownerIds)
}

export async function listPhotoIds(
  scope: Scope,
  { type, id }: Owner,
): Promise<string[]> {
  return (await listPhotoIdsOfEach(scope, type, [id])).get(id) ?? []
}

export interface Files {
  photoIds: string[]
  pdfNames: PdfNames
}

/** Ties uploaded files to the entry that names them. Returns each once, without any that was removed meanwhile. */
export async function claimPhotos(
  { db }: Scope,
  owner: Owner,
  given: { photoIds?: string[] | null; pdfNames?: PdfNames | null },
  place: 'attached' | 'shown',
): Promise<Files> {
  const ids = [...new Set(given.photoIds)]
  if (ids.length === 0) return { photoIds: [], pdfNames: {} }
  // First, so that upkeep can't clear one between the check and the claim. A refusal undoes it.
  await updateHeldPhotos(db, ids, { place })
  const owned = (await selectPhotos(db, ids)).filter(
    ({ ownerType, ownerId }) =>
      ownerType === owner.type && ownerId === owner.id,
  )
  if (owned.length < ids.length) {
    throw brokenRule(
      'unknown_photo',
      `A photo has not been uploaded for this ${owner.type}`,
    )
  }
  const kept = owned.filter((one) => one.place !== 'removed')
  return {
    photoIds: ids.filter((id) => kept.some((one) => one.id === id)),
    pdfNames: Object.fromEntries(
      kept.flatMap(({ id, pdfName }) =>
        pdfName ? [[id, given.pdfNames?.[id] ?? pdfName]] : [],
      ),
    ),
  }
}

/** A PDF has one size. */
export async function readPhoto(
  scope: UserScope,
  id: string,
  size: PhotoSize,
): Promise<PhotoFile & { isPdf: boolean }> {
  const [found] = await selectPhotos(scope.db, [id])
  if (!found || found.place === 'removed') throw noSuch('Photo')
  requireOwnerPermission(scope, found.ownerType)
  const isPdf = found.pdfName !== null
  const file = await findPhotoFile(scope.dataFolder, id, isPdf ? 'pdf' : size)
  if (!file) throw noSuch('The photo’s file')
  return { ...file, isPdf }
}
