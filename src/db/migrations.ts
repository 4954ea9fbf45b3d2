import { readMigrationFiles } from 'drizzle-orm/migrator'
import type { MigrationMeta } from 'drizzle-orm/migrator'
import type pg from 'pg'

import { MIGRATIONS_FOLDER } from '#/disk/package-files.ts'
import { finishLongWrites } from './long-write.ts'
import { inClientTransaction } from './transaction.ts'

// Drizzle's files and ledger, without its migrator, which commits by itself and can't stop part-way:
// a restore migrates to the backup's level, loads it and migrates on, all in one transaction.

const MIGRATION_LOCK = 7_141_027

/** In a released migration, but nothing ever used it, and a later one drops it. */
const SKIPPED_STATEMENT = 'CREATE EXTENSION IF NOT EXISTS pg_trgm;'

const shippedMigrations = (): MigrationMeta[] =>
  readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER })

export function isKnownMigration(stamp: number): boolean {
  return shippedMigrations().some(({ folderMillis }) => folderMillis === stamp)
}

/** Servers that start together take turns. */
export async function lockMigrations(client: pg.ClientBase): Promise<void> {
  await client.query(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`)
}

/** The stamp of the last migration that the database has had, or 0. */
export async function selectLastMigration(
  client: pg.ClientBase,
): Promise<number> {
  const ledger = await client.query(
    `select from pg_tables where (schemaname, tablename) = ('drizzle', '__drizzle_migrations')`,
  )
  if (ledger.rowCount === 0) return 0
  const { rows } = await client.query<{ stamp: string | null }>(
    'select max(created_at) as stamp from drizzle.__drizzle_migrations',
  )
  return Number(rows[0]?.stamp)
}

/** Call it in a transaction that holds the lock. */
export async function applyMigrations(
  client: pg.ClientBase,
  through = Infinity,
): Promise<void> {
  const last = await selectLastMigration(client)
  if (last === 0)
    await client.query(`
      create schema if not exists drizzle;
      create table if not exists drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)`)
  else if (!isKnownMigration(last))
    throw new Error(
      'A later release of film-crew has upgraded this database. Install that release, or restore a backup from before it.',
    )
  for (const { folderMillis, sql, hash } of shippedMigrations()) {
    if (folderMillis <= last || folderMillis > through) continue
    for (const statement of sql)
      if (statement.trim() !== SKIPPED_STATEMENT) await client.query(statement)
    await client.query(
      'insert into drizzle.__drizzle_migrations (hash, created_at) values ($1, $2)',
      [hash, folderMillis],
    )
  }
}

export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  // A waiting import's SQL was written for the tables as they are now.
  await finishLongWrites(pool)
  await inClientTransaction(pool, async (client) => {
    await lockMigrations(client)
    await applyMigrations(client)
  })
}
