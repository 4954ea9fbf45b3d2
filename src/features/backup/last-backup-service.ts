import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { z } from 'zod'

import { writeWholeFile } from '#/disk/scratch-files.ts'
import { readInstallation } from '#/lib/company.ts'
import type { Scope } from '#/lib/company.ts'

// A file, since a backup only reads the database, and must work when that can't be written.

const recordSchema = z.object({
  installationId: z.string().optional(),
  /** The instant whose data the backup holds. */
  madeAt: z.string(),
})

const recordPath = (dataFolder: string): string =>
  join(dataFolder, 'last-backup.json')

/** False when the folder can't be written, which fails no backup or restore. */
export function recordBackup(
  dataFolder: string,
  record: z.infer<typeof recordSchema>,
): Promise<boolean> {
  // The server may run as another account than the backup.
  return writeWholeFile(
    recordPath(dataFolder),
    JSON.stringify(record),
    0o644,
  ).then(
    () => true,
    () => false,
  )
}

export async function findLastBackup({
  db,
  dataFolder,
}: Scope): Promise<string | null> {
  const record = await readFile(recordPath(dataFolder), 'utf8')
    .then((text) => recordSchema.parse(JSON.parse(text)))
    .catch(() => null)
  const { installationId } = await readInstallation(db)
  return record?.installationId === installationId ? record.madeAt : null
}
