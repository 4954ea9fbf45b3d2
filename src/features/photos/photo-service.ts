import { OWNER_PERMISSION } from '@film-crew/domain/photos/photo-contract'
import { brokenRule, noSuch, notAllowed } from '@film-crew/domain/refusal'
import type {
  Owner,
  OwnerType,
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

/** Ties uploaded photos to the entry that names them, and returns their ids, each once. */
export async function claimPhotos(
  { db }: Scope,
  owner: Owner,
  photoIds: string[],
  place: 'attached' | 'shown',
): Promise<string[]> {
  const ids = [...new Set(photoIds)]
  if (ids.length === 0) return ids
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
  return ids
}

export async function readPhoto(
  scope: UserScope,
  id: string,
  size: PhotoSize,
): Promise<PhotoFile> {
  const [found] = await selectPhotos(scope.db, [id])
  if (!found) throw noSuch('Photo')
  requireOwnerPermission(scope, found.ownerType)
  const file = await findPhotoFile(scope.dataFolder, id, size)
  if (!file) throw noSuch('The photo’s file')
  return file
}
