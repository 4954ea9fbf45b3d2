import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import iconv from 'iconv-lite'
import writeWorkbook from 'write-excel-file/node'
import { beforeAll, expect, test } from 'vitest'

import { importerFor, problemsOf } from '#/testing/import-file.ts'
import { serverForFile } from '#/testing/test-server.ts'

const server = serverForFile()
const importItems = importerFor(server, 'items')

const CLEAN =
  'code,name,category,weight_kg\n00123,Grúa “Pro” €,Grip,4.5\n00124,"Jirafa, 3 m",Sonido,1250.75\n'
const SEMICOLONS =
  'code;name;category;weight_kg\r\n00123;Grúa “Pro” €;Grip;4,5\r\n00124;Jirafa, 3 m;Sonido;1.250,75\r\n'
const UNCHANGED = '2 items: 0 added, 0 changed, 2 unchanged'
const ROWS = [
  ['Code', 'Name', 'Category', 'Weight (kg)'],
  ['00123', 'Grúa “Pro” €', 'Grip', 4.5],
  ['00124', 'Jirafa, 3 m', 'Sonido', '1250,75'],
]

beforeAll(() => importItems(CLEAN))

test('a clean file is stored as written, zeros and all', async () => {
  const { get } = await server.addUser(['warehouse'])
  expect((await get('/items/by-code/00123')).body.item).toMatchObject({
    code: '00123',
    name: 'Grúa “Pro” €',
    weightKg: 4.5,
  })
  expect((await get('/items/by-code/00124')).body.item).toMatchObject({
    name: 'Jirafa, 3 m',
    weightKg: 1250.75,
  })
})

test.each(
  Object.entries({
    'semicolons, decimal commas and a byte-order mark': `\ufeff${SEMICOLONS}`,
    tabs: SEMICOLONS.replaceAll(';', '\t'),
    'tabs and an empty first column': SEMICOLONS.replaceAll(';', '\t').replace(
      /^(?=\w)/gm,
      '\t',
    ),
    'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
    'a separator hint': `sep=;\r\n${SEMICOLONS}`,
    'a title, empty rows and headers in words':
      'Stock, "north" store; by code,,,\n,,,\nCode, Name ,CATEGORY,"Weight\n(kg)"\n00123,Grúa “Pro” €,Grip,4.5\n,,,\n\n00124,"Jirafa, 3 m",Sonido,"1,250.75"\n,,,\n',
    'spaces after separators, and units': CLEAN.replace(
      /,(?! )/g,
      ', ',
    ).replace('4.5', '4.5 kg'),
    'a separator after each row': SEMICOLONS.replace(/(\d)\r/g, '$1;\r'),
    'a repeated header': CLEAN.replace(
      '00124',
      'code,name,category,weight_kg\n00124',
    ),
    'decomposed accents': CLEAN.normalize('NFD'),
    'codes guarded as formulas': CLEAN.replace('00123', '="00123"'),
    'a workbook': { Stock: ROWS },
    'a workbook with notes and a title': {
      Notes: [['Counted in March']],
      Stock: [['Stock'], [], ...ROWS.map((row) => [null, ...row])],
    },
  }),
)('%s give the same as the clean file', async (_form, content) => {
  expect(await importItems(content)).toBe(UNCHANGED)
})

test.each(['windows-1252', 'utf-16'])(
  '%s is read with --encoding, and never garbled without',
  async (encoding) => {
    const bytes = iconv.encode(SEMICOLONS, encoding)
    expect(await importItems(bytes, { encoding })).toBe(UNCHANGED)
    await expect(importItems(bytes)).rejects.toThrow('--encoding windows-1252')
    await expect(importItems(CLEAN, { encoding })).rejects.toThrow()
  },
)

test('an inch mark and an empty cell between tabs stay where they are', async () => {
  await importItems('code\tserial\tname\nMON-27\t\t27" monitor\n')
  const { get } = await server.addUser(['warehouse'])
  expect((await get('/items/by-code/MON-27')).body.item).toMatchObject({
    name: '27" monitor',
    serial: null,
  })
})

