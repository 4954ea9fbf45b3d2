import pg from 'pg'
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'

import { drizzleOn } from './dialect.ts'
import { openEmbedded } from './embedded/folder-owner.ts'
import { PREPARING_POOL } from './embedded/preparing-client.ts'
import { finishLongWrites, inClientTransaction } from './long-write.ts'
import { applyMigrations, lockMigrations } from './migrations.ts'

/** The database, or a transaction on it. Inside a transaction use only that one: the embedded database has one session. */
export type Db = PgDatabase<NodePgQueryResultHKT>

export interface DatabaseOptions {
  dataFolder: string
  databaseUrl?: string
  /** A server must own the embedded database; a command may borrow it from one. */
  mustOwn?: boolean
  inMemory?: boolean
}

export interface OpenDatabase {
  db: Db
  pool: pg.Pool
  isEmbedded: boolean
  /** The embedded database of another process, usually a running server. */
  isBorrowed: boolean
  close: () => Promise<void>
}

const OWNER_HANDOVER_TRIES = 20

function poolFor(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool(config)
  // A dropped connection fails its query and is replaced; unheard, the event would end the process.
  const ignore = (): void => undefined
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore))
  return pool
}

async function connectEmbedded(
  options: DatabaseOptions,
  triesLeft: number,
): Promise<Omit<OpenDatabase, 'db'>> {
  const embedded = await openEmbedded(options.dataFolder, {
    mustOwn: options.mustOwn ?? false,
    inMemory: options.inMemory ?? false,
  })
  const pool = poolFor({
    host: embedded.socketFolder,
    port: 5432,
    user: 'postgres',
    ssl: false,
    max: 1,
    idleTimeoutMillis: 0,
    ...(embedded.isOwner && PREPARING_POOL),
  })
  const close = (): Promise<void> => pool.end().then(embedded.close)
  try {
    await pool.query('select 1')
    return { pool, isEmbedded: true, isBorrowed: !embedded.isOwner, close }
  } catch (error) {
    await close()
    // The owner was another command, and has just finished.
    if (triesLeft === 0) throw error
    await new Promise((resume) => setTimeout(resume, 250))
    return connectEmbedded(options, triesLeft - 1)
  }
}

export async function connectDatabase(
  options: DatabaseOptions,
): Promise<OpenDatabase> {
  const pool = options.databaseUrl
    ? poolFor({
        connectionString: options.databaseUrl,
        connectionTimeoutMillis: 15_000,
      })
    : null
  const connection = pool
    ? { pool, isEmbedded: false, isBorrowed: false, close: () => pool.end() }
    : await connectEmbedded(options, OWNER_HANDOVER_TRIES)
  return {
    ...connection,
    db: drizzleOn(connection.pool),
  }
}

export async function migrateDatabase({ pool }: OpenDatabase): Promise<void> {
  // Its SQL was written for the tables as they are now.
  await finishLongWrites(pool)
  await inClientTransaction(pool, async (client) => {
    await lockMigrations(client)
    await applyMigrations(client)
  })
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
