import { and, asc, eq, getTableColumns, gt, sql } from 'drizzle-orm'
import type { SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import type { Item, Piece } from '@film-crew/domain/warehouse/item-schemas'

import { onlyRow } from '#/db/database.ts'
import { item } from '#/db/schema/warehouse.ts'
import type { Db } from '#/db/database.ts'
import { holderNameOf } from './holder-store.ts'

export type StoredItem = Omit<Item, 'photoIds' | 'openFault'>
export type NewItem = typeof item.$inferInsert

/** Small enough that phones' requests get their turns in between. */
const BATCH = 500

const itemColumns = {
  ...getTableColumns(item),
  holderName: holderNameOf(item.holderUserId, item.holderShootId),
  followsKitId: sql<string | null>`null`,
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

async function inBatches<TRow>(
  ids: string[],
  select: (batch: string[]) => Promise<TRow[]>,
): Promise<TRow[]> {
  const batches: TRow[][] = []
  for (let start = 0; start < ids.length; start += BATCH)
    batches.push(await select(ids.slice(start, start + BATCH)))
  return batches.flat()
}

/** In order of code. The ids come first, as one value, so that the rows can follow in batches. */
async function selectPieces(db: Db, where?: SQL): Promise<Piece[]> {
  const { ids } = onlyRow(
    await db
      .select({
        ids: sql<
          string | null
        >`string_agg(${item.id}::text, ',' order by ${item.code})`,
      })
      .from(item)
      .where(where),
  )
  return inBatches(ids?.split(',') ?? [], (batch) =>
    db
      .select(pieceColumns)
      .from(item)
      .where(isOneOf(item.id, batch))
      .orderBy(asc(item.code)),
  )
}

export interface ShootPart {
  shootId: string
  subprojectId?: string
}

function selectShootPage(
  db: Db,
  { shootId, subprojectId }: ShootPart,
  afterCode: string,
  limit: number,
  where?: SQL,
): Promise<Piece[]> {
  return db
    .select(pieceColumns)
    .from(item)
    .where(
      and(
        eq(item.shootId, shootId),
        subprojectId ? eq(item.subprojectId, subprojectId) : undefined,
        gt(item.code, afterCode),
        where,
      ),
    )
    .orderBy(asc(item.code))
    .limit(limit)
}

export async function selectPiecesOfShoot(
  db: Db,
  part: ShootPart,
): Promise<Piece[]> {
  const pieces: Piece[] = []
  for (;;) {
    const page = await selectShootPage(
      db,
      part,
      pieces.at(-1)?.code ?? '',
      BATCH,
    )
    pieces.push(...page)
    if (page.length < BATCH) return pieces
  }
}

/** Unmeasured items, and the boxes and groups that may hold some. */
export function selectPiecesToMeasure(
  db: Db,
  part: ShootPart,
  afterCode: string,
  limit: number,
): Promise<Piece[]> {
  const { kind, lengthCm, widthCm, heightCm, weightKg } = item
  const mayNeedWork = sql`(${kind} <> 'item' or num_nulls(${lengthCm}, ${widthCm}, ${heightCm}, ${weightKg}) > 0)`
  return selectShootPage(db, part, afterCode, limit, mayNeedWork)
}

/** Follows a link from level to level. */
async function selectLevels<TRow extends Piece>(
  start: Piece[],
  nextIds: (level: Piece[]) => string[],
  select: (ids: string[]) => Promise<TRow[]>,
): Promise<TRow[]> {
  const found = new Map<string, TRow>()
  let ids = nextIds(start)
  while (ids.length > 0) {
    const rows = await inBatches([...new Set(ids)], select)
    const level = rows.filter(({ id }) => !found.has(id))
    for (const piece of level) found.set(piece.id, piece)
    ids = nextIds(level)
  }
  return [...found.values()]
}

/** What lies inside these pieces, at any depth. */
export function selectPiecesWithin(db: Db, pieces: Piece[]): Promise<Piece[]> {
  return selectLevels(
    pieces,
    (level) => level.filter(({ kind }) => kind !== 'item').map(({ id }) => id),
    (ids) => selectPieces(db, isOneOf(item.parentId, ids)),
  )
}

/** The boxes and groups that these pieces lie in, at any depth. */
export function selectKitsAround(
  db: Db,
  pieces: Piece[],
): Promise<StoredItem[]> {
  return selectLevels(
    pieces,
    (level) => level.flatMap(({ parentId }) => parentId ?? []),
    (ids) => selectItems(db, ids),
  )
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

export async function updateItemRow(
  db: Db,
  id: string,
  changes: Partial<NewItem>,
): Promise<void> {
  await db.update(item).set(changes).where(eq(item.id, id))
}
