import { and, eq, lt } from 'drizzle-orm'

import { session } from '#/db/schema/accounts.ts'
import { photo } from '#/db/schema/photos.ts'
import type { Db } from '#/db/database.ts'

export async function deleteExpiredSessions(db: Db, now: Date): Promise<void> {
  await db.delete(session).where(lt(session.expiresAt, now))
}

/** Returns their ids. */
export async function deleteUnclaimedPhotos(
  db: Db,
  uploadedBefore: Date,
): Promise<string[]> {
  const deleted = await db
    .delete(photo)
    .where(and(eq(photo.place, 'held'), lt(photo.takenAt, uploadedBefore)))
    .returning({ id: photo.id })
  return deleted.map(({ id }) => id)
}
