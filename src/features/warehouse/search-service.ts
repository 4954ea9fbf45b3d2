import { RefusalError } from '@film-crew/domain/refusal'
import { categoryBranch } from '@film-crew/domain/warehouse/category-tree'
import type { ReadQuery } from '@film-crew/domain/reads'

import type { Db } from '#/db/database.ts'
import type { Scope } from '#/lib/company.ts'
import {
  selectCategories,
  selectEdition,
  selectListings,
} from './catalogue-store.ts'
import type { Listing } from './catalogue-store.ts'
import { searchTextOf, searchWordsOf } from './search-text.ts'

// Search reads a copy of the names and codes in memory. A trigram index can't serve one or two
// letters, and slows imports, which hold up every phone on the embedded database.

const PAGE_SIZE = 50
/** Small enough that phones' requests get their turns in between. */
const LOAD_BATCH = 2000

interface SearchEntry {
  id: string
  categoryId: string | null
  /** The folded name, code, legacy code and serial, each ended by a line break. */
  text: string
}

export interface SearchPage {
  ids: string[]
  total: number
  nextCursor: string | null
}

let copy: { edition: string; entries: Promise<SearchEntry[]> } | undefined

function entryOf(listing: Listing): SearchEntry {
  const { id, categoryId, name, code, legacyCode, serial } = listing
  const fields = [name, code, legacyCode ?? '', serial ?? '', '']
  return {
    id,
    categoryId,
    text: fields.map((field) => field && searchTextOf(field)).join('\n'),
  }
}

async function loadEntries(db: Db): Promise<SearchEntry[]> {
  const entries: SearchEntry[] = []
  let afterCode: string | undefined = ''
  while (afterCode !== undefined) {
    const batch: Listing[] = await selectListings(db, afterCode, LOAD_BATCH)
    entries.push(...batch.map(entryOf))
    afterCode = batch[LOAD_BATCH - 1]?.code
  }
  return packed(entries.sort((one, other) => (one.text < other.text ? -1 : 1)))
}

/** The same entries, laid out in memory in the order in which they are scanned, which is several times quicker. */
function packed(entries: SearchEntry[]): SearchEntry[] {
  const texts = entries
    .map(({ text }) => text)
    .join('\0')
    .split('\0')
  const categoryIds = new Map(
    entries.map(({ categoryId }) => [categoryId, categoryId]),
  )
  return entries.map(({ id, categoryId }, index) => ({
    id,
    categoryId: categoryIds.get(categoryId) ?? null,
    text: texts[index] ?? '',
  }))
}

async function currentEntries(db: Db): Promise<SearchEntry[]> {
  const edition = await selectEdition(db)
  if (!edition) return []
  if (copy?.edition !== edition) {
    const entries = loadEntries(db)
    copy = { edition, entries }
    entries.catch(() => (copy = undefined))
  }
  return copy.entries
}

/** Matches are in order of name, after any whose code or serial is the whole query. */
export async function searchCatalogue(
  { db }: Scope,
  { q = '', categoryId, cursor }: ReadQuery<'items'>,
): Promise<SearchPage> {
  const query = searchTextOf(q)
  const words = searchWordsOf(q)
  if (q && words.length === 0) return { ids: [], total: 0, nextCursor: null }
  const wholeField = `\n${query}\n`
  const branch = categoryId
    ? new Set<string | null>(
        categoryBranch(await selectCategories(db), categoryId),
      )
    : null

  const exact: SearchEntry[] = []
  const partial: SearchEntry[] = []
  for (const entry of await currentEntries(db)) {
    if (branch && !branch.has(entry.categoryId)) continue
    if (!words.every((word) => entry.text.includes(word))) continue
    if (query && entry.text.includes(wholeField)) exact.push(entry)
    else partial.push(entry)
  }
  const matches = exact.concat(partial)

  const start = cursor ? matches.findIndex(({ id }) => id === cursor) : 0
  if (start < 0)
    throw new RefusalError(
      400,
      'list_changed',
      'The list has changed. Search again.',
    )
  return {
    ids: matches.slice(start, start + PAGE_SIZE).map(({ id }) => id),
    total: matches.length,
    nextCursor: matches[start + PAGE_SIZE]?.id ?? null,
  }
}
