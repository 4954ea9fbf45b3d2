// zxing-wasm is pinned to the version that barcode-detector was built with.
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm'

/** At the browser's own 640, a maker's small barcode has too few pixels to be read. */
const WIDTH = 1920

const overrides = { locateFile: (): string => decoderUrl }

/** expo-camera would fetch its decoder from a CDN; this points it at the copy that our server holds. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } =
    await import('barcode-detector')
  // It would remember a download that failed for want of signal.
  purgeZXingModule()
  prepareZXingModule({ overrides })
}

/**
 * Call it from `onCameraReady`; it ends once a picture can be taken. expo-camera has no setting for
 * the size, so this asks the track behind its preview, which is the page's only video.
 */
export async function raiseResolution(): Promise<void> {
  const video = document.querySelector('video')
  if (!video) return
  await new Promise((resolve) =>
    video.addEventListener('loadeddata', resolve, { once: true }),
  )
  const [track] = (video.srcObject as MediaStream).getVideoTracks()
  // A camera that refuses still works at the size that it has.
  await track
    ?.applyConstraints({ width: { ideal: WIDTH } })
    .catch(() => undefined)
}

// Browsers answer alike for a camera that is refused, missing or on plain http.
export const CAMERA_REMEDY = isSecureContext
  ? 'If this device has one, allow it in the browser’s settings for this site.'
  : 'It works only at the app’s https address. Ask the office for that.'

export const openCameraSettings = null
