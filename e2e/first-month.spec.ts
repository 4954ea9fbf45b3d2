import { readFileSync, rmSync } from 'node:fs'
import { expect, test } from '@playwright/test'
import { parse } from 'csv-parse/sync'
import { strFromU8, unzipSync } from 'fflate'

import {
  formatDate,
  formatDay,
  localDateOf,
  monthRange,
  shiftDate,
} from '@film-crew/domain/calendar'

import {
  scratchFolder,
  serveFilmCrew,
} from '../src/testing/film-crew-process.ts'
import { button, shown } from './harness.ts'
import {
  choosePassword,
  expectAccessibleAtBothWidths,
  field,
} from './people-steps.ts'

const monthEnd = shiftDate(
  monthRange(localDateOf(new Date(), 'Europe/Madrid')).from,
  -1,
)
const shootDay = shiftDate(monthEnd, -10)

test('an empty server reaches a closed and exported month, with no command but serve', async ({
  page,
  context,
  browser,
}) => {
  test.slow()
  const env = { FILM_CREW_DATA: scratchFolder() }
  const server = await serveFilmCrew(env)
  const openOverview = () =>
    page.getByRole('link', { name: 'Overview' }).click()
  async function invite(name: string, email: string, number: string) {
    await button(page, 'Add a person').click()
    await field(page, 'Name').fill(name)
    await field(page, 'Email').fill(email)
    await page.getByLabel(/^Payroll/).fill(number)
    await button(page, 'Add and invite').click()
    await button(page, 'Copy link').click()
    const link = await page.evaluate(() => navigator.clipboard.readText())
    await button(page, 'Done').click()
    return link
  }
  async function download(format: string) {
    const started = page.waitForEvent('download')
    await button(page, `Download ${format}`).click()
    return readFileSync(await (await started).path())
  }

  try {
    await context.grantPermissions(['clipboard-read', 'clipboard-write'])
    await page.setViewportSize({ width: 1440, height: 900 })
    await page.goto(/http\S+#\S+/.exec(server.banner)![0])
    await field(page, 'Company name').fill('Sample Films')
    await field(page, 'Your name').fill('Sample Coordinator')
    await field(page, 'Your email').fill('office@example.com')
    await choosePassword(page, 'Start')
    await expect(button(page, /Name the company.*Done/)).toBeVisible()
    await expectAccessibleAtBothWidths(page, 'overview-new')

    await button(page, /Add your crew/).click()
    const link = await invite('Sample Gaffer', 'gaffer@example.com', '001')
    await invite('Sample Runner', 'runner@example.com', '002')

    await openOverview()
    await button(page, /Add a shoot/).click()
    await button(page, 'Add a shoot').click()
    await field(page, 'Name').fill('Faro Norte')
    await button(page, 'Save').click()
    await expect(button(page, 'Faro Norte')).toBeVisible()

    await openOverview()
    await button(page, /Set the first call/).click()
    await field(page, 'Date').fill(shootDay)
    await field(page, 'Start').fill('08:00')
    await field(page, 'Wrap').fill('20:00')
    for (const name of ['Sample Gaffer', 'Sample Runner'])
      await page.getByRole('checkbox', { name, exact: true }).check()
    await button(page, `Save for ${formatDay(shootDay)}`).click()
    await expect(button(page, /2 days missing/)).toBeVisible()

    const phone = await browser.newPage()
    await phone.goto(link)
    await choosePassword(phone, 'Save and sign in')
    await button(phone, `Log it: ${formatDay(shootDay)}`).click()
    await button(phone, /^Save/).click()
    await expect(button(phone, 'Log today')).toBeVisible()
    await expect(shown(phone, /not logged|waiting/)).toBeHidden()
    await phone.close()

    await button(page, /days? missing/).click()
    await button(page, 'Log 1 day from the call').click()
    await button(page, '30 min meal').click()
    await openOverview()
    await button(page, /are not closed/).click()
    await button(page, `Close through ${formatDate(monthEnd)}`).click()
    await button(page, /^Close( anyway)?$/).click()

    expect(
      parse(await download('CSV'), { bom: true, columns: true }),
    ).toMatchObject([
      {
        payroll_number: '001',
        date: shootDay,
        worked: '12:00',
        overtime: '2:00',
      },
      {
        payroll_number: '002',
        date: shootDay,
        worked: '11:30',
        overtime: '1:30',
      },
    ])
    const totals = unzipSync(await download('Excel'))[
      'xl/worksheets/sheet1.xml'
    ]!
    expect(strFromU8(totals)).toMatch(/Sample Gaffer.*Sample Runner.*Everyone/)
    await openOverview()
    await expect(button(page, /No called days are missing/)).toBeVisible()
    await expect(
      button(page, new RegExp(`Closed through ${formatDate(monthEnd)}`)),
    ).toBeVisible()
    await expectAccessibleAtBothWidths(page, 'overview-closed')
  } finally {
    await server.stop('SIGKILL')
    rmSync(env.FILM_CREW_DATA, { recursive: true })
  }
})
