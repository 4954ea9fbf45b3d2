import { existsSync } from 'node:fs'
import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'

import { clearAbandonedScratch, isOlderThanADay } from '#/disk/scratch-files.ts'
import type { Scope } from '#/lib/company.ts'
import {
  deleteExpiredSessions,
  deleteUnclaimedPhotos,
} from './leftover-store.ts'

/** As long as a session lasts, since the photo's entry may still be waiting on a phone. */
const UNCLAIMED_PHOTO_MS = 90 * 24 * 60 * 60_000

/** The answers to ops are not leftovers: a repeat may come at any time. */
export async function clearLeftovers({
  db,
  dataFolder,
  now,
}: Scope): Promise<void> {
  await clearAbandonedScratch(dataFolder)
  await deleteExpiredSessions(db, now)

  // Rows before files, so that no row lacks its file. Other files without a row stay:
  // after a restore they may be the only copy of a later photo.
  const deleted = new Set(
    await deleteUnclaimedPhotos(
      db,
      new Date(now.getTime() - UNCLAIMED_PHOTO_MS),
    ),
  )
  const photos = join(dataFolder, 'photos')
  for (const name of existsSync(photos) ? await readdir(photos) : []) {
    const [id = ''] = name.split('.')
    const path = join(photos, name)
    const isUnfinished = name.endsWith('.tmp') && (await isOlderThanADay(path))
    if (deleted.has(id) || isUnfinished) await rm(path, { force: true })
  }
}
