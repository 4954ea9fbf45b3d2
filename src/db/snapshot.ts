import { join } from 'node:path'
import type pg from 'pg'

import { openDatabaseCopy } from './embedded/database-copy.ts'
import { finishLongWrites } from './long-write.ts'
import { connectPostgres } from './postgres.ts'
import { inClientTransaction } from './transaction.ts'
import type { DatabaseOptions } from './database.ts'

/** Reads the database as of one instant, for as long as it takes, without changing it or keeping anyone waiting. */
export async function readSnapshot<TResult>(
  { dataFolder, databaseUrl }: DatabaseOptions,
  scratch: string,
  read: (client: pg.ClientBase) => Promise<TResult>,
): Promise<TResult> {
  // The embedded database has one session, so a copy of it is read.
  const { pool, close } = databaseUrl
    ? connectPostgres(databaseUrl, false)
    : await openDatabaseCopy(dataFolder, join(scratch, 'database'))
  try {
    await finishLongWrites(pool)
    return await inClientTransaction(
      pool,
      read,
      'begin isolation level repeatable read read only',
    )
  } finally {
    await close()
  }
}