test('every problem is given at once, with its row, column and cause, and nothing is stored', async () => {
  const file = [
    'Stock',
    '',
    'code,name,weight_kg,kind',
    'OK-1,Fine,1,',
    '',
    'B-1,Heavy,2001,crate',
    ',Nameless,1,',
    'OK-1,Twin,1,',
    'B-2,Shifted,4,5,',
    'B-3,Unsure,1.250,',
    '4.00638E+12,Rounded,#REF!,',
    'B-4,,two,',
    'Total,,12,',
  ].join('\n')
  expect(await problemsOf(importItems(file))).toEqual([
    'Row 6, column weight_kg: "2001": Must be 0.01 to 2000 kg',
    'Row 6, column kind: "crate": Use one of item, box, group',
    'Row 7, column code: Required',
    'Row 8, column code: "OK-1" is also in row 4',
    expect.stringMatching(/^Row 9: Has more cells than the header/),
    expect.stringMatching(/^Row 9, column kind/),
    expect.stringMatching(/^Row 10, column weight_kg: "1.250".*--decimal-mark/),
    expect.stringMatching(/^Row 11, column code: .*rounded number/),
    expect.stringMatching(/^Row 11, column weight_kg: "#REF!"/),
    'Row 12, column weight_kg: "two": Must be a number, in kg',
    'Row 12, column name: Required for a new item',
    expect.stringMatching(/^Row 13, column code: .*totals/),
  ])
  const { get } = await server.addUser(['warehouse'])
  expect((await get('/items/by-code/OK-1')).status).toBe(404)
})

test.each([
  ['2,5', {}, 1250],
  ['2.5', {}, 1.25],
  ['2', { decimalMark: ',' as const }, 1250],
])('1.250 beside %s, with %o, weighs %d', async (other, options, weightKg) => {
  await importItems(
    `code;name;weight_kg\nW-1;One;1.250\nW-2;Two;${other}\n`,
    options,
  )
  const { get } = await server.addUser(['warehouse'])
  expect((await get('/items/by-code/W-1')).body.item.weightKg).toBe(weightKg)
})

test.each([
  ['', 'no header row with the column "code"'],
  ['name,weight\nA,1', 'no header row with the column "code"'],
  ['code,name,Name\nA,B,C', 'column name: Is in the header twice'],
  ['code,name\nA,B\nExported on Monday', 'Row 3: Has one cell'],
  ['code,,name\nA,B,C', 'Row 2, column 2: The column has no header'],
  ['code,name\nA,B\nC,"D\nE,F\n', 'After row 2: a quote'],
  ['code,name,serial\nA,"Open,1\nB,Shut",2\n', 'Row 2: a quote'],
  [`code,name,Notes\nA,B,${'x'.repeat(4001)}`, 'At most 4,000 characters'],
  [`code,name\n${'A,B\n'.repeat(200_001)}`, 'at most 200,000 rows'],
  ['x'.repeat(50 * 1024 * 1024 + 1), 'at most 50 MB'],
  [{ North: ROWS, South: ROWS }, '"North" and "South" both have these columns'],
])('bad file %# is refused with its cause', async (content, message) => {
  await expect(importItems(content)).rejects.toThrow(message)
})

test('a formula’s error in a workbook is not taken for an empty cell', async () => {
  const parts = unzipSync(
    await writeWorkbook([
      ['code', 'name', 'serial'],
      ['A', 'B', 7],
    ]).toBuffer(),
  )
  const sheet = 'xl/worksheets/sheet1.xml'
  parts[sheet] = strToU8(
    strFromU8(parts[sheet]!).replace('><v>7<', ' t="e"><v>#REF!<'),
  )
  const name = 'broken.xlsx'
  await expect(
    importItems(Buffer.from(zipSync(parts)), { name }),
  ).rejects.toThrow('Row 2, column serial: "#REF!"')
  await expect(importItems(CLEAN, { name })).rejects.toThrow(
    'not an .xlsx workbook',
  )
})

test.each([
  ['items', 'Stock\nAsset Tag,Name\nT-1,Lamp', { code: 'Asset Tag' }],
  [
    'people',
    'Nombre;Correo\nRuiz, Ana;ana@example.com',
    { name: 'Nombre', email: 'Correo' },
  ],
  [
    'vehicles',
    'Matrícula;Modelo;Tipo\n1 AAA;Vito;van',
    { plate: 'Matrícula', model: 'Modelo', type: 'Tipo' },
  ],
  ['shoots', 'Film\nFaro', { name: 'Film' }],
] as const)(
  '%s under other headers are refused with those listed, and imported once matched',
  async (kind, file, columns) => {
    const importFile = importerFor(server, kind)
    const matches = Object.entries(columns).map(([column, header]) => ({
      column,
      header,
    }))
    await expect(importFile(file)).rejects.toThrow(
      `The headers found are "${matches[0]!.header}"`,
    )
    expect(await importFile(file, { matches })).toContain('1 added')
  },
)

test('a match that names no column or no header is refused', async () => {
  const matching = (column: string, header: string) =>
    importItems(CLEAN, { matches: [{ column, header }] })
  await expect(matching('cod', 'code')).rejects.toThrow(
    'There is no column "cod"',
  )
  await expect(matching('serial', 'S/N')).rejects.toThrow('no header "S/N"')
})
