import { buffer } from 'node:stream/consumers'

import {
  daysFrom,
  spellDate,
  spellDay,
  spellRange,
} from '@film-crew/domain/calendar'
import {
  spellDuration,
  sumOf,
  totalsByShoot,
} from '@film-crew/domain/hours/figures'
import { clockOfStamp, dateOfStamp } from '@film-crew/domain/hours/stamp'
import type { WorkDay } from '@film-crew/domain/hours/hours-contract'

import { createPdf, printable } from '#/lib/pdf-document.ts'
import type { PersonSheet, Timesheet } from './timesheet.ts'

type Pdf = PDFKit.PDFDocument
interface Column {
  title: string
  width: number
  align?: 'right'
}

const MARGIN = 36
const FOOTER = 24
const PADDING = 3
const SIGNATURES = 68
const [INK, MUTED, RULE] = ['#111827', '#526077', '#c5cfdc']

const DAY_COLUMNS: Column[] = [
  { title: 'Date', width: 92 },
  { title: 'Shoot', width: 150 },
  { title: 'Start', width: 52 },
  { title: 'End', width: 52 },
  { title: 'Meal', width: 56, align: 'right' },
  { title: 'Worked', width: 68, align: 'right' },
  { title: 'Overtime', width: 68, align: 'right' },
  { title: 'Turnaround', width: 78, align: 'right' },
  { title: '', width: 12 },
  { title: 'Remarks', width: 141 },
]
const TOTAL_COLUMNS: Column[] = [
  { title: 'Totals per shoot', width: 346 },
  { title: 'Days', width: 56, align: 'right' },
  { title: 'Worked', width: 107, align: 'right' },
  { title: 'Overtime', width: 107, align: 'right' },
]

const inBothForms = (minutes: number | null): string =>
  minutes === null ? '' : `${spellDuration(minutes)} (${minutes})`

function clockOn(date: string, stamp: string): string {
  const daysLater = daysFrom(date, dateOfStamp(stamp))
  return daysLater > 0
    ? `${clockOfStamp(stamp)} +${daysLater}`
    : clockOfStamp(stamp)
}

function dayCells(day: WorkDay): string[] {
  const flags = [
    day.deletedAt && 'Deleted.',
    day.turnaroundShort && 'Short turnaround.',
    day.correctedAt && 'Corrected.',
  ]
  return [
    `${spellDay(day.date)} ${day.date.slice(0, 4)}`,
    printable(day.shootName),
    clockOn(day.date, day.startAt),
    clockOn(day.date, day.endAt),
    ...[
      day.mealMinutes,
      day.workedMinutes,
      day.overtimeMinutes,
      day.turnaroundMinutes,
    ].map(inBothForms),
    '',
    flags.filter(Boolean).join(' '),
  ]
}

function periodOf({ from, to, shootName, changedSince }: Timesheet): string {
  const dates =
    from && to
      ? spellRange({ from, to })
      : from
        ? `From ${spellDate(from)}`
        : to
          ? `Until ${spellDate(to)}`
          : 'All dates'
  return [
    dates,
    shootName && printable(shootName),
    changedSince && `changes since ${spellDate(changedSince)}`,
  ]
    .filter(Boolean)
    .join(' · ')
}

const widthOf = (columns: Column[]): number => sumOf(columns, 'width')

function rowHeight(pdf: Pdf, columns: Column[], cells: string[]): number {
  return (
    2 * PADDING +
    Math.max(
      ...columns.map(({ width }, index) =>
        pdf.heightOfString(cells[index] ?? '', { width: width - 2 * PADDING }),
      ),
    )
  )
}

function drawRow(
  pdf: Pdf,
  columns: Column[],
  cells: string[],
  note = '',
): void {
  const top = pdf.y
  let bottom = top + rowHeight(pdf, columns, cells)
  let left = MARGIN
  columns.forEach(({ width, align }, index) => {
    pdf.text(cells[index] ?? '', left + PADDING, top + PADDING, {
      width: width - 2 * PADDING,
      align,
    })
    left += width
  })
  if (note) {
    pdf
      .fillColor(MUTED)
      .text(note, MARGIN + PADDING, bottom - PADDING, {
        width: widthOf(columns) - 2 * PADDING,
      })
      .fillColor(INK)
    bottom = pdf.y + PADDING
  }
  pdf
    .moveTo(MARGIN, bottom)
    .lineTo(MARGIN + widthOf(columns), bottom)
    .lineWidth(0.5)
    .stroke(RULE)
  pdf.y = bottom
}

