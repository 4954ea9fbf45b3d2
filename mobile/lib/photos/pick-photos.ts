import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker'

import { PHOTO_SIDE_PIXELS } from '@film-crew/domain/photos/photo-contract'

import { newId } from '../new-id.ts'
import { savePhotoFile, releasePicked } from './photo-files'

export type PhotoSource = 'camera' | 'library'

/**
 * Returns the chosen files, none if the user backed out. Neither picker needs a permission. Only browsers use
 * `camera`: Android may kill an app behind the system's camera, so phones shoot inside the app.
 */
export async function pickPhotos(
  source: PhotoSource,
  limit: number,
): Promise<string[]> {
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: ['images'] })
    : launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      }))
  return (assets ?? []).map(({ uri }) => uri)
}

/** Keeps a picked file as a small JPEG, since the server reads no HEIC and the signal is often poor. Returns its id. */
export async function holdPhoto(pickedUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(pickedUri)
  // Measured once loaded, when it has been turned upright.
  const loaded = await context.renderAsync()
  const longerSide = loaded.width >= loaded.height ? 'width' : 'height'
  const shrunk =
    loaded[longerSide] > PHOTO_SIDE_PIXELS
      ? await context.resize({ [longerSide]: PHOTO_SIDE_PIXELS }).renderAsync()
      : loaded
  const { uri } = await shrunk.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.8,
  })
  // Ten decoded photos would otherwise wait for the garbage collector.
  for (const held of new Set([context, loaded, shrunk])) held.release()

  const id = newId()
  await savePhotoFile(id, uri)
  releasePicked(pickedUri)
  return id
}
