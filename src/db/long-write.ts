import { randomUUID } from 'node:crypto'
import pg from 'pg'

import type { BulkStatement } from './bulk-write.ts'

// The embedded database has one session, so one long transaction would stall every phone. There, a long
// write is first copied to a journal and accepted in one commit, which is the moment of "all or none".
// Its slices then go in one by one, between the phones' requests. If the command dies meanwhile, the
// server or the next command finishes the work.

/** Statements that commit together and take a few dozen milliseconds. A slice may lean on earlier ones. */
export type Slice = BulkStatement[]

/** So few are one transaction, which no phone would notice. */
const BRIEF_SLICES = 4

// Outside the migrations and backups: both begin by emptying it.
const CREATE_JOURNAL = `
  create schema if not exists journal;
  create table if not exists journal.slice (
    position bigint primary key generated always as identity,
    write_id uuid not null,
    staged_at timestamptz not null default now(),
    accepted boolean not null default false,
    statements text not null
  );
  alter table journal.slice alter statements set storage external`
const STAGE_SLICE =
  'insert into journal.slice (write_id, statements) values ($1, $2)'

export async function inClientTransaction<TResult>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<TResult>,
  begin = 'begin',
): Promise<TResult> {
  const client = await pool.connect()
  try {
    await client.query(begin)
    const result = await work(client)
    await client.query('commit')
    client.release()
    return result
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    )
    throw error
  }
}

function isConflict(error: unknown): boolean {
  return error instanceof pg.DatabaseError && !!error.code?.startsWith('23')
}

async function runSlice(client: pg.PoolClient, slice: Slice): Promise<void> {
  for (const { text, rows } of slice) await client.query(text, [rows])
}

/** Where the journal stands, or null when no accepted write is unfinished. */
export async function nextSlicePosition(pool: pg.Pool): Promise<string | null> {
  const journal = await pool.query(
    `select where to_regclass('journal.slice') is not null`,
  )
  if (journal.rowCount === 0) return null
  const { rows } = await pool.query<{ next: string | null }>(
    'select min(position) as next from journal.slice where accepted',
  )
  return rows[0]?.next ?? null
}

/** False when the journal has none left. */
function applyNextSlice(pool: pg.Pool): Promise<boolean> {
  return inClientTransaction(pool, async (client) => {
    const { rows } = await client.query<{ id: string; statements: string }>(`
      delete from journal.slice
      where position = (select min(position) from journal.slice where accepted)
      returning write_id as id, statements`)
    const [next] = rows
    if (!next) return false
    try {
      await client.query('savepoint slice')
      await runSlice(client, JSON.parse(next.statements) as Slice)
      await client.query('set constraints all immediate')
    } catch (error) {
      if (!isConflict(error)) throw error
      // Someone took one of its keys since it was checked. It is set aside, so that it can't block the rest.
      await client.query('rollback to slice')
      await client.query(STAGE_SLICE, [next.id, next.statements])
    }
    return true
  })
}

export async function finishLongWrites(
  pool: pg.Pool,
  afterSlice?: () => void,
): Promise<void> {
  if ((await nextSlicePosition(pool)) === null) return
  while (await applyNextSlice(pool)) afterSlice?.()
  await pool.query(
    `delete from journal.slice where not accepted and staged_at < now() - interval '1 day'`,
  )
}

/** From the moment that this returns, the write will be finished, by this process or another. */
export async function acceptLongWrite(
  pool: pg.Pool,
  slices: Slice[],
): Promise<string> {
  const writeId = randomUUID()
  await pool.query(CREATE_JOURNAL)
  for (const slice of slices)
    await pool.query(STAGE_SLICE, [writeId, JSON.stringify(slice)])
  await pool.query(
    'update journal.slice set accepted = true where write_id = $1',
    [writeId],
  )
  return writeId
}

/** Says how much went in: less than all only when another writer took one of its keys meanwhile. */
export async function writeSlices(
  { pool, isEmbedded }: { pool: pg.Pool; isEmbedded: boolean },
  slices: Slice[],
  afterSlice: () => void,
): Promise<'all' | 'some' | 'none'> {
  if (isEmbedded && slices.length > BRIEF_SLICES) {
    const writeId = await acceptLongWrite(pool, slices)
    await finishLongWrites(pool, afterSlice)
    const setAside = await pool.query(
      'delete from journal.slice where write_id = $1',
      [writeId],
    )
    return setAside.rowCount === 0 ? 'all' : 'some'
  }
  try {
    await inClientTransaction(pool, async (client) => {
      for (const slice of slices) {
        await runSlice(client, slice)
        afterSlice()
      }
    })
    return 'all'
  } catch (error) {
    if (isConflict(error)) return 'none'
    throw error
  }
}
