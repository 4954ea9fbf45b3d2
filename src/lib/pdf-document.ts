import { createRequire } from 'node:module'
import PDFDocument from 'pdfkit'

const fontFile = (weight: string): string =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/ibm-plex-sans/${weight}/IBMPlexSans_${weight}.ttf`,
  )

/** A PDF with no page yet, and the app's fonts as `regular` and `strong`: the built-in ones lack most accents. */
export function createPdf(
  options: PDFKit.PDFDocumentOptions,
): PDFKit.PDFDocument {
  return new PDFDocument({ ...options, autoFirstPage: false })
    .registerFont('regular', fontFile('400Regular'))
    .registerFont('strong', fontFile('600SemiBold'))
}
