import { existsSync } from 'node:fs'
import { TZDate, tzOffset } from '@date-fns/tz'
import { sql } from 'drizzle-orm'

import { dateOfStamp, stampAt } from '@film-crew/domain/hours/stamp'
import { RefusalError } from '@film-crew/domain/refusal'
import type { User } from '@film-crew/domain/accounts/account-contract'

import { connectDatabase, onlyRow } from '#/db/database.ts'
import {
  checkDatabase,
  checkFolder,
  recordDatabase,
} from '#/db/folder-record.ts'
import { migrateDatabase } from '#/db/migrations.ts'
import { installation } from '#/db/schema/installation.ts'
import { inDbTransaction } from '#/db/transaction.ts'
import type { DatabaseOptions, Db, OpenDatabase } from '#/db/database.ts'

/** One installation: its database, its folder and its clock. */
export interface Company extends OpenDatabase {
  dataFolder: string
  installationId: string
  timeZone: string
  /** When the database was last filled from a backup, as an ISO instant. */
  restoredAt: string | null
  clock: () => Date
}

/** What a service works with: the database or an open transaction, at one moment. */
export interface Scope {
  db: Db
  dataFolder: string
  timeZone: string
  restoredAt: string | null
  now: Date
}

export interface UserScope extends Scope {
  user: User
  /** Only for a request. */
  sessionId?: string
}

/** A phone's scope has a user; the command line's has none. */
export type ActorScope = Scope & Partial<Pick<UserScope, 'user'>>

export interface CompanyOptions extends DatabaseOptions {
  timeZone?: string
  /** For commands that only read: an empty answer from a mistyped folder would look like a true one. */
  mustExist?: boolean
  /** Called when there was no company, and one has been started. */
  onCreated?: () => void
  clock?: () => Date
}

export function scopeOf(company: Company): Scope {
  const { db, dataFolder, timeZone, restoredAt, clock } = company
  return { db, dataFolder, timeZone, restoredAt, now: clock() }
}

export function inTransaction<TScope extends Scope, TResult>(
  scope: TScope,
  work: (scope: TScope) => Promise<TResult>,
): Promise<TResult> {
  return inDbTransaction(scope.db, (db) => work({ ...scope, db }))
}

/** When Save was tapped. A time that is missing or in the future counts as now. */
export function happenedAt({ now }: Scope, at?: string | null): Date {
  if (at && at < '2000')
    throw new RefusalError(
      400,
      'time_too_early',
      'at: Must be in 2000 or later',
    )
  return at && Date.parse(at) < now.getTime() ? new Date(at) : now
}

/** The date in the company's time zone, now or at another moment. */
export function companyDate(
  { timeZone, now }: Pick<Scope, 'timeZone' | 'now'>,
  moment: Date = now,
): string {
  return dateOfStamp(stampAt(moment.getTime(), tzOffset(timeZone, moment)))
}

/** The instant at which a date begins in the company's time zone. */
export function companyMidnight(
  { timeZone }: Pick<Scope, 'timeZone'>,
  date: string,
): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number)
  return new Date(new TZDate(year, month - 1, day, timeZone).getTime())
}

/**
 * Only a server moves a company to another zone: a report run with a stray setting must not.
 * A setting does so once, or each restart would undo the office's later choice.
 */
async function setUpInstallation(
  db: Db,
  { timeZone, isServer }: CompanyOptions,
): Promise<void> {
  await db
    .insert(installation)
    .values({
      timeZone: timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    })
    .onConflictDoNothing()
  if (isServer && timeZone)
    await db
      .update(installation)
      .set({ timeZone, timeZoneSetting: timeZone })
      .where(sql`${installation.timeZoneSetting} is distinct from ${timeZone}`)
}

export async function readInstallation(
  db: Db,
): Promise<Pick<Company, 'installationId' | 'timeZone' | 'restoredAt'>> {
  const { id, timeZone, restoredAt } = onlyRow(
    await db.select().from(installation),
  )
  return {
    installationId: id,
    timeZone,
    restoredAt: restoredAt?.toISOString() ?? null,
  }
}

export async function openCompany(options: CompanyOptions): Promise<Company> {
  const { dataFolder, mustExist = false, clock = () => new Date() } = options
  await checkFolder(options, mustExist)
  const database = await connectDatabase(options)
  try {
    const existed = await checkDatabase(options, database.pool, mustExist)
    await migrateDatabase(database.pool)
    await setUpInstallation(database.db, options)
    // A command can't tell whether an embedded database of 0.1.0 is stale, so it records nothing.
    const usesPostgres = options.databaseUrl && existsSync(dataFolder)
    if (!options.inMemory && (options.isServer || !existed || usesPostgres))
      await recordDatabase(options, database.pool)
    if (!existed) options.onCreated?.()
    const stored = await readInstallation(database.db)
    return { ...database, ...stored, dataFolder, clock }
  } catch (error) {
    await database.close()
    throw error
  }
}
