import { asc, gt } from 'drizzle-orm'

import { foldText } from '@film-crew/domain/text'
import type { Category, Item } from '@film-crew/domain/warehouse/item-schemas'

import { onlyRow } from '#/db/database.ts'
import { catalogue, category, item } from '#/db/schema/warehouse.ts'
import type { BulkStatement } from '#/db/bulk-write.ts'
import type { Db } from '#/db/database.ts'

export type Listing = Pick<
  Item,
  'id' | 'name' | 'code' | 'legacyCode' | 'serial' | 'categoryId'
>

export function selectCategories(db: Db): Promise<Category[]> {
  return db
    .select({
      id: category.id,
      parentId: category.parentId,
      name: category.name,
    })
    .from(category)
    .orderBy(asc(category.foldedName))
}

export async function upsertCategory(
  db: Db,
  parentId: string | null,
  name: string,
): Promise<string> {
  const foldedName = foldText(name)
  return onlyRow(
    await db
      .insert(category)
      .values({ parentId, name, foldedName })
      .onConflictDoUpdate({
        target: [category.parentId, category.foldedName],
        set: { foldedName },
      })
      .returning({ id: category.id }),
  ).id
}

export async function selectEdition(db: Db): Promise<string | undefined> {
  const [found] = await db.select().from(catalogue)
  return found?.edition
}

/** A new edition tells each server that its copy for search is old. */
export function newEditionStatements(): BulkStatement[] {
  const text = `insert into catalogue ("only") values ($1)
    on conflict ("only") do update set edition = gen_random_uuid()`
  return [{ text, rows: 'true' }]
}

export function selectListings(
  db: Db,
  afterCode: string,
  limit: number,
): Promise<Listing[]> {
  return db
    .select({
      id: item.id,
      name: item.name,
      code: item.code,
      legacyCode: item.legacyCode,
      serial: item.serial,
      categoryId: item.categoryId,
    })
    .from(item)
    .where(gt(item.code, afterCode))
    .orderBy(asc(item.code))
    .limit(limit)
}
