import { spawnSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { parse } from 'csv-parse/sync'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { extractText } from 'unpdf'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { EXPORT_FORMATS } from '@film-crew/domain/timesheets/timesheet-contract'

import { runFilmCrew, scratchFolder } from '#/testing/film-crew-process.ts'
import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'

const server = serverForFile()
const scratch = scratchFolder()
afterAll(() => fs.rmSync(scratch, { recursive: true }))

const APRIL = 'from=2026-04-01&to=2026-04-30'
const MAY = 'from=2026-05-01&to=2026-05-31'
const NOTE = '=1+1 <b>&amp; _x000A_ \u0007 "cut"'
const [aprilId, mayId] = [randomUUID(), randomUUID()]
const dayIds: Record<string, string> = {}
let office: TestPerson, crew: TestPerson, idle: TestPerson
let faro: string, spot: string

async function must(who: TestPerson, type: string, payload: object) {
  const { status, body } = await who.op(type, payload)
  expect(status, JSON.stringify(body)).toBe(200)
}
const dayOn = (date: string, end = '18:50') => ({
  id: (dayIds[date] ??= randomUUID()),
  shootId: faro,
  startAt: `${date}T08:00+02:00`,
  endAt: `${date}T${end}+02:00`,
  mealMinutes: 30,
})
const correct = (date: string, end: string, reason: string) =>
  must(office, 'workday.save', { ...dayOn(date, end), userId: crew.id, reason })
const describePerson = ({ id, email }: TestPerson, details: object) =>
  must(office, 'person.save', { id, email, permissions: ['hours'], ...details })

async function download(query: string, format: string): Promise<Buffer> {
  const { status, headers, body } = await office.get(
    `/office/timesheet?${query}&format=${format}`,
  )
  expect(status).toBe(200)
  expect(headers.get('Film-Crew-Length')).toBe(String(body.length))
  return body
}
const rowsOf = async (query: string, format = 'csv') =>
  parse<Record<string, string>>(await download(query, format), {
    bom: true,
    columns: true,
  })
const workedIn = async (query: string) =>
  (await rowsOf(query)).reduce(
    (sum, row) => sum + Number(row.worked_minutes),
    0,
  )
async function filesOf(query: string) {
  const files = []
  for (const format of EXPORT_FORMATS)
    files.push((await download(query, format)).toString('latin1'))
  return files
}

// April is closed with one day, which is then cut by 50 minutes. May has three days of 10:20.
beforeAll(async () => {
  office = await server.addUser(['office'], 'Sample Office')
  crew = await server.addUser(['hours'])
  idle = await server.addUser(['hours'], 'Sample Idle')
  faro = (await server.addShoot({ name: 'Faro' })).id
  spot = (await server.addShoot({ name: 'Spot' })).id
  await must(office, 'company.save', {
    name: 'Sample Films',
    taxNumber: 'B-000',
    timeZone: 'Europe/Madrid',
  })
  await describePerson(crew, {
    name: 'Sample Grip',
    department: 'Grip',
    payrollNumber: '007',
  })
  await must(crew, 'workday.save', dayOn('2026-04-30'))
  await must(office, 'period.close', { id: aprilId, through: '2026-04-30' })
  await correct('2026-04-30', '18:00', 'Left before the wrap')
  await must(crew, 'workday.save', { ...dayOn('2026-05-04'), note: NOTE })
  await must(crew, 'workday.save', dayOn('2026-05-05', '17:00'))
  await correct('2026-05-05', '18:50', 'Stayed to load')
  await must(crew, 'workday.save', { ...dayOn('2026-05-06'), shootId: spot })
  await must(crew, 'workday.save', dayOn('2026-05-07'))
  await must(crew, 'workday.delete', { id: dayIds['2026-05-07'] })
})

test('the CSV’s rows sum to what is owed, however the dates are cut', async () => {
  expect(await workedIn(APRIL)).toBe(620)
  expect(await workedIn(MAY)).toBe(1860 - 50)
  expect(await workedIn('from=2026-04-01&to=2026-05-31')).toBe(570 + 1860)
  expect(await workedIn('from=2026-05-02&to=2026-05-31')).toBe(1860)
  expect(await workedIn(`${MAY}&shootId=${faro}`)).toBe(1240 - 50)
  expect(await workedIn(`${MAY}&shootId=${spot}`)).toBe(620)
  expect(await rowsOf(`${MAY}&userId=${idle.id}`)).toEqual([])
  expect((await rowsOf(MAY)).at(-1)).toMatchObject({
    kind: 'adjustment',
    date: '2026-04-30',
    payroll_number: '007',
    worked: '-0:50',
    overtime_minutes: '-20',
  })
})

test('totals name those who logged nothing', async () => {
  expect(await rowsOf(MAY, 'totals')).toMatchObject([
    {
      person: 'Sample Grip',
      days: '3',
      worked: '31:00',
      total_worked: '30:10',
    },
    { person: 'Sample Idle', days: '0', total_worked_minutes: '0' },
  ])
  expect(
    (await office.get(`/office/timesheet/totals?${MAY}`)).body,
  ).toMatchObject({
    isClosed: false,
    people: [
      { workedMinutes: 1860, workedAdjustmentMinutes: -50 },
      { dayCount: 0 },
    ],
  })
})

test('the PDF names both sides, and lists each correction', async () => {
  const { text } = await extractText(new Uint8Array(await download(MAY, 'pdf')))
  const all = text.join(' ').replaceAll('\n', ' ')
  for (const page of text)
    expect(page).toContain('Sample Films · Tax number B-000')
  expect(all).toMatch(/Timesheet: Sample Grip.*Number 007 · Grip/)
  expect(all).toMatch(
    /\d{4}, \d\d:\d\d Sample Office Tue 5 May 2026 · Faro 08:00–17:00.*?08:00–18:50.*?Reason: Stayed to load/,
  )
  expect(all).toMatch(/Sample Grip Thu 7 May 2026 · Faro 08:00–18:50.*?Deleted/)
  expect(all).toMatch(/Thu 30 Apr.*?08:00–18:00.*?Reason: Left before the wrap/)
  expect(all).toContain('Total with adjustments 30:10 0:40')
  expect(text.at(-1)).toContain('Sample Idle None logged')
})

test.skipIf(spawnSync('soffice', ['--version']).error)(
  'LibreOffice opens the workbook, and its own sums agree',
  async () => {
    const files = unzipSync(await download(MAY, 'xlsx'))
    const edit = (sheet: number, from: RegExp, to: string) => {
      const path = `xl/worksheets/sheet${sheet}.xml`
      files[path] = strToU8(strFromU8(files[path]!).replace(from, to))
    }
    edit(1, /<\/f><v>[^<]*<\/v>/g, '</f>')
    edit(
      2,
      /<\/sheetData>/,
      '<row r="9"><c r="A9"><f>ROUND(SUM(K2:K8)*24*60,6)</f></c><c r="B9"><f>MAX(E2:E8)-DATE(2026,5,1)+0</f></c></row>$&',
    )
    fs.writeFileSync(join(scratch, 'may.xlsx'), zipSync(files))
    const everySheetAsShown =
      'csv:Text - txt - csv (StarCalc):44,34,76,1,,0,false,true,true,false,false,-1'
    spawnSync(
      'soffice',
      [
        `-env:UserInstallation=file://${scratch}/profile`,
        '--headless',
        '--convert-to',
        everySheetAsShown,
        'may.xlsx',
      ],
      { cwd: scratch, env: { ...process.env, LC_ALL: 'C' } },
    )
    const sheet = (name: string) =>
      parse(fs.readFileSync(join(scratch, `may-${name}.csv`)))

    expect(sheet('Totals').at(-1)!.join()).toBe(
      'Everyone,,,,3,31:00,1:00,0,-0.83,-0.33,30.17,0.67,',
    )
    const days = sheet('Days')
    expect(days[1]!.slice(3, 8).join()).toBe(
      '007,2026-05-04,Faro,2026-05-04 08:00,2026-05-04 18:50',
    )
    expect(days[1]!.at(-1)).toBe(NOTE)
    expect(days.at(-1)!.slice(0, 2)).toEqual(['1860', '5'])
    expect(sheet('Adjustments')[1]!.slice(4).join()).toBe(
      '2026-04-30,Faro,-0.83,-0.33,-50,-20',
    )
  },
)

test('a closed period’s files never change, by its id or by its dates', async () => {
  const beforeClosing = await rowsOf(MAY)
  await must(office, 'period.close', { id: mayId, through: '2026-05-31' })
  const closed = await filesOf(`periodId=${mayId}`)
  expect(await rowsOf(MAY)).toEqual(beforeClosing)

  server.setClock(new Date(Date.now() + 3 * 86_400_000).toISOString())
  await correct('2026-05-04', '23:00', 'Night pick-ups')
  await correct('2026-05-20', '18:00', 'Forgotten')
  await correct('2026-04-30', '19:00', 'Third thoughts')
  await must(office, 'workday.delete', {
    id: dayIds['2026-05-06'],
    userId: crew.id,
    reason: 'Not there',
  })
  await describePerson(crew, {
    name: 'Renamed',
    department: 'Art',
    payrollNumber: '8',
  })
  await describePerson(idle, { name: 'Gone', disabled: true })
  await describePerson(office, {
    name: 'Other Office',
    permissions: ['office', 'hours'],
  })
  await server.addUser(['hours'])
  await must(office, 'shoot.save', {
    id: faro,
    name: 'Faro II',
    standardDayHours: 8,
    minTurnaroundHours: 12,
  })
  await must(office, 'company.save', {
    name: 'Other Films',
    taxNumber: 'B-111',
    timeZone: 'Asia/Tokyo',
  })

  expect(await filesOf(`periodId=${mayId}`)).toEqual(closed)
  expect(await filesOf(MAY)).toEqual(closed)
  // Or their changes would be paid twice: there, and as adjustments.
  expect(await workedIn('from=2026-05-01&to=2026-05-04')).toBe(620 - 50)
  expect(await workedIn('from=2026-05-05&to=2026-05-31')).toBe(1240)
  expect(await workedIn('from=2026-05-05&to=2026-05-05')).toBe(620)
  const june = 'from=2026-06-01&to=2026-06-30'
  expect(
    (await workedIn(APRIL)) + (await workedIn(MAY)) + (await workedIn(june)),
  ).toBe(await workedIn('from=2026-04-01&to=2026-06-30'))
  // Its adjustments were made under the shoot's old name.
  expect(await workedIn(`${june}&shootId=${faro}`)).toBe(250 + 570 + 60)

  // A closed day that changes shoot takes its hours along.
  await must(office, 'workday.save', {
    ...dayOn('2026-05-05'),
    shootId: spot,
    userId: crew.id,
    reason: 'Wrong shoot',
  })
  expect(await workedIn(`${june}&shootId=${faro}`)).toBe(880 - 620)
  expect(await workedIn(`${june}&shootId=${spot}`)).toBe(-620 + 620)

  await must(office, 'period.reopen', { id: mayId, reason: 'Too early' })
  expect(
    (await office.get(`/office/timesheet?periodId=${mayId}`)).body.code,
  ).toBe('period_reopened')
})

test.each([
  ['', 400],
  ['from=2026-05-01', 400],
  ['from=2026-05-02&to=2026-05-01', 400],
  [`${MAY}&periodId=${aprilId}`, 400],
  [`${MAY}&format=doc`, 400],
  [`periodId=${randomUUID()}`, 404],
  [`${MAY}&userId=${randomUUID()}`, 404],
])('refusal %#', async (query, status) => {
  expect((await office.get(`/office/timesheet?${query}`)).status).toBe(status)
})

test('--out FILE.xlsx writes a workbook', async () => {
  const out = join(scratch, 'hours.XLSX')
  const env = { FILM_CREW_DATA: join(scratch, 'company') }
  await runFilmCrew(
    ['person', 'add', 'crew@example.com', '--name', 'Crew'],
    env,
  )
  await runFilmCrew(
    ['timesheet', '--from', '2026-05-01', '--to', '2026-05-31', '--out', out],
    env,
  )
  expect(
    strFromU8(unzipSync(fs.readFileSync(out))['xl/worksheets/sheet1.xml']!),
  ).toContain('No days logged.')
})
