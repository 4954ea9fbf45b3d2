import { randomUUID } from 'node:crypto'

import { foldCode } from '@film-crew/domain/codes/label-codes'
import type { RowChange } from '@film-crew/domain/imports/import-schemas'

import { findRival, loadCodeOwners } from '#/features/codes/code-service.ts'
import {
  categoryStatements,
  itemStatements,
  listAllItems,
  newEditionStatements,
} from '#/features/warehouse/bulk-service.ts'
import type { CodeOwners } from '#/features/codes/code-service.ts'
import type {
  ItemChange,
  ImportedItem,
} from '#/features/warehouse/bulk-service.ts'
import type { Scope } from '#/lib/company.ts'
import { ChangeList, fieldChange, fieldChanges } from './change-list.ts'
import { HEADER_GUESSES } from './header-guesses.ts'
import { differences, hasFields, inSlices } from './import-plan.ts'
import { itemColumns } from './item-columns.ts'
import { loadItemReferences } from './item-references.ts'
import { quoted } from './problems.ts'
import type { Importer } from './import-plan.ts'
import type { ItemRow } from './item-columns.ts'
import type { ItemReferences } from './item-references.ts'
import type { Problems } from './problems.ts'

/** An item as it will be once the file is in. */
interface Placed {
  id: string
  code: string
  kind: ImportedItem['kind']
  stored?: ImportedItem
  row?: ItemRow
  parent?: Placed
  depth?: number
}

/** Finds items by code: exactly, or else by the one that folds alike. */
class ItemIndex {
  readonly exact = new Map<string, Placed>()
  private readonly folded = new Map<string, Placed[]>()

  add(placed: Placed): void {
    this.exact.set(placed.code, placed)
    this.folded.set(foldCode(placed.code), [...this.alike(placed.code), placed])
  }

  alike(code: string): Placed[] {
    return this.folded.get(foldCode(code)) ?? []
  }

  find(code: string): Placed | undefined {
    const [only, another] = this.alike(code)
    return this.exact.get(code) ?? (another ? undefined : only)
  }
}

function codesOfOtherRecords(scope: Pick<Scope, 'db'>): Promise<CodeOwners> {
  return loadCodeOwners(scope, { types: ['device', 'vehicle'] })
}

function placeItems(
  storedItems: ImportedItem[],
  rows: ItemRow[],
  problems: Problems,
): Placed[] {
  const index = new ItemIndex()
  const byId = new Map<string, Placed>()
  for (const stored of storedItems) {
    const placed = {
      id: stored.id,
      code: stored.code,
      kind: stored.kind,
      stored,
    }
    index.add(placed)
    byId.set(placed.id, placed)
  }
  for (const row of rows) {
    const same = index.exact.get(row.key)
    const [near] = index.alike(row.key)
    if (near && !same)
      problems.add(
        row.number,
        'code',
        near.stored
          ? `${quoted(row.key)} is nearly the stored ${quoted(near.code)}. Write it that way to update that item, or give it another code`
          : `${quoted(row.key)} is nearly ${quoted(near.code)}, in row ${near.row?.number}`,
      )
    const placed: Placed = same ?? {
      id: randomUUID(),
      code: row.key,
      kind: 'item',
    }
    placed.row = row
    placed.kind = row.values.kind ?? placed.kind
    if (!same) index.add(placed)
  }

  for (const placed of index.exact.values()) {
    const { row, stored } = placed
    const typed = row?.values.parent
    if (typed === undefined) placed.parent = byId.get(stored?.parentId ?? '')
    else if (typed) placed.parent = index.find(typed)
    const { parent } = placed
    if (row && typed && parent?.kind !== 'box' && parent?.kind !== 'group') {
      const cause = parent
        ? 'is neither a box nor a group'
        : 'is no item’s code'
      problems.add(row.number, 'parent', `${quoted(typed)} ${cause}`)
    } else if (parent?.kind === 'item' && parent.row) {
      const cause = `Must be box or group, since ${quoted(placed.code)} is inside it`
      problems.add(parent.row.number, 'kind', cause)
    }
  }
  return [...index.exact.values()]
}

