import { rmSync } from 'node:fs'
import { setFlagsFromString } from 'node:v8'
import { runInNewContext } from 'node:vm'
import { eq, sql } from 'drizzle-orm'
import { integer, pgTable } from 'drizzle-orm/pg-core'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'

import { connectDatabase } from '#/db/database.ts'
import { scratchFolder } from '#/testing/film-crew-process.ts'
import type { OpenDatabase } from '#/db/database.ts'

const dataFolder = scratchFolder()
let database: OpenDatabase
beforeAll(async () => {
  database = await connectDatabase({ dataFolder, inMemory: true })
})
afterAll(async () => {
  await database.close()
  rmSync(dataFolder, { recursive: true })
})

test('replies are not kept in memory', async () => {
  setFlagsFromString('--expose-gc')
  const collect = runInNewContext('gc')
  const heapUsed = () => (collect(), process.memoryUsage().heapUsed)
  const before = heapUsed()
  for (let round = 0; round < 50; round++)
    await database.pool.query(
      `select repeat('x', 1000) from generate_series(1, 1000)`,
    )
  expect(heapUsed() - before).toBeLessThan(10e6)
})

test('a statement is planned once, and outlives an error, a new table and a new connection', async () => {
  const { db, pool } = database
  const marks = pgTable('marks', { mark: integer() })
  const find = (mark: unknown) =>
    db
      .select()
      .from(marks)
      .where(eq(marks.mark, mark as number))
      .limit(1)
  const create = () =>
    db.execute(
      sql`drop table if exists marks; create table marks as select 1 as mark`,
    )

  await expect(find(1)).rejects.toThrow()
  await create()
  await expect(find('one')).rejects.toThrow()
  for (let round = 0; round < 20; round++) await find(1)
  const { rows } = await pool.query(
    `select generic_plans::int from pg_prepared_statements where statement like '%limit 1'`,
  )
  expect(rows).toEqual([{ generic_plans: 15 }])

  await create()
  expect(await find(1)).toEqual([{ mark: 1 }])
  const client = await pool.connect()
  client.release(true)
  expect(await find(1)).toEqual([{ mark: 1 }])
})

test('a run of statements leaves room for new requests', async () => {
  const heard = vi.fn()
  await database.pool.query('select 1')
  setImmediate(heard)
  await database.pool.query('select 1')
  expect(heard).toHaveBeenCalled()
})
