import type { ApiClient } from '@film-crew/api-client'

import type { QueuedPhoto } from './queue/queue-entry.ts'

export async function uploadHeldPhoto(
  _api: ApiClient,
  _photo: QueuedPhoto,
): Promise<void> {}

export async function deleteHeldPhoto(_id: string): Promise<void> {}
