import { rmSync } from 'node:fs'
import {
  mkdir,
  mkdtemp,
  open,
  readFile,
  readdir,
  rm,
  stat,
} from 'node:fs/promises'
import { constants } from 'node:os'
import { join, relative } from 'node:path'

import { tableFileOf } from './backup-format.ts'
import type { Manifest } from './backup-format.ts'

const WORKBENCH_PREFIX = 'workbench-'
const ABANDONED_MS = 24 * 60 * 60_000

/** Removes the path when the work ends, also if it is interrupted. */
export async function removingAfter<TResult>(
  path: string,
  work: () => Promise<TResult>,
): Promise<TResult> {
  const remove = (): void => rmSync(path, { recursive: true, force: true })
  const leave = (signal: NodeJS.Signals): void =>
    process.exit(128 + constants.signals[signal])
  process.on('exit', remove).on('SIGINT', leave).on('SIGTERM', leave)
  try {
    return await work()
  } finally {
    process.off('exit', remove).off('SIGINT', leave).off('SIGTERM', leave)
    remove()
  }
}

/** A scratch folder inside the data folder, which is private, on a real disk, and a rename away from the photos. */
export async function onWorkbench<TResult>(
  dataFolder: string,
  work: (workbench: string) => Promise<TResult>,
): Promise<TResult> {
  await mkdir(dataFolder, { recursive: true })
  for (const name of await readdir(dataFolder)) {
    if (!name.startsWith(WORKBENCH_PREFIX)) continue
    const found = await stat(join(dataFolder, name)).catch(() => null)
    if (found && found.mtimeMs < Date.now() - ABANDONED_MS)
      await rm(join(dataFolder, name), { recursive: true, force: true })
  }
  const workbench = await mkdtemp(join(dataFolder, WORKBENCH_PREFIX))
  return removingAfter(workbench, () => work(workbench))
}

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

export async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path)
  await handle.sync().finally(() => handle.close())
}

/** How many of the saved photo rows have no picture among these files. */
export async function countMissingPhotos(
  workbench: string,
  { tables }: Manifest,
  files: string[],
): Promise<number> {
  const idAt = tables
    .find(({ name }) => name === 'photo')
    ?.columns.indexOf('id')
  if (idAt === undefined) return 0
  const present = new Set(files)
  const lines = (await readFile(join(workbench, tableFileOf('photo')), 'utf8'))
    .split('\n')
    .filter(Boolean)
  return lines.filter(
    (line) => !present.has(`${(JSON.parse(line) as string[])[idAt]}.jpg`),
  ).length
}
