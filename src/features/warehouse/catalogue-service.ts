import type { Category } from '@film-crew/domain/warehouse/item-schemas'

import { runStatements } from '#/db/bulk-write.ts'
import type { Scope } from '#/lib/company.ts'
import {
  newEditionStatements,
  selectCategories,
  upsertCategory,
} from './catalogue-store.ts'

export function listCategories({ db }: Scope): Promise<Category[]> {
  return selectCategories(db)
}

/** The id of the category at the end of a path such as Camera, Bodies. Missing ones are added. */
export async function ensureCategory(
  { db }: Scope,
  path: string[],
): Promise<string | null> {
  let id: string | null = null
  for (const name of path) id = await upsertCategory(db, id, name)
  return id
}

/** Call it in the transaction that adds items, or changes their names, codes, serials or categories. */
export function markCatalogueChanged({ db }: Scope): Promise<void> {
  return runStatements(db, newEditionStatements())
}
