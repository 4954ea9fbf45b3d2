import { sumOf } from '@film-crew/domain/hours/figures'

import { wrapText } from './wrap-text.ts'

// pdfkit's own tables lay each cell out many times over, which takes minutes
// for long notes, and they can't keep a note on the same page as its row.

export interface Column {
  title: string
  width: number
  align?: 'right'
}

export interface Row {
  cells: string[]
  /** Under the cells, across all the columns. */
  note?: string
  isStrong?: boolean
}

export const COLOURS = { ink: '#111827', muted: '#526077', rule: '#c5cfdc' }
const PADDING = 3
/** A longer note may run on to the next page. */
const NOTE_LINES_KEPT = 4

/** Starts a page unless this much still fits. True when it did. */
export function makeRoom(pdf: PDFKit.PDFDocument, height: number): boolean {
  if (pdf.y + height <= pdf.page.maxY()) return false
  pdf.addPage()
  return true
}

/** Draws from the current position down, with the columns' titles on each page. */
export async function drawTable(
  pdf: PDFKit.PDFDocument,
  columns: Column[],
  rows: Row[],
  pace: () => Promise<void>,
): Promise<void> {
  const left = pdf.page.margins.left
  const tableWidth = sumOf(columns, 'width')
  const lineHeight = pdf.currentLineHeight(true)
  const titles = { cells: columns.map(({ title }) => title), isStrong: true }

  const wrap = (text: string, width: number): string[] =>
    wrapText(text, width - 2 * PADDING, (one) => pdf.widthOfString(one))

  /** Each cell's lines, in the row's font, which stays set. */
  function layOut({ cells, isStrong }: Row): string[][] {
    pdf.font(isStrong ? 'strong' : 'regular')
    return columns.map(({ width }, index) =>
      (cells[index] ?? '').split('\n').flatMap((line) => wrap(line, width)),
    )
  }
  const heightOf = (cells: string[][]): number =>
    PADDING + lineHeight * Math.max(...cells.map(({ length }) => length))

  function drawCells(row: Row): void {
    const cells = layOut(row)
    const top = pdf.y
    let x = left
    columns.forEach(({ width, align }, column) => {
      cells[column]?.forEach((line, index) => {
        const indent = align
          ? width - PADDING - pdf.widthOfString(line)
          : PADDING
        pdf.text(line, x + indent, top + PADDING + index * lineHeight, {
          lineBreak: false,
        })
      })
      x += width
    })
    pdf.y = top + heightOf(cells)
  }

  function drawRule(): void {
    pdf.y += PADDING
    pdf
      .moveTo(left, pdf.y)
      .lineTo(left + tableWidth, pdf.y)
      .lineWidth(0.5)
      .stroke(COLOURS.rule)
  }

  function drawTitles(): void {
    drawCells(titles)
    drawRule()
  }

  function drawNoteLine(line: string): void {
    if (makeRoom(pdf, lineHeight + PADDING)) drawTitles()
    const top = pdf.y
    // Naming features keeps the line out of pdfkit's cache, which never shrinks.
    pdf
      .font('regular')
      .fillColor(COLOURS.muted)
      .text(line, left + PADDING, top, { lineBreak: false, features: [] })
    pdf.fillColor(COLOURS.ink).y = top + lineHeight
  }

  drawTitles()
  for (const row of rows) {
    const height = heightOf(layOut(row)) + PADDING
    const note = wrap(row.note ?? '', tableWidth)
    if (
      makeRoom(
        pdf,
        height + lineHeight * Math.min(note.length, NOTE_LINES_KEPT),
      )
    )
      drawTitles()
    drawCells(row)
    for (const line of note) {
      await pace()
      drawNoteLine(line)
    }
    drawRule()
    await pace()
  }
  pdf.font('regular')
}
