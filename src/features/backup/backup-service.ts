import { createWriteStream } from 'node:fs'
import { mkdir, stat, writeFile } from 'node:fs/promises'
import { dirname, join, relative, resolve } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { createGzip } from 'node:zlib'
import { create as createTar } from 'tar'
import type pg from 'pg'

import { RefusalError, brokenRule } from '@film-crew/domain/refusal'

import { checkDatabase, checkFolder } from '#/db/folder-record.ts'
import { selectLastMigration } from '#/db/migrations.ts'
import { readSnapshot } from '#/db/snapshot.ts'
import { moveIntoPlace, withScratchFolder } from '#/disk/scratch-files.ts'
import type { DatabaseOptions } from '#/db/database.ts'
import { version } from '../../../package.json'
import {
  countMissingPhotos,
  listPhotoFiles,
  readFromArchive,
  readSavedIds,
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
import { recordBackup } from './last-backup-service.ts'
import type { Manifest, SavedTable } from './backup-format.ts'

/** Saved empty, so that a stolen or restored backup signs nobody in. */
export const SIGN_IN_TABLES = [
  'session',
  'verification',
  'password_attempt',
  'invitation',
]

type Snapshot = Pick<Manifest, 'migration' | 'tables'>

async function saveTables(
  client: pg.ClientBase,
  scratch: string,
): Promise<Snapshot> {
  const tables: SavedTable[] = []
  await client.query(PLAIN_TEXT_SETTINGS)
  await mkdir(join(scratch, TABLES_FOLDER))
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
      createWriteStream(join(scratch, tableFileOf(name))),
    )
    tables.push({ name, columns: columns.map((one) => one.name), rowCount })
  }
  return { migration: await selectLastMigration(client), tables }
}

async function checkDestination(file: string): Promise<void> {
  const [folder, old] = await Promise.all(
    [dirname(file), file].map((path) => stat(path).catch(() => null)),
  )
  if (!folder?.isDirectory())
    throw new RefusalError(
      400,
      'no_such_folder',
      `There is no folder ${dirname(file)}`,
    )
  if (old && !old.isFile())
    throw new RefusalError(
      400,
      'not_a_file',
      `${file} is not a file. Name one, such as film-crew.tar.gz.`,
    )
}

/** A company started by a mistyped folder must not replace the real one's backups. */
async function refuseAnotherCompanysBackup(
  file: string,
  installationId = '',
): Promise<void> {
  const saved = await readFromArchive(file, tableFileOf('installation'))
  if (saved && !saved.includes(installationId))
    throw brokenRule(
      'another_companys_backup',
      `${file} is the backup of another company, so it is untouched. Check FILM_CREW_DATA and DATABASE_URL, or name another file.`,
    )
}

/** `sources` maps each name in the archive to its file. */
async function writeArchive(
  path: string,
  sources: Map<string, string>,
): Promise<void> {
  const names = new Map(
    [...sources].map(([name, source]) => [relative('/', source), name]),
  )
  await pipeline(
    createTar(
      {
        cwd: '/',
        portable: true,
        strict: true,
        // A file that is linked twice, as de-duplicating tools leave them, is still saved as a file.
        linkCache: Object.assign(new Map(), { get: () => undefined }),
        onWriteEntry: (entry) => {
          entry.path = names.get(entry.path) ?? entry.path
        },
      },
      [...names.keys()],
    ),
    createGzip({ level: 1, chunkSize: 1 << 20 }),
    createWriteStream(path, { mode: 0o600 }),
  )
}

interface SavedBackup {
  manifest: Manifest
  missingPhotoCount: number
  savedAs: string
  /** Whether the office's overview knows of it. */
  isRecorded: boolean
}

/**
 * Works beside `file`, so it needs no room in the data folder. An earlier file of that name is replaced
 * only by a whole backup; one that lacks photos is saved beside it.
 */
export async function writeBackup(
  source: DatabaseOptions,
  file: string,
): Promise<SavedBackup> {
  await checkDestination(file)
  await checkFolder(source, true)
  const madeAt = new Date().toISOString()
  return withScratchFolder(dirname(file), async (scratch) => {
    const snapshot = await readSnapshot(source, scratch, async (client) => {
      await checkDatabase(source, client, true)
      return saveTables(client, scratch)
    })
    const [id] = await readSavedIds(scratch, snapshot, 'installation')
    await refuseAnotherCompanysBackup(file, id)

    // Listed after the snapshot: a photo's files are written before its row.
    const photos = resolve(source.dataFolder, PHOTOS_FOLDER)
    const photoFiles = await listPhotoFiles(photos)
    const manifest: Manifest = {
      product: 'film-crew',
      format: BACKUP_FORMAT,
      release: version,
      madeAt,
      ...snapshot,
      photoFileCount: photoFiles.length,
    }
    await writeFile(join(scratch, MANIFEST_FILE), JSON.stringify(manifest))

    const sources = new Map<string, string>()
    for (const name of [
      MANIFEST_FILE,
      ...snapshot.tables.map((table) => tableFileOf(table.name)),
    ])
      sources.set(name, join(scratch, name))
    for (const name of photoFiles)
      sources.set(join(PHOTOS_FOLDER, name), join(photos, name))
    const draft = join(scratch, 'draft')
    await writeArchive(draft, sources)

    const missingPhotoCount = await countMissingPhotos(
      scratch,
      manifest,
      photoFiles,
    )
    const savedAs = missingPhotoCount > 0 ? `${file}.incomplete` : file
    await moveIntoPlace(draft, savedAs)
    const isRecorded =
      missingPhotoCount === 0 &&
      (await recordBackup(source.dataFolder, { installationId: id, madeAt }))
    return { manifest, missingPhotoCount, savedAs, isRecorded }
  })
}