function drawStrongRow(
  pdf: Pdf,
  columns: Column[],
  cells = columns.map(({ title }) => title),
): void {
  drawRow(pdf.font('strong'), columns, cells)
  pdf.font('regular')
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
      .stroke(INK)
    pdf.text(caption, left, line + PADDING, {
      width: 340,
      height: 14,
      ellipsis: true,
    })
  })
}

function drawPerson(
  pdf: Pdf,
  sheet: Timesheet,
  { name: fullName, email, days }: PersonSheet,
): void {
  const name = printable(fullName)
  const allText =
    fullName + days.map(({ shootName, note }) => shootName + note).join()
  const caveat =
    printable(allText) === allText
      ? ''
      : 'A ? stands for a character that this font lacks; the CSV has the full text. '
  let pageNumber = 0
  function newPage(): void {
    pageNumber += 1
    pdf.addPage()
    const width = widthOf(DAY_COLUMNS)
    const footer = `${caveat}Durations are h:mm (minutes). +1 is the next day. Made on ${spellDate(sheet.madeOn)}. Page ${pageNumber}`
    pdf
      .font('regular')
      .fontSize(8)
      .fillColor(MUTED)
      .text(footer, MARGIN, pdf.page.height - MARGIN - 14, {
        width,
        align: 'right',
      })
    pdf
      .font('strong')
      .fontSize(16)
      .fillColor(INK)
      .text(['Timesheet', name].filter(Boolean).join(': '), MARGIN, MARGIN, {
        width,
      })
    pdf
      .font('regular')
      .fontSize(10)
      .fillColor(MUTED)
      .text([periodOf(sheet), email].filter(Boolean).join(' · '), { width })
    pdf.fontSize(9).fillColor(INK).moveDown()
  }
  /** Starts a page, with the table's heading, unless this much still fits. */
  function makeRoom(height: number, columns: Column[]): boolean {
    if (pdf.y + height <= pdf.page.height - MARGIN - FOOTER) return false
    newPage()
    drawStrongRow(pdf, columns)
    return true
  }

  newPage()
  if (days.length === 0) return void pdf.text('No days logged.')
  drawStrongRow(pdf, DAY_COLUMNS)
  for (const day of days) {
    const cells = dayCells(day)
    // On one line of its own, so that even the longest note fits a page.
    const note = day.note && `Note: ${printable(day.note).replace(/\s+/g, ' ')}`
    const noteHeight = note
      ? pdf.heightOfString(note, { width: widthOf(DAY_COLUMNS) - 2 * PADDING })
      : 0
    makeRoom(rowHeight(pdf, DAY_COLUMNS, cells) + noteHeight, DAY_COLUMNS)
    drawRow(pdf, DAY_COLUMNS, cells, note)
  }

  const totals = totalsByShoot(days.filter((day) => !day.deletedAt))
  const all = {
    shootName: 'All shoots',
    dayCount: sumOf(totals, 'dayCount'),
    workedMinutes: sumOf(totals, 'workedMinutes'),
    overtimeMinutes: sumOf(totals, 'overtimeMinutes'),
  }
  const cellsOf = (total: typeof all): string[] => [
    printable(total.shootName),
    String(total.dayCount),
    inBothForms(total.workedMinutes),
    inBothForms(total.overtimeMinutes),
  ]
  const heightOf = (total: typeof all): number =>
    rowHeight(pdf, TOTAL_COLUMNS, cellsOf(total))
  const closing = heightOf(all) + SIGNATURES

  pdf.moveDown(1.5)
  // The totals and signatures stay together where they can.
  if (
    !makeRoom(
      heightOf(all) +
        totals.reduce((sum, total) => sum + heightOf(total), closing),
      TOTAL_COLUMNS,
    )
  )
    drawStrongRow(pdf, TOTAL_COLUMNS)
  for (const total of totals) {
    makeRoom(heightOf(total), TOTAL_COLUMNS)
    drawRow(pdf, TOTAL_COLUMNS, cellsOf(total))
  }
  makeRoom(closing, TOTAL_COLUMNS)
  drawStrongRow(pdf, TOTAL_COLUMNS, cellsOf(all))
  drawSignatures(pdf, name)
}

export function timesheetPdf(sheet: Timesheet): Promise<Buffer> {
  const pdf = createPdf({
    size: 'A4',
    layout: 'landscape',
    margin: MARGIN,
    info: { Title: `Timesheet, ${periodOf(sheet)}` },
  })
  const people =
    sheet.people.length > 0 ? sheet.people : [{ name: '', email: '', days: [] }]
  for (const person of people) drawPerson(pdf, sheet, person)
  pdf.end()
  return buffer(pdf)
}
