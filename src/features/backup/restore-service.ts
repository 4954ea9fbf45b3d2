import { createReadStream, existsSync } from 'node:fs'
import { copyFile, mkdir, readFile, rename, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { setTimeout as sleep } from 'node:timers/promises'
import { createGunzip } from 'node:zlib'
import { Unpack } from 'tar'
import type pg from 'pg'

import { RefusalError, brokenRule } from '@film-crew/domain/refusal'

import { connectDatabase } from '#/db/database.ts'
import { checkRestoreTarget, recordDatabase } from '#/db/folder-record.ts'
import {
  applyMigrations,
  isKnownMigration,
  lockMigrations,
} from '#/db/migrations.ts'
import { inClientTransaction } from '#/db/transaction.ts'
import { UPKEEP_TICK_MS } from '#/features/upkeep/upkeep-service.ts'
import { flushToDisk, withScratchFolder } from '#/disk/scratch-files.ts'
import type { DatabaseOptions } from '#/db/database.ts'
import {
  countMissingPhotos,
  listPhotoFiles,
  readSavedIds,
} from './backup-files.ts'
import {
  MANIFEST_FILE,
  PHOTOS_FOLDER,
  damagedBackup,
  newerBackup,
  parseManifest,
  tableFileOf,
} from './backup-format.ts'
import { SIGN_IN_TABLES } from './backup-service.ts'
import {
  PLAIN_TEXT_SETTINGS,
  dropEverything,
  hasRows,
  loadLines,
  selectTableShapes,
  withoutKeysAndTriggers,
} from './backup-store.ts'
import { recordBackup } from './last-backup-service.ts'
import type { Manifest } from './backup-format.ts'

/** Starting a server fills these, so rows in them don't count as data. */
const SET_UP_TABLES = ['installation', ...SIGN_IN_TABLES]

async function unpack(file: string, scratch: string): Promise<Manifest> {
  await pipeline(
    createReadStream(file),
    createGunzip({ chunkSize: 1 << 20 }),
    new Unpack({
      cwd: scratch,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => 'type' in entry && entry.type === 'File',
    }),
  ).catch((error: NodeJS.ErrnoException) => {
    throw /^(Z|TAR)_/.test(error.code ?? '')
      ? damagedBackup(error.message)
      : error
  })
  const manifest = parseManifest(
    await readFile(join(scratch, MANIFEST_FILE), 'utf8')
      .then((text): unknown => JSON.parse(text))
      .catch(() => null),
  )
  if (!isKnownMigration(manifest.migration)) throw newerBackup(manifest.release)
  return manifest
}

async function* pagesOfLines(path: string): AsyncGenerator<string[]> {
  let rest = ''
  for await (const chunk of createReadStream(path, {
    encoding: 'utf8',
    highWaterMark: 1 << 20,
  })) {
    const lines = `${rest}${chunk}`.split('\n')
    rest = lines.pop() ?? ''
    yield lines
  }
}

/** Returns whether a server has set the database up, and so may be running on it. */
async function refuseIfInUse(client: pg.ClientBase): Promise<boolean> {
  const tables = (await selectTableShapes(client)).map(({ name }) => name)
  let inUse = tables.length > 0 && !tables.includes('installation')
  for (const table of tables)
    inUse ||= !SET_UP_TABLES.includes(table) && (await hasRows(client, table))
  if (inUse)
    throw brokenRule(
      'target_in_use',
      'This database already holds data, so nothing was restored. Point FILM_CREW_DATA at a new folder, or DATABASE_URL at an empty database.',
    )
  return tables.length > 0
}

/** The tables are made as the backup's release had them, filled, and only then brought up to date. */
async function loadTables(
  client: pg.ClientBase,
  manifest: Manifest,
  scratch: string,
): Promise<void> {
  await dropEverything(client)
  await applyMigrations(client, manifest.migration)
  await withoutKeysAndTriggers(client, async () => {
    for (const shape of await selectTableShapes(client)) {
      const saved = manifest.tables.find(({ name }) => name === shape.name)
      const path = join(scratch, tableFileOf(shape.name))
      const isWhole =
        saved &&
        existsSync(path) &&
        shape.columns.every(({ name }) => saved.columns.includes(name)) &&
        saved.rowCount ===
          (await loadLines(client, shape, saved, pagesOfLines(path)))
      if (!isWhole) throw damagedBackup(`part of ${shape.name} is missing`)
    }
  })
  await applyMigrations(client)
  await client.query('update installation set restored_at = clock_timestamp()')
  await client.query('analyze')
}

/** Notes in `added` each file that was not there before. */
async function placePhotos(
  from: string,
  to: string,
  expected: number,
  added: string[],
): Promise<void> {
  const names = await listPhotoFiles(from)
  if (names.length !== expected) throw damagedBackup('photos are missing')
  const folders = new Set<string>()
  for (const name of names) {
    const target = join(to, name)
    // A company that moves to PostgreSQL keeps its folder, and a photo never changes.
    if (existsSync(target)) continue
    await mkdir(dirname(target), { recursive: true })
    folders.add(dirname(target))
    await flushToDisk(join(from, name))
    added.push(target)
    await rename(join(from, name), target).catch(
      async (error: NodeJS.ErrnoException) => {
        // The photo folder is a mount of its own.
        if (error.code !== 'EXDEV') throw error
        await copyFile(join(from, name), `${target}.tmp`)
        await flushToDisk(`${target}.tmp`)
        await rename(`${target}.tmp`, target)
      },
    )
  }
  for (const folder of folders) await flushToDisk(folder)
}

/** One transaction: when it fails, the target is as it was. */
export async function restoreBackup(
  target: DatabaseOptions,
  file: string,
): Promise<{ manifest: Manifest; missingPhotoCount: number }> {
  if (!existsSync(file))
    throw new RefusalError(400, 'no_such_file', `There is no file ${file}`)
  await checkRestoreTarget(target)
  const { pool, close } = await connectDatabase(target)
  const begin = `begin; ${PLAIN_TEXT_SETTINGS}`
  try {
    // Asked first, to refuse quickly, and again once nobody can write.
    const wasSetUp = await inClientTransaction(pool, refuseIfInUse, begin)
    await mkdir(target.dataFolder, { recursive: true })
    return await withScratchFolder(target.dataFolder, async (scratch) => {
      const manifest = await unpack(file, scratch)
      const addedPhotos: string[] = []
      try {
        await placePhotos(
          join(scratch, PHOTOS_FOLDER),
          join(target.dataFolder, PHOTOS_FOLDER),
          manifest.photoFileCount,
          addedPhotos,
        )
        await inClientTransaction(
          pool,
          async (client) => {
            await lockMigrations(client)
            await refuseIfInUse(client)
            await loadTables(client, manifest, scratch)
          },
          begin,
        )
      } catch (error) {
        for (const path of addedPhotos) await rm(path, { force: true })
        throw error
      }
      await recordDatabase(target, pool)
      // Whatever the folder or the backup's own past said, this data was last saved in this file.
      const [installationId] = await readSavedIds(
        scratch,
        manifest,
        'installation',
      )
      await recordBackup(target.dataFolder, {
        installationId,
        madeAt: manifest.madeAt,
      })
      // Gives a running server time to take up the restored installation id.
      if (wasSetUp) await sleep(UPKEEP_TICK_MS * 1.5)
      const photos = await listPhotoFiles(
        join(target.dataFolder, PHOTOS_FOLDER),
      )
      return {
        manifest,
        missingPhotoCount: await countMissingPhotos(scratch, manifest, photos),
      }
    })
  } finally {
    await close()
  }
}
