import { and, arrayContains, desc, eq, getTableColumns, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import type { Fault } from '@film-crew/domain/faults/fault-contract'
import type { Owner } from '@film-crew/domain/photos/photo-contract'

import { fault } from '#/db/schema/faults.ts'
import type { Db } from '#/db/database.ts'

type FaultRow = typeof fault.$inferSelect

const faultColumns = {
  ...getTableColumns(fault),
  reporterName: sql<string>`(select name from person where person.id = fault.reporter_id)`,
}

const isAbout = ({ id, type }: Owner): SQL | undefined =>
  and(eq(fault.targetId, id), eq(fault.targetType, type))
const isOpen = sql`${fault.state} <> 'closed'`
const URGENT_FIRST = [
  sql`(${fault.severity} = 'urgent') desc`,
  desc(fault.createdAt),
]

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
    .where(and(isAbout(target), isOpen))
    .orderBy(...URGENT_FIRST)
    .limit(limit)
  return rows.map(toFault)
}

export async function selectClosedFaults(
  db: Db,
  target: Owner,
  limit: number,
): Promise<Fault[]> {
  const rows = await db
    .select(faultColumns)
    .from(fault)
    .where(and(isAbout(target), sql`${fault.state} = 'closed'`))
    .orderBy(desc(fault.createdAt))
    .limit(limit)
  return rows.map(toFault)
}

export function selectFirstOpenFaults(
  db: Db,
  targetType: Owner['type'],
  targetIds: string[],
): Promise<Pick<Fault, 'id' | 'targetId' | 'severity' | 'text'>[]> {
  const { id, targetId, severity, text } = fault
  return db
    .selectDistinctOn([targetId], { id, targetId, severity, text })
    .from(fault)
    .where(
      and(
        sql`${targetId} = any(${sql.param(targetIds)}::uuid[])`,
        eq(fault.targetType, targetType),
        isOpen,
      ),
    )
    .orderBy(targetId, ...URGENT_FIRST)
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

export async function removeFaultPhoto(
  db: Db,
  target: Owner,
  photoId: string,
): Promise<void> {
  await db
    .update(fault)
    .set({ photoIds: sql`array_remove(${fault.photoIds}, ${photoId}::uuid)` })
    .where(and(isAbout(target), arrayContains(fault.photoIds, [photoId])))
}
