import { and, asc, eq, getTableColumns, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import type { Item, Piece } from '@film-crew/domain/warehouse/item-schemas'

import { onlyRow } from '#/db/database.ts'
import { item } from '#/db/schema/warehouse.ts'
import type { Db } from '#/db/database.ts'
import { holderNameOf } from './holder-store.ts'

export type StoredItem = Omit<Item, 'photoIds'>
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

const isOneOf = (column: PgColumn, ids: string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`

export function selectItems(db: Db, ids: string[]): Promise<StoredItem[]> {
  return db.select(itemColumns).from(item).where(isOneOf(item.id, ids))
}

export function selectContents(
  db: Db,
  parentId: string,
): Promise<StoredItem[]> {
  return db
    .select(itemColumns)
    .from(item)
    .where(eq(item.parentId, parentId))
    .orderBy(asc(item.code))
}

function selectPieces(db: Db, where?: SQL): Promise<Piece[]> {
  return db.select(pieceColumns).from(item).where(where).orderBy(asc(item.code))
}

export function selectPiecesOfShoot(
  db: Db,
  shootId: string,
  subprojectId?: string,
): Promise<Piece[]> {
  return selectPieces(
    db,
    and(
      eq(item.shootId, shootId),
      subprojectId ? eq(item.subprojectId, subprojectId) : undefined,
    ),
  )
}

/** Follows a link from level to level. */
async function selectLevels(
  db: Db,
  firstIds: string[],
  column: PgColumn,
  nextIds: (level: Piece[]) => string[],
): Promise<Piece[]> {
  const found = new Map<string, Piece>()
  let ids = firstIds
  while (ids.length > 0) {
    const rows = await selectPieces(db, isOneOf(column, ids))
    const level = rows.filter(({ id }) => !found.has(id))
    for (const piece of level) found.set(piece.id, piece)
    ids = nextIds(level)
  }
  return [...found.values()]
}

/** What lies inside these pieces, at any depth. */
export function selectPiecesWithin(db: Db, pieces: Piece[]): Promise<Piece[]> {
  const containerIds = (level: Piece[]): string[] =>
    level.filter(({ kind }) => kind !== 'item').map(({ id }) => id)
  return selectLevels(db, containerIds(pieces), item.parentId, containerIds)
}

/** The boxes and groups that these pieces lie in, at any depth. */
export function selectPiecesAround(db: Db, pieces: Piece[]): Promise<Piece[]> {
  const parentIds = (level: Piece[]): string[] =>
    level.flatMap(({ parentId }) => parentId ?? [])
  return selectLevels(db, parentIds(pieces), item.id, parentIds)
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

export async function amendItem(
  db: Db,
  id: string,
  changes: Partial<NewItem>,
): Promise<void> {
  await db.update(item).set(changes).where(eq(item.id, id))
}
