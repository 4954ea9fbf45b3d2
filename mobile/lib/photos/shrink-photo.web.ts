import { PHOTO_SIDE_PIXELS } from '@film-crew/domain/photos/photo-contract'

/** The browser turns it upright by its EXIF. */
function loadImage(src: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image()
    image.onload = () => resolve(image)
    image.onerror = () => reject(new Error('The file is not a photo'))
    image.src = src
  })
}

/** Draws it straight at its final size. expo-image-manipulator first makes a full-size canvas, which older iPhones refuse. */
export async function shrinkPhoto(
  uri: string,
  quality: number,
): Promise<string> {
  const image = await loadImage(uri)
  const scale = Math.min(
    1,
    PHOTO_SIDE_PIXELS / Math.max(image.width, image.height),
  )
  const width = Math.max(1, Math.round(image.width * scale))
  const height = Math.max(1, Math.round(image.height * scale))
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  })
  const context = canvas.getContext('2d')
  if (!context) throw new Error('The browser has no memory for the photo')
  // In a JPEG, whatever was transparent would be black.
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = 'high'
  context.drawImage(image, 0, 0, width, height)
  // toBlob would wait a second or more for Chrome to be idle.
  const jpeg = canvas.toDataURL('image/jpeg', quality)
  // Safari frees a canvas late, and limits the memory of them all.
  canvas.width = 0
  return jpeg
}
