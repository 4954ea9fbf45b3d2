import pg from 'pg'

import { drizzleOnPool } from './dialect.ts'
import { connectEmbedded } from './embedded/connection.ts'
import { connectPostgres } from './postgres.ts'
import type { Db } from './dialect.ts'
import type { Connection } from './pool.ts'

export type { Db }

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
    db: drizzleOnPool(connection.pool),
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
