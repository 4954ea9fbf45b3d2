import { asc, eq, sql } from 'drizzle-orm'

import { foldText } from '@film-crew/domain/text'
import type { Shoot, Subproject } from '@film-crew/domain/shoots/shoot-contract'

import { bulkInsert, bulkUpdate } from '#/db/bulk-write.ts'
import { onlyRow } from '#/db/database.ts'
import { prepared } from '#/db/prepared.ts'
import { shoot, subproject } from '#/db/schema/shoots.ts'
import type { BulkStatement, Changes } from '#/db/bulk-write.ts'
import type { Db } from '#/db/database.ts'
import type { Given } from '#/db/prepared.ts'

export type ShootDetails = Pick<Shoot, 'name'> & Partial<Omit<Shoot, 'id'>>

export interface ShootChange {
  added?: ShootDetails & { id: string }
  changed?: Changes<Shoot>
  subprojects: Omit<Subproject, 'id'>[]
}

function withFoldedName<TRow extends { name: string }>(
  row: TRow,
): TRow & { foldedName: string } {
  return { ...row, foldedName: foldText(row.name) }
}

const shootColumns = {
  id: shoot.id,
  name: shoot.name,
  standardDayHours: shoot.standardDayHours,
  minTurnaroundHours: shoot.minTurnaroundHours,
  active: shoot.active,
}

export function selectShoots(db: Db): Promise<Shoot[]> {
  return db.select(shootColumns).from(shoot).orderBy(asc(shoot.foldedName))
}

const shootById = prepared((db, { id }: Given<{ id: string }>) =>
  db.select(shootColumns).from(shoot).where(eq(shoot.id, id)),
)
const shootByName = prepared((db, { folded }: Given<{ folded: string }>) =>
  db.select(shootColumns).from(shoot).where(eq(shoot.foldedName, folded)),
)

export async function selectShoot(
  db: Db,
  by: { id: string } | { name: string },
): Promise<Shoot | undefined> {
  const [found] = await ('id' in by
    ? shootById(db, by)
    : shootByName(db, { folded: foldText(by.name) }))
  return found
}

/** Until the transaction ends, no other op or command adds or changes a shoot or a subproject. */
export async function lockShoots(db: Db): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('shoots'))`)
}

export async function upsertShoot(
  db: Db,
  details: ShootDetails & { id: string },
): Promise<Shoot> {
  const row = withFoldedName(details)
  return onlyRow(
    await db
      .insert(shoot)
      .values(row)
      .onConflictDoUpdate({ target: shoot.id, set: row })
      .returning(shootColumns),
  )
}

export function selectSubprojects(
  db: Db,
  shootId?: string,
): Promise<Subproject[]> {
  return db
    .select({
      id: subproject.id,
      shootId: subproject.shootId,
      name: subproject.name,
    })
    .from(subproject)
    .where(shootId ? eq(subproject.shootId, shootId) : undefined)
    .orderBy(asc(subproject.foldedName))
}

export async function upsertSubproject(
  db: Db,
  { id, shootId, name }: Subproject,
): Promise<void> {
  await db
    .insert(subproject)
    .values(withFoldedName({ id, shootId, name }))
    .onConflictDoUpdate({
      target: subproject.id,
      set: withFoldedName({ name }),
    })
}

/** A changed name must fold as the stored one does. */
export function shootStatements(changes: ShootChange[]): BulkStatement[] {
  const added = changes.flatMap((change) => change.added ?? [])
  const changed = changes.flatMap((change) => change.changed ?? [])
  const subprojects = changes.flatMap((change) => change.subprojects)
  return [
    ...bulkInsert(shoot, added.map(withFoldedName)),
    ...bulkUpdate(shoot, changed),
    ...bulkInsert(subproject, subprojects.map(withFoldedName)),
  ]
}
