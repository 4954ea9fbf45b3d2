// zxing-wasm is pinned to the version that barcode-detector was built with.
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm'

const overrides = { locateFile: (): string => decoderUrl }

/** expo-camera would fetch its decoder from a CDN; this points it at the copy that our server holds. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } =
    await import('barcode-detector')
  // It would remember a download that failed for want of signal.
  purgeZXingModule()
  prepareZXingModule({ overrides })
}

export const openCameraSettings = null
