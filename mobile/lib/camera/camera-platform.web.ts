// zxing-wasm is pinned to the version that barcode-detector was built with.
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm'

const overrides = { locateFile: (): string => decoderUrl }

/** expo-camera would fetch its decoder from a CDN; this points it at the copy that our server holds. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector')
  prepareZXingModule({ overrides })
}

export const openCameraSettings = null
