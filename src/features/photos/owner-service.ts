import { RefusalError } from '@film-crew/domain/refusal'
import type { Owner, OwnerType } from '@film-crew/domain/photos/photo-contract'

import type { UserScope } from '#/lib/company.ts'
import { requireOwnerPermission } from './photo-service.ts'
import type { Files } from './photo-service.ts'

export interface OwnerReference {
  id?: string | null
  /** Names a vehicle in place of its id. */
  plate?: string | null
}

export interface AddedPhotos extends Files {
  caption?: string | null
  asPortrait?: boolean | null
  at?: string | null
}

/** What a feature provides so that its records can have photos. */
export interface PhotoOwner {
  /** Refuses when there is no such record. */
  find: (scope: UserScope, id: string) => Promise<{ id: string }>
  findByPlate?: (scope: UserScope, plate: string) => Promise<{ id: string }>
  onPhotosAdded?: (
    scope: UserScope,
    id: string,
    added: AddedPhotos,
  ) => Promise<void>
  /** Takes it off the records that name it. */
  onPhotoRemoved?: (
    scope: UserScope,
    id: string,
    photo: { id: string; pdfName: string | null },
  ) => Promise<void>
  /** Only a record that can show PDFs takes them. */
  takesPdfs?: true
}
export type PhotoOwners = Record<OwnerType, PhotoOwner>

/** The record that a photo or fault is about, if it exists and the user may reach it. */
export async function requireOwner(
  scope: UserScope,
  owners: PhotoOwners,
  type: OwnerType,
  { id, plate }: OwnerReference,
): Promise<Owner> {
  requireOwnerPermission(scope, type)
  const { find, findByPlate } = owners[type]
  const found = id
    ? await find(scope, id)
    : plate && (await findByPlate?.(scope, plate))
  if (!found) throw new RefusalError(400, 'owner_required', 'ownerId: Required')
  return { type, id: found.id }
}
