import {
  PHOTO_PIXEL_LIMIT,
  PHOTO_SIDE_PIXELS,
} from '@film-crew/domain/photos/photo-contract'
import { RefusalError } from '@film-crew/domain/refusal'
import type { PhotoSize } from '@film-crew/domain/photos/photo-contract'

const THUMB_SIDE_PIXELS = 480
const RASTER_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif']

function refuseAsUnreadable(): never {
  throw new RefusalError(
    400,
    'not_an_image',
    'The file is not a whole JPEG, PNG or WebP image',
  )
}

/** Upright JPEGs with no metadata, so that no photo tells where it was taken. */
export async function developPhoto(
  upload: Uint8Array,
): Promise<Record<PhotoSize, Buffer>> {
  // Loaded on first use, since no command but serve needs the native library.
  const { default: sharp } = await import('sharp')
  if (upload.length === 0) refuseAsUnreadable()
  const image = sharp(upload, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  })
  const { format, width, height } = await image
    .metadata()
    .catch(refuseAsUnreadable)
  if (!RASTER_FORMATS.includes(format)) refuseAsUnreadable()
  if (width * height > PHOTO_PIXEL_LIMIT) {
    throw new RefusalError(
      413,
      'too_large',
      'A photo can be at most 100 megapixels',
    )
  }
  const within = (source: typeof image, side: number): Promise<Buffer> =>
    source
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer()
  const full = await within(image, PHOTO_SIDE_PIXELS).catch(refuseAsUnreadable)
  return { full, thumb: await within(sharp(full), THUMB_SIDE_PIXELS) }
}
