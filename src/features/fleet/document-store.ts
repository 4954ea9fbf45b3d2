import { and, arrayContains, desc, eq, isNull, sql } from 'drizzle-orm'

import { vehicleDocument } from '#/db/schema/fleet.ts'
import type { Db } from '#/db/database.ts'

export type DocumentRow = typeof vehicleDocument.$inferSelect

export async function selectDocument(
  db: Db,
  id: string,
): Promise<DocumentRow | undefined> {
  const [found] = await db
    .select()
    .from(vehicleDocument)
    .where(eq(vehicleDocument.id, id))
  return found
}

/** Latest expiry first. */
export function selectDocuments(
  db: Db,
  vehicleId: string,
): Promise<DocumentRow[]> {
  return db
    .select()
    .from(vehicleDocument)
    .where(
      and(
        eq(vehicleDocument.vehicleId, vehicleId),
        isNull(vehicleDocument.removedAt),
      ),
    )
    .orderBy(desc(vehicleDocument.expiresOn), desc(vehicleDocument.filedAt))
}

export async function upsertDocument(db: Db, row: DocumentRow): Promise<void> {
  await db
    .insert(vehicleDocument)
    .values(row)
    .onConflictDoUpdate({ target: vehicleDocument.id, set: row })
}

/** Returns what each document that had it called it, if it is a PDF. */
export async function removeDocumentPhoto(
  db: Db,
  vehicleId: string,
  photoId: string,
): Promise<(string | undefined)[]> {
  const { photoIds, pdfNames } = vehicleDocument
  const changed = await db
    .update(vehicleDocument)
    .set({ photoIds: sql`array_remove(${photoIds}, ${photoId}::uuid)` })
    .where(
      and(
        eq(vehicleDocument.vehicleId, vehicleId),
        arrayContains(photoIds, [photoId]),
      ),
    )
    .returning({ pdfNames })
  return changed.map((row) => row.pdfNames[photoId])
}
