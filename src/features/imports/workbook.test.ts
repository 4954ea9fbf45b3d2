import { expect, test } from 'vitest'

import { importerFor } from '#/testing/import-file.ts'
import { serverForFile } from '#/testing/test-server.ts'
import { textCell, textRow, workbookOf } from './testing/workbook-xml.ts'
import { readWorkbookSheets } from './workbook.ts'

const server = serverForFile()

async function cellsOf(rows: string, parts = {}) {
  const [sheet] = await readWorkbookSheets(workbookOf(rows, parts))
  const cells: unknown[] = []
  await sheet!.readRows((row) => cells.push(...row.cells.values()))
  return cells
}

const importItems = (rows: string) =>
  importerFor(server, 'items')(Buffer.from(workbookOf(rows)), {
    name: 'items.xlsx',
  })

test('texts are read as a spreadsheet shows them', async () => {
  const sharedStrings =
    '<x:sst><x:si><x:r><x:t>Grúa </x:t></x:r><x:r><x:t>&amp; co</x:t></x:r><x:rPh><x:t>guide</x:t></x:rPh></x:si><x:si><x:t>a_x000D_b</x:t></x:si></x:sst>'
  const row =
    '<row><c t="s"><v>0</v></c><c t="s"><v>1</v></c><c s="3"/><c t="str"><f>A1</f><v>sum</v></c><c t="b"><v>0</v></c><c><v>0</v></c></row>'
  expect(await cellsOf(row, { sharedStrings })).toEqual([
    'Grúa & co',
    'a\rb',
    'sum',
    false,
    0,
  ])
})

test.each([
  ['dd/mm/yyyy', true],
  ['[$-C0A]d\\ &quot;de&quot;\\ mmmm;@', true],
  ['[h]:mm:ss.00', true],
  ['h:mm AM/PM', true],
  ['yyyymmdd', true],
  ['General', false],
  ['0.0 &quot;days&quot;', false],
  ['#,##0\\ \\k\\m;[Red]-0', false],
  ['0.0 h', false],
  ['0.00E+00', false],
])('the format %s makes a date of a number: %s', async (code, isDate) => {
  const styles = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${code}"/></numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`
  const row = '<row><c><v>46477</v></c><c s="1"><v>46477</v></c></row>'
  expect(await cellsOf(row, { styles })).toEqual([
    46477,
    isDate ? new Date('2027-03-31') : 46477,
  ])
})

test('an old Mac’s dates count from 1904', async () => {
  expect(
    await cellsOf('<row><c><v>45015</v></c></row>', {
      styles: '<styleSheet><cellXfs><xf numFmtId="14"/></cellXfs></styleSheet>',
      settings: '<workbookPr date1904="1"/>',
    }),
  ).toEqual([new Date('2027-03-31')])
})

test('a stray cell in a far corner is read, or named', async () => {
  const header = textCell('code') + textCell('name')
  const item = textRow('FAR-1', 'Stand')

  await importItems(`<row>${header}${textCell('x', 'XFD1')}</row>${item}`)
  const { get } = await server.addUser(['warehouse'])
  expect((await get('/items/by-code/FAR-1')).body.item.name).toBe('Stand')
  await expect(
    importItems(
      `<row>${header}</row>${item}<row r="1048576">${textCell('x', 'Z1048576')}</row>`,
    ),
  ).rejects.toThrow('Row 1048576, column 26: The column has no header')
})

test('a header filled to the last column is refused once the rows under it are too many', async () => {
  const header = textRow('code', ...Array<string>(16_383).fill('x'))
  await expect(importItems(header + textRow('A').repeat(700))).rejects.toThrow(
    'at most 10 million cells',
  )
})

test('a sheet that is cut short is refused, not imported in part', async () => {
  await expect(
    importItems(`${textRow('code', 'name')}${textRow('A', 'B')}<row><c`),
  ).rejects.toThrow('not an .xlsx workbook')
})
