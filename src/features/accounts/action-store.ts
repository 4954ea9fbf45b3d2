import { desc, eq } from 'drizzle-orm'

import { officeAction, person } from '#/db/schema/accounts.ts'
import type { Db } from '#/db/database.ts'

export async function insertActions(
  db: Db,
  actions: (typeof officeAction.$inferInsert)[],
): Promise<void> {
  if (actions.length > 0) await db.insert(officeAction).values(actions)
}

export function selectActions(
  db: Db,
  recordId: string,
): Promise<{ id: number; text: string; by: string | null; at: Date }[]> {
  const { id, text, at } = officeAction
  return db
    .select({ id, text, by: person.name, at })
    .from(officeAction)
    .leftJoin(person, eq(person.id, officeAction.userId))
    .where(eq(officeAction.recordId, recordId))
    .orderBy(desc(id))
}
