import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import pg from 'pg'

import { drizzleOn } from './dialect.ts'
import { inClientTransaction } from './transaction.ts'
import type { BulkStatement } from './bulk-write.ts'
import type { Db, OpenDatabase } from './database.ts'

// The embedded database has one session, so one long transaction would stall every phone. A long write is
// therefore copied to a journal and accepted in one commit, then applied slice by slice between the phones'
// requests. If the command dies, the server or the next command finishes it. An accepted slice must not
// fail, so bulk writes run one at a time, and the keys that it will store are refused to everyone else.

/** Statements that commit together and take a few dozen milliseconds. A slice may depend on earlier ones. */
export type Slice = BulkStatement[]

export interface BulkWrite {
  slices: Slice[]
  /** Only a write that names the keys which a phone could take meanwhile may go in slice by slice. */
  claims?: { keys: string[]; areFree: (db: Db) => Promise<boolean> }
}

export interface WriteWatcher {
  /** Called when the write can no longer be stopped. */
  onAccepted?: () => void
  afterSlice?: () => void
}

/** Up to this many slices go in one transaction, which is too short for a phone to notice. */
const BRIEF_SLICES = 4
const CLAIMS_PER_SLICE = 20_000

// Outside the migrations and backups: both begin by emptying it.
const CREATE_JOURNAL = `
  create schema if not exists journal;
  create table if not exists journal.slice (
    position bigint primary key generated always as identity,
    write_id uuid not null,
    staged_at timestamptz not null default now(),
    accepted boolean not null default false,
    statements text not null,
    claims text[] not null
  );
  create table if not exists journal.turn as select 0 as number;
  alter table journal.slice alter statements set storage external, alter claims set storage external`
const STAGE_SLICE =
  'insert into journal.slice (write_id, statements, claims) values ($1, $2, $3)'

/** A broken constraint or a deadlock: someone else has written the same records. */
function isConflict(error: unknown): boolean {
  return error instanceof pg.DatabaseError && /^(23|40)/.test(error.code ?? '')
}

async function runSlice(client: pg.PoolClient, slice: Slice): Promise<void> {
  for (const { text, rows } of slice) await client.query(text, [rows])
}

async function hasJournal(pool: pg.Pool): Promise<boolean> {
  const { rowCount } = await pool.query(
    `select where to_regclass('journal.slice') is not null`,
  )
  return rowCount === 1
}

/** Where the journal stands, or null when no accepted write is unfinished. */
export async function nextSlicePosition(pool: pg.Pool): Promise<string | null> {
  if (!(await hasJournal(pool))) return null
  const { rows } = await pool.query<{ next: string | null }>(
    'select min(position) as next from journal.slice where accepted',
  )
  return rows[0]?.next ?? null
}

/** False when the journal has none left. A slice leaves the journal in the commit that stores it. */
function applyNextSlice(pool: pg.Pool): Promise<boolean> {
  return inClientTransaction(pool, async (client) => {
    const { rows } = await client.query<{ statements: string }>(`
      delete from journal.slice
      where position = (select min(position) from journal.slice where accepted)
      returning statements`)
    const [next] = rows
    if (next) await runSlice(client, JSON.parse(next.statements) as Slice)
    return next !== undefined
  })
}

async function applyJournal(
  pool: pg.Pool,
  afterSlice?: () => void,
): Promise<void> {
  if ((await nextSlicePosition(pool)) === null) return
  while (await applyNextSlice(pool)) afterSlice?.()
}

/** Only another program can make a slice clash. It then waits in the journal, and keeps no server from starting. */
export function finishLongWrites(pool: pg.Pool): Promise<void> {
  return applyJournal(pool).catch((error: unknown) => {
    if (!isConflict(error)) throw error
  })
}

/** Removes what commands that were killed before acceptance had copied to the journal. */
export async function clearAbandonedSlices(pool: pg.Pool): Promise<void> {
  if (!(await hasJournal(pool))) return
  await pool.query(
    `delete from journal.slice where not accepted and staged_at < now() - interval '1 day'`,
  )
}

/** Whether an accepted write is about to store this key. */
export async function isClaimed(db: Db, key: string): Promise<boolean> {
  const journal = await db.execute(
    sql`select where to_regclass('journal.slice') is not null`,
  )
  if (journal.rowCount === 0) return false
  const claim = await db.execute(
    sql`select from journal.slice where accepted and ${key} = any(claims) limit 1`,
  )
  return claim.rowCount === 1
}

/** Call it before reading what a write is worked out from. The write is refused if another goes first. */
export async function nextTurn({
  pool,
  isEmbedded,
}: OpenDatabase): Promise<number> {
  if (!isEmbedded) return 0
  await pool.query(CREATE_JOURNAL)
  const { rows } = await pool.query<{ number: number }>(
    'select number from journal.turn',
  )
  await applyJournal(pool)
  return rows[0]?.number ?? 0
}

async function takeTurn(client: pg.PoolClient, turn: number): Promise<boolean> {
  const taken = await client.query(
    'update journal.turn set number = number + 1 where number = $1',
    [turn],
  )
  return taken.rowCount === 1
}

/** Once this returns true, the write will be finished, by this process or another. */
export async function acceptLongWrite(
  pool: pg.Pool,
  turn: number,
  { slices, claims }: Required<BulkWrite>,
): Promise<boolean> {
  const writeId = randomUUID()
  for (const slice of slices)
    await pool.query(STAGE_SLICE, [writeId, JSON.stringify(slice), []])
  // In empty slices of their own, which are the last to go.
  for (let start = 0; start < claims.keys.length; start += CLAIMS_PER_SLICE)
    await pool.query(STAGE_SLICE, [
      writeId,
      '[]',
      claims.keys.slice(start, start + CLAIMS_PER_SLICE),
    ])
  return inClientTransaction(pool, async (client) => {
    const fits =
      (await claims.areFree(drizzleOn(client))) &&
      (await takeTurn(client, turn))
    await client.query(
      fits
        ? 'update journal.slice set accepted = true where write_id = $1'
        : 'delete from journal.slice where write_id = $1',
      [writeId],
    )
    return fits
  })
}

/** False, with nothing stored, when someone else has changed what the write was worked out from. */
export async function writeSlices(
  { pool, isEmbedded }: OpenDatabase,
  turn: number,
  { slices, claims }: BulkWrite,
  { onAccepted, afterSlice }: WriteWatcher = {},
): Promise<boolean> {
  if (isEmbedded && claims && slices.length > BRIEF_SLICES) {
    if (!(await acceptLongWrite(pool, turn, { slices, claims }))) return false
    onAccepted?.()
    await applyJournal(pool, afterSlice).catch((error: Error) => {
      throw new Error(
        `${error.message}. The file was accepted: the server or the next command will store the rest.`,
      )
    })
    return true
  }
  try {
    return await inClientTransaction(pool, async (client) => {
      if (isEmbedded && !(await takeTurn(client, turn))) return false
      for (const slice of slices) {
        await runSlice(client, slice)
        afterSlice?.()
      }
      return true
    })
  } catch (error) {
    if (isConflict(error)) return false
    throw error
  }
}
