import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { writeBackup } from '#/features/backup/backup-service.ts'
import { restoreBackup } from '#/features/backup/restore-service.ts'
import { openCompany } from '#/lib/company.ts'
import { scratchFolder } from '#/testing/film-crew-process.ts'
import { createTestDatabase } from '#/testing/test-server.ts'
import type { CompanyOptions } from '#/lib/company.ts'

const scratch = scratchFolder()
const original = join(scratch, 'original')
const backup = join(scratch, 'backup.tar.gz')

const open = async (options: CompanyOptions) =>
  (await openCompany(options)).close()
const wrongDatabase = { code: 'wrong_database' }

function copyOfOriginal() {
  const dataFolder = join(scratch, randomUUID())
  fs.cpSync(original, dataFolder, { recursive: true })
  return dataFolder
}

beforeAll(async () => {
  await open({ dataFolder: original })
  await writeBackup({ dataFolder: original }, backup)
})
afterAll(() => fs.rmSync(scratch, { recursive: true }))

test('a stray DATABASE_URL is refused', async () => {
  await expect(
    open({ dataFolder: original, databaseUrl: 'postgres://unused/other' }),
  ).rejects.toMatchObject(wrongDatabase)
})

test('no new company starts in a folder that had one', async () => {
  const dataFolder = copyOfOriginal()
  const missing = { code: 'missing_database' }
  fs.rmSync(join(dataFolder, 'database'), { recursive: true })
  await expect(open({ dataFolder })).rejects.toMatchObject(missing)

  // As 0.1.0 left it.
  fs.rmSync(join(dataFolder, 'database.json'))
  fs.mkdirSync(join(dataFolder, 'photos'))
  fs.writeFileSync(join(dataFolder, 'photos/one.jpg'), '')
  await expect(open({ dataFolder })).rejects.toMatchObject(missing)
})

test('a company in a mistyped folder never replaces the real one’s backup', async () => {
  const dataFolder = join(scratch, 'mistyped')
  const before = fs.readFileSync(backup)
  await open({ dataFolder })
  await expect(writeBackup({ dataFolder }, backup)).rejects.toMatchObject({
    code: 'another_companys_backup',
  })
  expect(fs.readFileSync(backup).equals(before)).toBe(true)
})

describe.runIf(process.env.TEST_DATABASE_URL)('a move to PostgreSQL', () => {
  async function expectOnlyPostgres(dataFolder: string) {
    for (const use of [
      () => open({ dataFolder }),
      () => open({ dataFolder, isServer: true }),
      () => writeBackup({ dataFolder }, backup),
      () => restoreBackup({ dataFolder }, backup),
    ])
      await expect(use()).rejects.toMatchObject(wrongDatabase)
  }

  test('leaves no way to the old database, an empty one or an older copy', async () => {
    const dataFolder = copyOfOriginal()
    const first = { dataFolder, databaseUrl: await createTestDatabase() }
    const second = { dataFolder, databaseUrl: await createTestDatabase() }
    const server = await openCompany({ dataFolder, isServer: true })
    await expect(restoreBackup(first, backup)).rejects.toThrow(
      'Stop the server',
    )
    await server.close()

    await restoreBackup(first, backup)
    await expectOnlyPostgres(dataFolder)
    fs.rmSync(join(dataFolder, 'database'), { recursive: true })
    await expectOnlyPostgres(dataFolder)
    await expect(open(second)).rejects.toMatchObject(wrongDatabase)
    await open(first)

    await restoreBackup(second, backup)
    await expect(writeBackup(first, backup)).rejects.toMatchObject(
      wrongDatabase,
    )
    await open(second)
  })

  test('made under 0.1.0 is protected from the first start', async () => {
    const dataFolder = copyOfOriginal()
    const moved = { dataFolder, databaseUrl: await createTestDatabase() }
    fs.rmSync(join(dataFolder, 'database.json'))
    await expect(open(moved)).rejects.toMatchObject(wrongDatabase)
    await restoreBackup(moved, backup)
    fs.rmSync(join(dataFolder, 'database.json'))

    // A command that comes before that start must not claim the folder for the stale database.
    await open({ dataFolder })
    await open({ ...moved, isServer: true })
    await expectOnlyPostgres(dataFolder)
  })
})
