import { and, eq, inArray, ne, sql } from 'drizzle-orm'

import type { OwnerType } from '@film-crew/domain/photos/photo-contract'

import { prepared } from '#/db/prepared.ts'
import { photo } from '#/db/schema/photos.ts'
import type { Db } from '#/db/database.ts'
import type { Given } from '#/db/prepared.ts'

export type PhotoRow = typeof photo.$inferSelect

export function selectPhotos(db: Db, ids: string[]): Promise<PhotoRow[]> {
  return db.select().from(photo).where(inArray(photo.id, ids))
}

const PHOTOS_SHOWN = 20

const shownPhotoIds = prepared(
  (
    db,
    {
      ownerType,
      ownerIds,
    }: Given<{ ownerType: OwnerType; ownerIds: string[] }>,
  ) =>
    db
      .select({
        owner: sql<string>`owner`,
        ids: sql<string[]>`array(
          select id from photo
          where owner_id = owner and owner_type = ${ownerType} and place = 'shown' and pdf_name is null
          order by taken_at desc limit ${sql.raw(String(PHOTOS_SHOWN))})`,
      })
      // As a subquery the list has no known length, so PostgreSQL keeps one plan.
      .from(sql`unnest((select ${ownerIds}::uuid[])) as owner`),
)

export async function selectShownPhotoIds(
  db: Db,
  ownerType: OwnerType,
  ownerIds: string[],
): Promise<Map<string, string[]>> {
  const rows = await shownPhotoIds(db, { ownerType, ownerIds })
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

/** False when it was removed already. */
export async function markPhotoRemoved(db: Db, id: string): Promise<boolean> {
  const { rowCount } = await db
    .update(photo)
    .set({ place: 'removed' })
    .where(and(eq(photo.id, id), ne(photo.place, 'removed')))
  return rowCount === 1
}