/** Walks up from each item once, without recursion, since a file can chain any number of them. */
function measureDepths(items: Placed[], problems: Problems): void {
  for (const start of items) {
    const path = new Set<Placed>()
    let at: Placed | undefined = start
    for (; at && at.depth === undefined && !path.has(at); at = at.parent)
      path.add(at)
    const climbed = [...path]
    const loop = at && path.has(at) ? climbed.slice(climbed.indexOf(at)) : []
    for (const { row } of loop)
      if (row) problems.add(row.number, 'parent', 'Puts the item inside itself')
    let depth = at?.depth ?? 0
    for (const placed of climbed.reverse()) placed.depth = ++depth
  }
}

function mergeSpecs(
  stored: Record<string, string>,
  given: ItemRow['others'],
): Record<string, string> {
  const specs = new Map(Object.entries(stored))
  for (const [header, text] of given) {
    const name =
      Object.keys(stored).find(
        (known) => known.toLowerCase() === header.toLowerCase(),
      ) ?? header
    if (text === null) specs.delete(name)
    else specs.set(name, text)
  }
  return Object.fromEntries(specs)
}

function changeOf(
  { id, code, kind, stored, parent }: Placed,
  row: ItemRow,
  references: ItemReferences,
): ItemChange | null {
  const { values } = row
  const given = {
    name: values.name ?? undefined,
    legacyCode: values.legacy_code,
    serial: values.serial,
    categoryId: references.categoryOf(row),
    kind,
    ...references.shootOf(row, stored),
    parentId: parent?.id ?? null,
    // An empty cell must not wipe what a measuring run has found since.
    lengthCm: values.length_cm ?? undefined,
    widthCm: values.width_cm ?? undefined,
    heightCm: values.height_cm ?? undefined,
    weightKg: values.weight_kg ?? undefined,
    specs: mergeSpecs(stored?.specs ?? {}, row.others),
  }
  if (!stored) {
    const status = values.status ?? (values.holder ? 'out' : 'available')
    const live = { status, ...references.holderOf(row) }
    return { added: { id, code, ...given, name: given.name ?? '', ...live } }
  }
  const changes = differences(stored, given)
  return hasFields(changes) ? { changed: { id, ...changes } } : null
}

function describeChange(
  row: ItemRow,
  stored: ImportedItem,
  { specs = stored.specs, ...fields }: Partial<ImportedItem>,
): RowChange['fields'] {
  const changedSpecs = Object.keys({ ...stored.specs, ...specs }).filter(
    (name) => stored.specs[name] !== specs[name],
  )
  return [
    ...fieldChanges(row, stored, fields),
    ...changedSpecs.map((name) =>
      fieldChange(name, stored.specs[name], specs[name]),
    ),
  ]
}

export const itemImporter: Importer<typeof itemColumns> = {
  layout: {
    columns: itemColumns,
    guesses: HEADER_GUESSES.items,
    key: 'code',
    identify: (code) => code,
    keepsOthers: true,
  },
  plan: async (scope, { rows, problems }) => {
    const references = await loadItemReferences(scope, problems)
    const taken = await codesOfOtherRecords(scope)
    const items = placeItems(await listAllItems(scope), rows, problems)
    measureDepths(items, problems)
    // A box goes in before its contents.
    items.sort((one, other) => (one.depth ?? 0) - (other.depth ?? 0))

    const changes: ItemChange[] = []
    const list = new ChangeList()
    for (const placed of items) {
      const { id, row, stored, code } = placed
      if (!row) continue
      if (!stored && !row.values.name)
        problems.add(row.number, 'name', 'Required for a new item')
      const owner =
        !stored && findRival(taken, { targetType: 'item', targetId: id }, code)
      if (owner)
        problems.add(
          row.number,
          'code',
          `${quoted(code)} is already on a ${owner.targetType}`,
        )
      const change = changeOf(placed, row, references)
      if (!change) continue
      changes.push(change)
      if (stored)
        list.noteChanged(row, stored.name, () =>
          describeChange(row, stored, change.changed ?? {}),
        )
      else list.noteAdded(row, change.added?.name)
    }
    const newCodes = new Set(
      changes.flatMap(({ added }) => (added ? foldCode(added.code) : [])),
    )
    return {
      list,
      claims: {
        keys: [...newCodes],
        areFree: async (db) =>
          [...(await codesOfOtherRecords({ db })).keys()].every(
            (code) => !newCodes.has(code),
          ),
      },
      prepare: () => [
        ...inSlices(references.newCategories, categoryStatements),
        ...inSlices(changes, itemStatements),
        ...(changes.length > 0 ? [newEditionStatements()] : []),
      ],
    }
  },
}
