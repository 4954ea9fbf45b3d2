import { eq, sql } from 'drizzle-orm'
import { integer, jsonb, pgTable, timestamp } from 'drizzle-orm/pg-core'
import { beforeAll, expect, test, vi } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import { columnsOf, prepared } from './prepared.ts'
import { inDbTransaction } from './transaction.ts'
import type { Db } from './database.ts'
import type { Given, WholeRow } from './prepared.ts'

const server = serverForFile()
const marks = pgTable('marks', {
  mark: integer(),
  at: timestamp({ withTimezone: true }),
  list: jsonb(),
})
const build = vi.fn((db: Db, { row }: Given<{ row: WholeRow<typeof marks> }>) =>
  db.insert(marks).values(columnsOf(marks, row)),
)
const insertMark = prepared(build)
const blank = (mark: number) => ({ row: { mark, at: null, list: null } })

beforeAll(() =>
  server.company.db.execute(
    sql`create table marks (mark int, at timestamptz, list jsonb)`,
  ),
)

test('a statement is built once, and stores lists, instants and nulls as they are', async () => {
  const { db } = server.company
  const row = { mark: 1, at: new Date(), list: [{ one: 1 }] }
  await insertMark(db, { row })
  await insertMark(db, blank(2))
  expect(build).toHaveBeenCalledOnce()
  expect(await db.select().from(marks).where(eq(marks.mark, 1))).toEqual([row])
  expect(
    await db
      .select()
      .from(marks)
      .where(sql`list is null`),
  ).toEqual([blank(2).row])
})

test('it runs in the transaction that it is given, and a nested one commits nothing by itself', async () => {
  const { db } = server.company
  const undone = inDbTransaction(db, async (outer) => {
    await insertMark(outer, blank(3))
    await inDbTransaction(outer, (inner) => insertMark(inner, blank(3)))
    expect(await outer.$count(marks, eq(marks.mark, 3))).toBe(2)
    throw new Error('Refused')
  })
  await expect(undone).rejects.toThrow('Refused')
  expect(await db.$count(marks, eq(marks.mark, 3))).toBe(0)
})
