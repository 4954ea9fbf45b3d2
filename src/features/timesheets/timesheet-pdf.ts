import type { Revision } from '@film-crew/domain/hours/hours-contract'
import type { PersonTotals } from '@film-crew/domain/timesheets/timesheet-contract'

import { createPacer } from '#/lib/pacer.ts'
import { createPdf, printable } from '#/lib/pdf-document.ts'
import { COLOURS, drawTable, makeRoom } from './pdf-table.ts'
import {
  adjustmentRows,
  correctionRow,
  dayRow,
  summaryRows,
  totalRows,
} from './timesheet-rows.ts'
import { describeDates, describeState, totalsOf } from './timesheet.ts'
import type { Column, Row } from './pdf-table.ts'
import type { PersonSheet, Timesheet } from './timesheet.ts'

type Pdf = PDFKit.PDFDocument

const MARGIN = 36
const HEADING = 58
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
const ADJUSTMENT_COLUMNS: Column[] = [
  { title: 'Adjustments to earlier periods', width: 412 },
  { title: 'Worked', width: 62, align: 'right' },
  { title: 'Overtime', width: 62, align: 'right' },
]
const CORRECTION_COLUMNS: Column[] = [
  { title: 'Corrected on', width: 104 },
  { title: 'By', width: 145 },
  { title: 'Before', width: 260 },
  { title: 'After', width: 260 },
]
const SUMMARY_COLUMNS: Column[] = [
  { title: 'Person', width: 185 },
  { title: 'Payroll number', width: 108 },
  ...[
    ...['Days', 'Worked', 'Overtime'],
    ...['Worked\nadjustment', 'Overtime\nadjustment'],
    ...['Total\nworked', 'Total\novertime'],
  ].map((title): Column => ({ title, width: 68, align: 'right' })),
]

const joined = (parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ')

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

interface Section {
  title: string
  /** About the person. */
  details: string
  /** All that people typed in it. */
  texts: (string | null | undefined)[]
}

/** Starts on a new page, and gives each page its heading and footer. */
function startSection(pdf: Pdf, sheet: Timesheet, section: Section): void {
  const { name, taxNumber } = sheet.company
  const subtitles = [
    joined([describeDates(sheet), section.details]),
    joined([name, taxNumber && `Tax number ${taxNumber}`]),
  ]
  const caveat = [section.title, ...subtitles, ...section.texts].every(
    (text) => !text || printable(text) === text,
  )
    ? ''
    : 'A ? stands for a character that this font lacks; the CSV has the full text. '
  const line = { width: WIDTH, height: 22, ellipsis: true }
  let pageNumber = 0
  pdf.removeAllListeners('pageAdded').on('pageAdded', () => {
    pageNumber += 1
    pdf.font('regular').fontSize(8).fillColor(COLOURS.muted)
    pdf.text(
      `${caveat}Durations are h:mm. +1 is the next day. ${describeState(sheet)}. Page ${pageNumber}`,
      MARGIN,
      pdf.page.height - MARGIN - 14,
      { ...line, align: 'right' },
    )
    pdf.font('strong').fontSize(16).fillColor(COLOURS.ink)
    pdf.text(printable(section.title), MARGIN, MARGIN, line)
    pdf.font('regular').fontSize(10).fillColor(COLOURS.muted)
    for (const subtitle of subtitles) pdf.text(printable(subtitle), line)
    pdf.fontSize(9).fillColor(COLOURS.ink)
    pdf.y = pdf.page.margins.top
  })
  pdf.addPage()
}

async function drawPerson(
  pdf: Pdf,
  sheet: Timesheet,
  person: PersonSheet,
  corrections: Revision[],
  pace: () => Promise<void>,
): Promise<void> {
  const { name, email, department, payrollNumber, days, adjustments } = person
  startSection(pdf, sheet, {
    title: `Timesheet: ${name}`,
    details: joined([
      payrollNumber && `Number ${payrollNumber}`,
      department,
      email,
    ]),
    texts: [
      ...days.flatMap(({ shootName, note }) => [shootName, note]),
      ...corrections.flatMap(({ userName, reason }) => [userName, reason]),
    ],
  })

  /** Its first rows stay with its titles, where they can. */
  async function drawNext(
    columns: Column[],
    rows: Row[],
    height: number,
  ): Promise<void> {
    pdf.moveDown(1.5)
    makeRoom(pdf, height)
    await drawTable(pdf, columns, rows, pace)
  }

  if (days.length === 0) pdf.text('No days logged.')
  else await drawTable(pdf, DAY_COLUMNS, days.map(dayRow), pace)
  if (corrections.length > 0)
    await drawNext(
      CORRECTION_COLUMNS,
      corrections.map((one) => correctionRow(one, sheet.company.timeZone)),
      5 * ROW_HEIGHT,
    )
  // The totals and signatures stay together where they can.
  const totals = totalRows(days)
  await drawNext(
    TOTAL_COLUMNS,
    totals,
    (totals.length + 1) * ROW_HEIGHT + SIGNATURES,
  )
  if (adjustments.length > 0)
    await drawNext(
      ADJUSTMENT_COLUMNS,
      adjustmentRows(person),
      3 * ROW_HEIGHT + SIGNATURES,
    )
  makeRoom(pdf, SIGNATURES)
  drawSignatures(pdf, printable(name))
}

export async function* timesheetPdf(sheet: Timesheet): AsyncGenerator<Buffer> {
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
    info: {
      Title: `Timesheet, ${describeDates(sheet)}`,
      CreationDate: sheet.asOf,
    },
  })
  // A font's first use is slow, so each gets a step of its own.
  for (const font of ['regular', 'strong']) {
    await pace()
    pdf.font(font).widthOfString('Timesheet')
  }
  await pace()

  const totals: PersonTotals[] = []
  for await (const person of sheet.people) {
    totals.push(totalsOf(person))
    const corrections = await person.readCorrections()
    const lists = [person.days, person.adjustments, corrections]
    if (!sheet.isForOne && lists.every(({ length }) => length === 0)) continue
    await drawPerson(pdf, sheet, person, corrections, pace)
    const finishedPages = pdf.read() as Buffer | null
    if (finishedPages) yield finishedPages
  }
  if (!sheet.isForOne) {
    const texts = totals.map(({ name }) => name)
    startSection(pdf, sheet, { title: 'Totals per person', details: '', texts })
    await drawTable(pdf, SUMMARY_COLUMNS, summaryRows(totals), pace)
  }
  pdf.end()
  yield* pdf as AsyncIterable<Buffer>
}
