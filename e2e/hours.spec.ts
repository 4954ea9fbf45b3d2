import { readFileSync } from 'node:fs'

import { button, expect, expectAccessible, shown, test } from './harness.ts'
import {
  chip,
  crewOnServer,
  figure,
  openHours,
  pickShoot,
  saveButton,
  setPhoneClock,
  timeBox,
  typeDay,
} from './hours-steps.ts'

test.beforeEach(({ page }) => setPhoneClock(page))

test('acceptance check 1: an hours-only user sees Hours only, and its empty state', async ({
  page,
  signIn,
}) => {
  await signIn('crew')
  await expect(page.getByRole('link')).toHaveText([/Hours/])
  await openHours(page)
  await expect(shown(page, 'No days logged yet.')).toBeVisible()
  await expectAccessible(page, 'hours-empty')
})

test('acceptance check 2: 08:00–20:30 with a 30 min meal is 12:00 worked, 2:00 overtime', async ({
  page,
  company,
  signIn,
}) => {
  await signIn('crew')
  await openHours(page)
  await button(page, 'Log a day').click()
  await typeDay(page, '8.5', '2030')
  await chip(page, '30').click()
  await saveButton(page).click()
  await expect(shown(page, 'Type a time such as 830 or 20:15')).toHaveCount(1)
  await expectAccessible(page, 'editor-errors')
  await timeBox(page, 'Start').fill('8')
  await button(page, /^Shoot: /).click()
  await expectAccessible(page, 'shoot-list')
  await page.keyboard.press('Escape')
  await pickShoot(page, 'Marea Baja')
  await expect(figure(page, 'Worked 12:00')).toBeVisible()
  await expect(figure(page, 'Overtime 2:00')).toBeVisible()
  await saveButton(page).click()

  await expect(
    button(page, /Marea Baja.*12:00.*08:00–20:30.*Overtime 2:00/),
  ).toBeVisible()
  const { days } = await crewOnServer(company)
  await expect.poll(days).toMatchObject([
    {
      startAt: '2026-05-07T08:00:00+02:00',
      workedMinutes: 720,
      overtimeMinutes: 120,
    },
  ])
})

test('acceptance check 3: a 9:00 turnaround is flagged, until the day before is corrected', async ({
  page,
  company,
  signIn,
}) => {
  await (await crewOnServer(company)).log('2026-05-06', '10:00', '23:00')
  await signIn('crew')
  await openHours(page)
  await button(page, 'Log Thu 7 May').click()
  await typeDay(page, '0800', '1800')
  await expect(figure(page, 'Short turnaround 9:00')).toBeVisible()
  await expectAccessible(page, 'editor')
  await saveButton(page).click()
  await expect(shown(page, 'Short turnaround 9:00')).toHaveCSS(
    'color',
    'rgb(185, 28, 28)',
  )

  await button(page, /10:00–23:00/).click()
  await timeBox(page, 'End').fill('19')
  await saveButton(page).click()
  await expect(shown(page, /· Turnaround\s13:00/)).toBeVisible()
  await expect(shown(page, 'Short turnaround')).toHaveCount(0)

  await button(page, /10:00–19:00.*Corrected/).click()
  await button(page, /See the history/).click()
  await expect(shown(page, '23:00 → 19:00')).toBeVisible()
  await expectAccessible(page, 'day-history')
})

test('two taps log a day like the last, and three and the digits one with another end', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  await log('2026-05-04', '20:00', '08:00')
  await page.clock.setSystemTime(new Date('2026-05-06T08:00:00+02:00'))
  await signIn('crew')
  await page.evaluate(() =>
    addEventListener(
      'pointerdown',
      () => (document.body.dataset.taps += '|'),
      true,
    ),
  )
  const countTaps = async (steps: () => Promise<void>) => {
    await page.evaluate(() => (document.body.dataset.taps = ''))
    await steps()
    await expect(button(page, 'Log today')).toBeVisible()
    return page.evaluate(() => document.body.dataset.taps!.length)
  }

  await expect(button(page, /^Last logged.*11:30 worked/)).toBeVisible()
  expect(
    await countTaps(async () => {
      await button(page, 'Log today').click()
      await expect(shown(page, 'Ends the next day, Wed 6 May')).toBeVisible()
      await button(page, 'Save for Tue 5 May').click()
    }),
  ).toBe(2)
  await expect(shown(page, 'Turnaround ends: Today at 20:00')).toBeVisible()

  await setPhoneClock(page, '09:20')
  expect(
    await countTaps(async () => {
      await button(page, 'Log today').click()
      await timeBox(page, 'End').click()
      await page.keyboard.type('915', { delay: 100 })
      await saveButton(page).click()
    }),
  ).toBe(3)
  await expect.poll(days).toMatchObject([
    {},
    {
      date: '2026-05-05',
      endAt: '2026-05-06T08:00:00+02:00',
      mealMinutes: 30,
      shootName: 'Marea Baja',
    },
    { date: '2026-05-06', endAt: '2026-05-07T09:15:00+02:00' },
  ])

  await button(page, 'Log today').click()
  await expect(timeBox(page, 'Start')).toHaveValue('')
  await typeDay(page, '20', '9')
  await button(page, /^Already logged: Wed 6 May/).click()
  await button(page, 'Log Thu 7 May instead').click()
  await expect(button(page, 'Save')).toBeVisible()
})

