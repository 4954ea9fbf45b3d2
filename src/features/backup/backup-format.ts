import { z } from 'zod'

import { RefusalError } from '@film-crew/domain/refusal'

// A backup is a gzipped tar of
//   manifest.json
//   tables/<name>.jsonl   a line for each row: a JSON array of its columns as PostgreSQL's text, or null
//   photos/<file>
// Every later release must go on reading this.

export const BACKUP_FORMAT = 1
export const MANIFEST_FILE = 'manifest.json'
export const TABLES_FOLDER = 'tables'
export const PHOTOS_FOLDER = 'photos'

const tableSchema = z.object({
  name: z.string().regex(/^\w+$/),
  columns: z.array(z.string()),
  rowCount: z.int(),
})
export type SavedTable = z.infer<typeof tableSchema>

const manifestSchema = z.object({
  product: z.literal('film-crew'),
  format: z.literal(BACKUP_FORMAT),
  release: z.string(),
  madeAt: z.string(),
  /** The last migration that the database had, by its stamp in drizzle/meta/_journal.json. */
  migration: z.number(),
  tables: z.array(tableSchema),
  photoFileCount: z.int(),
})
export type Manifest = z.infer<typeof manifestSchema>

export function tableFileOf(name: string): string {
  return `${TABLES_FOLDER}/${name}.jsonl`
}

export function damagedBackup(detail: string): Error {
  return new RefusalError(
    400,
    'backup_damaged',
    `This is not a whole Film Crew backup (${detail}). Nothing was restored.`,
  )
}

export function newerBackup(release: string): Error {
  return new RefusalError(
    400,
    'backup_too_new',
    `This backup was made by a later release (${release}). Upgrade, then restore it.`,
  )
}

export function parseManifest(content: unknown): Manifest {
  const later = manifestSchema
    .pick({ product: true, release: true })
    .extend({ format: z.int().gt(BACKUP_FORMAT) })
    .safeParse(content)
  if (later.success) throw newerBackup(later.data.release)
  const manifest = manifestSchema.safeParse(content)
  if (!manifest.success) throw damagedBackup('it has no manifest')
  return manifest.data
}
