import { createReadStream } from 'node:fs'
import { readFile, readdir } from 'node:fs/promises'
import { join, relative } from 'node:path'
import { text } from 'node:stream/consumers'
import { Parser } from 'tar'

import { tableFileOf } from './backup-format.ts'
import type { Manifest } from './backup-format.ts'

/** Relative paths. An upload that is still being written ends in .tmp. */
export async function listPhotoFiles(folder: string): Promise<string[]> {
  const entries = await readdir(folder, {
    recursive: true,
    withFileTypes: true,
  }).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return []
    throw error
  })
  return entries
    .filter((entry) => entry.isFile() && !entry.name.endsWith('.tmp'))
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)))
    .sort()
}

/** The `id` of each row of a table in an unpacked backup. */
export async function readSavedIds(
  folder: string,
  { tables }: Pick<Manifest, 'tables'>,
  table: string,
): Promise<string[]> {
  const idAt = tables.find(({ name }) => name === table)?.columns.indexOf('id')
  if (idAt === undefined) return []
  return (await readFile(join(folder, tableFileOf(table)), 'utf8'))
    .split('\n')
    .filter(Boolean)
    .flatMap((line) => (JSON.parse(line) as string[])[idAt] ?? [])
}

/** How many of the saved photo rows have no file among these. A thumbnail doesn't count. */
export async function countMissingPhotos(
  folder: string,
  manifest: Manifest,
  files: string[],
): Promise<number> {
  const present = new Set(files.map((name) => name.replace(/\.\w+$/, '')))
  const ids = await readSavedIds(folder, manifest, 'photo')
  return ids.filter((id) => !present.has(id)).length
}

/** One file's text, reading no further than that. Null when the archive lacks it or is no archive. */
export function readFromArchive(
  archive: string,
  path: string,
): Promise<string | null> {
  const source = createReadStream(archive)
  return new Promise<string | null>((resolve) => {
    const parser = new Parser({
      strict: true,
      filter: (entryPath) => entryPath === path,
      onReadEntry: (entry) => resolve(text(entry)),
    })
    const notFound = (): void => resolve(null)
    parser.on('error', notFound).on('end', notFound)
    source.on('error', notFound).pipe(parser)
  }).finally(() => source.destroy())
}
