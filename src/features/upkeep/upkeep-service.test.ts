import { rmSync } from 'node:fs'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'

import {
  acceptLongWrite,
  nextSlicePosition,
  nextTurn,
  writeSlices,
} from '#/db/long-write.ts'
import { migrateDatabase } from '#/db/migrations.ts'
import { tidyDatabase } from '#/db/upkeep.ts'
import { openCompany } from '#/lib/company.ts'
import { scratchFolder } from '#/testing/film-crew-process.ts'
import type { Company } from '#/lib/company.ts'
import { startUpkeep } from './upkeep-service.ts'

const dataFolder = scratchFolder()
let company: Company
beforeAll(async () => {
  company = await openCompany({ dataFolder })
})
afterAll(async () => {
  await company.close()
  rmSync(dataFolder, { recursive: true })
})

const valueOf = async (query: string) =>
  Number(Object.values((await company.pool.query(query)).rows[0])[0])

async function markSlices(table: string, marks: number[]) {
  await company.pool.query(`create table ${table} (mark int primary key)`)
  const slices = marks.map((mark) => [
    {
      text: `insert into ${table} select value::int from json_array_elements_text($1)`,
      rows: `[${mark}]`,
    },
  ])
  return { slices, claims: { keys: [], areFree: async () => true } }
}

async function whileUpkept(condition: () => Promise<boolean> | boolean) {
  const onError = vi.fn()
  const upkeep = startUpkeep(company, onError, 10)
  await vi.waitUntil(condition, { timeout: 30_000 }).finally(upkeep.stop)
  expect(onError).not.toHaveBeenCalled()
}

test('a server vacuums, analyzes and checkpoints unasked, and then leaves the database alone', async () => {
  await company.pool.query(
    `create table notes as select id, repeat('x', 1000) as body from generate_series(1, 20000) as id`,
  )
  await company.pool.query('delete from notes where id > 100')
  const unflushed =
    'select pg_current_wal_lsn() - redo_lsn from pg_control_checkpoint()'
  expect(await valueOf(unflushed)).toBeGreaterThan(16e6)

  await whileUpkept(async () => (await valueOf(unflushed)) < 1e6)

  expect(await valueOf(`select pg_relation_size('notes')`)).toBeLessThan(1e6)
  expect(
    await valueOf(`select count(*) from pg_stats where tablename = 'notes'`),
  ).toBe(2)
  expect(await tidyDatabase(company)).toEqual([])
})

test('a server finishes a long write whose command has died', async () => {
  await acceptLongWrite(
    company.pool,
    await nextTurn(company),
    await markSlices('orphaned', [1, 2, 3]),
  )
  await whileUpkept(async () => !(await nextSlicePosition(company.pool)))
  expect(await valueOf('select count(*) from orphaned')).toBe(3)
})

test('so does the next command, when no server runs', async () => {
  await acceptLongWrite(
    company.pool,
    await nextTurn(company),
    await markSlices('reopened', [1, 2, 3]),
  )
  await migrateDatabase(company.pool)
  expect(await valueOf('select count(*) from reopened')).toBe(3)
})

test('a write that another has overtaken stores nothing', async () => {
  const long = await markSlices('long', [1, 2, 3, 4, 5])
  const turn = await nextTurn(company)
  expect(await writeSlices(company, turn, { slices: [] })).toBe(true)
  expect(await writeSlices(company, turn, long)).toBe(false)
  expect(await writeSlices(company, turn, { slices: long.slices })).toBe(false)
  expect(await valueOf('select count(*) from long')).toBe(0)
  expect(await valueOf('select count(*) from journal.slice')).toBe(0)
})

test('a slice that another program obstructs is kept until it can be stored', async () => {
  const clashing = await markSlices('clashing', [1, 2, 3, 4, 5])
  await company.pool.query('insert into clashing values (3)')
  await expect(
    writeSlices(company, await nextTurn(company), clashing),
  ).rejects.toThrow('will store the rest')
  await migrateDatabase(company.pool)
  await company.pool.query('delete from clashing where mark = 3')
  await whileUpkept(async () => !(await nextSlicePosition(company.pool)))
  expect(await valueOf('select count(*) from clashing')).toBe(5)
})

test('a running server takes up a time zone that another has set', async () => {
  await company.pool.query(
    `update installation set time_zone = 'Atlantic/Canary'`,
  )
  await whileUpkept(() => company.timeZone === 'Atlantic/Canary')
})
