import { sql } from 'drizzle-orm'
import { NodePgDatabase, NodePgSession } from 'drizzle-orm/node-postgres'
import { PgDialect } from 'drizzle-orm/pg-core'
import type { SQL } from 'drizzle-orm'
import type { PgSelectConfig } from 'drizzle-orm/pg-core'
import type pg from 'pg'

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

export function drizzleOn(pool: pg.Pool | pg.PoolClient): NodePgDatabase {
  const dialect = new LiteralLimitDialect({ casing: 'snake_case' })
  return new NodePgDatabase(
    dialect,
    new NodePgSession(pool, dialect, undefined),
    undefined,
  )
}
