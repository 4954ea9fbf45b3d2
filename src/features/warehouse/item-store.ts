import { asc, eq, getTableColumns, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'

import type { Item, Piece } from '@film-crew/domain/warehouse/item-schemas'

import { onlyRow } from '#/db/database.ts'
import { item } from '#/db/schema/warehouse.ts'
import type { Db } from '#/db/database.ts'
import { holderNameOf } from './holder-store.ts'

export type NewItem = typeof item.$inferInsert

const itemColumns = {
  ...getTableColumns(item),
  holderName: holderNameOf(item.holderUserId, item.holderShootId),
}

const pieceColumns = {
  id: item.id,
  code: item.code,
  name: item.name,
  kind: item.kind,
  parentId: item.parentId,
  lengthCm: item.lengthCm,
  widthCm: item.widthCm,
  heightCm: item.heightCm,
  weightKg: item.weightKg,
  weighedWithContents: item.weighedWithContents,
}

const idsOf = (ids: string[]): SQL => sql`any(${sql.param(ids)}::uuid[])`

export function selectItems(db: Db, ids: string[]): Promise<Item[]> {
  return db
    .select(itemColumns)
    .from(item)
    .where(sql`${item.id} = ${idsOf(ids)}`)
}

export function selectContents(db: Db, parentId: string): Promise<Item[]> {
  return db
    .select(itemColumns)
    .from(item)
    .where(eq(item.parentId, parentId))
    .orderBy(asc(item.code))
}

/** What lies directly inside these items. */
export function selectPiecesIn(db: Db, parentIds: string[]): Promise<Piece[]> {
  return db
    .select(pieceColumns)
    .from(item)
    .where(sql`${item.parentId} = ${idsOf(parentIds)}`)
}

export async function insertItem(db: Db, values: NewItem): Promise<string> {
  return onlyRow(
    await db.insert(item).values(values).returning({ id: item.id }),
  ).id
}

export async function lockItem(db: Db, id: string): Promise<void> {
  await db
    .select({ id: item.id })
    .from(item)
    .where(eq(item.id, id))
    .for('no key update')
}

export async function updateItem(
  db: Db,
  id: string,
  changes: Partial<NewItem>,
): Promise<void> {
  await db.update(item).set(changes).where(eq(item.id, id))
}
