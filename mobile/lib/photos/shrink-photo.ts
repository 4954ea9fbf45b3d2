import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import { PHOTO_SIDE_PIXELS } from '@film-crew/domain/photos/photo-contract'

/** Returns the address of an upright JPEG that is no larger than the server keeps. */
export async function shrinkPhoto(
  uri: string,
  quality: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  // Measured once loaded, when it has been turned upright.
  const loaded = await context.renderAsync()
  const longerSide = loaded.width >= loaded.height ? 'width' : 'height'
  const shrunk =
    loaded[longerSide] > PHOTO_SIDE_PIXELS
      ? await context.resize({ [longerSide]: PHOTO_SIDE_PIXELS }).renderAsync()
      : loaded
  const saved = await shrunk.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
  })
  // Ten decoded photos would otherwise wait for the garbage collector.
  for (const held of new Set([context, loaded, shrunk])) held.release()
  return saved.uri
}
