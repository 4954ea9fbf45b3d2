import { sql } from 'drizzle-orm'
import {
  NodePgDatabase,
  NodePgSession,
  NodePgTransaction,
} from 'drizzle-orm/node-postgres'
import { PgDialect } from 'drizzle-orm/pg-core'
import type { SQL } from 'drizzle-orm'
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase, PgSelectConfig } from 'drizzle-orm/pg-core'
import type pg from 'pg'

/** The database, or a transaction on it. Inside a transaction use only that one: the embedded database has one session. */
export type Db = PgDatabase<NodePgQueryResultHKT> & {
  /** Absent inside a transaction. */
  pool?: pg.Pool
}

/** Drizzle sends a limit as a parameter, and PostgreSQL then plans the statement anew each time. */
class LiteralLimitDialect extends PgDialect {
  override buildSelectQuery(config: PgSelectConfig): SQL {
    const { limit } = config
    if (!Number.isSafeInteger(limit)) return super.buildSelectQuery(config)
    return super.buildSelectQuery({
      ...config,
      limit: sql.raw(String(limit)) as never,
    })
  }
}

const dialect = new LiteralLimitDialect({ casing: 'snake_case' })
const transactions = new WeakMap<pg.PoolClient, Db>()

export function drizzleOnPool(pool: pg.Pool): Db {
  const session = new NodePgSession(pool, dialect, undefined)
  return Object.assign(new NodePgDatabase(dialect, session, undefined), {
    pool,
  })
}

/** For a client in a transaction. Each keeps its own, and with it the statements that `prepared` has built. */
export function drizzleOn(client: pg.PoolClient): Db {
  let db = transactions.get(client)
  if (!db) {
    const session = new NodePgSession(client, dialect, undefined)
    db = new NodePgTransaction(dialect, session, undefined)
    transactions.set(client, db)
  }
  return db
}
