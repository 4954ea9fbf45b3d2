import { execFile } from 'node:child_process'
import { createRequire } from 'node:module'
import { promisify } from 'node:util'
import type { ExecFileException } from 'node:child_process'

import { PHOTO_SIDE_PIXELS } from '@film-crew/domain/photos/photo-contract'
import type { PhotoSize } from '@film-crew/domain/photos/photo-contract'

/** An image's bytes, or the path of its file. */
export type ImageSource = Uint8Array | string

const THUMB_SIDE_PIXELS = 480
const TIME_LIMIT_MS = 60_000
const UNREADABLE_EXIT_CODE = 65

const SCRIPT = `
  const [, sharpPath, path] = process.argv
  const sharp = require(sharpPath)
  sharp.cache(false)
  const jpegWithin = (source, side) =>
    sharp(source, { autoOrient: true, failOn: 'error', limitInputPixels: false })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer()
  jpegWithin(path || require('node:fs').readFileSync(0), ${PHOTO_SIDE_PIXELS}).then(
    async (full) => {
      const thumb = await jpegWithin(full, ${THUMB_SIDE_PIXELS})
      process.stdout.write(full.toString('base64') + ' ' + thumb.toString('base64'))
    },
    () => process.exit(${UNREADABLE_EXIT_CODE}),
  )`

/**
 * Upright JPEGs with no metadata, so that no photo tells where it was taken.
 * Made in a process of its own, since the C allocator keeps hundreds of megabytes that libvips has freed.
 */
export async function resizeInOwnProcess(
  source: ImageSource,
): Promise<Record<PhotoSize, Buffer> | 'unreadable' | 'too slow'> {
  const isPath = typeof source === 'string'
  const sharpPath = createRequire(import.meta.url).resolve('sharp')
  const running = promisify(execFile)(
    process.execPath,
    ['--eval', SCRIPT, sharpPath, isPath ? source : ''],
    { timeout: TIME_LIMIT_MS, killSignal: 'SIGKILL', maxBuffer: Infinity },
  )
  // A broken pipe shows again in how the process ends.
  running.child.stdin
    ?.on('error', () => undefined)
    .end(isPath ? undefined : source)
  try {
    const [full = '', thumb = ''] = (await running).stdout.split(' ')
    return {
      full: Buffer.from(full, 'base64'),
      thumb: Buffer.from(thumb, 'base64'),
    }
  } catch (error) {
    const { code, killed } = error as ExecFileException
    if (code === UNREADABLE_EXIT_CODE) return 'unreadable'
    if (killed) return 'too slow'
    throw error
  }
}
