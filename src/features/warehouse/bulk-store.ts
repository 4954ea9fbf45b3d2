import { asc, gt } from 'drizzle-orm'

import { foldText } from '@film-crew/domain/text'
import type { Category } from '@film-crew/domain/warehouse/item-schemas'

import { bulkInsert, bulkUpdate } from '#/db/bulk-write.ts'
import { category, item } from '#/db/schema/warehouse.ts'
import type { BulkStatement, Changes } from '#/db/bulk-write.ts'
import type { Db } from '#/db/database.ts'
import type { NewItem } from './item-store.ts'

const PAGE_ROWS = 1000

export type ImportedItem = typeof item.$inferSelect

/** In pages, between which the phones get their turn. */
export async function selectAllItems(db: Db): Promise<ImportedItem[]> {
  const items: ImportedItem[] = []
  for (;;) {
    const page = await db
      .select()
      .from(item)
      .where(gt(item.code, items.at(-1)?.code ?? ''))
      .orderBy(asc(item.code))
      .limit(PAGE_ROWS)
    items.push(...page)
    if (page.length < PAGE_ROWS) return items
  }
}

export function categoryStatements(categories: Category[]): BulkStatement[] {
  return bulkInsert(
    category,
    categories.map((one) => ({ ...one, foldedName: foldText(one.name) })),
  )
}

export function itemRowStatements(
  added: NewItem[],
  changed: Changes<NewItem>[],
): BulkStatement[] {
  return [...bulkInsert(item, added), ...bulkUpdate(item, changed)]
}
