import type { Metadata } from 'sharp'

export type ImageHeader = Pick<
  Metadata,
  | 'format'
  | 'width'
  | 'height'
  | 'channels'
  | 'depth'
  | 'isProgressive'
  | 'chromaSubsampling'
>

/** About how many rows libvips holds while it shrinks an image that it can read row by row. */
const ROWS_HELD = 1500

/** Roughly the bytes that resizing an image takes, from its header alone. Null for a format that is no photo. */
export function decodingCost(header: ImageHeader): number | null {
  const { format, width, height, channels, depth, isProgressive } = header
  const sampleBytes = depth === 'uchar' ? 1 : depth === 'ushort' ? 2 : 8
  const pixels = width * height
  const rowBytes = width * channels * sampleBytes
  const heldRows = rowBytes * Math.min(height * 2, ROWS_HELD)
  switch (format) {
    case 'jpeg': {
      // A plain one shrinks as it is read. A progressive one is held whole, at two bytes a sample.
      const samples = header.chromaSubsampling === '4:2:0' ? 2 : channels
      return isProgressive ? pixels * samples * 2 : 0
    }
    case 'png':
      return heldRows + (isProgressive ? rowBytes * height : 0)
    case 'webp':
    case 'gif':
      return heldRows + pixels * 4
    case 'tiff':
      return heldRows + rowBytes * height * 2
    case 'heif':
      return pixels * 16 * sampleBytes
    default:
      return null
  }
}
