import pg from 'pg'
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'

import { drizzleOn } from './dialect.ts'
import { connectEmbedded } from './embedded/connection.ts'
import { connectPostgres } from './postgres.ts'
import type { Connection } from './pool.ts'

/** The database, or a transaction on it. Inside a transaction use only that one: the embedded database has one session. */
export type Db = PgDatabase<NodePgQueryResultHKT>

export interface DatabaseOptions {
  dataFolder: string
  databaseUrl?: string
  /** A server runs the embedded database itself; a command uses a running server's. */
  isServer?: boolean
  inMemory?: boolean
}

export interface OpenDatabase extends Connection {
  db: Db
  isEmbedded: boolean
  /** The embedded database of another process, usually a running server. */
  isBorrowed: boolean
}

export async function connectDatabase(
  options: DatabaseOptions,
): Promise<OpenDatabase> {
  const { dataFolder, databaseUrl, isServer = false } = options
  const connection = databaseUrl
    ? { ...connectPostgres(databaseUrl, isServer), isBorrowed: false }
    : await connectEmbedded(dataFolder, options)
  return {
    ...connection,
    isEmbedded: !databaseUrl,
    db: drizzleOn(connection.pool),
  }
}

/** PostgreSQL's own error behind one that Drizzle threw. */
export function postgresErrorOf(error: unknown): pg.DatabaseError | null {
  const cause = error instanceof Error && error.cause ? error.cause : error
  return cause instanceof pg.DatabaseError ? cause : null
}

/** The row of a statement that always yields one. */
export function onlyRow<TRow>(rows: TRow[]): TRow {
  const [row] = rows
  if (row === undefined) throw new Error('The statement returned no row')
  return row
}
