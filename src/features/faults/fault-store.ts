import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm'

import type { Fault } from '@film-crew/domain/faults/fault-contract'
import type { Owner } from '@film-crew/domain/photos/photo-contract'

import { fault } from '#/db/schema/faults.ts'
import type { Db } from '#/db/database.ts'

type FaultRow = typeof fault.$inferSelect

const faultColumns = {
  ...getTableColumns(fault),
  reporterName: sql<string>`(select name from person where person.id = fault.reporter_id)`,
}

function toFault(row: FaultRow & { reporterName: string }): Fault {
  return { ...row, createdAt: row.createdAt.toISOString() }
}

export async function selectFault(
  db: Db,
  id: string,
  { lock } = { lock: false },
): Promise<Fault | undefined> {
  const query = db.select(faultColumns).from(fault).where(eq(fault.id, id))
  return (await (lock ? query.for('no key update') : query)).map(toFault)[0]
}

export async function selectOpenFaults(
  db: Db,
  target: Owner,
  limit: number,
): Promise<Fault[]> {
  const rows = await db
    .select(faultColumns)
    .from(fault)
    .where(
      and(
        eq(fault.targetId, target.id),
        eq(fault.targetType, target.type),
        sql`${fault.state} <> 'closed'`,
      ),
    )
    .orderBy(sql`(${fault.severity} = 'urgent') desc`, desc(fault.createdAt))
    .limit(limit)
  return rows.map(toFault)
}

export async function insertFault(db: Db, row: FaultRow): Promise<void> {
  await db.insert(fault).values(row)
}

export async function updateFault(
  db: Db,
  id: string,
  changes: Pick<FaultRow, 'state' | 'changes'>,
): Promise<void> {
  await db.update(fault).set(changes).where(eq(fault.id, id))
}
