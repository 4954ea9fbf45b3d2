import { randomUUID } from 'node:crypto'

import { nameField } from '@film-crew/domain/fields'
import { RefusalError, brokenRule, noSuch } from '@film-crew/domain/refusal'
import type { OpPayload } from '@film-crew/domain/ops'
import type {
  Owner,
  PhotoUpload,
} from '@film-crew/domain/photos/photo-contract'

import { inTransaction } from '#/lib/company.ts'
import type { UserScope } from '#/lib/company.ts'
import { requireOwner } from './owner-service.ts'
import { holdsPdf, writePdfFile, writePhotoFiles } from './photo-files.ts'
import { resizePhoto } from './photo-image.ts'
import { claimPhotos, requireOwnerPermission } from './photo-service.ts'
import {
  insertPhoto,
  markPhotoRemoved,
  selectPhotos,
  updateHeldPhotos,
} from './photo-store.ts'
import type { PhotoOwners } from './owner-service.ts'
import type { ImageSource } from './resize-process.ts'
import type { PhotoRow } from './photo-store.ts'

/** A held photo follows its entry, which may have been refused and then edited to name another vehicle. */
async function acceptRepeat(
  { db, user }: UserScope,
  stored: PhotoRow,
  owner: Owner,
): Promise<void> {
  if (stored.ownerId === owner.id && stored.ownerType === owner.type) return
  if (stored.place !== 'held' || stored.userId !== user.id)
    throw brokenRule('photo_taken', 'This photo belongs to another record')
  await updateHeldPhotos(db, [stored.id], {
    ownerType: owner.type,
    ownerId: owner.id,
  })
}

/** The same id twice stores one photo. Its files are written first, so that no row lacks them. */
export async function storePhoto(
  scope: UserScope,
  owners: PhotoOwners,
  { id = randomUUID(), ownerType, ownerId, plate, forEntry }: PhotoUpload,
  source: ImageSource,
  fileName?: string,
): Promise<{ id: string }> {
  const owner = await requireOwner(scope, owners, ownerType, {
    id: ownerId,
    plate,
  })
  const [stored] = await selectPhotos(scope.db, [id])
  if (stored) {
    await acceptRepeat(scope, stored, owner)
    return { id }
  }
  const pdfName = (await holdsPdf(source))
    ? (nameField.safeParse(fileName).data ?? 'Document.pdf')
    : null
  if (pdfName && !owners[ownerType].takesPdfs)
    throw new RefusalError(
      400,
      'pdf_not_for_gear',
      'Gear takes photos, not PDFs',
    )
  if (pdfName) await writePdfFile(scope.dataFolder, id, source)
  else await writePhotoFiles(scope.dataFolder, id, await resizePhoto(source))
  await inTransaction(scope, async (transaction) => {
    const isNew = await insertPhoto(transaction.db, {
      id,
      ownerType,
      ownerId: owner.id,
      place: forEntry ? 'held' : 'shown',
      pdfName,
      userId: scope.user.id,
      takenAt: scope.now,
    })
    if (!isNew || forEntry) return
    await owners[ownerType].onPhotosAdded?.(transaction, owner.id, {
      photoIds: [id],
      pdfNames: pdfName ? { [id]: pdfName } : {},
    })
  })
  return { id }
}

export async function addPhotos(
  scope: UserScope,
  owners: PhotoOwners,
  { ownerType, ownerId, ...added }: OpPayload<'photo.add'>,
): Promise<void> {
  const owner = await requireOwner(scope, owners, ownerType, { id: ownerId })
  const files = await claimPhotos(scope, owner, added, 'shown')
  await owners[ownerType].onPhotosAdded?.(scope, owner.id, {
    ...added,
    ...files,
  })
}

/** It is no longer shown or served. Returns its owner. */
export async function removePhoto(
  scope: UserScope,
  owners: PhotoOwners,
  id: string,
): Promise<Owner> {
  const [stored] = await selectPhotos(scope.db, [id])
  if (!stored) throw noSuch('Photo')
  const { ownerType, ownerId, place } = stored
  requireOwnerPermission(scope, ownerType)
  if ((await markPhotoRemoved(scope.db, id)) && place !== 'held')
    await owners[ownerType].onPhotoRemoved?.(scope, ownerId, stored)
  return { type: ownerType, id: ownerId }
}
