import { buffer } from 'node:stream/consumers'
import { setImmediate as nextTurn } from 'node:timers/promises'
import bwip from 'bwip-js/node'

import { createPdf } from '#/lib/pdf-document.ts'

interface LabelText {
  code: string
  name: string
}

const MM = 72 / 25.4

// The common A4 sheet of 21 labels, such as Avery L7160.
const COLUMNS = 3
export const LABELS_PER_SHEET = COLUMNS * 7
const FIRST_LABEL = { x: 7.2 * MM, y: 15.15 * MM }
const LABEL = { width: 63.5 * MM, height: 38.1 * MM, pitch: 66.04 * MM }

/** Leaves the four blank modules that a reader needs around the smallest QR code. */
const MARGIN = 4 * MM
const QR_SIDE = 21 * MM
const TEXT_WIDTH = LABEL.width - QR_SIDE - 2.75 * MARGIN
const CODE_POINTS = { largest: 12, smallest: 7 }

/** Drawn as lines of whole modules, so that it prints sharp at any resolution. */
function drawQr(pdf: PDFKit.PDFDocument, code: string): void {
  const [symbol] = bwip.raw('qrcode', code, 'eclevel=Q')
  if (!symbol || !('pixs' in symbol)) throw new Error(`No QR code for ${code}`)
  const { pixs: modules, pixx: side } = symbol
  const runs: string[] = []
  for (let y = 0; y < side; y++) {
    const row = modules.slice(y * side, (y + 1) * side).join('')
    for (const run of row.matchAll(/1+/g))
      runs.push(`${run.index} ${y} ${run[0].length} 1 re`)
  }
  pdf.save().scale(QR_SIDE / side)
  pdf.addContent(runs.join('\n')).fill('black').restore()
}

function drawCaption(pdf: PDFKit.PDFDocument, { code, name }: LabelText): void {
  const left = QR_SIDE + MARGIN
  const box = { width: TEXT_WIDTH, ellipsis: true }
  const oneLine = TEXT_WIDTH / pdf.font('strong', 1).widthOfString(code)
  const points = Math.min(CODE_POINTS.largest, oneLine * 0.98)
  pdf.fontSize(Math.max(points, CODE_POINTS.smallest))
  pdf.text(code, left, -2, { ...box, height: QR_SIDE / 2 })
  const top = pdf.y + 1
  pdf
    .font('regular', 8)
    .text(name, left, top, { ...box, height: QR_SIDE + MARGIN - top })
}

export async function drawLabelSheets(
  labels: LabelText[],
  onProgress?: (done: number) => void,
): Promise<Buffer> {
  const pdf = createPdf({ size: 'A4', margin: 0, info: { Title: 'Labels' } })
  const bytes = buffer(pdf)
  for (const [index, label] of labels.entries()) {
    const place = index % LABELS_PER_SHEET
    if (place === 0) {
      onProgress?.(index)
      // Lets the progress line and the finished pages be written.
      await nextTurn()
      pdf.addPage()
    }
    const [column, row] = [place % COLUMNS, Math.floor(place / COLUMNS)]
    pdf.save()
    pdf.translate(
      FIRST_LABEL.x + column * LABEL.pitch + MARGIN,
      FIRST_LABEL.y + row * LABEL.height + (LABEL.height - QR_SIDE) / 2,
    )
    drawQr(pdf, label.code)
    drawCaption(pdf, label)
    pdf.restore()
  }
  pdf.end()
  return bytes
}
