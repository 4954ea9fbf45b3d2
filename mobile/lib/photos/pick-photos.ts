import { launchImageLibraryAsync } from 'expo-image-picker'

import { newId } from '../new-id'
import { savePhotoFile, releasePicked } from './photo-files'
import { shrinkPhoto } from './shrink-photo'

const JPEG_QUALITY = 0.8

/** Returns the chosen files, none if the user backed out. The picker needs no permission. */
export async function pickPhotos(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  })
  return (assets ?? []).map(({ uri }) => uri)
}

/** Keeps a picked file as a small JPEG, since the server reads no HEIC and the signal is often poor. Returns its id. */
export async function holdPhoto(pickedUri: string): Promise<string> {
  const id = newId()
  await savePhotoFile(id, await shrinkPhoto(pickedUri, JPEG_QUALITY))
  releasePicked(pickedUri)
  return id
}
