import { z } from 'zod'

import { defineOp } from '../contract.ts'
import { idField, instantField, nameField, textField } from '../fields.ts'
import { plateField } from '../codes/plate.ts'
import { counted } from '../text.ts'
import type { Permission } from '../access.ts'

export const PHOTO_BYTE_LIMIT = 20 * 1024 * 1024
export const PHOTO_PIXEL_LIMIT = 100_000_000
export const PHOTOS_PER_ENTRY = 10
/** The longer side of a stored photo, enough to read a document's small print. */
export const PHOTO_SIDE_PIXELS = 2048

export const OWNER_TYPES = ['item', 'vehicle', 'device'] as const
export type OwnerType = (typeof OWNER_TYPES)[number]

/** What a photo or a fault is about. */
export interface Owner {
  type: OwnerType
  id: string
}

export const OWNER_PERMISSION: Record<OwnerType, Permission> = {
  item: 'warehouse',
  vehicle: 'fleet',
  device: 'tech',
}
export const ANY_OWNER_ACCESS = Object.values(OWNER_PERMISSION)

export const photoIdsField = z
  .array(idField)
  .max(PHOTOS_PER_ENTRY, `At most ${PHOTOS_PER_ENTRY} photos`)

export const PDF_TYPE = 'application/pdf'

/** By id: which of a record's `photoIds` are PDFs, and what each is called. */
export const pdfNamesSchema = z.record(z.string(), z.string())
export type PdfNames = z.infer<typeof pdfNamesSchema>
export const pdfNamesField = z.record(idField, nameField).nullish()

export const PDF_HEAD_BYTES = 32

/** Judged by content, since a file's name and type can say anything. */
export function isPdf(bytes: Uint8Array): boolean {
  const head = String.fromCharCode(...bytes.subarray(0, PDF_HEAD_BYTES))
  return /^(\xef\xbb\xbf)?\s*%PDF-/.test(head)
}

export const photoUploadSchema = z.object({
  id: idField.optional(),
  ownerType: z.enum(OWNER_TYPES),
  ownerId: idField.optional(),
  /** Names a vehicle in place of ownerId. */
  plate: plateField.optional(),
  /** The photo belongs to an op that follows, and shows nowhere until then. */
  forEntry: z.stringbool().default(false),
})
export type PhotoUpload = z.output<typeof photoUploadSchema>

export const PHOTO_SIZES = ['full', 'thumb'] as const
export type PhotoSize = (typeof PHOTO_SIZES)[number]

export const photoOps = {
  'photo.add': defineOp({
    payload: z.object({
      ownerType: z.enum(OWNER_TYPES),
      ownerId: idField,
      photoIds: photoIdsField.min(1, 'Add a photo'),
      caption: textField.nullish(),
      /** Makes the first one a vehicle's own picture. */
      asPortrait: z.boolean().nullish(),
      at: instantField.nullish(),
    }),
    access: ANY_OWNER_ACCESS,
    describe: ({ photoIds }) => counted(photoIds.length, 'photo'),
    needs: ({ ownerType, ownerId }) => [`${ownerType}:${ownerId}`],
  }),
  'photo.remove': defineOp({
    payload: z.object({ id: idField }),
    access: ANY_OWNER_ACCESS,
    describe: () => 'Remove a photo or file',
    doneIfMissing: true,
  }),
}
