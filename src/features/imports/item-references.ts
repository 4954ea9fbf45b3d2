import { randomUUID } from 'node:crypto'

import { foldText } from '@film-crew/domain/text'
import type { Category } from '@film-crew/domain/warehouse/item-schemas'

import { listPeople } from '#/features/accounts/person-service.ts'
import { listShoots, listSubprojects } from '#/features/shoots/shoot-service.ts'
import { listCategories } from '#/features/warehouse/catalogue-service.ts'
import type { ImportedItem } from '#/features/warehouse/bulk-service.ts'
import type { Scope } from '#/lib/company.ts'
import { quoted } from './problems.ts'
import type { ItemRow } from './item-columns.ts'
import type { Problems } from './problems.ts'

const CATEGORY_DEPTH_LIMIT = 10

type Fields<TKey extends keyof ImportedItem> = Partial<Pick<ImportedItem, TKey>>

/** Turns the names in an item's row into the ids of what they name. */
export interface ItemReferences {
  holderOf: (row: ItemRow) => Fields<'holderUserId' | 'holderShootId'>
  shootOf: (
    row: ItemRow,
    stored?: ImportedItem,
  ) => Fields<'shootId' | 'subprojectId'>
  categoryOf: (row: ItemRow) => string | null | undefined
  /** Those that `categoryOf` had to make up, parents first. */
  newCategories: Category[]
}

export async function loadItemReferences(
  scope: Scope,
  problems: Problems,
): Promise<ItemReferences> {
  const people = new Map(
    (await listPeople(scope)).map(({ id, email }) => [email, id]),
  )
  const shoots = new Map(
    (await listShoots(scope)).map(({ id, name }) => [foldText(name), id]),
  )
  const subprojects = new Map(
    (await listSubprojects(scope)).map(({ id, shootId, name }) => [
      shootId + foldText(name),
      id,
    ]),
  )
  const categories = new Map(
    (await listCategories(scope)).map(({ id, parentId, name }) => [
      parentId + foldText(name),
      id,
    ]),
  )
  const newCategories: Category[] = []

  function categoryUnder(parentId: string | null, name: string): string {
    const foldedName = foldText(name)
    let id = categories.get(parentId + foldedName)
    if (!id) {
      id = randomUUID()
      categories.set(parentId + foldedName, id)
      newCategories.push({ id, parentId, name })
    }
    return id
  }

  return {
    newCategories,
    categoryOf: ({ number, values: { category } }) => {
      if (!category) return category
      if (category.length > CATEGORY_DEPTH_LIMIT)
        problems.add(
          number,
          'category',
          `At most ${CATEGORY_DEPTH_LIMIT} levels`,
        )
      return category.reduce<string | null>(categoryUnder, null)
    },
    holderOf: ({ number, values: { holder } }) => {
      if (!holder) return {}
      const holderUserId = people.get(holder.toLowerCase())
      if (holderUserId) return { holderUserId }
      const holderShootId = shoots.get(foldText(holder))
      if (!holderShootId)
        problems.add(
          number,
          'holder',
          `${quoted(holder)} is nobody’s email and no shoot’s name. Import people and shoots first`,
        )
      return { holderShootId }
    },
    shootOf: ({ number, values: { shoot, subproject } }, stored) => {
      const shootBefore = stored?.shootId ?? null
      const named = shoot ? shoots.get(foldText(shoot)) : null
      if (named === undefined) {
        problems.add(
          number,
          'shoot',
          `There is no shoot ${quoted(shoot ?? '')}. Import shoots first`,
        )
        return {}
      }
      const shootId = shoot === undefined ? shootBefore : named
      if (subproject === undefined && shootId === shootBefore) return {}
      if (!subproject) return { shootId, subprojectId: null }
      const subprojectId = subprojects.get(shootId + foldText(subproject))
      if (!subprojectId)
        problems.add(
          number,
          'subproject',
          shootId
            ? `The item’s shoot has no subproject ${quoted(subproject)}`
            : 'Needs a shoot',
        )
      return { shootId, subprojectId }
    },
  }
}
