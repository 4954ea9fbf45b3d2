import { randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'

import {
  PDF_HEAD_BYTES,
  PHOTO_SIZES,
  isPdf,
} from '@film-crew/domain/photos/photo-contract'
import type { PhotoSize } from '@film-crew/domain/photos/photo-contract'

import type { ImageSource } from './resize-process.ts'

export interface PhotoFile {
  byteCount: number
  /** Opens the file only once it is read, and keeps pace with the reader. */
  chunks: AsyncIterable<Uint8Array>
}

const SUFFIXES = { full: '.jpg', thumb: '.thumb.jpg', pdf: '.pdf' }
export type StoredForm = PhotoSize | 'pdf'

function pathOf(dataFolder: string, id: string, form: StoredForm): string {
  return join(dataFolder, 'photos', id + SUFFIXES[form])
}

export async function holdsPdf(source: ImageSource): Promise<boolean> {
  return isPdf(
    typeof source === 'string'
      ? await buffer(createReadStream(source, { end: PDF_HEAD_BYTES }))
      : source,
  )
}

async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder)
  await handle.sync().finally(() => handle.close())
}

async function ensurePhotoFolder(dataFolder: string): Promise<string> {
  const folder = join(dataFolder, 'photos')
  if (await mkdir(folder, { recursive: true })) await syncFolder(dataFolder)
  return folder
}

/** A path for one upload, removed afterwards. It is in the data folder, since the system's /tmp may be memory. */
export async function withUploadPath<TResult>(
  dataFolder: string,
  work: (path: string) => Promise<TResult>,
): Promise<TResult> {
  const path = join(await ensurePhotoFolder(dataFolder), `${randomUUID()}.tmp`)
  try {
    return await work(path)
  } finally {
    await rm(path, { force: true })
  }
}

/** A reader, on this server or another, sees the whole file or none. */
async function replaceFile(
  path: string,
  bytes: Uint8Array | AsyncIterable<Uint8Array>,
): Promise<void> {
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
  const folder = await ensurePhotoFolder(dataFolder)
  await Promise.all(
    PHOTO_SIZES.map((size) =>
      replaceFile(pathOf(dataFolder, id, size), images[size]),
    ),
  )
  await syncFolder(folder)
}

/** Kept unchanged, and on disk when this returns. */
export async function writePdfFile(
  dataFolder: string,
  id: string,
  source: ImageSource,
): Promise<void> {
  const folder = await ensurePhotoFolder(dataFolder)
  await replaceFile(
    pathOf(dataFolder, id, 'pdf'),
    typeof source === 'string' ? createReadStream(source) : source,
  )
  await syncFolder(folder)
}

/** Null when the file is gone, as after moving a database without its folder. */
export async function findPhotoFile(
  dataFolder: string,
  id: string,
  form: StoredForm,
): Promise<PhotoFile | null> {
  const path = pathOf(dataFolder, id, form)
  const found = await stat(path).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null
    throw error
  })
  async function* read(): AsyncGenerator<Uint8Array> {
    yield* createReadStream(path)
  }
  return found && { byteCount: found.size, chunks: read() }
}
