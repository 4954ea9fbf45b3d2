import { rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type pg from 'pg'

/** More than a save adds to the database's files. */
const TRIAL_BYTES = 256 * 1024

/** Throws when the folder's disk is full or read-only. */
export async function tryFolderWrite(folder: string): Promise<void> {
  const path = join(folder, 'write-check.tmp')
  await writeFile(path, Buffer.alloc(TRIAL_BYTES)).finally(() =>
    rm(path, { force: true }),
  )
}

/** Throws when the database is out of reach or read-only. */
export async function checkDatabaseIsWritable(pool: pg.Pool): Promise<void> {
  const { rowCount } = await pool.query(
    `select where current_setting('transaction_read_only') = 'off'`,
  )
  if (rowCount === 0) throw new Error('The database is read-only')
}

/** Throws when the database's files can't grow. It leaves dead rows in the catalogue, so it is not for every poll. */
export async function tryDatabaseWrite(pool: pg.Pool): Promise<void> {
  await pool.query(`
    create table write_check as select repeat('x', 1024) from generate_series(1, ${TRIAL_BYTES / 1024});
    drop table write_check`)
}
