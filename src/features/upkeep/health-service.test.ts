import { expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import { createHealthCheck } from './health-service.ts'

const server = serverForFile()

test('after a failure, health waits for the database to take a write', async () => {
  const { pool } = server.company
  const health = createHealthCheck(server.company)
  // Stands in for a database on another machine, whose disk is full.
  await pool.query('create table write_check ()')
  await health.check()

  health.noteFailure()
  await expect(health.check()).rejects.toThrow()
  await expect(health.check()).rejects.toThrow()
  await pool.query('drop table write_check')
  await expect(health.check()).resolves.toBeUndefined()
})

test('a read-only database is not healthy', async () => {
  const { pool } = server.company
  await pool.query('set default_transaction_read_only = on')
  expect(await server.call('/health')).toMatchObject({
    status: 503,
    body: { code: 'cannot_save' },
  })
  await pool.query('reset default_transaction_read_only')
  expect((await server.call('/health')).status).toBe(200)
})
