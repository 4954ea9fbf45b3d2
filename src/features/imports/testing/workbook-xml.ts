import { strToU8, zipSync } from 'fflate'

export const textCell = (text: string, address?: string) =>
  `<c${address ? ` r="${address}"` : ''} t="inlineStr"><is><t>${text}</t></is></c>`

export const textRow = (...texts: string[]) =>
  `<row>${texts.map((text) => textCell(text)).join('')}</row>`

/** A workbook of one sheet from its XML, for what a writing library can't express. */
export function workbookOf(
  rows: string,
  { sharedStrings = '<sst/>', styles = '<styleSheet/>', settings = '' } = {},
) {
  const parts = {
    'xl/workbook.xml': `<workbook>${settings}<sheets><sheet name="Stock" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels':
      '<Relationships><Relationship Id="rId1" Type="worksheet" Target="/xl/worksheets/sheet1.xml"/></Relationships>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
    'xl/sharedStrings.xml': sharedStrings,
    'xl/styles.xml': styles,
  }
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }))
}
