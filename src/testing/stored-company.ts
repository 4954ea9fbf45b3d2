import { createHash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { connectDatabase } from '#/db/database.ts'
import { inClientTransaction } from '#/db/transaction.ts'
import { listPhotoFiles } from '#/features/backup/backup-files.ts'
import { SIGN_IN_TABLES } from '#/features/backup/backup-service.ts'
import { selectTableShapes } from '#/features/backup/backup-store.ts'

export interface CompanyEnv extends Record<string, string | undefined> {
  FILM_CREW_DATA: string
}

/** Every row, key, index and photo of a company, but for who is signed in and when it was restored. */
export async function storedCompany({
  FILM_CREW_DATA,
  DATABASE_URL,
}: CompanyEnv) {
  const { pool, close } = await connectDatabase({
    dataFolder: FILM_CREW_DATA,
    databaseUrl: DATABASE_URL,
  })
  const tables: Record<string, any[]> = {}
  const structure = await inClientTransaction(pool, async (client) => {
    await client.query(`set local timezone = 'UTC'`)
    for (const { name } of await selectTableShapes(client)) {
      if (SIGN_IN_TABLES.includes(name)) continue
      const { rows } = await client.query(
        `select to_jsonb(whole) - 'restored_at' as row from "${name}" as whole order by to_json(whole)::text collate "C"`,
      )
      tables[name] = rows.map(({ row }) => row)
    }
    const { rows } = await client.query(`
      select concat(conname, ' ', condeferred) as part from pg_constraint
      where connamespace = 'public'::regnamespace and contype <> 'n'
      union all select indexname from pg_indexes where schemaname = 'public'`)
    return rows.map(({ part }) => part).sort()
  }).finally(close)

  const photos: Record<string, string> = {}
  for (const name of await listPhotoFiles(join(FILM_CREW_DATA, 'photos'))) {
    const bytes = await readFile(join(FILM_CREW_DATA, 'photos', name))
    photos[name] = createHash('sha256').update(bytes).digest('hex')
  }
  return { tables, structure, photos }
}
