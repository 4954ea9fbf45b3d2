import { idField } from '@film-crew/domain/fields'
import { RefusalError } from '@film-crew/domain/refusal'
import type { ApiClient } from '@film-crew/api-client'

import { queueDisk } from '../queue/queue-disk'
import { QUEUE_PREFIX } from '../queue/queue-store.ts'
import { listPhotoFiles, readPhotoFile, deletePhotoFile } from './photo-files'
import type { QueuedPhoto } from '../queue/queue-entry.ts'

const ABANDONED_AFTER_MS = 24 * 3_600_000

export const deleteHeldPhoto = deletePhotoFile

/** For a vehicle that was typed in with no list at hand, the photo's ownerId holds the plate. */
export async function uploadHeldPhoto(
  api: ApiClient,
  { id, ownerType, ownerId }: QueuedPhoto,
): Promise<void> {
  const file = await readPhotoFile(id)
  if (!file)
    throw new RefusalError(
      400,
      'photo_gone',
      'A photo is no longer on this phone. Remove it and retry.',
    )
  const form = new FormData()
  form.append('id', id)
  form.append('ownerType', ownerType)
  form.append(idField.safeParse(ownerId).success ? 'ownerId' : 'plate', ownerId)
  form.append('forEntry', 'true')
  form.append('file', file)
  await api.uploadPhoto(form)
}

/** Clears what a form left when the app was killed. Any user's entry keeps its photos, an unreadable one too. */
export async function sweepAbandonedPhotos(): Promise<void> {
  const old = (await listPhotoFiles()).filter(
    ({ savedAt }) => Date.now() - savedAt > ABANDONED_AFTER_MS,
  )
  if (old.length === 0) return
  const stored = await queueDisk.readAll(QUEUE_PREFIX)
  for (const { id } of old) {
    if (!stored.some(([, text]) => text?.includes(id) ?? true))
      await deletePhotoFile(id)
  }
}
