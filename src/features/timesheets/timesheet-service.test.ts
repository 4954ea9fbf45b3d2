import { randomUUID } from 'node:crypto'
import { buffer } from 'node:stream/consumers'
import { parse } from 'csv-parse/sync'
import { strFromU8, unzipSync } from 'fflate'
import { extractText } from 'unpdf'
import { expect, test } from 'vitest'

import { shiftDate } from '@film-crew/domain/calendar'

import { serverForFile } from '#/testing/test-server.ts'
import type { TestPerson } from '#/testing/test-server.ts'
import { openExport, writeTimesheet } from './timesheet-service.ts'

const server = serverForFile()

async function log(crew: TestPerson, shootId: string, date: string, more = {}) {
  const day = {
    id: randomUUID(),
    shootId,
    startAt: `${date}T08:00+02:00`,
    endAt: `${date}T18:50+02:00`,
    mealMinutes: 30,
    ...more,
  }
  expect((await crew.op('workday.save', day)).status).toBe(200)
  return day.id
}
const rowsOf = (csv: Buffer) =>
  parse<Record<string, string>>(csv, { bom: true, columns: true })
const pagesOf = async (pdf: Buffer) =>
  (await extractText(new Uint8Array(pdf))).text

test('three days of 10:20 are 31:00 with 1:00 overtime, on one’s own sheet only', async () => {
  const [crew, other, shoot] = [
    await server.addUser(['hours'], 'Łukasz Peña'),
    await server.addUser(['hours']),
    await server.addShoot(),
  ]
  for (const date of ['2026-05-04', '2026-05-05', '2026-05-06', '2026-05-11'])
    await log(crew, shoot.id, date)
  await log(other, shoot.id, '2026-05-04')
  const week = '/timesheet?from=2026-05-04&to=2026-05-10'

  const rows = rowsOf((await crew.get(week)).body)
  expect(rows).toHaveLength(3)
  expect(rows[1]).toMatchObject({
    person: 'Łukasz Peña',
    date: '2026-05-05',
    start: '08:00',
    end: '18:50',
    worked: '10:20',
    worked_minutes: '620',
    overtime: '0:20',
    turnaround: '13:10',
    turnaround_short: 'no',
  })
  const [page] = await pagesOf((await crew.get(`${week}&format=pdf`)).body)
  expect(page).toContain('All shoots 3 31:00 1:00')
  expect(page).toContain('Łukasz Peña: signature and date')
  expect(
    (await crew.get('/timesheet?from=2026-05-10&to=2026-05-04')).status,
  ).toBe(400)
})

