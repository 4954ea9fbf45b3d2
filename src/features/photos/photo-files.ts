import { randomUUID } from 'node:crypto'
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { PHOTO_SIZES } from '@film-crew/domain/photos/photo-contract'
import type { PhotoSize } from '@film-crew/domain/photos/photo-contract'

function pathOf(dataFolder: string, id: string, size: PhotoSize): string {
  const suffix = size === 'thumb' ? '.thumb.jpg' : '.jpg'
  return join(dataFolder, 'photos', id + suffix)
}

async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder)
  await handle.sync().finally(() => handle.close())
}

/** A reader, on this server or another, sees the whole file or none. */
async function replaceFile(path: string, bytes: Buffer): Promise<void> {
  const draft = `${path}.${randomUUID()}.tmp`
  try {
    await writeFile(draft, bytes, { flush: true })
    await rename(draft, path)
  } finally {
    await rm(draft, { force: true })
  }
}

/** The files are on disk when this returns, since the phone then deletes its copy. */
export async function writePhotoFiles(
  dataFolder: string,
  id: string,
  images: Record<PhotoSize, Buffer>,
): Promise<void> {
  const folder = dirname(pathOf(dataFolder, id, 'full'))
  if (await mkdir(folder, { recursive: true })) await syncFolder(dataFolder)
  await Promise.all(
    PHOTO_SIZES.map((size) =>
      replaceFile(pathOf(dataFolder, id, size), images[size]),
    ),
  )
  await syncFolder(folder)
}

/** Null when the file is gone, as after moving a database without its folder. */
export function readPhotoFile(
  dataFolder: string,
  id: string,
  size: PhotoSize,
): Promise<Buffer<ArrayBuffer> | null> {
  return readFile(pathOf(dataFolder, id, size)).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return null
      throw error
    },
  )
}
