import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
  signOut,
  test,
} from './harness.ts'
import {
  chip,
  crewOnServer,
  officeOnServer,
  openHours,
  pickShoot,
  saveButton,
  setPhoneClock,
  timeBox,
  typeDay,
} from './hours-steps.ts'

test.beforeEach(({ page }) => setPhoneClock(page))

test('the office logs, corrects and deletes a day at a desk, and the person sees who and why', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days, user } = await crewOnServer(company)
  const office = await officeOnServer(company)
  await log('2026-05-04', '08:00', '18:00')
  await log('2026-05-05', '08:00', '18:00')
  const [monday, tuesday] = await days()
  const call = await office.call(user.id, '2026-05-06', '07:00', '19:00')
  await office.close('2026-05-04')
  const open = (query: string) =>
    page.goto(`/admin/week/day?userId=${user.id}&${query}`)
  await page.setViewportSize({ width: 1440, height: 900 })
  await signIn('office')

  await open(`date=2026-05-04&id=${monday.id}`)
  await expect(page.getByRole('heading', { name: 'Test crew' })).toBeVisible()
  await expect(shown(page, /will be an adjustment/)).toBeVisible()
  await expect(page.getByRole('heading', { name: 'Logged' })).toBeInViewport()
  await expectAccessible(page, 'office-day-wide')
  await timeBox(page, 'End').fill('19')
  await page.keyboard.press('Enter')
  await expect(shown(page, 'Give a reason')).toBeVisible()
  await page.keyboard.type('Wrapped late')
  await page.keyboard.press('Enter')
  await expect
    .poll(async () => (await office.get('/office/periods')).adjustments)
    .toMatchObject([{ workedMinutes: 60, reason: 'Wrapped late' }])

  await page.setViewportSize({ width: 390, height: 844 })
  await open(`date=2026-05-06&call=${call}`)
  await chip(page, 'From the call').click()
  await expectAccessible(page, 'office-day')
  await saveButton(page).click()
  await expect.poll(days).toHaveLength(3)

  await open(`date=2026-05-05&id=${tuesday.id}`)
  await button(page, 'Delete day').click()
  await expect(shown(page, 'Give a reason')).toBeInViewport()
  await chip(page, 'A mistake').click()
  await button(page, 'Delete day').click()
  await button(page, 'Delete').click()
  await expect.poll(days).toHaveLength(2)

  await page.goto('/settings')
  await signOut(page)
  await signIn('crew')
  await openHours(page)
  await expect(
    shown(page, 'Logged by Test office: From the call'),
  ).toBeVisible()
  await expect(shown(page, /Deleted by Test office: A mistake/)).toBeVisible()
  await expectAccessible(page, 'hours-changed-by-office')
  await button(page, /Corrected by Test office: Wrapped late/).click()
  await button(page, /See the history/).click()
  await expect(shown(page, /^Wrapped late$/)).toBeVisible()
  await expectAccessible(page, 'history-reason')
})

test('a waiting day for someone else is not the office user’s own, whose closed day is an adjustment', async ({
  page,
  company,
  signIn,
}) => {
  const { days, user } = await crewOnServer(company)
  const office = await officeOnServer(company)
  await office.close('2026-05-04')
  await company.run(
    'person',
    'permissions',
    'office@example.com',
    'hours,office',
  )
  await signIn('office')
  const call = await office.call(user.id, '2026-05-06', '07:00', '19:00')
  await page.goto(
    `/admin/week/day?userId=${user.id}&date=2026-05-06&call=${call}`,
  )
  await chip(page, 'Not logged').click()
  const reconnect = await cutOffApi(page)
  await saveButton(page).click()
  for (const title of ['Week', 'Office']) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible()
    await button(page, 'Back').click()
  }
  await expect(button(page, '1 waiting to be sent')).toBeVisible()
  await openHours(page)
  await expect(shown(page, /No connection|No days/)).toBeVisible()
  await expect(shown(page, /07:00–19:00/)).toHaveCount(0)
  await reconnect()
  await expect.poll(days).toHaveLength(1)

  await button(page, 'Closed. Ask to log Mon 4 May').click()
  await typeDay(page, '9', '17')
  await pickShoot(page, 'Marea Baja')
  await expect(shown(page, /will be an adjustment/)).toBeVisible()
  await chip(page, 'Not logged').click()
  await saveButton(page).click()
  await expect
    .poll(async () => (await office.get('/office/periods')).adjustments)
    .toMatchObject([{ userName: 'Test office', workedMinutes: 480 }])
})