test('one’s own workbook has one’s days and totals, and none of the office’s parts', async () => {
  const [crew, other, shoot] = [
    await server.addUser(['hours'], 'Ana Own'),
    await server.addUser(['hours'], 'Bea Other'),
    await server.addShoot(),
  ]
  for (const date of ['2026-05-04', '2026-05-05'])
    await log(crew, shoot.id, date, { endAt: `${date}T19:00+02:00` })
  await log(other, shoot.id, '2026-05-04')

  const { body } = await crew.get(`/timesheet?format=xlsx&userId=${other.id}`)
  const parts = unzipSync(body)
  const xmlOf = (name: string) => strFromU8(parts[`xl/${name}.xml`]!)
  expect(xmlOf('workbook').match(/(?<=<sheet name=")\w+/g)).toEqual([
    'Days',
    'Totals',
    'About',
  ])
  expect(xmlOf('worksheets/sheet1').match(/Ana Own/g)).toHaveLength(2)
  expect(
    xmlOf('worksheets/sheet2')
      .match(/(?<=<v>)[^<]+/g)
      ?.slice(-2),
  ).toEqual(['21', '1'])
  expect(
    Object.values(parts)
      .map((part) => strFromU8(part))
      .join(),
  ).not.toMatch(/Bea Other|Everyone|adjustment/i)
})

test('names and notes stay one text cell in a spreadsheet', async () => {
  const crew = await server.addUser(['hours'])
  await log(
    crew,
    (await server.addShoot({ name: 'Muñoz; Día 1' })).id,
    '2026-05-04',
    { note: 'Said "cut",\nthen left' },
  )
  await log(crew, (await server.addShoot({ name: '=1+1' })).id, '2026-05-05', {
    note: '@SUM(A1)',
  })
  const csv = (await crew.get('/timesheet')).body

  expect(csv.toString()).toMatch(/^\ufeffperson,.*"Muñoz; Día 1"/s)
  expect(rowsOf(csv)).toMatchObject([
    { shoot: 'Muñoz; Día 1', note: 'Said "cut",\nthen left' },
    { shoot: "'=1+1", note: "'@SUM(A1)" },
  ])
})

test('a long sheet has every day once, and a heading on every page', async () => {
  const [crew, shoot] = [
    await server.addUser(['hours']),
    await server.addShoot({ name: 'Largo' }),
  ]
  for (let day = 0; day < 60; day += 1)
    await log(crew, shoot.id, shiftDate('2026-04-01', day), {
      note: day === 17 ? 'W\n'.repeat(2000) : '',
    })
  const pages = await pagesOf(
    (await crew.get(`/timesheet?format=pdf&shootId=${shoot.id}`)).body,
  )

  expect(pages.length).toBeGreaterThan(2)
  for (const page of pages)
    expect(page).toMatch(/Timesheet: Test Person.*Worked Overtime/s)
  expect(pages.join('\n').match(/Largo 08:00 18:50/g)).toHaveLength(60)
})

test('changes after payday include deletions, moved days and changed turnarounds', async () => {
  server.setClock('2026-06-01T10:00:00Z')
  const [crew, shoot] = [
    await server.addUser(['hours']),
    await server.addShoot(),
  ]
  await log(crew, shoot.id, '2026-05-04')
  const deleted = await log(crew, shoot.id, '2026-05-05')
  await log(crew, shoot.id, '2026-05-06')
  await log(crew, shoot.id, '2026-05-07')
  const moved = await log(crew, shoot.id, '2026-05-31')
  // Already 2 June in Madrid.
  server.setClock('2026-06-01T22:30:00Z')
  await crew.op('workday.delete', { id: deleted })
  await log(crew, shoot.id, '2026-06-01', { id: moved })

  const query = {
    from: '2026-05-01',
    to: '2026-05-31',
    changedSince: '2026-06-02',
    userId: crew.id,
  }
  expect(
    rowsOf(
      await buffer(
        writeTimesheet(await openExport(server.scope(), query), 'csv'),
      ),
    ),
  ).toMatchObject([
    { date: '2026-05-05', deleted: 'yes', worked_minutes: '0' },
    { date: '2026-05-06', corrected: 'no', turnaround: '37:10' },
    { date: '2026-06-01', corrected: 'yes' },
  ])
  server.setClock()
})

test('text that the font lacks is marked, not dropped', async () => {
  const crew = await server.addUser(['hours'], '李明 Ли')
  await log(crew, (await server.addShoot({ name: '東京' })).id, '2026-05-04')
  const [page] = await pagesOf((await crew.get('/timesheet?format=pdf')).body)
  expect(page).toMatch(
    /the CSV has the full text.*Timesheet: \?\? Ли.*2026 \?\? 08:00/s,
  )
})

test('a split day shows its parts, and two shoots on one date are one day', async () => {
  const [crew, night, other] = [
    await server.addUser(['hours']),
    await server.addShoot({ name: 'Noche' }),
    await server.addShoot({ name: 'Otro' }),
  ]
  const at = (day: number, clock: string) => `2026-05-0${day}T${clock}+02:00`
  await log(crew, other.id, '2026-05-04', {
    startAt: at(4, '04:00'),
    endAt: at(4, '06:00'),
  })
  await log(crew, night.id, '2026-05-04', {
    startAt: at(4, '07:00'),
    pauses: [{ startAt: at(4, '11:00'), endAt: at(4, '19:00') }],
    endAt: at(5, '01:00'),
    mealMinutes: 0,
  })
  const rows = rowsOf((await crew.get('/timesheet')).body)
  const [page] = await pagesOf((await crew.get('/timesheet?format=pdf')).body)

  expect(Object.keys(rows[0]!).join()).toBe(
    'person,email,date,shoot,start,end,meal,meal_minutes,worked,worked_minutes,overtime,overtime_minutes,turnaround,turnaround_minutes,turnaround_short,corrected,deleted,note,start_at,end_at,day_id,parts,pause,pause_minutes,department,payroll_number,kind',
  )
  expect(rows).toMatchObject([
    { parts: '04:00–06:00', pause: '0:00' },
    {
      parts: '07:00–11:00, 19:00–01:00',
      pause_minutes: '480',
      worked: '10:00',
    },
  ])
  expect(page).toMatch(/Noche 07:00\s19:00\s11:00\s01:00 \+1\s0:00 10:00 0:00/)
  expect(page).toContain('All shoots 1 11:30 0:00')
})
