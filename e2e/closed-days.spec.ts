import {
  button,
  cutOffApi,
  expect,
  expectAccessible,
  shown,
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

test('the editor asks the office about closed days, and Hours shows each answer', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  const office = await officeOnServer(company)
  await log('2026-05-04', '08:00', '18:00')
  await log('2026-05-05', '09:00', '17:00')
  await office.close('2026-05-06')
  await signIn('crew')
  await openHours(page)
  await expect(button(page, /08:00–18:00.*Closed/)).toBeVisible()
  await expectAccessible(page, 'hours-closed')

  await button(page, 'Closed. Ask to log Wed 6 May').click()
  await typeDay(page, '10', '20')
  await button(page, 'Ask the office').click()
  await expect(shown(page, 'Give a reason')).toBeInViewport()
  await chip(page, 'I forgot').click()
  await expectAccessible(page, 'editor-closed')
  await button(page, 'Ask the office').click()

  await button(page, /09:00–17:00/).click()
  await chip(page, 'A mistake').click()
  await button(page, 'Delete day').click()
  await button(page, 'Ask to delete it').click()
  await expect(shown(page, 'Waiting for the office')).toHaveCount(2)
  expect(await days()).toHaveLength(2)

  const [forgotten, mistaken] = await office.requests()
  await office.op('request.decide', { id: forgotten.id, accept: true })
  await office.op('request.decide', {
    id: mistaken.id,
    accept: false,
    note: 'You were on set',
  })
  await page.reload()
  await expect(shown(page, 'Accepted by Test office')).toBeVisible()
  await expect(
    shown(page, 'Declined by Test office: You were on set'),
  ).toBeVisible()
  await expect(button(page, /10:00–20:00/)).toBeVisible()
  await expectAccessible(page, 'hours-requests')
  await page.getByRole('tab', { name: 'Month' }).click()
  await expect(button(page, 'Fri 1 May, closed')).toBeVisible()
  await expectAccessible(page, 'month-closed')
})

test('entries that meet a closing become requests, and a day that leaned on one asks for its shoot', async ({
  page,
  company,
  signIn,
}) => {
  const { log, days } = await crewOnServer(company)
  const office = await officeOnServer(company)
  await log('2026-05-04', '08:00', '18:00')
  await signIn('crew')
  await openHours(page)
  await button(page, /08:00–18:00/).click()
  await button(page, 'Delete day').click()
  const reconnect = await cutOffApi(page)
  await button(page, 'Delete').click()
  await expect(shown(page, 'Delete a day')).toBeVisible()

  await page.goto('/hours/day?date=2026-05-06')
  await typeDay(page, '7', '15')
  await chip(page, 'Type its name').click()
  await page.getByLabel('Shoot name').fill('spot otoño')
  await page.getByLabel('Note').fill('Rain')
  await saveButton(page).click()
  await button(page, 'Log today').click()
  await typeDay(page, '9', '20')
  await chip(page, 'Same shoot as my last day').click()
  await saveButton(page).click()
  await office.close('2026-05-06')
  await reconnect()

  await button(page, /2 entries were not saved/).click()
  await expectAccessible(page, 'failed-closed')
  await button(page, 'Ask the office').last().click()
  await chip(page, 'No signal').click()
  await expectAccessible(page, 'request')
  await button(page, 'Ask the office').click()
  await expect(shown(page, /Pick the shoot/)).toBeVisible()
  await button(page, 'Ask the office').click()
  await page.getByRole('textbox', { name: 'Reason' }).fill('Not my day')
  await button(page, 'Ask the office').click()
  await expect.poll(office.requests).toMatchObject([
    {
      reason: 'No signal',
      after: { shootName: 'Spot Otoño', note: 'Rain', workedMinutes: 480 },
    },
    { reason: 'Not my day', date: '2026-05-04', after: null },
  ])
  expect(await days()).toHaveLength(1)

  await button(page, 'Edit and retry').click()
  await expect(timeBox(page, 'End')).toHaveValue('20:00')
  await pickShoot(page, 'Spot Otoño')
  await saveButton(page).click()
  await expect.poll(days).toMatchObject([{}, { shootName: 'Spot Otoño' }])
})
