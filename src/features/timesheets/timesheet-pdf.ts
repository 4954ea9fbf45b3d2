import { buffer } from 'node:stream/consumers'

import { formatDate, formatRange } from '@film-crew/domain/calendar'

import { createPacer } from '#/lib/pacer.ts'
import { createPdf, printable } from '#/lib/pdf-document.ts'
import { COLOURS, drawTable, makeRoom } from './pdf-table.ts'
import { dayRow, totalRows } from './timesheet-rows.ts'
import type { Column } from './pdf-table.ts'
import type { PersonSheet, Timesheet } from './timesheet.ts'

type Pdf = PDFKit.PDFDocument

const MARGIN = 36
const HEADING = 44
const FOOTER = 24
const ROW_HEIGHT = 18
const SIGNATURES = 68
const WIDTH = 769

const DAY_COLUMNS: Column[] = [
  { title: 'Date', width: 92 },
  { title: 'Shoot', width: 170 },
  { title: 'Start', width: 52 },
  { title: 'End', width: 52 },
  { title: 'Meal', width: 46, align: 'right' },
  { title: 'Worked', width: 62, align: 'right' },
  { title: 'Overtime', width: 62, align: 'right' },
  { title: 'Turnaround', width: 72, align: 'right' },
  { title: '', width: 12 },
  { title: 'Remarks', width: 149 },
]
const TOTAL_COLUMNS: Column[] = [
  { title: 'Totals per shoot', width: 366 },
  { title: 'Days', width: 46, align: 'right' },
  { title: 'Worked', width: 62, align: 'right' },
  { title: 'Overtime', width: 62, align: 'right' },
]

function periodOf({ from, to, shootName, changedSince }: Timesheet): string {
  const dates =
    from && to
      ? formatRange({ from, to })
      : from
        ? `From ${formatDate(from)}`
        : to
          ? `Until ${formatDate(to)}`
          : 'All dates'
  return [
    dates,
    shootName && printable(shootName),
    changedSince && `changes since ${formatDate(changedSince)}`,
  ]
    .filter(Boolean)
    .join(' · ')
}

function drawSignatures(pdf: Pdf, name: string): void {
  const line = pdf.y + SIGNATURES - 24
  ;[
    `${name}: signature and date`,
    'For the production: signature and date',
  ].forEach((caption, index) => {
    const left = MARGIN + index * 400
    pdf
      .moveTo(left, line)
      .lineTo(left + 340, line)
      .lineWidth(0.5)
      .stroke(COLOURS.ink)
    pdf.text(caption, left, line + 3, {
      width: 340,
      height: 14,
      ellipsis: true,
    })
  })
}

/** The heading and footer, in the page's margins. */
function drawPageFrame(
  pdf: Pdf,
  title: string,
  subtitle: string,
  footer: string,
): void {
  const line = { width: WIDTH, height: 22, ellipsis: true }
  pdf.font('regular').fontSize(8).fillColor(COLOURS.muted)
  pdf.text(footer, MARGIN, pdf.page.height - MARGIN - 14, {
    ...line,
    align: 'right',
  })
  pdf.font('strong').fontSize(16).fillColor(COLOURS.ink)
  pdf.text(title, MARGIN, MARGIN, line)
  pdf.font('regular').fontSize(10).fillColor(COLOURS.muted).text(subtitle, line)
  pdf.fontSize(9).fillColor(COLOURS.ink)
  pdf.y = pdf.page.margins.top
}

async function drawPerson(
  pdf: Pdf,
  sheet: Timesheet,
  { name: fullName, email, days }: PersonSheet,
  pace: () => Promise<void>,
): Promise<void> {
  const name = printable(fullName)
  const caveat = [
    fullName,
    ...days.flatMap(({ shootName, note }) => [shootName, note]),
  ].every((text) => printable(text) === text)
    ? ''
    : 'A ? stands for a character that this font lacks; the CSV has the full text. '
  let pageNumber = 0
  pdf.removeAllListeners('pageAdded').on('pageAdded', () => {
    pageNumber += 1
    drawPageFrame(
      pdf,
      ['Timesheet', name].filter(Boolean).join(': '),
      [periodOf(sheet), email].filter(Boolean).join(' · '),
      `${caveat}Durations are h:mm. +1 is the next day. Made on ${formatDate(sheet.madeOn)}. Page ${pageNumber}`,
    )
  })

  pdf.addPage()
  if (days.length === 0) return void pdf.text('No days logged.')
  await drawTable(pdf, DAY_COLUMNS, days.map(dayRow), pace)
  pdf.moveDown(1.5)

  const totals = totalRows(days)
  // The totals and signatures stay together where they can.
  makeRoom(pdf, (totals.length + 1) * ROW_HEIGHT + SIGNATURES)
  await drawTable(pdf, TOTAL_COLUMNS, totals, pace)
  makeRoom(pdf, SIGNATURES)
  drawSignatures(pdf, name)
}

export async function timesheetPdf(sheet: Timesheet): Promise<Buffer> {
  const pace = createPacer()
  const pdf = createPdf({
    size: 'A4',
    layout: 'landscape',
    margins: {
      top: MARGIN + HEADING,
      bottom: MARGIN + FOOTER,
      left: MARGIN,
      right: MARGIN,
    },
    info: { Title: `Timesheet, ${periodOf(sheet)}` },
  })
  const people =
    sheet.people.length > 0 ? sheet.people : [{ name: '', email: '', days: [] }]
  // A font's first use is slow, so each gets a step of its own.
  for (const font of ['regular', 'strong']) {
    await pace()
    pdf.font(font).widthOfString('Timesheet')
  }
  await pace()
  for (const person of people) await drawPerson(pdf, sheet, person, pace)
  pdf.end()
  return buffer(pdf)
}