test('the editor asks before losing changes, saving ahead, doubling a day or deleting one', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  await log('2026-05-06', '08:00', '18:00')
  await setPhoneClock(page, '02:00')
  await signIn('crew')
  await openHours(page)
  await button(page, 'Log Thu 7 May').click()
  await typeDay(page, '14', '130')
  await button(page, 'Back').click()
  await button(page, 'Keep editing').click()

  await saveButton(page).click()
  await expectAccessible(page, 'editor-which-shift')
  await button(page, 'Wed 6 May, 14:00 to Thu 7 May, 01:30').click()
  await expect(
    shown(page, /Logged: 08:00–18:00, 30 min meal\sYours: 14:00/),
  ).toBeVisible()
  await expectAccessible(page, 'editor-already-logged')
  await button(page, 'Correct that day').click()
  await expect(shown(page, '08:00–18:00, 30 min meal')).toBeVisible()
  await expectAccessible(page, 'editor-replacing')
  await saveButton(page).click()
  await expect
    .poll(days)
    .toMatchObject([{ date: '2026-05-06', endAt: '2026-05-07T01:30:00+02:00' }])

  await button(page, /14:00–01:30/).click()
  await button(page, 'Delete day').click()
  await button(page, 'Delete').click()
  await expect.poll(days).toEqual([])
  await expect(shown(page, 'No days logged yet.')).toBeVisible()
  await expect(page.getByRole('heading', { name: 'Deleted' })).toBeVisible()
})

test('a week, a month and a whole shoot have totals and timesheets', async ({
  page,
  company,
  signIn,
}) => {
  const longName =
    'La extraordinaria y verdadera historia de los Muñoz; segunda temporada'
  await company.run('shoot', 'add', longName)
  const { log } = await crewOnServer(company)
  for (const date of ['2026-04-30', '2026-05-04', '2026-05-05', '2026-05-06'])
    await log(date, '08:00', '18:50')
  await log('2026-05-07', '03:00', '16:00', { shootName: longName })
  await signIn('crew')
  await expect(shown(page, 'Turnaround ends: Tomorrow at 04:00')).toBeVisible()
  await expectAccessible(page, 'home-crew')
  await openHours(page)
  await expect(shown(page, '31:00')).toBeVisible()
  await expect(shown(page, '3 days · 1:00 overtime')).toBeVisible()
  await expectAccessible(page, 'hours-week')

  async function download(share: string, format: RegExp) {
    await button(page, share).click()
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      button(page, format).click(),
    ])
    return {
      name: file.suggestedFilename(),
      text: readFileSync(await file.path(), 'utf8'),
    }
  }
  expect(await download('Share timesheet', /^PDF/)).toMatchObject({
    name: 'timesheet-4-10-may-2026.pdf',
    text: expect.stringMatching(/^%PDF/),
  })
  await page.getByRole('tab', { name: 'Month' }).click()
  await expect(
    button(page, 'Thu 7 May, 12:30 worked, 2:30 overtime'),
  ).toBeVisible()
  await expect(button(page, 'Log Fri 1 May')).toBeVisible()
  await expectAccessible(page, 'hours-month')
  await button(page, 'Previous month').click()
  await expect(figure(page, 'Worked 10:20')).toBeVisible()
  await page.getByRole('tab', { name: 'Shoots' }).click()
  await expect(shown(page, '41:20')).toBeVisible()
  await expectAccessible(page, 'hours-shoots')
  expect(
    (await download('Share the timesheet of Marea Baja', /^CSV/)).text.match(
      /Marea Baja/g,
    ),
  ).toHaveLength(4)
})

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId })
    test('a Madrid day shows and keeps the times that were typed', async ({
      page,
      company,
      signIn,
    }) => {
      const { log, days } = await crewOnServer(company)
      const { result } = await log('2026-05-04', '08:00', '18:00')
      await signIn('crew')
      await page.goto(`/hours/day?id=${result.day.id}`)
      await expect(timeBox(page, 'Start')).toHaveValue('08:00')
      await button(page, 'End 15 minutes later').click()
      await saveButton(page).click()
      await expect.poll(days).toMatchObject([
        {
          startAt: '2026-05-04T08:00:00+02:00',
          endAt: '2026-05-04T18:15:00+02:00',
        },
      ])
    })
  })
}

test('a hidden section’s link leads to Home with "Not allowed"', async ({
  page,
  signIn,
}) => {
  await signIn('tech')
  await page.goto('/hours/day')
  await expect(shown(page, 'Not allowed')).toBeVisible()
  await expect(page).toHaveURL('/')
  await expect(page.getByRole('link')).toHaveText([/Devices/])
})
