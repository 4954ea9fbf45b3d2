import fs from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { afterAll, expect, test } from 'vitest'

import { connectDatabase } from '#/db/database.ts'
import { inClientTransaction } from '#/db/transaction.ts'
import { applyMigrations } from '#/db/migrations.ts'
import { openCompany } from '#/lib/company.ts'
import { scratchFolder } from '#/testing/film-crew-process.ts'
import { RELEASED_FOLDER, viewAs } from '#/testing/released-backup.ts'
import { storedCompany } from '#/testing/stored-company.ts'
import { createTestDatabase } from '#/testing/test-server.ts'
import type { ReleasedViews } from '#/testing/released-backup.ts'
import journal from '../../../drizzle/meta/_journal.json'
import { writeBackup } from './backup-service.ts'
import { restoreBackup } from './restore-service.ts'

const scratch = scratchFolder()
afterAll(() => fs.rmSync(scratch, { recursive: true }))
const newTarget = async (name: string) => ({
  dataFolder: join(scratch, name),
  databaseUrl: await createTestDatabase(),
})

const releases = fs
  .readdirSync(RELEASED_FOLDER)
  .flatMap((name) => /^(.+)\.tar\.gz$/.exec(name)?.[1] ?? [])

/** Records that tie in a list may come in either order. */
const byId = (reply: object) =>
  JSON.parse(JSON.stringify(reply), (_key, value) =>
    Array.isArray(value) && value[0]?.id
      ? value.sort((one, other) =>
          String(one.id).localeCompare(String(other.id)),
        )
      : value,
  )

// Later releases may add fields and tables. They may lose nothing.
test.each(releases)(
  'the backup that release %s made opens whole',
  async (release) => {
    const kept = join(RELEASED_FOLDER, release)
    const views: ReleasedViews = JSON.parse(
      gunzipSync(fs.readFileSync(`${kept}.views.json.gz`)).toString(),
    )
    const target = await newTarget(release)
    await restoreBackup(target, `${kept}.tar.gz`)

    const { tables } = await storedCompany({
      FILM_CREW_DATA: target.dataFolder,
      DATABASE_URL: target.databaseUrl,
    })
    for (const [name, rows] of Object.entries(tables))
      expect(rows.length, name).toBeGreaterThanOrEqual(
        views.rowCounts[name] ?? 0,
      )

    const company = await openCompany({
      ...target,
      clock: () => new Date(views.madeAt),
    })
    try {
      expect(company).toMatchObject({
        installationId: views.installationId,
        timeZone: 'Europe/Madrid',
        restoredAt: expect.stringMatching(/^\d{4}-.*Z$/),
      })
      for (const { replies, ...credentials } of views.people) {
        const call = await viewAs(company, credentials)
        if (credentials.email === views.sent.email)
          expect(await call('/ops', views.sent.op)).toEqual(views.sent.answer)
        for (const [path, reply] of Object.entries(replies))
          expect(byId(await call(path)), path).toMatchObject(byId(reply))
      }
    } finally {
      await company.close()
    }
  },
)

test('a backup from before the latest migrations is loaded at its own level, then migrated', async () => {
  const dataFolder = join(scratch, 'old')
  const old = await connectDatabase({ dataFolder })
  await inClientTransaction(old.pool, (client) =>
    applyMigrations(client, journal.entries[1]!.when),
  )
  await old.pool.query(
    `insert into shoot (name, folded_name) values ('Faro', 'faro')`,
  )
  const file = join(scratch, 'old.tar.gz')
  await old.pool.query(`insert into installation (time_zone) values ('UTC')`)
  await old.close()
  const { manifest } = await writeBackup({ dataFolder }, file)
  expect(manifest.tables.map(({ name }) => name)).not.toContain('vehicle')

  const target = await newTarget('new')
  await restoreBackup(target, file)
  const { tables, structure } = await storedCompany({
    FILM_CREW_DATA: target.dataFolder,
    DATABASE_URL: target.databaseUrl,
  })
  expect(tables).toMatchObject({ shoot: [{ name: 'Faro' }], vehicle: [] })
  expect(structure).toContain('workday_no_overlap')
})

test('a database that a later release has upgraded is refused', async () => {
  const target = await newTarget('later')
  const company = await openCompany(target)
  await company.pool.query(
    `insert into drizzle.__drizzle_migrations (hash, created_at) values ('', 9e15)`,
  )
  await company.close()
  await expect(openCompany(target)).rejects.toThrow('A later release')
})
