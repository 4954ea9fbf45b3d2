import { existsSync, readdirSync } from 'node:fs'
import { mkdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import pg from 'pg'
import { z } from 'zod'

import { brokenRule } from '@film-crew/domain/refusal'

import { writeWholeFile } from '#/disk/scratch-files.ts'
import { databaseFolderIn, isEmbeddedOpen } from './embedded/folder-socket.ts'
import type { DatabaseOptions } from './database.ts'

// A data folder records which database is its own, so that a missing or stray DATABASE_URL is refused.
// A folder of 0.1.0 has no record until it is first served or used with PostgreSQL.

const RECORD_FILE = 'database.json'

const recordSchema = z.discriminatedUnion('database', [
  z.object({ database: z.literal('embedded') }),
  z.object({
    database: z.literal('postgres'),
    address: z.string(),
    installationId: z.string(),
    /** Tells a database from one restored from its backup, which has the same id. */
    restoredAt: z.string().nullable(),
  }),
])
export type FolderRecord = z.infer<typeof recordSchema>

export const NO_COMPANY = 'no_company'

type Queryable = pg.Pool | pg.ClientBase

const recordPath = (dataFolder: string): string => join(dataFolder, RECORD_FILE)

async function readRecord(dataFolder: string): Promise<FolderRecord | null> {
  const path = recordPath(dataFolder)
  if (!existsSync(path)) return null
  const text = await readFile(path, 'utf8')
  try {
    return recordSchema.parse(JSON.parse(text))
  } catch {
    throw new Error(
      `${path} is damaged. Delete it, then start the server with the company’s settings.`,
    )
  }
}

/** Without the account and password. */
function addressOf(databaseUrl: string): string {
  const { host, port, database } = new pg.Client(databaseUrl)
  return `${host}:${port}/${database}`
}

/** The record for this database, or null when it holds no company. Works before migrating. */
async function recordFor(
  { databaseUrl }: DatabaseOptions,
  database: Queryable,
): Promise<FolderRecord | null> {
  const table = await database.query(
    `select where to_regclass('installation') is not null`,
  )
  if (table.rowCount === 0) return null
  const { rows } = await database.query<{
    id: string
    restored_at?: Date | null
  }>('select * from installation')
  const [row] = rows
  if (!row) return null
  if (!databaseUrl) return { database: 'embedded' }
  return {
    database: 'postgres',
    address: addressOf(databaseUrl),
    installationId: row.id,
    restoredAt: row.restored_at?.toISOString() ?? null,
  }
}

function isSameDatabase(own: FolderRecord, found: FolderRecord): boolean {
  if (own.database === 'embedded' || found.database === 'embedded')
    return own.database === found.database
  const mayHaveMoved =
    own.installationId === found.installationId &&
    own.restoredAt === found.restoredAt
  const wasRestoredInPlace =
    own.address === found.address &&
    (found.restoredAt ?? '') > (own.restoredAt ?? '')
  return mayHaveMoved || wasRestoredInPlace
}

function wrongDatabase(dataFolder: string, own: FolderRecord): Error {
  const where =
    own.database === 'embedded'
      ? 'its embedded database. Unset DATABASE_URL, or move the company with backup and restore'
      : `PostgreSQL at ${own.address}, which these settings don’t reach or which no longer holds it. Set DATABASE_URL as the server has it`
  return brokenRule(
    'wrong_database',
    `The company of ${dataFolder} is kept in ${where}. If that is out of date, delete ${recordPath(dataFolder)}.`,
  )
}

function hasPhotos(dataFolder: string): boolean {
  const photos = join(dataFolder, 'photos')
  return existsSync(photos) && readdirSync(photos).length > 0
}

function missingDatabase(dataFolder: string): Error {
  return brokenRule(
    'missing_database',
    `${dataFolder} belongs to a company whose database is not there. Set DATABASE_URL as the server has it, or restore a backup.`,
  )
}

/** Call it before connecting, which would make an embedded database where there is none. */
export async function checkFolder(
  { dataFolder, databaseUrl }: DatabaseOptions,
  mustExist: boolean,
): Promise<void> {
  const own = await readRecord(dataFolder)
  if (own && own.database !== (databaseUrl ? 'postgres' : 'embedded'))
    throw wrongDatabase(dataFolder, own)
  if (databaseUrl || existsSync(databaseFolderIn(dataFolder))) return
  if (own || hasPhotos(dataFolder)) throw missingDatabase(dataFolder)
  if (mustExist)
    throw brokenRule(
      NO_COMPANY,
      `There is no database in ${dataFolder}. Set FILM_CREW_DATA to the company’s data folder.`,
    )
}

/** Call it before changing anything. Returns whether the database holds a company already. */
export async function checkDatabase(
  options: DatabaseOptions,
  database: Queryable,
  mustExist: boolean,
): Promise<boolean> {
  const { dataFolder, databaseUrl } = options
  const own = await readRecord(dataFolder)
  const found = await recordFor(options, database)
  if (found) {
    if (own && !isSameDatabase(own, found)) throw wrongDatabase(dataFolder, own)
    return true
  }
  if (own?.database === 'postgres') throw wrongDatabase(dataFolder, own)
  if (databaseUrl && existsSync(databaseFolderIn(dataFolder)))
    throw wrongDatabase(dataFolder, { database: 'embedded' })
  if (own || hasPhotos(dataFolder)) throw missingDatabase(dataFolder)
  if (mustExist)
    throw brokenRule(
      NO_COMPANY,
      'That database holds no company. Check DATABASE_URL and FILM_CREW_DATA.',
    )
  return false
}

/** A restore may move a folder to PostgreSQL, but not from under its server, and not back by a forgotten setting. */
export async function checkRestoreTarget({
  dataFolder,
  databaseUrl,
}: DatabaseOptions): Promise<void> {
  const own = await readRecord(dataFolder)
  if (!databaseUrl && own?.database === 'postgres')
    throw wrongDatabase(dataFolder, own)
  if (databaseUrl && (await isEmbeddedOpen(dataFolder)))
    throw brokenRule(
      'folder_in_use',
      `The embedded database in ${dataFolder} is in use. Stop the server, make a backup, and restore that one.`,
    )
}

/** Makes this database the folder's own. */
export async function recordDatabase(
  options: DatabaseOptions,
  database: Queryable,
): Promise<void> {
  const { dataFolder } = options
  const record = await recordFor(options, database)
  const text = JSON.stringify(record)
  if (!record || text === JSON.stringify(await readRecord(dataFolder))) return
  await mkdir(dataFolder, { recursive: true })
  // It holds no secret, and the server must be able to read it after a command under sudo.
  await writeWholeFile(recordPath(dataFolder), `${text}\n`, 0o644)
}
