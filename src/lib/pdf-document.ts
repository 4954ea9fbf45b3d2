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

const NOT_IN_FONT =
  /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]|\p{Emoji_Presentation}/gu

/** Puts a ? for each character that the font lacks, which would otherwise vanish. */
export function printable(text: string): string {
  return text.replace(NOT_IN_FONT, '?')
}
