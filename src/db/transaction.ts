import type pg from 'pg'

import { drizzleOn } from './dialect.ts'
import type { Db } from './dialect.ts'

/** A transaction for plain SQL, without Drizzle. */
export async function inClientTransaction<TResult>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<TResult>,
  begin = 'begin',
): Promise<TResult> {
  const client = await pool.connect()
  try {
    await client.query(begin)
    const result = await work(client)
    await client.query('commit')
    client.release()
    return result
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    )
    throw error
  }
}

/** Inside another transaction it is a savepoint. */
export function inDbTransaction<TResult>(
  db: Db,
  work: (db: Db) => Promise<TResult>,
): Promise<TResult> {
  return db.pool
    ? inClientTransaction(db.pool, (client) => work(drizzleOn(client)))
    : db.transaction(work)
}
