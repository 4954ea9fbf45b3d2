import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  storedEntries,
  test,
} from './harness.ts'
import {
  chip,
  crewOnServer,
  figure,
  openHours,
  saveButton,
  setPhoneClock,
  timeBox,
  typeDay,
} from './hours-steps.ts'

test.beforeEach(({ page }) => setPhoneClock(page))

test('the date follows the times, and the editor asks about a shoot, a length and a move', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  await log('2026-05-05', '16:00', '02:00')
  await company.run('shoot', 'close', 'Marea Baja')
  await setPhoneClock(page, '15:10')
  await signIn('crew')
  await button(page, 'Log today').click()
  await typeDay(page, '22', '10')
  await expect(saveButton(page)).toHaveText('Save for Wed 6 May')
  await typeDay(page, '9', '3')
  await button(page, 'Save').click()
  await expect(shown(page, 'Choose the shoot')).toBeInViewport()
  await chip(page, 'Marea Baja (closed)').click()
  await expect(shown(page, /Marea Baja/)).toHaveCount(1)
  await button(page, 'Save').click()
  await expect(shown(page, 'A shift of 18:00?')).toBeVisible()
  await button(page, 'It ended at 15:00').click()
  await button(page, 'Save').click()

  await openHours(page)
  await button(page, /16:00–02:00/).click()
  await page.getByLabel('Date', { exact: true }).fill('2026-05-04')
  await button(page, 'Save for Mon 4 May').click()
  await expectAccessible(page, 'editor-move')
  await button(page, 'Keep both').click()
  await expect.poll(days).toMatchObject([
    { date: '2026-05-04' },
    { date: '2026-05-05', correctedAt: null },
    {
      date: '2026-05-07',
      endAt: '2026-05-07T15:00:00+02:00',
      shootName: 'Marea Baja',
    },
  ])
})

test('a time replaces the old one whole, also when a busy browser runs its timers between two digits', async ({
  page,
  company,
  signIn,
}) => {
  await (await crewOnServer(company)).log('2026-05-06', '08:00', '20:00')
  await signIn('crew')
  await button(page, 'Log today').click()
  await expect(timeBox(page, 'End')).toHaveValue('20:00')
  await page.clock.pauseAt(new Date('2026-05-07T22:00:00+02:00'))
  for (const [before, after] of [
    ['', '17'],
    ['1', '9'],
    ['18', ''],
  ]) {
    await timeBox(page, 'End').click()
    await page.keyboard.type(before!)
    await page.clock.runFor(100)
    await page.keyboard.type(after!)
    await timeBox(page, 'End').blur()
    await expect(timeBox(page, 'End')).toHaveValue(`${before}${after}:00`)
  }
})

test('a part that is added by its button has its own meal, and a stored day one for all', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  await log('2026-05-07', '07:00', '11:00')
  await setPhoneClock(page, '22:00')
  await signIn('crew')
  await button(page, 'Log today').click()
  await button(page, 'Add a second part').click()
  await page.getByRole('textbox', { name: 'Start 2' }).fill('17')
  await page.getByRole('textbox', { name: 'End 2' }).fill('22')
  await page
    .getByRole('radiogroup', { name: 'Meal break of part 2' })
    .getByRole('radio', { name: '45' })
    .click()
  await expect(figure(page, 'Worked 7:45')).toBeVisible()
  await expectAccessible(page, 'editor-part-meals')
  await saveButton(page).click()
  await expect
    .poll(days)
    .toMatchObject([{ mealMinutes: 75, correctedAt: null }])

  await button(page, 'Log today').click()
  await expect(
    page.getByRole('textbox', {
      name: 'Meal breaks of parts 1 and 2 together',
    }),
  ).toHaveValue('75')
  await expectAccessible(page, 'editor-shared-meal')

  await button(page, 'Remove part 1').click()
  await saveButton(page).click()
  await expect(shown(page, 'Choose the meal break')).toBeInViewport()
  await expectAccessible(page, 'editor-meal-again')
  await chip(page, '45').click()
  await saveButton(page).click()
  await expect
    .poll(days)
    .toMatchObject([{ startAt: '2026-05-07T17:00:00+02:00', mealMinutes: 45 }])
})

