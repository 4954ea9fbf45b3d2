import { PHOTO_PIXEL_LIMIT } from '@film-crew/domain/photos/photo-contract'
import { RefusalError } from '@film-crew/domain/refusal'
import type { PhotoSize } from '@film-crew/domain/photos/photo-contract'

import { createTurns } from '#/lib/turns.ts'
import { decodingCost } from './decoding-cost.ts'
import { resizeInOwnProcess } from './resize-process.ts'
import type { ImageHeader } from './decoding-cost.ts'
import type { ImageSource } from './resize-process.ts'

const DECODING_BYTE_LIMIT = 120_000_000

// The upload route bounds how many wait.
const takeDecodingTurn = createTurns({ atOnce: 1, mayWait: Infinity })

function refuseAsUnreadable(): never {
  throw new RefusalError(
    400,
    'not_an_image',
    'The file is not a whole JPEG, PNG or WebP image, or a PDF',
  )
}

function refuseAsTooCostly(): never {
  throw new RefusalError(
    413,
    'too_large_to_decode',
    'This photo is too large for its format. Make it smaller, or save it as a JPEG that is not progressive.',
  )
}

function checkHeader(header: ImageHeader): void {
  const cost = decodingCost(header) ?? refuseAsUnreadable()
  if (header.width * header.height > PHOTO_PIXEL_LIMIT)
    throw new RefusalError(
      413,
      'too_large',
      'A photo can be at most 100 megapixels',
    )
  if (cost > DECODING_BYTE_LIMIT) refuseAsTooCostly()
}

async function readHeader(source: ImageSource): Promise<ImageHeader> {
  // Loaded on first use, since no command but serve needs the native library.
  const { default: sharp } = await import('sharp')
  // The cache would keep uploads open, and an SVG is parsed whole just to read its size.
  sharp.cache(false)
  sharp.block({
    operation: ['VipsForeignLoadSvgFile', 'VipsForeignLoadSvgSource'],
  })
  return sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable)
}

/** What is past a limit is refused at once; the rest waits its turn. */
export async function resizePhoto(
  source: ImageSource,
): Promise<Record<PhotoSize, Buffer>> {
  checkHeader(await readHeader(source))
  const resized = await takeDecodingTurn(() => resizeInOwnProcess(source))
  if (resized === 'unreadable') refuseAsUnreadable()
  if (resized === 'too slow') refuseAsTooCostly()
  return resized
}
