import { labelStatements } from '#/features/codes/code-service.ts'
import type { BulkStatement, Changes } from '#/db/bulk-write.ts'
import type { Scope } from '#/lib/company.ts'
import { itemRowStatements, selectAllItems } from './bulk-store.ts'
import type { ImportedItem } from './bulk-store.ts'
import type { NewItem } from './item-store.ts'

export { categoryStatements } from './bulk-store.ts'
export { newEditionStatements } from './catalogue-store.ts'
export type { ImportedItem }

export interface ItemChange {
  added?: NewItem & { id: string }
  changed?: Changes<NewItem>
}

export function listAllItems({ db }: Scope): Promise<ImportedItem[]> {
  return selectAllItems(db)
}

/** A weight that comes with no word of contents is the empty one. */
function withWeighing(changes: Changes<NewItem>): Changes<NewItem> {
  return changes.weightKg === undefined
    ? changes
    : { weighedWithContents: false, ...changes }
}

/** The items with their labels. Follow the last of them with `newEditionStatements`. */
export function itemStatements(changes: ItemChange[]): BulkStatement[] {
  const added = changes.flatMap((change) => change.added ?? [])
  const changed = changes.flatMap((change) => change.changed ?? [])
  return [
    ...itemRowStatements(added, changed.map(withWeighing)),
    ...labelStatements('item', added, changed),
  ]
}
