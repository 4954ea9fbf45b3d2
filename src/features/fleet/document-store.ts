import { and, desc, eq, isNull } from 'drizzle-orm'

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
