import { createWriteStream } from 'node:fs'
import { mkdir, rename, stat, symlink, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { createGzip } from 'node:zlib'
import { create as createTar } from 'tar'
import type pg from 'pg'

import { invalidInput } from '@film-crew/domain/refusal'

import { connectDatabase } from '#/db/database.ts'
import { copyCluster } from '#/db/embedded/cluster-copy.ts'
import { finishLongWrites, inClientTransaction } from '#/db/long-write.ts'
import { selectLastMigration } from '#/db/migrations.ts'
import type { Company } from '#/lib/company.ts'
import { version } from '../../../package.json'
import {
  countMissingPhotos,
  flushToDisk,
  listPhotoFiles,
  onWorkbench,
  removingAfter,
} from './backup-files.ts'
import {
  BACKUP_FORMAT,
  MANIFEST_FILE,
  PHOTOS_FOLDER,
  TABLES_FOLDER,
  tableFileOf,
} from './backup-format.ts'
import {
  PLAIN_TEXT_SETTINGS,
  selectLines,
  selectTableShapes,
} from './backup-store.ts'
import type { Manifest, SavedTable } from './backup-format.ts'

/** Saved empty, so that a stolen or restored backup signs nobody in. */
export const SIGN_IN_TABLES = ['session', 'verification', 'password_attempt']

type Snapshot = Pick<Manifest, 'migration' | 'tables'>

async function saveTables(
  client: pg.ClientBase,
  workbench: string,
): Promise<Snapshot> {
  const tables: SavedTable[] = []
  await mkdir(join(workbench, TABLES_FOLDER))
  for (const shape of await selectTableShapes(client)) {
    const { name, columns } = shape
    let rowCount = 0
    await pipeline(
      async function* () {
        if (SIGN_IN_TABLES.includes(name)) return
        for await (const page of selectLines(client, shape)) {
          rowCount += page.length
          yield `${page.join('\n')}\n`
        }
      },
      createWriteStream(join(workbench, tableFileOf(name))),
    )
    tables.push({ name, columns: columns.map((one) => one.name), rowCount })
  }
  return { migration: await selectLastMigration(client), tables }
}

async function saveSnapshot(
  company: Company,
  workbench: string,
): Promise<Snapshot> {
  const saveFrom = (pool: pg.Pool): Promise<Snapshot> =>
    inClientTransaction(
      pool,
      (client) => saveTables(client, workbench),
      `begin isolation level repeatable read read only; ${PLAIN_TEXT_SETTINGS}`,
    )
  if (!company.isEmbedded) return saveFrom(company.pool)

  // Reading the live embedded database in one transaction would stall the phones until it ended.
  await copyCluster(
    company.pool,
    join(company.dataFolder, 'database'),
    join(workbench, 'database'),
  )
  const copy = await connectDatabase({ dataFolder: workbench })
  try {
    await finishLongWrites(copy.pool)
    return await saveFrom(copy.pool)
  } finally {
    await copy.close()
  }
}

async function checkDestination(file: string): Promise<void> {
  const [folder, old] = await Promise.all(
    [dirname(file), file].map((path) => stat(path).catch(() => null)),
  )
  if (!folder?.isDirectory())
    throw invalidInput(`There is no folder ${dirname(file)}`)
  if (old && !old.isFile())
    throw invalidInput(
      `${file} is not a file. Name one, such as film-crew.tar.gz.`,
    )
}

/** An earlier file of that name is replaced only by a whole backup; one that lacks photos is saved beside it. */
export async function writeBackup(
  company: Company,
  file: string,
): Promise<{ manifest: Manifest; missingPhotoCount: number; savedAs: string }> {
  await checkDestination(file)
  return onWorkbench(company.dataFolder, async (workbench) => {
    const snapshot = await saveSnapshot(company, workbench)
    // Listed after the snapshot: a photo's files are written before its row.
    const photos = join(company.dataFolder, PHOTOS_FOLDER)
    const photoFiles = await listPhotoFiles(photos)
    await symlink(photos, join(workbench, PHOTOS_FOLDER))
    const manifest: Manifest = {
      product: 'film-crew',
      format: BACKUP_FORMAT,
      release: version,
      madeAt: company.clock().toISOString(),
      ...snapshot,
      photoFileCount: photoFiles.length,
    }
    await writeFile(join(workbench, MANIFEST_FILE), JSON.stringify(manifest))

    const missingPhotoCount = await countMissingPhotos(
      workbench,
      manifest,
      photoFiles,
    )
    const savedAs = missingPhotoCount > 0 ? `${file}.incomplete` : file
    const draft = `${file}.${process.pid}.partial`
    await removingAfter(draft, async () => {
      // A file that is linked twice, as de-duplicating tools leave them, is still saved as a file.
      const linkCache = Object.assign(new Map(), { get: () => undefined })
      await pipeline(
        createTar({ cwd: workbench, portable: true, strict: true, linkCache }, [
          MANIFEST_FILE,
          ...snapshot.tables.map(({ name }) => tableFileOf(name)),
          ...photoFiles.map((name) => join(PHOTOS_FOLDER, name)),
        ]),
        createGzip({ level: 1, chunkSize: 1 << 20 }),
        createWriteStream(draft, { mode: 0o600, flush: true }),
      )
      await rename(draft, savedAs)
      await flushToDisk(dirname(file))
    })
    return { manifest, missingPhotoCount, savedAs }
  })
}
