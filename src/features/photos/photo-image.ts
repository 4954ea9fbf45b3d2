import {
  PHOTO_PIXEL_LIMIT,
  PHOTO_SIDE_PIXELS,
} from '@film-crew/domain/photos/photo-contract'
import { RefusalError } from '@film-crew/domain/refusal'
import type { Sharp } from 'sharp'
import type { PhotoSize } from '@film-crew/domain/photos/photo-contract'

import { createTurns } from '#/lib/turns.ts'
import { decodingCost } from './decoding-cost.ts'
import type { ImageHeader } from './decoding-cost.ts'

/** An image's bytes, or the path of its file. */
export type ImageSource = Uint8Array | string

const THUMB_SIDE_PIXELS = 480
const DECODING_BYTE_LIMIT = 150_000_000

// The upload route bounds how many wait.
const takeDecodingTurn = createTurns({ atOnce: 1, mayWait: Infinity })

function refuseAsUnreadable(): never {
  throw new RefusalError(
    400,
    'not_an_image',
    'The file is not a whole JPEG, PNG or WebP image',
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
  if (cost > DECODING_BYTE_LIMIT)
    throw new RefusalError(
      413,
      'too_large_to_decode',
      'This photo is too large for its format. Make it smaller, or save it as a JPEG that is not progressive.',
    )
}

function jpegWithin(image: Sharp, side: number): Promise<Buffer> {
  return image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
}

/** Upright JPEGs with no metadata, so that no photo tells where it was taken. */
export async function resizePhoto(
  source: ImageSource,
): Promise<Record<PhotoSize, Buffer>> {
  // Loaded on first use, since no command but serve needs the native library.
  const { default: sharp } = await import('sharp')
  // The cache would keep decoded images, and an SVG is parsed whole just to read its size.
  sharp.cache(false)
  sharp.block({
    operation: ['VipsForeignLoadSvgFile', 'VipsForeignLoadSvgSource'],
  })
  const image = sharp(source, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  })
  checkHeader(await image.metadata().catch(refuseAsUnreadable))
  return takeDecodingTurn(async () => {
    const full = await jpegWithin(image, PHOTO_SIDE_PIXELS).catch(
      refuseAsUnreadable,
    )
    return { full, thumb: await jpegWithin(sharp(full), THUMB_SIDE_PIXELS) }
  })
}
