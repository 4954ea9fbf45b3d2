import { afterAll, expect, test } from 'vitest'
import { rmSync } from 'node:fs'

import { connectDatabase } from '#/db/database.ts'
import { inClientTransaction } from '#/db/transaction.ts'
import { applyMigrations } from '#/db/migrations.ts'
import { scratchFolder } from '#/testing/film-crew-process.ts'
import { createTestDatabase } from '#/testing/test-server.ts'
import journal from '../../../drizzle/meta/_journal.json'

const LAST_MIGRATION_OF_0_1_0 = journal.entries[6]!.when
const dataFolder = scratchFolder()
afterAll(() => rmSync(dataFolder, { recursive: true }))

test('a database that holds codes which differ only in case is upgraded whole', async () => {
  const databaseUrl = await createTestDatabase()
  const { pool, close } = await connectDatabase({
    dataFolder,
    databaseUrl,
    inMemory: true,
  })
  try {
    await inClientTransaction(pool, async (client) => {
      await applyMigrations(client, LAST_MIGRATION_OF_0_1_0)
      await client.query(`
        insert into label_code (target_id, target_type, legacy, code, key)
        select gen_random_uuid(), 'item', false, code, lower(code)
        from unnest(array['CAM-2', 'cam-2', 'Cam-2', 'CAM-3']) as code`)
    })
    await inClientTransaction(pool, applyMigrations)

    const { rows } = await pool.query(
      'select key, twin from label_code order by key, twin',
    )
    expect(rows.map(({ key, twin }) => `${key} ${twin}`)).toEqual([
      'cam-2 false',
      'cam-2 true',
      'cam-2 true',
      'cam-3 false',
    ])
  } finally {
    await close()
  }
})
