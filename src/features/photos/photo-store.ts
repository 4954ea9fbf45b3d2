import { and, eq, inArray, sql } from 'drizzle-orm'

import type { OwnerType } from '@film-crew/domain/photos/photo-contract'

import { photo } from '#/db/schema/photos.ts'
import type { Db } from '#/db/database.ts'

export type PhotoRow = typeof photo.$inferSelect

export function selectPhotos(db: Db, ids: string[]): Promise<PhotoRow[]> {
  return db.select().from(photo).where(inArray(photo.id, ids))
}

export async function selectShownPhotoIds(
  db: Db,
  ownerType: OwnerType,
  ownerIds: string[],
  limit: number,
): Promise<Map<string, string[]>> {
  const { rows } = await db.execute<{ owner: string; ids: string[] }>(sql`
    select owner, array(
      select id from photo
      where owner_id = owner and owner_type = ${ownerType} and place = 'shown'
      order by taken_at desc limit ${sql.raw(String(limit))}) as ids
    from unnest(${sql.param(ownerIds)}::uuid[]) as owner`)
  return new Map(rows.map(({ owner, ids }) => [owner, ids]))
}

/** False when that id is already stored. */
export async function insertPhoto(db: Db, row: PhotoRow): Promise<boolean> {
  const { rowCount } = await db.insert(photo).values(row).onConflictDoNothing()
  return rowCount === 1
}

/** Only a photo that is still held can change its owner or place. */
export async function updateHeldPhotos(
  db: Db,
  ids: string[],
  changes: Partial<Pick<PhotoRow, 'place' | 'ownerType' | 'ownerId'>>,
): Promise<void> {
  await db
    .update(photo)
    .set(changes)
    .where(and(inArray(photo.id, ids), eq(photo.place, 'held')))
}