test('a second block is a second part, in the editor and from the failed list', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  for (const date of ['2026-05-05', '2026-05-07'])
    await log(date, '07:00', '11:00', { mealMinutes: 0 })
  await log('2026-05-05', '23:15', '23:45', {
    shootName: 'Spot Otoño',
    mealMinutes: 0,
  })
  await setPhoneClock(page, '23:00')
  await signIn('crew')
  await button(page, 'Log today').click()
  await typeDay(page, '17', '23')
  await saveButton(page).click()
  await button(page, 'Add as a second part').click()
  await expect(figure(page, 'Worked 10:00')).toBeVisible()
  await expect(figure(page, 'Overtime 0:00')).toBeVisible()
  await expectAccessible(page, 'editor-split')
  await saveButton(page).click()
  await expect(button(page, /^Last logged.*10:00 worked/)).toBeVisible()
  await expect
    .poll(days)
    .toMatchObject([{}, {}, { workedMinutes: 600, overtimeMinutes: 0 }])

  const reconnect = await cutOffApi(page)
  await page.goto('/hours/day?date=2026-05-05')
  await typeDay(page, '15', '22')
  await saveButton(page).click()
  await expect(shown(page, /^Saved Tue 5 May/)).toBeVisible()
  await reconnect()
  await page.goto('/hours')
  await expect(button(page, /Not saved: Already logged/)).toBeVisible()
  await expect(figure(page, 'Worked 14:30')).toBeVisible()
  await page.getByRole('tab', { name: 'Month' }).click()
  await button(page, 'Share timesheet').click()
  await expect(
    shown(page, /may be missing:\sTue 5 May, 15:00–22:00/),
  ).toBeVisible()
  await expectAccessible(page, 'share-incomplete')
  await button(page, 'Cancel').click()

  await page.goto('/settings')
  await button(page, 'Edit and retry').click()
  await expect(shown(page, /Already logged/)).toHaveCount(1)
  await expectAccessible(page, 'editor-twin')
  await button(page, /second part, or correct/).click()
  await button(page, 'Add as a second part').click()
  await saveButton(page).click()
  await expect.poll(days).toMatchObject([{ workedMinutes: 660 }, {}, {}])
  await page.goto('/hours')
  await expect(button(page, /07:00–11:00, 15:00–22:00/)).toBeVisible()
  await expectAccessible(page, 'hours-split')
  await expect(shown(page, 'Corrected')).toHaveCount(0)
  await page.goto(`/hours/history?id=${(await days())[2].id}`)
  await expect(
    shown(page, '07:00–11:00 → 07:00–11:00, 17:00–23:00'),
  ).toBeVisible()
})

test('a late note undoes no correction, and a late delete is refused', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  const idOf = async (date: string) =>
    (await log(date, '08:00', '18:30')).result.day.id
  const [monday, tuesday] = [await idOf('2026-05-04'), await idOf('2026-05-05')]
  await signIn('crew')
  await openHours(page)
  await page.route('**/ops', (route) => route.abort())
  await button(page, /^Mon.*08:00–18:30/).click()
  await page.getByLabel('Note').fill('Rain')
  await saveButton(page).click()
  await button(page, /^Tue.*08:00–18:30/).click()
  await button(page, 'Delete day').click()
  await button(page, 'Delete').click()
  await expect(shown(page, 'Delete a day')).toBeVisible()
  await log('2026-05-04', '08:00', '21:30', { id: monday })
  await log('2026-05-05', '08:00', '21:30', { id: tuesday })
  await page.unrouteAll()
  await page.reload()

  await expect(button(page, /^Delete a day.*Not saved: .*21:30/)).toBeVisible()
  expect(await days()).toMatchObject([
    { endAt: '2026-05-04T21:30:00+02:00', note: 'Rain' },
    { endAt: '2026-05-05T21:30:00+02:00' },
  ])
})

test('offline, a day with a mistyped shoot is corrected, and another deleted', async ({
  page,
  company,
  signIn,
}) => {
  await signIn('crew')
  const reconnect = await cutOffApi(page)
  await page.goto('/hours')
  for (const [date, end] of [
    ['2026-05-04', '18'],
    ['2026-05-05', '19'],
  ] as const) {
    await button(page, 'Log a day').click()
    await typeDay(page, '8', end, date)
    await chip(page, 'Type its name').click()
    await page.getByLabel('Shoot name').fill('Marea Vaja')
    await saveButton(page).click()
  }
  await button(page, /08:00–18:00/).click()
  await chip(page, 'Type its name').click()
  await page.getByLabel('Shoot name').fill('Marea Baja')
  await saveButton(page).click()
  await button(page, /08:00–19:00/).click()
  await button(page, 'Delete day').click()
  await button(page, 'Delete').click()
  await expect(shown(page, 'Delete a day')).toBeVisible()
  await reconnect()

  await expect.poll(() => storedEntries(page)).toEqual([])
  expect(await (await crewOnServer(company)).days()).toMatchObject([
    { date: '2026-05-04', shootName: 'Marea Baja' },
  ])
  await expect(button(page, /08:00–/)).toHaveCount(1)
})

test('Hours keeps its scale in view, opens a free day, and shows that it is sharing', async ({
  page,
  company,
  signIn,
}) => {
  const { log } = await crewOnServer(company)
  for (const day of [20, 21, 22, 23, 24, 25])
    await log(`2026-04-${day}`, '08:00', '20:00')
  await signIn('crew')
  await openHours(page)
  await expect(shown(page, 'No days in this week.')).toBeVisible()
  await button(page, 'Previous week').click()
  await button(page, 'Previous week').click()
  await shown(page, 'Totals per shoot').scrollIntoViewIfNeeded()
  await expect(page.getByText('12', { exact: true })).toBeInViewport()
  await expectAccessible(page, 'hours-scrolled')

  await page.route('**/timesheet?*', () => undefined)
  await button(page, 'Share timesheet').click()
  await button(page, /^CSV/).click()
  await expect(shown(page, 'Preparing the timesheet…')).toBeVisible()
  await button(page, 'Log a day').click()
  await expect(saveButton(page)).toHaveText('Save for Sun 26 Apr')
  await expect(timeBox(page, 'End')).toHaveValue('20:00')
})
