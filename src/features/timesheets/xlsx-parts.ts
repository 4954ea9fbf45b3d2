// The XML of a workbook (ECMA-376), a row at a time, so that a long one is never all in memory.

const DAY_MS = 24 * 60 * 60_000
/** Spreadsheets count days from here. */
const EPOCH_MS = Date.UTC(1899, 11, 30)
export const SHEET_ROW_LIMIT = 1_048_576

const NUMBER_FORMATS = {
  text: '@',
  count: '0',
  date: 'yyyy\\-mm\\-dd',
  moment: 'yyyy\\-mm\\-dd\\ hh:mm',
  duration: '[h]:mm',
  // For what can be below zero: Excel shows a negative duration as #####.
  hours: '0.00',
}
export type CellKind = keyof typeof NUMBER_FORMATS
const KINDS = Object.keys(NUMBER_FORMATS) as CellKind[]

/** A date or a stamp for `date` and `moment`; minutes for `duration` and `hours`. */
export type CellValue = string | number | null

export interface Cell {
  kind: CellKind
  value: CellValue
  formula?: string
}

const HEAD = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n'
const SCHEMAS = 'http://schemas.openxmlformats.org'
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml'

/** What XML can't hold is written as `_x0007_`, so text that looks like that is escaped too. */
function escapeText(text: string): string {
  return text
    .replace(
      /(?![\t\n])[\p{Cc}\ufffe\uffff]|_(?=x[\da-f]{1,4}_)/giu,
      (one) => `_x${one.charCodeAt(0).toString(16).padStart(4, '0')}_`,
    )
    .replace(/[&<>]/g, (one) => `&#${one.charCodeAt(0)};`)
}

function numberOf({ kind, value }: Cell): number {
  // A stamp keeps the clock time that was typed.
  if (typeof value === 'string')
    return (Date.parse(`${`${value}T00:00`.slice(0, 16)}Z`) - EPOCH_MS) / DAY_MS
  const perUnit = kind === 'duration' ? 24 * 60 : kind === 'hours' ? 60 : 1
  return Number(value) / perUnit
}

/** For up to 26 columns. */
export const columnLetter = (index: number): string =>
  String.fromCharCode(65 + index)

export function rowXml(row: number, cells: Cell[], isStrong = false): string {
  const xml = cells.map((cell, index) => {
    const { kind, value, formula } = cell
    if (value === null || value === '') return ''
    const style = 1 + KINDS.indexOf(kind) + (isStrong ? KINDS.length : 0)
    const start = `<c r="${columnLetter(index)}${row}" s="${style}"`
    return kind === 'text'
      ? `${start} t="inlineStr"><is><t xml:space="preserve">${escapeText(String(value))}</t></is></c>`
      : `${start}>${formula ? `<f>${formula}</f>` : ''}<v>${numberOf(cell)}</v></c>`
  })
  return `<row r="${row}">${xml.join('')}</row>`
}

/** Up to and with the titles, which stay in view. */
export function sheetStart(
  columns: { title: string; width?: number }[],
): string {
  const widths = columns.map(
    ({ title, width = title.length + 3 }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  )
  const titles = columns.map(({ title }): Cell => ({
    kind: 'text',
    value: title,
  }))
  return `${HEAD}<worksheet ${MAIN}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><sheetViews><sheetView workbookViewId="0"><pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/></sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>${rowXml(1, titles, true)}`
}

export const SHEET_END =
  '</sheetData><pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/></worksheet>'

function stylesXml(): string {
  const formats = KINDS.map(
    (kind, index) =>
      `<numFmt numFmtId="${164 + index}" formatCode="${NUMBER_FORMATS[kind]}"/>`,
  )
  const fonts = ['', '<b/>'].map(
    (weight) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`,
  )
  const styles = fonts.flatMap((_font, font) =>
    KINDS.map(
      (_kind, index) =>
        `<xf numFmtId="${164 + index}" fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`,
    ),
  )
  const plain = '<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>'
  return `${HEAD}<styleSheet ${MAIN}><numFmts count="${formats.length}">${formats.join('')}</numFmts><fonts count="2">${fonts.join('')}</fonts><fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills><borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders><cellStyleXfs count="1">${plain}</cellStyleXfs><cellXfs count="${styles.length + 1}">${plain}${styles.join('')}</cellXfs><cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`
}

function linksXml(links: [type: string, target: string][]): string {
  const xml = links.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${LINKS}/${type}" Target="${target}"/>`,
  )
  return `${HEAD}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${xml.join('')}</Relationships>`
}

export const sheetPath = (index: number): string =>
  `xl/worksheets/sheet${index + 1}.xml`

/** Every file of the archive but the sheets themselves, by its path. */
export function workbookFiles(sheetNames: string[]): Record<string, string> {
  const types = [
    ['xl/workbook.xml', 'sheet.main'],
    ['xl/styles.xml', 'styles'],
    ...sheetNames.map((_name, index) => [sheetPath(index), 'worksheet']),
  ].map(
    ([path, type]) =>
      `<Override PartName="/${path}" ContentType="${TYPE}.${type}+xml"/>`,
  )
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  )
  return {
    '[Content_Types].xml': `${HEAD}<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${types.join('')}</Types>`,
    '_rels/.rels': linksXml([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `${HEAD}<workbook ${MAIN} xmlns:r="${LINKS}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': linksXml([
      ...sheetNames.map((_name, index): [string, string] => [
        'worksheet',
        sheetPath(index).replace('xl/', ''),
      ]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': stylesXml(),
  }
}
