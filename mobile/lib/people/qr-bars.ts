import { encode } from 'uqr'

export interface QrBar {
  x: number
  y: number
  length: number
}

/** A QR code as level runs of dark modules, with the blank border that readers need. */
export function qrBarsOf(text: string): { size: number; bars: QrBar[] } {
  const { size, data } = encode(text, { ecc: 'M', border: 4 })
  const bars = data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map((run) => ({
      x: run.index,
      y,
      length: run[0].length,
    })),
  )
  return { size, bars }
}
