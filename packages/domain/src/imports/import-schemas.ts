import { z } from 'zod'

import { RefusalError } from '../refusal.ts'

export const IMPORT_KINDS = ['people', 'shoots', 'vehicles', 'items'] as const
export type ImportKind = (typeof IMPORT_KINDS)[number]

export const IMPORT_NOUNS: Record<ImportKind, [one: string, many: string]> = {
  people: ['person', 'people'],
  shoots: ['shoot', 'shoots'],
  vehicles: ['vehicle', 'vehicles'],
  items: ['item', 'items'],
}

export const IMPORT_BYTE_LIMIT = 50 * 1024 * 1024

export function refuseIfTooLarge(byteCount: number): void {
  if (byteCount > IMPORT_BYTE_LIMIT)
    throw new RefusalError(
      413,
      'file_too_large',
      'An import can be at most 50 MB. Split the file.',
    )
}

/** What would settle a problem without changing the file. */
export const PROBLEM_CODES = [
  'ambiguous_date',
  'wrong_date_order',
  'ambiguous_number',
] as const
export type ProblemCode = (typeof PROBLEM_CODES)[number]

export const problemSchema = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  column: z.string().nullable(),
  message: z.string(),
  code: z.enum(PROBLEM_CODES).optional(),
})
export type Problem = z.infer<typeof problemSchema>

const rowChangeSchema = z.object({
  row: z.int(),
  key: z.string(),
  name: z.string(),
  isNew: z.boolean(),
  /** `from` is null where the old value is not shown. */
  fields: z.array(
    z.object({
      label: z.string(),
      from: z.string().nullable(),
      to: z.string(),
    }),
  ),
})
export type RowChange = z.infer<typeof rowChangeSchema>

/** What a file would change, and what stands in its way. */
export const importCheckSchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  /** The first hundred that add a record, and the first hundred that change one. */
  changes: z.array(rowChangeSchema),
  problemCount: z.int(),
  /** The first thousand, by row. */
  problems: z.array(problemSchema),
  /** What the file says and the import leaves as it is. */
  notes: z.array(z.string()),
  /** Headers that are none of our columns. */
  specHeaders: z.array(z.string()),
  unreadHeaders: z.array(z.string()),
})
export type ImportCheck = z.infer<typeof importCheckSchema>
