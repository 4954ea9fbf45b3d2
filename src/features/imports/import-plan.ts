import type { BulkWrite, Slice } from '#/db/long-write.ts'
import type { ActorScope } from '#/lib/company.ts'
import type { ChangeList } from './change-list.ts'
import type { Columns, SheetLayout } from './sheet-header.ts'
import type { Sheet } from './sheet.ts'

const SLICE_RECORDS = 400

/** `total` is 0 for a stage whose length is not known. */
export type Progress = (stage: string, done: number, total: number) => void

export interface GeneratedPassword {
  email: string
  password: string
}

/** What a file would change, worked out with nothing stored yet. */
export interface ImportPlan {
  list: ChangeList
  /** Called only for a file with no problems, and never in a dry run. */
  prepare: (progress: Progress) => Promise<Slice[]> | Slice[]
  claims?: BulkWrite['claims']
  /** What the file says and the import leaves as it is. */
  notes?: string[]
  /** Those that were generated, to be shown once the file is stored. */
  passwords?: GeneratedPassword[]
}

export interface Importer<TColumns extends Columns> {
  layout: SheetLayout<TColumns>
  /** Adds what it finds wrong to the sheet's problems. */
  plan: (scope: ActorScope, sheet: Sheet<TColumns>) => Promise<ImportPlan>
}

export function inSlices<TRecord>(
  records: TRecord[],
  write: (some: TRecord[]) => Slice,
  size = SLICE_RECORDS,
): Slice[] {
  const slices: Slice[] = []
  for (let start = 0; start < records.length; start += size)
    slices.push(write(records.slice(start, start + size)))
  return slices
}

/** The given fields that differ from the stored ones. */
export function differences<TFields extends object>(
  stored: { [TKey in keyof TFields]?: unknown },
  given: TFields,
): Partial<TFields> {
  const changes: Partial<TFields> = {}
  for (const key in given) {
    const value = given[key]
    if (value === undefined || value === stored[key]) continue
    if (JSON.stringify(value) !== JSON.stringify(stored[key]))
      changes[key] = value
  }
  return changes
}

export function hasFields(changes: object): boolean {
  return Object.keys(changes).length > 0
}
