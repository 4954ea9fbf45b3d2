import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  signOut,
  storedEntries,
  test,
} from './harness.ts'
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

test('acceptance check 4: offline, two taps on Save make one queued entry and one day', async ({
  page,
  context,
  company,
  signIn,
}) => {
  await signIn('crew')
  await expect(shown(page, 'Nothing is logged yet.')).toBeVisible()
  await context.setOffline(true)
  await button(page, 'Log today').click()
  await typeDay(page, '8', '20')
  await pickShoot(page, 'Marea Baja')
  await saveButton(page).evaluate((save: HTMLElement) => [
    save.click(),
    save.click(),
  ])
  await expect(button(page, '1 waiting to be sent')).toBeVisible()

  await context.setOffline(false)
  await expect(button(page, /waiting to be sent/)).toBeHidden()
  await expect(button(page, /^Last logged/)).toBeVisible()
  expect(await (await crewOnServer(company)).days()).toHaveLength(1)
})

test('after a cold start with no signal, days are logged each way and arrive once', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  await log('2026-04-30', '08:00', '18:00')
  await signIn('crew')
  const reconnect = await cutOffApi(page)
  await page.reload()
  expect(
    JSON.stringify(await page.evaluate(() => ({ ...localStorage }))),
  ).not.toMatch(/Marea|Test crew|example\.com/)

  await button(page, 'Log today').click()
  // The phone has kept no day to copy.
  await expect(timeBox(page, 'Start')).toHaveValue('')
  await typeDay(page, '8', '19', '2026-05-04')
  await expect(chip(page, 'Same shoot as my last day')).toBeChecked()
  await expect(figure(page, 'Overtime When sent')).toBeVisible()
  await expectAccessible(page, 'editor-offline')
  await saveButton(page).click()
  await openHours(page)
  await expect(
    shown(page, 'No connection — showing nothing until back online'),
  ).toBeVisible()
  for (const [date, name] of [
    ['2026-05-05', ' spot otono'],
    ['2026-05-06', 'Marea Vaja'],
    ['2026-05-07', 'Marea Baja'],
  ] as const) {
    await button(page, 'Log a day').click()
    await typeDay(page, '9', date === '2026-05-07' ? '10' : '20', date)
    await chip(page, 'Type its name').click()
    await page.getByLabel('Shoot name').fill(name)
    await saveButton(page).click()
  }
  await button(page, /08:00–19:00.*Waiting/).click()
  await timeBox(page, 'End').fill('1930')
  await saveButton(page).click()
  await button(page, /09:00–10:00/).click()
  await button(page, 'Delete day').click()
  await button(page, 'Delete').click()
  await expect(button(page, /^.*08:00–19:30/)).toBeVisible()
  await expectAccessible(page, 'hours-offline')

  await page.goto('/')
  await expect(button(page, '6 waiting to be sent')).toBeVisible()
  await reconnect()
  await expect(shown(page, 'Mon 4 May was logged to Marea Baja')).toBeVisible()
  await expect(button(page, /waiting to be sent/)).toBeHidden()
  await expectAccessible(page, 'home-failed')
  await button(page, /1 entry was not saved/).click()
  await expect(
    shown(page, /Not saved: No shoot is called “Marea Vaja”/).first(),
  ).toBeVisible()
  await expectAccessible(page, 'settings-failed')
  await button(page, 'Edit and retry').click()
  await expect(timeBox(page, 'Start')).toHaveValue('09:00')
  await pickShoot(page, 'Marea Baja')
  await saveButton(page).click()

  await expect(shown(page, 'Nothing is waiting.')).toBeVisible()
  expect(await days()).toMatchObject([
    {
      date: '2026-05-04',
      shootName: 'Marea Baja',
      endAt: '2026-05-04T19:30:00+02:00',
    },
    { date: '2026-05-05', shootName: 'Spot Otoño', overtimeMinutes: 150 },
    { date: '2026-05-06', shootName: 'Marea Baja' },
  ])
  expect(await storedEntries(page)).toEqual([])
})

test('an ended session returns to Sign-in, and the queue waits for its owner', async ({
  page,
  company,
  signIn,
}) => {
  await signIn('crew')
  await expect(shown(page, 'Nothing is logged yet.')).toBeVisible()
  const reconnect = await cutOffApi(page)
  await button(page, 'Log today').click()
  await typeDay(page, '8', '20')
  await pickShoot(page, 'Marea Baja')
  await saveButton(page).click()
  await company.run('person', 'disable', 'crew@example.com')
  await company.run('person', 'enable', 'crew@example.com')
  await reconnect()
  await expect(
    shown(page, /Your session ended.*kept on this phone/),
  ).toBeVisible()

  const { days } = await crewOnServer(company)
  await signIn('warehouse')
  await button(page, 'Settings').click()
  await expect(shown(page, 'Nothing is waiting.')).toBeVisible()
  await signOut(page)
  expect(await days()).toEqual([])
  await signIn('crew')
  await expect.poll(days).toHaveLength(1)
})

test('when the phone’s storage is full the form stays open and says so', async ({
  page,
  signIn,
}) => {
  await signIn('crew')
  await button(page, 'Log today').click()
  await typeDay(page, '8', '20')
  await pickShoot(page, 'Marea Baja')
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError')
    }
  })
  await saveButton(page).click()
  await expect(shown(page, /could not be saved on the phone/)).toBeVisible()
  await expect(timeBox(page, 'End')).toHaveValue('20:00')
})
