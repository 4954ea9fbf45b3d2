import { and, eq, sql } from 'drizzle-orm'

import { person } from '#/db/schema/accounts.ts'
import { lastChange } from '#/db/schema/ops.ts'
import type { Db } from '#/db/database.ts'

type ChangeRow = typeof lastChange.$inferSelect
export type LastChange = ChangeRow & { userName: string }

export async function upsertChanges(db: Db, rows: ChangeRow[]): Promise<void> {
  await db
    .insert(lastChange)
    .values(rows)
    .onConflictDoUpdate({
      target: [lastChange.recordId, lastChange.recordKind, lastChange.field],
      set: {
        values: sql`excluded."values"`,
        userId: sql`excluded.user_id`,
        sessionId: sql`excluded.session_id`,
        at: sql`excluded.at`,
      },
    })
}

export async function selectChanges(
  db: Db,
  recordKind: string,
  recordId: string,
): Promise<LastChange[]> {
  const rows = await db
    .select({ change: lastChange, userName: person.name })
    .from(lastChange)
    .innerJoin(person, eq(person.id, lastChange.userId))
    .where(
      and(
        eq(lastChange.recordId, recordId),
        eq(lastChange.recordKind, recordKind),
      ),
    )
  return rows.map(({ change, userName }) => ({ ...change, userName }))
}
